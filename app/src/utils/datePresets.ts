import {
  endOfMonth,
  format,
  parseISO,
  startOfMonth,
  startOfYear,
  subDays,
  subMonths,
} from 'date-fns';

import type {DateRange} from './formatDate';

export const DATE_PRESETS = {
  today: {label: 'Today', getBounds: today => [today, today]},
  yesterday: {label: 'Yesterday', getBounds: today => [subDays(today, 1), subDays(today, 1)]},
  last7Days: {label: 'Last 7 days', getBounds: today => [subDays(today, 6), today]},
  last30Days: {label: 'Last 30 days', getBounds: today => [subDays(today, 29), today]},
  thisMonth: {label: 'This month', getBounds: today => [startOfMonth(today), today]},
  lastMonth: {
    label: 'Last month',
    getBounds: today => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  },
  thisYear: {label: 'This year', getBounds: today => [startOfYear(today), today]},
} satisfies Record<string, {label: string; getBounds: (today: Date) => [Date, Date]}>;

export type DatePreset = keyof typeof DATE_PRESETS;

export function getPresetRange(preset: DatePreset, today: string): DateRange {
  const [from, to] = DATE_PRESETS[preset].getBounds(parseISO(today));
  return {from: format(from, 'yyyy-MM-dd'), to: format(to, 'yyyy-MM-dd')};
}
