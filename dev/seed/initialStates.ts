import type { LightState, LightStateChange } from '@eavelight/api';
import {
  convertBrightnessToLightness,
  convertRgbToMeshHsl,
  DEFAULT_LIGHT_STATE,
} from '@eavelight/core';

import type { DeviceSpec, DeviceType } from '../simulator/client';

export function buildInitialState(change: LightStateChange): LightState {
  return { ...DEFAULT_LIGHT_STATE, on: true, ...change };
}

/** The simulator's values for a device of `type` that displays `state`. */
export function convertToSimulatedLight(state: LightState, type: DeviceType): DeviceSpec['light'] {
  const { mode, brightness, fanSpeed, kelvin } = state;
  if (mode === 'color' && ['rgb', 'colorWhite', 'pixel'].includes(type)) {
    return { mode, ...convertRgbToMeshHsl(state, brightness) };
  }
  return {
    kelvin,
    lightness: convertBrightnessToLightness(type === 'fan' ? fanSpeed : brightness),
  };
}
