import {z} from 'zod';

import {
  amountInputSchema,
  clientIdSchema,
  createLinesSchema,
  idSchema,
  optionalNoteSchema,
  qtyInputSchema,
} from './inputFields';
import {
  costField,
  decimalField,
  timestampField,
  uuidField,
  variantReferenceSchema,
} from './responseFields';

export const saleReturnSchema = z.object({
  id: uuidField,
  saleId: uuidField,
  saleNumber: z.int(),
  shiftId: uuidField,
  memberId: uuidField,
  memberName: z.string(),
  tax: decimalField,
  total: decimalField,
  refundCash: decimalField,
  refundCard: decimalField,
  /** The cost that restocking reversed. */
  costTotal: costField,
  reason: z.string().nullable(),
  createdAt: timestampField,
  lines: z.array(
    variantReferenceSchema.extend({
      saleLineId: uuidField,
      qty: z.int(),
      net: decimalField,
      restock: z.boolean(),
    }),
  ),
});
export type SaleReturn = z.infer<typeof saleReturnSchema>;

export const createSaleReturnSchema = z.object({
  id: clientIdSchema,
  lines: createLinesSchema(
    z.object({saleLineId: idSchema, qty: qtyInputSchema, restock: z.boolean().default(true)}),
  ),
  refundCard: amountInputSchema.default('0.00'),
  reason: optionalNoteSchema,
  /** The drawer that pays; defaults to the member's own open shift. */
  shiftId: idSchema.optional(),
});
export type CreateSaleReturnInput = z.input<typeof createSaleReturnSchema>;
