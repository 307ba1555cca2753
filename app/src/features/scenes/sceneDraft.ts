import type { EffectDefinition, LightState } from '@eavelight/api';
import { getWhiteName, PREVIEW_EFFECT_ID } from '@eavelight/core';

import { i18n } from '../../i18n';
import type { LightPreview } from '../groups/useLightPreview';

/** A scene that has not been saved. */
export interface SceneDraft {
  groupId: string;
  name: string;
  state: LightState;
  /** A randomized effect, which is created in the same edit as the scene and played by it. */
  unsavedEffect?: EffectDefinition;
}

/** A draft of what the group shows, or would show if it were on. */
export function createSceneDraft(
  groupId: string,
  { state: displayedState, effect }: LightPreview,
): SceneDraft {
  const state = { ...displayedState, on: true };
  if (state.mode === 'white')
    return { groupId, state, name: i18n.t(`white.names.${getWhiteName(state.kelvin)}`) };
  if (state.mode === 'color' || !effect) {
    return {
      groupId,
      state: { ...state, mode: 'color', effectId: null },
      name: i18n.t('scenes:defaultColorName'),
    };
  }
  const unsavedEffect = state.effectId === PREVIEW_EFFECT_ID ? effect : undefined;
  return { groupId, state, name: effect.name, unsavedEffect };
}
