import {LIMITS, type Sale} from '@plumtill/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../../components/common/EmptyState';
import {Screen} from '../../../components/common/Screen';
import {FormTextField} from '../../../components/form';
import {Button, ListCard, Notice, Section} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {useActiveBranch, useMember, usePermission} from '../../../store/sessionStore';
import {formatRelativeDateTime} from '../../../utils/formatDate';
import {formatAmount} from '../../../utils/formatNumber';
import {SPACING} from '../../../utils/theme';
import {useRefundDrawers} from '../queries';
import {getReturnableQty} from '../returnForm';
import {type ReturnHandler, useReturnForm} from '../useReturnForm';
import {DrawerSelect} from './DrawerSelect';
import {RefundSummary} from './RefundSummary';
import {ReturnLine} from './ReturnLine';

interface ReturnFormProps {
  title: string;
  sale: Sale;
  onRefund: ReturnHandler;
  onExchange: ReturnHandler;
}

export function ReturnForm({title, sale, onRefund, onExchange}: ReturnFormProps) {
  const navigation = useNavigation();
  const member = useMember();
  const branch = useBranch(sale.branchId);
  const {currency} = branch;
  const isAtActiveBranch = useActiveBranch().id === sale.branchId;
  const canSellHere = usePermission('sell') && isAtActiveBranch;
  const drawers = useRefundDrawers(sale.branchId);
  const {selectedShift} = drawers;
  const {form, plan, submitReturn} = useReturnForm(sale, selectedShift?.id);
  const {control} = form;

  function selectAllLines() {
    sale.lines.forEach((line, index) =>
      form.setValue(`selections.${index}.qty`, String(getReturnableQty(line) || ''), {
        shouldDirty: true,
      }),
    );
    form.clearErrors();
  }

  if (sale.status === 'returned') {
    const openSale = () => navigation.dispatch(StackActions.popTo('SaleDetail', {saleId: sale.id}));
    return (
      <Screen title={title}>
        <EmptyState
          icon="undo"
          title="Nothing left to return"
          message={`Every item of sale #${sale.number} has been refunded.`}
          action={{label: 'See the sale', onPress: openSale}}
        />
      </Screen>
    );
  }

  const submitButtons = (
    <View style={styles.buttons}>
      {/* The new sale takes the refund as its payment, so both must be in the same drawer. */}
      {canSellHere && selectedShift?.memberId === member.id && (
        <Button
          label="Exchange"
          icon="swap-horiz"
          variant="outlined"
          disabled={form.isPending}
          onPress={() => submitReturn(onExchange)}
        />
      )}
      <Button
        label={plan ? `Refund ${formatAmount(plan.total, currency)}` : 'Refund'}
        disabled={!selectedShift}
        isLoading={form.isPending}
        onPress={() => submitReturn(onRefund)}
        style={styles.fill}
      />
    </View>
  );
  const openShiftButton = (
    <Button
      label="Open shift"
      icon="lock-open"
      onPress={() => navigation.navigate('ShiftOpen', {purpose: 'return'})}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={`Sale #${sale.number} · ${formatRelativeDateTime(sale.soldAt, branch.timeZone)}`}
      footer={drawers.hasNoOpenShift && canSellHere ? openShiftButton : submitButtons}>
      {drawers.hasNoOpenShift && (
        <Notice
          tone="warning"
          title="No open shift"
          message={`A refund is paid from an open shift at ${branch.name}.`}
        />
      )}
      <Section
        title="What is coming back"
        trailing={
          <Button
            label="Select all"
            variant="text"
            isCompact
            onPress={selectAllLines}
            style={styles.selectAll}
          />
        }>
        <ListCard>
          {sale.lines.map((line, index) => (
            <ReturnLine
              key={line.id}
              control={control}
              index={index}
              line={line}
              currency={currency}
            />
          ))}
        </ListCard>
      </Section>
      <RefundSummary control={control} sale={sale} plan={plan} />
      <DrawerSelect
        drawers={drawers}
        currency={currency}
        onChange={shiftId => {
          drawers.selectShift(shiftId);
          form.clearErrors('method');
        }}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason (optional)"
        placeholder="Wrong size, faulty, changed mind"
        maxLength={LIMITS.noteLength}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.sm},
  fill: {flex: 1},
  selectAll: {marginTop: -SPACING.lg, marginBottom: -SPACING.sm, paddingTop: SPACING.md},
});
