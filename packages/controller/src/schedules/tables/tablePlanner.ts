import type { Device, DeviceConfiguration, NetworkRecords } from '@eavelight/api';
import { getToday } from '@eavelight/core';

import type { ControllerContext } from '../../context';
import type { ConfigurationChange, ReconcilerStep } from '../../reconciler/step';
import { applyWrittenSchedules, restoreDisplayedState } from '../transitions/restoreState';
import type { WriteMode } from './deviceTable';
import { multicastRules } from './multicastRules';
import { getTableRecord } from './tableRecord';
import { getTableTarget, getWriteAheadChange, type TableTarget } from './tableTarget';

/** Keeps one upload far below the server's body limit. */
const SAVE_BATCH_SIZE = 250;

interface PendingWrite {
  device: Device;
  configuration: DeviceConfiguration;
  target: TableTarget;
}

/** Plans and executes the writes of schedule tables. */
export class TablePlanner {
  /** Lights on which an offline gateway found another controller's table. */
  private readonly foreignTableIds = new Set<string>();

  constructor(private readonly context: ControllerContext) {}

  /** Records all pending edits at once, then multicasts the rules tables that lights share. */
  async prepareWrites(devices: readonly Device[], signal: AbortSignal): Promise<void> {
    const { host } = this.context;
    if (host.isOnline()) this.foreignTableIds.clear();
    const records = host.getRecords();
    const writes = devices.flatMap((device) => {
      const configuration = records.configurations[device.id];
      return (configuration && this.getPendingWrite(device, configuration, records)) ?? [];
    });
    await this.saveWriteAhead(writes);

    const bytesByDeviceId = new Map<string, Uint8Array>();
    for (const { device, configuration, target } of writes) {
      const { rulesBytes } = target.table;
      const isRetry = configuration.scheduleFailureCount > 0;
      if (rulesBytes && !isRetry && this.getWriteMode(target) !== 'guardedExtension')
        bytesByDeviceId.set(device.id, rulesBytes);
    }
    await multicastRules(this.context, bytesByDeviceId, signal);
  }

  getStep(
    device: Device,
    configuration: DeviceConfiguration,
    records: NetworkRecords,
  ): ReconcilerStep | null {
    const write = this.getPendingWrite(device, configuration, records);
    if (!write) return null;
    const { table, setDigest } = write.target;
    return {
      key: `schedules:${setDigest}:${table.digest}:${getTableRecord(configuration).sceneCapacity}`,
      execute: ({ signal }) => this.executeWrite(write, signal),
    };
  }

  private getPendingWrite(
    device: Device,
    configuration: DeviceConfiguration,
    records: NetworkRecords,
  ): PendingWrite | null {
    if (this.foreignTableIds.has(device.id)) return null;
    const today = getToday(records.network.timezone, this.context.clock.getTime());
    const target = getTableTarget(records, device, configuration, today);
    return target && { device, configuration, target };
  }

  private getWriteMode({ isEdit }: TableTarget): WriteMode {
    if (isEdit) return 'edit';
    const { kind, host } = this.context;
    return kind === 'gateway' && !host.isOnline() ? 'guardedExtension' : 'extension';
  }

  private async saveWriteAhead(writes: readonly PendingWrite[]): Promise<void> {
    const { host, controllerId } = this.context;
    const configurations = writes.flatMap(({ configuration, target }) => {
      const change = getWriteAheadChange(configuration, target);
      // The device has acknowledged nothing, so any other controller's later record must win.
      const acknowledgedAt = new Date(Date.parse(configuration.acknowledgedAt) + 1).toISOString();
      return change ? { ...configuration, ...change, acknowledgedAt, controllerId } : [];
    });
    while (configurations.length > 0)
      await host.saveConfigurations(configurations.splice(0, SAVE_BATCH_SIZE));
  }

  private async executeWrite(
    write: PendingWrite,
    signal: AbortSignal,
  ): Promise<ConfigurationChange> {
    const { context } = this;
    const { device, configuration, target } = write;
    const { set, storedSet, table, fingerprints, isEdit } = target;
    const record = getTableRecord(configuration);
    await this.saveWriteAhead([write]);
    const result = await table.writeToDevice({
      context,
      device,
      signal,
      record,
      mode: this.getWriteMode(target),
      restoreState: () => restoreDisplayedState(context, device),
    });
    if (result.kind === 'foreignTable') {
      this.foreignTableIds.add(device.id);
      return {};
    }
    if (result.kind === 'sceneRegisterFull') {
      const { sceneCapacity } = result;
      return {
        scheduleTable: JSON.stringify({
          ...record,
          sceneCapacity,
          pendingDigest: target.setDigest,
        }),
      };
    }

    const { scheduleValidUntil } = configuration;
    const hadExpired =
      scheduleValidUntil !== null && Date.parse(scheduleValidUntil) <= context.clock.getTime();
    const isLeftToGateway =
      storedSet !== set && context.host.getRecords().network.gatewayId !== null;
    if (!isLeftToGateway)
      await applyWrittenSchedules(context, device, storedSet, isEdit || hadExpired);
    const writtenRecord = {
      ...record,
      ...result.changes,
      digest: table.digest,
      pendingDigest: null,
    };
    return {
      scheduleFingerprints: fingerprints,
      scheduleValidUntil:
        table.validUntil === null ? null : new Date(table.validUntil).toISOString(),
      scheduleFailureCount: 0,
      scheduleTable: set.schedules.length > 0 ? JSON.stringify(writtenRecord) : null,
    };
  }
}
