import type { Device, NetworkRecords } from '@eavelight/api';
import { getAssignableGroups, getDirectGroups } from '@eavelight/core';
import { differenceBy } from 'es-toolkit';

import { type DeviceChange, type GroupReference, planDeviceChange } from '../deviceChanges';
import { getNameKey, indexGroupsByName } from '../groupNames';

export type RegroupMode = 'move' | 'add' | 'remove';

export interface GroupOption {
  /** The name key, so that a selected new group becomes the one that someone else creates first. */
  id: string;
  name: string;
  group: GroupReference;
  /** Null for a new group. */
  deviceCount: number | null;
}

/** Those of `newGroups` whose names are still unused, then the network's groups. */
export function getGroupOptions(
  groups: NetworkRecords['groups'],
  newGroups: readonly GroupReference[],
): GroupOption[] {
  const groupsByName = indexGroupsByName(groups);
  return [
    ...newGroups.filter(({ name }) => !groupsByName.has(getNameKey(name))),
    ...getAssignableGroups(groups),
  ].map((group) => ({
    id: getNameKey(group.name),
    name: group.name,
    group,
    deviceCount: groups[group.id]?.deviceIds.length ?? null,
  }));
}

/** Omits the devices that would not change, which includes those being removed. */
export function planRegroup(
  records: Pick<NetworkRecords, 'groups'>,
  devices: readonly Device[],
  mode: RegroupMode,
  selectedGroups: readonly GroupReference[],
): DeviceChange[] {
  if (selectedGroups.length === 0) return [];
  return devices.flatMap((device) => {
    if (device.isRemovalPending) return [];
    const otherGroups =
      mode === 'move'
        ? []
        : differenceBy(getDirectGroups(records, device.id), selectedGroups, ({ id }) => id);
    const groups = mode === 'remove' ? otherGroups : [...otherGroups, ...selectedGroups];
    return planDeviceChange(records, device, { groups }) ?? [];
  });
}
