import {
  calculateLineSubtotal,
  type CashMovementKind,
  isCashOutKind,
  LARGE_DISCOUNT_PCT,
  type ShiftReport,
  sumQty,
  toDecimal,
} from '@plumtill/domain';

import type {Activity} from '../../components/common/ActivityRow';
import {describeCorrection, describeLine, describePayment} from '../../utils/describeSale';
import {formatTime} from '../../utils/formatDate';
import {
  formatAmount,
  formatCount,
  formatDeduction,
  formatPercent,
  formatSignedAmount,
} from '../../utils/formatNumber';
import {omitFalsy} from '../../utils/omitFalsy';

export interface ShiftActivity extends Activity {
  saleId?: string;
}

export interface ShiftActivityGroup {
  title: string;
  activities: ShiftActivity[];
}

interface BranchLocale {
  currency: string;
  timeZone: string;
}

type ReportEntry<Key extends Exclude<keyof ShiftReport, 'shift'>> = ShiftReport[Key][number];

const MOVEMENT_KIND_LABELS: Record<CashMovementKind, string> = {
  expense: 'Shop expense',
  withdrawal: 'Taken out',
  deposit: 'Put in',
  income: 'Other income',
};

function describeMovement(
  {kind, amount, reason, memberName, createdAt}: ReportEntry<'cashMovements'>,
  {currency, timeZone}: BranchLocale,
): ShiftActivity {
  return {
    title: MOVEMENT_KIND_LABELS[kind],
    value: (isCashOutKind(kind) ? formatDeduction : formatSignedAmount)(amount, currency),
    details: [reason, `${formatTime(createdAt, timeZone)} · ${memberName}`],
  };
}

function describeReturn(
  saleReturn: ReportEntry<'returns'>,
  {currency, timeZone}: BranchLocale,
): ShiftActivity {
  const {lines, refundCash, refundCard, reason, memberName, createdAt} = saleReturn;
  return {
    saleId: saleReturn.saleId,
    title: `Sale #${saleReturn.saleNumber}`,
    value: formatDeduction(saleReturn.total, currency),
    details: omitFalsy([
      ...lines.filter(line => line.restock).map(describeLine),
      `Refunded ${describePayment(refundCash, refundCard, currency)}`,
      reason && `“${reason}”`,
      `${formatTime(createdAt, timeZone)} · ${memberName}`,
    ]),
    warnings: omitFalsy([
      saleReturn.isCashRefundOfCardPayment && 'Cash refund of a card payment',
      ...lines.map(line => !line.restock && `Not restocked: ${describeLine(line)}`),
    ]),
  };
}

/** The value is the correction's effect on expected cash. */
function describePaymentCorrection(
  correction: ReportEntry<'paymentCorrections'>,
  {currency, timeZone}: BranchLocale,
): ShiftActivity {
  const cashDelta = toDecimal(correction.previousPaidCard).minus(correction.paidCard);
  return {
    saleId: correction.saleId,
    title: `Sale #${correction.saleNumber}`,
    value: `${formatSignedAmount(cashDelta, currency)} cash`,
    details: [
      describeCorrection(correction, currency),
      `${formatTime(correction.createdAt, timeZone)} · ${correction.memberName}`,
    ],
  };
}

function describeLargeDiscount(
  line: ReportEntry<'largeDiscounts'>,
  {currency}: BranchLocale,
): ShiftActivity {
  const subtotal = calculateLineSubtotal(line);
  const discountPct = toDecimal(line.lineDiscount).times(100).div(subtotal).round(1);
  return {
    saleId: line.saleId,
    title: `Sale #${line.saleNumber}`,
    value: formatDeduction(line.lineDiscount, currency),
    details: [
      describeLine(line),
      `${formatPercent(discountPct)} off ${formatAmount(subtotal, currency)}`,
    ],
  };
}

function describeLateSale(
  sale: ReportEntry<'lateSales'>,
  {currency, timeZone}: BranchLocale,
): ShiftActivity {
  const {isSoldAfterClose} = sale;
  const hasCash = toDecimal(sale.netCash).gt(0);
  const cash = `${formatAmount(sale.netCash, currency)} cash`;
  return {
    saleId: sale.saleId,
    title: `Sale #${sale.saleNumber}`,
    value: formatAmount(sale.total, currency),
    details: omitFalsy([
      `Sold at ${formatTime(sale.soldAt, timeZone)}, ${isSoldAfterClose ? 'after' : 'before'} the close`,
      !hasCash && 'No cash taken',
      hasCash && !isSoldAfterClose && `${cash} belongs in the count`,
    ]),
    warnings: omitFalsy([hasCash && isSoldAfterClose && `${cash} was never counted`]),
  };
}

/** What an owner checks for theft. An empty group is kept, since "none" is also a finding. */
export function listShiftActivity(report: ShiftReport, locale: BranchLocale): ShiftActivityGroup[] {
  function buildGroup<Entry>(
    title: string,
    entries: Entry[],
    describeEntry: (entry: Entry, locale: BranchLocale) => ShiftActivity,
  ): ShiftActivityGroup {
    return {title, activities: entries.map(entry => describeEntry(entry, locale))};
  }
  return omitFalsy([
    report.lateSales.length > 0 && buildGroup('Late sales', report.lateSales, describeLateSale),
    buildGroup('Cash movements', report.cashMovements, describeMovement),
    buildGroup('Returns', report.returns, describeReturn),
    buildGroup('Payment corrections', report.paymentCorrections, describePaymentCorrection),
    buildGroup(
      `Discounts above ${LARGE_DISCOUNT_PCT}%`,
      report.largeDiscounts,
      describeLargeDiscount,
    ),
  ]);
}

/** One short line for each kind of activity that deserves an owner's attention. */
export function summarizeWarnings({
  returns,
  paymentCorrections,
  largeDiscounts,
}: ShiftReport): string[] {
  const cashRefundCount = returns.filter(saleReturn => saleReturn.isCashRefundOfCardPayment).length;
  const damagedQty = sumQty(returns.flatMap(({lines}) => lines.filter(line => !line.restock)));
  return omitFalsy([
    cashRefundCount > 0 && `${formatCount(cashRefundCount, 'card payment')} refunded in cash`,
    damagedQty > 0 && `${formatCount(damagedQty, 'returned item')} not restocked`,
    paymentCorrections.length > 0 && formatCount(paymentCorrections.length, 'payment correction'),
    largeDiscounts.length > 0 &&
      `${formatCount(largeDiscounts.length, 'discount')} above ${LARGE_DISCOUNT_PCT}%`,
  ]);
}
