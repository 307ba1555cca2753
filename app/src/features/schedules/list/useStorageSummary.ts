import type { Schedule } from '@eavelight/api';
import { getScheduleSyncStatus, type ScheduleSyncStatus } from '@eavelight/core';

import { useRecords } from '../../../sync';

export interface StorageSummary extends Pick<
  ScheduleSyncStatus,
  'validUntil' | 'hasApproximateSunTimes'
> {
  /** Whether every light runs all of its schedules. */
  isSynced: boolean;
}

/** The limits of what the lights have stored for `schedules`, taken together. */
export function useStorageSummary(schedules: readonly Schedule[], now: number): StorageSummary {
  return useRecords((records) => {
    const statuses = schedules.map((schedule) => getScheduleSyncStatus(records, schedule, now));
    const expiryTimes = statuses.flatMap(({ validUntil }) => validUntil ?? []);
    return {
      validUntil: expiryTimes.length > 0 ? Math.min(...expiryTimes) : null,
      hasApproximateSunTimes: statuses.some((status) => status.hasApproximateSunTimes),
      isSynced: statuses.every(({ syncState }) => syncState === 'synced'),
    };
  });
}
