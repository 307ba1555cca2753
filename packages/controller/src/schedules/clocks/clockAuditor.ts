import type { Device } from '@eavelight/api';
import { isMeshError } from '@eavelight/mesh';

import { getIds } from '../../collections';
import type { ControllerContext } from '../../context';
import type { ReconcilerStep } from '../../reconciler/step';
import type { StatusChange } from '../../status/statusStore';
import type { DeviceSession } from '../requestFromDevice';
import { MINUTE_MS } from '../timers';
import { applyMissedTransition } from '../transitions/restoreState';
import { type ClockReading, readClock, setClock } from './deviceClock';

/** An audit reads at most this many clocks, and all the others only if one of them is wrong. */
export const CLOCK_SAMPLE_SIZE = 50;

const AUDIT_INTERVAL_MS = 5 * MINUTE_MS;
/** How long a light may have had power before the controller notices that it is back. */
const DETECTION_DELAY_MS = MINUTE_MS;

/** A device in neither set is due, such as one that was commissioned after the audit began. */
interface Audit {
  timezone: string;
  startTime: number;
  checkedIds: Set<string>;
  unsampledIds: Set<string>;
}

/** Decides which clocks to check: on each connection, periodically, and when a light returns. */
export class ClockAuditor {
  private readonly offlineIdsByAddress = new Map<number, string>();
  private readonly subscriptions: (() => void)[];
  private audit: Audit | null = null;
  private isAuditRequested = false;
  private sampleIndex: number;
  private connectionTime = 0;

  constructor(private readonly context: ControllerContext) {
    const { clock, link, status } = context;
    // Each start of the app begins with another sample.
    this.sampleIndex = Math.floor(clock.getTime());
    this.subscriptions = [
      link.subscribeToConnection(() => {
        this.isAuditRequested = true;
        this.connectionTime = clock.getTime();
      }),
      link.subscribeToMessages(({ src }) => this.handleMessage(src)),
      clock.subscribeToAdjustments(() => this.requestAudit()),
      status.subscribe((change) => this.handleStatusChange(change)),
    ];
  }

  requestPeriodicAudit(): void {
    const ageMs = this.context.clock.getTime() - (this.audit?.startTime ?? Infinity);
    if (ageMs >= AUDIT_INTERVAL_MS && !this.isAuditRequested) this.requestAudit();
  }

  /** Starts an audit if one is due. Devices that the previous audit left unchecked stay due. */
  prepareAudit(devices: readonly Device[]): void {
    const { timezone } = this.context.host.getRecords().network;
    if (!this.isAuditRequested && this.audit?.timezone === timezone) return;
    const deviceIds = getIds(devices.filter(({ scheduleSupport }) => scheduleSupport !== 'none'));
    const stride = Math.ceil(deviceIds.length / CLOCK_SAMPLE_SIZE);
    const sampleOffset = this.sampleIndex++ % stride;
    const unsampledIds = new Set(
      deviceIds.filter((id, index) => index % stride !== sampleOffset && !this.isDue(id)),
    );
    this.audit = {
      timezone,
      startTime: this.context.clock.getTime(),
      checkedIds: new Set(),
      unsampledIds,
    };
    this.isAuditRequested = false;
  }

  getStep(device: Device): ReconcilerStep | null {
    const { audit, context } = this;
    if (!audit || device.scheduleSupport === 'none' || !this.isDue(device.id)) return null;
    if (context.isDeferringToGateway()) return null;
    return {
      key: 'clock',
      execute: async ({ signal }) => {
        await this.correctClock({ context, device, signal }, audit);
        audit.checkedIds.add(device.id);
        return {};
      },
    };
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private isDue(deviceId: string): boolean {
    const { audit } = this;
    return audit !== null && !audit.checkedIds.has(deviceId) && !audit.unsampledIds.has(deviceId);
  }

  private requestAudit(): void {
    this.isAuditRequested = true;
    this.context.requestReconciliation();
  }

  private async correctClock(session: DeviceSession, audit: Audit): Promise<void> {
    const { context, device } = session;
    let reading: ClockReading;
    try {
      reading = await readClock(session);
    } catch (error) {
      if (!isMeshError(error, 'responseTimeout')) throw error;
      // An unpowered light is not a failure. It is checked when it next sends a message.
      this.offlineIdsByAddress.set(device.meshAddress, device.id);
      return;
    }
    if (reading.condition === 'accurate') return;
    if (audit.unsampledIds.size > 0) context.requestReconciliation();
    audit.unsampledIds.clear();
    const powerUpTime = Math.max(this.connectionTime, audit.startTime - DETECTION_DELAY_MS);
    await applyMissedTransition(context, device, reading, powerUpTime);
    await setClock(session);
  }

  private handleMessage(sourceAddress: number): void {
    const deviceId = this.offlineIdsByAddress.get(sourceAddress);
    if (deviceId === undefined) return;
    this.offlineIdsByAddress.delete(sourceAddress);
    this.audit?.checkedIds.delete(deviceId);
    this.audit?.unsampledIds.delete(deviceId);
    this.context.requestReconciliation();
  }

  private handleStatusChange({ kind, deviceIds }: StatusChange): void {
    if (kind !== 'health') return;
    const { host, status } = this.context;
    for (const device of deviceIds.flatMap((id) => host.getRecords().devices[id] ?? [])) {
      if (status.getHealth(device.id)?.state === 'offline')
        this.offlineIdsByAddress.set(device.meshAddress, device.id);
    }
  }
}
