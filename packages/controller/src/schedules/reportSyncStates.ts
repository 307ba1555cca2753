import type { ScheduleSyncReport } from '@eavelight/api';
import { getScheduleSyncStatus } from '@eavelight/core';

import type { ControllerContext } from '../context';

/** Reports changed sync states, and deleted schedules that no device holds any more. */
export async function reportSyncStates(context: ControllerContext): Promise<void> {
  const { host, clock } = context;
  if (!host.areRecordsComplete() || context.isDeferringToGateway()) return;
  const records = host.getRecords();
  const report: ScheduleSyncReport = { states: [], removedIds: [] };
  for (const schedule of Object.values(records.schedules)) {
    const { syncState, pendingDeviceCount } = getScheduleSyncStatus(
      records,
      schedule,
      clock.getTime(),
    );
    if (schedule.isRemovalPending && pendingDeviceCount === 0) report.removedIds.push(schedule.id);
    else if (syncState !== schedule.syncState) report.states.push({ id: schedule.id, syncState });
  }
  if (report.states.length > 0 || report.removedIds.length > 0)
    await host.reportScheduleSync(report);
}
