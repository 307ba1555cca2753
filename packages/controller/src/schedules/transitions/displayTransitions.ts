import type { Device } from '@eavelight/api';
import {
  getSchedulePlan,
  getTargetDevices,
  isScheduleActive,
  type ScheduleSet,
} from '@eavelight/core';

import { getIds, groupBy } from '../../collections';
import type { ControllerContext } from '../../context';
import { getRunningSet, getScheduledState, type ScheduledState } from './scheduledState';

/** Displays the last transition of `set` on the devices that have not changed since. */
export function displayLastTransition(
  { clock, kind, status }: ControllerContext,
  set: ScheduleSet,
  deviceIds: readonly string[],
): ScheduledState | null {
  const scheduled = getScheduledState(set, clock.getTime());
  if (!scheduled) return null;
  const { state, changedAt } = scheduled;
  // Every controller derives transitions. The gateway also uploads them, for the web console.
  status.mergeDisplayedState(
    deviceIds,
    { state, changedAt, isManual: false },
    kind === 'gateway' ? 'local' : 'transient',
  );
  return scheduled;
}

/** The lights that run their own transitions while this controller may be streaming to them. */
function getAnimatedLights(context: ControllerContext, devices: readonly Device[]): Device[] {
  if (!context.link.isConnected() || context.isDeferringToGateway()) return [];
  return devices.filter(({ id, scheduleSupport }) => {
    const state = context.status.getDisplayedState(id)?.state;
    return scheduleSupport === 'scheduler' && state?.on === true && state.mode === 'effect';
  });
}

export function displayTransitions(context: ControllerContext): void {
  const records = context.host.getRecords();
  if (!Object.values(records.schedules).some(isScheduleActive)) return;
  const plan = getSchedulePlan(records);
  const allDevices = getTargetDevices(records, { kind: 'network' });
  for (const [set, devices] of groupBy(allDevices, (device) =>
    getRunningSet(records, device, plan),
  )) {
    const { getDisplayedState } = context.status;
    const animatedLights = groupBy(getAnimatedLights(context, devices), ({ id }) =>
      getDisplayedState(id),
    );
    const scheduled = displayLastTransition(context, set, getIds(devices));
    const changedLights = [...animatedLights].flatMap(([previous, lights]) =>
      lights.filter(({ id }) => getDisplayedState(id) !== previous),
    );
    // A light whose clock is ahead has run its entry before the last keyframe arrived.
    if (scheduled && changedLights.length > 0) {
      context
        .sendState(changedLights, scheduled.state)
        .catch((error: unknown) => context.reportError(error));
    }
  }
}
