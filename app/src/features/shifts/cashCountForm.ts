import {
  amountInputSchema,
  closeShiftSchema,
  listDenominations,
  serializeAmount,
  sumDecimals,
  toDecimal,
} from '@plumtill/domain';
import type {Control} from 'react-hook-form';
import {z} from 'zod';

import {countFieldSchema} from '../../components/form';

const denominationCountSchema = z.object({faceValue: z.string(), count: countFieldSchema});

/** Parses one row of the denomination calculator to its amount. */
export const denominationAmountSchema = denominationCountSchema.transform(({faceValue, count}) =>
  toDecimal(faceValue).times(count),
);

const totalCountSchema = closeShiftSchema.extend({method: z.literal('total')});

const denominationsCountSchema = closeShiftSchema
  .pick({note: true})
  .extend({
    method: z.literal('denominations'),
    denominations: z.array(denominationAmountSchema),
    otherCash: z
      .string()
      .transform((text): string | number => text.trim() || 0)
      .pipe(amountInputSchema),
  })
  .transform(({denominations, otherCash, note}) => ({
    countedCash: serializeAmount(sumDecimals(denominations, amount => amount).plus(otherCash)),
    note,
  }));

export interface CashCountValues {
  method: 'total' | 'denominations';
  countedCash: string;
  denominations: z.input<typeof denominationCountSchema>[];
  otherCash: string;
  note: string;
}

type CashCount = z.output<typeof closeShiftSchema>;
export type CashCountControl = Control<CashCountValues, unknown, CashCount>;

/** The form keeps the fields of both methods; only those of the selected one are validated. */
export const cashCountSchema: z.ZodType<CashCount, CashCountValues> = z.preprocess(
  (values: CashCountValues) => values,
  z.discriminatedUnion('method', [totalCountSchema, denominationsCountSchema]),
);

export function createCashCountValues(currency: string): CashCountValues {
  return {
    method: 'total',
    countedCash: '',
    denominations: listDenominations(currency).map(faceValue => ({faceValue, count: ''})),
    otherCash: '',
    note: '',
  };
}
