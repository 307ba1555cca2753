import type { NetworkLocation } from '../../location';
import { getScheduleCalendar, type ScheduleCalendar } from './calendar';
import type { Occurrence } from './occurrences';
import { computeSegments, type Segment } from './segments';
import type { ScheduleTiming } from './timing';

export interface Transition {
  occursAt: Date;
  /** Null when the lights turn off. */
  scheduleId: string | null;
}

export interface OccurrenceTransition<S extends ScheduleTiming = ScheduleTiming> {
  time: number;
  /** The occurrence that becomes effective or, if `isOff`, the one that ended. */
  occurrence: Occurrence<S>;
  isOff: boolean;
}

export function getSegmentTransitions<S extends ScheduleTiming>({
  occurrence,
  startsAt,
  endsAt,
  endsWithOff,
}: Segment<S>): OccurrenceTransition<S>[] {
  const start = { time: startsAt, occurrence, isOff: false };
  return endsWithOff ? [start, { time: endsAt, occurrence, isOff: true }] : [start];
}

/** The transitions in [`startTime`, `endTime`) under `calendar`. */
export function computeTransitions<S extends ScheduleTiming>(
  schedules: readonly S[],
  calendar: ScheduleCalendar,
  startTime: number,
  endTime: number,
): OccurrenceTransition<S>[] {
  return computeSegments(schedules, calendar, startTime, endTime)
    .flatMap(getSegmentTransitions)
    .filter(({ time }) => time >= startTime && time < endTime);
}

/** The transitions in [`rangeStart`, `rangeEnd`) of the schedules of one group or device. */
export function getTransitions(
  schedules: readonly ScheduleTiming[],
  location: NetworkLocation,
  rangeStart: Date,
  rangeEnd: Date,
): Transition[] {
  const calendar = getScheduleCalendar(location);
  return computeTransitions(schedules, calendar, rangeStart.getTime(), rangeEnd.getTime()).map(
    ({ time, occurrence, isOff }) => ({
      occursAt: new Date(time),
      scheduleId: isOff ? null : occurrence.schedule.id,
    }),
  );
}
