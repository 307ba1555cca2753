import type { Device, DeviceConfiguration, NetworkRecords } from '@eavelight/api';

import {
  createConfigurationMapper,
  getTargetDevices,
  memoizeByIdentities,
  memoizeByIdentity,
} from '../records';
import { getSchedulePlan, type SchedulePlan, type ScheduleSet } from './plan';

export const MAX_SCHEDULE_ATTEMPT_COUNT = 3;

interface ScheduleProfile {
  set: ScheduleSet;
  scheduleSupport: Device['scheduleSupport'];
  /** Valid only for the fields that `matchesProfile` compares. */
  configuration: DeviceConfiguration | undefined;
}

export interface DeviceBatch extends ScheduleProfile {
  /** The first of `deviceIds`. */
  device: Device;
  deviceIds: string[];
}

export function hasScheduleFailure(configuration: DeviceConfiguration | undefined): boolean {
  return (configuration?.scheduleFailureCount ?? 0) >= MAX_SCHEDULE_ATTEMPT_COUNT;
}

function matchesProfile(
  profile: ScheduleProfile,
  device: Device,
  configuration: DeviceConfiguration | undefined,
): boolean {
  const other = profile.configuration;
  const fingerprints = configuration?.scheduleFingerprints ?? [];
  return (
    device.scheduleSupport === profile.scheduleSupport &&
    configuration?.isSetUp === other?.isSetUp &&
    configuration?.scheduleValidUntil === other?.scheduleValidUntil &&
    hasScheduleFailure(configuration) === hasScheduleFailure(other) &&
    fingerprints.length === (other?.scheduleFingerprints.length ?? 0) &&
    fingerprints.every((fingerprint, index) => fingerprint === other?.scheduleFingerprints[index])
  );
}

const getProfileMapper = memoizeByIdentities((plan: SchedulePlan, devices: readonly Device[]) => {
  const getProfiles = memoizeByIdentity((_set: ScheduleSet): ScheduleProfile[] => []);
  return createConfigurationMapper(devices, (device, configuration) => {
    const set = plan.getDeviceSet(device.id);
    const profiles = getProfiles(set);
    let profile = profiles.find((candidate) => matchesProfile(candidate, device, configuration));
    if (!profile) {
      profile = { set, scheduleSupport: device.scheduleSupport, configuration };
      profiles.push(profile);
    }
    return profile;
  });
});

const groupByProfile = memoizeByIdentities(
  (devices: readonly Device[], profiles: readonly ScheduleProfile[]) => {
    const batches = new Map<ScheduleProfile, DeviceBatch>();
    devices.forEach((device, index) => {
      const profile = profiles[index] as ScheduleProfile;
      const batch = batches.get(profile);
      if (batch) batch.deviceIds.push(device.id);
      else batches.set(profile, { ...profile, device, deviceIds: [device.id] });
    });
    return [...batches.values()];
  },
);

/**
 * The network's devices, batched by their schedules and their acknowledgments of them. Any other
 * acknowledgment keeps the identity of the result.
 */
export function getDeviceBatches(records: NetworkRecords): readonly DeviceBatch[] {
  const devices = getTargetDevices(records, { kind: 'network' });
  const profiles = getProfileMapper(getSchedulePlan(records), devices)(records.configurations);
  return groupByProfile(devices, profiles);
}
