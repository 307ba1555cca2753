import type { EffectDefinition, LightState } from '@eavelight/api';
import { getSpreadColor } from './keyframes';

/** The `effectId` of a command that carries a `previewEffect`. No record has it. */
export const PREVIEW_EFFECT_ID = 'builtin-preview';

export type EffectChange = Omit<LightState, 'brightness' | 'kelvin' | 'fanSpeed'>;

/** The change that plays `effect`. Its color is displayed wherever `effectId` cannot be resolved. */
export function createEffectChange(effectId: string, effect: EffectDefinition): EffectChange {
  return { on: true, mode: 'effect', effectId, ...getSpreadColor(effect, 0) };
}
