import type { CommandTarget, NetworkRecords } from '@eavelight/api';
import { millisecondsInDay } from 'date-fns/constants';

import { type EpochDay, getLocalDay, hasCoordinates } from '../location';
import { getTargetDevices } from '../records';
import {
  getOccurrences,
  hasPrecedence,
  type Occurrence,
  OCCURRENCE_MARGIN_DAYS,
  SEARCH_DAY_COUNT,
  type Segment,
  type Timeline,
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

const NO_ACTIVITY: ScheduleActivity = { running: null, next: null };

function convertToRun(segment: Segment<ResolvedSchedule> | undefined): ScheduleRun | null {
  if (!segment) return null;
  const { schedule, day, isOpenEnded } = segment.occurrence;
  return { schedule, day, startsAt: segment.startsAt, endsAt: isOpenEnded ? null : segment.endsAt };
}

function comparePrecedence(first: Segment, second: Segment): number {
  return hasPrecedence(first.occurrence, second.occurrence) ? -1 : 1;
}

/** A group without devices still has schedules to show. */
function getTargetSets(records: NetworkRecords, target: CommandTarget): readonly ScheduleSet[] {
  const { getDeviceSets, getGroupSet, getMemberSets } = getSchedulePlan(records);
  const sets =
    target.kind === 'group'
      ? getMemberSets(target.id)
      : getDeviceSets(getTargetDevices(records, target));
  if (sets.length > 0) return sets;
  return (target.kind === 'network' ? Object.keys(records.groups) : [target.id]).map(getGroupSet);
}

function getTimelines(sets: readonly ScheduleSet[]): Timeline<ResolvedSchedule>[] {
  return [...new Set(sets)]
    .filter(({ schedules }) => schedules.length > 0)
    .map(({ timeline }) => timeline);
}

function selectEarliest(segments: Segment<ResolvedSchedule>[]): ScheduleRun | null {
  segments.sort(
    (first, second) => first.startsAt - second.startsAt || comparePrecedence(first, second),
  );
  return convertToRun(segments[0]);
}

/** The schedule that is effective on `target` at `now`, and the next one to become effective. */
export function getScheduleActivity(
  records: NetworkRecords,
  target: CommandTarget,
  now: number,
): ScheduleActivity {
  if (!Object.values(records.schedules).some(isScheduleActive)) return NO_ACTIVITY;
  const timelines = getTimelines(getTargetSets(records, target));
  const [running] = timelines
    .flatMap((timeline) => timeline.getSegmentAt(now) ?? [])
    .sort(comparePrecedence);
  return {
    running: convertToRun(running),
    next: selectEarliest(timelines.flatMap((timeline) => timeline.findNextSegment(now) ?? [])),
  };
}

/** Evaluates the other schedules only around `occurrences`, in windows that double in length. */
function findOwnActivity(
  occurrences: readonly Occurrence[],
  timelines: readonly Timeline<ResolvedSchedule>[],
  now: number,
): ScheduleActivity {
  let running: ScheduleRun | null = null;
  let windowEnd = now;
  let windowMs = millisecondsInDay;
  for (const { schedule, startsAt, endsAt } of occurrences) {
    if (endsAt <= windowEnd) continue;
    const windowStart = Math.max(windowEnd, startsAt);
    windowEnd = Math.max(endsAt, windowStart + windowMs);
    windowMs *= 2;
    const segments = timelines
      .flatMap((timeline) => timeline.getSegments(windowStart, windowEnd))
      .filter(({ occurrence }) => occurrence.schedule.id === schedule.id);
    running ??= selectEarliest(segments.filter((segment) => segment.startsAt <= now));
    const next = selectEarliest(segments.filter((segment) => segment.startsAt > now));
    if (next) return { running, next };
  }
  return { running, next: null };
}

/** When the schedule is next effective on any of its lights, given the other schedules. */
export function getNextRun(records: NetworkRecords, scheduleId: string, now: number): NextRun {
  const schedule = records.schedules[scheduleId];
  if (!schedule || !isScheduleActive(schedule)) return { ...NO_ACTIVITY, noRunReason: 'disabled' };
  if (usesSun(schedule) && !hasCoordinates(records.network))
    return { ...NO_ACTIVITY, noRunReason: 'needsLocation' };

  const { calendar } = getSchedulePlan(records);
  const firstDay = getLocalDay(calendar.zone, now) - OCCURRENCE_MARGIN_DAYS;
  const occurrences = getOccurrences(schedule, calendar, firstDay, firstDay + SEARCH_DAY_COUNT);
  const timelines = getTimelines(
    schedule.groupIds.flatMap((id) => getTargetSets(records, { kind: 'group', id })),
  );
  const activity = findOwnActivity(occurrences, timelines, now);
  if (activity.next) return { ...activity, noRunReason: null };
  const isOverridden = timelines.length > 0 && occurrences.some(({ startsAt }) => startsAt > now);
  return { ...activity, noRunReason: isOverridden ? 'overridden' : 'noOccurrence' };
}
