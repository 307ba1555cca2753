import type { CommandTarget, LightState } from '@eavelight/api';

import { useLightState } from '../../control';
import { type NamedEffect, useStateEffect } from '../effects/unsavedEffects';

export interface LightPreview {
  state: LightState;
  effect: NamedEffect | null;
}

/** The displayed state of the lights of `target`, with the effect that it names. */
export function useLightPreview(target: CommandTarget): LightPreview {
  const state = useLightState(target, 'light');
  const effect = useStateEffect(state);
  return { state, effect };
}
