import type { NetworkRecords, ScheduleWrite } from '@eavelight/api';
import { findHoliday, resolveAction } from '@eavelight/core';

import { describeAction } from '../text/describeSchedule';

/** The name that a schedule gets when the user leaves the field empty. */
export function suggestScheduleName(
  records: Pick<NetworkRecords, 'scenes' | 'effects'>,
  { holidayCode, action }: ScheduleWrite,
): string {
  return findHoliday(holidayCode)?.name ?? describeAction(resolveAction(records, action));
}
