import type { NetworkRecords, Schedule, SyncState } from '@eavelight/api';

import { memoizeByIdentity } from '../records';
import { type DeviceBatch, getDeviceBatches, hasScheduleFailure } from './deviceBatches';
import { usesSun } from './evaluator';
import { getScheduleIdPrefix, markFingerprint } from './fingerprints';

/** `expired`: the lights hold the schedule, but `validUntil` has passed. */
export type ScheduleStatusKind =
  | 'synced'
  | 'pending'
  | 'failed'
  | 'removing'
  | 'needsGateway'
  | 'expired'
  | 'disabled'
  | 'noLights';

interface DeviceCounts {
  /** The devices that the schedule applies to; 0 while it is disabled or being removed. */
  deviceCount: number;
  /** Those that acknowledged its current version. */
  storedDeviceCount: number;
  /** Those that cannot store it, and that only a gateway can switch. */
  gatewayDeviceCount: number;
  /** Devices that still have to store or erase it, including failed ones. */
  pendingDeviceCount: number;
  failedDeviceIds: string[];
  /** The earliest time until which a device follows it exactly; null if unlimited. */
  validUntil: number | null;
  /** Standard lights round its sun times until a controller next connects. */
  hasApproximateSunTimes: boolean;
}

export interface ScheduleSyncStatus extends DeviceCounts {
  kind: ScheduleStatusKind;
  /** The value for `Schedule.syncState`. */
  syncState: SyncState;
  /** The 28 of "On 28 of 30 lights": stored, or switched by the network's gateway. */
  runningDeviceCount: number;
}

function createCounts(): DeviceCounts {
  return {
    deviceCount: 0,
    storedDeviceCount: 0,
    gatewayDeviceCount: 0,
    pendingDeviceCount: 0,
    failedDeviceIds: [],
    validUntil: null,
    hasApproximateSunTimes: false,
  };
}

function countBatch(
  { set, device, configuration, deviceIds }: DeviceBatch,
  getCounts: (idPrefix: string) => DeviceCounts,
): void {
  const fingerprints = new Set(configuration?.scheduleFingerprints);
  const obsoletePrefixes = new Set(Array.from(fingerprints, getScheduleIdPrefix));
  // Until a device is set up, `scheduleSupport` is only a default.
  const cannotStore = device.scheduleSupport === 'none' && configuration?.isSetUp !== false;
  const validUntil = configuration?.scheduleValidUntil
    ? Date.parse(configuration.scheduleValidUntil)
    : null;

  for (const schedule of set.schedules) {
    const idPrefix = getScheduleIdPrefix(schedule.id);
    const counts = getCounts(idPrefix);
    obsoletePrefixes.delete(idPrefix);
    counts.deviceCount += deviceIds.length;
    if (fingerprints.has(schedule.fingerprint)) {
      counts.storedDeviceCount += deviceIds.length;
      counts.hasApproximateSunTimes ||= device.scheduleSupport === 'scheduler' && usesSun(schedule);
      if (validUntil !== null)
        counts.validUntil = Math.min(counts.validUntil ?? Infinity, validUntil);
    } else if (cannotStore || fingerprints.has(markFingerprint(schedule.fingerprint, 'gateway'))) {
      counts.gatewayDeviceCount += deviceIds.length;
    } else {
      counts.pendingDeviceCount += deviceIds.length;
      const wasAttempted = fingerprints.has(markFingerprint(schedule.fingerprint, 'pending'));
      if (wasAttempted && hasScheduleFailure(configuration))
        counts.failedDeviceIds.push(...deviceIds);
    }
  }
  for (const counts of Array.from(obsoletePrefixes, getCounts)) {
    counts.pendingDeviceCount += deviceIds.length;
    if (hasScheduleFailure(configuration)) counts.failedDeviceIds.push(...deviceIds);
  }
}

function countBatches(batches: readonly DeviceBatch[]): Map<string, DeviceCounts> {
  const countsByIdPrefix = new Map<string, DeviceCounts>();
  const getCounts = (idPrefix: string): DeviceCounts => {
    const counts = countsByIdPrefix.get(idPrefix) ?? createCounts();
    countsByIdPrefix.set(idPrefix, counts);
    return counts;
  };
  for (const batch of batches) countBatch(batch, getCounts);
  return countsByIdPrefix;
}

const getCountsByIdPrefix = memoizeByIdentity(countBatches);

function getSyncState(
  { failedDeviceIds, pendingDeviceCount, gatewayDeviceCount }: DeviceCounts,
  hasGateway: boolean,
): SyncState {
  if (failedDeviceIds.length > 0) return 'failed';
  return pendingDeviceCount > 0 || (gatewayDeviceCount > 0 && !hasGateway) ? 'pending' : 'synced';
}

function getStatusKind(
  schedule: Schedule,
  counts: DeviceCounts,
  hasGateway: boolean,
  now: number,
): ScheduleStatusKind {
  if (schedule.isRemovalPending) return 'removing';
  if (counts.failedDeviceIds.length > 0) return 'failed';
  if (counts.pendingDeviceCount > 0) return 'pending';
  if (!schedule.enabled) return 'disabled';
  if (counts.deviceCount === 0) return 'noLights';
  if (counts.gatewayDeviceCount > 0 && !hasGateway) return 'needsGateway';
  return counts.validUntil !== null && counts.validUntil <= now ? 'expired' : 'synced';
}

/** Derived from the devices' acknowledgments, which are counted once for all schedules. */
export function getScheduleSyncStatus(
  records: NetworkRecords,
  schedule: Schedule,
  now: number,
): ScheduleSyncStatus {
  const countsByIdPrefix = getCountsByIdPrefix(getDeviceBatches(records));
  const counts = countsByIdPrefix.get(getScheduleIdPrefix(schedule.id)) ?? createCounts();
  const hasGateway = records.network.gatewayId !== null;
  return {
    ...counts,
    kind: getStatusKind(schedule, counts, hasGateway, now),
    syncState: getSyncState(counts, hasGateway),
    runningDeviceCount: counts.storedDeviceCount + (hasGateway ? counts.gatewayDeviceCount : 0),
  };
}
