import type { Device } from '@eavelight/api';
import { useState } from 'react';

import { useReconciler } from '../../../control';

interface DeviceRetry {
  /** Whether the reconciler's last attempt at the device's outstanding work failed. */
  hasFailed: boolean;
  isRetrying: boolean;
  retryDevice: () => Promise<void>;
}

export function useDeviceRetry(device: Device): DeviceRetry {
  const { failedDeviceIds, retry } = useReconciler();
  const [isRetrying, setIsRetrying] = useState(false);
  return {
    hasFailed: failedDeviceIds.includes(device.id),
    isRetrying,
    retryDevice: () => {
      setIsRetrying(true);
      return retry().finally(() => setIsRetrying(false));
    },
  };
}
