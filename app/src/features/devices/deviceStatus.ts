import { type DeviceStatus, type GetDeviceStatus, resolveDeviceStatus } from '@eavelight/core';
import { useCallback } from 'react';

import { useGetDeviceState } from '../../control';
import { useNetworkState, useRecords } from '../../sync';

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
    (device) => resolveDeviceStatus(isComplete ? tables : null, device, getDeviceState(device)),
    [getDeviceState, isComplete, tables],
  );
}

export function isOnlineStatus(status: DeviceStatus): boolean {
  return status === 'online' || status === 'waiting' || status === 'subscriptionListFull';
}
