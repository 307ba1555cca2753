import { type Advertisement, MESH_SERVICE_UUIDS, type MeshService } from '@eavelight/mesh';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { type BleManager, type Device, fullUUID, ScanMode } from 'react-native-ble-plx';

/** Android refuses an app's sixth scan start in 30 s. The window includes a margin of 1 s. */
const ANDROID_MAX_SCAN_STARTS = 5;
const ANDROID_SCAN_WINDOW_MS = 31_000;
/** Core Bluetooth's value for an RSSI that is not available. */
const UNAVAILABLE_RSSI = 127;
const MESH_SERVICES: readonly MeshService[] = ['provisioning', 'proxy'];

interface ScanListener {
  onAdvertisement: (advertisement: Advertisement) => void;
  onError: (error: Error) => void;
}

/** Shares the library's single scan between listeners. */
export class Scanner {
  private readonly listeners = new Set<ScanListener>();
  private recentStartTimes: number[] = [];
  private startTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly getManager: () => BleManager) {}

  addListener(listener: ScanListener): () => void {
    this.listeners.add(listener);
    if (this.listeners.size === 1)
      this.startTimer = setTimeout(() => this.startScan(), this.getStartDelayMs());
    return () => {
      if (this.listeners.delete(listener) && this.listeners.size === 0) this.stopScan();
    };
  }

  private getStartDelayMs(): number {
    const oldestStartTime = this.recentStartTimes.at(-ANDROID_MAX_SCAN_STARTS);
    if (Platform.OS !== 'android' || oldestStartTime === undefined) return 0;
    return Math.max(0, oldestStartTime + ANDROID_SCAN_WINDOW_MS - performance.now());
  }

  private startScan(): void {
    this.recentStartTimes = [...this.recentStartTimes, performance.now()].slice(
      -ANDROID_MAX_SCAN_STARTS,
    );
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    this.getManager()
      .startDeviceScan(MESH_SERVICES.map(getServiceUuid), options, (error, device) => {
        if (error) this.reportError(error);
        else if (device) this.reportDevice(device);
      })
      .catch((error: Error) => this.reportError(error));
  }

  private stopScan(): void {
    clearTimeout(this.startTimer);
    // This fails only if the manager was destroyed, which also ends the scan.
    this.getManager()
      .stopDeviceScan()
      .catch(() => undefined);
  }

  private reportDevice({ id, localName, name, rssi, serviceData }: Device): void {
    if (rssi === null || rssi === UNAVAILABLE_RSSI) return;
    for (const service of MESH_SERVICES) {
      const base64Data = serviceData?.[getServiceUuid(service)];
      if (!base64Data) continue;
      const advertisement = {
        peripheralId: id,
        localName: localName ?? name,
        rssi,
        service,
        serviceData: toByteArray(base64Data),
      };
      for (const listener of this.listeners) listener.onAdvertisement(advertisement);
    }
  }

  /** The native scan has ended, but only `stopDeviceScan` removes the library's event listener. */
  private reportError(error: Error): void {
    const listeners = [...this.listeners];
    this.listeners.clear();
    this.stopScan();
    for (const listener of listeners) listener.onError(error);
  }
}

/** The library keys service data by lowercase 128-bit UUID. */
function getServiceUuid(service: MeshService): string {
  return fullUUID(MESH_SERVICE_UUIDS[service].service);
}
