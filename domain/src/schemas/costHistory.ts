import {z} from 'zod';

import {decimalField, timestampField, uuidField} from './responseFields';

export const COST_CHANGE_KINDS = [
  'purchase',
  'supplier_return',
  'sale_return',
  'cost_correction',
  'manual',
] as const;
export type CostChangeKind = (typeof COST_CHANGE_KINDS)[number];

export const costHistoryRecordSchema = z.object({
  id: z.string(),
  variantId: uuidField,
  kind: z.enum(COST_CHANGE_KINDS),
  oldQty: z.int(),
  /** Negative for a supplier return, 0 for a manual change, the line's kept qty for a correction. */
  qty: z.int(),
  /** The weighted mean when the step had several lines. */
  unitCost: decimalField,
  /** The mistyped cost that a correction replaced. */
  previousUnitCost: decimalField.nullable(),
  avgCostBefore: decimalField,
  avgCostAfter: decimalField,
  costVariance: decimalField,
  purchaseId: uuidField.nullable(),
  supplierName: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  saleId: uuidField.nullable(),
  saleNumber: z.int().nullable(),
  reason: z.string().nullable(),
  memberId: uuidField,
  memberName: z.string(),
  createdAt: timestampField,
});
export type CostHistoryRecord = z.infer<typeof costHistoryRecordSchema>;
