import {
  type Advertisement,
  type BleCentral,
  type BluetoothState,
  bytesToHex,
  Emitter,
  type MeshAdvertisement,
  parseAdvertisement,
} from '@eavelight/mesh';
import { createStore } from 'zustand/vanilla';

import { waitForValue, type WaitOptions } from '../async';

/** Android silently ignores the sixth scan start within 30 s. */
const MAX_SCAN_START_COUNT = 5;
const SCAN_START_WINDOW_MS = 31_000;
const COOLDOWN_MS = SCAN_START_WINDOW_MS / MAX_SCAN_START_COUNT;

/** Android demotes a long-running scan to one that gets few or no results. */
const MAX_SCAN_DURATION_MS = 5 * 60_000;

export interface ScanResult extends Advertisement {
  content: MeshAdvertisement;
}

/** The device UUID in hex, or null unless the advertiser is unprovisioned. */
export function getUnprovisionedUuid({ content }: ScanResult): string | null {
  return content.type === 'unprovisioned' ? bytesToHex(content.deviceUuid) : null;
}

/** The process's one Bluetooth scan, which runs while it has subscribers and the radio is ready. */
export class Scanner {
  readonly bluetoothState = createStore<BluetoothState>(() => 'unknown');
  /** Peripherals whose cached GATT table may list the wrong mesh service. */
  readonly staleGattPeripheralIds = new Set<string>();
  private readonly results = new Emitter<ScanResult>();
  /** Receives results without keeping the scan running. */
  readonly subscribePassively = this.results.subscribe;
  private readonly unsubscribeFromState: () => void;
  private subscriberCount = 0;
  private startTimes: number[] = [];
  private stopPlatformScan: (() => void) | null = null;
  private restartTimer: ReturnType<typeof setTimeout> | undefined;
  private cooldownTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(readonly central: BleCentral) {
    this.unsubscribeFromState = central.subscribeToState((state) => this.setState(state));
    void this.refreshState();
  }

  /** Reads the state again; platforms send no event for a change made in system settings. */
  async refreshState(): Promise<void> {
    this.setState(await this.central.getState().catch(() => 'unknown' as const));
  }

  async requestPermission(): Promise<void> {
    this.setState(await this.central.requestPermission());
  }

  /** Scans until the returned function is called. */
  subscribe(listener: (result: ScanResult) => void): () => void {
    const unsubscribe = this.results.subscribe(listener);
    this.subscriberCount++;
    this.updateScan();
    return () => {
      unsubscribe();
      this.subscriberCount--;
      this.updateScan();
    };
  }

  findResult(
    predicate: (result: ScanResult) => boolean,
    options: WaitOptions,
  ): Promise<ScanResult | null> {
    return waitForValue(
      (resolve) =>
        this.subscribe((result) => {
          if (predicate(result)) resolve(result);
        }),
      options,
    );
  }

  /** Ends an unused scan before its cooldown, because timers do not run in the background. */
  stopIdleScan(): void {
    if (this.subscriberCount === 0) this.stopScan();
  }

  dispose(): void {
    this.unsubscribeFromState();
    this.stopScan();
  }

  private setState(state: BluetoothState): void {
    this.bluetoothState.setState(state, true);
    this.updateScan();
  }

  private updateScan(): void {
    if (this.bluetoothState.getState() !== 'ready') return this.stopScan();
    if (this.cooldownTimer !== undefined) return;
    if (this.subscriberCount === 0) this.stopScan();
    else if (!this.stopPlatformScan) this.startScan();
  }

  /** The scan is neither stopped nor restarted until the cooldown ends. */
  private startScan(): void {
    const oldestStartTime = this.startTimes.at(-MAX_SCAN_START_COUNT) ?? -Infinity;
    const waitMs = oldestStartTime + SCAN_START_WINDOW_MS - performance.now();
    if (waitMs > 0) return this.startCooldown(Math.ceil(waitMs));
    this.startTimes = [...this.startTimes, performance.now()].slice(-MAX_SCAN_START_COUNT);
    this.startCooldown();
    clearTimeout(this.restartTimer);
    this.restartTimer = setTimeout(() => {
      this.stopScan();
      this.updateScan();
    }, MAX_SCAN_DURATION_MS);
    let hasFailed = false;
    const stopPlatformScan = this.central.startScan(
      (advertisement) => {
        const content = parseAdvertisement(advertisement);
        if (content) this.results.emit({ ...advertisement, content });
      },
      () => {
        hasFailed = true;
        this.stopPlatformScan = null;
        this.startCooldown();
      },
    );
    if (!hasFailed) this.stopPlatformScan = stopPlatformScan;
  }

  private startCooldown(durationMs = COOLDOWN_MS): void {
    clearTimeout(this.cooldownTimer);
    this.cooldownTimer = setTimeout(() => {
      this.cooldownTimer = undefined;
      this.updateScan();
    }, durationMs);
  }

  private stopScan(): void {
    clearTimeout(this.restartTimer);
    clearTimeout(this.cooldownTimer);
    this.cooldownTimer = undefined;
    this.stopPlatformScan?.();
    this.stopPlatformScan = null;
  }
}
