import {z} from 'zod';

import {LIMITS} from '../limits';
import {
  amountInputSchema,
  clientIdSchema,
  costInputSchema,
  createArraySchema,
  createLinesSchema,
  idSchema,
  nameSchema,
  nonNegativeQtyInputSchema,
  optionalNameSchema,
  qtyInputSchema,
  reasonSchema,
} from './inputFields';
import {pageQuerySchema, searchQuerySchema} from './queryFields';
import {
  createPageSchema,
  decimalField,
  linePreviewSchema,
  timestampField,
  uuidField,
  variantReferenceSchema,
} from './responseFields';

// Every purchase route needs the purchase permission, so costs here are always present.

export const PURCHASE_STATUSES = ['draft', 'received'] as const;

const purchaseLineSchema = variantReferenceSchema.extend({
  id: uuidField,
  purchaseId: uuidField,
  productId: uuidField,
  barcode: z.string().nullable(),
  /** What arrived, once the purchase is received; until then equal to orderedQty. */
  qty: z.int(),
  orderedQty: z.int(),
  returnedQty: z.int(),
  unitCost: decimalField,
});
export type PurchaseLine = z.infer<typeof purchaseLineSchema>;

const purchaseAmendmentSchema = z.object({
  id: uuidField,
  purchaseId: uuidField,
  reason: z.string(),
  costVariance: decimalField,
  memberName: z.string(),
  createdAt: timestampField,
});

export const supplierReturnSchema = purchaseAmendmentSchema.extend({
  total: decimalField,
  lines: z.array(z.object({purchaseLineId: uuidField, qty: z.int(), unitCost: decimalField})),
});
export type SupplierReturn = z.infer<typeof supplierReturnSchema>;

const costCorrectionSchema = purchaseAmendmentSchema.extend({
  /** The ledger entry: positive when the corrected costs are lower. */
  ledgerAmount: decimalField,
  lines: z.array(
    z.object({purchaseLineId: uuidField, previousUnitCost: decimalField, unitCost: decimalField}),
  ),
});
export type CostCorrection = z.infer<typeof costCorrectionSchema>;

const purchaseBaseSchema = z.object({
  id: uuidField,
  branchId: uuidField,
  warehouseId: uuidField,
  warehouseName: z.string(),
  supplierName: z.string(),
  invoiceNumber: z.string().nullable(),
  status: z.enum(PURCHASE_STATUSES),
  otherCharges: decimalField,
  total: decimalField,
  /** The draft that holds this purchase's shortfall. */
  backorderId: uuidField.nullable(),
  /** The purchase whose shortfall this one holds. */
  backorderOfId: uuidField.nullable(),
  createdAt: timestampField,
  receivedAt: timestampField.nullable(),
});

export const purchaseSummarySchema = purchaseBaseSchema.extend(linePreviewSchema.shape);
export type PurchaseSummary = z.infer<typeof purchaseSummarySchema>;

export const purchasePageSchema = createPageSchema(purchaseSummarySchema).extend({
  /** Of all purchases that match the filters, by currency. */
  totals: z.array(z.object({currency: z.string(), purchaseCount: z.int(), total: decimalField})),
});
export type PurchasePage = z.infer<typeof purchasePageSchema>;

export const purchaseSchema = purchaseBaseSchema.extend({
  receivedByName: z.string().nullable(),
  lines: z.array(purchaseLineSchema),
  returns: z.array(supplierReturnSchema),
  costCorrections: z.array(costCorrectionSchema),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** The current figures of each variant of a purchase, from which a client previews the receipt. */
export const purchaseStockSchema = z.object({
  variants: z.array(
    z.object({
      variantId: uuidField,
      warehouseQty: z.int(),
      /** oldQty of the average cost formula: all warehouses plus sent transfers. */
      businessQty: z.int(),
      price: decimalField,
      avgCost: decimalField,
      lastCost: decimalField.nullable(),
    }),
  ),
});
export type PurchaseStock = z.infer<typeof purchaseStockSchema>;

export const supplierSchema = z.object({name: z.string()});
export type Supplier = z.infer<typeof supplierSchema>;

export const updatePurchaseSchema = z.object({
  warehouseId: idSchema,
  supplierName: nameSchema,
  invoiceNumber: optionalNameSchema,
  otherCharges: amountInputSchema.default('0.00'),
  lines: createLinesSchema(
    z.object({variantId: idSchema, qty: qtyInputSchema, unitCost: costInputSchema}),
  ),
});
export type UpdatePurchaseInput = z.input<typeof updatePurchaseSchema>;

export const createPurchaseSchema = updatePurchaseSchema.extend({id: clientIdSchema});
export type CreatePurchaseInput = z.input<typeof createPurchaseSchema>;

export const receivePurchaseSchema = z.object({
  /** A line that is not listed arrives as ordered. */
  lines: createArraySchema(
    z.object({
      purchaseLineId: idSchema,
      qty: nonNegativeQtyInputSchema,
      unitCost: costInputSchema.optional(),
    }),
    LIMITS.documentLineCount,
    'lines',
  ).optional(),
  createBackorder: z.boolean().optional(),
});
export type ReceivePurchaseInput = z.input<typeof receivePurchaseSchema>;

export const createSupplierReturnSchema = z.object({
  id: clientIdSchema,
  lines: createLinesSchema(z.object({purchaseLineId: idSchema, qty: qtyInputSchema})),
  reason: reasonSchema,
});
export type CreateSupplierReturnInput = z.input<typeof createSupplierReturnSchema>;

export const correctCostSchema = z.object({
  id: clientIdSchema,
  lines: createLinesSchema(z.object({purchaseLineId: idSchema, unitCost: costInputSchema})),
  reason: reasonSchema,
});
export type CorrectCostInput = z.input<typeof correctCostSchema>;

export const purchaseQuerySchema = pageQuerySchema.extend({
  branchId: idSchema.optional(),
  status: z.enum(PURCHASE_STATUSES).optional(),
  /** Words of the supplier name or invoice number. */
  search: searchQuerySchema,
  /** These two match whole values, ignoring letter case, to find a repeated invoice. */
  supplierName: nameSchema.optional(),
  invoiceNumber: nameSchema.optional(),
});
export type PurchaseQuery = z.input<typeof purchaseQuerySchema>;

export const supplierQuerySchema = pageQuerySchema.extend({search: searchQuerySchema});
export type SupplierQuery = z.input<typeof supplierQuerySchema>;
