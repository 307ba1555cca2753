import {
  type Advertisement,
  type BleCentral,
  type BluetoothState,
  type ConnectOptions,
  Emitter,
  type GattConnection,
  type MeshService,
} from '@eavelight/mesh';

import { type Environment, LATENCY_MS } from '../environment/environment';
import type { CentralSettings, CentralStatistics } from '../types';
import { GattLink } from './gattLink';
import { isAdvertising, startScanner } from './scanner';

const ANDROID_SCAN_WINDOW_MS = 30_000;
const ANDROID_MAX_SCAN_STARTS = 5;

interface Scan {
  stop: () => void;
  onError: (error: Error) => void;
}

export function createStatistics(): CentralStatistics {
  return { networkPduCount: 0, writeCount: 0, connectionCount: 0, scanStartCount: 0 };
}

/** The radio of one phone or gateway. */
export class SimulatedCentral implements BleCentral {
  readonly settings: CentralSettings = {
    bluetoothState: 'ready',
    grantsPermission: true,
    isInRange: true,
    mtu: 69,
    isAndroid: false,
    isWriteHanging: false,
  };
  readonly links = new Set<GattLink>();
  statistics = createStatistics();
  private readonly stateChanges = new Emitter<BluetoothState>();
  private readonly scans = new Set<Scan>();
  private readonly cachedServices = new Map<string, MeshService>();
  private scanStartTimes: number[] = [];

  constructor(private readonly environment: Environment) {}

  getState(): Promise<BluetoothState> {
    return Promise.resolve(this.settings.bluetoothState);
  }

  subscribeToState(listener: (state: BluetoothState) => void): () => void {
    return this.stateChanges.subscribe(listener);
  }

  requestPermission(): Promise<BluetoothState> {
    if (this.settings.bluetoothState === 'permissionRequired') {
      this.update({
        bluetoothState: this.settings.grantsPermission ? 'ready' : 'permissionDenied',
      });
    }
    return this.getState();
  }

  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): () => void {
    this.statistics.scanStartCount++;
    const isAllowed = this.consumeScanStart();
    const stopScanner = startScanner(this.environment, (advertisement) => {
      if (isAllowed && this.canReachNodes) onAdvertisement(advertisement);
    });
    const scan: Scan = {
      onError,
      stop: () => {
        stopScanner();
        this.scans.delete(scan);
      },
    };
    this.scans.add(scan);
    this.environment.runAfterLatency(0, () => this.failScansUnlessReady());
    return scan.stop;
  }

  async connect(peripheralId: string, options: ConnectOptions): Promise<GattConnection> {
    if (this.settings.bluetoothState !== 'ready') throw this.createStateError();
    await this.environment.waitForLatency(
      LATENCY_MS.connection + (options.refreshGatt ? LATENCY_MS.gattRefresh : 0),
    );
    const node = this.environment.nodes.get(peripheralId);
    if (!node || !isAdvertising(node) || !this.canReachNodes) {
      throw new Error(`The connection to peripheral ${peripheralId} timed out`);
    }
    if (!this.settings.isAndroid || options.refreshGatt || !this.cachedServices.has(peripheralId)) {
      this.cachedServices.set(peripheralId, node.stack ? 'proxy' : 'provisioning');
    }
    const isServiceOffered = (options.service === 'proxy') === (node.stack !== null);
    if (!isServiceOffered || this.cachedServices.get(peripheralId) !== options.service) {
      throw new Error(`Service ${options.service} was not found on peripheral ${peripheralId}`);
    }
    this.statistics.connectionCount++;
    node.runDueActions();
    return new GattLink(this, node, options);
  }

  update(changes: Partial<CentralSettings>): void {
    const previousState = this.settings.bluetoothState;
    const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
    Object.assign(this.settings, Object.fromEntries(definedChanges));
    if (!this.canReachNodes) this.dropLinks();
    if (this.settings.bluetoothState === previousState) return;
    this.stateChanges.emit(this.settings.bluetoothState);
    this.failScansUnlessReady();
  }

  dropLinks(): void {
    for (const link of this.links) link.drop();
  }

  dispose(): void {
    for (const scan of this.scans) scan.stop();
    for (const link of this.links) void link.disconnect();
  }

  private get canReachNodes(): boolean {
    return this.settings.bluetoothState === 'ready' && this.settings.isInRange;
  }

  private createStateError(): Error {
    return new Error(`Bluetooth is unavailable in state ${this.settings.bluetoothState}`);
  }

  private failScansUnlessReady(): void {
    if (this.settings.bluetoothState === 'ready') return;
    for (const scan of [...this.scans]) {
      scan.stop();
      scan.onError(this.createStateError());
    }
  }

  /** Returns false if Android would ignore this scan, which it does without an error. */
  private consumeScanStart(): boolean {
    const now = performance.now();
    this.scanStartTimes = this.scanStartTimes.filter((time) => now - time < ANDROID_SCAN_WINDOW_MS);
    if (this.settings.isAndroid && this.scanStartTimes.length >= ANDROID_MAX_SCAN_STARTS)
      return false;
    this.scanStartTimes.push(now);
    return true;
  }
}
