import type { Rgb } from './rgb';

export const MIN_KELVIN = 1800;
export const MAX_KELVIN = 6800;
export const KELVIN_STEP = 100;

export type WhiteName = 'candlelight' | 'warm' | 'soft' | 'neutral' | 'daylight' | 'cool';

export const WHITE_KELVINS: Readonly<Record<WhiteName, number>> = {
  candlelight: 1800,
  warm: 2400,
  soft: 2700,
  neutral: 4000,
  daylight: 5000,
  cool: 6500,
};

/** Rounds to `KELVIN_STEP` within `MIN_KELVIN` and `MAX_KELVIN`. */
export function clampKelvin(kelvin: number): number {
  'worklet';
  return Math.min(MAX_KELVIN, Math.max(MIN_KELVIN, Math.round(kelvin / KELVIN_STEP) * KELVIN_STEP));
}

export function getWhiteName(kelvin: number): WhiteName {
  if (kelvin < 2200) return 'candlelight';
  if (kelvin < 2700) return 'warm';
  if (kelvin < 3500) return 'soft';
  if (kelvin < 4600) return 'neutral';
  return kelvin < 5800 ? 'daylight' : 'cool';
}

/**
 * The color that represents `kelvin` on a screen. It is paler than black-body radiation, because
 * the eye adapts to a real lamp and not to a swatch.
 */
export function convertKelvinToRgb(kelvin: number): Rgb {
  'worklet';
  const warmth = (MAX_KELVIN - clampKelvin(kelvin)) / (MAX_KELVIN - MIN_KELVIN);
  return {
    r: Math.round(Math.min(255, 220 + 120 * warmth)),
    g: Math.round(Math.min(232 + 60 * warmth, 250 - 100 * warmth ** 3)),
    b: Math.round(255 - 210 * warmth ** 2.4),
  };
}
