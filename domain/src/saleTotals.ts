import {
  calculatePercentage,
  type Decimal,
  type DecimalSource,
  roundAmount,
  serializeAmount,
  sumDecimals,
  toDecimal,
} from './money';

export const LARGE_DISCOUNT_PCT = 20;

export interface PricedLine {
  qty: number;
  unitPrice: DecimalSource;
  lineDiscount: DecimalSource;
  taxable: boolean;
}

export interface SaleTotals {
  subtotal: Decimal;
  discount: Decimal;
  tax: Decimal;
  total: Decimal;
}

export interface Payment {
  /** The cash tendered, before change. */
  paidCash: DecimalSource;
  paidCard: DecimalSource;
}

export function calculateLineSubtotal(line: Pick<PricedLine, 'qty' | 'unitPrice'>): Decimal {
  return toDecimal(line.unitPrice).times(line.qty);
}

export function calculateLineTotal(line: Omit<PricedLine, 'taxable'>): Decimal {
  return calculateLineSubtotal(line).minus(line.lineDiscount);
}

/** Tax rounds once per sale, so splitting a line in two never changes the total. */
export function calculateSaleTotals(
  lines: readonly PricedLine[],
  taxRatePct: DecimalSource,
): SaleTotals {
  const subtotal = sumDecimals(lines, calculateLineSubtotal);
  const discount = sumDecimals(lines, line => line.lineDiscount);
  const net = subtotal.minus(discount);
  const exemptNet = sumDecimals(
    lines.filter(line => !line.taxable),
    calculateLineTotal,
  );
  const tax = calculatePercentage(net.minus(exemptNet), taxRatePct);
  return {subtotal, discount, tax, total: net.plus(tax)};
}

export function calculateCostTotal(
  lines: readonly {qty: number; unitCost: DecimalSource}[],
): Decimal {
  return roundAmount(sumDecimals(lines, line => toDecimal(line.unitCost).times(line.qty)));
}

/** Negative while the payment is short of total. */
export function calculateChange(total: DecimalSource, payment: Payment): Decimal {
  return toDecimal(payment.paidCash).plus(payment.paidCard).minus(total);
}

/** The cash that stays in the drawer: paidCash minus change. */
export function calculateNetCash(total: DecimalSource, payment: Payment): Decimal {
  return toDecimal(total).minus(payment.paidCard);
}

/** Returns field errors in the user's words, or null when the payment settles total. */
export function validatePayment(
  total: DecimalSource,
  payment: Payment,
): Partial<Record<keyof Payment, string>> | null {
  if (toDecimal(payment.paidCard).gt(total)) {
    return {paidCard: `The card amount can't be more than the total, ${serializeAmount(total)}`};
  }
  const change = calculateChange(total, payment);
  return change.lt(0) ? {paidCash: `${serializeAmount(change.neg())} still to pay`} : null;
}

export function isLargeDiscount(line: Omit<PricedLine, 'taxable'>): boolean {
  return calculatePercentage(calculateLineSubtotal(line), LARGE_DISCOUNT_PCT).lt(line.lineDiscount);
}
