import type { Effect, LightStateChange, NetworkRecords } from '@eavelight/api';
import {
  BUILT_IN_EFFECTS,
  createEffectChange,
  memoizeByIdentity,
  PREVIEW_EFFECT_ID,
} from '@eavelight/core';

import { EffectPlay, EffectPlayUnacknowledged, getEffectChecksum } from '../vendor';

const getRecordChecksum = memoizeByIdentity((effect: Effect) => getEffectChecksum(effect));

/** The change that an Effect Play makes, or null for any other `payload`. */
export function getObservedChange(
  payload: Uint8Array,
  customEffects: NetworkRecords['effects'],
): LightStateChange | null {
  const play = EffectPlay.decode(payload) ?? EffectPlayUnacknowledged.decode(payload);
  if (!play) return null;
  const { checksum, brightness } = play;
  const effect = [...BUILT_IN_EFFECTS, ...Object.values(customEffects)].find(
    (candidate) => getRecordChecksum(candidate) === checksum,
  );
  if (!effect) return { on: true, mode: 'effect', effectId: PREVIEW_EFFECT_ID, brightness };
  return { ...createEffectChange(effect.id, effect), brightness };
}
