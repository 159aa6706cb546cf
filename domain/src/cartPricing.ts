import type {Cart, CartLine, Discount} from './cart';
import {allocateDiscount} from './discounts';
import {settleCredits} from './exchange';
import {
  calculatePercentage,
  type Decimal,
  getMinDecimal,
  serializeAmount,
  sumDecimals,
  toDecimal,
} from './money';
import {
  calculateLineSubtotal,
  calculateLineTotal,
  calculateSaleTotals,
  isLargeDiscount,
} from './saleTotals';

type PricedCartLine = CartLine & {lineDiscount: string};
export type PricedCart = ReturnType<typeof priceCart>;

export function calculateDiscount(amount: Decimal, discount: Discount): Decimal {
  return discount.kind === 'percent'
    ? calculatePercentage(amount, discount.value)
    : getMinDecimal(amount, discount.value);
}

/** Returns an error in the user's words, or null when discount can be taken off amount. */
export function validateDiscount(amount: Decimal, {kind, value}: Discount): string | null {
  if (toDecimal(value).eq(0)) {
    return 'Enter a discount';
  }
  if (kind === 'percent') {
    return toDecimal(value).gt(100) ? "A discount can't be more than 100%" : null;
  }
  return amount.lt(value) ? `The discount can't be more than ${serializeAmount(amount)}` : null;
}

/** Applies the line's own discount, without its share of the cart's. */
export function priceCartLine(line: CartLine): PricedCartLine {
  const lineDiscount = line.discount
    ? serializeAmount(calculateDiscount(calculateLineSubtotal(line), line.discount))
    : '0.00';
  return {...line, lineDiscount};
}

function applyCartDiscount(lines: PricedCartLine[], discount: Discount): PricedCartLine[] {
  const amount = calculateDiscount(sumDecimals(lines, calculateLineTotal), discount);
  const shares = allocateDiscount(amount, lines.map(calculateLineTotal));
  return lines.map((line, index) => ({
    ...line,
    lineDiscount: serializeAmount(toDecimal(line.lineDiscount).plus(shares[index] ?? 0)),
  }));
}

/** The cart's discount applies to what remains after the line discounts. */
export function priceCart(cart: Cart) {
  const ownLines = cart.lines.map(priceCartLine);
  const lines = cart.discount ? applyCartDiscount(ownLines, cart.discount) : ownLines;
  const totals = calculateSaleTotals(lines, cart.taxRatePct);
  return {lines, ...totals, ...settleCredits(totals.total, cart.credits)};
}

function calculateLargeDiscountPct(line: PricedCartLine): number {
  return isLargeDiscount(line)
    ? toDecimal(line.lineDiscount).times(100).div(calculateLineSubtotal(line)).round().toNumber()
    : 0;
}

/**
 * Lists the lines whose large discount exceeds what the cashier confirmed, which also happens when
 * items leave a cart with a fixed amount off. confirmedCart records the confirmation.
 */
export function reviewLargeDiscounts(cart: Cart) {
  const discountPcts = priceCart(cart).lines.map(calculateLargeDiscountPct);
  const unconfirmedLines: CartLine[] = [];
  const lines = cart.lines.map((line, index) => {
    const confirmedLine = {...line, confirmedDiscountPct: discountPcts[index] ?? 0};
    if (confirmedLine.confirmedDiscountPct > line.confirmedDiscountPct) {
      unconfirmedLines.push(confirmedLine);
    }
    return confirmedLine;
  });
  return {unconfirmedLines, confirmedCart: {...cart, lines}};
}
