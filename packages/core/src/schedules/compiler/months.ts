import { monthsInYear } from 'date-fns/constants';

import {
  type EpochDay,
  getDateFields,
  getLocalMinute,
  getMonthStart,
  resolveLocalTime,
  type SunTimes,
  type ZoneRules,
} from '../../location';
import { memoizeByIdentity, memoizeByKey } from '../../records/memoize';
import type { ScheduleCalendar } from '../evaluator';

/** One of the twelve months from today, with one wall-clock minute for each sun event. */
export interface CompilerMonth {
  /** 1 is January. */
  month: number;
  /** For the current month, only the remaining days. */
  days: EpochDay[];
  sunriseMinute: number | null;
  sunsetMinute: number | null;
}

const SUN_SAMPLE_DAY_OF_MONTH = 15;

/** The current month has today's sun times; the others have those of their 15th, rounded. */
function getCompilerMonths(
  { zone, getSunTimes }: ScheduleCalendar,
  today: EpochDay,
  roundingMinutes: number,
): CompilerMonth[] {
  return Array.from({ length: monthsInYear }, (_, index) => {
    const isCurrent = index === 0;
    const firstDay = isCurrent ? today : getMonthStart(today, index);
    const dayCount = getMonthStart(today, index + 1) - firstDay;
    const sampleDay = isCurrent ? today : firstDay + SUN_SAMPLE_DAY_OF_MONTH - 1;
    const stepMinutes = isCurrent ? 1 : roundingMinutes;
    const roundSunTime = (time: number | null): number | null =>
      time === null
        ? null
        : Math.round(getLocalMinute(zone, sampleDay, time) / stepMinutes) * stepMinutes;
    const { sunrise, sunset } = getSunTimes(sampleDay);
    return {
      month: getDateFields(firstDay).month,
      days: Array.from({ length: dayCount }, (_day, offset) => firstDay + offset),
      sunriseMinute: roundSunTime(sunrise),
      sunsetMinute: roundSunTime(sunset),
    };
  });
}

export function getMonthSunTimes(
  { sunriseMinute, sunsetMinute }: CompilerMonth,
  zone: ZoneRules,
  day: EpochDay,
): SunTimes {
  return {
    sunrise: sunriseMinute === null ? null : resolveLocalTime(zone, day, sunriseMinute),
    sunset: sunsetMinute === null ? null : resolveLocalTime(zone, day, sunsetMinute),
  };
}

/** `calendar` with the sun times of `months`. */
function createApproximateCalendar(
  calendar: ScheduleCalendar,
  months: readonly CompilerMonth[],
): ScheduleCalendar {
  const getSunTimes = (day: EpochDay): SunTimes => {
    const { month } = getDateFields(day);
    const compilerMonth = months.find((candidate) => candidate.month === month);
    if (!compilerMonth) throw new RangeError(`months has no entry for month ${month}`);
    return getMonthSunTimes(compilerMonth, calendar.zone, day);
  };
  return { ...calendar, getSunTimes: memoizeByKey(getSunTimes) };
}

/** The months and the approximate calendar, which all tables of one day and rounding share. */
export const getCompilerYear = memoizeByIdentity((exactCalendar: ScheduleCalendar) =>
  memoizeByKey(
    (today: EpochDay) =>
      memoizeByKey((roundingMinutes: number) => {
        const months = getCompilerMonths(exactCalendar, today, roundingMinutes);
        return { months, calendar: createApproximateCalendar(exactCalendar, months) };
      }),
    1,
  ),
);
