import {
  delay,
  MeshError,
  SceneDelete,
  SceneRegisterGet,
  SceneRegisterStatus,
  SceneStatusCode,
  SceneStore,
} from '@eavelight/mesh';

import { type DeviceSession, requestFromDevice } from '../requestFromDevice';
import { readState } from '../stateQuery';
import type { TableWrite } from './deviceTable';
import {
  SET_COMPLETION_MS,
  showScene,
  watchDisplayedStates,
  yieldToCommands,
} from './sceneDisplay';
import { getUnrecordedScenes, type StoredScene } from './storedScenes';

const MAX_STORE_ATTEMPT_COUNT = 3;

/** Scene Store saves the visible state. Returns false if the register is full. */
async function storeScene(
  write: TableWrite,
  { sceneNumber, digest, state }: StoredScene,
): Promise<boolean> {
  const { context, device, signal } = write;
  for (let failureCount = 0; failureCount < MAX_STORE_ATTEMPT_COUNT;) {
    const hasStateChanged = watchDisplayedStates(write, [device]);
    const saturatedLights = await showScene(write, [device], state);
    if (context.status.getHealth(device.id)?.state === 'offline') {
      throw new MeshError(
        'responseTimeout',
        `Device ${device.id} did not acknowledge scene ${sceneNumber}.`,
      );
    }
    await delay(SET_COMPLETION_MS, signal);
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
    const { isStateVisible } = await readState(write, state);
    if (hasStateChanged()) {
      await yieldToCommands(write, [device]);
    } else if (isStateVisible && saturatedLights.length === 0) {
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
  const unrecordedScenes = getUnrecordedScenes(write.record, scenes);
  const missingScenes = scenes.filter(
    (scene) => !storedNumbers.has(scene.sceneNumber) || unrecordedScenes.includes(scene),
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
    if (missingScenes.length > 0) await write.context.restoreStates([write.device]);
  }
}
