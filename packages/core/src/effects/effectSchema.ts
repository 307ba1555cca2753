import type { EffectDefinition } from '@eavelight/api';
import { z } from 'zod';

export const EFFECT_PATTERNS = ['static', 'fade', 'chase', 'twinkle', 'strobe', 'wave'] as const;

export const EFFECT_LIMITS = {
  colorCount: { min: 2, max: 16 },
  speed: { min: 1, max: 10 },
  onPixelCount: { min: 1, max: 16 },
  offPixelCount: { min: 0, max: 15 },
} as const;

function createIntegerSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

export const effectDefinitionSchema = z.object({
  pattern: z.enum(EFFECT_PATTERNS),
  colors: z
    .array(z.string().regex(/^#[0-9a-f]{6}$/i))
    .min(EFFECT_LIMITS.colorCount.min)
    .max(EFFECT_LIMITS.colorCount.max),
  speed: createIntegerSchema(EFFECT_LIMITS.speed),
  direction: z.enum(['forward', 'reverse']),
  onPixelCount: createIntegerSchema(EFFECT_LIMITS.onPixelCount),
  offPixelCount: createIntegerSchema(EFFECT_LIMITS.offPixelCount),
}) satisfies z.ZodType<EffectDefinition>;

/** Copies only the definition fields of an effect record or of form values. */
export function getEffectDefinition(effect: EffectDefinition): EffectDefinition {
  const { pattern, colors, speed, direction, onPixelCount, offPixelCount } = effect;
  return { pattern, colors, speed, direction, onPixelCount, offPixelCount };
}
