import type { Device, DeviceState } from '@eavelight/api';
import { DEFAULT_LIGHT_STATE, getTargetDevices, type Clock } from '@eavelight/core';
import { delay, Emitter, isMeshError } from '@eavelight/mesh';

import { runConcurrently } from '../async';
import { getDevicesByAddress } from '../commands/addressing';
import type { ControllerHost } from '../host';
import type { MeshLink } from '../link/meshLink';
import { runWhileConnected } from '../link/runWhileConnected';
import { getTableRecord } from '../schedules/tables/tableRecord';
import { readPower } from './readPower';
import type { StatusStore } from './statusStore';

const POLL_CONCURRENCY = 3;
/** Each worker's pause before a request, so that polling takes under 20 PDUs in 10 s. */
const POLL_DELAY_MS = 1_500;
const POLL_CYCLE_INTERVAL_MS = 60_000;
/** Polling pauses after a Set, whose retries or Scene Store would make a reading misleading. */
const POLL_SUSPENSION_MS = 10_000;
/** How often an unchanged state is uploaded again, which keeps `lastSeenAt` current. */
const HEALTH_REFRESH_INTERVAL_MS = 10 * 60_000;

export interface HealthMonitorOptions {
  clock: Clock;
  host: ControllerHost;
  link: MeshLink;
  status: StatusStore;
  isDeferringToGateway: () => boolean;
  reportError: (error: unknown) => void;
}

/** Tracks reachability from every reply, and reads back power one device at a time. */
export class HealthMonitor {
  private readonly recoveries = new Emitter<string>();
  /** Reports the ID of a device that replies after being offline. */
  readonly subscribeToRecoveries = this.recoveries.subscribe;
  private readonly lastPollTimes = new Map<string, number>();
  private readonly subscriptions: (() => void)[];
  private suspendedUntil = -Infinity;

  constructor(private readonly options: HealthMonitorOptions) {
    const { host, link, reportError } = options;
    this.subscriptions = [
      link.subscribeToMessages(({ src }) => {
        const { devices, configurations } = host.getRecords();
        const device = getDevicesByAddress(devices).get(src);
        if (device && configurations[device.id]?.isSetUp) this.recordHealth(device.id, 'online');
      }),
      runWhileConnected(link, (signal) => this.pollRepeatedly(signal), reportError),
    ];
  }

  recordHealth(deviceId: string, state: DeviceState): void {
    const { status } = this.options;
    const previous = status.getHealth(deviceId);
    const now = Date.now();
    if (previous?.state === state && now - previous.observedAt < HEALTH_REFRESH_INTERVAL_MS) return;
    status.setHealth([deviceId], { state, observedAt: now }, 'local');
    if (state === 'online' && previous?.state === 'offline') this.recoveries.emit(deviceId);
  }

  suspendPolling(): void {
    this.suspendedUntil = performance.now() + POLL_SUSPENSION_MS;
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private isSuspended(): boolean {
    return performance.now() < this.suspendedUntil;
  }

  /** The least recently checked first, so that short sessions cover a large network in turn. */
  private getDevicesToPoll(): Device[] {
    const { host, status, isDeferringToGateway } = this.options;
    if (isDeferringToGateway()) return [];
    const records = host.getRecords();
    const getCheckTime = ({ id }: Device): number =>
      this.lastPollTimes.get(id) ?? status.getHealth(id)?.observedAt ?? 0;
    return getTargetDevices(records, { kind: 'network' })
      .filter(({ id }) => records.configurations[id]?.isSetUp !== false)
      .sort((first, second) => getCheckTime(first) - getCheckTime(second));
  }

  private async pollRepeatedly(signal: AbortSignal): Promise<never> {
    for (;;) {
      await runConcurrently(this.getDevicesToPoll(), POLL_CONCURRENCY, async (device) => {
        do await delay(POLL_DELAY_MS, signal);
        while (this.isSuspended());
        await this.pollDevice(device, signal);
      });
      await delay(POLL_CYCLE_INTERVAL_MS, signal);
    }
  }

  private async pollDevice(device: Device, signal: AbortSignal): Promise<void> {
    this.lastPollTimes.set(device.id, Date.now());
    try {
      const isOn = await readPower(this.options.link, device, signal);
      if (!this.isSuspended()) this.correctPower(device, isOn);
    } catch (error) {
      if (isMeshError(error, 'responseTimeout')) this.recordHealth(device.id, 'offline');
      else this.options.reportError(error);
    }
  }

  private correctPower({ id: deviceId }: Device, on: boolean): void {
    const { clock, host, status } = this.options;
    const displayed = status.getDisplayedState(deviceId);
    const { state = DEFAULT_LIGHT_STATE, changedAt = 0, isManual = false } = displayed ?? {};
    // A light runs a transition by its own clock, which can be seconds behind.
    if (state.on === on || Math.abs(clock.getTime() - changedAt) < POLL_SUSPENSION_MS) return;
    // An interrupted Scene Store leaves a light on until its write is repeated.
    const configuration = host.getRecords().configurations[deviceId];
    if (on && displayed && configuration && getTableRecord(configuration).pendingDigest !== null)
      return;
    // The correction keeps its date, so any later command or transition still replaces it.
    const corrected = { state: { ...state, on }, changedAt: changedAt + 1, isManual };
    status.setDisplayedState([deviceId], corrected, 'local');
  }
}
