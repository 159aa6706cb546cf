import type {Shift, ShiftReport} from '@plumtill/domain';

import {useApiQuery} from '../../hooks/useApiQuery';
import {useOpenShift} from '../../services/openShift/hooks';

export interface ShiftData {
  shift: Shift;
  /** Undefined while only the device's own open shift is known. */
  report?: ShiftReport;
}

/** Falls back to the stored open shift, which follows every sale and needs no connection. */
export function useShiftQuery(shiftId: string, options?: {refetchInterval: number}) {
  const {
    data: report,
    error,
    refetch,
    isFetchedAfterMount,
  } = useApiQuery('getShiftReport', [shiftId], options);
  const {shift: openShift} = useOpenShift();
  const isReportCurrent = report !== undefined && isFetchedAfterMount && !error;
  const shift = !isReportCurrent && openShift?.id === shiftId ? openShift : report?.shift;
  const data: ShiftData | undefined = shift && {shift, report};
  return {data, error, refetch};
}
