import type { EffectDefinition, LightState } from '@eavelight/api';
import { convertKelvinToRgb, formatHexColor, type Rgb, scaleRgb } from '../color';
import { renderFrame } from './frame';

function getSolidColor({ mode, kelvin, r, g, b }: LightState): Rgb {
  'worklet';
  return mode === 'white' ? convertKelvinToRgb(kelvin) : { r, g, b };
}

/**
 * The pixels that `state` shows, including power and brightness. `effect` is the definition for
 * `state.effectId`; when it is null, an effect state shows its `r`, `g` and `b`.
 */
export function renderLightState(
  state: LightState,
  effect: EffectDefinition | null,
  pixelCount: number,
  elapsedMs: number,
): Rgb[] {
  'worklet';
  const factor = state.on ? state.brightness / 100 : 0;
  const pixels =
    state.mode === 'effect' && effect
      ? renderFrame(effect, pixelCount, elapsedMs)
      : new Array<Rgb>(pixelCount).fill(getSolidColor(state));
  return pixels.map((pixel) => scaleRgb(pixel, factor));
}

/** At least two `#rrggbb` gradient stops for `state`, ignoring power and brightness. */
export function getLightStatePalette(state: LightState, effect: EffectDefinition | null): string[] {
  if (state.mode === 'effect' && effect) return effect.colors;
  const color = formatHexColor(getSolidColor(state));
  return [color, color];
}

export function isLightStateAnimated(state: LightState, effect: EffectDefinition | null): boolean {
  return state.on && state.mode === 'effect' && effect !== null && effect.pattern !== 'static';
}
