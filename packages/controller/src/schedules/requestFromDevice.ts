import type { Device } from '@eavelight/api';
import type { MessageType } from '@eavelight/mesh';

import type { ControllerContext } from '../context';

export interface Session {
  context: ControllerContext;
  signal: AbortSignal;
}

/** The device that a reconciler step is working on. */
export interface DeviceSession extends Session {
  device: Device;
}

/** Sends a background request. `isResponse` tells its status from a late one of the same type. */
export function requestFromDevice<Values>(
  { context, device, signal }: DeviceSession,
  payload: Uint8Array,
  statusType: MessageType<Values>,
  isResponse: (status: Values) => boolean = () => true,
): Promise<Values> {
  const decodeResponse = (response: Uint8Array): Values | null => {
    const status = statusType.decode(response);
    return status && isResponse(status) ? status : null;
  };
  return context.link.request(device.meshAddress, payload, decodeResponse, {
    priority: 'background',
    signal,
  });
}
