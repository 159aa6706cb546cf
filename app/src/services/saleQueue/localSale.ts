import {
  calculateChange,
  calculateSaleTotals,
  type ErrorBody,
  getReceiptCode,
  type OfflineSale,
  serializeAmount,
  type VariantReference,
} from '@plumtill/domain';

interface SaleDraftLine extends VariantReference {
  qty: number;
  unitPrice: string;
  lineDiscount: string;
  taxable: boolean;
}

/** What the till knows of a sale when the cashier confirms it. */
export interface SaleDraft extends Omit<OfflineSale, 'branchId' | 'soldAt' | 'lines'> {
  lines: SaleDraftLine[];
}

/** A sale made on this device, with everything that its receipt shows. */
export interface LocalSale extends SaleDraft {
  businessId: string;
  businessName: string;
  branchId: string;
  branchName: string;
  currency: string;
  timeZone: string;
  memberId: string;
  memberName: string;
  soldAt: string;
  /** Orders the queue, whatever happens to the device's clock. */
  sequence: number;
  /** Null until the server confirms the sale. */
  number: number | null;
  /** availableQty is the stock snapshot: the figure just before the sale. */
  lines: (SaleDraftLine & {availableQty: number | null})[];
  rejection?: {error: ErrorBody; dismissedAt?: string; dismissedByName?: string};
}

export function toOfflineSale(sale: LocalSale): OfflineSale {
  const {id, branchId, shiftId, soldAt, taxRatePct, paidCash, paidCard} = sale;
  const lines = sale.lines.map(({variantId, qty, unitPrice, taxable, lineDiscount}) => ({
    variantId,
    qty,
    unitPrice,
    taxable,
    lineDiscount,
  }));
  return {id, branchId, shiftId, soldAt, taxRatePct, paidCash, paidCard, lines};
}

export function toReceiptSale(sale: LocalSale) {
  const {subtotal, discount, tax, total} = calculateSaleTotals(sale.lines, sale.taxRatePct);
  return {
    ...sale,
    receiptCode: getReceiptCode(sale.id),
    subtotal: serializeAmount(subtotal),
    discount: serializeAmount(discount),
    tax: serializeAmount(tax),
    total: serializeAmount(total),
    change: serializeAmount(calculateChange(total, sale)),
  };
}
