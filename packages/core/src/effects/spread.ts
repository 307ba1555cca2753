import type { EffectDefinition } from '@eavelight/api';
import { convertHexToRgb, convertKelvinToRgb, type Rgb, WHITE_KELVINS } from '../color';

/** A color whose largest channel is below this value looks unlit. */
const MIN_VISIBLE_CHANNEL = 16;

export function isVisibleColor({ r, g, b }: Rgb): boolean {
  return Math.max(r, g, b) >= MIN_VISIBLE_CHANNEL;
}

/**
 * The steady color of the standard light at `lightIndex` when nothing streams `effect`. It is never
 * dark: unlit palette entries and `offPixelCount` are skipped.
 */
export function getSpreadColor(effect: EffectDefinition, lightIndex: number): Rgb {
  const colors = effect.colors.map(convertHexToRgb).filter(isVisibleColor);
  return colors[lightIndex % colors.length] ?? convertKelvinToRgb(WHITE_KELVINS.soft);
}
