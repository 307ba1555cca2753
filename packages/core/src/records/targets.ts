import type { Capability, CommandTarget, Device, Group, NetworkRecords } from '@eavelight/api';

import { memoizeByIdentity } from './memoize';
import { sortByName } from './names';

type GroupRecords = Pick<NetworkRecords, 'groups'>;
type MembershipRecords = Pick<NetworkRecords, 'devices' | 'groups'>;

const NO_GROUPS: readonly Group[] = [];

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

function getTargetDeviceIds(records: MembershipRecords, target: CommandTarget): readonly string[] {
  if (target.kind === 'network') return Object.keys(records.devices);
  if (target.kind === 'device') return [target.id];
  const group = records.groups[target.id];
  return group ? getGroupDeviceIds(records, group) : [];
}

const getTargetCache = memoizeByIdentity((_devices: MembershipRecords['devices']) =>
  memoizeByIdentity((_groups: GroupRecords['groups']) => new Map<string, readonly Device[]>()),
);

/**
 * The devices of `target` in order, without those being removed. The result keeps its identity
 * until the device or group table changes, and is empty for an unknown ID.
 */
export function getTargetDevices(
  records: MembershipRecords,
  target: CommandTarget,
): readonly Device[] {
  const cache = getTargetCache(records.devices)(records.groups);
  const targetKey = getTargetKey(target);
  const devices =
    cache.get(targetKey) ??
    getTargetDeviceIds(records, target)
      .map((id) => records.devices[id])
      .filter((device): device is Device => device?.isRemovalPending === false);
  cache.set(targetKey, devices);
  return devices;
}

export function getGroupDevices(records: MembershipRecords, groupId: string): readonly Device[] {
  return getTargetDevices(records, { kind: 'group', id: groupId });
}

const getGroupsByDeviceId = memoizeByIdentity((groups: GroupRecords['groups']) => {
  const orderedGroups = Object.values(groups).sort(
    (first, second) =>
      Number(first.kind === 'zone') - Number(second.kind === 'zone') ||
      first.meshGroupAddress - second.meshGroupAddress,
  );
  const groupsByDeviceId = new Map<string, readonly Group[]>();
  for (const group of orderedGroups) {
    const onlyGroup = [group];
    const appendGroup = memoizeByIdentity((others: readonly Group[]) => [...others, group]);
    for (const deviceId of getGroupDeviceIds({ groups }, group)) {
      const others = groupsByDeviceId.get(deviceId);
      groupsByDeviceId.set(deviceId, others ? appendGroup(others) : onlyGroup);
    }
  }
  return groupsByDeviceId;
});

/**
 * A device's groups, then the zones that contain them, each in address order. Devices with the same
 * groups share one array.
 */
export function getDeviceGroups({ groups }: GroupRecords, deviceId: string): readonly Group[] {
  return getGroupsByDeviceId(groups).get(deviceId) ?? NO_GROUPS;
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
