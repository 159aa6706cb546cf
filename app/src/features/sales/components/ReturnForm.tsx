import {LIMITS, type Sale, type SaleReturn, serializeAmount} from '@plumtill/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../../components/common/EmptyState';
import {Screen} from '../../../components/common/Screen';
import {FormTextField, useApiForm} from '../../../components/form';
import {Button, ListCard, Notice, Section} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {useApi} from '../../../services/appServices';
import {useActiveBranch, useMember, usePermission} from '../../../store/sessionStore';
import {formatRelativeDateTime} from '../../../utils/formatDate';
import {formatAmount} from '../../../utils/formatNumber';
import {SPACING} from '../../../utils/theme';
import {useRefundDrawers} from '../queries';
import {createReturnFormSchema, createReturnFormValues, getReturnableQty} from '../returnForm';
import {useReturnAttempt} from '../useReturnAttempt';
import {DrawerSelect} from './DrawerSelect';
import {RefundSummary} from './RefundSummary';
import {ReturnLine} from './ReturnLine';

type ReturnHandler = (saleReturn: SaleReturn) => void;

interface ReturnFormProps {
  title: string;
  sale: Sale;
  onRefund: ReturnHandler;
  onExchange: ReturnHandler;
}

export function ReturnForm({title, sale, onRefund, onExchange}: ReturnFormProps) {
  const api = useApi();
  const navigation = useNavigation();
  const member = useMember();
  const branch = useBranch(sale.branchId);
  const {currency} = branch;
  const isAtActiveBranch = useActiveBranch().id === sale.branchId;
  const canSellHere = usePermission('sell') && isAtActiveBranch;
  const drawers = useRefundDrawers(sale.branchId);
  const {selectedShift} = drawers;
  const successHandlerRef = useRef(onRefund);
  const {startAttempt, completeAttempt} = useReturnAttempt(sale, saleReturn => {
    form.allowLeaving();
    successHandlerRef.current(saleReturn);
  });
  const schema = useMemo(() => createReturnFormSchema(sale), [sale]);
  const form = useApiForm({
    schema,
    values: createReturnFormValues(sale),
    request: ({lines, reason, refundCard}, id) => {
      startAttempt(id);
      return api.createSaleReturn(sale.id, {
        id,
        lines,
        reason,
        refundCard: serializeAmount(refundCard),
        shiftId: selectedShift?.id,
      });
    },
    onSuccess: completeAttempt,
    // The toast stays too, because the field may be scrolled out of view.
    onRefusal: (body): void => {
      if (body.code === 'insufficient_cash') {
        const expectedCash = formatAmount(body.details.expectedCash, currency);
        form.setError('method', {
          message: `Only ${expectedCash} is in the drawer. Add cash to it first.`,
        });
      }
    },
  });
  const {control} = form;
  const plan = schema.safeParse(useWatch({control})).data;

  function selectAllLines() {
    sale.lines.forEach((line, index) =>
      form.setValue(`selections.${index}.qty`, String(getReturnableQty(line) || ''), {
        shouldDirty: true,
      }),
    );
    form.clearErrors();
  }

  function submitReturn(onSuccess: ReturnHandler) {
    successHandlerRef.current = onSuccess;
    form.submit();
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
      <DrawerSelect drawers={drawers} currency={currency} />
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
