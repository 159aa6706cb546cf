import {z} from 'zod';

import {
  amountInputSchema,
  clientIdSchema,
  createLinesSchema,
  idSchema,
  nameSchema,
  qtyInputSchema,
  reasonSchema,
} from './inputFields';
import {booleanQuerySchema, pageQuerySchema} from './queryFields';
import {attrsField, decimalField, timestampField, uuidField} from './responseFields';

export const ONLINE_ORDER_STATUSES = ['new', 'accepted', 'fulfilled', 'rejected'] as const;
export const PENDING_ORDER_STATUSES = ['new', 'accepted'] as const;

export const onlineOrderSchema = z.object({
  id: uuidField,
  businessId: uuidField,
  branchId: uuidField,
  externalId: z.string(),
  customerName: z.string(),
  lines: z.array(
    z.object({
      sku: z.string(),
      qty: z.int(),
      unitPrice: decimalField,
      lineDiscount: decimalField,
      /** These three are null while sku matches no variant. */
      variantId: uuidField.nullable(),
      productName: z.string().nullable(),
      attrs: attrsField.nullable(),
    }),
  ),
  /** What the store charged; saleTotal if it sent no total. */
  total: decimalField,
  /** The lines plus the branch's tax. */
  saleTotal: decimalField,
  tax: decimalField,
  status: z.enum(ONLINE_ORDER_STATUSES),
  unmatched: z.boolean(),
  rejectReason: z.string().nullable(),
  saleId: uuidField.nullable(),
  receivedAt: timestampField,
});
export type OnlineOrder = z.infer<typeof onlineOrderSchema>;

export const inboundOrderSchema = z.object({
  id: clientIdSchema,
  externalId: z.union([z.string(), z.int().transform(String)]).pipe(nameSchema),
  customerName: nameSchema,
  lines: createLinesSchema(
    z.object({
      sku: nameSchema,
      qty: qtyInputSchema,
      unitPrice: amountInputSchema,
      lineDiscount: amountInputSchema.default('0.00'),
    }),
  ),
  total: amountInputSchema.optional(),
  /** Defaults to the oldest active branch. */
  branchId: idSchema.optional(),
});
export type InboundOrderInput = z.input<typeof inboundOrderSchema>;

export const rejectOrderSchema = z.object({reason: reasonSchema});
export type RejectOrderInput = z.input<typeof rejectOrderSchema>;

export const onlineOrderQuerySchema = pageQuerySchema.extend({
  branchId: idSchema.optional(),
  status: z.enum(ONLINE_ORDER_STATUSES).optional(),
  /** New or accepted. */
  pending: booleanQuerySchema,
});
export type OnlineOrderQuery = z.input<typeof onlineOrderQuerySchema>;
