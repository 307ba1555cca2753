import type { Device, DeviceConfiguration, NetworkRecords } from '@eavelight/api';
import { memoizeByIdentity } from '@eavelight/core';
import { shallow } from 'zustand/vanilla/shallow';

import { isLateDevice } from '../link/keyGenerations';
import { getUnprovisionedUuid, type ScanResult } from '../link/scanner';
import { ProgressTracker, type ReconcilerProgress } from './progressTracker';
import { type ReconcilerDependencies, ReconcilerPass } from './reconcilerPass';
import { RetryPolicy } from './retryPolicy';

/** Lets a burst of edits share one pass. */
const PASS_DELAY_MS = 200;
/** How long a gateway leaves a new device to the phone that is commissioning it. */
const NEW_DEVICE_DELAY_MS = 60_000;

export interface ReconcilerState {
  progress: ReconcilerProgress | null;
  /** Devices with outstanding work whose last attempt failed. */
  failedDeviceIds: readonly string[];
}

const getRemovedIdsByUuid = memoizeByIdentity(
  (devices: NetworkRecords['devices']) =>
    new Map(
      Object.values(devices)
        .filter((device) => device.isRemovalPending)
        .map((device) => [device.uuid, device.id]),
    ),
);

/** Decides when a pass runs and which devices it covers. */
export class Reconciler {
  /** Devices that are being commissioned, which passes leave alone. */
  readonly claimedUuids = new Set<string>();
  private readonly confirmedResetIds = new Set<string>();
  private readonly retryPolicy = new RetryPolicy();
  private readonly progress: ProgressTracker;
  private subscriptions: (() => void)[] = [];
  private radio: AbortController | null = null;
  private connection = new AbortController();
  private runningPass: Promise<void> | null = null;
  private passTimer: ReturnType<typeof setTimeout> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private hostSnapshot: unknown[] = [];
  private failedDeviceIds: string[] = [];
  private isPassRequested = false;
  private isForced = false;

  constructor(
    private readonly dependencies: ReconcilerDependencies,
    private readonly publishState: (state: Partial<ReconcilerState>) => void,
  ) {
    this.progress = new ProgressTracker((progress) => publishState({ progress }));
  }

  start(): void {
    if (this.radio) return;
    const { host, link, scanner } = this.dependencies;
    this.radio = new AbortController();
    this.subscriptions = [
      host.subscribe(() => this.handleHostChange()),
      link.subscribeToConnection((isConnected) => this.handleConnectionChange(isConnected)),
      scanner.subscribePassively((result) => this.confirmObservedReset(result)),
      scanner.bluetoothState.subscribe(() => this.requestPass()),
    ];
    this.requestPass();
  }

  async stop(): Promise<void> {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.radio?.abort();
    this.radio = null;
    this.connection.abort();
    clearTimeout(this.passTimer);
    clearTimeout(this.retryTimer);
    this.passTimer = undefined;
    await this.runningPass;
  }

  requestPass(): void {
    if (!this.radio) return;
    this.isPassRequested = true;
    this.passTimer ??= setTimeout(() => {
      this.passTimer = undefined;
      void this.runRequestedPass();
    }, PASS_DELAY_MS);
  }

  /** Retries devices without waiting for their backoff, as when they come back online. */
  retryDevices(deviceIds: readonly string[]): void {
    if (this.retryPolicy.expireDelays(deviceIds)) this.requestPass();
  }

  /** Runs a pass over every device, even with a gateway connected, and resolves when it ends. */
  async reconcileNow(): Promise<void> {
    await this.runningPass;
    this.retryPolicy.expireDelays();
    this.isForced = true;
    this.isPassRequested = true;
    await this.runRequestedPass();
  }

  private handleHostChange(): void {
    const { host, isDeferringToGateway } = this.dependencies;
    const snapshot = [
      host.getRecords(),
      host.getKeys(),
      host.getLease(),
      host.areRecordsComplete(),
      isDeferringToGateway(),
    ];
    if (!shallow(snapshot, this.hostSnapshot)) this.requestPass();
    this.hostSnapshot = snapshot;
  }

  private handleConnectionChange(isConnected: boolean): void {
    this.connection.abort();
    if (!isConnected) return;
    this.connection = new AbortController();
    this.requestPass();
  }

  /** A device that advertises as unprovisioned was reset, by Node Reset or by hand. */
  private confirmObservedReset(result: ScanResult): void {
    const { host, scanner, reportError } = this.dependencies;
    const uuid = getUnprovisionedUuid(result);
    const deviceId = uuid && getRemovedIdsByUuid(host.getRecords().devices).get(uuid);
    if (!deviceId || !host.getKeys()?.deviceKeys[deviceId]) return;
    if (this.confirmedResetIds.has(deviceId)) return;
    this.confirmedResetIds.add(deviceId);
    scanner.staleGattPeripheralIds.add(result.peripheralId);
    void host
      .confirmReset([deviceId])
      .catch(reportError)
      .finally(() => this.confirmedResetIds.delete(deviceId));
  }

  private runRequestedPass(): Promise<void> {
    if (this.runningPass || !this.isPassRequested) return this.runningPass ?? Promise.resolve();
    this.isPassRequested = false;
    this.runningPass = this.runPass()
      .catch(this.dependencies.reportError)
      .finally(() => {
        this.runningPass = null;
        this.progress.resetProgress();
        if (this.isPassRequested) this.requestPass();
      });
    return this.runningPass;
  }

  private isEligible(
    device: Device,
    configuration: DeviceConfiguration,
    isForced: boolean,
  ): boolean {
    const { kind, host, isDeferringToGateway } = this.dependencies;
    const { isSetUp } = configuration;
    if (this.claimedUuids.has(device.uuid)) return false;
    const { network } = host.getRecords();
    // A skipped device's timeouts would delay each remaining phase for the other devices.
    if (network.keyRefresh?.skippedDeviceIds.includes(device.id)) return false;
    // A late device needs a direct connection, for which the gateway may be too far away.
    const isLate = isLateDevice(network, configuration);
    if (!isForced && isSetUp && !isLate && isDeferringToGateway()) return false;
    if (!isForced && !isSetUp && kind === 'gateway') {
      this.retryPolicy.postponeFirstAttempt(device.id, NEW_DEVICE_DELAY_MS);
    }
    return this.retryPolicy.isDue(device.id);
  }

  private async runPass(): Promise<void> {
    const { host, link, scanner, isDeferringToGateway } = this.dependencies;
    const { isForced, radio, retryPolicy, progress } = this;
    this.isForced = false;
    if (!radio || !host.areRecordsComplete() || scanner.bluetoothState.getState() !== 'ready')
      return;
    const startTime = performance.now();
    const isConnected = link.isConnected();
    let plannedInputs: unknown[] = [];
    const pass = new ReconcilerPass({
      ...this.dependencies,
      retryPolicy,
      progress,
      isEligible: (device, configuration) => this.isEligible(device, configuration, isForced),
      isPreempted: () => !shallow(plannedInputs, getConfigurationInputs(host.getRecords())),
      connectionSignal: this.connection.signal,
      radioSignal: radio.signal,
    });

    const hasPendingDevices = isConnected && (await pass.getPendingDevices()).length > 0;
    if (hasPendingDevices && host.isOnline()) {
      // Another controller may have done the work. If the pull fails, the cached records apply.
      await host.pullChanges().catch(() => undefined);
    }
    await pass.updateLateDevices();
    if (isConnected) {
      if (hasPendingDevices) await pass.configureDevices();
      plannedInputs = getConfigurationInputs(host.getRecords());
      if (isForced || !isDeferringToGateway()) await pass.runFeaturePlanners();
    }
    if (radio.signal.aborted) return;
    retryPolicy.retainEntries((deviceId) => pass.hasWork(deviceId));
    this.scheduleRetry(startTime);
  }

  private scheduleRetry(passStartTime: number): void {
    const failedDeviceIds = this.retryPolicy.getFailedDeviceIds();
    if (!shallow(failedDeviceIds, this.failedDeviceIds)) this.publishState({ failedDeviceIds });
    this.failedDeviceIds = failedDeviceIds;
    clearTimeout(this.retryTimer);
    const delayMs = this.retryPolicy.getNextDelayMs(passStartTime);
    if (delayMs !== null) this.retryTimer = setTimeout(() => this.requestPass(), delayMs);
  }
}

/** The records from which keys, subscriptions and removals are planned. */
function getConfigurationInputs({ devices, groups, network }: NetworkRecords): unknown[] {
  return [devices, groups, network.keyGeneration, network.keyRefresh?.phase];
}
