import type { Device } from '@eavelight/api';
import {
  ConfigStatusCode,
  hexToBytes,
  type KeySet,
  type MessageType,
  type Priority,
  type ProxyClient,
} from '@eavelight/mesh';

import type { ControllerHost } from '../host';
import { findGeneration, getKeySet } from '../link/keyGenerations';
import { REQUEST_ATTEMPT_COUNT } from '../link/proxyConnection';

/** A network has one network key and one application key. */
export const KEY_INDEXES = { netKeyIndex: 0, appKeyIndex: 0 };

/** A device refused a configuration message, or a key for it is not available. */
export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';
}

export function assertSuccess({ status }: { status: number }, messageName: string): void {
  if (status !== ConfigStatusCode.success) {
    throw new ConfigurationError(`${messageName} failed with status ${status}.`);
  }
}

/** The connection and priority with which to configure a device. */
export interface ConfigurationRoute {
  client: ProxyClient;
  priority: Priority;
}

export interface ConfigurationClientOptions extends ConfigurationRoute {
  host: ControllerHost;
  device: Device;
  /** The key generation under which to send. */
  generation: number;
  signal: AbortSignal;
}

/** Acknowledged requests to one device. */
export class ConfigurationClient {
  readonly device: Device;

  constructor(private readonly options: ConfigurationClientOptions) {
    this.device = options.device;
  }

  getKeySet(generation: number): KeySet {
    const generations = this.options.host.getKeys()?.generations;
    const keys = generations?.find((each) => each.generation === generation);
    if (!keys) throw new ConfigurationError(`Key generation ${generation} is not available.`);
    return getKeySet(keys);
  }

  /** The generation of the keys that the connected proxy uses. */
  getProxyGeneration(): number {
    const { client, generation, host } = this.options;
    return findGeneration(host.getKeys()?.generations ?? [], client.proxyKeySet) ?? generation;
  }

  withGeneration(generation: number): ConfigurationClient {
    return new ConfigurationClient({ ...this.options, generation });
  }

  /** Sends under the device key. `isResponse` rejects a late reply to an earlier request. */
  async request<Values>(
    payload: Uint8Array,
    responseType: MessageType<Values>,
    isResponse: (values: Values) => boolean = () => true,
  ): Promise<Values> {
    const deviceKey = this.options.host.getKeys()?.deviceKeys[this.device.id];
    if (!deviceKey) throw new ConfigurationError(`Device ${this.device.id} has no device key.`);
    return this.sendRequest(payload, hexToBytes(deviceKey), (response) => {
      const values = responseType.decode(response);
      return values && isResponse(values) ? values : null;
    });
  }

  requestWithAppKey<Values>(
    payload: Uint8Array,
    responseType: MessageType<Values>,
  ): Promise<Values> {
    return this.sendRequest(payload, undefined, (response) => responseType.decode(response));
  }

  private async sendRequest<Values>(
    payload: Uint8Array,
    deviceKey: Uint8Array | undefined,
    decodeResponse: (payload: Uint8Array) => Values | null,
  ): Promise<Values> {
    const { client, generation, priority, signal } = this.options;
    return client.request({
      dst: this.device.meshAddress,
      payload,
      deviceKey,
      keySet: this.getKeySet(generation),
      priority,
      signal,
      attemptCount: REQUEST_ATTEMPT_COUNT,
      matchResponse: (message) => decodeResponse(message.payload),
    });
  }
}
