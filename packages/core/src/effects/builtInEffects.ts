import type { Effect } from '@eavelight/api';
import { AWARENESS_EFFECTS } from './catalog/awareness';
import { CELEBRATION_EFFECTS } from './catalog/celebrations';
import { EVERYDAY_EFFECTS } from './catalog/everyday';
import { GAME_DAY_EFFECTS } from './catalog/gameDay';
import { HOLIDAY_EFFECTS } from './catalog/holidays';
import { SEASON_EFFECTS } from './catalog/seasons';

export type EffectSectionId =
  'everyday' | 'holidays' | 'seasons' | 'celebrations' | 'awareness' | 'gameDay';

export interface EffectSection {
  id: EffectSectionId;
  effects: readonly Effect[];
}

export const BUILT_IN_EFFECT_SECTIONS: readonly EffectSection[] = [
  { id: 'everyday', effects: EVERYDAY_EFFECTS },
  { id: 'holidays', effects: HOLIDAY_EFFECTS },
  { id: 'seasons', effects: SEASON_EFFECTS },
  { id: 'celebrations', effects: CELEBRATION_EFFECTS },
  { id: 'awareness', effects: AWARENESS_EFFECTS },
  { id: 'gameDay', effects: GAME_DAY_EFFECTS },
];

export const BUILT_IN_EFFECTS: readonly Effect[] = BUILT_IN_EFFECT_SECTIONS.flatMap(
  (section) => section.effects,
);

const BUILT_IN_EFFECTS_BY_ID = new Map(BUILT_IN_EFFECTS.map((effect) => [effect.id, effect]));

/** Looks up a built-in or custom effect. Returns null for a null or unknown `effectId`. */
export function findEffect(
  effectId: string | null,
  customEffects: Readonly<Record<string, Effect>>,
): Effect | null {
  if (effectId === null) return null;
  return BUILT_IN_EFFECTS_BY_ID.get(effectId) ?? customEffects[effectId] ?? null;
}
