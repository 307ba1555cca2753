import type { Rgb } from './rgb';

/** `hue` is in degrees; `saturation` and `value` range from 0 to 1. */
export interface Hsv {
  hue: number;
  saturation: number;
  value: number;
}

/** Accepts any `hue`, including a negative angle. */
export function convertHsvToRgb({ hue, saturation, value }: Hsv): Rgb {
  'worklet';
  const sector = (((hue % 360) + 360) % 360) / 60;
  const getChannel = (sectorOffset: number): number => {
    const position = (sector + sectorOffset) % 6;
    const attenuation = Math.max(0, Math.min(position, 4 - position, 1));
    return Math.round(255 * value * (1 - saturation * attenuation));
  };
  return { r: getChannel(5), g: getChannel(3), b: getChannel(1) };
}

export function convertRgbToHsv({ r, g, b }: Rgb): Hsv {
  'worklet';
  const maximum = Math.max(r, g, b);
  const chroma = maximum - Math.min(r, g, b);
  if (chroma === 0) return { hue: 0, saturation: 0, value: maximum / 255 };
  let sector = 4 + (r - g) / chroma;
  if (maximum === r) sector = (6 + (g - b) / chroma) % 6;
  else if (maximum === g) sector = 2 + (b - r) / chroma;
  return { hue: sector * 60, saturation: chroma / maximum, value: maximum / 255 };
}
