import type { CommandTarget, Effect, LightState } from '@eavelight/api';
import { findEffect } from '@eavelight/core';

import { useLightState } from '../../control';
import { useRecords } from '../../sync';

export interface LightPreview {
  state: LightState;
  effect: Effect | null;
}

/** The displayed state of the lights of `target`, with the effect that it names. */
export function useLightPreview(target: CommandTarget): LightPreview {
  const state = useLightState(target);
  const effect = useRecords((records) => findEffect(state.effectId, records.effects));
  return { state, effect };
}
