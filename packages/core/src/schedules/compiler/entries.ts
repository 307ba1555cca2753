import { millisecondsInSecond } from 'date-fns/constants';

import {
  getDateFields,
  getLocalDay,
  getLocalInstants,
  getWeekdayIndex,
  type ZoneRules,
} from '../../location';
import { hasWeekday, type OccurrenceTransition, type ScheduleTiming } from '../evaluator';

export interface CompilerSchedule extends ScheduleTiming {
  /** Identifies the scene to recall; null turns the light off. */
  actionKey: string | null;
}

/** A Scheduler entry before scene numbers are assigned. Every field must match the local time. */
export interface CompiledEntry {
  /** Null matches any year. */
  year: number | null;
  /** Bit 0 is January. */
  monthMask: number;
  /** Null matches any day. */
  dayOfMonth: number | null;
  /** Bit 0 is Monday. */
  weekdayMask: number;
  minuteOfDay: number;
  second: number;
  actionKey: string | null;
}

export interface EntryEvent {
  time: number;
  actionKey: string | null;
}

export function getTransitionActionKey({
  occurrence,
  isOff,
}: OccurrenceTransition<CompilerSchedule>): string | null {
  return isOff ? null : occurrence.schedule.actionKey;
}

/**
 * What a light does with `entries` in [`startTime`, `endTime`). It has no daylight saving rules, so
 * an entry in a DST gap does not run, and one in a repeated hour runs twice.
 */
export function replayEntries(
  entries: readonly CompiledEntry[],
  zone: ZoneRules,
  startTime: number,
  endTime: number,
): EntryEvent[] {
  const events: EntryEvent[] = [];
  const lastDay = getLocalDay(zone, endTime);
  for (let day = getLocalDay(zone, startTime); day <= lastDay; day++) {
    const { year, month, dayOfMonth } = getDateFields(day);
    for (const entry of entries) {
      const matchesDay =
        (entry.monthMask & (1 << (month - 1))) !== 0 &&
        (entry.year ?? year) === year &&
        (entry.dayOfMonth ?? dayOfMonth) === dayOfMonth &&
        hasWeekday(entry.weekdayMask, getWeekdayIndex(day));
      if (!matchesDay) continue;
      for (const time of getLocalInstants(zone, day, entry.minuteOfDay)) {
        events.push({
          time: time + entry.second * millisecondsInSecond,
          actionKey: entry.actionKey,
        });
      }
    }
  }
  return events
    .filter(({ time }) => time >= startTime && time < endTime)
    .sort((first, second) => first.time - second.time);
}
