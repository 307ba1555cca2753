import type { Device, LightState } from '@eavelight/api';
import {
  convertBrightnessToLightness,
  convertKelvinToRgb,
  convertRgbToMeshHsl,
  type Rgb,
} from '@eavelight/core';
import {
  GenericLevelSet,
  GenericLevelSetUnacknowledged,
  GenericLevelStatus,
  GenericOnOffSet,
  GenericOnOffSetUnacknowledged,
  GenericOnOffStatus,
  LightCtlSet,
  LightCtlSetUnacknowledged,
  LightCtlStatus,
  LightHslSet,
  LightHslSetUnacknowledged,
  LightHslStatus,
  LightLightnessSet,
  LightLightnessSetUnacknowledged,
  LightLightnessStatus,
} from '@eavelight/mesh';

import type { CommandMessage } from '../context';
import { isFan, isLight } from './addressing';

/** Generic Level is signed: it equals a 16-bit fraction minus this offset. */
export const LEVEL_OFFSET = 0x8000;
/** Firmware that stores 8 bits echoes a 16-bit value this inexactly. */
const ECHO_TOLERANCE = 0x100;

/** The fields that end a Set. Some firmware ignores a Set that repeats another model's `tid`. */
export interface Transaction {
  tid: number;
  transitionTime: number;
  delay: number;
}

export const hasColor = (device: Device): boolean => device.capabilities.includes('rgb');
export const hasTemperature = (device: Device): boolean => device.capabilities.includes('cct');
/** Commissioning binds the Lightness Server only on lights without color. */
export const hasBoundLightness = (device: Device): boolean =>
  device.capabilities.includes('dim') && !hasColor(device);

export function isDimmable(device: Device): boolean {
  return isLight(device) && device.capabilities.length > 0;
}

/** A Status has no TID, so its value tells it from the late reply to an earlier Set. */
export function isEcho(reportedValue: number | undefined, expectedValue: number): boolean {
  return reportedValue !== undefined && Math.abs(reportedValue - expectedValue) <= ECHO_TOLERANCE;
}

const hasPowerSwitch = (): boolean => true;

export function createPowerMessage(onOff: boolean, transaction: Transaction): CommandMessage {
  return {
    acknowledged: GenericOnOffSet.encode({ onOff, ...transaction }),
    unacknowledged: GenericOnOffSetUnacknowledged.encode({ onOff, ...transaction }),
    isAcknowledgment(payload) {
      const status = GenericOnOffStatus.decode(payload);
      return (status?.targetOnOff ?? status?.presentOnOff) === onOff;
    },
    appliesTo: hasPowerSwitch,
  };
}

export function createFanSpeedMessage(fanSpeed: number, transaction: Transaction): CommandMessage {
  const level = convertBrightnessToLightness(fanSpeed) - LEVEL_OFFSET;
  return {
    acknowledged: GenericLevelSet.encode({ level, ...transaction }),
    unacknowledged: GenericLevelSetUnacknowledged.encode({ level, ...transaction }),
    isAcknowledgment(payload) {
      const status = GenericLevelStatus.decode(payload);
      return isEcho(status?.targetLevel ?? status?.presentLevel, level);
    },
    appliesTo: isFan,
  };
}

export function createHslMessage(
  color: Rgb,
  brightness: number,
  transaction: Transaction,
): CommandMessage {
  const hsl = convertRgbToMeshHsl(color, brightness);
  return {
    acknowledged: LightHslSet.encode({ ...hsl, ...transaction }),
    unacknowledged: LightHslSetUnacknowledged.encode({ ...hsl, ...transaction }),
    isAcknowledgment(payload) {
      const status = LightHslStatus.decode(payload);
      // During a transition, this Status reports only the present values.
      if (status?.remainingTime !== undefined) return true;
      return isEcho(status?.lightness, hsl.lightness) && isEcho(status?.hue, hsl.hue);
    },
    appliesTo: hasColor,
  };
}

function createCtlMessage(state: LightState, transaction: Transaction): CommandMessage {
  const lightness = convertBrightnessToLightness(state.brightness);
  const values = { lightness, temperature: state.kelvin, deltaUv: 0, ...transaction };
  return {
    acknowledged: LightCtlSet.encode(values),
    unacknowledged: LightCtlSetUnacknowledged.encode(values),
    isAcknowledgment(payload) {
      // The temperature is not compared, because each light clamps it to its own range.
      const status = LightCtlStatus.decode(payload);
      return isEcho(status?.targetLightness ?? status?.presentLightness, lightness);
    },
    appliesTo: hasTemperature,
  };
}

export function createLightnessMessage(
  brightness: number,
  transaction: Transaction,
): CommandMessage {
  const lightness = convertBrightnessToLightness(brightness);
  return {
    acknowledged: LightLightnessSet.encode({ lightness, ...transaction }),
    unacknowledged: LightLightnessSetUnacknowledged.encode({ lightness, ...transaction }),
    isAcknowledgment(payload) {
      const status = LightLightnessStatus.decode(payload);
      return isEcho(status?.targetLightness ?? status?.presentLightness, lightness);
    },
    appliesTo: hasBoundLightness,
  };
}

/** The messages, in order, that bring every type of dimmable light closest to a color or white. */
export function createLightMessages(
  state: LightState,
  createTransaction: () => Transaction,
): CommandMessage[] {
  const lightnessMessage = createLightnessMessage(state.brightness, createTransaction());
  if (state.mode === 'color') {
    return [createHslMessage(state, state.brightness, createTransaction()), lightnessMessage];
  }
  const isRequiredBy = (device: Device): boolean => !hasTemperature(device);
  const white = convertKelvinToRgb(state.kelvin);
  return [
    { ...createHslMessage(white, state.brightness, createTransaction()), isRequiredBy },
    createCtlMessage(state, createTransaction()),
    { ...lightnessMessage, isRequiredBy },
  ];
}
