import type { Device } from '@eavelight/api';
import { delay, SceneGet, SceneStatus, SceneStoreUnacknowledged } from '@eavelight/mesh';

import { runConcurrently } from '../../async';
import { createStateQuery } from '../stateQuery';
import {
  SET_COMPLETION_MS,
  showScene,
  watchDisplayedStates,
  yieldToCommands,
} from '../tables/sceneDisplay';
import type { StoredScene } from '../tables/storedScenes';
import {
  type GroupSession,
  requestFromGroup,
  sendToGroup,
  UNICAST_CONCURRENCY,
} from './groupSession';
import type { LightWrite, SharedTable } from './sharedTable';

const BUDGET_POLL_INTERVAL_MS = 100;

/** One light's state of a scene number that several lights store. */
export type LightScene = StoredScene & Pick<LightWrite, 'device'>;

export function getLightScenes(lights: readonly LightWrite[], sceneNumber: number): LightScene[] {
  return lights.flatMap(({ device, missingScenes }) =>
    missingScenes
      .filter((scene) => scene.sceneNumber === sceneNumber)
      .map((scene) => ({ ...scene, device })),
  );
}

/** False for an effect, whose palette is spread over the lights. */
export function isUniformScene(scenes: readonly LightScene[]): boolean {
  return scenes.every(({ digest }) => digest === scenes[0]?.digest);
}

/** Sets have a command's priority, so a burst of them would delay the user's next command. */
async function waitForBackgroundBudget({ context, signal }: GroupSession): Promise<void> {
  while (context.link.getLimiter()?.getRemainingBudget('background') === 0) {
    await delay(BUDGET_POLL_INTERVAL_MS, signal);
  }
}

/**
 * Shows each light its state of a scene, and multicasts Scene Store. A command makes it start again.
 * Returns the scenes that `confirmScenes` can verify.
 */
export async function multicastScene(
  session: GroupSession,
  { receivers, lights }: Pick<SharedTable, 'receivers' | 'lights'>,
  sceneNumber: number,
): Promise<LightScene[]> {
  const scenes = getLightScenes(lights, sceneNumber);
  const partitions = isUniformScene(scenes)
    ? scenes.slice(0, 1).map(({ state }) => ({ state, devices: receivers }))
    : scenes.map(({ state, device }) => ({ state, devices: [device] }));
  for (;;) {
    const hasStateChanged = watchDisplayedStates(session, receivers);
    const saturatedLights: Device[] = [];
    await runConcurrently(partitions, UNICAST_CONCURRENCY, async ({ state, devices }) => {
      await waitForBackgroundBudget(session);
      if (!hasStateChanged()) saturatedLights.push(...(await showScene(session, devices, state)));
    });
    await delay(SET_COMPLETION_MS, session.signal);
    if (!hasStateChanged())
      await sendToGroup(session, SceneStoreUnacknowledged.encode({ sceneNumber }));
    if (!hasStateChanged()) return scenes.filter(({ device }) => !saturatedLights.includes(device));
    await yieldToCommands(session, receivers);
  }
}

/** Right after `multicastScene`, returns those of `sentScenes` that their lights have stored. */
export async function confirmScenes(
  session: GroupSession,
  sentScenes: readonly LightScene[],
): Promise<LightScene[]> {
  // A light that acknowledged no retry of a Set is offline, and may have stored another state.
  const scenes = sentScenes.filter(
    ({ device }) => session.context.status.getHealth(device.id)?.state !== 'offline',
  );
  const [firstScene] = scenes;
  if (!firstScene) return [];
  const states = await requestFromGroup(
    session,
    scenes,
    createStateQuery(firstScene.device, firstScene.state).payload,
    (payload, { device, state }) => createStateQuery(device, state).decodeResponse(payload),
  );
  // A change of state resets the current scene, so the state that was read is the stored one.
  const statuses = await requestFromGroup(session, scenes, SceneGet.encode({}), (payload) =>
    SceneStatus.decode(payload),
  );
  return scenes.filter(
    (scene) =>
      states.get(scene)?.isStateVisible && statuses.get(scene)?.currentScene === scene.sceneNumber,
  );
}
