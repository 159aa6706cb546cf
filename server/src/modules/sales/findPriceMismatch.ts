import type {ErrorDetails} from '@plumtill/domain';

import type {SaleDraftLine} from './saleDraft';

/** The current values, when the tax rate or a line's price or taxable flag differs from them. */
export function findPriceMismatch(
  branch: {currency: string; taxRatePct: string},
  taxRatePct: string,
  lines: SaleDraftLine[],
): ErrorDetails['price_changed'] | null {
  const changedLines = lines
    .filter(
      ({variant, unitPrice, taxable}) =>
        unitPrice !== variant.price ||
        taxable !== variant.taxable ||
        branch.currency !== variant.currency,
    )
    .map(({variant: {variantId, price, taxable}}) => ({variantId, unitPrice: price, taxable}));
  return changedLines.length > 0 || taxRatePct !== branch.taxRatePct
    ? {taxRatePct: branch.taxRatePct, lines: changedLines}
    : null;
}
