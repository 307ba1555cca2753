import type { Device, DeviceConfiguration, NetworkRecords } from '@eavelight/api';
import { getToday } from '@eavelight/core';
import { MeshError } from '@eavelight/mesh';
import { shallow } from 'zustand/vanilla/shallow';

import type { ControllerContext } from '../../context';
import type { ConfigurationChange, ReconcilerStep } from '../../reconciler/step';
import { multicastRules } from '../multicast/multicastRules';
import { StandardMulticaster } from '../multicast/standardMulticaster';
import { applyWrittenSchedules } from '../transitions/restoreState';
import type { WriteMode } from './deviceTable';
import { collectPendingWrites, type PendingWrite, saveWriteAhead } from './pendingWrite';
import { getLastAction } from './schedulerEntries';
import { getTableRecord, type TableRecord } from './tableRecord';
import { getTableTarget, isDeferredToDaytime, type TableTarget } from './tableTarget';
import type { WriterElection } from './writerElection';

/** Plans and executes the writes of schedule tables. */
export class TablePlanner {
  /** Lights on which an offline gateway found another controller's table. */
  private readonly foreignTableIds = new Set<string>();
  /** The `setDigest` of each write that the running pass has prepared, by device ID. */
  private preparedDigests = new Map<string, string>();
  private readonly multicaster: StandardMulticaster;

  constructor(
    private readonly context: ControllerContext,
    private readonly election: WriterElection,
  ) {
    this.multicaster = new StandardMulticaster(context, election, this.getUnguardedWrite);
  }

  /** Records all pending edits at once, then multicasts the tables that lights share. */
  async prepareWrites(devices: readonly Device[], signal: AbortSignal): Promise<void> {
    const { context } = this;
    if (context.host.isOnline()) this.foreignTableIds.clear();
    this.multicaster.resetAcknowledgments();
    const writes = await collectPendingWrites(devices, this.getUnguardedWrite);
    this.preparedDigests = new Map(
      writes.map(({ device, target }) => [device.id, target.setDigest]),
    );
    await saveWriteAhead(context, writes);
    if (writes.some(({ target }) => target.table.rulesBytes))
      await multicastRules(context, this.getUnguardedWrite, signal);
    await this.multicaster.writeLargeGroups(writes, signal);
  }

  getStep(
    device: Device,
    configuration: DeviceConfiguration,
    records: NetworkRecords,
  ): ReconcilerStep | null {
    const write = this.getPendingWrite(device, records, configuration);
    if (!write) return null;
    const { isEdit, setDigest } = write.target;
    if (isEdit && this.preparedDigests.get(device.id) !== setDigest) return this.getDeferralStep();
    return this.multicaster.getStep(write) ?? this.getUnicastStep(write);
  }

  /** Leaves an edit to the next pass. Once any light has it by unicast, it cannot be multicast. */
  private getDeferralStep(): ReconcilerStep {
    return {
      key: 'schedules:deferral',
      execute: () => {
        this.context.requestReconciliation();
        return Promise.reject(new MeshError('aborted', 'The schedules changed during the pass.'));
      },
    };
  }

  private getUnicastStep(write: PendingWrite): ReconcilerStep {
    const record = getTableRecord(write.configuration);
    const { table, setDigest } = write.target;
    const sceneDigests = { ...record.sceneDigests };
    return {
      key: `schedules:${setDigest}:${table.digest}:${record.sceneCapacity}`,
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
    records = this.context.host.getRecords(),
    configuration = records.configurations[device.id],
  ): PendingWrite | null {
    if (!configuration || this.foreignTableIds.has(device.id) || this.election.isSuspended())
      return null;
    const { timezone } = records.network;
    const now = this.context.clock.getTime();
    const target = getTableTarget(records, device, configuration, getToday(timezone, now));
    if (!target || isDeferredToDaytime(target, configuration, timezone, now)) return null;
    return { device, configuration, target };
  }

  /** A guarded extension must read each light before it writes, so it is never multicast. */
  private readonly getUnguardedWrite = (device: Device): PendingWrite | null => {
    const write = this.getPendingWrite(device);
    return write && this.getWriteMode(write.target) !== 'guardedExtension' ? write : null;
  };

  private getWriteMode({ isEdit }: TableTarget): WriteMode {
    if (isEdit) return 'edit';
    const { kind, host } = this.context;
    return kind === 'gateway' && !host.isOnline() ? 'guardedExtension' : 'extension';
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
    const acknowledgedEntries = this.multicaster.beginUnicastWrite(device);
    await saveWriteAhead(context, [write]);
    const mode = this.getWriteMode(target);
    const result = await this.election.runWrite(stepSignal, (signal) =>
      table.writeToDevice({
        context,
        device,
        signal,
        record,
        mode,
        sceneDigests,
        acknowledgedEntries,
      }),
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
          sceneDigests,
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
    if (!isLeftToGateway) {
      await applyWrittenSchedules(context, device, storedSet, {
        hadTable: record.digest !== null || record.multicastDigest !== null,
        wasOutdated: isEdit || hadExpired,
        hasOtherLastAction:
          getLastAction(context, table.entries) !== getLastAction(context, record.entries),
      });
    }
    const writtenRecord = {
      ...record,
      ...result.changes,
      digest: table.digest,
      pendingDigest: null,
      multicastDigest: null,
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
