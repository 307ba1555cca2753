import type { Device, LightState, LightStateChange } from '@eavelight/api';
import {
  applyLightStateChange,
  areLightStatesEqual,
  convertLightnessToBrightness,
  convertMeshHslToRgb,
  convertRgbToMeshHsl,
  type MeshHsl,
} from '@eavelight/core';
import {
  GenericLevelSet,
  GenericLevelSetUnacknowledged,
  GenericOnOffSet,
  GenericOnOffSetUnacknowledged,
  LightCtlSet,
  LightCtlSetUnacknowledged,
  LightHslSet,
  LightHslSetUnacknowledged,
  LightLightnessSet,
  LightLightnessSetUnacknowledged,
} from '@eavelight/mesh';

import { isFan } from '../commands/addressing';
import {
  hasBoundLightness,
  hasColor,
  hasTemperature,
  LEVEL_OFFSET,
} from '../commands/stateMessages';

/** The meaning of a Set that another controller sent. */
export interface ObservedSet {
  change: LightStateChange;
  delay?: number;
  appliesTo: (device: Device) => boolean;
  /** Present for a color, whose split into channels and brightness cannot be recovered exactly. */
  hsl?: MeshHsl;
}

function getLightnessChange(lightness: number): LightStateChange {
  if (lightness === 0) return { on: false };
  return { on: true, brightness: convertLightnessToBrightness(lightness) };
}

function getColorChange(hsl: MeshHsl): LightStateChange {
  const { r, g, b } = convertMeshHslToRgb(hsl);
  const value = Math.max(r, g, b) / 255;
  if (value === 0) return { on: false };
  return {
    on: true,
    mode: 'color',
    r: r / value,
    g: g / value,
    b: b / value,
    brightness: value * 100,
  };
}

/** Returns null for a payload that is not a standard Set. */
export function decodeObservedSet(payload: Uint8Array): ObservedSet | null {
  const power = GenericOnOffSet.decode(payload) ?? GenericOnOffSetUnacknowledged.decode(payload);
  if (power) return { change: { on: power.onOff }, delay: power.delay, appliesTo: () => true };

  const hsl = LightHslSet.decode(payload) ?? LightHslSetUnacknowledged.decode(payload);
  if (hsl) return { change: getColorChange(hsl), delay: hsl.delay, appliesTo: hasColor, hsl };

  const ctl = LightCtlSet.decode(payload) ?? LightCtlSetUnacknowledged.decode(payload);
  if (ctl) {
    return {
      change: { ...getLightnessChange(ctl.lightness), mode: 'white', kelvin: ctl.temperature },
      delay: ctl.delay,
      appliesTo: hasTemperature,
    };
  }

  const dim = LightLightnessSet.decode(payload) ?? LightLightnessSetUnacknowledged.decode(payload);
  if (dim) {
    const change = getLightnessChange(dim.lightness);
    return { change, delay: dim.delay, appliesTo: hasBoundLightness };
  }

  const speed = GenericLevelSet.decode(payload) ?? GenericLevelSetUnacknowledged.decode(payload);
  if (!speed) return null;
  const fanSpeed = convertLightnessToBrightness(speed.level + LEVEL_OFFSET);
  return { change: { fanSpeed }, delay: speed.delay, appliesTo: isFan };
}

/** Whether `state` already describes the result of the Set, as after a repeated transmission. */
export function isSetDisplayed({ change, hsl }: ObservedSet, state: LightState): boolean {
  if (!hsl || !state.on || state.mode !== 'color') {
    return areLightStatesEqual(state, applyLightStateChange(state, change));
  }
  const { lightness, hue, saturation } = convertRgbToMeshHsl(state, state.brightness);
  return lightness === hsl.lightness && hue === hsl.hue && saturation === hsl.saturation;
}
