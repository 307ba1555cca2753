import type {
  ChangePage,
  Device,
  DeviceConfiguration,
  Effect,
  Group,
  Network,
  Scene,
  Schedule,
  Tombstone,
} from './generated/schema';

/** Records by ID. */
export type RecordTable<T> = Readonly<Record<string, T>>;

export interface RecordTables {
  readonly devices: RecordTable<Device>;
  readonly configurations: RecordTable<DeviceConfiguration>;
  readonly groups: RecordTable<Group>;
  readonly scenes: RecordTable<Scene>;
  readonly effects: RecordTable<Effect>;
  readonly schedules: RecordTable<Schedule>;
}

/** An immutable snapshot. Unchanged tables and records keep their identity between snapshots. */
export interface NetworkRecords extends RecordTables {
  readonly network: Network;
}

export type TableName = keyof RecordTables;

export const TABLE_NAMES: readonly TableName[] = [
  'devices',
  'configurations',
  'groups',
  'scenes',
  'effects',
  'schedules',
];

export function createEmptyRecords(network: Network): NetworkRecords {
  return {
    network,
    devices: {},
    configurations: {},
    groups: {},
    scenes: {},
    effects: {},
    schedules: {},
  };
}

/** Upserts `records`, then removes `deletedIds`. Returns `table` itself if neither changes it. */
export function updateTable<T extends { id: string }>(
  table: RecordTable<T>,
  records: readonly T[],
  deletedIds: readonly string[] = [],
): RecordTable<T> {
  const isChanged =
    records.some((record) => table[record.id] !== record) || deletedIds.some((id) => id in table);
  if (!isChanged) return table;
  const updatedTable = { ...table };
  for (const record of records) updatedTable[record.id] = record;
  for (const id of deletedIds) delete updatedTable[id];
  return updatedTable;
}

export function applyChangePage(records: NetworkRecords, page: ChangePage): NetworkRecords {
  const getDeletedIds = (kind: Tombstone['kind']): string[] =>
    page.tombstones.filter((tombstone) => tombstone.kind === kind).map(({ id }) => id);
  const deletedDeviceIds = getDeletedIds('device');
  const isNetworkChanged = JSON.stringify(page.network) !== JSON.stringify(records.network);
  return {
    network: isNetworkChanged ? page.network : records.network,
    devices: updateTable(records.devices, page.devices, deletedDeviceIds),
    configurations: updateTable(records.configurations, page.configurations, deletedDeviceIds),
    groups: updateTable(records.groups, page.groups, getDeletedIds('group')),
    scenes: updateTable(records.scenes, page.scenes, getDeletedIds('scene')),
    effects: updateTable(records.effects, page.effects, getDeletedIds('effect')),
    schedules: updateTable(records.schedules, page.schedules, getDeletedIds('schedule')),
  };
}
