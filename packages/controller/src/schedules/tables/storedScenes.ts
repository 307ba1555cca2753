import type { LightState } from '@eavelight/api';
import { computeDigest, getAppearanceKey, type ResolvedSchedule } from '@eavelight/core';

import type { TableRecord } from './tableRecord';

/** No light stores this scene, so an entry that recalls it has no effect. */
export const UNUSED_SCENE_NUMBER = 0xffff;

export interface StoredScene {
  sceneNumber: number;
  /** Identifies `state`. */
  digest: string;
  state: LightState;
}

/**
 * Returns the scene for each of `actions`. Numbers derive from the state, so an entry means the same
 * to every controller, and a new state does not overwrite a scene that old entries still recall. An
 * effect's number derives from its palette, so that lights with different colors share entries.
 */
export function numberScenes(
  actions: readonly Pick<ResolvedSchedule, 'state' | 'effect'>[],
): StoredScene[] {
  const scenesByNumber = new Map<number, StoredScene>();
  return actions.map(({ state, effect }) => {
    const digest = computeDigest(getAppearanceKey({ state, effect: null }));
    const numberDigest = effect ? computeDigest([effect.colors, state.brightness]) : digest;
    for (let hash = parseInt(numberDigest, 16); ; hash++) {
      const sceneNumber = 1 + (hash % (UNUSED_SCENE_NUMBER - 1));
      const scene = scenesByNumber.get(sceneNumber) ?? { sceneNumber, digest, state };
      scenesByNumber.set(sceneNumber, scene);
      if (scene.digest === digest) return scene;
    }
  });
}

/** Those of `scenes` whose state the light has not acknowledged. */
export function getUnrecordedScenes(
  { sceneDigests }: TableRecord,
  scenes: readonly StoredScene[],
): StoredScene[] {
  return scenes.filter(({ sceneNumber, digest }) => sceneDigests[sceneNumber] !== digest);
}
