import type { Effect, EffectWrite } from '@eavelight/api';

import { getEffectDefinition } from './effectSchema';

export interface CopyOptions {
  createId: () => string;
  /** `Date.now()` in milliseconds. */
  now: number;
}

function getDefinitionKey(effect: EffectWrite): string {
  return JSON.stringify(getEffectDefinition(effect));
}

/**
 * The ID by which a network with `destinationEffects` can name `effect`, and the record that it
 * must save first, if any. An effect with the same name and definition is reused.
 */
export function planEffectCopy(
  effect: Effect,
  destinationEffects: readonly EffectWrite[],
  { createId, now }: CopyOptions,
): { effectId: string; newEffects: EffectWrite[] } {
  const isBuiltIn = effect.networkId === null;
  const existing = isBuiltIn
    ? effect
    : (destinationEffects.find(({ id }) => id === effect.id) ??
      destinationEffects.find(
        (other) =>
          other.name === effect.name && getDefinitionKey(other) === getDefinitionKey(effect),
      ));
  if (existing) return { effectId: existing.id, newEffects: [] };
  const copy = {
    ...getEffectDefinition(effect),
    id: createId(),
    name: effect.name,
    version: 1,
    updatedAt: new Date(now).toISOString(),
  };
  return { effectId: copy.id, newEffects: [copy] };
}
