import type { Device, NetworkRecords } from '@eavelight/api';

import type { DeviceStatus, GetDeviceStatus } from './deviceStatus';
import { filterByName } from './filterByName';
import { memoizeByIdentity } from './memoize';
import { sortByName } from './names';
import { getDeviceGroups } from './targets';

/** The `groupId` that matches the devices in no group. */
export const UNGROUPED_ID = 'ungrouped';

/** `attention` matches offline and failed devices. */
export type StatusFilter = DeviceStatus | 'attention';

export interface DeviceFilter {
  query: string;
  status: StatusFilter | null;
  /** A group, a zone or `UNGROUPED_ID`. */
  groupId: string | null;
}

export const EMPTY_FILTER: DeviceFilter = { query: '', status: null, groupId: null };

export type DevicesByStatus = Partial<Record<StatusFilter, Device[]>>;

const getSortedDevices = memoizeByIdentity((devices: NetworkRecords['devices']) =>
  sortByName(Object.values(devices)),
);

/** Returns the matches sorted by name, including devices that are being removed. */
export function searchDevices(
  records: Pick<NetworkRecords, 'devices' | 'groups'>,
  { query, groupId }: Omit<DeviceFilter, 'status'>,
): readonly Device[] {
  function isInGroup(device: Device): boolean {
    const groups = getDeviceGroups(records, device.id);
    if (groupId === UNGROUPED_ID) return groups.length === 0 && !device.isRemovalPending;
    return groups.some(({ id }) => id === groupId);
  }
  const devices = getSortedDevices(records.devices);
  return filterByName(groupId === null ? devices : devices.filter(isInGroup), query);
}

export function groupByStatus(
  devices: readonly Device[],
  getDeviceStatus: GetDeviceStatus,
): DevicesByStatus {
  const devicesByStatus: DevicesByStatus = {};
  for (const device of devices) {
    const status = getDeviceStatus(device);
    (devicesByStatus[status] ??= []).push(device);
    if (status === 'offline' || status === 'failed')
      (devicesByStatus.attention ??= []).push(device);
  }
  return devicesByStatus;
}
