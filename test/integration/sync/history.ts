import type { NetworkKeys, NetworkRecords, TableName } from '@eavelight/api';
import { groupBy, sortBy, windowed } from 'es-toolkit';

import type { SyncNotice } from '../../../app/src/sync';
import { getCreatedIds } from '../../../app/src/sync/edits/dependents';
import type { TestPhone } from '../../support/testPhone';

interface FieldWrite {
  phone: TestPhone;
  tableName: TableName;
  id: string;
  /** A field of the record, or `member:<device ID>` for a group's membership. */
  field: string;
  value: unknown;
}

/** Numbers from `start` up to `end`, which no other range with the same `space` may contain. */
interface Range {
  space: string;
  start: number;
  end: number;
}

/**
 * What the phones did. An edit is acknowledged when the engine's promise resolves. An edit that a
 * crash interrupted may or may not take effect.
 */
export class History {
  readonly creations: { tableName: TableName; id: string; groupId?: string }[] = [];
  readonly deletions: { tableName: TableName; id: string }[] = [];
  readonly attemptedDeletionIds = new Set<string>();
  readonly deviceKeys: NetworkKeys['deviceKeys'] = {};
  readonly effectWrites: { id: string; version: number; updatedAt: string }[] = [];
  readonly ranges: Range[] = [];
  private readonly writes: (FieldWrite & { isAcknowledged: boolean })[] = [];

  async recordWrite(write: FieldWrite, submission: Promise<void>) {
    const entry = { ...write, isAcknowledged: false };
    this.writes.push(entry);
    await submission;
    entry.isAcknowledged = true;
  }

  async recordDeletion(tableName: TableName, id: string, submission: Promise<void>) {
    this.attemptedDeletionIds.add(id);
    await submission;
    this.deletions.push({ tableName, id });
  }

  /** Only a scene or schedule can be rejected, because its group is full or deleted. */
  findLostCreations(records: NetworkRecords, notices: SyncNotice[]) {
    const rejectedIds = notices
      .flatMap(({ edit, dependents }) => [edit, ...dependents])
      .flatMap(getCreatedIds);
    return this.creations
      .filter(({ tableName, id }) => !(id in records[tableName]))
      .filter(
        ({ id, groupId }) =>
          !this.attemptedDeletionIds.has(id) && !this.attemptedDeletionIds.has(groupId),
      )
      .filter(({ id, groupId }) => !(groupId && rejectedIds.includes(id)));
  }

  findLostDeletions(records: NetworkRecords) {
    return this.deletions.filter(({ tableName, id }) => id in records[tableName]);
  }

  /** A field must end with some phone's last acknowledged value, or one that it attempted later. */
  findLostWrites(records: NetworkRecords) {
    const currentWrites = this.writes.filter(
      (write, index) =>
        !this.writes
          .slice(index + 1)
          .some(
            ({ phone, id, field, isAcknowledged }) =>
              isAcknowledged && phone === write.phone && id === write.id && field === write.field,
          ),
    );
    return Object.values(groupBy(currentWrites, ({ id, field }) => id + field)).flatMap(
      (writes) => {
        const [{ tableName, id, field }] = writes;
        const record = records[tableName][id];
        if (!record || record.isRemovalPending || !writes.some((write) => write.isAcknowledged))
          return [];
        const [, deviceId] = field.split(':');
        if (deviceId && !(deviceId in records.devices)) return [];
        const actualValue = deviceId ? record.deviceIds.includes(deviceId) : record[field];
        const expectedValues = writes.map(({ value }) => value);
        return expectedValues.includes(actualValue)
          ? []
          : [{ id, field, actualValue, expectedValues }];
      },
    );
  }

  findLostEffects(records: NetworkRecords) {
    return this.effectWrites.filter(({ id, version, updatedAt }) => {
      const effect = records.effects[id];
      if (!effect) return false;
      return (version - effect.version || Date.parse(updatedAt) - Date.parse(effect.updatedAt)) > 0;
    });
  }

  findLostDeviceKeys(records: NetworkRecords, keys: NetworkKeys) {
    return Object.keys(this.deviceKeys).filter(
      (id) => id in records.devices && keys.deviceKeys[id] !== this.deviceKeys[id],
    );
  }

  findOverlappingRanges() {
    return windowed(sortBy(this.ranges, ['space', 'start']), 2).filter(
      ([first, second]) => first.space === second.space && second.start < first.end,
    );
  }
}
