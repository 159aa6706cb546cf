import {z} from 'zod';

import {LIMITS} from '../limits';
import {type ErrorBody, errorBodySchema} from './errors';
import {
  amountInputSchema,
  clientIdSchema,
  createArraySchema,
  createLinesSchema,
  idSchema,
  optionalNoteSchema,
  percentInputSchema,
  qtyInputSchema,
} from './inputFields';
import {
  booleanQuerySchema,
  dateRangeCheck,
  localDateSchema,
  pageQuerySchema,
  searchQuerySchema,
} from './queryFields';
import {
  costField,
  decimalField,
  linePreviewSchema,
  timestampField,
  uuidField,
  variantReferenceSchema,
} from './responseFields';
import {saleReturnSchema} from './returns';

export const SALE_SOURCES = ['pos', 'online'] as const;
export const SALE_STATUSES = ['completed', 'returned', 'partially_returned'] as const;
export const REVIEW_REASONS = [
  'stock_conflict',
  'price_mismatch',
  'discount_not_permitted',
  'sell_not_permitted',
  'product_archived',
  'shift_closed',
  'clock_skew',
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

const saleLineSchema = variantReferenceSchema.extend({
  id: uuidField,
  saleId: uuidField,
  qty: z.int(),
  unitPrice: decimalField,
  lineDiscount: decimalField,
  taxable: z.boolean(),
  trackStock: z.boolean(),
  unitCost: costField,
  restockCost: costField,
  returnedQty: z.int(),
  shortfallQty: z.int(),
});
export type SaleLine = z.infer<typeof saleLineSchema>;

export const paymentCorrectionSchema = z.object({
  id: uuidField,
  previousPaidCash: decimalField,
  previousPaidCard: decimalField,
  paidCash: decimalField,
  paidCard: decimalField,
  memberName: z.string(),
  createdAt: timestampField,
});
export type PaymentCorrection = z.infer<typeof paymentCorrectionSchema>;

const saleBaseSchema = z.object({
  id: uuidField,
  branchId: uuidField,
  warehouseId: uuidField,
  shiftId: uuidField.nullable(),
  memberId: uuidField,
  memberName: z.string(),
  source: z.enum(SALE_SOURCES),
  number: z.int(),
  receiptCode: z.string(),
  subtotal: decimalField,
  discount: decimalField,
  taxRatePct: decimalField,
  tax: decimalField,
  total: decimalField,
  costTotal: costField,
  paidCash: decimalField,
  paidCard: decimalField,
  change: decimalField,
  status: z.enum(SALE_STATUSES),
  reviewReasons: z.array(z.enum(REVIEW_REASONS)),
  needsReview: z.boolean(),
  soldAt: timestampField,
  createdAt: timestampField,
});

export const saleSummarySchema = saleBaseSchema.extend(linePreviewSchema.shape);
export type SaleSummary = z.infer<typeof saleSummarySchema>;

export const saleSchema = saleBaseSchema.extend({
  reviewedAt: timestampField.nullable(),
  reviewedByName: z.string().nullable(),
  reviewNote: z.string().nullable(),
  lines: z.array(saleLineSchema),
  returns: z.array(saleReturnSchema),
  paymentCorrections: z.array(paymentCorrectionSchema),
});
export type Sale = z.infer<typeof saleSchema>;

const offlineSaleLineSchema = z.object({
  variantId: idSchema,
  qty: qtyInputSchema,
  unitPrice: amountInputSchema,
  taxable: z.boolean(),
  lineDiscount: amountInputSchema.default('0.00'),
});

/** A sale that already happened, with the prices and tax rate that were charged. */
export const offlineSaleSchema = z.object({
  id: idSchema,
  branchId: idSchema,
  shiftId: idSchema,
  soldAt: z.iso.datetime({offset: true}),
  taxRatePct: percentInputSchema,
  paidCash: amountInputSchema,
  paidCard: amountInputSchema,
  lines: createLinesSchema(offlineSaleLineSchema),
});
export type OfflineSale = z.output<typeof offlineSaleSchema>;

/** The server uses its own shift, prices and tax rate, and refuses a value that differs. */
export const createSaleSchema = offlineSaleSchema
  .partial({id: true, shiftId: true, soldAt: true, taxRatePct: true})
  .extend({
    lines: createLinesSchema(offlineSaleLineSchema.partial({unitPrice: true, taxable: true})),
  });
export type CreateSaleInput = z.input<typeof createSaleSchema>;

/** Each item is parsed with offlineSaleSchema on its own, so a malformed one blocks no other. */
export const syncSalesSchema = z.object({
  sales: createArraySchema(z.unknown(), LIMITS.syncSaleCount, 'sales'),
});

export const documentedSyncSalesSchema = z.object({
  sales: createArraySchema(offlineSaleSchema, LIMITS.syncSaleCount, 'sales'),
});

export const syncResultsSchema = z.object({
  results: z.array(
    z.object({
      id: z.string().nullable(),
      status: z.enum(['created', 'duplicate', 'rejected']),
      sale: saleSchema.optional(),
      error: errorBodySchema.optional(),
    }),
  ),
});
export type SyncResult =
  | {id: string; status: 'created' | 'duplicate'; sale: Sale}
  | {id: string | null; status: 'rejected'; error: ErrorBody};

export const correctPaymentSchema = z.object({
  id: clientIdSchema,
  paidCash: amountInputSchema,
  paidCard: amountInputSchema,
});
export type CorrectPaymentInput = z.input<typeof correctPaymentSchema>;

export const reviewSaleSchema = z.object({note: optionalNoteSchema});
export type ReviewSaleInput = z.input<typeof reviewSaleSchema>;

export const saleQuerySchema = pageQuerySchema
  .extend({
    branchId: idSchema.optional(),
    shiftId: idSchema.optional(),
    /** A number, receipt code, barcode, SKU or words of a product name. */
    search: searchQuerySchema,
    total: amountInputSchema.optional(),
    needsReview: booleanQuerySchema,
    from: localDateSchema.optional(),
    to: localDateSchema.optional(),
  })
  .check(dateRangeCheck);
export type SaleQuery = z.input<typeof saleQuerySchema>;
