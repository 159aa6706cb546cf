import type {Shift} from '@plumtill/domain';

import {formatRelativeDateTime, formatTime, getLocalDate} from './formatDate';

/** "Today, 09:00 – now" or "31 Jan 2027, 09:00 – 17:30". */
export function describeShiftPeriod({openedAt, closedAt}: Shift, timeZone: string): string {
  const start = formatRelativeDateTime(openedAt, timeZone);
  if (closedAt === null) {
    return `${start} – now`;
  }
  const isSameDay = getLocalDate(openedAt, timeZone) === getLocalDate(closedAt, timeZone);
  return `${start} – ${(isSameDay ? formatTime : formatRelativeDateTime)(closedAt, timeZone)}`;
}
