import { waitWithTimeout } from '@eavelight/controller';
import {
  type ConnectOptions,
  type GattConnection,
  MESH_SERVICE_UUIDS,
  MIN_ATT_MTU,
} from '@eavelight/mesh';
import type { Characteristic, Peripheral } from '@stoprocent/noble';

import { rejectOnTimeout } from './rejectOnTimeout';

export const CONNECT_TIMEOUT_MS = 15_000;
/** noble never reports the disconnection of a peripheral that BlueZ has already disconnected. */
const DISCONNECT_TIMEOUT_MS = 5_000;

/**
 * One GATT connection to a mesh service. It cannot be reopened. noble has no counterpart of
 * `refreshGatt`; the setup in docs/gateway.md turns off BlueZ's cache for unpaired peripherals.
 */
export class BluezGattConnection implements GattConnection {
  /** noble's D-Bus binding does not report the negotiated MTU. */
  readonly mtu = MIN_ATT_MTU;
  private isOpen = false;
  private dataIn: Characteristic | undefined;
  private disconnection: Promise<void> | null = null;

  constructor(
    private readonly peripheral: Peripheral,
    private readonly options: ConnectOptions,
  ) {}

  async open(): Promise<void> {
    const operationName = `The connection to peripheral ${this.peripheral.id}`;
    try {
      await rejectOnTimeout(this.connectAndSubscribe(), CONNECT_TIMEOUT_MS, operationName);
      if (this.disconnection) throw this.createError('disconnected during setup');
      this.isOpen = true;
    } catch (error) {
      await this.disconnect();
      throw error;
    }
  }

  async write(value: Uint8Array): Promise<void> {
    // noble throws outside the promise if it has discarded the peripheral.
    if (!this.dataIn || this.disconnection) throw this.createError('is disconnected');
    await this.dataIn.writeAsync(Buffer.from(value), true);
  }

  /** Also cancels a connection attempt. */
  disconnect(): Promise<void> {
    return (this.disconnection ??= this.releasePeripheral());
  }

  private async connectAndSubscribe(): Promise<void> {
    const { peripheral } = this;
    const uuids = MESH_SERVICE_UUIDS[this.options.service];
    peripheral.once('disconnect', this.handleDisconnect);
    await peripheral.connectAsync();
    const [service] = await peripheral.discoverServicesAsync([uuids.service]);
    const characteristics = (await service?.discoverCharacteristicsAsync()) ?? [];
    const dataOut = characteristics.find(({ uuid }) => uuid === uuids.dataOut);
    this.dataIn = characteristics.find(({ uuid }) => uuid === uuids.dataIn);
    if (!dataOut || !this.dataIn) throw this.createError(`lacks the service ${uuids.service}`);
    // A proxy sends its beacon as soon as notifications are enabled.
    dataOut.on('data', (value: Buffer) => {
      if (!this.disconnection) this.options.onNotification(new Uint8Array(value));
    });
    await dataOut.subscribeAsync();
  }

  private async releasePeripheral(): Promise<void> {
    const { peripheral } = this;
    peripheral.off('disconnect', this.handleDisconnect);
    if (peripheral.state !== 'connected') return peripheral.cancelConnect();
    await waitWithTimeout(peripheral.disconnectAsync(), DISCONNECT_TIMEOUT_MS);
  }

  private readonly handleDisconnect = (): void => {
    void this.disconnect();
    if (this.isOpen) this.options.onDisconnect();
  };

  private createError(reason: string): Error {
    return new Error(`Peripheral ${this.peripheral.id} ${reason}.`);
  }
}
