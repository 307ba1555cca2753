import {
  convertBrightnessToLightness,
  convertRgbToMeshHsl,
  type EpochDay,
  getMonthStart,
  getOffsetChanges,
  getScheduleCalendar,
  getWindowEndDay,
  hasCoordinates,
  type NetworkLocation,
  OCCURRENCE_MARGIN_DAYS,
  parseTimeOfDay,
  type ResolvedSchedule,
  resolveLocalTime,
} from '@eavelight/core';

import {
  MICRODEGREES_PER_DEGREE,
  type Rule,
  type RuleAction,
  RULES_FORMAT_VERSION,
  type RulesTable,
} from '../../vendor';
import { MINUTE_MS } from '../timers';

function buildAction({ state, effect }: ResolvedSchedule, layoutAddress: number): RuleAction {
  const { on, mode, brightness, kelvin } = state;
  if (!on) return { kind: 'off' };
  if (effect) return { kind: 'effect', brightness, layoutAddress, effect };
  if (mode === 'white')
    return { kind: 'white', lightness: convertBrightnessToLightness(brightness), kelvin };
  return { kind: 'color', ...convertRgbToMeshHsl(state, brightness) };
}

function splitMonthDay(monthDay: string | null): Rule['dateFrom'] {
  const [month = 0, dayOfMonth = 0] = monthDay?.split('-').map(Number) ?? [];
  return { month, dayOfMonth };
}

/** The table for the month of `today` and twelve more. `layoutAddresses` parallels `schedules`. */
export function buildRulesTable(
  schedules: readonly ResolvedSchedule[],
  layoutAddresses: readonly number[],
  location: NetworkLocation,
  today: EpochDay,
): RulesTable {
  const { zone, getHolidayDays } = getScheduleCalendar(location);
  const firstDay = getMonthStart(today) - OCCURRENCE_MARGIN_DAYS;
  const lastDay = getWindowEndDay(today) + OCCURRENCE_MARGIN_DAYS;
  const startTime = resolveLocalTime(zone, firstDay, 0);
  const creationTimes = schedules
    .map(({ createdAt }) => Date.parse(createdAt))
    .sort((first, second) => first - second);

  const rules = schedules.map((schedule, index): Rule => {
    const {
      startKind,
      endKind,
      endTime,
      repeat,
      priority,
      weekdays,
      holidayCode,
      daysBefore,
      daysAfter,
    } = schedule;
    return {
      startKind,
      endKind: endKind === 'time' && endTime === null ? 'none' : endKind,
      repeat,
      priority,
      creationRank: creationTimes.indexOf(Date.parse(schedule.createdAt)),
      startMinute: startKind === 'time' ? parseTimeOfDay(schedule.startTime) : schedule.offsetMin,
      endMinute: endTime === null ? 0 : parseTimeOfDay(endTime),
      weekdays,
      dateFrom: splitMonthDay(schedule.dateFrom),
      dateTo: splitMonthDay(schedule.dateTo),
      daysBefore,
      daysAfter,
      holidayDays:
        repeat === 'holiday' && holidayCode
          ? getHolidayDays(holidayCode, firstDay - daysAfter, lastDay + daysBefore)
          : [],
      action: buildAction(schedule, layoutAddresses[index] ?? 0),
    };
  });

  return {
    formatVersion: RULES_FORMAT_VERSION,
    hasCoordinates: hasCoordinates(location),
    latitudeMicrodegrees: Math.round((location.latitude ?? 0) * MICRODEGREES_PER_DEGREE),
    longitudeMicrodegrees: Math.round((location.longitude ?? 0) * MICRODEGREES_PER_DEGREE),
    initialOffset: zone.getOffset(startTime),
    offsetChanges: getOffsetChanges(zone, startTime, resolveLocalTime(zone, lastDay, 0)).map(
      ({ time, offset }) => ({ unixMinute: time / MINUTE_MS, offset }),
    ),
    rules,
  };
}
