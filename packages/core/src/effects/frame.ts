// The frame function. It uses integer arithmetic only, so that firmware can reproduce it exactly
// (docs/vendor-model.md). Worklets are not hoisted: each function must precede its callers.
import type { EffectDefinition } from '@eavelight/api';
import { convertHexToRgb, type Rgb } from '../color';

const FULL_WEIGHT = 256;
const FADE_STEPS_PER_COLOR = 8;
const TWINKLE_STEPS_PER_CYCLE = 6;
const TWINKLE_BASE_WEIGHT = 80;
/** Keeps the shortest strobe period at 340 ms: at most 3 flashes in any second (WCAG 2.3.1). */
const STROBE_PERIOD_OFFSET_MS = 200;
export const WAVE_BLOCKS_PER_COLOR = 4;

/** The time unit of every pattern: 880 ms at `speed` 1 and 70 ms at `speed` 10. */
export function getStepDurationMs(speed: number): number {
  'worklet';
  return 70 + 10 * (10 - speed) ** 2;
}

export function getFadeDurationMs(speed: number): number {
  'worklet';
  return FADE_STEPS_PER_COLOR * getStepDurationMs(speed);
}

export function getStrobePeriodMs(speed: number): number {
  'worklet';
  return STROBE_PERIOD_OFFSET_MS + 2 * getStepDurationMs(speed);
}

function wrapIndex(index: number, length: number): number {
  'worklet';
  return ((index % length) + length) % length;
}

function getPaletteColor(colors: readonly string[], index: number): Rgb {
  'worklet';
  return convertHexToRgb(colors[wrapIndex(index, colors.length)] ?? '#000000');
}

function blendColors(start: Rgb, end: Rgb, endWeight: number): Rgb {
  'worklet';
  const startWeight = FULL_WEIGHT - endWeight;
  return {
    r: (start.r * startWeight + end.r * endWeight) >> 8,
    g: (start.g * startWeight + end.g * endWeight) >> 8,
    b: (start.b * startWeight + end.b * endWeight) >> 8,
  };
}

/** `phase` counts 256ths of a color along the cyclic palette. */
function getGradientColor(colors: readonly string[], phase: number): Rgb {
  'worklet';
  const index = Math.floor(phase / FULL_WEIGHT);
  const weight = wrapIndex(phase, FULL_WEIGHT);
  return blendColors(getPaletteColor(colors, index), getPaletteColor(colors, index + 1), weight);
}

function hashIntegers(first: number, second: number): number {
  'worklet';
  const seed = Math.imul(first + 1, 0x9e3779b1) ^ Math.imul(second + 1, 0x85ebca6b);
  return Math.imul(seed ^ (seed >>> 15), 0xc2b2ae35) >>> 16;
}

/** Each pixel has its own cycle offset, and brightens during half of its cycles. */
function getTwinkleWeight(position: number, stepMs: number, timeMs: number): number {
  'worklet';
  const cycleMs = TWINKLE_STEPS_PER_CYCLE * stepMs;
  const pixelTimeMs = timeMs + hashIntegers(position, 0);
  if (hashIntegers(position, Math.floor(pixelTimeMs / cycleMs)) % 2) return TWINKLE_BASE_WEIGHT;
  const ramp = cycleMs - Math.abs(2 * (pixelTimeMs % cycleMs) - cycleMs);
  return TWINKLE_BASE_WEIGHT + Math.floor(((FULL_WEIGHT - TWINKLE_BASE_WEIGHT) * ramp) / cycleMs);
}

/** The full-brightness color of one of `pixelCount` pixels, `elapsedMs` after `effect` started. */
export function renderPixel(
  effect: EffectDefinition,
  pixelIndex: number,
  pixelCount: number,
  elapsedMs: number,
): Rgb {
  'worklet';
  const { pattern, colors, speed, onPixelCount, offPixelCount } = effect;
  const black = { r: 0, g: 0, b: 0 };
  const timeMs = Math.floor(elapsedMs);
  const stepMs = getStepDurationMs(speed);
  const shift = pattern === 'chase' ? Math.floor(timeMs / stepMs) : 0;
  const position =
    (effect.direction === 'reverse' ? pixelCount - 1 - pixelIndex : pixelIndex) - shift;
  const blockLength = onPixelCount + offPixelCount;
  if (wrapIndex(position, blockLength) >= onPixelCount) return black;
  const blockIndex = Math.floor(position / blockLength);

  switch (pattern) {
    case 'static':
    case 'chase':
      return getPaletteColor(colors, blockIndex);
    case 'fade':
      return getGradientColor(
        colors,
        Math.floor((timeMs * FULL_WEIGHT) / getFadeDurationMs(speed)),
      );
    case 'wave': {
      const distance = blockIndex * FULL_WEIGHT - Math.floor((timeMs * FULL_WEIGHT) / stepMs);
      return getGradientColor(colors, Math.floor(distance / WAVE_BLOCKS_PER_COLOR));
    }
    case 'twinkle': {
      const weight = getTwinkleWeight(position, stepMs, timeMs);
      return blendColors(black, getPaletteColor(colors, blockIndex), weight);
    }
    case 'strobe': {
      const periodMs = getStrobePeriodMs(speed);
      const isLit = timeMs % periodMs < periodMs / 2;
      return isLit ? getPaletteColor(colors, Math.floor(timeMs / periodMs)) : black;
    }
  }
}

export function renderFrame(
  effect: EffectDefinition,
  pixelCount: number,
  elapsedMs: number,
): Rgb[] {
  'worklet';
  return Array.from({ length: pixelCount }, (_, pixelIndex) =>
    renderPixel(effect, pixelIndex, pixelCount, elapsedMs),
  );
}
