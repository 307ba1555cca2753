import { millisecondsInWeek } from 'date-fns/constants';

import { createZoneRules, getLocalDay, getLocalMinute, getWeekdayIndex } from '../../location';
import { computeTransitions, isInSeason, type ScheduleCalendar } from '../evaluator';
import { type CompiledEntry, type CompilerSchedule, getTransitionActionKey } from './entries';
import { type CompilerMonth, getMonthSunTimes } from './months';

interface WeeklyEntry {
  entry: CompiledEntry;
  /** Turns off an occurrence of the previous day. */
  isOvernightOff: boolean;
}

/** Without offset changes, every week of a month has the same transitions. */
const FIXED_ZONE = createZoneRules(0, []);

function coversMonth(schedule: CompilerSchedule, { days }: CompilerMonth): boolean {
  if (schedule.repeat === 'seasonal') return days.every((day) => isInSeason(schedule, day));
  return schedule.repeat === 'daily';
}

/** One entry for each transition in a week of `month`. */
function getWeeklyEntries(
  schedules: readonly CompilerSchedule[],
  month: CompilerMonth,
): WeeklyEntry[] {
  const dailySchedules = schedules
    .filter((schedule) => coversMonth(schedule, month))
    .map((schedule): CompilerSchedule => ({ ...schedule, repeat: 'daily' }));
  const calendar: ScheduleCalendar = {
    zone: FIXED_ZONE,
    getSunTimes: (day) => getMonthSunTimes(month, FIXED_ZONE, day),
    getHolidayDays: () => [],
  };
  return computeTransitions(dailySchedules, calendar, 0, millisecondsInWeek).map((transition) => {
    const day = getLocalDay(FIXED_ZONE, transition.time);
    const entry = {
      year: null,
      monthMask: 1 << (month.month - 1),
      dayOfMonth: null,
      weekdayMask: 1 << getWeekdayIndex(day),
      minuteOfDay: getLocalMinute(FIXED_ZONE, day, transition.time),
      second: 0,
      actionKey: getTransitionActionKey(transition),
    };
    return { entry, isOvernightOff: transition.isOff && day > transition.occurrence.day };
  });
}

/** Combines the entries that differ only in `mask`. */
function mergeEntries(
  entries: readonly CompiledEntry[],
  mask: 'weekdayMask' | 'monthMask',
): CompiledEntry[] {
  const otherMask = mask === 'weekdayMask' ? 'monthMask' : 'weekdayMask';
  const entriesByKey = new Map<string, CompiledEntry>();
  for (const entry of entries) {
    const key = `${entry[otherMask]} ${entry.dayOfMonth} ${entry.minuteOfDay} ${entry.actionKey}`;
    const merged = entriesByKey.get(key);
    if (merged) merged[mask] |= entry[mask];
    else entriesByKey.set(key, { ...entry });
  }
  return [...entriesByKey.values()];
}

/** Recurring entries for daily schedules, and for seasonal ones in the months that they cover. */
export function compileBase(
  schedules: readonly CompilerSchedule[],
  months: readonly CompilerMonth[],
): CompiledEntry[] {
  const weeks = months.map((month) => getWeeklyEntries(schedules, month));
  const entries = months.flatMap(({ month }, index) => {
    const week = weeks[index] ?? [];
    if (week.length > 0) return week.map(({ entry }) => entry);
    // Nothing else would end the previous month's last night, so the light would stay on.
    return (weeks.at(index - 1) ?? [])
      .filter(({ isOvernightOff }) => isOvernightOff)
      .map(({ entry }) => ({ ...entry, monthMask: 1 << (month - 1), dayOfMonth: 1 }));
  });
  return mergeEntries(mergeEntries(entries, 'weekdayMask'), 'monthMask');
}
