import { monthsInYear } from 'date-fns/constants';
import { range, uniq } from 'es-toolkit';

import { type EpochDay, getMonthStart } from '../location';
import { getNights, type Night } from './nights';
import type { ResolvedSchedule, ScheduleRecords } from './plan';

export interface CalendarMonth {
  firstDay: EpochDay;
  nights: Night[];
}

/** Twelve whole months from that of `today`. Past nights are empty: no history is recorded. */
export function getCalendarMonths(
  records: ScheduleRecords,
  groupId: string,
  today: EpochDay,
): CalendarMonth[] {
  return range(monthsInYear).map((monthIndex) => {
    const firstDay = getMonthStart(today, monthIndex);
    const dayCount = getMonthStart(firstDay, 1) - firstDay;
    const nights = getNights(records, groupId, firstDay, dayCount).map((night) =>
      night.day < today ? { day: night.day, segments: [], mainSchedule: null } : night,
    );
    return { firstDay, nights };
  });
}

/** The schedules that color `nights`, in order of appearance. */
export function getMainSchedules(nights: readonly Night[]): ResolvedSchedule[] {
  return uniq(nights.flatMap(({ mainSchedule }) => mainSchedule ?? []));
}
