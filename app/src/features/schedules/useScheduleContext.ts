import type { NetworkRecords } from '@eavelight/api';
import { type EpochDay, getToday } from '@eavelight/core';
import { useMemo } from 'react';

import { useCurrentTime } from '../../components';
import { useRecords } from '../../sync';

const NO_CONFIGURATIONS = {};

export interface ScheduleContext {
  /** Without configurations, which change with every acknowledgment from a light. */
  records: NetworkRecords;
  now: number;
  timezone: string;
  today: EpochDay;
}

/** The inputs for evaluating and describing the open network's schedules. */
export function useScheduleContext(): ScheduleContext {
  const records = useRecords((all) => ({ ...all, configurations: NO_CONFIGURATIONS }));
  const now = useCurrentTime();
  return useMemo(() => {
    const { timezone } = records.network;
    return { records, now, timezone, today: getToday(timezone, now) };
  }, [records, now]);
}
