import {type Decimal, type DecimalSource, toDecimal} from './money';

type DrawerTotals = Record<
  'openingFloat' | 'cashSales' | 'cashRefunds' | 'cashIn' | 'cashOut',
  DecimalSource
>;

export function calculateExpectedCash(totals: DrawerTotals): Decimal {
  return toDecimal(totals.openingFloat)
    .plus(totals.cashSales)
    .minus(totals.cashRefunds)
    .plus(totals.cashIn)
    .minus(totals.cashOut);
}
