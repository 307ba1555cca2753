import type { NetworkRecords, ScheduleWrite } from '@eavelight/api';

import { findHoliday } from '../../holidays';
import { resolveAction } from '../../schedules';
import { describeAction } from './describeSchedule';

/** The name that a schedule gets when the user leaves the field empty. */
export function suggestScheduleName(
  records: Pick<NetworkRecords, 'scenes' | 'effects'>,
  { holidayCode, action }: ScheduleWrite,
): string {
  return findHoliday(holidayCode)?.name ?? describeAction(resolveAction(records, action));
}
