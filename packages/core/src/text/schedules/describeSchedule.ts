import type { NetworkRecords, ScheduleWrite } from '@eavelight/api';

import { formatHexColor, getWhiteName } from '../../color';
import type { EpochDay } from '../../location';
import {
  ALL_WEEKDAYS,
  getHolidayRange,
  hasWeekday,
  MAX_PRIORITY,
  MIN_PRIORITY,
  type NextRun,
  parseMonthDay,
  type ResolvedAction,
  WEEKDAY_DISPLAY_ORDER,
} from '../../schedules';
import { i18n } from '../i18n';
import {
  formatDay,
  formatDayRange,
  formatShortTime,
  formatStart,
  formatTime,
  formatWeekday,
} from './formatDates';
import type { ScheduleContext } from './scheduleContext';

const MONDAY_TO_FRIDAY = 0b0011111;
const SATURDAY_AND_SUNDAY = 0b1100000;
const MAX_LISTED_GROUP_COUNT = 2;

const t = i18n.getFixedT(null, 'schedules');

function describeWeekdays(weekdays: number): string {
  if (weekdays === ALL_WEEKDAYS) return t('repeat.everyDay');
  if (weekdays === MONDAY_TO_FRIDAY) return t('repeat.weekdays');
  if (weekdays === SATURDAY_AND_SUNDAY) return t('repeat.weekends');
  return WEEKDAY_DISPLAY_ORDER.filter((index) => hasWeekday(weekdays, index))
    .map((index) => formatWeekday(index, 'EEE'))
    .join(', ');
}

/** Such as "Weekends", "Nov 15 – Jan 10" or, for a holiday, its next dates. */
export function describeDates(schedule: ScheduleWrite, today: EpochDay): string {
  const { repeat, weekdays, dateFrom, dateTo } = schedule;
  if (repeat === 'holiday') {
    const range = getHolidayRange(schedule.holidayCode, schedule, today);
    return range ? formatDayRange(range) : t('repeat.holiday');
  }
  if (dateFrom === null) return describeWeekdays(weekdays);
  const firstDay = parseMonthDay(dateFrom);
  if (dateTo === null) return t('repeat.yearly', { date: formatDay(firstDay) });
  const season = formatDayRange({ firstDay, lastDay: parseMonthDay(dateTo) });
  return weekdays === ALL_WEEKDAYS ? season : `${season} · ${describeWeekdays(weekdays)}`;
}

export function formatSunOffset(offsetMin: number): string {
  return t('hours.offset', { sign: offsetMin < 0 ? '−' : '+', minutes: Math.abs(offsetMin) });
}

function describeStart({ startKind, startTime, offsetMin }: ScheduleWrite): string {
  if (startKind === 'time') return formatShortTime(startTime);
  const sunEvent = t(`hours.${startKind}`);
  return offsetMin === 0 ? sunEvent : `${sunEvent} ${formatSunOffset(offsetMin)}`;
}

function describeHours(schedule: ScheduleWrite): string {
  const start = describeStart(schedule);
  if (schedule.endKind === 'sunrise') return t('hours.toSunrise', { start });
  if (schedule.endTime === null) return start;
  return t('hours.toTime', { start, end: formatShortTime(schedule.endTime) });
}

/** Such as "Every day · Sunset to 11 PM". */
export function describeTiming(schedule: ScheduleWrite, today: EpochDay): string {
  return `${describeDates(schedule, today)} · ${describeHours(schedule)}`;
}

export function describeAction({ scene, effect, state }: ResolvedAction): string {
  const name = scene?.name ?? effect?.name;
  if (name !== undefined) return name;
  if (!state.on) return t('action.off');
  return state.mode === 'white'
    ? i18n.t(`white.names.${getWhiteName(state.kelvin)}`)
    : t('action.color', { hex: formatHexColor(state).toUpperCase() });
}

export function describeGroups(
  groups: NetworkRecords['groups'],
  groupIds: readonly string[],
): string {
  const names = groupIds.flatMap((id) => groups[id]?.name ?? []);
  return names.length > MAX_LISTED_GROUP_COUNT
    ? t('groups.more', { name: names[0] ?? '', count: names.length - 1 })
    : names.join(', ');
}

/** `wording` is `run` for a saved schedule and `firstRun` for a draft. */
export function describeNextRun(
  { running, next, noRunReason }: NextRun,
  context: ScheduleContext,
  wording: 'run' | 'firstRun' = 'run',
): string {
  if (running) {
    return running.endsAt === null
      ? t(`${wording}.running`)
      : t(`${wording}.runningUntil`, { time: formatTime(running.endsAt, context.timezone) });
  }
  if (next) return t(`${wording}.next`, formatStart(next.startsAt, context));
  return t(`${wording}.${noRunReason ?? 'noOccurrence'}`);
}

export function describePriority(priority: number): string {
  if (priority === MIN_PRIORITY) return t('editor.lowestPriority', { priority });
  return priority === MAX_PRIORITY ? t('editor.highestPriority', { priority }) : String(priority);
}
