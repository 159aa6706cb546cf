import {attrsField, type ErrorBody, errorBodySchema} from '@plumtill/domain';
import {z} from 'zod';

import type {LocalSale} from './localSale';

const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

// A line is stored as a tuple, which nearly halves the size of a long queue.
const lineSchema = z
  .tuple([
    z.string(),
    z.string(),
    attrsField,
    z.string(),
    z.number(),
    decimalSchema,
    decimalSchema,
    z.boolean(),
    z.number().nullable(),
  ])
  .transform(
    ([
      variantId,
      productName,
      attrs,
      sku,
      qty,
      unitPrice,
      lineDiscount,
      taxable,
      availableQty,
    ]) => ({
      variantId,
      productName,
      attrs,
      sku,
      qty,
      unitPrice,
      lineDiscount,
      taxable,
      availableQty,
    }),
  );

export const saleRecordSchema: z.ZodType<LocalSale> = z.object({
  id: z.string(),
  businessId: z.string(),
  businessName: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  shiftId: z.string(),
  soldAt: z.iso.datetime({offset: true}),
  sequence: z.int(),
  number: z.int().nullable(),
  taxRatePct: decimalSchema,
  paidCash: decimalSchema,
  paidCard: decimalSchema,
  lines: z.array(lineSchema),
  rejection: z
    .object({
      error: errorBodySchema.transform(error => error as ErrorBody),
      dismissedAt: z.string().optional(),
      dismissedByName: z.string().optional(),
    })
    .optional(),
});

export function toSaleRecord(sale: LocalSale) {
  const lines = sale.lines.map((line): z.input<typeof lineSchema> => [
    line.variantId,
    line.productName,
    line.attrs,
    line.sku,
    line.qty,
    line.unitPrice,
    line.lineDiscount,
    line.taxable,
    line.availableQty,
  ]);
  return {...sale, lines};
}
