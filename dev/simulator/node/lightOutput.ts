import {
  convertKelvinToRgb,
  convertLightnessToBrightness,
  convertMeshHslToRgb,
  convertRgbToHsv,
  formatHexColor,
  scaleRgb,
} from '@eavelight/core';

import type { LightOutput } from '../types';
import type { SimulatedNode } from './simulatedNode';

const BLACK = '#000000';

export function renderOutput(node: SimulatedNode): LightOutput {
  const { type, isPowered } = node.settings;
  const { hue, saturation, kelvin } = node.light.target;
  const lightness = isPowered ? node.light.target.lightness : 0;
  const pixels = lightness > 0 ? (node.vendorModel?.renderPixels() ?? null) : null;
  const standardMode = type === 'fan' || type === 'dim' ? type : node.light.target.mode;
  const mode = pixels ? 'effect' : standardMode;
  const percentage = convertLightnessToBrightness(lightness);
  const rgb =
    mode === 'color'
      ? convertMeshHslToRgb({ lightness, hue, saturation })
      : scaleRgb(convertKelvinToRgb(kelvin), mode === 'fan' ? 0 : percentage / 100);
  return {
    isOn: lightness > 0,
    mode,
    color: pixels ? (pixels.find((pixel) => pixel !== BLACK) ?? BLACK) : formatHexColor(rgb),
    brightness: mode === 'color' ? Math.round(convertRgbToHsv(rgb).value * 100) : percentage,
    kelvin: mode === 'white' ? kelvin : null,
    lightness,
    hue,
    saturation,
    speed: mode === 'fan' ? percentage : null,
    pixels,
    isBlinking: node.attentionSeconds > 0,
    transitionMs: node.light.transitionMs,
  };
}

export function isSameOutput(first: LightOutput, second: LightOutput): boolean {
  if (first.isBlinking !== second.isBlinking) return false;
  if (!first.isOn && !second.isOn) return true;
  return (
    first.mode === second.mode &&
    first.color === second.color &&
    first.lightness === second.lightness &&
    first.kelvin === second.kelvin &&
    first.pixels?.join() === second.pixels?.join()
  );
}
