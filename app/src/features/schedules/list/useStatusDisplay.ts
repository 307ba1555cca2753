import type { Schedule } from '@eavelight/api';
import { describeScheduleStatus, type StatusDisplay } from '@eavelight/core/text';

import { useControlPath } from '../../../control';
import { useNetworkState, useRecords } from '../../../sync';

export function useStatusDisplay(schedule: Schedule, now: number): StatusDisplay {
  const records = useRecords((all) => all);
  const isComplete = useNetworkState((state) => state.isComplete);
  const hasControlPath = useControlPath() !== 'none';
  return describeScheduleStatus(records, schedule, { now, isComplete, hasControlPath });
}
