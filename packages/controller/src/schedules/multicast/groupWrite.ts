import {
  delay,
  SchedulerActionSet,
  SchedulerActionSetUnacknowledged,
  SchedulerActionStatus,
  SchedulerGet,
  SchedulerStatus,
} from '@eavelight/mesh';

import { ACKNOWLEDGMENT_TIMEOUT_MS } from '../../commands/messageDelivery';
import { saveProgress } from '../tables/pendingWrite';
import { getEntryWrites } from '../tables/schedulerEntries';
import { getTableRecord } from '../tables/tableRecord';
import { type GroupSession, requestFromGroup, sendToGroup } from './groupSession';
import { confirmScenes, type LightScene, multicastScene } from './multicastScenes';
import type { LightWrite, SharedTable } from './sharedTable';

/**
 * Records `scenes`, and discards the record of every other scene that the multicast overwrites, also
 * on lights that do not respond.
 */
function saveConfirmedScenes(
  { context }: GroupSession,
  { writes, missingSceneNumbers }: SharedTable,
  scenes: readonly LightScene[],
): Promise<void> {
  return saveProgress(context, writes, ({ device, configuration }) => {
    const sceneDigests = { ...getTableRecord(configuration).sceneDigests };
    for (const sceneNumber of missingSceneNumbers) delete sceneDigests[sceneNumber];
    for (const scene of scenes) {
      if (scene.device === device) sceneDigests[scene.sceneNumber] = scene.digest;
    }
    return { sceneDigests };
  });
}

/** Writes `table` to more lights than can respond at once. Each must be verified afterwards. */
export async function writeUnacknowledged(
  session: GroupSession,
  table: SharedTable,
): Promise<void> {
  const { context, signal } = session;
  const { receivers, writes, register, missingSceneNumbers } = table;
  // Settles the writer election before any light changes.
  for (const { meshAddress } of receivers.slice(0, 1)) {
    await context.link.send(meshAddress, SchedulerGet.encode({}), {
      priority: 'background',
      signal,
    });
  }
  await delay(ACKNOWLEDGMENT_TIMEOUT_MS, signal);
  await saveConfirmedScenes(session, table, []);
  try {
    for (const sceneNumber of missingSceneNumbers)
      await multicastScene(session, table, sceneNumber);
  } finally {
    if (missingSceneNumbers.length > 0) await context.restoreStates(receivers);
  }
  for (const { values } of getEntryWrites([], register)) {
    await sendToGroup(session, SchedulerActionSetUnacknowledged.encode(values));
  }
  await saveProgress(context, writes, ({ target }) => ({ multicastDigest: target.setDigest }));
}

/** Returns whether every light of `table` has confirmed every missing scene. */
async function storeScenes(session: GroupSession, table: SharedTable): Promise<boolean> {
  const { receivers, lights, missingSceneNumbers } = table;
  if (missingSceneNumbers.length === 0) return true;
  const confirmedScenes: LightScene[] = [];
  await saveConfirmedScenes(session, table, confirmedScenes);
  try {
    for (const sceneNumber of missingSceneNumbers) {
      const sentScenes = await multicastScene(session, table, sceneNumber);
      const scenes = await confirmScenes(session, sentScenes);
      // The registers are full, or their servers are not subscribed.
      if (scenes.length === 0) break;
      confirmedScenes.push(...scenes);
    }
  } finally {
    // If this rejects, the scenes stay unrecorded, so the write that resumes restores the lights.
    await session.context.restoreStates(receivers);
    await saveConfirmedScenes(session, table, confirmedScenes);
  }
  return confirmedScenes.length === lights.length * missingSceneNumbers.length;
}

/** Writes `table` to lights that all respond. Returns those that have acknowledged every entry. */
export async function writeAcknowledged(
  session: GroupSession,
  table: SharedTable,
): Promise<LightWrite[]> {
  const statuses = await requestFromGroup(
    session,
    table.lights,
    SchedulerGet.encode({}),
    (payload) => SchedulerStatus.decode(payload),
  );
  let lights = [...statuses.keys()];
  // A light that lacks a scene keeps its previous entries until it is written by unicast.
  if (lights.length === 0 || !(await storeScenes(session, { ...table, lights }))) return [];
  for (const { values, isAcknowledgment } of getEntryWrites([], table.register)) {
    const acknowledgments = await requestFromGroup(
      session,
      lights,
      SchedulerActionSet.encode(values),
      (payload) => {
        const status = SchedulerActionStatus.decode(payload);
        return status && isAcknowledgment(status) ? status : null;
      },
    );
    lights = [...acknowledgments.keys()];
  }
  return lights;
}
