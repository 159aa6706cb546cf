import {useApiQuery} from '../../hooks/useApiQuery';
import {isOwner} from '../../navigation/screenDefinition';
import {useMember, useSessionStore} from '../../store/sessionStore';

/** steps is undefined unless the member is the owner and has a step left to do. */
export function useOnboarding() {
  const member = useMember();
  const isDismissed = useSessionStore(state => state.onboardingDismissedBy === member.id);
  const enabled = isOwner(member) && !isDismissed;
  const {data, isLoading} = useApiQuery('getOnboarding', [], {enabled});
  return {
    steps: enabled && data?.steps.some(step => !step.completed) ? data.steps : undefined,
    isLoading,
    dismiss: () => void useSessionStore.setState({onboardingDismissedBy: member.id}),
  };
}
