import type {
  Device,
  DeviceConfiguration,
  Effect,
  Group,
  Network,
  Scene,
  Schedule,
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
