import type { Device, LightState, NetworkRecords } from '@eavelight/api';
import {
  getScheduleIdPrefix,
  getSchedulePlan,
  getTargetDevices,
  groupBy,
  hasFingerprintMarker,
  memoizeByIdentity,
  type SchedulePlan,
  type ScheduleSet,
} from '@eavelight/core';

export interface ScheduledState {
  state: LightState;
  /** The time of the transition. */
  changedAt: number;
  /** Whether the transition follows sunrise or sunset. */
  followsSun: boolean;
  /** `expired`: an open-ended occurrence whose noon has passed, which must not be started now. */
  phase: 'active' | 'ended' | 'expired';
}

/** The state that the last transition of `set` gave its devices. */
export function getScheduledState({ timeline }: ScheduleSet, now: number): ScheduledState | null {
  const transition = timeline.findLastTransition(now);
  if (!transition) return null;
  const { time: changedAt, occurrence, isOff } = transition;
  const { state, startKind, endKind } = occurrence.schedule;
  const followsSun = isOff ? endKind === 'sunrise' : startKind !== 'time';
  if (now < occurrence.endsAt) return { state, changedAt, followsSun, phase: 'active' };
  const precedesCreation = changedAt < occurrence.createdAt && occurrence.createdAt <= now;
  if (precedesCreation) return null;
  return isOff
    ? { state: { ...state, on: false }, changedAt, followsSun, phase: 'ended' }
    : { state, changedAt, followsSun, phase: 'expired' };
}

/** Whether `device` cannot store its schedules. */
function dependsOnGateway(
  { configurations }: NetworkRecords,
  { id, scheduleSupport }: Device,
): boolean {
  const configuration = configurations[id];
  if (!configuration?.isSetUp) return false;
  const [fingerprint = ''] = configuration.scheduleFingerprints;
  return scheduleSupport === 'none' || hasFingerprintMarker(fingerprint, 'gateway');
}

/** The devices that need a gateway to send their transitions, by their schedules. */
export function groupDependentDevices(records: NetworkRecords): Map<ScheduleSet, Device[]> {
  const { getDeviceSet } = getSchedulePlan(records);
  const devices = getTargetDevices(records, { kind: 'network' }).filter((device) =>
    dependsOnGateway(records, device),
  );
  return groupBy(devices, ({ id }) => getDeviceSet(id));
}

const getStoredSet = memoizeByIdentity((plan: SchedulePlan) =>
  memoizeByIdentity((set: ScheduleSet) =>
    memoizeByIdentity((fingerprints: readonly string[]) => {
      const idPrefixes = new Set(
        fingerprints
          .filter((fingerprint) => !hasFingerprintMarker(fingerprint, 'pending'))
          .map(getScheduleIdPrefix),
      );
      const schedules = set.schedules.filter(({ id }) => idPrefixes.has(getScheduleIdPrefix(id)));
      return schedules.length === set.schedules.length ? set : plan.getSharedSet(schedules);
    }),
  ),
);

/** The schedules of `device` that it has stored in some version. */
export function getRunningSet(
  records: NetworkRecords,
  device: Device,
  plan = getSchedulePlan(records),
): ScheduleSet {
  const set = plan.getDeviceSet(device.id);
  if (set.schedules.length === 0) return set;
  if (dependsOnGateway(records, device)) return plan.getSharedSet([]);
  return getStoredSet(plan)(set)(records.configurations[device.id]?.scheduleFingerprints ?? []);
}
