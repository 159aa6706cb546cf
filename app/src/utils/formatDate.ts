import {differenceInCalendarDays, format, parseISO} from 'date-fns';

/** An ISO 8601 timestamp or a Date. A "local date" is a calendar date such as "2027-01-31". */
export type Instant = string | Date;

/** Inclusive local dates. */
export interface DateRange {
  from: string;
  to: string;
}

/** Hermes knows only the zones of the phone's OS. For a newer one, the phone's own zone applies. */
function createFormatter(options: Intl.DateTimeFormatOptions, timeZone: string) {
  try {
    return new Intl.DateTimeFormat('en-GB', {...options, timeZone});
  } catch {
    return new Intl.DateTimeFormat('en-GB', options);
  }
}

/** Constructing an Intl.DateTimeFormat is slow, so each time zone keeps one. */
function createZonedFormatter(options: Intl.DateTimeFormatOptions) {
  const formatters = new Map<string, Intl.DateTimeFormat>();
  return (instant: Instant, timeZone: string): string => {
    const formatter = formatters.get(timeZone) ?? createFormatter(options, timeZone);
    formatters.set(timeZone, formatter);
    return formatter.format(new Date(instant));
  };
}

const formatNumericDate = createZonedFormatter({day: '2-digit', month: '2-digit', year: 'numeric'});

/** "14:05" */
export const formatTime = createZonedFormatter({
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export function getLocalDate(instant: Instant, timeZone: string): string {
  return formatNumericDate(instant, timeZone).split('/').reverse().join('-');
}

/** "2027-01-31" gives "31 Jan 2027". pattern is a date-fns pattern. */
export function formatLocalDate(localDate: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(localDate), pattern);
}

/** "31 Jan 2027" */
export function formatDate(instant: Instant, timeZone: string): string {
  return formatLocalDate(getLocalDate(instant, timeZone));
}

/** "31 Jan 2027, 14:05" */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "Today, 14:05", "Yesterday, 14:05" or "31 Jan 2027, 14:05". */
export function formatRelativeDateTime(instant: Instant, timeZone: string): string {
  const ageDays = differenceInCalendarDays(
    parseISO(getLocalDate(new Date(), timeZone)),
    parseISO(getLocalDate(instant, timeZone)),
  );
  const day = ['Today', 'Yesterday'][ageDays] ?? formatDate(instant, timeZone);
  return `${day}, ${formatTime(instant, timeZone)}`;
}

/** "3 Jan – 31 Jan 2027" */
export function formatDateRange({from, to}: DateRange): string {
  if (from === to) {
    return formatLocalDate(to);
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatLocalDate(from, isSameYear ? 'd MMM' : undefined)} – ${formatLocalDate(to)}`;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
