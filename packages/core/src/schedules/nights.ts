import { minutesInDay } from 'date-fns/constants';

import { type EpochDay, getLocalMinute, resolveLocalTime } from '../location';
import {
  getCombinedOccurrences,
  hasPrecedence,
  type Occurrence,
  OCCURRENCE_MARGIN_DAYS,
  type Segment,
} from './evaluator';
import { getPrecedenceReason, type PrecedenceReason } from './overlaps';
import { getSchedulePlan, type ResolvedSchedule, type ScheduleRecords } from './plan';

/** Wall-clock minutes from the midnight that starts a night's date; 1,500 is 01:00 the next day. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface NightSegment extends Segment<ResolvedSchedule>, MinuteRange {
  schedule: ResolvedSchedule;
}

/** What runs for the occurrences of one date. */
export interface Night {
  day: EpochDay;
  segments: NightSegment[];
  /** Colors the calendar: of the schedules that turn the lights on, the one with precedence. */
  mainSchedule: ResolvedSchedule | null;
}

export interface SegmentExplanation {
  /** The occurrence started earlier and waited for another one to end. */
  isResumed: boolean;
  /** The schedules that would otherwise run, and why this one wins over each. */
  overrides: { schedule: ResolvedSchedule; reason: PrecedenceReason }[];
}

const DEFAULT_RANGE: MinuteRange = { startMinute: 16 * 60, endMinute: minutesInDay + 8 * 60 };
const TIMELINE_TICK_MINUTES = 4 * 60;

function selectMainSchedule(segments: readonly NightSegment[]): ResolvedSchedule | null {
  let main: Occurrence<ResolvedSchedule> | undefined;
  for (const { occurrence, schedule } of segments) {
    if (schedule.state.on && (!main || hasPrecedence(occurrence, main))) main = occurrence;
  }
  return main?.schedule ?? null;
}

/** One entry for each of `dayCount` dates from `firstDay`, for a group or zone. */
export function getNights(
  records: ScheduleRecords,
  groupId: string,
  firstDay: EpochDay,
  dayCount: number,
): Night[] {
  const {
    calendar: { zone },
    getGroupSet,
  } = getSchedulePlan(records);
  const startTime = resolveLocalTime(zone, firstDay - OCCURRENCE_MARGIN_DAYS, 0);
  const endTime = resolveLocalTime(zone, firstDay + dayCount + OCCURRENCE_MARGIN_DAYS, 0);
  const segmentsByDay = Array.from({ length: dayCount }, (): NightSegment[] => []);
  for (const segment of getGroupSet(groupId).timeline.getSegments(startTime, endTime)) {
    const { day, schedule } = segment.occurrence;
    segmentsByDay[day - firstDay]?.push({
      ...segment,
      schedule,
      startMinute: getLocalMinute(zone, day, segment.startsAt),
      endMinute: getLocalMinute(zone, day, segment.endsAt),
    });
  }
  return segmentsByDay.map((segments, index) => ({
    day: firstDay + index,
    segments,
    mainSchedule: selectMainSchedule(segments),
  }));
}

/** Why `segment`, from `getNights` for the same group, is the one that runs. */
export function explainSegment(
  records: ScheduleRecords,
  groupId: string,
  segment: NightSegment,
): SegmentExplanation {
  const { calendar, getGroupSet } = getSchedulePlan(records);
  const { occurrence, startsAt, endsAt } = segment;
  const reasons = new Map<ResolvedSchedule, PrecedenceReason>();
  for (const other of getCombinedOccurrences(
    getGroupSet(groupId).schedules,
    calendar,
    startsAt,
    endsAt,
  )) {
    const isOverridden =
      other.schedule.id !== occurrence.schedule.id &&
      other.startsAt < endsAt &&
      other.endsAt > startsAt;
    if (isOverridden) reasons.set(other.schedule, getPrecedenceReason(occurrence, other));
  }
  return {
    isResumed: startsAt > occurrence.startsAt,
    overrides: Array.from(reasons, ([schedule, reason]) => ({ schedule, reason })),
  };
}

/** 4 PM to 8 AM, widened to whole ticks until it contains every segment. */
export function getTimelineRange(
  nights: readonly Night[],
): MinuteRange & { tickMinutes: number[] } {
  let { startMinute, endMinute } = DEFAULT_RANGE;
  for (const segment of nights.flatMap(({ segments }) => segments)) {
    startMinute = Math.min(startMinute, segment.startMinute);
    endMinute = Math.max(
      endMinute,
      segment.occurrence.isOpenEnded ? segment.startMinute + 1 : segment.endMinute,
    );
  }
  const firstTick = Math.floor(startMinute / TIMELINE_TICK_MINUTES);
  const lastTick = Math.ceil(endMinute / TIMELINE_TICK_MINUTES);
  return {
    startMinute: firstTick * TIMELINE_TICK_MINUTES,
    endMinute: lastTick * TIMELINE_TICK_MINUTES,
    tickMinutes: Array.from(
      { length: lastTick - firstTick + 1 },
      (_, index) => (firstTick + index) * TIMELINE_TICK_MINUTES,
    ),
  };
}

/** The position of `segment` as fractions of `range`, clipped at its end. */
export function getSegmentExtent(
  segment: MinuteRange,
  range: MinuteRange,
): { left: number; width: number } {
  const rangeLength = range.endMinute - range.startMinute;
  const visibleLength = Math.min(segment.endMinute, range.endMinute) - segment.startMinute;
  return {
    left: (segment.startMinute - range.startMinute) / rangeLength,
    width: Math.max(0, visibleLength) / rangeLength,
  };
}
