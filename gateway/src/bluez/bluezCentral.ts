import {
  type Advertisement,
  type BleCentral,
  type BluetoothState,
  type ConnectOptions,
  Emitter,
  type GattConnection,
  MESH_SERVICE_UUIDS,
  SerialQueue,
} from '@eavelight/mesh';
import type { AdapterState, Noble, Peripheral } from '@stoprocent/noble';

import { BluezGattConnection } from './bluezConnection';
import { readAdvertisement } from './readAdvertisement';
import { rejectOnTimeout } from './rejectOnTimeout';

/** noble's D-Bus binding reports no error when BlueZ refuses to start discovery. */
export const SCAN_START_TIMEOUT_MS = 10_000;
const SERVICE_UUIDS = Object.values(MESH_SERVICE_UUIDS).map(({ service }) => service);

const STATES_BY_ADAPTER_STATE: Record<AdapterState, BluetoothState> = {
  poweredOn: 'ready',
  poweredOff: 'poweredOff',
  unauthorized: 'permissionDenied',
  unsupported: 'unsupported',
  resetting: 'unknown',
  unknown: 'unknown',
};

interface Scan {
  onAdvertisement: (advertisement: Advertisement) => void;
  onError: (error: Error) => void;
}

export class BluezCentral implements BleCentral {
  private readonly stateChanges = new Emitter<BluetoothState>();
  readonly subscribeToState = this.stateChanges.subscribe;
  private readonly peripherals = new Map<string, Peripheral>();
  /** Many adapters abort a connection attempt that overlaps discovery or another attempt. */
  private readonly operations = new SerialQueue();
  private state: BluetoothState = 'unknown';
  private scan: Scan | null = null;

  constructor(private readonly noble: Noble) {
    noble.on('discover', (peripheral: Peripheral) => this.handleDiscovery(peripheral));
    // The first listener for this event starts noble.
    noble.on('stateChange', (state: AdapterState) => this.setState(STATES_BY_ADAPTER_STATE[state]));
  }

  getState(): Promise<BluetoothState> {
    return Promise.resolve(this.state);
  }

  /** Linux has no permission prompt. */
  requestPermission(): Promise<BluetoothState> {
    return this.getState();
  }

  startScan(onAdvertisement: Scan['onAdvertisement'], onError: Scan['onError']): () => void {
    const scan = { onAdvertisement, onError };
    this.setScan(scan);
    return () => {
      if (this.scan === scan) this.setScan(null);
    };
  }

  connect(peripheralId: string, options: ConnectOptions): Promise<GattConnection> {
    const result = this.operations.run(async () => {
      await this.noble.stopScanningAsync();
      const peripheral = this.peripherals.get(peripheralId);
      if (!peripheral) throw new Error(`No scan has found peripheral ${peripheralId}.`);
      const connection = new BluezGattConnection(peripheral, options);
      await connection.open();
      return connection;
    });
    void this.operations.run(() => this.updateDiscovery());
    return result;
  }

  /** Closes noble's D-Bus connection. Disconnect every peripheral first. */
  close(): Promise<void> {
    this.setScan(null);
    return this.operations.run(() => Promise.resolve(this.noble.stop()));
  }

  private setScan(scan: Scan | null): void {
    this.scan = scan;
    void this.operations.run(() => this.updateDiscovery());
  }

  private async updateDiscovery(): Promise<void> {
    if (!this.scan) return this.noble.stopScanningAsync();
    try {
      const scanStart = this.noble.startScanningAsync(SERVICE_UUIDS, true);
      await rejectOnTimeout(scanStart, SCAN_START_TIMEOUT_MS, 'StartDiscovery');
    } catch (error) {
      this.failScan(new Error('BlueZ did not start discovery.', { cause: error }));
    }
  }

  private failScan(error: Error): void {
    const { scan } = this;
    this.setScan(null);
    scan?.onError(error);
  }

  private handleDiscovery(peripheral: Peripheral): void {
    const advertisement = readAdvertisement(peripheral);
    if (!advertisement) return;
    this.peripherals.set(peripheral.id, peripheral);
    this.scan?.onAdvertisement(advertisement);
  }

  private setState(state: BluetoothState): void {
    this.state = state;
    if (state !== 'ready') {
      // noble discards its peripherals, but would skip the next StartDiscovery unless it is stopped.
      this.peripherals.clear();
      this.failScan(new Error(`The Bluetooth state changed to ${state}.`));
    }
    this.stateChanges.emit(state);
  }
}
