import {
  type CartChange,
  type DecimalSource,
  type Discount,
  type ExchangeCredit,
  formatVariantName,
  toDecimal,
} from '@plumtill/domain';

import {formatPercent, formatQty} from '../../utils/formatNumber';
import {omitFalsy} from '../../utils/omitFalsy';

type AmountFormatter = (amount: DecimalSource) => string;

/** What remains for sale once cartQty is taken. */
export function describeAvailability(availableQty: number, cartQty: number): string {
  if (availableQty === 0) {
    return 'Sold out';
  }
  return availableQty > cartQty ? `${formatQty(availableQty - cartQty)} left` : 'None left';
}

export function describeChange(change: CartChange, formatAmount: AmountFormatter): string {
  switch (change.kind) {
    case 'price':
      return `${formatVariantName(change.line)} is now ${formatAmount(change.line.unitPrice)} (was ${formatAmount(change.previousUnitPrice)}).`;
    case 'taxable':
      return `${formatVariantName(change.line)} is ${change.line.taxable ? 'now' : 'no longer'} taxed.`;
    case 'removed':
      return `${formatVariantName(change.line)} is no longer on sale and was removed.`;
    case 'tax_rate':
      return `Tax is now ${formatPercent(change.taxRatePct)}.`;
    case 'discounts_removed':
      return 'Discounts were removed, because you can no longer give them.';
  }
}

/** "£5.00 in cash and £2.00 by card" */
export function describeCashAndCard(
  cash: DecimalSource,
  card: DecimalSource,
  formatAmount: AmountFormatter,
): string {
  return omitFalsy([
    toDecimal(cash).gt(0) && `${formatAmount(cash)} in cash`,
    toDecimal(card).gt(0) && `${formatAmount(card)} by card`,
  ]).join(' and ');
}

export function describeExchange(credits: readonly ExchangeCredit[]): string {
  const saleNumbers = new Set(credits.map(credit => `#${credit.saleNumber}`));
  return `Exchange for sale ${[...saleNumbers].join(' and ')}`;
}

export function describeDiscount({kind, value}: Discount, formatAmount: AmountFormatter): string {
  return `${kind === 'percent' ? formatPercent(value) : formatAmount(value)} off`;
}
