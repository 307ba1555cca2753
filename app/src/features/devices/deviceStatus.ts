import type { Device, DeviceState } from '@eavelight/api';
import { type DeviceSyncStatus, getDeviceSyncStatus } from '@eavelight/core';
import { useCallback } from 'react';

import type { Tone } from '../../components';
import { useGetDeviceState } from '../../control';
import { useNetworkState, useRecords } from '../../sync';

/** The most important fact about a device: its removal, then its health, then its configuration. */
export type DeviceStatus = 'removalPending' | DeviceState | Exclude<DeviceSyncStatus, 'applied'>;

export type GetDeviceStatus = (device: Device) => DeviceStatus;

export const STATUS_TONES: Record<DeviceStatus, Tone> = {
  online: 'success',
  offline: 'warning',
  failed: 'danger',
  provisioning: 'info',
  unprovisioned: 'neutral',
  waiting: 'info',
  subscriptionListFull: 'warning',
  removalPending: 'neutral',
};

/** The function's identity changes whenever its result can. */
export function useGetDeviceStatus(): GetDeviceStatus {
  const getDeviceState = useGetDeviceState();
  const isComplete = useNetworkState((state) => state.isComplete);
  const tables = useRecords(({ configurations, devices, groups }) => ({
    configurations,
    devices,
    groups,
  }));
  return useCallback(
    (device) => {
      if (device.isRemovalPending) return 'removalPending';
      const state = getDeviceState(device);
      if (state !== 'online' || !isComplete) return state;
      const syncStatus = getDeviceSyncStatus(tables, device.id);
      return syncStatus === 'applied' ? state : syncStatus;
    },
    [getDeviceState, isComplete, tables],
  );
}

export function isOnlineStatus(status: DeviceStatus): boolean {
  return status === 'online' || status === 'waiting' || status === 'subscriptionListFull';
}
