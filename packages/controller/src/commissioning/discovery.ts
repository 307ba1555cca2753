import { MeshError } from '@eavelight/mesh';

import { getUnprovisionedUuid, type Scanner, type ScanResult } from '../link/scanner';
import type { DiscoveredDevice } from './types';

const PUBLISH_INTERVAL_MS = 500;
const ADVERTISEMENT_LIFETIME_MS = 10_000;
/** The weight of a new RSSI sample, which varies by several dB between advertisements. */
const RSSI_SMOOTHING = 0.3;

interface Advertiser extends Omit<DiscoveredDevice, 'requiresSetupCode'> {
  peripheralId: string;
  lastSeenTime: number;
}

/** Tracks the unprovisioned devices in range. */
export class Discovery {
  readonly uuidsRequiringSetupCode = new Set<string>();
  private readonly advertisers = new Map<string, Advertiser>();
  private userCount = 0;
  private stopScanning: (() => void) | undefined;
  private publishTimer: ReturnType<typeof setInterval> | undefined;
  private publishedJson = '[]';

  constructor(
    private readonly scanner: Scanner,
    private readonly onDevices: (devices: DiscoveredDevice[]) => void,
  ) {}

  /** Scans until every caller has called its returned function. */
  start(): () => void {
    if (this.userCount++ === 0) {
      this.stopScanning = this.scanner.subscribe((result) => this.recordResult(result));
      this.publishTimer = setInterval(() => this.publishDevices(), PUBLISH_INTERVAL_MS);
    }
    return () => {
      if (--this.userCount > 0) return;
      this.stopScanning?.();
      clearInterval(this.publishTimer);
      this.advertisers.clear();
      this.publishDevices();
    };
  }

  /** Waits for an advertisement of `uuid` unless one was seen recently. */
  async findPeripheralId(uuid: string, signal: AbortSignal): Promise<string> {
    const advertiser =
      this.advertisers.get(uuid) ??
      (await this.scanner.findResult((result) => getUnprovisionedUuid(result) === uuid, {
        timeoutMs: ADVERTISEMENT_LIFETIME_MS,
        signal,
      }));
    if (!advertiser) throw new MeshError('connectionFailed', `Device ${uuid} is not advertising.`);
    return advertiser.peripheralId;
  }

  removeDevice(uuid: string): void {
    this.advertisers.delete(uuid);
  }

  private recordResult(result: ScanResult): void {
    const uuid = getUnprovisionedUuid(result);
    if (!uuid) return;
    const { name = null, rssi = result.rssi } = this.advertisers.get(uuid) ?? {};
    this.advertisers.set(uuid, {
      uuid,
      name: result.localName ?? name,
      rssi: rssi + RSSI_SMOOTHING * (result.rssi - rssi),
      peripheralId: result.peripheralId,
      lastSeenTime: performance.now(),
    });
  }

  private publishDevices(): void {
    for (const { uuid, lastSeenTime } of this.advertisers.values()) {
      if (performance.now() - lastSeenTime > ADVERTISEMENT_LIFETIME_MS) this.removeDevice(uuid);
    }
    const devices = [...this.advertisers.values()].map(({ uuid, name, rssi }) => ({
      uuid,
      name,
      rssi: Math.round(rssi),
      requiresSetupCode: this.uuidsRequiringSetupCode.has(uuid),
    }));
    const json = JSON.stringify(devices);
    if (json !== this.publishedJson) this.onDevices(devices);
    this.publishedJson = json;
  }
}
