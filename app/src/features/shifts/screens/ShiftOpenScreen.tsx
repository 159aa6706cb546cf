import {openShiftSchema} from '@plumtill/domain';

import {Screen} from '../../../components/common/Screen';
import {FormTextField, useApiForm} from '../../../components/form';
import {Button, Notice, Text} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {useOpenShiftCache} from '../../../services/openShift/hooks';
import {useIsOnline} from '../../../store/connectionStore';
import {useActiveBranch, useMember} from '../../../store/sessionStore';

export function ShiftOpenScreen({navigation}: ScreenProps<'ShiftOpen'>) {
  const api = useApi();
  const branch = useActiveBranch();
  const member = useMember();
  const isOnline = useIsOnline();
  const {applyShift} = useOpenShiftCache();
  const lastShift = useApiQuery('listShifts', [
    {branchId: branch.id, memberId: member.id, limit: 1},
  ]).data?.items[0];
  const form = useApiForm({
    schema: openShiftSchema,
    values: {branchId: branch.id, openingFloat: lastShift?.openingFloat ?? ''},
    shouldConfirmLeave: false,
    request: (input, id) => api.openShift({...input, id}),
    onSuccess: shift => {
      applyShift(shift);
      navigation.popTo('Tabs', {screen: 'Sell'});
    },
  });

  return (
    <Screen
      title="Open shift"
      subtitle={branch.name}
      footer={<Button label="Open shift" isLoading={form.isPending} onPress={form.submit} />}>
      {!isOnline && <Notice tone="warning" message="Opening a shift needs a connection." />}
      <Text color="textSecondary">Count the cash in the drawer before your first sale.</Text>
      <FormTextField
        control={form.control}
        name="openingFloat"
        label="Opening float"
        kind="decimal"
        suffix={branch.currency}
      />
    </Screen>
  );
}
