import { createDeviceStatusGetter, type DeviceStatus, type GetDeviceStatus } from '@eavelight/core';
import { useMemo } from 'react';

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
  return useMemo(
    () => createDeviceStatusGetter(isComplete ? tables : null, getDeviceState),
    [getDeviceState, isComplete, tables],
  );
}

export function isOnlineStatus(status: DeviceStatus): boolean {
  return status === 'online' || status === 'waiting' || status === 'subscriptionListFull';
}
