import { isEqual, isUndefined, omitBy } from 'es-toolkit';

import type { ChangePage, Network, Tombstone } from './generated/schema';
import { type NetworkRecords, TABLE_NAMES, type TableName } from './networkRecords';

const TOMBSTONE_KINDS: Record<TableName, Tombstone['kind']> = {
  devices: 'device',
  configurations: 'device',
  groups: 'group',
  scenes: 'scene',
  effects: 'effect',
  schedules: 'schedule',
};

export type TableRecord<Name extends TableName> = NetworkRecords[Name][string];

/** Ignores undefined fields, as the JSON body of the upload does. */
export function mergeChanges<T extends object>(record: T, changes: Partial<T>): T {
  return { ...record, ...omitBy(changes, isUndefined) };
}

export function getDeletedIds({ tombstones }: ChangePage, tableName: TableName): string[] {
  return tombstones.filter(({ kind }) => kind === TOMBSTONE_KINDS[tableName]).map(({ id }) => id);
}

/** Builds the next snapshot. A table is copied once, on its first change. */
export class RecordsDraft {
  private readonly copiedTableNames = new Set<TableName>();

  constructor(public records: NetworkRecords) {}

  get networkId(): string {
    return this.records.network.id;
  }

  /** Later changes leave the result as it is, unlike `records`. */
  takeSnapshot(): NetworkRecords {
    this.copiedTableNames.clear();
    return this.records;
  }

  applyPage(page: ChangePage): void {
    this.setNetwork(page.network);
    for (const tableName of TABLE_NAMES) {
      for (const record of page[tableName]) this.saveRecord(tableName, record);
      for (const id of getDeletedIds(page, tableName)) this.deleteRecord(tableName, id);
    }
  }

  setNetwork(network: Network): void {
    if (!isEqual(network, this.records.network)) this.records = { ...this.records, network };
  }

  saveRecord<Name extends TableName>(tableName: Name, record: TableRecord<Name>): void {
    const current = this.records[tableName][record.id];
    if (current && isEqual(current, record)) return;
    this.getWritableTable(tableName)[record.id] = record;
  }

  /** Does nothing if the record is missing, because deletes win. */
  updateRecord<Name extends TableName>(
    tableName: Name,
    id: string,
    changes: Partial<TableRecord<Name>>,
  ): void {
    const record = this.records[tableName][id] as TableRecord<Name> | undefined;
    if (record) this.saveRecord(tableName, mergeChanges(record, changes));
  }

  deleteRecord(tableName: TableName, id: string): void {
    if (id in this.records[tableName]) delete this.getWritableTable(tableName)[id];
  }

  deleteDevice(id: string): void {
    this.deleteRecord('devices', id);
    this.deleteRecord('configurations', id);
  }

  private getWritableTable(tableName: TableName): Record<string, unknown> {
    if (!this.copiedTableNames.has(tableName)) {
      this.records = { ...this.records, [tableName]: { ...this.records[tableName] } };
      this.copiedTableNames.add(tableName);
    }
    return this.records[tableName];
  }
}

export function applyChangePages(
  records: NetworkRecords,
  pages: readonly ChangePage[],
): NetworkRecords {
  const draft = new RecordsDraft(records);
  for (const page of pages) draft.applyPage(page);
  return draft.records;
}
