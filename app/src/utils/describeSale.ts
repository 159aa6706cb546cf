import {
  formatVariantName,
  type LinePreview,
  type PaymentCorrection,
  toDecimal,
} from '@plumtill/domain';

import {formatAmount, formatQty} from './formatNumber';
import {omitFalsy} from './omitFalsy';

/** "£20.00 cash and £35.00 card". A part that is 0 is left out. */
export function describePayment(cash: string, card: string, currency: string): string {
  const hasCard = toDecimal(card).gt(0);
  return omitFalsy([
    (toDecimal(cash).gt(0) || !hasCard) && `${formatAmount(cash, currency)} cash`,
    hasCard && `${formatAmount(card, currency)} card`,
  ]).join(' and ');
}

/** "Was £55.00 cash, now £55.00 card" */
export function describeCorrection(correction: PaymentCorrection, currency: string): string {
  const {previousPaidCash, previousPaidCard, paidCash, paidCard} = correction;
  const previousPayment = describePayment(previousPaidCash, previousPaidCard, currency);
  return `Was ${previousPayment}, now ${describePayment(paidCash, paidCard, currency)}`;
}

/** "2 × Linen shirt (M, Blue)" */
export function describeLine(line: LinePreview['previewLines'][number]): string {
  return `${formatQty(line.qty)} × ${formatVariantName(line)}`;
}
