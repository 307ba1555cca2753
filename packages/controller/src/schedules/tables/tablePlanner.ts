import type { Device, DeviceConfiguration, NetworkRecords } from '@eavelight/api';
import { getToday, visitInTimeSlices } from '@eavelight/core';

import type { ControllerContext } from '../../context';
import type { ConfigurationChange, ReconcilerStep } from '../../reconciler/step';
import { applyWrittenSchedules } from '../transitions/restoreState';
import type { WriteMode } from './deviceTable';
import { multicastRules } from './multicastRules';
import { getTableRecord, type TableRecord } from './tableRecord';
import {
  getTableTarget,
  getWriteAheadChange,
  type TableTarget,
  isDeferredToDaytime,
} from './tableTarget';
import type { WriterElection } from './writerElection';
import { getLastAction } from './schedulerRegister';
import { shallow } from 'zustand/vanilla/shallow';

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

  constructor(
    private readonly context: ControllerContext,
    private readonly election: WriterElection,
  ) {}

  /** Records all pending edits at once, then multicasts the rules tables that lights share. */
  async prepareWrites(devices: readonly Device[], signal: AbortSignal): Promise<void> {
    const { host } = this.context;
    if (host.isOnline()) this.foreignTableIds.clear();
    const writes: PendingWrite[] = [];
    await visitInTimeSlices(devices, (device) => {
      const records = host.getRecords();
      const configuration = records.configurations[device.id];
      const write = configuration && this.getPendingWrite(device, configuration, records);
      if (write) writes.push(write);
    });
    for (let start = 0; start < writes.length; start += SAVE_BATCH_SIZE) {
      await this.saveWriteAhead(writes.slice(start, start + SAVE_BATCH_SIZE));
    }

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
    const sceneDigests = { ...getTableRecord(configuration).sceneDigests };
    return {
      key: `schedules:${setDigest}:${table.digest}:${getTableRecord(configuration).sceneCapacity}`,
      execute: ({ signal }) => this.executeWrite(write, sceneDigests, signal),
      getInterruptionChange: () => this.getSceneProgressChange(write, sceneDigests),
    };
  }

  /** Records the scenes of an interrupted write, so that the next attempt does not show them again. */
  private getSceneProgressChange(
    { device, configuration }: PendingWrite,
    sceneDigests: TableRecord['sceneDigests'],
  ): ConfigurationChange {
    const saved = this.context.host.getRecords().configurations[device.id];
    if (!saved || shallow(sceneDigests, getTableRecord(configuration).sceneDigests)) return {};
    return { scheduleTable: JSON.stringify({ ...getTableRecord(saved), sceneDigests }) };
  }

  private getPendingWrite(
    device: Device,
    configuration: DeviceConfiguration,
    records: NetworkRecords,
  ): PendingWrite | null {
    if (this.foreignTableIds.has(device.id) || this.election.isSuspended()) return null;
    const { timezone } = records.network;
    const now = this.context.clock.getTime();
    const target = getTableTarget(records, device, configuration, getToday(timezone, now));
    if (!target || isDeferredToDaytime(target, configuration, timezone, now)) return null;
    return { device, configuration, target };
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
    if (configurations.length > 0) await host.saveConfigurations(configurations);
  }

  private async executeWrite(
    write: PendingWrite,
    sceneDigests: TableRecord['sceneDigests'],
    stepSignal: AbortSignal,
  ): Promise<ConfigurationChange> {
    const { context } = this;
    const { device, configuration, target } = write;
    const { set, storedSet, table, fingerprints, isEdit } = target;
    const record = getTableRecord(configuration);
    await this.saveWriteAhead([write]);
    const mode = this.getWriteMode(target);
    const result = await this.election.runWrite(stepSignal, (signal) =>
      table.writeToDevice({ context, device, signal, record, mode, sceneDigests }),
    );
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
    const [previousAction, action] = [record.entries, result.changes.entries ?? []].map((entries) =>
      getLastAction(entries, context.host.getRecords().network.timezone, context.clock.getTime()),
    );
    if (!isLeftToGateway) {
      await applyWrittenSchedules(context, device, storedSet, {
        hadTable: record.digest !== null,
        wasOutdated: isEdit || hadExpired,
        hasOtherLastAction: action !== previousAction,
      });
    }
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
