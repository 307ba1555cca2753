import type { Device, LightState } from '@eavelight/api';
import {
  convertBrightnessToLightness,
  convertKelvinToRgb,
  convertRgbToMeshHsl,
} from '@eavelight/core';
import {
  GenericLevelGet,
  GenericLevelStatus,
  LightCtlGet,
  LightCtlStatus,
  LightCtlTemperatureRangeGet,
  LightCtlTemperatureRangeStatus,
  LightHslGet,
  LightHslStatus,
  LightLightnessGet,
  LightLightnessStatus,
} from '@eavelight/mesh';

import { isFan } from '../../commands/addressing';
import {
  hasBoundLightness,
  hasColor,
  hasTemperature,
  isEcho,
  LEVEL_OFFSET,
} from '../../commands/stateMessages';
import { readPower } from '../../status/readPower';
import { type DeviceSession, requestFromDevice } from '../requestFromDevice';

/** Whether the output of `device` is consistent with `state`. For an effect, only power is read. */
export async function verifyOutput(session: DeviceSession, state: LightState): Promise<boolean> {
  const { context, device, signal } = session;
  if ((await readPower(context.link, device, signal)) !== state.on) return false;
  if (!state.on || state.mode === 'effect') return true;
  if (isFan(device)) {
    const { presentLevel } = await requestFromDevice(
      session,
      GenericLevelGet.encode({}),
      GenericLevelStatus,
    );
    return isEcho(presentLevel + LEVEL_OFFSET, convertBrightnessToLightness(state.fanSpeed));
  }
  const lightness = convertBrightnessToLightness(state.brightness);
  if (state.mode === 'white' && hasTemperature(device)) {
    const ctl = await requestFromDevice(session, LightCtlGet.encode({}), LightCtlStatus);
    const { rangeMin, rangeMax } = await requestFromDevice(
      session,
      LightCtlTemperatureRangeGet.encode({}),
      LightCtlTemperatureRangeStatus,
    );
    const kelvin = Math.min(rangeMax, Math.max(rangeMin, state.kelvin));
    return isEcho(ctl.presentLightness, lightness) && ctl.presentTemperature === kelvin;
  }
  if (hasColor(device)) {
    const color = state.mode === 'white' ? convertKelvinToRgb(state.kelvin) : state;
    const expected = convertRgbToMeshHsl(color, state.brightness);
    const hsl = await requestFromDevice(session, LightHslGet.encode({}), LightHslStatus);
    return (['lightness', 'hue', 'saturation'] as const).every((field) =>
      isEcho(hsl[field], expected[field]),
    );
  }
  if (!hasBoundLightness(device)) return true;
  const { presentLightness } = await requestFromDevice(
    session,
    LightLightnessGet.encode({}),
    LightLightnessStatus,
  );
  return isEcho(presentLightness, lightness);
}
