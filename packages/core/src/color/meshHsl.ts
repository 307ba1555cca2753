import { convertHsvToRgb, convertRgbToHsv } from './hsv';
import type { Rgb } from './rgb';

const MAX_MESH_VALUE = 0xffff;

/** The 16-bit fields of the Light HSL state. Lightness `0xffff` is white for every hue. */
export interface MeshHsl {
  lightness: number;
  hue: number;
  saturation: number;
}

/**
 * `brightness` (1 to 100) scales the channels before the conversion. Scaling HSL lightness instead
 * would saturate pastel colors.
 */
export function convertRgbToMeshHsl(color: Rgb, brightness = 100): MeshHsl {
  const hsv = convertRgbToHsv(color);
  const value = (hsv.value * brightness) / 100;
  const lightness = value * (1 - hsv.saturation / 2);
  const range = Math.min(lightness, 1 - lightness);
  return {
    lightness: Math.round(lightness * MAX_MESH_VALUE),
    hue: Math.round((hsv.hue / 360) * MAX_MESH_VALUE),
    saturation: range === 0 ? 0 : Math.round(((value - lightness) / range) * MAX_MESH_VALUE),
  };
}

/** Returns the emitted color, which includes the brightness. */
export function convertMeshHslToRgb(hsl: MeshHsl): Rgb {
  const lightness = hsl.lightness / MAX_MESH_VALUE;
  const value = lightness + (hsl.saturation / MAX_MESH_VALUE) * Math.min(lightness, 1 - lightness);
  return convertHsvToRgb({
    hue: (hsl.hue / MAX_MESH_VALUE) * 360,
    saturation: value === 0 ? 0 : 2 * (1 - lightness / value),
    value,
  });
}

/** Converts `brightness` (1 to 100) for Light CTL Set and Light Lightness Set. */
export function convertBrightnessToLightness(brightness: number): number {
  return Math.round((brightness / 100) * MAX_MESH_VALUE);
}

export function convertLightnessToBrightness(lightness: number): number {
  return Math.round((lightness / MAX_MESH_VALUE) * 100);
}
