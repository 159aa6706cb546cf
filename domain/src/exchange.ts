import type {ExchangeCredit} from './cart';
import {type DecimalSource, getMinDecimal, serializeAmount, sumDecimals, toDecimal} from './money';
import type {Payment} from './saleTotals';

type CreditSettlement = ReturnType<typeof settleCredits>;

/**
 * A return books its whole refund, though in an exchange only the difference changes hands. The
 * sale therefore books the credit under the same payment methods, and the two cancel out in both
 * the drawer and the card total. Cash is used first, so that a surplus goes back to the card.
 */
export function settleCredits(
  total: DecimalSource,
  credits: readonly Pick<ExchangeCredit, 'refundCash' | 'refundCard'>[],
) {
  const refundCash = sumDecimals(credits, credit => credit.refundCash);
  const refundCard = sumDecimals(credits, credit => credit.refundCard);
  const appliedCash = getMinDecimal(refundCash, total);
  const appliedCard = getMinDecimal(refundCard, toDecimal(total).minus(appliedCash));
  const paybackCash = refundCash.minus(appliedCash);
  const paybackCard = refundCard.minus(appliedCard);
  return {
    credit: refundCash.plus(refundCard),
    appliedCash,
    appliedCard,
    amountDue: toDecimal(total).minus(appliedCash).minus(appliedCard),
    paybackCash,
    paybackCard,
    payback: paybackCash.plus(paybackCard),
  };
}

/** The payment that the sale records, when the customer hands over tender for amountDue. */
export function calculateRecordedPayment(settlement: CreditSettlement, tender: Payment) {
  return {
    paidCash: serializeAmount(settlement.appliedCash.plus(tender.paidCash)),
    paidCard: serializeAmount(settlement.appliedCard.plus(tender.paidCard)),
  };
}
