import {z} from 'zod';

import {
  amountInputSchema,
  clientIdSchema,
  idSchema,
  optionalNoteSchema,
  positiveAmountInputSchema,
  reasonSchema,
  signedAmountInputSchema,
} from './inputFields';
import {pageQuerySchema} from './queryFields';
import {attrsField, decimalField, timestampField, uuidField} from './responseFields';
import {saleReturnSchema} from './returns';
import {paymentCorrectionSchema} from './sales';

export const SHIFT_STATUSES = ['open', 'closed'] as const;
export const CASH_MOVEMENT_KINDS = ['expense', 'income', 'deposit', 'withdrawal'] as const;
export type CashMovementKind = (typeof CASH_MOVEMENT_KINDS)[number];

export function isCashOutKind(kind: CashMovementKind): boolean {
  return kind === 'expense' || kind === 'withdrawal';
}

export const shiftSchema = z.object({
  id: uuidField,
  branchId: uuidField,
  memberId: uuidField,
  memberName: z.string(),
  status: z.enum(SHIFT_STATUSES),
  openedAt: timestampField,
  closedAt: timestampField.nullable(),
  closedBy: uuidField.nullable(),
  closedByName: z.string().nullable(),
  openingFloat: decimalField,
  cashSales: decimalField,
  cashRefunds: decimalField,
  cashIn: decimalField,
  cashOut: decimalField,
  expectedCash: decimalField,
  cardSales: decimalField,
  cardRefunds: decimalField,
  saleCount: z.int(),
  countedCash: decimalField.nullable(),
  difference: decimalField.nullable(),
  /** difference minus the cash of late sales that were sold before the close. */
  adjustedDifference: decimalField.nullable(),
  /** The cash of late sales that were sold after the close. */
  uncountedCash: decimalField,
  /** Sales that were synced after the close. */
  lateSaleCount: z.int(),
  note: z.string().nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const cashMovementSchema = z.object({
  id: uuidField,
  shiftId: uuidField,
  kind: z.enum(CASH_MOVEMENT_KINDS),
  amount: decimalField,
  reason: z.string(),
  memberName: z.string(),
  createdAt: timestampField,
});
export type CashMovement = z.infer<typeof cashMovementSchema>;

const saleReferenceSchema = z.object({saleId: uuidField, saleNumber: z.int()});

export const shiftReportSchema = z.object({
  shift: shiftSchema,
  cashMovements: z.array(cashMovementSchema),
  paymentCorrections: z.array(paymentCorrectionSchema.extend(saleReferenceSchema.shape)),
  largeDiscounts: z.array(
    saleReferenceSchema.extend({
      productName: z.string(),
      attrs: attrsField,
      qty: z.int(),
      unitPrice: decimalField,
      lineDiscount: decimalField,
    }),
  ),
  returns: z.array(saleReturnSchema.extend({isCashRefundOfCardPayment: z.boolean()})),
  lateSales: z.array(
    saleReferenceSchema.extend({
      soldAt: timestampField,
      total: decimalField,
      netCash: decimalField,
      isSoldAfterClose: z.boolean(),
    }),
  ),
});
export type ShiftReport = z.infer<typeof shiftReportSchema>;

export const openShiftSchema = z.object({
  id: clientIdSchema,
  branchId: idSchema,
  openingFloat: amountInputSchema,
});
export type OpenShiftInput = z.input<typeof openShiftSchema>;

export const closeShiftSchema = z.object({
  countedCash: amountInputSchema,
  note: optionalNoteSchema,
  /** The figure that the screen showed; the close is refused if it is outdated. */
  expectedCash: signedAmountInputSchema.optional(),
});
export type CloseShiftInput = z.input<typeof closeShiftSchema>;

export const createCashMovementSchema = z.object({
  id: clientIdSchema,
  kind: z.enum(CASH_MOVEMENT_KINDS),
  amount: positiveAmountInputSchema,
  reason: reasonSchema,
});
export type CreateCashMovementInput = z.input<typeof createCashMovementSchema>;

export const shiftQuerySchema = pageQuerySchema.extend({
  branchId: idSchema.optional(),
  memberId: idSchema.optional(),
  status: z.enum(SHIFT_STATUSES).optional(),
});
export type ShiftQuery = z.input<typeof shiftQuerySchema>;
