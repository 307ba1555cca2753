import {
  type Advertisement,
  type BleCentral,
  type BluetoothState,
  type ConnectOptions,
  Emitter,
  type GattConnection,
} from '@eavelight/mesh';
import type { Socket } from 'socket.io-client';

import type { ClientEvents, RadioRequests, RadioResult, ServerEvents } from './protocol';

const REQUEST_TIMEOUT_MS = 15_000;

/** The callbacks of one scan or connection. */
interface HandleCallbacks {
  onAdvertisement?: (advertisement: Advertisement) => void;
  onNotification?: (value: Uint8Array) => void;
  onEnded: (error: Error) => void;
}

/** A central of the simulator process. Bluetooth is off while that process is unreachable. */
export class RemoteCentral implements BleCentral {
  private readonly stateChanges = new Emitter<BluetoothState>();
  private readonly handles = new Map<number, HandleCallbacks>();
  private nextHandle = 1;
  /** The result of a request that times out, after which no event would correct a guess. */
  private lastState: BluetoothState = 'poweredOff';

  constructor(private readonly socket: Socket<ServerEvents, ClientEvents>) {
    this.stateChanges.subscribe((state) => (this.lastState = state));
    socket.on('state', (state) => this.stateChanges.emit(state));
    socket.on('advertisement', (handle, advertisement) => {
      const serviceData = new Uint8Array(advertisement.serviceData);
      this.handles.get(handle)?.onAdvertisement?.({ ...advertisement, serviceData });
    });
    socket.on('notification', (handle, value) => {
      this.handles.get(handle)?.onNotification?.(new Uint8Array(value));
    });
    socket.on('ended', (handle, reason) => this.endHandle(handle, reason));
    socket.on('disconnect', (reason) => {
      this.stateChanges.emit('poweredOff');
      for (const handle of [...this.handles.keys()]) this.endHandle(handle, reason);
    });
  }

  getState(): Promise<BluetoothState> {
    return this.sendRequest('getState').catch(() => this.lastState);
  }

  subscribeToState(listener: (state: BluetoothState) => void): () => void {
    return this.stateChanges.subscribe(listener);
  }

  requestPermission(): Promise<BluetoothState> {
    return this.sendRequest('requestPermission').catch(() => this.lastState);
  }

  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): () => void {
    const handle = this.createHandle({ onAdvertisement, onEnded: onError });
    this.sendRequest('startScan', handle).catch((error) => this.endHandle(handle, String(error)));
    return () => void this.releaseHandle(handle);
  }

  async connect(peripheralId: string, options: ConnectOptions): Promise<GattConnection> {
    const { service, refreshGatt, onNotification, onDisconnect } = options;
    const handle = this.createHandle({ onNotification, onEnded: onDisconnect });
    try {
      return {
        mtu: await this.sendRequest('connect', handle, peripheralId, service, refreshGatt),
        write: (value) => this.sendRequest('write', handle, Array.from(value)),
        disconnect: () => this.releaseHandle(handle),
      };
    } catch (error) {
      void this.releaseHandle(handle);
      throw error;
    }
  }

  private async sendRequest<Method extends keyof RadioRequests>(
    method: Method,
    ...parameters: Parameters<RadioRequests[Method]>
  ): Promise<Awaited<ReturnType<RadioRequests[Method]>>> {
    const result = (await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck('request', method, parameters)) as RadioResult<
      Awaited<ReturnType<RadioRequests[Method]>>
    >;
    if ('error' in result) throw new Error(result.error);
    return result.value;
  }

  private createHandle(callbacks: HandleCallbacks): number {
    const handle = this.nextHandle++;
    this.handles.set(handle, callbacks);
    return handle;
  }

  private async releaseHandle(handle: number): Promise<void> {
    if (!this.handles.delete(handle)) return;
    // The server releases every handle of a socket that disconnects.
    await this.sendRequest('release', handle).catch(() => undefined);
  }

  private endHandle(handle: number, reason: string): void {
    const callbacks = this.handles.get(handle);
    this.handles.delete(handle);
    callbacks?.onEnded(new Error(reason));
  }
}
