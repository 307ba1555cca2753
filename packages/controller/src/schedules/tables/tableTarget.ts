import type { Device, DeviceConfiguration, NetworkRecords } from '@eavelight/api';
import {
  computeDigest,
  type EpochDay,
  getScheduleIdPrefix,
  getSchedulePlan,
  hasFingerprintMarker,
  markFingerprint,
  memoizeByIdentity,
  type ScheduleSet,
  formatInTimezone,
} from '@eavelight/core';

import type { ConfigurationChange } from '../../reconciler/step';
import { DAY_MS } from '../timers';
import type { DeviceTable } from './deviceTable';
import { EMPTY_PIXEL_TABLE, getPixelTable } from './pixelTable';
import { EMPTY_STANDARD_TABLE, getStandardTable } from './standardTable';
import { getUnrecordedScenes } from './storedScenes';
import { getTableRecord } from './tableRecord';

const FIRST_DAYTIME_HOUR = 9;
const LAST_DAYTIME_HOUR = 20;

/** A table that a device should hold and has not acknowledged. */
export interface TableTarget {
  set: ScheduleSet;
  /** Identifies the versions of the schedules in `set`. */
  setDigest: string;
  /** The schedules that `table` holds: `set`, or none if they do not fit. */
  storedSet: ScheduleSet;
  table: DeviceTable;
  /** What the configuration lists once the table is written. */
  fingerprints: string[];
  /** False if the device has these schedules, and only needs the table of a later date. */
  isEdit: boolean;
}

const getFingerprints = memoizeByIdentity(({ schedules }: ScheduleSet) => {
  const stored = schedules.map(({ fingerprint }) => fingerprint);
  return {
    stored,
    gateway: stored.map((fingerprint) => markFingerprint(fingerprint, 'gateway')),
    digest: computeDigest(stored),
  };
});

function hasAcknowledged(
  configuration: DeviceConfiguration,
  fingerprints: readonly string[],
): boolean {
  const { scheduleFingerprints } = configuration;
  return (
    getTableRecord(configuration).pendingDigest === null &&
    scheduleFingerprints.length === fingerprints.length &&
    fingerprints.every((fingerprint, index) => fingerprint === scheduleFingerprints[index])
  );
}

/** Returns null if the device is up to date. */
export function getTableTarget(
  records: NetworkRecords,
  device: Device,
  configuration: DeviceConfiguration,
  today: EpochDay,
): TableTarget | null {
  if (device.scheduleSupport === 'none') return null;
  const isPixelLight = device.scheduleSupport === 'rules';
  const plan = getSchedulePlan(records);
  const set = plan.getDeviceSet(device.id);
  const { digest, sceneCapacity } = getTableRecord(configuration);
  const { stored, gateway, digest: setDigest } = getFingerprints(set);

  let table: DeviceTable | null = null;
  if (set.schedules.length > 0) {
    table = isPixelLight
      ? getPixelTable(records, set, device.id, today)
      : getStandardTable(records, set, device.id, today, sceneCapacity);
    // Today's sun time can add a 17th entry. The light then keeps its acknowledged table.
    if (!table && hasAcknowledged(configuration, stored)) return null;
  }
  const fingerprints = table ? stored : gateway;
  const storedSet = table ? set : plan.getSharedSet([]);
  table ??= isPixelLight ? EMPTY_PIXEL_TABLE : EMPTY_STANDARD_TABLE;
  const isEdit = !hasAcknowledged(configuration, fingerprints);
  return isEdit || table.digest !== digest
    ? { set, setDigest, storedSet, table, fingerprints, isEdit }
    : null;
}

/**
 * What to save before an edit is written, or null if it is saved already. After a crash, it shows
 * that the light may hold these schedules, even if they have been deleted since.
 */
export function getWriteAheadChange(
  configuration: DeviceConfiguration,
  { set, isEdit }: TableTarget,
): ConfigurationChange | null {
  const record = getTableRecord(configuration);
  const { stored, digest } = getFingerprints(set);
  if (!isEdit || record.pendingDigest === digest) return null;
  const idPrefixes = new Set(stored.map(getScheduleIdPrefix));
  const retained = configuration.scheduleFingerprints.filter(
    (fingerprint) =>
      !hasFingerprintMarker(fingerprint, 'pending') ||
      !idPrefixes.has(getScheduleIdPrefix(fingerprint)),
  );
  const retainedSet = new Set(retained);
  const pending = stored
    .filter((fingerprint) => !retainedSet.has(fingerprint))
    .map((fingerprint) => markFingerprint(fingerprint, 'pending'));
  return {
    scheduleFingerprints: [...retained, ...pending],
    scheduleFailureCount: 0,
    scheduleTable: JSON.stringify({ ...record, pendingDigest: digest }),
  };
}

/** An extension that would flash the light at night waits for the day, if the table lasts that long. */
export function isDeferredToDaytime(
  { isEdit, table }: TableTarget,
  configuration: DeviceConfiguration,
  timezone: string,
  now: number,
): boolean {
  const { scheduleValidUntil } = configuration;
  const validUntil = scheduleValidUntil === null ? Infinity : Date.parse(scheduleValidUntil);
  const isExtension = !isEdit && validUntil < (table.validUntil ?? Infinity);
  if (!isExtension || validUntil < now + DAY_MS) return false;

  const record = getTableRecord(configuration);
  const scenes = getUnrecordedScenes(record, table.scenes);
  // A stored scene gets another color only when the user regroups or reorders lights.
  const isRegrouped = scenes.some(({ sceneNumber }) => sceneNumber in record.sceneDigests);
  if (scenes.length === 0 || isRegrouped) return false;
  const hour = Number(formatInTimezone(now, timezone, 'H'));
  return hour < FIRST_DAYTIME_HOUR || hour > LAST_DAYTIME_HOUR;
}
