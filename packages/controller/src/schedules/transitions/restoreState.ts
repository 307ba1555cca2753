import type { CommandTarget, Device, LightState } from '@eavelight/api';
import {
  DEFAULT_LIGHT_STATE,
  getSchedulePlan,
  getTargetDevices,
  memoizeByIdentity,
  type ScheduleSet,
} from '@eavelight/core';

import { groupBy } from '../../collections';
import type { ControllerContext } from '../../context';
import { MINUTE_MS } from '../timers';
import { displayLastTransition } from './displayTransitions';
import { getRunningSet } from './scheduledState';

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
 * Replaces the transitions that a light missed without its clock. An active occurrence also
 * replaces a manual change from before `powerUpTime`.
 */
export async function restoreAfterClockLoss(
  context: ControllerContext,
  device: Device,
  powerUpTime: number,
): Promise<void> {
  const scheduled = displayLastTransition(
    context,
    getRunningSet(context.host.getRecords(), device),
    [device.id],
  );
  const displayed = context.status.getDisplayedState(device.id);
  if (!scheduled || !displayed) return;
  const needsState = displayed.isManual
    ? scheduled.phase === 'active' && displayed.changedAt < powerUpTime
    : // A pixel light restores itself on Time Set.
      device.scheduleSupport !== 'rules' || displayed.state.on !== scheduled.state.on;
  if (needsState) await applyScheduledState(context, [device], scheduled.state);
}

/** Sends the displayed state again, after a Scene Store replaced it. */
export function restoreDisplayedState(context: ControllerContext, device: Device): Promise<void> {
  return context.sendState(
    [device],
    context.status.getDisplayedState(device.id)?.state ?? DEFAULT_LIGHT_STATE,
  );
}

/**
 * A light acts only on future transitions, so this gives it the state that `set` has now.
 * `wasOutdated`: its previous table had other schedules, or had expired.
 */
export async function applyWrittenSchedules(
  context: ControllerContext,
  device: Device,
  set: ScheduleSet,
  wasOutdated: boolean,
): Promise<void> {
  const scheduled = displayLastTransition(context, set, [device.id]);
  if (context.status.getDisplayedState(device.id)?.isManual || scheduled?.phase === 'expired')
    return;
  const mayHaveSkippedEntry =
    device.scheduleSupport === 'scheduler' &&
    scheduled?.followsSun === true &&
    context.clock.getTime() - scheduled.changedAt < MAX_ENTRY_SHIFT_MS;
  if (wasOutdated || mayHaveSkippedEntry) {
    await applyScheduledState(
      context,
      [device],
      scheduled?.state ?? getDisplayedOffState(context, device.id),
    );
  }
}
