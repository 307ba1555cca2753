import { type CompiledEntry, type EntryEvent, getZoneRules, replayEntries } from '@eavelight/core';
import {
  bytesToHex,
  hexToBytes,
  type MessageValues,
  SCHEDULER_ENTRY_COUNT,
  SchedulerAction,
  SchedulerActionSet,
  type SchedulerActionStatus,
  type SchedulerRegisterEntry,
  SchedulerWildcard,
} from '@eavelight/mesh';

import type { ControllerContext } from '../../context';
import { DAY_MS } from '../timers';
import { UNUSED_SCENE_NUMBER } from './storedScenes';

/** A Scheduler Action Set with index 0, as hex, so that entries compare across indexes. */
export type EncodedEntry = string;

/** A light's entries by index; null where undefined. */
export type SchedulerRegister = (EncodedEntry | null)[];

type ActionStatus = MessageValues<typeof SchedulerActionStatus>;

interface EntryWrite {
  values: SchedulerRegisterEntry;
  isAcknowledgment: (status: ActionStatus) => boolean;
}

export const ENTRY_INDEXES = Array.from({ length: SCHEDULER_ENTRY_COUNT }, (_, index) => index);

/**
 * Replaces an obsolete entry: it matches no date, and recalls no stored scene. nRF Connect SDK keeps
 * the timer of an entry that has no next run, and would run the action `none` as On.
 */
const INACTIVE_VALUES: SchedulerRegisterEntry = {
  index: 0,
  year: 0,
  month: 0,
  day: 0,
  hour: 0,
  minute: 0,
  second: 0,
  dayOfWeek: 0,
  action: SchedulerAction.recallScene,
  transitionTime: 0,
  sceneNumber: UNUSED_SCENE_NUMBER,
};
const INACTIVE_ENTRY: EncodedEntry = bytesToHex(SchedulerActionSet.encode(INACTIVE_VALUES));

/** `sceneNumber` null turns the light off. */
export function encodeEntry(entry: CompiledEntry, sceneNumber: number | null): EncodedEntry {
  const payload = SchedulerActionSet.encode({
    index: 0,
    year: entry.year === null ? SchedulerWildcard.year : entry.year % 100,
    month: entry.monthMask,
    day: entry.dayOfMonth ?? SchedulerWildcard.day,
    hour: Math.floor(entry.minuteOfDay / 60),
    minute: entry.minuteOfDay % 60,
    second: entry.second,
    dayOfWeek: entry.weekdayMask,
    action: sceneNumber === null ? SchedulerAction.turnOff : SchedulerAction.recallScene,
    transitionTime: 0,
    sceneNumber: sceneNumber ?? 0,
  });
  return bytesToHex(payload);
}

function decodeEntry(encoded: EncodedEntry | null): CompiledEntry | null {
  const entry = encoded === null ? null : SchedulerActionSet.decode(hexToBytes(encoded));
  return (
    entry && {
      year: entry.year === SchedulerWildcard.year ? null : 2000 + entry.year,
      monthMask: entry.month,
      dayOfMonth: entry.day === SchedulerWildcard.day ? null : entry.day,
      weekdayMask: entry.dayOfWeek,
      minuteOfDay: entry.hour * 60 + entry.minute,
      second: entry.second,
      actionKey: entry.action === SchedulerAction.recallScene ? String(entry.sceneNumber) : null,
    }
  );
}

/** Returns null for an undefined entry. */
export function encodeStatus(status: ActionStatus): EncodedEntry | null {
  const entry = { ...INACTIVE_VALUES, action: SchedulerAction.none, ...status, index: 0 };
  return entry.action === SchedulerAction.none
    ? null
    : bytesToHex(SchedulerActionSet.encode(entry));
}

/** The runs of `entries` within a day of the present time. */
function getNearbyEvents(
  { host, clock }: ControllerContext,
  entries: readonly CompiledEntry[],
): EntryEvent[] {
  const zone = getZoneRules(host.getRecords().network.timezone);
  return replayEntries(entries, zone, clock.getTime() - DAY_MS, clock.getTime() + DAY_MS);
}

/** The scene that `register` last recalled in the past day, or null if it left the light off. */
export function getLastAction(
  context: ControllerContext,
  register: Readonly<SchedulerRegister>,
): string | null {
  const entries = register.flatMap((entry) => decodeEntry(entry) ?? []);
  const now = context.clock.getTime();
  return (
    getNearbyEvents(context, entries)
      .filter(({ time }) => time < now)
      .at(-1)?.actionKey ?? null
  );
}

/**
 * Omits today's dated entries that have no next run. With nRF Connect SDK, each would run on the
 * timer of the entry that it replaces.
 */
export function omitElapsedEntries(
  context: ControllerContext,
  entries: readonly EncodedEntry[],
): EncodedEntry[] {
  return entries.filter((encoded) => {
    const entry = decodeEntry(encoded);
    const lastEvent = entry?.year ? getNearbyEvents(context, [entry]).at(-1) : undefined;
    return !lastEvent || lastEvent.time >= context.clock.getTime();
  });
}

export function getChangedIndexes(first: SchedulerRegister, second: SchedulerRegister): number[] {
  return ENTRY_INDEXES.filter((index) => (first[index] ?? null) !== (second[index] ?? null));
}

/** Assigns indexes with the fewest writes: present entries stay, and new ones replace obsolete ones. */
export function assignIndexes(
  current: SchedulerRegister,
  entries: readonly EncodedEntry[],
): SchedulerRegister {
  const missingEntries = new Set(entries);
  const register = ENTRY_INDEXES.map((index) => {
    const entry = current[index] ?? null;
    return entry === null || missingEntries.delete(entry) ? entry : INACTIVE_ENTRY;
  });
  const freeIndexes = [
    ...getChangedIndexes(current, register),
    ...ENTRY_INDEXES.filter((index) => (current[index] ?? INACTIVE_ENTRY) === INACTIVE_ENTRY),
  ];
  const newEntries = [...missingEntries];
  for (const index of freeIndexes) register[index] = newEntries.shift() ?? register[index] ?? null;
  return register;
}

/** The entries that `target` defines differently from `current`. */
export function getEntryWrites(
  current: SchedulerRegister,
  target: SchedulerRegister,
): EntryWrite[] {
  return getChangedIndexes(current, target).flatMap((index) => {
    const entry = target[index];
    const values = entry ? SchedulerActionSet.decode(hexToBytes(entry)) : null;
    if (!values) return [];
    return {
      values: { ...values, index },
      isAcknowledgment: (status) => status.index === index && encodeStatus(status) === entry,
    };
  });
}
