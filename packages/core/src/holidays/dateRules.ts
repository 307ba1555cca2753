import { addWeeks, type Day, nextDay, parseISO, previousDay } from 'date-fns';

import {
  convertFromCalendarDate,
  convertToCalendarDate,
  createEpochDay,
  type EpochDay,
} from '../location';

/** Returns a holiday's dates in `year`. A lunar holiday can have two. */
export type DateRule = (year: number) => EpochDay[];

export function createFixedRule(month: number, dayOfMonth: number): DateRule {
  return (year) => [createEpochDay(year, month, dayOfMonth)];
}

/** `ordinal` 1 is the first `weekday` of `month`. */
export function createNthWeekdayRule(month: number, weekday: Day, ordinal: number): DateRule {
  return (year) => {
    const previousMonthEnd = convertToCalendarDate(createEpochDay(year, month, 1) - 1);
    return [convertFromCalendarDate(addWeeks(nextDay(previousMonthEnd, weekday), ordinal - 1))];
  };
}

/** The last `weekday` strictly before the given date. */
export function createPrecedingWeekdayRule(
  month: number,
  dayOfMonth: number,
  weekday: Day,
): DateRule {
  return (year) => {
    const date = convertToCalendarDate(createEpochDay(year, month, dayOfMonth));
    return [convertFromCalendarDate(previousDay(date, weekday))];
  };
}

export function createTableRule(isoDates: readonly string[]): DateRule {
  return (year) =>
    isoDates
      .filter((isoDate) => isoDate.startsWith(`${year}-`))
      .map((isoDate) => convertFromCalendarDate(parseISO(isoDate)));
}

function getFollowingSunday(day: EpochDay): EpochDay {
  return convertFromCalendarDate(nextDay(convertToCalendarDate(day), 0));
}

/** The Sunday after the paschal full moon, by Lichtenberg's form of Gauss's algorithm. */
export function getWesternEaster(year: number): EpochDay {
  const century = Math.floor(year / 100);
  const lunarShift = 15 + Math.floor((3 * century + 3) / 4) - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const moonOffset = (19 * metonicYear + lunarShift) % 30;
  const correction = Math.floor((moonOffset + Math.floor(metonicYear / 11)) / 29);
  return getFollowingSunday(createEpochDay(year, 3, 21) + moonOffset - correction);
}

/** The Sunday after the paschal full moon of the Julian calendar. */
export function getOrthodoxEaster(year: number): EpochDay {
  const julianLagDays = Math.floor(year / 100) - Math.floor(year / 400) - 2;
  const moonOffset = (19 * (year % 19) + 15) % 30;
  return getFollowingSunday(createEpochDay(year, 3, 21) + julianLagDays + moonOffset);
}
