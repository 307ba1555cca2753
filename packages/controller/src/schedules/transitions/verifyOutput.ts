import type { LightState } from '@eavelight/api';
import { convertKelvinToRgb, convertRgbToMeshHsl } from '@eavelight/core';
import {
  LightCtlStatus,
  LightCtlTemperatureRangeGet,
  LightCtlTemperatureRangeStatus,
  LightHslStatus,
} from '@eavelight/mesh';

import { isEcho } from '../../commands/stateMessages';
import { readPower } from '../../status/readPower';
import { type DeviceSession, requestFromDevice } from '../requestFromDevice';
import { readState } from '../stateQuery';

/** Whether the output of `device` is consistent with `state`. For an effect, only power is read. */
export async function verifyOutput(session: DeviceSession, state: LightState): Promise<boolean> {
  const { context, device, signal } = session;
  if ((await readPower(context.link, device, signal)) !== state.on) return false;
  if (!state.on || state.mode === 'effect') return true;
  const { isStateVisible, status } = await readState(session, state);
  if (!isStateVisible) return false;

  // `isStateVisible` disregards temperature and saturation.
  const ctl = LightCtlStatus.decode(status);
  if (ctl) {
    const { rangeMin, rangeMax } = await requestFromDevice(
      session,
      LightCtlTemperatureRangeGet.encode({}),
      LightCtlTemperatureRangeStatus,
    );
    return ctl.presentTemperature === Math.min(rangeMax, Math.max(rangeMin, state.kelvin));
  }
  const hsl = LightHslStatus.decode(status);
  const color = state.mode === 'white' ? convertKelvinToRgb(state.kelvin) : state;
  return !hsl || isEcho(hsl.saturation, convertRgbToMeshHsl(color, state.brightness).saturation);
}
