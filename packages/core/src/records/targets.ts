import type { Capability, CommandTarget, Device, Group, NetworkRecords } from '@eavelight/api';

import { groupBy } from './groupBy';
import { memoizeByIdentities, memoizeByIdentity } from './memoize';
import { sortByName } from './names';

type DeviceTable = NetworkRecords['devices'];
type GroupTable = NetworkRecords['groups'];
type GroupRecords = Pick<NetworkRecords, 'groups'>;
type MembershipRecords = Pick<NetworkRecords, 'devices' | 'groups'>;

/**
 * A device's groups, then the zones that contain them, each in address order. Devices with the same
 * groups share one array.
 */
export type Membership = readonly Group[];

const NO_GROUPS: Membership = [];
const NO_DEVICES: readonly Device[] = [];

export function getTargetKey(target: CommandTarget): string {
  return target.kind === 'network' ? target.kind : `${target.kind}:${target.id}`;
}

/** A null `groupId` means all lights. */
export function getGroupTarget(groupId: string | null): CommandTarget {
  return groupId === null ? { kind: 'network' } : { kind: 'group', id: groupId };
}

/** The groups that devices can join, which excludes zones, sorted by name. */
export function getAssignableGroups(groups: GroupRecords['groups']): Group[] {
  return sortByName(Object.values(groups).filter(({ kind }) => kind === 'group'));
}

/** A zone's groups in order, or the group itself. */
export function getMemberGroups({ groups }: GroupRecords, group: Group): Group[] {
  return group.kind === 'zone' ? group.groupIds.flatMap((id) => groups[id] ?? []) : [group];
}

/** The device IDs of a group or zone, in order and without duplicates. */
export function getGroupDeviceIds(records: GroupRecords, group: Group): readonly string[] {
  if (group.kind === 'group') return group.deviceIds;
  return [...new Set(getMemberGroups(records, group).flatMap(({ deviceIds }) => deviceIds))];
}

function getActiveDevices(devices: DeviceTable, deviceIds: readonly string[]): readonly Device[] {
  return deviceIds
    .map((id) => devices[id])
    .filter((device): device is Device => device?.isRemovalPending === false);
}

const getNetworkDevices = memoizeByIdentity((devices: DeviceTable) =>
  getActiveDevices(devices, Object.keys(devices)),
);

const getMemberDevices = memoizeByIdentities((devices: DeviceTable, group: Group) =>
  getActiveDevices(devices, group.deviceIds),
);

const getZoneDevices = memoizeByIdentities(
  (devices: DeviceTable, groups: GroupTable, zone: Group) => {
    const zoneDevices = new Set<Device>();
    for (const group of getMemberGroups({ groups }, zone)) {
      for (const device of getMemberDevices(devices, group)) zoneDevices.add(device);
    }
    return [...zoneDevices];
  },
);

const getSingletonList = memoizeByIdentity((device: Device) => [device]);

/**
 * The devices of `target` in order, without those being removed. The result keeps its identity at
 * least until the device or group table changes, and is empty for an unknown ID.
 */
export function getTargetDevices(
  { devices, groups }: MembershipRecords,
  target: CommandTarget,
): readonly Device[] {
  if (target.kind === 'network') return getNetworkDevices(devices);
  if (target.kind === 'device') {
    const device = devices[target.id];
    return device?.isRemovalPending === false ? getSingletonList(device) : NO_DEVICES;
  }
  const group = groups[target.id];
  if (!group) return NO_DEVICES;
  return group.kind === 'zone'
    ? getZoneDevices(devices, groups, group)
    : getMemberDevices(devices, group);
}

export function getGroupDevices(records: MembershipRecords, groupId: string): readonly Device[] {
  return getTargetDevices(records, { kind: 'group', id: groupId });
}

function compareGroups(first: Group, second: Group): number {
  const zoneOrder = Number(first.kind === 'zone') - Number(second.kind === 'zone');
  return zoneOrder || first.meshGroupAddress - second.meshGroupAddress;
}

/** Maps each ID that `getIds` returns to the items that it was returned for. */
function indexByIds<Item>(
  items: Iterable<Item>,
  getIds: (item: Item) => string[],
): Map<string, Item[]> {
  const itemsById = new Map<string, Item[]>();
  for (const item of items) {
    for (const id of getIds(item)) {
      const others = itemsById.get(id);
      if (others) others.push(item);
      else itemsById.set(id, [item]);
    }
  }
  return itemsById;
}

const getMembershipsByDeviceId = memoizeByIdentity((groups: GroupTable) => {
  const zonesByGroupId = indexByIds(Object.values(groups), ({ groupIds }) => groupIds);
  const memberships = new Map<string, Membership>();
  for (const group of Object.values(groups)) {
    const zones = zonesByGroupId.get(group.id) ?? [];
    const addGroup = memoizeByIdentity((others: Membership) =>
      [...new Set([...others, group, ...zones])].sort(compareGroups),
    );
    const soleMembership = addGroup(NO_GROUPS);
    for (const deviceId of group.deviceIds) {
      const others = memberships.get(deviceId);
      memberships.set(deviceId, others ? addGroup(others) : soleMembership);
    }
  }
  return memberships;
});

const getMembershipsByGroupId = memoizeByIdentity((groups: GroupTable) =>
  indexByIds(new Set(getMembershipsByDeviceId(groups).values()), (membership) =>
    membership.map(({ id }) => id),
  ),
);

export function getDeviceGroups({ groups }: GroupRecords, deviceId: string): Membership {
  return getMembershipsByDeviceId(groups).get(deviceId) ?? NO_GROUPS;
}

/** The distinct memberships of the devices in a group or zone. */
export function getGroupMemberships(
  { groups }: GroupRecords,
  groupId: string,
): readonly Membership[] {
  return getMembershipsByGroupId(groups).get(groupId) ?? [];
}

const getMembershipPartitions = memoizeByIdentities(
  (groups: GroupTable, devices: readonly Device[]) => {
    const memberships = getMembershipsByDeviceId(groups);
    return groupBy(devices, ({ id }) => memberships.get(id) ?? NO_GROUPS);
  },
);

/** The result keeps its identity while `devices` and the group table keep theirs. */
export function groupByMembership(
  { groups }: GroupRecords,
  devices: readonly Device[],
): ReadonlyMap<Membership, readonly Device[]> {
  return getMembershipPartitions(groups, devices);
}

export function getUngroupedDevices(records: MembershipRecords): readonly Device[] {
  return (
    groupByMembership(records, getNetworkDevices(records.devices)).get(NO_GROUPS) ?? NO_DEVICES
  );
}

/** `getDeviceGroups` without zones, which contain groups rather than devices. */
export function getDirectGroups(records: GroupRecords, deviceId: string): Group[] {
  return getDeviceGroups(records, deviceId).filter(({ kind }) => kind === 'group');
}

/** Whether any of the devices has each capability. */
export type GroupCapabilities = Readonly<Record<Capability, boolean>>;

export const getGroupCapabilities = memoizeByIdentity(
  (devices: readonly Device[]): GroupCapabilities => {
    const capabilities = { rgb: false, cct: false, dim: false, speed: false };
    for (const device of devices) {
      for (const capability of device.capabilities) capabilities[capability] = true;
    }
    return capabilities;
  },
);
