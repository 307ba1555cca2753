import { type CompiledEntry, getZoneRules, replayEntries } from '@eavelight/core';
import {
  bytesToHex,
  hexToBytes,
  type MessageValues,
  SCHEDULER_ENTRY_COUNT,
  SchedulerAction,
  SchedulerActionGet,
  SchedulerActionSet,
  SchedulerActionStatus,
  SchedulerGet,
  type SchedulerRegisterEntry,
  SchedulerStatus,
  SchedulerWildcard,
} from '@eavelight/mesh';

import { type DeviceSession, requestFromDevice } from '../requestFromDevice';
import { DAY_MS } from '../timers';

/** A Scheduler Action Set with index 0, as hex, so that entries compare across indexes. */
export type EncodedEntry = string;

/** A light's entries by index; null where undefined. */
export type SchedulerRegister = (EncodedEntry | null)[];

const ENTRY_INDEXES = Array.from({ length: SCHEDULER_ENTRY_COUNT }, (_, index) => index);

const UNDEFINED_ENTRY: SchedulerRegisterEntry = {
  index: 0,
  year: 0,
  month: 0,
  day: 0,
  hour: 0,
  minute: 0,
  second: 0,
  dayOfWeek: 0,
  action: SchedulerAction.none,
  transitionTime: 0,
  sceneNumber: 0,
};

/** `sceneNumber` null turns the light off. */
export function encodeEntry(entry: CompiledEntry, sceneNumber: number | null): EncodedEntry {
  const payload = SchedulerActionSet.encode({
    ...UNDEFINED_ENTRY,
    year: entry.year === null ? SchedulerWildcard.year : entry.year % 100,
    month: entry.monthMask,
    day: entry.dayOfMonth ?? SchedulerWildcard.day,
    hour: Math.floor(entry.minuteOfDay / 60),
    minute: entry.minuteOfDay % 60,
    second: entry.second,
    dayOfWeek: entry.weekdayMask,
    action: sceneNumber === null ? SchedulerAction.turnOff : SchedulerAction.recallScene,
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

/** The scene that `register` last recalled in the day before `time`, or null if it left the light off. */
export function getLastAction(
  register: SchedulerRegister,
  timezone: string,
  time: number,
): string | null {
  const entries = register.flatMap((entry) => decodeEntry(entry) ?? []);
  return (
    replayEntries(entries, getZoneRules(timezone), time - DAY_MS, time).at(-1)?.actionKey ?? null
  );
}

function encodeStatus(status: MessageValues<typeof SchedulerActionStatus>): EncodedEntry | null {
  const entry = { ...UNDEFINED_ENTRY, ...status, index: 0 };
  return entry.action === SchedulerAction.none
    ? null
    : bytesToHex(SchedulerActionSet.encode(entry));
}

export function getChangedIndexes(first: SchedulerRegister, second: SchedulerRegister): number[] {
  return ENTRY_INDEXES.filter((index) => (first[index] ?? null) !== (second[index] ?? null));
}

/** Places `entries` with the fewest writes: present ones stay, and new ones replace obsolete ones. */
export function assignIndexes(
  current: SchedulerRegister,
  entries: readonly EncodedEntry[],
): SchedulerRegister {
  const missingEntries = new Set(entries);
  const register = ENTRY_INDEXES.map((index) => {
    const entry = current[index];
    return entry && missingEntries.delete(entry) ? entry : null;
  });
  const freeIndexes = [
    ...getChangedIndexes(current, register),
    ...ENTRY_INDEXES.filter((index) => !current[index]),
  ];
  const newEntries = [...missingEntries];
  for (const index of freeIndexes) register[index] = newEntries.shift() ?? null;
  return register;
}

/**
 * Reads the entries at `indexes`, by default all. Each other entry that the light defines is taken
 * from `assumed`, or read if `assumed` lacks it.
 */
export async function readRegister(
  session: DeviceSession,
  indexes = ENTRY_INDEXES,
  assumed: SchedulerRegister = [],
): Promise<SchedulerRegister> {
  const { schedules: definedMask } = await requestFromDevice(
    session,
    SchedulerGet.encode({}),
    SchedulerStatus,
  );
  const readEntry = async (index: number): Promise<EncodedEntry | null> =>
    encodeStatus(
      await requestFromDevice(
        session,
        SchedulerActionGet.encode({ index }),
        SchedulerActionStatus,
        (status) => status.index === index,
      ),
    );
  const register: SchedulerRegister = [];
  for (const index of ENTRY_INDEXES) {
    const assumedEntry = indexes.includes(index) ? null : assumed[index];
    register.push(definedMask & (1 << index) ? (assumedEntry ?? (await readEntry(index))) : null);
  }
  return register;
}

export async function writeChangedEntries(
  session: DeviceSession,
  current: SchedulerRegister,
  target: SchedulerRegister,
): Promise<void> {
  for (const index of getChangedIndexes(current, target)) {
    const entry = target[index] ?? null;
    const values = entry === null ? null : SchedulerActionSet.decode(hexToBytes(entry));
    await requestFromDevice(
      session,
      SchedulerActionSet.encode({ ...UNDEFINED_ENTRY, ...values, index }),
      SchedulerActionStatus,
      (status) => status.index === index && encodeStatus(status) === entry,
    );
  }
}
