import type {Member} from '@plumtill/domain';

import {Button} from '../../../components/ui';
import {useApiAction} from '../../../hooks/useApiAction';
import {useApi} from '../../../services/appServices';

export function ActivationButton({member: {id, active, displayName}}: {member: Member}) {
  const api = useApi();
  const action = useApiAction({
    request: () => api.updateMember(id, {active: !active}),
    confirmation: active
      ? {
          title: `Deactivate ${displayName}?`,
          message: "They are signed out at once and can't sign in until you reactivate them.",
          confirmLabel: 'Deactivate',
          isDestructive: true,
        }
      : undefined,
    successMessage: savedMember => (savedMember.active ? 'User reactivated' : 'User deactivated'),
  });
  return (
    <Button
      label={active ? 'Deactivate user' : 'Reactivate user'}
      icon={active ? 'block' : 'person'}
      variant={active ? 'danger' : 'outlined'}
      isLoading={action.isPending}
      onPress={() => action.run()}
    />
  );
}
