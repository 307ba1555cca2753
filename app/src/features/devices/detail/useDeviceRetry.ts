import type { Device } from '@eavelight/api';

import { useAsyncAction } from '../../../components';
import { useReconciler } from '../../../control';

interface DeviceRetry {
  /** Whether the reconciler's last attempt at the device's outstanding work failed. */
  hasFailed: boolean;
  isRetrying: boolean;
  retryDevice: () => void;
}

export function useDeviceRetry(device: Device): DeviceRetry {
  const { failedDeviceIds, retry } = useReconciler();
  const { isRunning, run } = useAsyncAction(retry);
  return {
    hasFailed: failedDeviceIds.includes(device.id),
    isRetrying: isRunning,
    retryDevice: run,
  };
}
