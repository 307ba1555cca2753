import type { Device, LightState } from '@eavelight/api';
import {
  GenericLevelGet,
  GenericLevelStatus,
  GenericOnOffGet,
  GenericOnOffStatus,
  LightCtlGet,
  LightCtlStatus,
  LightHslGet,
  LightHslStatus,
  LightLightnessGet,
  LightLightnessStatus,
  type MessageType,
} from '@eavelight/mesh';

import { isFan } from '../commands/addressing';
import {
  createFanSpeedMessage,
  createLightMessages,
  createPowerMessage,
  hasColor,
  hasTemperature,
  isDimmable,
} from '../commands/stateMessages';
import type { ResponseDecoder } from '../link/meshLink';
import type { DeviceSession } from './requestFromDevice';

interface StateReading {
  isStateVisible: boolean;
  /** The payload of the Status. */
  status: Uint8Array;
}

/** A Get whose Status tells whether a light shows a given state. */
interface StateQuery {
  payload: Uint8Array;
  decodeResponse: ResponseDecoder<StateReading>;
}

/** The Get and the Status of the model through which `device` shows `state`. */
function selectStateMessages(
  device: Device,
  state: LightState,
): [MessageType<object>, MessageType<object>] {
  if (isFan(device)) return [GenericLevelGet, GenericLevelStatus];
  if (!isDimmable(device)) return [GenericOnOffGet, GenericOnOffStatus];
  if (state.mode === 'white' && hasTemperature(device)) return [LightCtlGet, LightCtlStatus];
  return hasColor(device)
    ? [LightHslGet, LightHslStatus]
    : [LightLightnessGet, LightLightnessStatus];
}

export function createStateQuery(device: Device, state: LightState): StateQuery {
  const transaction = { tid: 0, transitionTime: 0, delay: 0 };
  const messages = isDimmable(device)
    ? createLightMessages(state, () => transaction)
    : [
        isFan(device)
          ? createFanSpeedMessage(state.fanSpeed, transaction)
          : createPowerMessage(true, transaction),
      ];
  const [getType, statusType] = selectStateMessages(device, state);
  return {
    payload: getType.encode({}),
    decodeResponse: (payload) =>
      statusType.decode(payload) && {
        isStateVisible: messages.some(({ isAcknowledgment }) => isAcknowledgment(payload)),
        status: payload,
      },
  };
}

export function readState(
  { context, device, signal }: DeviceSession,
  expectedState: LightState,
): Promise<StateReading> {
  const { payload, decodeResponse } = createStateQuery(device, expectedState);
  return context.link.request(device.meshAddress, payload, decodeResponse, {
    priority: 'background',
    signal,
  });
}
