import {type Decimal, type DecimalSource, sumDecimals, toDecimal, ZERO} from './money';

/**
 * Splits a whole-cart discount in proportion to lineSubtotals by the largest remainder method,
 * so the parts sum to exactly discount. discount must not exceed the sum of lineSubtotals.
 */
export function allocateDiscount(
  discount: DecimalSource,
  lineSubtotals: readonly DecimalSource[],
): Decimal[] {
  const subtotal = sumDecimals(lineSubtotals, lineSubtotal => lineSubtotal);
  if (subtotal.eq(0)) {
    return lineSubtotals.map(() => ZERO);
  }
  const discountCents = toDecimal(discount).times(100);
  const shares = lineSubtotals.map(lineSubtotal => {
    const numerator = discountCents.times(lineSubtotal);
    const remainder = numerator.mod(subtotal);
    return {cents: numerator.minus(remainder).div(subtotal), remainder};
  });
  const unallocatedCents = discountCents.minus(sumDecimals(shares, share => share.cents));
  const roundedUpShares = new Set(
    [...shares]
      .sort((first, second) => second.remainder.cmp(first.remainder))
      .slice(0, unallocatedCents.toNumber()),
  );
  return shares.map(share => share.cents.plus(roundedUpShares.has(share) ? 1 : 0).div(100));
}
