import type { EffectWrite, LightState, RecordsDraft } from '@eavelight/api';
import { convertHexToRgb } from '@eavelight/core';

import { updateSchedule } from './scheduleEdits';

/** The higher version wins, and among equal versions the later `updatedAt`. */
export function isEffectNewer(effect: EffectWrite, other: EffectWrite): boolean {
  if (effect.version !== other.version) return effect.version > other.version;
  return Date.parse(effect.updatedAt) > Date.parse(other.updatedAt);
}

export function saveEffect(draft: RecordsDraft, effect: EffectWrite): void {
  const current = draft.records.effects[effect.id];
  if (current && !isEffectNewer(effect, current)) return;
  draft.saveRecord('effects', { ...effect, networkId: draft.networkId });
}

/** Scenes and schedules that play the effect keep its first color. */
export function deleteEffect(draft: RecordsDraft, effectId: string): void {
  const firstColor = draft.records.effects[effectId]?.colors[0];
  if (!firstColor) return;
  const replaceEffect = (state: LightState): LightState => ({
    ...state,
    ...convertHexToRgb(firstColor),
    mode: 'color',
    effectId: null,
  });
  for (const { id, state } of Object.values(draft.records.scenes)) {
    if (state.effectId !== effectId) continue;
    draft.updateRecord('scenes', id, { state: replaceEffect(state) });
  }
  for (const { id, action } of Object.values(draft.records.schedules)) {
    if ('sceneId' in action || action.effectId !== effectId) continue;
    updateSchedule(draft, id, { action: replaceEffect(action) });
  }
  draft.deleteRecord('effects', effectId);
}
