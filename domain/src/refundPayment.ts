import {type Decimal, type DecimalSource, getMinDecimal, sumDecimals, toDecimal} from './money';
import {calculateNetCash, type Payment} from './saleTotals';

interface RefundedPayment extends Payment {
  total: DecimalSource;
  returns: readonly {refundCash: DecimalSource; refundCard: DecimalSource}[];
}

/** The part of refundTotal that the card payment not yet refunded can cover. */
export function calculateMaxRefundCard(sale: RefundedPayment, refundTotal: DecimalSource): Decimal {
  const refundedCard = sumDecimals(sale.returns, saleReturn => saleReturn.refundCard);
  return getMinDecimal(refundTotal, toDecimal(sale.paidCard).minus(refundedCard));
}

/** True when refundCash exceeds the cash payment not yet refunded. */
export function isCashRefundOfCardPayment(sale: RefundedPayment, refundCash: Decimal): boolean {
  const refundedCash = sumDecimals(sale.returns, saleReturn => saleReturn.refundCash);
  return refundCash.gt(0) && refundCash.gt(calculateNetCash(sale.total, sale).minus(refundedCash));
}
