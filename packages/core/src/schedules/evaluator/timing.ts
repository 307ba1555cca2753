import type { Schedule } from '@eavelight/api';

import { type EpochDay, getDateFields } from '../../location';
import { memoizeByKey } from '../../records/memoize';

/** The fields that decide when a schedule runs, apart from `id`, `enabled` and `createdAt`. */
export const TIMING_FIELDS = [
  'startKind',
  'startTime',
  'offsetMin',
  'endKind',
  'endTime',
  'repeat',
  'weekdays',
  'dateFrom',
  'dateTo',
  'holidayCode',
  'daysBefore',
  'daysAfter',
  'priority',
] as const;

export type ScheduleTiming = Pick<
  Schedule,
  (typeof TIMING_FIELDS)[number] | 'id' | 'enabled' | 'createdAt'
>;

export const ALL_WEEKDAYS = 0b1111111;

/** `weekdayIndex` 0 is Monday. */
export function hasWeekday(weekdays: number, weekdayIndex: number): boolean {
  return (weekdays & (1 << weekdayIndex)) !== 0;
}

export function toggleWeekday(weekdays: number, weekdayIndex: number): number {
  return weekdays ^ (1 << weekdayIndex);
}

export function usesSun({ startKind, endKind }: { startKind: string; endKind: string }): boolean {
  return startKind !== 'time' || endKind === 'sunrise';
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Converts "HH:mm" to minutes since midnight. */
export function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3, 5));
}

/** Converts minutes since midnight to "HH:mm". */
export function formatTimeOfDay(minuteOfDay: number): string {
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}

/** The "MM-DD" of `day`. */
export const formatMonthDay = memoizeByKey((day: EpochDay): string => {
  const { month, dayOfMonth } = getDateFields(day);
  return `${padNumber(month)}-${padNumber(dayOfMonth)}`;
});

/** Whether `day` is within `dateFrom` to `dateTo` inclusive, which may wrap the year. */
export function isInSeason({ dateFrom, dateTo }: ScheduleTiming, day: EpochDay): boolean {
  if (!dateFrom || !dateTo) return false;
  const monthDay = formatMonthDay(day);
  return dateFrom <= dateTo
    ? monthDay >= dateFrom && monthDay <= dateTo
    : monthDay >= dateFrom || monthDay <= dateTo;
}
