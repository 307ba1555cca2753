import type { Schedule } from '@eavelight/api';
import { describeScheduleStatus, type StatusDisplay } from '@eavelight/core/text';

import { useControlPath } from '../../../control';
import { useNetworkState, useRecords } from '../../../sync';

export function useStatusDisplay(schedule: Schedule, now: number): StatusDisplay {
  const isComplete = useNetworkState((state) => state.isComplete);
  const hasControlPath = useControlPath() !== 'none';
  // The selection is flat, so that an acknowledgment that changes no text renders nothing.
  const { explanation, ...badge } = useRecords((records) => {
    const display = describeScheduleStatus(records, schedule, { now, isComplete, hasControlPath });
    return { ...display.badge, explanation: display.explanation };
  });
  return { badge, explanation };
}
