import type { Device, DeviceConfiguration } from '@eavelight/api';
import { visitInTimeSlices } from '@eavelight/core';

import type { ControllerContext } from '../../context';
import type { ConfigurationChange } from '../../reconciler/step';
import { getTableRecord, type TableRecord } from './tableRecord';
import { getWriteAheadChange, type TableTarget } from './tableTarget';

/** Keeps one upload far below the server's body limit. */
const SAVE_BATCH_SIZE = 250;

export interface PendingWrite {
  device: Device;
  configuration: DeviceConfiguration;
  target: TableTarget;
}

/** Returns null for a device that needs no write now. */
export type GetPendingWrite = (device: Device) => PendingWrite | null;

export async function collectPendingWrites(
  devices: readonly Device[],
  getPendingWrite: GetPendingWrite,
): Promise<PendingWrite[]> {
  const writes: PendingWrite[] = [];
  await visitInTimeSlices(devices, (device) => {
    const write = getPendingWrite(device);
    if (write) writes.push(write);
  });
  return writes;
}

/** False for a light that is offline, or on which this write has failed before. */
export function isReachable(
  { status }: ControllerContext,
  { device, configuration, target }: PendingWrite,
): boolean {
  const isRetry =
    configuration.scheduleFailureCount > 0 &&
    getTableRecord(configuration).pendingDigest === target.setDigest;
  return !isRetry && status.getHealth(device.id)?.state !== 'offline';
}

async function saveChanges<Write extends PendingWrite>(
  { host, controllerId }: ControllerContext,
  writes: readonly Write[],
  getChange: (configuration: DeviceConfiguration, write: Write) => ConfigurationChange | null,
): Promise<void> {
  for (let start = 0; start < writes.length; start += SAVE_BATCH_SIZE) {
    const { configurations } = host.getRecords();
    const changedConfigurations = writes.slice(start, start + SAVE_BATCH_SIZE).flatMap((write) => {
      const configuration = configurations[write.device.id];
      const change = configuration && getChange(configuration, write);
      if (!change) return [];
      // The device has not acknowledged the table, so any other controller's later record must win.
      const acknowledgedAt = new Date(Date.parse(configuration.acknowledgedAt) + 1).toISOString();
      return { ...configuration, ...change, acknowledgedAt, controllerId };
    });
    if (changedConfigurations.length > 0) await host.saveConfigurations(changedConfigurations);
  }
}

/** Must precede the first message of `writes`. */
export function saveWriteAhead(
  context: ControllerContext,
  writes: readonly PendingWrite[],
): Promise<void> {
  return saveChanges(context, writes, (configuration, { target }) =>
    getWriteAheadChange(configuration, target),
  );
}

/** Records the finished part of `writes`, so that it is not repeated after an interruption. */
export function saveProgress<Write extends PendingWrite>(
  context: ControllerContext,
  writes: readonly Write[],
  getRecordChanges: (write: Write) => Partial<TableRecord>,
): Promise<void> {
  return saveChanges(context, writes, (configuration, write) => {
    const record = getTableRecord(configuration);
    // Another controller may have completed the write meanwhile.
    if (record.pendingDigest !== write.target.setDigest) return null;
    const scheduleTable = JSON.stringify({ ...record, ...getRecordChanges(write) });
    return scheduleTable === configuration.scheduleTable ? null : { scheduleTable };
  });
}
