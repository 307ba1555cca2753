import type { Device } from '@eavelight/api';
import { computeDigest, groupBy, memoizeByIdentity } from '@eavelight/core';

import { partitionByOutput } from '../../commands/planStateChange';
import type { ControllerContext } from '../../context';
import type { DeviceTable } from '../tables/deviceTable';
import {
  collectPendingWrites,
  type GetPendingWrite,
  isReachable,
  type PendingWrite,
} from '../tables/pendingWrite';
import {
  assignIndexes,
  omitElapsedEntries,
  type SchedulerRegister,
} from '../tables/schedulerEntries';
import { getUnrecordedScenes, type StoredScene } from '../tables/storedScenes';
import { getTableRecord, type TableRecord } from '../tables/tableRecord';
import { getTableReceivers, MIN_MULTICAST_LIGHT_COUNT } from './destinations';

/** Restoring the lights after a Scene Store has a command's priority, so it must take few PDUs. */
const MAX_RESTORE_ADDRESS_COUNT = 10;

export interface LightWrite extends PendingWrite {
  /** What the light last acknowledged. */
  record: TableRecord;
  /** The light's own state for each of `missingSceneNumbers`. */
  missingScenes: readonly StoredScene[];
}

/** An edit that all standard lights of one address need. */
export interface SharedTable {
  /** Every light that processes the messages. */
  receivers: readonly Device[];
  /** One for each receiver. */
  writes: readonly PendingWrite[];
  /** The writes whose lights are expected to respond. */
  lights: readonly LightWrite[];
  register: SchedulerRegister;
  missingSceneNumbers: readonly number[];
}

function createLightWrite(write: PendingWrite, missingSceneNumbers: readonly number[]): LightWrite {
  const missingScenes = write.target.table.scenes.filter(({ sceneNumber }) =>
    missingSceneNumbers.includes(sceneNumber),
  );
  return { ...write, record: getTableRecord(write.configuration), missingScenes };
}

/** Returns null if only a minority lacks one of them, for which the others should not flash. */
function getMissingSceneNumbers(writes: readonly PendingWrite[]): number[] | null {
  const scenesByNumber = groupBy(
    writes.flatMap(({ configuration, target }) =>
      getUnrecordedScenes(getTableRecord(configuration), target.table.scenes),
    ),
    ({ sceneNumber }) => sceneNumber,
  );
  const isMissingOnMost = (scenes: StoredScene[]): boolean => scenes.length * 2 > writes.length;
  return [...scenesByNumber.values()].every(isMissingOnMost) ? [...scenesByNumber.keys()] : null;
}

const getEntriesKey = memoizeByIdentity(({ entries }: DeviceTable) => computeDigest(entries));

/** Equal for lights that need the same entries, and that show a scene through the same models. */
function getSharingKey({ device, target }: PendingWrite): string {
  return `${getEntriesKey(target.table)} ${device.capabilities.join()}`;
}

/** Whether the missing scenes fit beside those that the light's present entries recall. */
function hasSceneCapacity({ record, missingScenes }: LightWrite): boolean {
  const newScenes = missingScenes.filter(({ sceneNumber }) => !record.sceneDigests[sceneNumber]);
  return Object.keys(record.sceneDigests).length + newScenes.length <= record.sceneCapacity;
}

function countRestoreAddresses(context: ControllerContext, devices: readonly Device[]): number {
  return partitionByOutput(devices, context.status.getDisplayedState).flatMap((partition) =>
    context.getAddresses(partition.devices),
  ).length;
}

/** Entries keep the indexes that most lights have them at. */
function getMostCommonRegister(lights: readonly LightWrite[]): SchedulerRegister {
  const [mostCommon] = [...groupBy(lights, ({ record }) => record.entries.join()).values()].sort(
    (first, second) => second.length - first.length,
  );
  return mostCommon?.[0]?.record.entries ?? [];
}

/** Returns null unless the same messages bring every standard light of `address` up to date. */
export async function findSharedTable(
  context: ControllerContext,
  address: number,
  getPendingWrite: GetPendingWrite,
): Promise<SharedTable | null> {
  const receivers = getTableReceivers(context.host.getRecords(), address, 'scheduler');
  const writes = await collectPendingWrites(receivers, getPendingWrite);
  if (writes.filter(({ target }) => target.isEdit).length < receivers.length) return null;
  if (new Set(writes.map(getSharingKey)).size > 1) return null;
  const reachableWrites = writes.filter((write) => isReachable(context, write));
  const missingSceneNumbers = getMissingSceneNumbers(reachableWrites);
  if (!missingSceneNumbers || reachableWrites.length < MIN_MULTICAST_LIGHT_COUNT) return null;

  const lights = reachableWrites.map((write) => createLightWrite(write, missingSceneNumbers));
  const canStoreScenes =
    missingSceneNumbers.length === 0 ||
    (lights.every(hasSceneCapacity) &&
      countRestoreAddresses(context, receivers) <= MAX_RESTORE_ADDRESS_COUNT);
  if (!canStoreScenes) return null;
  const register = assignIndexes(
    getMostCommonRegister(lights),
    omitElapsedEntries(context, lights[0]?.target.table.entries ?? []),
  );
  return { receivers, writes, lights, register, missingSceneNumbers };
}
