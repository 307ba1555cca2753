import type { Device, DeviceState, NetworkRecords } from '@eavelight/api';
import {
  type DeviceSyncStatus,
  getDeviceSyncStatus,
  getDirectGroups,
  sortByName,
} from '@eavelight/core';
import { describeDeviceType } from '@eavelight/core/text';
import type { ColumnSort } from '@tanstack/react-table';
import { groupBy, memoize } from 'es-toolkit';

import type { Health } from '../../../data';
import { joinNames } from '../deviceChanges';

/** Whether the reconciler has applied the device's records. */
export type ChangeStatus = DeviceSyncStatus | 'removalPending';

export interface DeviceRow extends Health {
  id: string;
  device: Device;
  type: string;
  groupNames: string;
  changeStatus: ChangeStatus;
}

/** Problems first. */
const STATUS_ORDER: (DeviceState | ChangeStatus)[] = [
  'failed',
  'offline',
  'unprovisioned',
  'provisioning',
  'online',
  'subscriptionListFull',
  'removalPending',
  'waiting',
  'applied',
];

/** By column ID. Rows are built in name order, so that column needs no key. */
const SORT_KEYS: Partial<Record<string, (row: DeviceRow) => string>> = {
  Type: ({ type }) => type,
  Groups: ({ groupNames }) => groupNames,
  State: ({ state }) => String(STATUS_ORDER.indexOf(state)),
  Changes: ({ changeStatus }) => String(STATUS_ORDER.indexOf(changeStatus)),
  'Last seen': ({ lastSeenAt }) => lastSeenAt ?? '',
};

const getDeviceType = memoize(describeDeviceType, {
  getCacheKey: ({ kind, capabilities, pixelCount }) =>
    `${kind} ${capabilities.join()} ${pixelCount}`,
});

export function buildDeviceRow(
  records: NetworkRecords,
  device: Device,
  health: Health | undefined,
): DeviceRow {
  return {
    id: device.id,
    device,
    type: getDeviceType(device),
    groupNames: joinNames(getDirectGroups(records, device.id)),
    state: health?.state ?? device.state,
    lastSeenAt: health?.lastSeenAt ?? device.lastSeenAt,
    changeStatus: device.isRemovalPending
      ? 'removalPending'
      : getDeviceSyncStatus(records, device.id),
  };
}

export function isWaiting({ changeStatus }: DeviceRow): boolean {
  return changeStatus === 'waiting' || changeStatus === 'removalPending';
}

/** `rows` must be in name order, which rows with equal keys keep. */
export function sortDeviceRows(
  rows: readonly DeviceRow[],
  { id, desc }: ColumnSort,
): readonly DeviceRow[] {
  const getSortKey = SORT_KEYS[id];
  if (!getSortKey) return desc ? [...rows].reverse() : rows;
  // The prefix keeps a group named "constructor" from resolving to an inherited property.
  const rowsByKey = groupBy(rows, (row) => ` ${getSortKey(row)}`);
  const buckets = sortByName(
    Object.entries(rowsByKey).map(([name, bucketRows]) => ({ name, bucketRows })),
  );
  return (desc ? buckets.reverse() : buckets).flatMap(({ bucketRows }) => bucketRows);
}
