import type { NetworkRecords } from '@eavelight/api';
import {
  type CompiledTable,
  computeDigest,
  countScenes,
  type EpochDay,
  getCompiledTable,
  getScheduleCalendar,
  getStoredState,
  type ScheduleSet,
  type ResolvedSchedule,
} from '@eavelight/core';

import { writeOffsetChange } from '../clocks/deviceClock';
import type { DeviceTable, TableWrite, WriteResult } from './deviceTable';
import { deleteScenes, storeMissingScenes } from './sceneRegister';
import {
  assignIndexes,
  type EncodedEntry,
  encodeEntry,
  getChangedIndexes,
  omitElapsedEntries,
  type SchedulerRegister,
} from './schedulerEntries';
import { readRegister, writeChangedEntries } from './schedulerRegister';
import { numberScenes, type StoredScene } from './storedScenes';
import { getCachedTable } from './tableCache';

interface TableContents {
  entries: EncodedEntry[];
  scenes: StoredScene[];
  offsetChangeTime: number | null;
}

/**
 * Another controller may have written since the record was made, so the light is asked. A plain
 * extension reads only the entries that it replaces, unless one of them differs from the record.
 */
async function readCurrentRegister(
  write: TableWrite,
  planned: SchedulerRegister,
): Promise<SchedulerRegister> {
  const { entries } = write.record;
  if (write.mode === 'extension') {
    const retainedEntries = entries.map((entry, index) =>
      entry === planned[index] ? entry : null,
    );
    const sampled = await readRegister(write, retainedEntries);
    if (getChangedIndexes(entries, sampled).length === 0) return sampled;
  }
  return readRegister(write, write.acknowledgedEntries);
}

/** Scenes are stored first and deleted last, so that an interruption leaves every entry usable. */
async function writeContents(
  write: TableWrite,
  { entries: compiledEntries, scenes, offsetChangeTime }: TableContents,
): Promise<WriteResult> {
  const { context, mode, record } = write;
  const entries = omitElapsedEntries(context, compiledEntries);
  const planned = assignIndexes(record.entries, entries);
  const current = await readCurrentRegister(write, planned);
  const isForeign = getChangedIndexes(record.entries, current).some(
    (index) => current[index] !== planned[index],
  );
  if (isForeign && mode === 'guardedExtension') return { kind: 'foreignTable' };

  const sceneResult = await storeMissingScenes(write, scenes);
  if ('sceneCapacity' in sceneResult) return { kind: 'sceneRegisterFull', ...sceneResult };
  const register = assignIndexes(current, entries);
  await writeChangedEntries(write, current, register);
  if (mode === 'edit' || offsetChangeTime !== record.offsetChangeTime)
    await writeOffsetChange(write);
  await deleteScenes(write, sceneResult.obsoleteNumbers);

  const sceneDigests = Object.fromEntries(
    scenes.map(({ sceneNumber, digest }) => [sceneNumber, digest]),
  );
  return { kind: 'written', changes: { entries: register, sceneDigests, offsetChangeTime } };
}

export const EMPTY_STANDARD_TABLE: DeviceTable = {
  digest: null,
  validUntil: null,
  entries: [],
  scenes: [],
  writeToDevice: (write) =>
    writeContents(write, { entries: [], scenes: [], offsetChangeTime: null }),
};

/**
 * The schedules whose scenes a light stores. If `sceneCapacity` allows, that includes those that no
 * entry recalls yet, so that the light flashes when they are saved and not months later.
 */
function selectStoredSchedules(
  set: ScheduleSet,
  { entries }: CompiledTable,
  sceneCapacity: number,
): ResolvedSchedule[] {
  const withScene = set.schedules.filter(({ actionKey }) => actionKey !== null);
  if (countScenes(set) <= sceneCapacity) return withScene;
  return withScene.filter(({ actionKey }) =>
    entries.some((entry) => entry.actionKey === actionKey),
  );
}

/** Returns null if the base of `set` does not fit the light. */
export function getStandardTable(
  records: NetworkRecords,
  set: ScheduleSet,
  deviceId: string,
  today: EpochDay,
  sceneCapacity: number,
): DeviceTable | null {
  const compiled = getCompiledTable(
    set,
    getScheduleCalendar(records.network),
    today,
    sceneCapacity,
  );
  if (!compiled) return null;
  const storedSchedules = selectStoredSchedules(set, compiled, sceneCapacity);
  const actions = storedSchedules.map((schedule) => ({
    state: getStoredState(records, schedule, deviceId),
    effect: schedule.effect,
  }));
  const spreadColors = actions.flatMap(({ state: { r, g, b } }) => [r, g, b]);

  return getCachedTable(set, today, `scheduler ${sceneCapacity} ${spreadColors.join()}`, () => {
    const actionScenes = numberScenes(actions);
    const numbersByActionKey = new Map(
      storedSchedules.map(({ actionKey }, index) => [actionKey, actionScenes[index]?.sceneNumber]),
    );
    const entries = compiled.entries.map((entry) =>
      encodeEntry(entry, numbersByActionKey.get(entry.actionKey) ?? null),
    );
    const offsetChangeTime = compiled.offsetChange?.time ?? null;
    const { validUntil } = compiled;
    const scenes = [...new Set(actionScenes)];
    const sceneDigests = scenes.map(({ digest }) => digest);
    return {
      digest: computeDigest([entries, sceneDigests, offsetChangeTime, validUntil]),
      validUntil,
      entries,
      scenes,
      writeToDevice: (write) => writeContents(write, { entries, scenes, offsetChangeTime }),
    };
  });
}
