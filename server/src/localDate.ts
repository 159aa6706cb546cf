import {TZDateMini, tzOffset} from '@date-fns/tz';

// Time zones are resolved here and never in SQL: branches are validated against Node's time zone
// database, which has names that PostgreSQL's may lack.

/** The calendar date (2027-01-31) of timestamp in timeZone. */
export function getLocalDate(timestamp: string, timeZone: string): string {
  const instant = new Date(timestamp);
  const offsetMs = tzOffset(timeZone, instant) * 60_000;
  return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 10);
}

/** The timestamp at which the day dayOffset days after localDate starts in timeZone. */
export function getDayStart(localDate: string, timeZone: string, dayOffset = 0): string {
  const date = new Date(localDate);
  const dayStart = new TZDateMini(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate() + dayOffset,
    timeZone,
  );
  return new Date(dayStart.getTime()).toISOString();
}
