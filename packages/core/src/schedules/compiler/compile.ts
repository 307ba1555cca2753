import { millisecondsInWeek } from 'date-fns/constants';

import {
  type EpochDay,
  getMonthStart,
  getOffsetChanges,
  type OffsetChange,
  resolveLocalTime,
} from '../../location';
import { computeTransitions, type ScheduleCalendar, usesSun } from '../evaluator';
import { compileBase } from './base';
import { addCorrections } from './corrections';
import type { CompiledEntry, CompilerSchedule } from './entries';
import { getCompilerYear } from './months';

const MAX_COMPILED_ENTRY_COUNT = 16;
/** A light's capacity cannot be queried. This is the default of Nordic's SDKs. */
export const DEFAULT_SCENE_CAPACITY = 16;

/** A larger base uses coarser sun times, to leave entries for corrections. */
const MAX_FINE_BASE_ENTRY_COUNT = 12;
const FINE_ROUNDING_MINUTES = 30;
const COARSE_ROUNDING_MINUTES = 60;

/** The rest of this month and twelve more, so that tables change monthly rather than daily. */
const WINDOW_MONTH_COUNT = 13;

export interface CompiledTable {
  entries: readonly CompiledEntry[];
  /** The entries are exact before this time; null if they always are. */
  validUntil: number | null;
  /** The one offset change that the light must hold for `validUntil` to be true. */
  offsetChange: OffsetChange | null;
  /** Null if no schedule uses the sun. */
  sunRoundingMinutes: number | null;
  /** Has the sun times that the entries follow. */
  calendar: ScheduleCalendar;
}

/** The first day that tables written on `today` do not cover. */
export function getWindowEndDay(today: EpochDay): EpochDay {
  return getMonthStart(today, WINDOW_MONTH_COUNT);
}

/** Compiles from the start of `today`. Returns null if the base does not fit the light. */
export function compileSchedules(
  schedules: readonly CompilerSchedule[],
  exactCalendar: ScheduleCalendar,
  today: EpochDay,
  sceneCapacity = DEFAULT_SCENE_CAPACITY,
): CompiledTable | null {
  const fitsDevice = (entries: readonly CompiledEntry[]): boolean =>
    entries.length <= MAX_COMPILED_ENTRY_COUNT &&
    new Set(entries.flatMap(({ actionKey }) => actionKey ?? [])).size <= sceneCapacity;
  const compileRoundedBase = (roundingMinutes: number) => {
    const { months, calendar } = getCompilerYear(exactCalendar)(today)(roundingMinutes);
    return { roundingMinutes, calendar, base: compileBase(schedules, months) };
  };

  const fine = compileRoundedBase(FINE_ROUNDING_MINUTES);
  const { roundingMinutes, calendar, base } =
    fine.base.length > MAX_FINE_BASE_ENTRY_COUNT
      ? compileRoundedBase(COARSE_ROUNDING_MINUTES)
      : fine;
  if (!fitsDevice(base)) return null;

  const { zone } = calendar;
  const startTime = resolveLocalTime(zone, today, 0);
  const windowEnd = resolveLocalTime(zone, getWindowEndDay(today), 0);
  const [offsetChange = null, secondChange] = getOffsetChanges(zone, startTime, windowEnd);
  const endTime = secondChange?.time ?? windowEnd;
  const transitions = computeTransitions(
    schedules,
    calendar,
    startTime - millisecondsInWeek,
    endTime,
  );
  const { entries, firstMismatchTime } = addCorrections(
    base,
    { transitions, zone, startTime, endTime },
    fitsDevice,
  );

  const isPeriodic =
    !secondChange && entries === base && schedules.every(({ repeat }) => repeat === 'daily');
  return {
    entries,
    validUntil: firstMismatchTime ?? (isPeriodic || schedules.length === 0 ? null : endTime),
    offsetChange,
    sunRoundingMinutes: schedules.some(usesSun) ? roundingMinutes : null,
    calendar,
  };
}
