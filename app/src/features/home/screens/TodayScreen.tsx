import {NoBranchState} from '../../../components/common/NoBranchState';
import {Screen} from '../../../components/common/Screen';
import {Spinner, Text} from '../../../components/ui';
import {isOwner} from '../../../navigation/screenDefinition';
import {refreshQueries} from '../../../services/queryClient';
import {useMember, useOptionalBranch} from '../../../store/sessionStore';
import {FirstStockCard} from '../components/FirstStockCard';
import {ModuleTiles} from '../components/ModuleTiles';
import {OnboardingChecklist} from '../components/OnboardingChecklist';
import {TodayFigures} from '../components/TodayFigures';
import {useOnboarding} from '../useOnboarding';

export function TodayScreen() {
  const member = useMember();
  const branch = useOptionalBranch();
  const {steps, isLoading, dismiss} = useOnboarding();
  return (
    <Screen onRefresh={refreshQueries}>
      <Text role="heading" aria-level={2} variant="title" numberOfLines={1}>
        Hello, {member.displayName}
      </Text>
      {steps && <OnboardingChecklist steps={steps} onDismiss={dismiss} />}
      {branch && (
        <>
          {isOwner(member) && <FirstStockCard branchId={branch.id} />}
          <TodayFigures branchId={branch.id} />
          <ModuleTiles />
        </>
      )}
      {!branch && !steps && (isLoading ? <Spinner /> : <NoBranchState />)}
    </Screen>
  );
}
