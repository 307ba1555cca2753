import { getLocalDay } from '../../location';
import type { ScheduleCalendar } from './calendar';
import { getOccurrences, type Occurrence } from './occurrences';
import type { ScheduleTiming } from './timing';

/** An interval during which one occurrence is effective. */
export interface Segment<S extends ScheduleTiming = ScheduleTiming> {
  occurrence: Occurrence<S>;
  startsAt: number;
  endsAt: number;
  /** Whether the lights turn off at `endsAt`. */
  endsWithOff: boolean;
}

/** An occurrence lies within this many days of its date, whatever the longitude and time zone. */
export const OCCURRENCE_MARGIN_DAYS = 2;

/** Higher priority, then later creation, then later start. The ID makes the order total. */
export function hasPrecedence(first: Occurrence, second: Occurrence): boolean {
  const difference =
    first.schedule.priority - second.schedule.priority ||
    first.createdAt - second.createdAt ||
    first.startsAt - second.startsAt;
  return difference === 0 ? first.schedule.id > second.schedule.id : difference > 0;
}

/** Ends each open-ended occurrence when one of equal or higher priority starts strictly later. */
function truncateOpenEnded(sortedOccurrences: readonly Occurrence[]): void {
  sortedOccurrences.forEach((occurrence, index) => {
    if (!occurrence.isOpenEnded) return;
    for (let laterIndex = index + 1; ; laterIndex++) {
      const later = sortedOccurrences[laterIndex];
      if (!later || later.startsAt >= occurrence.endsAt) return;
      if (
        later.startsAt > occurrence.startsAt &&
        later.schedule.priority >= occurrence.schedule.priority
      ) {
        occurrence.endsAt = later.startsAt;
      }
    }
  });
}

/** The enabled schedules' occurrences in and around the range, by start, with their final ends. */
export function getCombinedOccurrences<S extends ScheduleTiming>(
  schedules: readonly S[],
  calendar: ScheduleCalendar,
  startTime: number,
  endTime: number,
): Occurrence<S>[] {
  const firstDay = getLocalDay(calendar.zone, startTime) - OCCURRENCE_MARGIN_DAYS;
  const lastDay = getLocalDay(calendar.zone, endTime) + OCCURRENCE_MARGIN_DAYS;
  const occurrences = schedules
    .filter(({ enabled }) => enabled)
    .flatMap((schedule) => getOccurrences(schedule, calendar, firstDay, lastDay))
    .sort((first, second) => first.startsAt - second.startsAt);
  truncateOpenEnded(occurrences);
  return occurrences;
}

function selectEffective<S extends ScheduleTiming>(
  occurrences: readonly Occurrence<S>[],
): Occurrence<S> | undefined {
  let effective = occurrences[0];
  for (const occurrence of occurrences) {
    if (effective && hasPrecedence(occurrence, effective)) effective = occurrence;
  }
  return effective;
}

/**
 * The segments in and around the range, in order. Only those that start or end within the range
 * are exact at that boundary; the caller filters.
 */
export function computeSegments<S extends ScheduleTiming>(
  schedules: readonly S[],
  calendar: ScheduleCalendar,
  startTime: number,
  endTime: number,
): Segment<S>[] {
  const segments: Segment<S>[] = [];
  let started: Occurrence<S>[] = [];
  let current: Segment<S> | undefined;

  function startSegment(occurrence: Occurrence<S>, startsAt: number): Segment<S> {
    const segment = { occurrence, startsAt, endsAt: occurrence.endsAt, endsWithOff: false };
    segments.push(segment);
    return segment;
  }

  function advanceTo(time: number): void {
    while (current && current.endsAt <= time) {
      const { endsAt } = current;
      started = started.filter((occurrence) => occurrence.endsAt > endsAt);
      const resumed = selectEffective(started);
      current = resumed && startSegment(resumed, endsAt);
    }
  }

  for (const occurrence of getCombinedOccurrences(schedules, calendar, startTime, endTime)) {
    advanceTo(occurrence.startsAt);
    started.push(occurrence);
    if (current && !hasPrecedence(occurrence, current.occurrence)) continue;
    if (current) current.endsAt = occurrence.startsAt;
    current = startSegment(occurrence, occurrence.startsAt);
  }
  advanceTo(Infinity);

  // Simultaneous starts leave empty segments.
  const nonEmptySegments = segments.filter(({ startsAt, endsAt }) => endsAt > startsAt);
  nonEmptySegments.forEach((segment, index) => {
    const hasSuccessor = nonEmptySegments[index + 1]?.startsAt === segment.endsAt;
    segment.endsWithOff = !hasSuccessor && !segment.occurrence.isOpenEnded;
  });
  return nonEmptySegments;
}
