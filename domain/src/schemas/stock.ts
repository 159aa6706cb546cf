import {z} from 'zod';

import {LIMITS} from '../limits';
import {
  clientIdSchema,
  createIntegerSchema,
  createLinesSchema,
  idSchema,
  nonNegativeQtyInputSchema,
  reasonSchema,
} from './inputFields';
import {booleanQuerySchema, pageQuerySchema, searchQuerySchema} from './queryFields';
import {costField, timestampField, uuidField, variantReferenceSchema} from './responseFields';

export const STOCK_MOVE_KINDS = [
  'sale',
  'return',
  'purchase',
  'transfer_out',
  'transfer_in',
  'adjust',
  'order_reserve',
] as const;
export type StockMoveKind = (typeof STOCK_MOVE_KINDS)[number];

export const stockLevelSchema = variantReferenceSchema.extend({
  productId: uuidField,
  branchId: uuidField,
  warehouseId: uuidField,
  warehouseName: z.string(),
  qty: z.int(),
  reservedQty: z.int(),
  lowStockLevel: z.int(),
  lowStock: z.boolean(),
});
export type StockLevel = z.infer<typeof stockLevelSchema>;

export const stockMoveSchema = variantReferenceSchema.extend({
  id: z.string(),
  warehouseId: uuidField,
  warehouseName: z.string(),
  delta: z.int(),
  kind: z.enum(STOCK_MOVE_KINDS),
  refId: uuidField,
  unitCost: costField,
  /** The reason of an adjustment or a count. */
  reason: z.string().nullable(),
  createdBy: uuidField,
  createdByName: z.string(),
  createdAt: timestampField,
});
export type StockMove = z.infer<typeof stockMoveSchema>;

/** The result of an adjustment or a count. lines holds the non-zero deltas that were applied. */
export const stockAdjustmentSchema = z.object({
  id: uuidField,
  warehouseId: uuidField,
  reason: z.string(),
  createdAt: timestampField,
  lines: z.array(z.object({variantId: uuidField, delta: z.int()})),
});
export type StockAdjustment = z.infer<typeof stockAdjustmentSchema>;

export const adjustStockSchema = z.object({
  id: clientIdSchema,
  warehouseId: idSchema,
  variantId: idSchema,
  delta: createIntegerSchema(-LIMITS.qty, LIMITS.qty).refine(
    delta => delta !== 0,
    'Enter a quantity other than 0',
  ),
  reason: reasonSchema,
});
export type AdjustStockInput = z.input<typeof adjustStockSchema>;

export const countStockSchema = z.object({
  id: clientIdSchema,
  warehouseId: idSchema,
  reason: reasonSchema,
  lines: createLinesSchema(
    z.object({
      variantId: idSchema,
      countedQty: nonNegativeQtyInputSchema,
      /** The qty shown at the time of the count; defaults to the current one. */
      expectedQty: createIntegerSchema(0, 2 ** 31 - 1).optional(),
    }),
  ),
});
export type CountStockInput = z.input<typeof countStockSchema>;

export const stockMoveQuerySchema = pageQuerySchema.extend({
  warehouseId: idSchema.optional(),
  variantId: idSchema.optional(),
});
export type StockMoveQuery = z.input<typeof stockMoveQuerySchema>;

export const stockQuerySchema = stockMoveQuerySchema.extend({
  branchId: idSchema.optional(),
  productId: idSchema.optional(),
  lowStock: booleanQuerySchema,
  search: searchQuerySchema,
});
export type StockQuery = z.input<typeof stockQuerySchema>;
