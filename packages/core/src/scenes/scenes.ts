import type { LightState, Scene, SceneCreate } from '@eavelight/api';

import { convertKelvinToRgb, WHITE_KELVINS } from '../color';
import { haveSameColors } from '../records/lightState';
import { LIMITS } from '../records/limits';

export const MAX_SCENES_PER_GROUP = LIMITS.scenesPerGroup;

const WARM_WHITE_STATE: LightState = {
  on: true,
  brightness: 80,
  mode: 'white',
  ...convertKelvinToRgb(WHITE_KELVINS.warm),
  kelvin: WHITE_KELVINS.warm,
  effectId: null,
  fanSpeed: 50,
};

const PRELOADED_SCENES: readonly Pick<Scene, 'name' | 'state'>[] = [
  { name: 'Warm White', state: WARM_WHITE_STATE },
  { name: 'Aurora', state: { ...WARM_WHITE_STATE, mode: 'effect', effectId: 'builtin-aurora' } },
  {
    name: 'Candy Cane',
    state: { ...WARM_WHITE_STATE, mode: 'effect', effectId: 'builtin-candy-cane' },
  },
];

/** The scenes of a new group or zone. They count toward `MAX_SCENES_PER_GROUP`. */
export function createPreloadedScenes(createId: () => string): SceneCreate[] {
  return PRELOADED_SCENES.map((scene) => ({
    ...scene,
    id: createId(),
    builtIn: true,
    randomized: false,
  }));
}

/** The scenes of `groupId`, in display order. */
export function getGroupScenes(scenes: Readonly<Record<string, Scene>>, groupId: string): Scene[] {
  return Object.values(scenes)
    .filter((scene) => scene.groupId === groupId)
    .sort((first, second) => first.order - second.order);
}

/** The scene that `state` shows. A dimmed scene stays active unless another one matches exactly. */
export function findActiveScene(groupScenes: readonly Scene[], state: LightState): Scene | null {
  const candidates = groupScenes.filter((scene) => haveSameColors(scene.state, state));
  const sameBrightness = candidates.filter((scene) => scene.state.brightness === state.brightness);
  const exactMatch = sameBrightness.find((scene) => scene.state.fanSpeed === state.fanSpeed);
  return exactMatch ?? sameBrightness[0] ?? candidates[0] ?? null;
}
