import type { Device } from '@eavelight/api';
import { delay, isMeshError, throwIfAborted } from '@eavelight/mesh';

import { runConcurrently, waitUntil } from '../../async';
import {
  ACKNOWLEDGMENT_TIMEOUT_MS,
  TRANSMISSION_INTERVAL_MS,
  UNACKNOWLEDGED_TRANSMISSION_COUNT,
} from '../../commands/messageDelivery';
import type { Session } from '../requestFromDevice';

export const UNICAST_CONCURRENCY = 4;

/** The group address that a multicast is working on. */
export interface GroupSession extends Session {
  address: number;
}

export async function sendToGroup(
  { context, address, signal }: GroupSession,
  payload: Uint8Array,
): Promise<void> {
  for (let count = 0; count < UNACKNOWLEDGED_TRANSMISSION_COUNT; count++) {
    await context.link.send(address, payload, { priority: 'background', signal });
    await delay(TRANSMISSION_INTERVAL_MS, signal);
  }
}

/**
 * Multicasts a request, and repeats it by unicast to each of `lights` that does not respond. The
 * result omits the lights that time out.
 */
export async function requestFromGroup<Light extends { device: Device }, Result>(
  { context: { link }, address, signal }: GroupSession,
  lights: readonly Light[],
  payload: Uint8Array,
  decodeResponse: (payload: Uint8Array, light: Light) => Result | null,
): Promise<Map<Light, Result>> {
  const options = { priority: 'background', signal } as const;
  const results = new Map<Light, Result>();
  const unsubscribe = link.subscribeToMessages(({ src, payload: response }) => {
    const light = lights.find(({ device }) => device.meshAddress === src);
    const result = light && decodeResponse(response, light);
    if (result) results.set(light, result);
  });
  try {
    await link.send(address, payload, options);
    await waitUntil(link.subscribeToMessages, () => results.size === lights.length, {
      timeoutMs: ACKNOWLEDGMENT_TIMEOUT_MS,
      signal,
    });
  } finally {
    unsubscribe();
  }
  throwIfAborted(signal);

  async function retryRequest(light: Light): Promise<void> {
    const decodeOwnResponse = (response: Uint8Array): Result | null =>
      decodeResponse(response, light);
    try {
      results.set(
        light,
        await link.request(light.device.meshAddress, payload, decodeOwnResponse, options),
      );
    } catch (error) {
      if (!isMeshError(error, 'responseTimeout')) throw error;
    }
  }

  const unresponsiveLights = lights.filter((light) => !results.has(light));
  await runConcurrently(unresponsiveLights, UNICAST_CONCURRENCY, retryRequest);
  return results;
}
