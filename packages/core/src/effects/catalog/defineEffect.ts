import type { Effect, EffectDefinition, EffectPattern } from '@eavelight/api';

const BUILT_IN_EFFECT_ID_PREFIX = 'builtin-';

type EffectOptions = Partial<Omit<EffectDefinition, 'pattern' | 'colors'>>;

/** Scenes and schedules store the ID that is built from `key`, so a key must never change. */
export function defineEffect(
  key: string,
  name: string,
  pattern: EffectPattern,
  colors: string[],
  options: EffectOptions = {},
): Effect {
  return {
    id: `${BUILT_IN_EFFECT_ID_PREFIX}${key}`,
    networkId: null,
    name,
    pattern,
    colors,
    speed: 5,
    direction: 'forward',
    onPixelCount: 1,
    offPixelCount: 0,
    version: 1,
    updatedAt: '2027-01-01T00:00:00Z',
    ...options,
  };
}
