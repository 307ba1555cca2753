import type { Effect, EffectWrite } from '@eavelight/api';
import { planEffectCopy } from '@eavelight/core';

import { api, createId } from '../../data';

interface EffectCopies {
  /** The ID of each effect in the destination network. */
  effectIds: string[];
  createdCount: number;
}

/** Saves, in one request, those of `effects` that the network does not have. */
export async function copyEffects(
  effects: readonly Effect[],
  networkId: string,
): Promise<EffectCopies> {
  const { effects: existingEffects } = await api.listEffects(networkId);
  const createdEffects: EffectWrite[] = [];
  const effectIds = effects.map((effect) => {
    const { effectId, newEffects } = planEffectCopy(
      effect,
      [...existingEffects, ...createdEffects],
      { createId, now: Date.now() },
    );
    createdEffects.push(...newEffects);
    return effectId;
  });
  if (createdEffects.length > 0) await api.saveEffects(networkId, { effects: createdEffects });
  return { effectIds, createdCount: createdEffects.length };
}

/** Returns a function that gives the ID of `effect` in a network, copying it there on first use. */
export function createEffectResolver(effect: Effect): (networkId: string) => Promise<string> {
  const effectIdsByNetworkId = new Map([[effect.networkId, effect.id]]);
  return async (networkId) => {
    if (effect.networkId === null) return effect.id;
    const effectId =
      effectIdsByNetworkId.get(networkId) ?? (await copyEffects([effect], networkId)).effectIds[0]!;
    effectIdsByNetworkId.set(networkId, effectId);
    return effectId;
  };
}
