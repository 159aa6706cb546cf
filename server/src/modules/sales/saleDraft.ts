import {
  calculateLineTotal,
  calculateSaleTotals,
  type DecimalSource,
  exceedsAmountLimit,
  LIMITS,
  type Payment,
  type PricedLine,
  type ReviewReason,
  type Sale,
  type SaleTotals,
  serializeAmount,
  toDecimal,
  validatePayment,
} from '@plumtill/domain';

import {ValidationError} from '../../errors';
import type {LockedShift} from '../shifts/lockShifts';
import type {LockedVariant} from '../stock/lockVariants';

export interface SaleDraftLine {
  variant: LockedVariant;
  qty: number;
  unitPrice: string;
  lineDiscount: string;
  taxable: boolean;
  /** The part of qty that was not in stock. */
  shortfallQty?: number;
}

/** A sale that has passed its checks. Its shift, variants and stock levels are locked. */
export interface SaleDraft {
  id: string;
  source: Sale['source'];
  branch: {id: string; timeZone: string};
  warehouseId: string;
  /** The sale belongs to the shift's member; without a shift, to the request's. */
  shift: LockedShift | null;
  soldAt: string;
  taxRatePct: string;
  totals: SaleTotals;
  paidCash: string;
  paidCard: string;
  reviewReasons: ReviewReason[];
  lines: SaleDraftLine[];
}

interface SaleContent {
  branchId: string;
  paidCash: string;
  paidCard: string;
  lines: {variantId: string; qty: number; lineDiscount: string}[];
}

export const SALE_ENTITY_NAME = 'sale';

/** What two inputs with one id must agree on, whichever endpoint received them. */
export function getSaleContent({branchId, paidCash, paidCard, lines}: SaleContent): string[] {
  const lineKeys = lines.map(line => `${line.variantId} ${line.qty} ${line.lineDiscount}`);
  return [branchId, paidCash, paidCard, ...lineKeys.sort()];
}

export function assertPaymentValid(total: DecimalSource, payment: Payment): void {
  const fieldErrors = validatePayment(total, payment);
  if (fieldErrors) {
    throw new ValidationError(
      fieldErrors,
      `paidCash and paidCard do not settle total ${serializeAmount(total)}`,
    );
  }
}

/** 422 for a discount above its line, or a total above the limit. */
export function calculateBoundedTotals(
  lines: readonly PricedLine[],
  taxRatePct: string,
): SaleTotals {
  const lineIndex = lines.findIndex(line => calculateLineTotal(line).lt(0));
  if (lineIndex !== -1) {
    throw new ValidationError({
      [`lines.${lineIndex}.lineDiscount`]: "The discount can't be more than the price",
    });
  }
  const totals = calculateSaleTotals(lines, taxRatePct);
  if (exceedsAmountLimit(totals.subtotal) || exceedsAmountLimit(totals.total)) {
    throw new ValidationError({lines: `The total can't be more than ${LIMITS.amount}`});
  }
  return totals;
}

/** Also 422 for a payment that does not settle the total. */
export function calculateValidTotals(
  lines: readonly PricedLine[],
  taxRatePct: string,
  payment: Payment,
): SaleTotals {
  const totals = calculateBoundedTotals(lines, taxRatePct);
  assertPaymentValid(totals.total, payment);
  return totals;
}

/** The lines that move stock, each with the key of its stock level. */
export function listStockLines({warehouseId, lines}: SaleDraft) {
  return lines
    .filter(line => line.variant.trackStock)
    .map(line => ({warehouseId, variantId: line.variant.variantId, qty: line.qty, line}));
}

export function hasDiscount(lines: readonly {lineDiscount: string}[]): boolean {
  return lines.some(line => toDecimal(line.lineDiscount).gt(0));
}
