import type { ScheduleWrite } from '@eavelight/api';

import { getHolidayEffect } from '../effects';
import { type Holiday, HOLIDAYS } from '../holidays';
import {
  convertFormValuesToSchedule,
  DEFAULT_PRIORITY,
  getDefaultScheduleFormValues,
  MAX_PRIORITY,
  type ScheduleFormValues,
} from './form';
import { getSchedulePlan, type ScheduleRecords } from './plan';

/** Below the editor's default, so that any schedule added later overrides "Every evening". */
const EVERYDAY_PRIORITY = 3;

export interface ShortcutOptions {
  groupIds: readonly string[];
  createId: () => string;
  /** `createdAt` in milliseconds. */
  now: number;
}

function buildSunsetSchedule(
  records: ScheduleRecords,
  { groupIds, createId, now }: ShortcutOptions,
  values: Partial<ScheduleFormValues>,
): ScheduleWrite {
  return convertFormValuesToSchedule(
    { ...getDefaultScheduleFormValues(records.network, groupIds), startKind: 'sunset', ...values },
    { id: createId(), createdAt: new Date(now).toISOString() },
  );
}

/** Warm white from sunset to 23:00. */
export function buildEveryEveningSchedule(
  records: ScheduleRecords,
  name: string,
  options: ShortcutOptions,
): ScheduleWrite {
  return buildSunsetSchedule(records, options, { name, priority: EVERYDAY_PRIORITY });
}

/** The holidays that already have an enabled schedule on every one of the groups. */
export function getScheduledHolidayCodes(
  records: ScheduleRecords,
  groupIds: readonly string[],
): string[] {
  const sets = groupIds.map(getSchedulePlan(records).getGroupSet);
  return HOLIDAYS.map(({ code }) => code).filter(
    (code) =>
      sets.length > 0 &&
      sets.every(({ schedules }) =>
        schedules.some(({ repeat, holidayCode }) => repeat === 'holiday' && holidayCode === code),
      ),
  );
}

function getHolidayPriority(records: ScheduleRecords, groupIds: readonly string[]): number {
  const highestPriority = groupIds
    .flatMap((groupId) => getSchedulePlan(records).getGroupSet(groupId).schedules)
    .filter(({ repeat }) => repeat === 'daily')
    .reduce((highest, { priority }) => Math.max(highest, priority), DEFAULT_PRIORITY);
  return Math.min(MAX_PRIORITY, highestPriority + 1);
}

function getNightCount({ daysBefore, daysAfter }: Holiday): number {
  return daysBefore + 1 + daysAfter;
}

/**
 * One schedule for each holiday that the groups lack, above their daily schedules. Shorter ranges
 * are created later and so win a tie: Christmas Eve shows within the Christmas weeks.
 */
export function buildHolidaySchedules(
  records: ScheduleRecords,
  holidayCodes: readonly string[],
  options: ShortcutOptions,
): ScheduleWrite[] {
  const scheduledCodes = getScheduledHolidayCodes(records, options.groupIds);
  const priority = getHolidayPriority(records, options.groupIds);
  return HOLIDAYS.filter(
    ({ code }) => holidayCodes.includes(code) && !scheduledCodes.includes(code),
  )
    .sort((first, second) => getNightCount(second) - getNightCount(first))
    .map(({ code, name, daysBefore, daysAfter, endTime }, index) =>
      buildSunsetSchedule(
        records,
        { ...options, now: options.now + index },
        {
          name,
          actionKind: 'effect',
          effectId: getHolidayEffect(code)?.id ?? null,
          repeat: 'holiday',
          holidayCode: code,
          daysBefore,
          daysAfter,
          endTime,
          priority,
        },
      ),
    );
}
