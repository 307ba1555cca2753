import type { Group } from '@eavelight/api';
import { millisecondsInDay } from 'date-fns/constants';

import { type EpochDay, getLocalDay } from '../location';
import {
  getCombinedOccurrences,
  getOccurrences,
  hasPrecedence,
  type Occurrence,
  OCCURRENCE_MARGIN_DAYS,
  type ScheduleCalendar,
  type ScheduleTiming,
  SEARCH_DAY_COUNT,
} from './evaluator';
import { getSchedulePlan, type ResolvedSchedule, type ScheduleRecords } from './plan';

export type PrecedenceReason = 'higherPriority' | 'createdLater' | 'startsLater';

export interface ScheduleOverlap {
  other: ResolvedSchedule;
  /** The first of the schedule's groups that `other` also reaches. */
  group: Group;
  /** The date of the schedule's first overlapping occurrence. */
  day: EpochDay;
  startsAt: number;
  /** Whether the schedule runs during the overlap, rather than `other`. */
  hasPrecedence: boolean;
  /** The rule that decides `hasPrecedence`. */
  reason: PrecedenceReason;
}

export function getPrecedenceReason(first: Occurrence, second: Occurrence): PrecedenceReason {
  if (first.schedule.priority !== second.schedule.priority) return 'higherPriority';
  return first.createdAt === second.createdAt ? 'startsLater' : 'createdLater';
}

/** Searches only around the occurrences of `other`, in steps that double in length. */
function findFirstOverlap(
  schedule: ScheduleTiming,
  other: ScheduleTiming,
  calendar: ScheduleCalendar,
  now: number,
): Omit<ScheduleOverlap, 'other' | 'group'> | null {
  const today = getLocalDay(calendar.zone, now);
  let stepEnd = now;
  let stepMs = millisecondsInDay;
  for (const candidate of getOccurrences(
    other,
    calendar,
    today - OCCURRENCE_MARGIN_DAYS,
    today + SEARCH_DAY_COUNT,
  )) {
    if (candidate.endsAt <= stepEnd) continue;
    const stepStart = Math.max(stepEnd, candidate.startsAt);
    stepEnd = Math.max(candidate.endsAt, stepStart + stepMs);
    stepMs *= 2;
    let own: Occurrence | undefined;
    let competing: Occurrence | undefined;
    for (const occurrence of getCombinedOccurrences(
      [schedule, other],
      calendar,
      stepStart,
      stepEnd,
    )) {
      if (occurrence.schedule === schedule) own = occurrence;
      else competing = occurrence;
      const { startsAt } = occurrence;
      if (!own || !competing || startsAt >= stepEnd) continue;
      if (Math.min(own.endsAt, competing.endsAt) <= Math.max(startsAt, stepStart)) continue;
      return {
        day: own.day,
        startsAt,
        hasPrecedence: hasPrecedence(own, competing),
        reason: getPrecedenceReason(own, competing),
      };
    }
  }
  return null;
}

/** The schedules that are active on one of the same lights at the same time, earliest first. */
export function findOverlaps(
  records: ScheduleRecords,
  scheduleId: string,
  now: number,
): ScheduleOverlap[] {
  const schedule = records.schedules[scheduleId];
  if (!schedule) return [];
  const { calendar, getGroupSet, getMemberSets } = getSchedulePlan(records);
  const groupsByOther = new Map<ResolvedSchedule, Group>();
  for (const group of schedule.groupIds.flatMap((id) => records.groups[id] ?? [])) {
    const sets = new Set([getGroupSet(group.id), ...getMemberSets(group.id)]);
    for (const other of [...sets].flatMap(({ schedules }) => schedules)) {
      if (other.id !== scheduleId && !groupsByOther.has(other)) groupsByOther.set(other, group);
    }
  }
  return [...groupsByOther]
    .flatMap(([other, group]) => {
      const overlap = findFirstOverlap(schedule, other, calendar, now);
      return overlap ? { ...overlap, other, group } : [];
    })
    .sort((first, second) => first.startsAt - second.startsAt);
}
