import { addMonths, startOfMonth } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date without a time zone, as days since 1970-01-01. */
export type EpochDay = number;

export interface DateFields {
  year: number;
  /** 1 is January. */
  month: number;
  dayOfMonth: number;
}

export function createEpochDay(year: number, month: number, dayOfMonth: number): EpochDay {
  return Date.UTC(year, month - 1, dayOfMonth) / millisecondsInDay;
}

export function getDateFields(day: EpochDay): DateFields {
  const date = new Date(day * millisecondsInDay);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  };
}

/** 0 is Monday. */
export function getWeekdayIndex(day: EpochDay): number {
  const epochWeekdayIndex = 3;
  return (((day + epochWeekdayIndex) % 7) + 7) % 7;
}

/** Noon of `day` in the process's time zone, for date-fns and date pickers. Not an instant. */
export function convertToCalendarDate(day: EpochDay): Date {
  const { year, month, dayOfMonth } = getDateFields(day);
  return new Date(year, month - 1, dayOfMonth, 12);
}

export function convertFromCalendarDate(date: Date): EpochDay {
  return createEpochDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** The first day of the month `monthCount` months after that of `day`. */
export function getMonthStart(day: EpochDay, monthCount = 0): EpochDay {
  return convertFromCalendarDate(startOfMonth(addMonths(convertToCalendarDate(day), monthCount)));
}
