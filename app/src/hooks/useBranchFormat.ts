import type {DecimalSource} from '@plumtill/domain';
import {useMemo} from 'react';

import {getServerTime} from '../store/sessionStore';
import {
  formatDate,
  formatDateTime,
  formatRelativeDateTime,
  formatTime,
  getLocalDate,
  type Instant,
} from '../utils/formatDate';
import {formatAmount, formatCost, formatDeduction, formatSignedAmount} from '../utils/formatNumber';
import {useBranch} from './useBranch';

/** The formatters, bound to the currency and time zone of branchId, or of the active branch. */
export function useBranchFormat(branchId?: string) {
  const {currency, timeZone} = useBranch(branchId);
  return useMemo(
    () => ({
      formatAmount: (value: DecimalSource) => formatAmount(value, currency),
      formatSignedAmount: (value: DecimalSource) => formatSignedAmount(value, currency),
      formatDeduction: (value: DecimalSource) => formatDeduction(value, currency),
      formatCost: (value: DecimalSource) => formatCost(value, currency),
      formatTime: (instant: Instant) => formatTime(instant, timeZone),
      formatDate: (instant: Instant) => formatDate(instant, timeZone),
      formatDateTime: (instant: Instant) => formatDateTime(instant, timeZone),
      formatRelativeDateTime: (instant: Instant) => formatRelativeDateTime(instant, timeZone),
      getToday: () => getLocalDate(getServerTime(), timeZone),
    }),
    [currency, timeZone],
  );
}
