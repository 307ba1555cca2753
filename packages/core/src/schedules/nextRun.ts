import type { CommandTarget, NetworkRecords, Schedule } from '@eavelight/api';

import { type EpochDay, getLocalDay, hasCoordinates } from '../location';
import { getTargetDevices } from '../records';
import {
  getOccurrences,
  hasPrecedence,
  OCCURRENCE_MARGIN_DAYS,
  SEARCH_DAY_COUNT,
  type Segment,
  usesSun,
} from './evaluator';
import { getSchedulePlan, isScheduleActive, type ResolvedSchedule, type ScheduleSet } from './plan';

export interface ScheduleRun {
  schedule: ResolvedSchedule;
  /** The date that the occurrence belongs to; `startsAt` can be after its midnight. */
  day: EpochDay;
  startsAt: number;
  /** Null for a schedule without an end. */
  endsAt: number | null;
}

/**
 * Why a schedule has no next run. `overridden`: other schedules always take precedence.
 * `noOccurrence`: for example, the sun always sets after its end time.
 */
export type NoRunReason = 'disabled' | 'needsLocation' | 'overridden' | 'noOccurrence';

export interface ScheduleActivity {
  running: ScheduleRun | null;
  next: ScheduleRun | null;
}

export interface NextRun extends ScheduleActivity {
  /** Not null exactly when `next` is null. */
  noRunReason: NoRunReason | null;
}

function convertToRun(segment: Segment<ResolvedSchedule> | undefined): ScheduleRun | null {
  if (!segment) return null;
  const { schedule, day, isOpenEnded } = segment.occurrence;
  return { schedule, day, startsAt: segment.startsAt, endsAt: isOpenEnded ? null : segment.endsAt };
}

function comparePrecedence(first: Segment, second: Segment): number {
  return hasPrecedence(first.occurrence, second.occurrence) ? -1 : 1;
}

/** A group without devices still has schedules to show. */
function getTargetSets(records: NetworkRecords, target: CommandTarget): ScheduleSet[] {
  const { getDeviceSet, getGroupSet } = getSchedulePlan(records);
  const devices = getTargetDevices(records, target);
  if (devices.length > 0) return devices.map(({ id }) => getDeviceSet(id));
  return (target.kind === 'network' ? Object.keys(records.groups) : [target.id]).map(getGroupSet);
}

function findActivity(
  sets: readonly ScheduleSet[],
  now: number,
  predicate: (segment: Segment) => boolean,
): ScheduleActivity {
  const timelines = [...new Set(sets)]
    .filter(({ schedules }) => schedules.length > 0)
    .map(({ timeline }) => timeline);
  const [running] = timelines
    .flatMap((timeline) => timeline.getSegmentAt(now) ?? [])
    .filter(predicate)
    .sort(comparePrecedence);
  const [next] = timelines
    .flatMap((timeline) => timeline.findNextSegment(now, predicate) ?? [])
    .sort((first, second) => first.startsAt - second.startsAt || comparePrecedence(first, second));
  return { running: convertToRun(running), next: convertToRun(next) };
}

/** The schedule that is effective on `target` at `now`, and the next one to become effective. */
export function getScheduleActivity(
  records: NetworkRecords,
  target: CommandTarget,
  now: number,
): ScheduleActivity {
  if (!Object.values(records.schedules).some(isScheduleActive))
    return { running: null, next: null };
  return findActivity(getTargetSets(records, target), now, () => true);
}

function getNoRunReason(records: NetworkRecords, schedule: Schedule, now: number): NoRunReason {
  if (usesSun(schedule) && !hasCoordinates(records.network)) return 'needsLocation';
  const { calendar } = getSchedulePlan(records);
  const today = getLocalDay(calendar.zone, now);
  const lastDay = today + SEARCH_DAY_COUNT - OCCURRENCE_MARGIN_DAYS;
  const hasOccurrence = getOccurrences(schedule, calendar, today, lastDay).some(
    ({ startsAt }) => startsAt > now,
  );
  return hasOccurrence && schedule.groupIds.length > 0 ? 'overridden' : 'noOccurrence';
}

/** When the schedule is next effective on any of its lights, given the other schedules. */
export function getNextRun(records: NetworkRecords, scheduleId: string, now: number): NextRun {
  const schedule = records.schedules[scheduleId];
  if (!schedule || !isScheduleActive(schedule))
    return { running: null, next: null, noRunReason: 'disabled' };
  const sets = schedule.groupIds.flatMap((id) => getTargetSets(records, { kind: 'group', id }));
  const activity = findActivity(
    sets,
    now,
    ({ occurrence }) => occurrence.schedule.id === scheduleId,
  );
  return {
    ...activity,
    noRunReason: activity.next ? null : getNoRunReason(records, schedule, now),
  };
}
