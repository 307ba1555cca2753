import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import {
  type EpochDay,
  getDateFields,
  getLocalDay,
  getLocalMinute,
  type ZoneRules,
} from '../../location';
import { ALL_WEEKDAYS, type OccurrenceTransition } from '../evaluator';
import {
  type CompiledEntry,
  type CompilerSchedule,
  getTransitionActionKey,
  replayEntries,
} from './entries';

export interface CorrectionInput {
  /** The expected transitions, including some before `startTime` that give the initial state. */
  transitions: readonly OccurrenceTransition<CompilerSchedule>[];
  zone: ZoneRules;
  startTime: number;
  endTime: number;
}

/** A minute at which the entries do not produce the expected action. */
interface Mismatch {
  time: number;
  /** Mismatches of one night are corrected together or not at all. */
  night: EpochDay;
  actionKey: string | null;
  /** An entry runs at the same minute. */
  isOverride: boolean;
}

function findMismatches(
  entries: readonly CompiledEntry[],
  { transitions, zone, startTime, endTime }: CorrectionInput,
): Mismatch[] {
  // The last event of each minute replaces the earlier ones.
  const actualActions = new Map(
    replayEntries(entries, zone, startTime, endTime).map(({ time, actionKey }) => [
      time - (time % millisecondsInMinute),
      actionKey,
    ]),
  );
  const transitionsByTime = new Map(transitions.map((transition) => [transition.time, transition]));
  const times = [...new Set([...transitionsByTime.keys(), ...actualActions.keys()])]
    .filter((time) => time < endTime)
    .sort((first, second) => first - second);

  const mismatches: Mismatch[] = [];
  let lastTransition: OccurrenceTransition<CompilerSchedule> | undefined;
  let night = -Infinity;
  for (const time of times) {
    lastTransition = transitionsByTime.get(time) ?? lastTransition;
    const actionKey = lastTransition ? getTransitionActionKey(lastTransition) : null;
    if (time < startTime || actualActions.get(time) === actionKey) continue;
    const previousNoonDay = getLocalDay(zone, time - millisecondsInDay / 2);
    night = Math.max(night, previousNoonDay, lastTransition?.occurrence.day ?? night);
    mismatches.push({ time, night, actionKey, isOverride: actualActions.has(time) });
  }
  return mismatches;
}

function createDatedEntry(
  { time, actionKey, isOverride }: Mismatch,
  zone: ZoneRules,
): CompiledEntry {
  const day = getLocalDay(zone, time);
  const { year, month, dayOfMonth } = getDateFields(day);
  return {
    year,
    monthMask: 1 << (month - 1),
    dayOfMonth,
    weekdayMask: ALL_WEEKDAYS,
    minuteOfDay: getLocalMinute(zone, day, time),
    second: isOverride ? 1 : 0,
    actionKey,
  };
}

function isNearRepeatedHour(zone: ZoneRules, time: number): boolean {
  return zone.getOffset(time - millisecondsInDay) > zone.getOffset(time + 2 * millisecondsInDay);
}

/**
 * Adds dated entries to `base`, whole nights in date order, while `fitsDevice` accepts them.
 * `firstMismatchTime` is null if the result is exact up to `input.endTime`.
 */
export function addCorrections(
  base: readonly CompiledEntry[],
  input: CorrectionInput,
  fitsDevice: (entries: readonly CompiledEntry[]) => boolean,
): { entries: readonly CompiledEntry[]; firstMismatchTime: number | null } {
  const mismatches = findMismatches(base, input);
  let entries = base;
  for (const night of new Set(mismatches.map((mismatch) => mismatch.night))) {
    const nightMismatches = mismatches.filter((mismatch) => mismatch.night === night);
    const candidate = [
      ...entries,
      ...nightMismatches.map((mismatch) => createDatedEntry(mismatch, input.zone)),
    ];
    const startTime = Math.min(...nightMismatches.map(({ time }) => time));
    const endTime = mismatches.find((mismatch) => mismatch.night > night)?.time ?? input.endTime;
    // A dated entry in a repeated hour runs twice, and its other run can be wrong.
    const hasConflict =
      isNearRepeatedHour(input.zone, startTime) &&
      findMismatches(candidate, { ...input, endTime }).length > 0;
    if (hasConflict || !fitsDevice(candidate)) {
      return { entries, firstMismatchTime: startTime };
    }
    entries = candidate;
  }
  return { entries, firstMismatchTime: null };
}
