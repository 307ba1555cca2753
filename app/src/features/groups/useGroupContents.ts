import type { Device } from '@eavelight/api';
import { getGroupCapabilities, getGroupDevices, type GroupCapabilities } from '@eavelight/core';
import { useMemo } from 'react';

import { useRecords } from '../../sync';

export interface GroupContents {
  devices: readonly Device[];
  fans: readonly Device[];
  lightCount: number;
  capabilities: GroupCapabilities;
}

export function useGroupContents(groupId: string): GroupContents {
  const devices = useRecords((records) => getGroupDevices(records, groupId));
  return useMemo(() => {
    const fans = devices.filter((device) => device.kind === 'fan');
    return {
      devices,
      fans,
      lightCount: devices.length - fans.length,
      capabilities: getGroupCapabilities(devices),
    };
  }, [devices]);
}
