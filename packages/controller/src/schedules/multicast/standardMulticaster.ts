import type { Device } from '@eavelight/api';
import { getDeviceGroups } from '@eavelight/core';
import { SerialQueue } from '@eavelight/mesh';

import { getAddressedDevices } from '../../commands/addressing';
import { MAX_ACKNOWLEDGED_DEVICE_COUNT } from '../../commands/messageDelivery';
import type { ControllerContext } from '../../context';
import type { ReconcilerStep } from '../../reconciler/step';
import { type GetPendingWrite, type PendingWrite, saveWriteAhead } from '../tables/pendingWrite';
import type { SchedulerRegister } from '../tables/schedulerEntries';
import { getTableRecord } from '../tables/tableRecord';
import type { WriterElection } from '../tables/writerElection';
import {
  getMulticastAddresses,
  getTableReceivers,
  MIN_MULTICAST_LIGHT_COUNT,
} from './destinations';
import { writeAcknowledged, writeUnacknowledged } from './groupWrite';
import { getLightScenes, isUniformScene } from './multicastScenes';
import { findSharedTable } from './sharedTable';

/** An extension changes so few entries that verifying a multicast costs as much as writing them. */
function isStandardEdit({ device, target }: PendingWrite): boolean {
  return device.scheduleSupport === 'scheduler' && target.isEdit;
}

function wasMulticast({ configuration, target }: PendingWrite): boolean {
  return getTableRecord(configuration).multicastDigest === target.setDigest;
}

/**
 * Multicasts the edits that standard lights share. It never completes a write: each light's own
 * step follows, and verifies and repairs its table.
 */
export class StandardMulticaster {
  /** Responses from several groups at once would collide. */
  private readonly groupQueue = new SerialQueue();
  /** The lights whose write has begun in this pass, with the entries that they acknowledged. */
  private readonly acknowledgedEntries = new Map<string, SchedulerRegister>();

  constructor(
    private readonly context: ControllerContext,
    private readonly election: WriterElection,
    private readonly getPendingWrite: GetPendingWrite,
  ) {}

  /** Call before each pass: another controller may have written since the last one. */
  resetAcknowledgments(): void {
    this.acknowledgedEntries.clear();
  }

  /** Writes to the addresses with too many devices to acknowledge. */
  async writeLargeGroups(writes: readonly PendingWrite[], signal: AbortSignal): Promise<void> {
    const unsentEdits = writes.filter((write) => isStandardEdit(write) && !wasMulticast(write));
    if (unsentEdits.length < MIN_MULTICAST_LIGHT_COUNT) return;
    for (const address of getMulticastAddresses(this.context.host.getRecords())) {
      if (this.getDevices(address).length <= MAX_ACKNOWLEDGED_DEVICE_COUNT) return;
      await this.writeLargeGroup(address, signal);
    }
  }

  /** The step that writes to a group of the light, if it is the first of that group in this pass. */
  getStep(write: PendingWrite): ReconcilerStep | null {
    if (!isStandardEdit(write) || this.hasBegunWrite(write.device)) return null;
    return {
      key: 'multicast',
      execute: async ({ signal }) => {
        await this.groupQueue.run(() => this.writeSmallGroups(write.device, signal), signal);
        return {};
      },
    };
  }

  /** Excludes `device` from later multicasts, and returns what it acknowledged in an earlier one. */
  beginUnicastWrite(device: Device): SchedulerRegister {
    const entries = this.acknowledgedEntries.get(device.id) ?? [];
    this.acknowledgedEntries.set(device.id, []);
    return entries;
  }

  private hasBegunWrite(device: Device): boolean {
    return this.acknowledgedEntries.has(device.id);
  }

  private getDevices(address: number): readonly Device[] {
    return getAddressedDevices(this.context.host.getRecords(), address);
  }

  private async writeLargeGroup(address: number, passSignal: AbortSignal): Promise<void> {
    const { context } = this;
    const table = await findSharedTable(context, address, this.getPendingWrite);
    if (!table || table.writes.some(wasMulticast)) return;
    // Unicast Sets would keep this many lights on a scene for minutes.
    const hasUniformScenes = table.missingSceneNumbers.every((sceneNumber) =>
      isUniformScene(getLightScenes(table.lights, sceneNumber)),
    );
    if (!hasUniformScenes) return;
    await saveWriteAhead(context, table.writes);
    await this.election.runWrite(passSignal, (signal) =>
      writeUnacknowledged({ context, address, signal }, table),
    );
  }

  private async writeSmallGroups(device: Device, signal: AbortSignal): Promise<void> {
    const records = this.context.host.getRecords();
    for (const address of getMulticastAddresses(records, getDeviceGroups(records, device.id))) {
      const devices = this.getDevices(address);
      const isCandidate =
        devices.length >= MIN_MULTICAST_LIGHT_COUNT &&
        devices.length <= MAX_ACKNOWLEDGED_DEVICE_COUNT &&
        !getTableReceivers(records, address, 'scheduler').some((each) => this.hasBegunWrite(each));
      if (isCandidate) await this.writeSmallGroup(address, signal);
    }
    if (!this.hasBegunWrite(device)) this.beginUnicastWrite(device);
  }

  private async writeSmallGroup(address: number, stepSignal: AbortSignal): Promise<void> {
    const { context } = this;
    const table = await findSharedTable(context, address, this.getPendingWrite);
    if (!table) return;
    await saveWriteAhead(context, table.writes);
    const lights = await this.election.runWrite(stepSignal, (signal) =>
      writeAcknowledged({ context, address, signal }, table),
    );
    for (const { id } of table.receivers) this.acknowledgedEntries.set(id, []);
    for (const { device } of lights) this.acknowledgedEntries.set(device.id, table.register);
  }
}
