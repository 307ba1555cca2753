import crc32 from 'crc-32';

import type { NetworkLocation } from '../location';
import { type ScheduleTiming, TIMING_FIELDS, usesSun } from './evaluator';

const ID_PREFIX_LENGTH = 8;

/**
 * Qualifies a fingerprint in a device's configuration. `pending`: a write has begun and is not
 * acknowledged. `gateway`: the device cannot hold its schedules, and its table was cleared.
 */
export type FingerprintMarker = 'pending' | 'gateway';

/** The CRC-32 of the JSON form of `value`, as eight hex digits. */
export function computeDigest(value: unknown): string {
  return (crc32.str(JSON.stringify(value)) >>> 0).toString(16).padStart(8, '0');
}

/** The part that a schedule's ID and all of its fingerprints share. The server relies on it. */
export function getScheduleIdPrefix(idOrFingerprint: string): string {
  return idOrFingerprint.slice(0, ID_PREFIX_LENGTH);
}

/** Changes with everything that a device stores for the schedule, and not with its name. */
export function computeFingerprint(
  schedule: ScheduleTiming,
  appearanceKey: string | null,
  location: NetworkLocation,
): string {
  const digest = computeDigest([
    schedule.id,
    TIMING_FIELDS.map((field) => schedule[field]),
    Date.parse(schedule.createdAt),
    appearanceKey,
    location.timezone,
    usesSun(schedule) ? [location.latitude, location.longitude] : null,
  ]);
  return getScheduleIdPrefix(schedule.id) + digest;
}

export function markFingerprint(fingerprint: string, marker: FingerprintMarker): string {
  return `${fingerprint}:${marker}`;
}

export function hasFingerprintMarker(fingerprint: string, marker: FingerprintMarker): boolean {
  return fingerprint.endsWith(`:${marker}`);
}
