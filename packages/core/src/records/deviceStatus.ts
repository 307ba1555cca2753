import type { Device, DeviceConfiguration, DeviceState, NetworkRecords } from '@eavelight/api';

import { type DeviceSyncStatus, getDeviceSyncStatus } from './deviceSync';
import { memoizeByIdentities } from './memoize';

/** The most important fact about a device: its removal, then its health, then its configuration. */
export type DeviceStatus = 'removalPending' | DeviceState | Exclude<DeviceSyncStatus, 'applied'>;

export type GetDeviceStatus = (device: Device) => DeviceStatus;

/** Valid for one pair of device and group tables, so an acknowledgment invalidates one entry. */
const getSyncStatusCache = memoizeByIdentities(
  (_devices: NetworkRecords['devices'], _groups: NetworkRecords['groups']) =>
    new WeakMap<DeviceConfiguration, DeviceSyncStatus>(),
);

/** `records` is null until the configurations have loaded. */
export function createDeviceStatusGetter(
  records: Pick<NetworkRecords, 'configurations' | 'devices' | 'groups'> | null,
  getDeviceState: (device: Device) => DeviceState,
): GetDeviceStatus {
  const cache = records && getSyncStatusCache(records.devices, records.groups);
  return (device) => {
    if (device.isRemovalPending) return 'removalPending';
    const state = getDeviceState(device);
    if (state !== 'online' || !cache) return state;
    const configuration = records.configurations[device.id];
    if (!configuration) return 'waiting';
    let syncStatus = cache.get(configuration);
    if (!syncStatus) {
      syncStatus = getDeviceSyncStatus(records, device.id);
      cache.set(configuration, syncStatus);
    }
    return syncStatus === 'applied' ? state : syncStatus;
  };
}
