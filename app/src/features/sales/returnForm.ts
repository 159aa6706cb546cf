import {
  calculateMaxRefundCard,
  calculateRefund,
  createSaleReturnSchema,
  type Sale,
  type SaleLine,
  ZERO,
} from '@plumtill/domain';
import type {Control} from 'react-hook-form';
import {z} from 'zod';

import {countFieldSchema} from '../../components/form';
import {formatQty} from '../../utils/formatNumber';

type ReturnFormSchema = ReturnType<typeof createReturnFormSchema>;
export type ReturnFormValues = z.input<ReturnFormSchema>;
/** The lines to send, and the refund that the server will compute for them. */
export type ReturnPlan = z.output<ReturnFormSchema>;
export type ReturnFormControl = Control<ReturnFormValues, unknown, ReturnPlan>;

const selectionSchema = z.object({
  saleLineId: z.string(),
  qty: countFieldSchema,
  /** An upper bound, so "all damaged" still holds when qty is raised. */
  maxDamagedQty: z.number(),
});

export function getReturnableQty(line: SaleLine): number {
  return line.qty - line.returnedQty;
}

function splitByCondition({saleLineId, qty, maxDamagedQty}: z.output<typeof selectionSchema>) {
  const damagedQty = Math.min(qty, maxDamagedQty);
  return [
    {saleLineId, qty: qty - damagedQty, restock: true},
    {saleLineId, qty: damagedQty, restock: false},
  ].filter(line => line.qty > 0);
}

/** The form has one selection per line of sale, in the same order. */
export function createReturnFormSchema(sale: Sale) {
  const selectionsSchema = z.array(selectionSchema).superRefine((selections, context) => {
    sale.lines.forEach((line, index) => {
      const returnableQty = getReturnableQty(line);
      if ((selections[index]?.qty ?? 0) > returnableQty) {
        const message =
          returnableQty > 0
            ? `Only ${formatQty(returnableQty)} can be returned`
            : 'This has already been returned';
        context.addIssue({code: 'custom', path: [index, 'qty'], message});
      }
    });
    if (selections.every(selection => selection.qty === 0)) {
      context.addIssue({code: 'custom', message: 'Choose at least one item to return'});
    }
  });

  return createSaleReturnSchema
    .pick({reason: true})
    .extend({selections: selectionsSchema, method: z.enum(['cash', 'card'])})
    .transform(({selections, method, reason}) => {
      const lines = selections.flatMap(splitByCondition);
      const {tax, total} = calculateRefund(sale, lines);
      const refundCard = method === 'card' ? calculateMaxRefundCard(sale, total) : ZERO;
      return {lines, reason, tax, total, refundCard, refundCash: total.minus(refundCard)};
    });
}

export function createReturnFormValues(sale: Sale): ReturnFormValues {
  const isSingleItem = sale.lines.reduce((sum, line) => sum + getReturnableQty(line), 0) === 1;
  return {
    selections: sale.lines.map(line => ({
      saleLineId: line.id,
      qty: isSingleItem && getReturnableQty(line) === 1 ? '1' : '',
      maxDamagedQty: 0,
    })),
    method: calculateMaxRefundCard(sale, sale.total).gt(0) ? 'card' : 'cash',
    reason: '',
  };
}
