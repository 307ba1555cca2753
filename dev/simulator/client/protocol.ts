import type { Advertisement, BluetoothState, MeshService } from '@eavelight/mesh';

import type { Simulator } from '../simulator';

/** The methods of `Simulator` that `POST /api/:method` calls with a JSON array of arguments. */
export const CONTROL_METHODS = [
  'addDevice',
  'addDevices',
  'updateDevice',
  'resetDevice',
  'removeDevice',
  'getDevice',
  'listDevices',
  'getDeviceChanges',
  'getOutput',
  'getHistory',
  'updateCentral',
  'disconnectCentral',
  'listCentrals',
  'setTime',
  'getTime',
  'setDeviceTime',
  'setIvIndex',
  'getStatistics',
  'getMessages',
  'resetStatistics',
  'setLossRate',
  'dropPdus',
  'injectFault',
  'clearFaults',
] as const satisfies (keyof Simulator)[];

export type ControlMethod = (typeof CONTROL_METHODS)[number];

export type RadioResult<Value> = { value: Value } | { error: string };

/** Bytes travel as arrays of numbers, which every platform's WebSocket handles alike. */
export type SerializedAdvertisement = Omit<Advertisement, 'serviceData'> & {
  serviceData: number[];
};

/** The client chooses the `handle` that identifies each scan and connection. */
export interface RadioRequests {
  getState: () => Promise<BluetoothState>;
  requestPermission: () => Promise<BluetoothState>;
  startScan: (handle: number) => void;
  /** Returns the MTU. */
  connect: (
    handle: number,
    peripheralId: string,
    service: MeshService,
    refreshGatt: boolean,
  ) => Promise<number>;
  write: (handle: number, value: number[]) => Promise<void>;
  /** Ends a scan or a connection. */
  release: (handle: number) => Promise<void>;
}

export interface ClientEvents {
  request(
    method: keyof RadioRequests,
    parameters: unknown[],
    acknowledge: (result: RadioResult<unknown>) => void,
  ): void;
}

export interface ServerEvents {
  time(time: number): void;
  state(state: BluetoothState): void;
  advertisement(handle: number, advertisement: SerializedAdvertisement): void;
  notification(handle: number, value: number[]): void;
  /** A scan failed or a connection dropped. */
  ended(handle: number, reason: string): void;
}
