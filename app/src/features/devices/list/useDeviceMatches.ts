import type { Device } from '@eavelight/api';
import {
  type DeviceFilter,
  type DevicesByStatus,
  EMPTY_FILTER,
  type GetDeviceStatus,
  groupByStatus,
  searchDevices,
} from '@eavelight/core';
import { useDeferredValue, useMemo } from 'react';

import { useRecords } from '../../../sync';

const NO_DEVICES: readonly Device[] = [];

interface DeviceMatches {
  matches: readonly Device[];
  /** What each status filter would match with the same query and group. */
  devicesByStatus: DevicesByStatus;
  totalCount: number;
}

export function useDeviceMatches(
  filter: DeviceFilter,
  getDeviceStatus: GetDeviceStatus,
): DeviceMatches {
  const { status, groupId } = filter;
  const query = useDeferredValue(filter.query);
  const tables = useRecords(({ devices, groups }) => ({ devices, groups }));
  const devices = useMemo(
    () => searchDevices(tables, { query, groupId }),
    [tables, query, groupId],
  );
  const devicesByStatus = useMemo(
    () => groupByStatus(devices, getDeviceStatus),
    [devices, getDeviceStatus],
  );
  return {
    matches: status === null ? devices : (devicesByStatus[status] ?? NO_DEVICES),
    devicesByStatus,
    totalCount: searchDevices(tables, EMPTY_FILTER).length,
  };
}
