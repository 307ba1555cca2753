import type { EffectDefinition } from '@eavelight/api';
import {
  convertHexToRgb,
  convertKelvinToRgb,
  formatHexColor,
  type Rgb,
  scaleRgb,
  WHITE_KELVINS,
} from '../color';
import {
  getFadeDurationMs,
  getStepDurationMs,
  getStrobePeriodMs,
  renderPixel,
  WAVE_BLOCKS_PER_COLOR,
} from './frame';

/** A color whose largest channel is below this value looks unlit. */
const MIN_VISIBLE_CHANNEL = 16;
/** A strobe dims between flashes, so that a lost connection cannot leave the lights off. */
const STROBE_LOW_FACTOR = 0.15;
const TWINKLE_STEPS_PER_KEYFRAME = 2;

export interface KeyframeTiming {
  /** The time between keyframes when the PDU budget does not limit it. */
  intervalMs: number;
  /** Whether every light has the same color, so that one group message carries a keyframe. */
  isUnison: boolean;
  /** Whether lights transition to a keyframe over the whole interval. */
  isGradual: boolean;
}

export function isVisibleColor(hex: string): boolean {
  const { r, g, b } = convertHexToRgb(hex);
  return Math.max(r, g, b) >= MIN_VISIBLE_CHANNEL;
}

/** On standard lights, each light is one pixel and none is dark. */
function adaptToStandardLights(effect: EffectDefinition): EffectDefinition {
  const colors = effect.colors.filter(isVisibleColor);
  if (colors.length === 0) colors.push(formatHexColor(convertKelvinToRgb(WHITE_KELVINS.soft)));
  // The lights' own transitions turn a chase into a wave.
  const pattern = effect.pattern === 'wave' ? 'chase' : effect.pattern;
  return { ...effect, pattern, colors, onPixelCount: 1, offPixelCount: 0 };
}

/** The steady color of the standard light at `lightIndex` when nothing streams `effect`. */
export function getSpreadColor(effect: EffectDefinition, lightIndex: number): Rgb {
  const spread = adaptToStandardLights({ ...effect, pattern: 'static', direction: 'forward' });
  return renderPixel(spread, lightIndex, lightIndex + 1, 0);
}

export function getKeyframeTiming(effect: EffectDefinition): KeyframeTiming {
  const { pattern, speed, onPixelCount, offPixelCount } = effect;
  const stepMs = getStepDurationMs(speed);
  switch (pattern) {
    case 'fade':
      return { intervalMs: getFadeDurationMs(speed), isUnison: true, isGradual: true };
    case 'strobe':
      return { intervalMs: getStrobePeriodMs(speed) / 2, isUnison: true, isGradual: false };
    case 'wave':
      return { intervalMs: WAVE_BLOCKS_PER_COLOR * stepMs, isUnison: false, isGradual: true };
    case 'twinkle':
      return { intervalMs: TWINKLE_STEPS_PER_KEYFRAME * stepMs, isUnison: false, isGradual: true };
    case 'static':
    case 'chase':
      return {
        intervalMs: (onPixelCount + offPixelCount) * stepMs,
        isUnison: false,
        isGradual: false,
      };
  }
}

/** Samples the frame function for one of `lightCount` standard lights. The result is never dark. */
export function getKeyframeColor(
  effect: EffectDefinition,
  lightIndex: number,
  lightCount: number,
  keyframeIndex: number,
): Rgb {
  if (effect.pattern === 'strobe' && keyframeIndex % 2 === 1) {
    return scaleRgb(
      getKeyframeColor(effect, lightIndex, lightCount, keyframeIndex - 1),
      STROBE_LOW_FACTOR,
    );
  }
  const adaptedEffect = adaptToStandardLights(effect);
  const elapsedMs = keyframeIndex * getKeyframeTiming(adaptedEffect).intervalMs;
  return renderPixel(adaptedEffect, lightIndex, lightCount, elapsedMs);
}
