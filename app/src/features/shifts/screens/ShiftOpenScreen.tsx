import {openShiftSchema} from '@plumtill/domain';

import {EmptyState} from '../../../components/common/EmptyState';
import {Screen} from '../../../components/common/Screen';
import {FormAmountField, useApiForm} from '../../../components/form';
import {Button, ListCard, ListRow, Notice, Section, Text} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {useOpenShift, useOpenShiftCache} from '../../../services/openShift/hooks';
import {useIsOnline} from '../../../store/connectionStore';
import {useActiveBranch, useMember} from '../../../store/sessionStore';
import {describeShiftPeriod} from '../../../utils/describeShiftPeriod';

const TITLE = 'Open shift';

export function ShiftOpenScreen({navigation, route}: ScreenProps<'ShiftOpen'>) {
  const api = useApi();
  const branch = useActiveBranch();
  const member = useMember();
  const format = useBranchFormat();
  const isOnline = useIsOnline();
  const {shift: openShift} = useOpenShift();
  const {applyShift, refresh} = useOpenShiftCache();
  const {data} = useApiQuery('listShifts', [{branchId: branch.id, memberId: member.id, limit: 1}]);
  const lastShift = data?.items[0];

  function leaveScreen() {
    if (route.params?.purpose) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', {screen: 'Sell'});
    }
  }

  const form = useApiForm({
    schema: openShiftSchema,
    values: {branchId: branch.id, openingFloat: lastShift?.openingFloat ?? ''},
    shouldConfirmLeave: false,
    request: (input, id) => api.openShift({...input, id}),
    onSuccess: shift => {
      applyShift(shift);
      leaveScreen();
    },
    // After shift_already_open, this finds the shift that another device opened.
    onRefusal: () => void refresh(),
  });

  if (openShift && !form.isPending) {
    return (
      <Screen title={TITLE} subtitle={branch.name}>
        <EmptyState
          icon="lock-open"
          tone="success"
          title="Your shift is open"
          message={`It started with a float of ${format.formatAmount(openShift.openingFloat)}.`}
          action={{label: 'Continue', onPress: leaveScreen}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      subtitle={branch.name}
      footer={
        <Button label={TITLE} icon="lock-open" isLoading={form.isPending} onPress={form.submit} />
      }>
      {!isOnline && <Notice tone="warning" message="Opening a shift needs a connection." />}
      <Text color="textSecondary">How much cash is in the drawer?</Text>
      <FormAmountField
        control={form.control}
        name="openingFloat"
        label="Opening float"
        currency={branch.currency}
        hasKeypad
        hint={lastShift ? undefined : 'Enter 0 if the drawer is empty.'}
      />
      {lastShift?.countedCash && (
        <Section title="Your last shift">
          <ListCard>
            <ListRow
              icon="history"
              title={describeShiftPeriod(lastShift, branch.timeZone)}
              subtitle={`Opened with ${format.formatAmount(lastShift.openingFloat)}\nClosed with ${format.formatAmount(lastShift.countedCash)}`}
              onPress={() => navigation.navigate('ShiftDetail', {shiftId: lastShift.id})}
            />
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
