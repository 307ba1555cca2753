import { getToday } from '@eavelight/core';
import type { ScheduleContext } from '@eavelight/core/text';
import { useMemo } from 'react';

import { useCurrentTime } from '../../components';
import { useRecords } from '../../sync';

const NO_CONFIGURATIONS = {};

/** The inputs for evaluating and describing the open network's schedules. */
export function useScheduleContext(): ScheduleContext {
  const records = useRecords((all) => ({ ...all, configurations: NO_CONFIGURATIONS }));
  const now = useCurrentTime();
  return useMemo(() => {
    const { timezone } = records.network;
    return { records, now, timezone, today: getToday(timezone, now) };
  }, [records, now]);
}
