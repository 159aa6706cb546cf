import {LIMITS, serializeAmount, type Shift, toDecimal} from '@plumtill/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {Screen} from '../../../components/common/Screen';
import {FormAmountField, FormTextField, useApiForm} from '../../../components/form';
import {Button, Notice, type Option, SegmentedTabs, type Status} from '../../../components/ui';
import {useUpdateQueryData} from '../../../hooks/useApiQuery';
import {useBranch} from '../../../hooks/useBranch';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {useOpenShift, useOpenShiftCache} from '../../../services/openShift/hooks';
import {useShiftCloseBlockReason} from '../../../services/saleQueue/hooks';
import {useMember} from '../../../store/sessionStore';
import {formatAmount} from '../../../utils/formatNumber';
import {SPACING} from '../../../utils/theme';
import {cashCountSchema, type CashCountValues, createCashCountValues} from '../cashCountForm';
import {DenominationCounter} from '../components/DenominationCounter';
import {DifferenceBar} from '../components/DifferenceBar';
import {ExpectedTotals} from '../components/ExpectedTotals';
import {MatchingSales} from '../components/MatchingSales';
import {OpenExchangeNotice} from '../components/OpenExchangeNotice';
import {OpenShiftGuard} from '../components/OpenShiftGuard';
import {QueuedSalesNotice} from '../components/QueuedSalesNotice';
import {CardTotals, CashTotals} from '../components/ShiftTotals';
import {WideColumns} from '../components/WideColumns';
import {describeDifference} from '../shiftFigures';

type CountMethod = CashCountValues['method'];

const TITLE = 'Close shift';
const UNCOUNTED_STATUS: Status = {
  label: 'Not counted yet',
  icon: 'hourglass-empty',
  tone: 'neutral',
};
const METHOD_OPTIONS: Option<CountMethod>[] = [
  {value: 'total', label: 'Enter total'},
  {value: 'denominations', label: 'Notes and coins'},
];

export function ShiftCloseScreen({navigation, route}: ScreenProps<'ShiftClose'>) {
  const {shiftId} = route.params;
  return (
    <OpenShiftGuard title={TITLE} shiftId={shiftId}>
      {shift => (
        <ShiftCloseForm shift={shift} onClosed={() => navigation.popTo('ShiftDetail', {shiftId})} />
      )}
    </OpenShiftGuard>
  );
}

function ShiftCloseForm({shift, onClosed}: {shift: Shift; onClosed: () => void}) {
  const api = useApi();
  const member = useMember();
  const {currency} = useBranch(shift.branchId);
  const {applyShift} = useOpenShiftCache();
  const isOnThisDevice = useOpenShift().shift?.id === shift.id;
  const updateReport = useUpdateQueryData('getShiftReport', [shift.id]);
  const isBlocked = useShiftCloseBlockReason(shift.id) !== null;
  const {expectedCash} = shift;
  const [refusedExpectedCash, setRefusedExpectedCash] = useState<string | null>(null);
  const form = useApiForm({
    schema: cashCountSchema,
    defaultValues: createCashCountValues(currency),
    request: ({countedCash, note}) => api.closeShift(shift.id, {countedCash, note, expectedCash}),
    successMessage: 'Shift closed',
    onSuccess: closedShift => {
      applyShift(closedShift);
      updateReport(report => ({...report, shift: closedShift}));
      onClosed();
    },
    onRefusal: ({code}) => {
      if (code === 'expected_cash_changed') {
        setRefusedExpectedCash(expectedCash);
      }
    },
  });
  const {control} = form;
  const values = useWatch({control});
  const isCountStarted =
    values.method === 'total' ||
    Boolean(values.otherCash) ||
    values.denominations?.some(({count}) => count);
  const countedCash = isCountStarted
    ? cashCountSchema.safeParse(values).data?.countedCash
    : undefined;
  const difference = countedCash && serializeAmount(toDecimal(countedCash).minus(expectedCash));
  const isNoteRequired = countedCash !== undefined && countedCash !== expectedCash;

  function selectMethod(method: CountMethod) {
    if (method === 'total' && countedCash && toDecimal(countedCash).gt(0)) {
      form.setValue('countedCash', countedCash);
    }
    form.setValue('method', method);
    form.clearErrors();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={shift.memberName}
      footer={
        <>
          <DifferenceBar
            status={difference ? describeDifference(difference, currency) : UNCOUNTED_STATUS}
            caption={
              countedCash && values.method === 'denominations'
                ? `Counted ${formatAmount(countedCash, currency)}`
                : undefined
            }
          />
          <Button
            label={TITLE}
            icon="lock"
            disabled={isBlocked}
            isLoading={form.isPending}
            onPress={form.submit}
          />
        </>
      }>
      <QueuedSalesNotice shiftId={shift.id} />
      {isOnThisDevice && <OpenExchangeNotice />}
      {refusedExpectedCash !== null && refusedExpectedCash !== expectedCash && (
        <Notice
          tone="warning"
          title="Cash moved while you were counting"
          message={`Expected cash was ${formatAmount(refusedExpectedCash, currency)} and is now ${formatAmount(expectedCash, currency)}. Check your count, then close again.`}
        />
      )}
      <WideColumns>
        <View style={styles.column}>
          <View style={styles.count}>
            <ExpectedTotals shift={shift} currency={currency} />
            <SegmentedTabs options={METHOD_OPTIONS} value={values.method} onChange={selectMethod} />
            {values.method === 'total' ? (
              <FormAmountField
                control={control}
                name="countedCash"
                label="Counted cash"
                currency={currency}
                autoFocus={!isBlocked}
                hasKeypad
              />
            ) : (
              <DenominationCounter control={control} currency={currency} />
            )}
          </View>
          <FormTextField
            control={control}
            name="note"
            label="Note"
            maxLength={LIMITS.noteLength}
            placeholder={isNoteRequired ? 'Needed: why does the count differ?' : 'Optional'}
          />
          {difference !== undefined && <MatchingSales shift={shift} difference={difference} />}
        </View>
        <View style={styles.column}>
          {shift.memberId !== member.id && (
            <Notice
              message={`Sales still waiting on ${shift.memberName}'s device are not in these figures. The report adjusts the difference when they sync.`}
            />
          )}
          <CashTotals shift={shift} />
          <CardTotals shift={shift} />
        </View>
      </WideColumns>
    </Screen>
  );
}

const styles = StyleSheet.create({column: {gap: SPACING.lg}, count: {gap: SPACING.sm}});
