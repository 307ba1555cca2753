import type { NetworkRecords } from '@eavelight/api';
import {
  type CompiledTable,
  computeDigest,
  type EpochDay,
  getCompiledTable,
  getScheduleCalendar,
  getStoredState,
  type ScheduleSet,
  type ResolvedSchedule,
} from '@eavelight/core';

import { writeOffsetChange } from '../clocks/deviceClock';
import type { DeviceTable, TableWrite, WriteResult } from './deviceTable';
import { deleteScenes, numberScenes, type StoredScene, storeMissingScenes } from './sceneRegister';
import {
  assignIndexes,
  type EncodedEntry,
  encodeEntry,
  getChangedIndexes,
  readRegister,
  type SchedulerRegister,
  writeChangedEntries,
} from './schedulerRegister';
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
    const sampled = await readRegister(write, getChangedIndexes(entries, planned), entries);
    if (getChangedIndexes(entries, sampled).length === 0) return sampled;
  }
  return readRegister(write);
}

/** Scenes are stored first and deleted last, so that an interruption leaves every entry usable. */
async function writeContents(
  write: TableWrite,
  { entries, scenes, offsetChangeTime }: TableContents,
): Promise<WriteResult> {
  const { mode, record } = write;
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
  writeToDevice: (write) =>
    writeContents(write, { entries: [], scenes: [], offsetChangeTime: null }),
};

/**
 * The schedules whose scenes a light stores. If the register has room, that includes those that no
 * entry recalls yet, so that the light flashes when they are saved and not months later.
 */
function selectStoredSchedules(
  { schedules }: ScheduleSet,
  { entries }: CompiledTable,
  sceneCapacity: number,
): ResolvedSchedule[] {
  const withScene = schedules.filter(({ actionKey }) => actionKey !== null);
  if (new Set(withScene.map(({ actionKey }) => actionKey)).size <= sceneCapacity) return withScene;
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
  const states = storedSchedules.map((schedule) => getStoredState(records, schedule, deviceId));
  const spreadColors = states.flatMap(({ r, g, b }) => [r, g, b]);

  return getCachedTable(set, today, `scheduler ${sceneCapacity} ${spreadColors.join()}`, () => {
    const scenes = numberScenes(states);
    const numbersByActionKey = new Map(
      storedSchedules.map(({ actionKey }, index) => [actionKey, scenes[index]?.sceneNumber]),
    );
    const entries = compiled.entries.map((entry) =>
      encodeEntry(entry, numbersByActionKey.get(entry.actionKey) ?? null),
    );
    const offsetChangeTime = compiled.offsetChange?.time ?? null;
    const { validUntil } = compiled;
    const sceneDigests = scenes.map(({ digest }) => digest);
    return {
      digest: computeDigest([entries, sceneDigests, offsetChangeTime, validUntil]),
      validUntil,
      sceneDigests,
      writeToDevice: (write) =>
        writeContents(write, { entries, scenes: [...new Set(scenes)], offsetChangeTime }),
    };
  });
}
