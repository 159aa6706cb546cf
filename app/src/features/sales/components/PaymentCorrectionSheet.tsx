import {
  amountInputSchema,
  correctPaymentSchema,
  getMaxDecimal,
  type Sale,
  serializeAmount,
  toDecimal,
  validatePayment,
} from '@plumtill/domain';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';

import {FormSheet, FormTextField, useApiForm} from '../../../components/form';
import {Chip, ChipRow, Columns, Notice} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {useApi} from '../../../services/appServices';
import {describePayment} from '../../../utils/describeSale';
import {formatAmount} from '../../../utils/formatNumber';

function createCorrectionSchema(sale: Sale) {
  return correctPaymentSchema.transform((payment, context) => {
    const errors =
      validatePayment(sale.total, payment) ??
      (payment.paidCard === sale.paidCard && {paidCard: 'This split is already recorded'});
    for (const [field, message] of Object.entries(errors || {})) {
      context.addIssue({code: 'custom', path: [field], message});
    }
    return errors ? z.NEVER : payment;
  });
}

export function PaymentCorrectionSheet({sale, onClose}: {sale: Sale; onClose: () => void}) {
  const api = useApi();
  const {currency} = useBranch(sale.branchId);
  const form = useApiForm({
    schema: createCorrectionSchema(sale),
    defaultValues: {paidCash: sale.paidCash, paidCard: sale.paidCard},
    request: (input, id) => api.correctPayment(sale.id, {...input, id}),
    successMessage: 'Payment corrected',
    onSuccess: onClose,
  });
  const {control} = form;
  const paidCard = amountInputSchema.safeParse(useWatch({control, name: 'paidCard'})).data;
  const cashDelta = toDecimal(sale.paidCard).minus(paidCard ?? sale.paidCard);
  const hasEffect = !cashDelta.eq(0) && toDecimal(paidCard ?? 0).lte(sale.total);

  function fillCashRemainder(cardText: string) {
    const cardAmount = amountInputSchema.safeParse(cardText).data;
    if (cardAmount) {
      form.setValue(
        'paidCash',
        serializeAmount(getMaxDecimal(toDecimal(sale.total).minus(cardAmount), 0)),
      );
      form.clearErrors('paidCash');
    }
  }

  function renderPreset(label: string, cardAmount: string) {
    return (
      <Chip
        role="radio"
        label={label}
        isSelected={paidCard === cardAmount}
        onPress={() => {
          form.setValue('paidCard', cardAmount, {shouldDirty: true});
          form.clearErrors('paidCard');
          fillCashRemainder(cardAmount);
        }}
      />
    );
  }

  return (
    <FormSheet
      form={form}
      title="Correct payment"
      subtitle={`Total ${formatAmount(sale.total, currency)}, recorded as ${describePayment(sale.paidCash, sale.paidCard, currency)}`}
      submitLabel="Save correction"
      onClose={onClose}>
      <ChipRow role="radiogroup" aria-label="How the customer paid">
        {renderPreset('All cash', serializeAmount(0))}
        {renderPreset('All card', sale.total)}
      </ChipRow>
      <Columns>
        <FormTextField
          control={control}
          name="paidCard"
          label="Paid by card"
          kind="decimal"
          onChangeText={fillCashRemainder}
        />
        <FormTextField control={control} name="paidCash" label="Paid in cash" kind="decimal" />
      </Columns>
      <Notice
        title={
          hasEffect
            ? `Expected cash goes ${cashDelta.gt(0) ? 'up' : 'down'} by ${formatAmount(cashDelta.abs(), currency)}`
            : undefined
        }
        message="The shift report lists this correction with your name."
      />
    </FormSheet>
  );
}
