import type { Device, LightState } from '@eavelight/api';
import { computeDigest, getAppearanceKey } from '@eavelight/core';
import {
  delay,
  GenericLevelGet,
  GenericLevelStatus,
  GenericOnOffGet,
  GenericOnOffStatus,
  LightCtlGet,
  LightCtlStatus,
  LightHslGet,
  LightHslStatus,
  LightLightnessGet,
  LightLightnessStatus,
  type MessageType,
  SceneDelete,
  SceneRegisterGet,
  SceneRegisterStatus,
  SceneStatusCode,
  SceneStore,
  throwIfAborted,
  MeshError,
} from '@eavelight/mesh';

import { isFan } from '../../commands/addressing';
import {
  createFanSpeedMessage,
  createLightMessages,
  createPowerMessage,
  hasColor,
  hasTemperature,
  isDimmable,
} from '../../commands/stateMessages';
import { type DeviceSession, requestFromDevice } from '../requestFromDevice';
import type { TableWrite } from './deviceTable';

export interface StoredScene {
  sceneNumber: number;
  digest: string;
  state: LightState;
}

const MAX_SCENE_NUMBER = 0xffff;
const MAX_STORE_ATTEMPT_COUNT = 3;
/** A light acknowledges a Set before its `delay` field has elapsed, and only then changes. */
const SET_COMPLETION_MS = 100;
const COMMAND_PAUSE_MS = 5_000;

/**
 * Returns the scene for each of `states`. Numbers derive from the state, so an entry means the same
 * to every controller, and a new state does not overwrite a scene that old entries still recall.
 */
export function numberScenes(states: readonly LightState[]): StoredScene[] {
  const scenesByNumber = new Map<number, StoredScene>();
  return states.map((state) => {
    const digest = computeDigest(getAppearanceKey({ state, effect: null }));
    for (let hash = parseInt(digest, 16); ; hash++) {
      const sceneNumber = 1 + (hash % MAX_SCENE_NUMBER);
      const scene = scenesByNumber.get(sceneNumber) ?? { sceneNumber, digest, state };
      scenesByNumber.set(sceneNumber, scene);
      if (scene.digest === digest) return scene;
    }
  });
}

/** The Get and the Status of the model through which `device` shows `state`. */
function selectStateMessages(
  device: Device,
  state: LightState,
): [MessageType<object>, MessageType<object>] {
  if (isFan(device)) return [GenericLevelGet, GenericLevelStatus];
  if (!isDimmable(device)) return [GenericOnOffGet, GenericOnOffStatus];
  if (state.mode === 'white' && hasTemperature(device)) return [LightCtlGet, LightCtlStatus];
  return hasColor(device)
    ? [LightHslGet, LightHslStatus]
    : [LightLightnessGet, LightLightnessStatus];
}

async function checkVisibleState(
  { context, device, signal }: DeviceSession,
  state: LightState,
): Promise<boolean> {
  const transaction = { tid: 0, transitionTime: 0, delay: 0 };
  const messages = isDimmable(device)
    ? createLightMessages(state, () => transaction)
    : [
        isFan(device)
          ? createFanSpeedMessage(state.fanSpeed, transaction)
          : createPowerMessage(true, transaction),
      ];
  const [getType, statusType] = selectStateMessages(device, state);
  const status = await context.link.request(
    device.meshAddress,
    getType.encode({}),
    (payload) => statusType.decode(payload) && payload,
    { priority: 'background', signal },
  );
  return messages.some(({ isAcknowledgment }) => isAcknowledgment(status));
}

async function showScene(
  { context, device, signal }: TableWrite,
  state: LightState,
): Promise<void> {
  throwIfAborted(signal);
  // A scene holds color and temperature but no mode, so a white one must not keep an old color.
  if (state.mode === 'white' && hasColor(device) && hasTemperature(device)) {
    await context.sendState([device], { ...state, mode: 'color', r: 255, g: 255, b: 255 });
  }
  await context.sendState([device], state);
}

/** Shows the user's commands, and resolves once they pause. */
async function yieldToCommands({ context, device, signal }: TableWrite): Promise<void> {
  await context.restoreState(device);
  for (;;) {
    const displayed = context.status.getDisplayedState(device.id);
    await delay(COMMAND_PAUSE_MS, signal);
    if (displayed === context.status.getDisplayedState(device.id)) return;
  }
}

/** Scene Store saves the visible state. Returns false if the register is full. */
async function storeScene(
  write: TableWrite,
  { sceneNumber, digest, state }: StoredScene,
): Promise<boolean> {
  const { context, device } = write;
  for (let failureCount = 0; failureCount < MAX_STORE_ATTEMPT_COUNT;) {
    const displayed = context.status.getDisplayedState(device.id);
    await showScene(write, state);
    if (context.status.getHealth(device.id)?.state === 'offline') {
      throw new MeshError(
        'responseTimeout',
        `Device ${device.id} did not acknowledge scene ${sceneNumber}.`,
      );
    }
    await delay(SET_COMPLETION_MS, write.signal);
    delete write.sceneDigests[sceneNumber];
    const { status } = await requestFromDevice(
      write,
      SceneStore.encode({ sceneNumber }),
      SceneRegisterStatus,
      (response) =>
        response.status === SceneStatusCode.registerFull || response.scenes.includes(sceneNumber),
    );
    if (status === SceneStatusCode.registerFull) return false;
    // A command or one of the light's own entries may have changed the state before the Store.
    const isIntact = await checkVisibleState(write, state);
    if (displayed !== context.status.getDisplayedState(device.id)) {
      await yieldToCommands(write);
    } else if (isIntact) {
      write.sceneDigests[sceneNumber] = digest;
      return true;
    } else {
      failureCount++;
    }
  }
  throw new Error(`Device ${device.id} did not keep the state of scene ${sceneNumber}`);
}

export async function deleteScenes(
  session: DeviceSession,
  sceneNumbers: readonly number[],
): Promise<void> {
  for (const sceneNumber of sceneNumbers) {
    await requestFromDevice(
      session,
      SceneDelete.encode({ sceneNumber }),
      SceneRegisterStatus,
      ({ scenes }) => !scenes.includes(sceneNumber),
    );
  }
}

/**
 * Stores the scenes that the light lacks. Returns the numbers to delete once no entry recalls them,
 * or the register's capacity if `scenes` exceeds it.
 */
export async function storeMissingScenes(
  write: TableWrite,
  scenes: readonly StoredScene[],
): Promise<{ obsoleteNumbers: number[] } | { sceneCapacity: number }> {
  const { scenes: presentNumbers } = await requestFromDevice(
    write,
    SceneRegisterGet.encode({}),
    SceneRegisterStatus,
  );
  const storedNumbers = new Set(
    scenes
      .map(({ sceneNumber }) => sceneNumber)
      .filter((sceneNumber) => presentNumbers.includes(sceneNumber)),
  );
  const obsoleteNumbers = presentNumbers.filter((sceneNumber) => !storedNumbers.has(sceneNumber));
  const missingScenes = scenes.filter(
    ({ sceneNumber, digest }) =>
      !storedNumbers.has(sceneNumber) || write.record.sceneDigests[sceneNumber] !== digest,
  );
  try {
    for (const scene of missingScenes) {
      while (!(await storeScene(write, scene))) {
        if (obsoleteNumbers.length === 0) return { sceneCapacity: storedNumbers.size };
        await deleteScenes(write, obsoleteNumbers.splice(0));
      }
      storedNumbers.add(scene.sceneNumber);
    }
    return { obsoleteNumbers };
  } finally {
    if (missingScenes.length > 0) await write.context.restoreState(write.device);
  }
}
