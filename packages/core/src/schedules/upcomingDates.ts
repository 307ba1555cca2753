import type { Schedule } from '@eavelight/api';
import { sortBy } from 'es-toolkit';

import { getNextHolidayDay } from '../holidays';
import type { EpochDay } from '../location';
import { sortByName } from '../records';
import { formatMonthDay, isInSeason, isYearlyDate } from './evaluator';

/** Sunday to Saturday, as the weekday indexes of `Schedule.weekdays`. */
export const WEEKDAY_DISPLAY_ORDER = [6, 0, 1, 2, 3, 4, 5];

/** The longest interval between two leap days. */
const MAX_MONTH_DAY_INTERVAL = 8 * 366;

export interface DayRange {
  firstDay: EpochDay;
  lastDay: EpochDay;
}

function findNextDay(today: EpochDay, isMatch: (day: EpochDay) => boolean): EpochDay {
  let day = today;
  while (!isMatch(day) && day < today + MAX_MONTH_DAY_INTERVAL) day++;
  return day;
}

/** The first date from `today` whose "MM-DD" is `monthDay`. */
export function getNextMonthDay(monthDay: string, today: EpochDay): EpochDay {
  return findNextDay(today, (day) => formatMonthDay(day) === monthDay);
}

/** The current or next dates around a holiday, or null if it has no known date. */
export function getHolidayRange(
  holidayCode: string | null,
  { daysBefore, daysAfter }: Pick<Schedule, 'daysBefore' | 'daysAfter'>,
  today: EpochDay,
): DayRange | null {
  const day = holidayCode === null ? null : getNextHolidayDay(holidayCode, today - daysAfter);
  return day === null ? null : { firstDay: day - daysBefore, lastDay: day + daysAfter };
}

function getSortDay(schedule: Schedule, today: EpochDay): number {
  if (schedule.repeat === 'daily') return -Infinity;
  if (isInSeason(schedule, today)) return today;
  if (schedule.dateFrom) return findNextDay(today, (day) => isYearlyDate(schedule.dateFrom, day));
  return getHolidayRange(schedule.holidayCode, schedule, today)?.firstDay ?? Infinity;
}

/** Daily schedules, then the others as their dates come up. Disabling one does not move it. */
export function sortByUpcomingDate(schedules: readonly Schedule[], today: EpochDay): Schedule[] {
  const entries = sortByName(schedules).map((schedule) => ({
    schedule,
    sortDay: getSortDay(schedule, today),
  }));
  return sortBy(entries, ['sortDay']).map(({ schedule }) => schedule);
}
