import { format } from 'date-fns';

import {
  convertToCalendarDate,
  createEpochDay,
  type EpochDay,
  formatInTimezone,
  getDateFields,
  getToday,
} from '../../location';
import { type DayRange, parseTimeOfDay } from '../../schedules';
import { i18n } from '../i18n';
import type { ScheduleContext } from './scheduleContext';

const REFERENCE_MONDAY = createEpochDay(2024, 1, 1);
const EVENING_START_HOUR = 16;

export function formatTime(time: number, timezone: string): string {
  return formatInTimezone(time, timezone, 'h:mm a');
}

/** A date in the phone's time zone whose time is `timeOfDay`, on a day without a DST change. */
export function convertTimeOfDayToDate(timeOfDay: string): Date {
  return new Date(2024, 0, 1, 0, parseTimeOfDay(timeOfDay));
}

/** Converts "23:00" to "11 PM" and "18:30" to "6:30 PM", with a no-break space. */
export function formatShortTime(timeOfDay: string): string {
  return format(
    convertTimeOfDayToDate(timeOfDay),
    timeOfDay.endsWith(':00') ? 'h\u00a0a' : 'h:mm\u00a0a',
  );
}

export function formatDay(day: EpochDay, pattern = 'MMM d'): string {
  return format(convertToCalendarDate(day), pattern);
}

/** `weekdayIndex` 0 is Monday. */
export function formatWeekday(weekdayIndex: number, pattern: 'EEE' | 'EEEE' | 'EEEEE'): string {
  return formatDay(REFERENCE_MONDAY + weekdayIndex, pattern);
}

/** "Fri, Dec 24" in the year of `today`, and "Jul 4, 2028" in any other. */
export function formatDate(day: EpochDay, today: EpochDay): string {
  const isSameYear = getDateFields(day).year === getDateFields(today).year;
  return formatDay(day, isSameYear ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** Such as "Jul 4", "Dec 24 – 25" or "Nov 15 – Jan 10". */
export function formatDayRange({ firstDay, lastDay }: DayRange): string {
  if (firstDay === lastDay) return formatDay(firstDay);
  const isWithinMonth =
    firstDay < lastDay && getDateFields(firstDay).month === getDateFields(lastDay).month;
  return `${formatDay(firstDay)} – ${formatDay(lastDay, isWithinMonth ? 'd' : 'MMM d')}`;
}

/** The `day` and `time` values of a sentence about the future instant `startsAt`. */
export function formatStart(
  startsAt: number,
  { timezone, today }: Pick<ScheduleContext, 'timezone' | 'today'>,
): { day: string; time: string } {
  const time = formatTime(startsAt, timezone);
  const startDay = getToday(timezone, startsAt);
  if (startDay === today + 1) return { day: i18n.t('schedules:days.tomorrow'), time };
  if (startDay !== today) return { day: formatDate(startDay, today), time };
  const isEvening = Number(formatInTimezone(startsAt, timezone, 'H')) >= EVENING_START_HOUR;
  return { day: i18n.t(`schedules:days.${isEvening ? 'tonight' : 'today'}`), time };
}
