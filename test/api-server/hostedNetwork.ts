import {
  type ActivityEntry,
  type AddressKind,
  type ChangePage,
  type ControllerLease,
  createEmptyRecords,
  type IntegrationToken,
  type Membership,
  type Network,
  type NetworkKeys,
  type NetworkRecords,
  type NetworkStatus,
  type Role,
  TABLE_NAMES,
  type TableName,
  type TableRecord,
  type TombstoneKind,
} from '@eavelight/api';

import { applyEdits } from '../../app/src/sync/edits/apply/applyEdits';
import type { Edit } from '../../app/src/sync/edits/edit';
import { createKeyGeneration, PERMISSIONS_BY_ROLE } from '../factories';
import { RouteError } from './errors';

const TOMBSTONE_KINDS: Partial<Record<TableName, TombstoneKind>> = {
  devices: 'device',
  groups: 'group',
  scenes: 'scene',
  effects: 'effect',
  schedules: 'schedule',
};

/**
 * One network's state. Writes use the app's own prediction of edits, so the contract tests also
 * compare that prediction with the real server.
 */
export class HostedNetwork {
  records: NetworkRecords;
  keys: Omit<NetworkKeys, 'keyVersion'> = { generations: [createKeyGeneration(0)], deviceKeys: {} };
  photo: Buffer | null = null;
  integrations: IntegrationToken[] = [];
  readonly activity: ActivityEntry[] = [];
  readonly leases = new Map<string, ControllerLease>();
  readonly memberships: Membership[] = [];
  readonly nextAddresses: Record<AddressKind, number> = { unicast: 0x0201, group: 0xc021 };
  readonly status: NetworkStatus = { health: [], lightStates: [] };
  /** The last change of each record, oldest first. */
  private readonly feed = new Map<string, { tableName: TableName; id: string; position: number }>();
  private lastPosition = 0;

  constructor(
    network: Network,
    private readonly onRevision: (revision: number) => void,
  ) {
    this.records = createEmptyRecords(network);
  }

  get id(): string {
    return this.records.network.id;
  }

  get activeMemberships(): Membership[] {
    return this.memberships.filter(({ status }) => status === 'active');
  }

  findMembership(userId: string): Membership | undefined {
    return this.activeMemberships.find((membership) => membership.userId === userId);
  }

  getNetwork(role: Role): Network {
    return { ...this.records.network, role, permissions: PERMISSIONS_BY_ROLE[role] };
  }

  isDeleted(tableName: TableName, id: string): boolean {
    return this.feed.has(`${tableName}/${id}`) && !(id in this.records[tableName]);
  }

  checkNotDeleted(tableName: TableName, id: string): void {
    if (this.isDeleted(tableName, id)) throw new RouteError('record_deleted');
  }

  checkKnown(tableName: TableName, id: string): void {
    if (!this.feed.has(`${tableName}/${id}`)) throw new RouteError('not_found');
  }

  checkExists(tableName: TableName, id: string): void {
    this.checkKnown(tableName, id);
    this.checkNotDeleted(tableName, id);
  }

  applyEdit(edit: Edit): void {
    this.commitRecords(applyEdits(this.records, [{ edit, createdAt: new Date().toISOString() }]));
  }

  updateNetwork(changes: Partial<Network>): void {
    this.commitRecords({ ...this.records, network: { ...this.records.network, ...changes } });
  }

  incrementKeyVersion(): void {
    this.updateNetwork({ keyVersion: this.records.network.keyVersion + 1 });
  }

  commitRecords(records: NetworkRecords): void {
    if (records === this.records) return;
    for (const tableName of TABLE_NAMES) {
      const previousTable = this.records[tableName];
      if (records[tableName] === previousTable) continue;
      for (const id of Object.keys({ ...previousTable, ...records[tableName] })) {
        if (records[tableName][id] === previousTable[id]) continue;
        this.feed.delete(`${tableName}/${id}`);
        this.feed.set(`${tableName}/${id}`, { tableName, id, position: ++this.lastPosition });
      }
    }
    const revision = this.records.network.revision + 1;
    this.records = { ...records, network: { ...records.network, revision } };
    this.onRevision(revision);
  }

  getChanges(role: Role, cursor: number, limit: number): ChangePage {
    if (cursor > this.lastPosition) throw new RouteError('cursor_expired');
    const remainingChanges = [...this.feed.values()].filter(({ position }) => position > cursor);
    const changes = remainingChanges.slice(0, limit);
    const getRecords = <Name extends TableName>(name: Name): TableRecord<Name>[] =>
      changes
        .filter(({ tableName, id }) => tableName === name && id in this.records[name])
        .map(({ id }) => this.records[name][id] as TableRecord<Name>);
    return {
      network: this.getNetwork(role),
      devices: getRecords('devices'),
      configurations: getRecords('configurations'),
      groups: getRecords('groups'),
      scenes: getRecords('scenes'),
      effects: getRecords('effects'),
      schedules: getRecords('schedules'),
      tombstones: changes.flatMap(({ tableName, id }) => {
        const kind = TOMBSTONE_KINDS[tableName];
        return kind && this.isDeleted(tableName, id) ? [{ kind, id }] : [];
      }),
      cursor: String(changes.at(-1)?.position ?? cursor),
      hasMore: remainingChanges.length > limit,
    };
  }
}
