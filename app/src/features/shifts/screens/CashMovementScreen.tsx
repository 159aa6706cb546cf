import {createCashMovementSchema, type Shift} from '@plumtill/domain';
import {z} from 'zod';

import {Screen} from '../../../components/common/Screen';
import {FormAmountField, FormTextField, useApiForm, useFormField} from '../../../components/form';
import {Button, RadioList} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {formatAmount} from '../../../utils/formatNumber';
import {CASH_PURPOSES, type CashPurpose} from '../cashPurposes';
import {OpenShiftGuard} from '../components/OpenShiftGuard';

const cashMovementFormSchema = createCashMovementSchema.pick({amount: true, reason: true}).extend({
  // No default: a supplier's payment left as an expense would be booked twice.
  purpose: z.custom<CashPurpose>(Boolean, 'Choose what the cash is for'),
});

export function CashMovementScreen({navigation, route}: ScreenProps<'CashMovement'>) {
  // A deep link can carry any text.
  const direction = route.params.direction === 'in' ? 'in' : 'out';
  const title = `Cash ${direction}`;
  return (
    <OpenShiftGuard title={title} shiftId={route.params.shiftId}>
      {shift => (
        <CashMovementForm
          title={title}
          shift={shift}
          purposes={CASH_PURPOSES[direction]}
          onSaved={() => navigation.goBack()}
        />
      )}
    </OpenShiftGuard>
  );
}

interface CashMovementFormProps {
  title: string;
  shift: Shift;
  purposes: CashPurpose[];
  onSaved: () => void;
}

function CashMovementForm({title, shift, purposes, onSaved}: CashMovementFormProps) {
  const api = useApi();
  const {currency} = useBranch(shift.branchId);
  const form = useApiForm({
    schema: cashMovementFormSchema,
    defaultValues: {amount: '', reason: '', purpose: undefined},
    request: ({purpose, ...input}, id) =>
      api.createCashMovement(shift.id, {...input, id, kind: purpose.kind}),
    successMessage: ({amount}) => `${title} of ${formatAmount(amount, currency)} recorded`,
    onSuccess: onSaved,
    onRefusal: (body): boolean => {
      if (body.code !== 'insufficient_cash') {
        return false;
      }
      const message = `The drawer holds only ${formatAmount(body.details.expectedCash, currency)}`;
      form.setError('amount', {message}, {shouldFocus: true});
      return true;
    },
  });
  const purposeField = useFormField(form.control, 'purpose');
  const selectedPurpose = purposeField.value as CashPurpose | undefined;

  function selectPurpose(label: string) {
    const purpose = purposes.find(option => option.label === label);
    const reason = form.getValues('reason');
    if (reason === '' || reason === selectedPurpose?.defaultReason) {
      form.setValue('reason', purpose?.defaultReason ?? '');
      form.clearErrors('reason');
    }
    purposeField.onChange(purpose);
  }

  return (
    <Screen
      title={title}
      subtitle={`${shift.memberName}'s drawer`}
      footer={
        <Button
          label={`Record ${title.toLowerCase()}`}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      }>
      <FormAmountField
        control={form.control}
        name="amount"
        label="Amount"
        currency={currency}
        hint={`${formatAmount(shift.expectedCash, currency)} in the drawer now`}
        autoFocus
      />
      <RadioList
        label="What the cash is for"
        options={purposes.map(purpose => ({...purpose, value: purpose.label}))}
        value={selectedPurpose?.label}
        error={purposeField.error}
        onChange={selectPurpose}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder={selectedPurpose?.reasonPlaceholder}
      />
    </Screen>
  );
}
