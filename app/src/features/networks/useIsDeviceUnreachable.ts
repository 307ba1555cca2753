import type { Device } from '@eavelight/api';
import { useMemo } from 'react';

import { useGetDeviceState, useReconciler } from '../../control';

/** Returns a predicate that covers this phone's failed attempts and any controller's reports. */
export function useIsDeviceUnreachable(): (device: Device) => boolean {
  const { failedDeviceIds } = useReconciler();
  const getDeviceState = useGetDeviceState();
  return useMemo(() => {
    const failedIds = new Set(failedDeviceIds);
    return (device) =>
      failedIds.has(device.id) || ['offline', 'failed'].includes(getDeviceState(device));
  }, [failedDeviceIds, getDeviceState]);
}
