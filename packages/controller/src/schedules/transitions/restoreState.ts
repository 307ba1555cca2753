import type { CommandTarget, Device, LightState } from '@eavelight/api';
import {
  DEFAULT_LIGHT_STATE,
  getSchedulePlan,
  getTargetDevices,
  groupBy,
  memoizeByIdentity,
  type ScheduleSet,
} from '@eavelight/core';

import type { ControllerContext } from '../../context';
import { MINUTE_MS } from '../timers';
import { displayLastTransition } from './displayTransitions';
import { getRunningSet } from './scheduledState';
import type { ClockReading } from '../clocks/deviceClock';
import { readPower } from '../../status/readPower';

/** The furthest that recompiling moves a sun entry: rounding, a month's drift and a DST change. */
const MAX_ENTRY_SHIFT_MS = 150 * MINUTE_MS;

/** Sends `state` and displays it as the schedule's, which ends a manual change. */
export function applyScheduledState(
  context: ControllerContext,
  devices: readonly Device[],
  state: LightState,
): Promise<void> {
  const now = context.clock.getTime();
  // The state must win a merge against those that it replaces, despite clock skew.
  const changedAt = devices
    .map(({ id }) => context.status.getDisplayedState(id)?.changedAt ?? 0)
    .reduce((latest, time) => (time < now + MINUTE_MS ? Math.max(latest, time + 1) : latest), now);
  return context.applyState(devices, { state, changedAt, isManual: false });
}

const getOffState = memoizeByIdentity((state: LightState): LightState => ({ ...state, on: false }));

export function getDisplayedOffState({ status }: ControllerContext, deviceId: string): LightState {
  return getOffState(status.getDisplayedState(deviceId)?.state ?? DEFAULT_LIGHT_STATE);
}

export async function resumeSchedule(
  context: ControllerContext,
  target: CommandTarget,
): Promise<void> {
  const records = context.host.getRecords();
  const { getDeviceSet } = getSchedulePlan(records);
  const getEffectiveState = memoizeByIdentity(
    ({ timeline }: ScheduleSet) =>
      timeline.getSegmentAt(context.clock.getTime())?.occurrence.schedule.state,
  );
  const scheduledDevices = getTargetDevices(records, target).filter(
    ({ id }) => getDeviceSet(id).schedules.length > 0,
  );
  const devicesByState = groupBy(
    scheduledDevices,
    ({ id }) => getEffectiveState(getDeviceSet(id)) ?? getDisplayedOffState(context, id),
  );
  for (const [state, devices] of devicesByState) await applyScheduledState(context, devices, state);
}

/**
 * Sends the last transition to a light whose clock made it miss that. After a power cut, an active
 * occurrence also replaces a manual change from before `powerUpTime`.
 */
export async function applyMissedTransition(
  context: ControllerContext,
  device: Device,
  reading: ClockReading,
  powerUpTime: number,
): Promise<void> {
  const scheduled = displayLastTransition(
    context,
    getRunningSet(context.host.getRecords(), device),
    [device.id],
  );
  const displayed = context.status.getDisplayedState(device.id);
  if (!scheduled || !displayed || scheduled.phase === 'expired') return;
  if (reading.condition === 'drifted' && reading.time >= scheduled.changedAt) return;

  // A pixel light applies the transition itself on Time Set, unless a Set has preceded that.
  const isPixelLight = device.scheduleSupport === 'rules';
  if (!displayed.isManual) {
    if (!isPixelLight || displayed.state.on !== scheduled.state.on)
      await applyScheduledState(context, [device], scheduled.state);
  } else if (reading.condition === 'lost' && scheduled.phase === 'active') {
    if (displayed.changedAt < powerUpTime)
      await applyScheduledState(context, [device], scheduled.state);
    else if (isPixelLight) await context.restoreStates([device]);
  }
}

interface TableReplacement {
  hadTable: boolean;
  /** The previous table had other schedules, or had expired. */
  wasOutdated: boolean;
  /** The previous Scheduler entries and the new ones disagree about the present state. */
  hasOtherLastAction: boolean;
}

/** A light acts only on future transitions, so this gives it the state that `set` has now. */
export async function applyWrittenSchedules(
  context: ControllerContext,
  device: Device,
  set: ScheduleSet,
  { hadTable, wasOutdated, hasOtherLastAction }: TableReplacement,
): Promise<void> {
  const scheduled = displayLastTransition(context, set, [device.id]);
  if (context.status.getDisplayedState(device.id)?.isManual) {
    // The previous table may have turned the light on since, and nothing would turn it off.
    if (wasOutdated && hadTable && (await readPower(context.link, device)))
      await context.restoreStates([device]);
    return;
  }
  if (scheduled?.phase === 'expired') return;
  const hasSkippedEntry =
    hasOtherLastAction &&
    scheduled?.followsSun === true &&
    context.clock.getTime() - scheduled.changedAt < MAX_ENTRY_SHIFT_MS;
  if (wasOutdated || hasSkippedEntry) {
    await applyScheduledState(
      context,
      [device],
      scheduled?.state ?? getDisplayedOffState(context, device.id),
    );
  }
}
