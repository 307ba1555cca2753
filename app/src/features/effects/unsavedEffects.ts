import type { Command, EffectDefinition, LightState, LightStateChange } from '@eavelight/api';
import {
  DEFAULT_LIGHT_STATE,
  findEffect,
  getEffectDefinition,
  getSpreadColor,
  PREVIEW_EFFECT_ID,
  suggestEffectName,
} from '@eavelight/core';
import { isEqual } from 'es-toolkit';
import { create } from 'zustand';

import { useRecords } from '../../sync';

const MAX_UNSAVED_EFFECT_COUNT = 50;

export type NamedEffect = EffectDefinition & { name: string };

/** Shows the `effect` of a `LedRow` or `House` at full brightness. */
export const EFFECT_PREVIEW_STATE: LightState = {
  ...DEFAULT_LIGHT_STATE,
  on: true,
  mode: 'effect',
  effectId: PREVIEW_EFFECT_ID,
};

/** The unsaved effects that this phone has played, newest first. */
const useUnsavedEffectStore = create<{ effects: readonly NamedEffect[] }>(() => ({ effects: [] }));

export function registerUnsavedEffect(effect: EffectDefinition): void {
  const namedEffect = { ...effect, name: suggestEffectName(effect) };
  useUnsavedEffectStore.setState(({ effects }) => ({
    effects: [namedEffect, ...effects].slice(0, MAX_UNSAVED_EFFECT_COUNT),
  }));
}

/** Unsaved effects share one `effectId`, so the state's color identifies the one that it plays. */
function findUnsavedEffect(
  effects: readonly NamedEffect[],
  { effectId, r, g, b }: LightStateChange,
): NamedEffect | null {
  if (effectId !== PREVIEW_EFFECT_ID) return null;
  return effects.find((effect) => isEqual(getSpreadColor(effect, 0), { r, g, b })) ?? null;
}

/** The saved or unsaved effect that `state` plays. */
export function useStateEffect(state: LightState): NamedEffect | null {
  const savedEffect = useRecords(({ effects }) => findEffect(state.effectId, effects));
  const unsavedEffect = useUnsavedEffectStore(({ effects }) => findUnsavedEffect(effects, state));
  return savedEffect ?? unsavedEffect;
}

/** Adds `previewEffect` to the captured `commands` that restore an unsaved effect. */
export function attachUnsavedEffects(commands: readonly Command[]): Command[] {
  const { effects } = useUnsavedEffectStore.getState();
  return commands.map((command) => {
    const effect = command.kind === 'setState' && findUnsavedEffect(effects, command.change);
    return effect ? { ...command, previewEffect: getEffectDefinition(effect) } : command;
  });
}
