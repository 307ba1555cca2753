import type { NetworkRecords } from '@eavelight/api';
import { getToday } from '@eavelight/core';
import type { ScheduleContext } from '@eavelight/core/text';
import { useMemo } from 'react';

import { useCurrentTime } from '../../components';

/** Keeps its identity while only device acknowledgments change. */
export function useScheduleContext({
  network,
  devices,
  groups,
  scenes,
  effects,
  schedules,
}: NetworkRecords): ScheduleContext {
  const now = useCurrentTime();
  return useMemo(() => {
    const records = { network, devices, groups, scenes, effects, schedules, configurations: {} };
    return { records, now, timezone: network.timezone, today: getToday(network.timezone, now) };
  }, [network, devices, groups, scenes, effects, schedules, now]);
}
