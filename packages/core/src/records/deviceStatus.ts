import type { Device, DeviceState, NetworkRecords } from '@eavelight/api';

import { type DeviceSyncStatus, getDeviceSyncStatus } from './deviceSync';

/** The most important fact about a device: its removal, then its health, then its configuration. */
export type DeviceStatus = 'removalPending' | DeviceState | Exclude<DeviceSyncStatus, 'applied'>;

export type GetDeviceStatus = (device: Device) => DeviceStatus;

/** `records` is null until the configurations have loaded. */
export function resolveDeviceStatus(
  records: Pick<NetworkRecords, 'configurations' | 'devices' | 'groups'> | null,
  device: Device,
  state: DeviceState,
): DeviceStatus {
  if (device.isRemovalPending) return 'removalPending';
  if (state !== 'online' || !records) return state;
  const syncStatus = getDeviceSyncStatus(records, device.id);
  return syncStatus === 'applied' ? state : syncStatus;
}
