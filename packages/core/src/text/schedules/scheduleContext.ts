import type { NetworkRecords } from '@eavelight/api';

import type { EpochDay } from '../../location';

export interface ScheduleContext {
  /** Without configurations, which change with every acknowledgment from a light. */
  records: NetworkRecords;
  now: number;
  timezone: string;
  today: EpochDay;
}
