import {type DecimalSource, type Shift, toDecimal} from '@plumtill/domain';

import type {Status} from '../../components/ui';
import {formatAmount, formatDeduction, formatSignedAmount} from '../../utils/formatNumber';
import {omitFalsy} from '../../utils/omitFalsy';

/** Fits both ValueRow and ReceiptRow, so the screen and the printed report share their figures. */
export interface FigureRow {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function describeDifference(difference: DecimalSource, currency: string): Status {
  const amount = toDecimal(difference);
  const magnitude = formatAmount(amount.abs(), currency);
  if (amount.eq(0)) {
    return {label: 'Balanced', icon: 'check-circle', tone: 'success'};
  }
  return amount.lt(0)
    ? {label: `Short by ${magnitude}`, icon: 'arrow-downward', tone: 'danger'}
    : {label: `Over by ${magnitude}`, icon: 'arrow-upward', tone: 'warning'};
}

export function describeShiftStatus(shift: Shift, currency: string): Status {
  return shift.adjustedDifference === null
    ? {label: 'Open', icon: 'lock-open', tone: 'info'}
    : describeDifference(shift.adjustedDifference, currency);
}

export function formatShiftSales(shift: Shift, currency: string): string {
  return formatAmount(toDecimal(shift.cashSales).plus(shift.cardSales), currency);
}

export function listCashRows(shift: Shift, currency: string): FigureRow[] {
  return [
    {label: 'Opening float', value: formatAmount(shift.openingFloat, currency)},
    {label: 'Cash sales', value: formatSignedAmount(shift.cashSales, currency)},
    {label: 'Cash refunds', value: formatDeduction(shift.cashRefunds, currency)},
    {label: 'Cash in', value: formatSignedAmount(shift.cashIn, currency)},
    {label: 'Cash out', value: formatDeduction(shift.cashOut, currency)},
    {label: 'Expected cash', value: formatAmount(shift.expectedCash, currency), isTotal: true},
  ];
}

export function formatCardTotal(shift: Shift, currency: string): string {
  return formatAmount(toDecimal(shift.cardSales).minus(shift.cardRefunds), currency);
}

export function listCardRows(shift: Shift, currency: string): FigureRow[] {
  return [
    {label: 'Card sales', value: formatAmount(shift.cardSales, currency)},
    {label: 'Card refunds', value: formatDeduction(shift.cardRefunds, currency)},
    {label: 'Card total', value: formatCardTotal(shift, currency), isTotal: true},
  ];
}

/** From the count to adjustedDifference. Empty while the shift is open. */
export function listCountRows(shift: Shift, currency: string): FigureRow[] {
  const {countedCash, difference, adjustedDifference, uncountedCash} = shift;
  if (countedCash === null || difference === null || adjustedDifference === null) {
    return [];
  }
  const lateCash = toDecimal(difference).minus(adjustedDifference);
  const isAdjusted = !lateCash.eq(0);
  return omitFalsy([
    {label: 'Counted cash', value: formatAmount(countedCash, currency)},
    isAdjusted && {label: 'Difference at close', value: formatSignedAmount(difference, currency)},
    isAdjusted && {label: 'Late cash sales', value: formatDeduction(lateCash, currency)},
    {
      label: isAdjusted ? 'Adjusted difference' : 'Difference',
      value: formatSignedAmount(adjustedDifference, currency),
      isTotal: true,
    },
    toDecimal(uncountedCash).gt(0) && {
      label: 'Uncounted cash',
      value: formatAmount(uncountedCash, currency),
    },
  ]);
}
