import {type Decimal, type Report, sumDecimals, toDecimal} from '@plumtill/domain';
import {
  differenceInCalendarDays,
  eachDayOfInterval,
  eachMonthOfInterval,
  format,
  parseISO,
} from 'date-fns';

import type {DateRange} from '../../utils/formatDate';

/** More bars than this would be too narrow to tell apart on a phone. */
const MAX_DAY_COUNT = 62;
const MAX_NAMED_SHARE_COUNT = 5;

const PERIOD_UNITS = {
  day: {listStarts: eachDayOfInterval, keyPattern: 'yyyy-MM-dd', labelPattern: 'EEE d MMM'},
  month: {listStarts: eachMonthOfInterval, keyPattern: 'yyyy-MM', labelPattern: 'MMM yyyy'},
};

interface SalesPeriod {
  key: string;
  label: string;
  salesTotal: Decimal;
  profit: Decimal;
}

interface Share {
  name: string;
  amount: Decimal;
}

/** One period for each day of range, with or without sales; for each month when range is long. */
export function buildSalesPeriods(byDay: Report['byDay'], range: DateRange) {
  const interval = {start: parseISO(range.from), end: parseISO(range.to)};
  const unit =
    differenceInCalendarDays(interval.end, interval.start) < MAX_DAY_COUNT ? 'day' : 'month';
  const {listStarts, keyPattern, labelPattern} = PERIOD_UNITS[unit];
  const periods = listStarts(interval).map((start): SalesPeriod => {
    const key = format(start, keyPattern);
    const days = byDay.filter(day => day.date.startsWith(key));
    return {
      key,
      label: format(start, labelPattern),
      salesTotal: sumDecimals(days, day => day.salesTotal),
      profit: sumDecimals(days, day => day.profit),
    };
  });
  return {unit, periods};
}

/** A pie cannot draw an amount that returns have made negative, so it has no share. */
function limitShares(descendingShares: Share[], total: Decimal): Share[] {
  const namedShares = descendingShares.slice(0, MAX_NAMED_SHARE_COUNT);
  const remainder = total.minus(sumDecimals(namedShares, share => share.amount));
  return [...namedShares, {name: 'All others', amount: remainder}].filter(share =>
    share.amount.gt(0),
  );
}

export function buildProductShares(report: Report): Share[] {
  return limitShares(
    report.topProducts.map(({name, netSales}) => ({name, amount: toDecimal(netSales)})),
    toDecimal(report.salesTotal).minus(report.tax),
  );
}

export function buildBranchShares(report: Report): Share[] {
  return limitShares(
    report.byBranch.map(({name, salesTotal}) => ({name, amount: toDecimal(salesTotal)})),
    toDecimal(report.salesTotal),
  );
}
