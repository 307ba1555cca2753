import { useMemo } from 'react';

import { useRecords } from '../../../sync';
import { useIsDeviceUnreachable } from '../../networks/useIsDeviceUnreachable';
import { getKeyRefreshProgress, type KeyRefreshProgress } from './keyRefreshProgress';

export function useKeyRefreshProgress(): KeyRefreshProgress | null {
  const tables = useRecords(({ network, devices, configurations }) => ({
    network,
    devices,
    configurations,
  }));
  const isUnreachable = useIsDeviceUnreachable();
  return useMemo(() => getKeyRefreshProgress(tables, isUnreachable), [tables, isUnreachable]);
}
