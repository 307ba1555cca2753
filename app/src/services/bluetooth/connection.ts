import { waitWithTimeout } from '@eavelight/controller';
import {
  type ConnectOptions,
  Deferred,
  type GattConnection,
  MESH_SERVICE_UUIDS,
  MIN_ATT_MTU,
} from '@eavelight/mesh';
import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Subscription } from 'react-native-ble-plx';

const CONNECT_TIMEOUT_MS = 15_000;
const DISCONNECT_TIMEOUT_MS = 5_000;
/** The smallest ATT MTU at which no mesh PDU needs proxy segmentation. */
const REQUESTED_MTU = 69;
const CLIENT_CONFIGURATION_DESCRIPTOR_UUID = '2902';
const NOTIFICATIONS_ENABLED_VALUE = fromByteArray(Uint8Array.of(0x01, 0x00));
const MAX_DESCRIPTOR_READ_COUNT = 3;

/** One GATT connection to a mesh service. It cannot be reopened. */
export class PhoneGattConnection implements GattConnection {
  mtu = MIN_ATT_MTU;
  private readonly subscriptions: Subscription[] = [];
  /** Resolves with false at the timeout. */
  private readonly opening = new Deferred<boolean>();
  private disconnection: Promise<void> | null = null;

  constructor(
    private readonly manager: BleManager,
    private readonly peripheralId: string,
    private readonly options: ConnectOptions,
  ) {}

  /** The library's own `timeout` option would not cover service discovery. */
  async open(): Promise<void> {
    this.connectAndSubscribe().then(() => this.opening.resolve(true), this.opening.reject);
    try {
      if (await this.opening.waitWithTimeout(CONNECT_TIMEOUT_MS, false)) return;
      throw new Error(
        `Peripheral ${this.peripheralId} did not connect in ${CONNECT_TIMEOUT_MS} ms.`,
      );
    } catch (error) {
      await this.disconnect();
      throw error;
    }
  }

  async write(value: Uint8Array): Promise<void> {
    const { service, dataIn } = MESH_SERVICE_UUIDS[this.options.service];
    await this.manager.writeCharacteristicWithoutResponseForDevice(
      this.peripheralId,
      service,
      dataIn,
      fromByteArray(value),
    );
  }

  /** Also cancels a connection attempt. The library rejects if the peripheral is not connected. */
  disconnect(): Promise<void> {
    const removeSubscriptions = () => {
      for (const subscription of this.subscriptions) subscription.remove();
    };
    this.disconnection ??= waitWithTimeout(
      this.manager.cancelDeviceConnection(this.peripheralId),
      DISCONNECT_TIMEOUT_MS,
    ).then(removeSubscriptions, removeSubscriptions);
    return this.disconnection;
  }

  private async connectAndSubscribe(): Promise<void> {
    const { manager, peripheralId } = this;
    // Both options apply to Android only.
    await manager.connectToDevice(peripheralId, {
      requestMTU: REQUESTED_MTU,
      ...(this.options.refreshGatt && { refreshGatt: 'OnConnected' }),
    });
    // iOS negotiates the MTU after it reports the connection, so the later value is the right one.
    const { mtu } = await manager.discoverAllServicesAndCharacteristicsForDevice(peripheralId);
    if (this.disconnection) return;
    this.mtu = Math.max(MIN_ATT_MTU, mtu);
    this.subscribeToEvents();
    await this.waitForNotificationSetup();
  }

  private subscribeToEvents(): void {
    const { manager, peripheralId } = this;
    const { service, dataOut } = MESH_SERVICE_UUIDS[this.options.service];
    this.subscriptions.push(
      manager.onDeviceDisconnected(peripheralId, (error) => {
        this.handleFailure(error ?? new Error(`Peripheral ${peripheralId} disconnected.`));
      }),
      manager.monitorCharacteristicForDevice(
        peripheralId,
        service,
        dataOut,
        (error, characteristic) => {
          if (error) this.handleFailure(error);
          else if (characteristic?.value && !this.disconnection)
            this.options.onNotification(toByteArray(characteristic.value));
        },
      ),
    );
  }

  /**
   * The library does not report when it has written the descriptor that enables notifications.
   * GATT requests run in order, so reading the descriptor waits for that write. The reads are
   * bounded in case a peripheral does not report the value that it was sent.
   */
  private async waitForNotificationSetup(): Promise<void> {
    const { service, dataOut } = MESH_SERVICE_UUIDS[this.options.service];
    for (let readCount = 0; readCount < MAX_DESCRIPTOR_READ_COUNT; readCount++) {
      const { value } = await this.manager.readDescriptorForDevice(
        this.peripheralId,
        service,
        dataOut,
        CLIENT_CONFIGURATION_DESCRIPTOR_UUID,
      );
      if (value === NOTIFICATIONS_ENABLED_VALUE) return;
    }
  }

  private handleFailure(error: Error): void {
    if (!this.opening.isSettled) {
      this.opening.reject(error);
    } else if (!this.disconnection) {
      this.options.onDisconnect();
    }
    void this.disconnect();
  }
}
