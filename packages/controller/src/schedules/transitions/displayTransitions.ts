import {
  getDeviceBatches,
  getSchedulePlan,
  groupBy,
  isScheduleActive,
  type ScheduleSet,
} from '@eavelight/core';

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

/** Displays the transitions that lights run by themselves. */
export function displayTransitions(context: ControllerContext): void {
  const records = context.host.getRecords();
  if (!Object.values(records.schedules).some(isScheduleActive)) return;
  const plan = getSchedulePlan(records);
  const batchesBySet = groupBy(getDeviceBatches(records), ({ device }) =>
    getRunningSet(records, device, plan),
  );
  for (const [set, batches] of batchesBySet) {
    const deviceIds = batches.flatMap((batch) => batch.deviceIds);
    displayLastTransition(context, set, deviceIds);
  }
}
