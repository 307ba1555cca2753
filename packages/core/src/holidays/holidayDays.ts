import { type EpochDay, getDateFields } from '../location';
import { memoizeByKey } from '../records/memoize';
import { type Holiday, HOLIDAYS } from './catalog';

/** Longer than any interval between two dates of one holiday. */
const MAX_HOLIDAY_INTERVAL_DAYS = 400;

export function findHoliday(code: string | null): Holiday | null {
  return HOLIDAYS.find((holiday) => holiday.code === code) ?? null;
}

const getYearDays = memoizeByKey((code: string) =>
  memoizeByKey((year: number) => findHoliday(code)?.getDays(year) ?? []),
);

/** The actual dates from `firstDay` to `lastDay` inclusive. An unknown `code` has none. */
export function getHolidayDays(code: string, firstDay: EpochDay, lastDay: EpochDay): EpochDay[] {
  const days: EpochDay[] = [];
  const lastYear = getDateFields(lastDay).year;
  for (let { year } = getDateFields(firstDay); year <= lastYear; year++) {
    days.push(...getYearDays(code)(year));
  }
  return days.filter((day) => day >= firstDay && day <= lastDay);
}

/** The first date on or after `day`, or null past the end of a lunar holiday's table. */
export function getNextHolidayDay(code: string, day: EpochDay): EpochDay | null {
  return getHolidayDays(code, day, day + MAX_HOLIDAY_INTERVAL_DAYS)[0] ?? null;
}
