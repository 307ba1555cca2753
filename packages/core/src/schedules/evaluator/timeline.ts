import { millisecondsInDay } from 'date-fns/constants';

import { memoizeByKey } from '../../records/memoize';
import type { ScheduleCalendar } from './calendar';
import { computeSegments, OCCURRENCE_MARGIN_DAYS, type Segment } from './segments';
import type { ScheduleTiming } from './timing';
import { getSegmentTransitions, type OccurrenceTransition } from './transitions';

/** How far searches look: more than a year, because movable holidays drift. */
export const SEARCH_DAY_COUNT = 400;

const SEARCH_DURATION_MS = SEARCH_DAY_COUNT * millisecondsInDay;
const CHUNK_DURATION_MS = 16 * millisecondsInDay;
const MAX_SEGMENT_DURATION_MS = OCCURRENCE_MARGIN_DAYS * millisecondsInDay;

/** The segments of one list of schedules, evaluated on demand and cached. */
export interface Timeline<S extends ScheduleTiming = ScheduleTiming> {
  /** The segments that intersect [`startTime`, `endTime`), unclipped. */
  getSegments(startTime: number, endTime: number): Segment<S>[];
  getSegmentAt(time: number): Segment<S> | null;
  /** The first segment that starts after `time`. */
  findNextSegment(time: number): Segment<S> | null;
  /** The last transition at or before `time`. */
  findLastTransition(time: number): OccurrenceTransition<S> | null;
}

function getChunkIndexes(startTime: number, endTime: number): number[] {
  const firstIndex = Math.floor(startTime / CHUNK_DURATION_MS);
  const chunkCount = Math.floor(endTime / CHUNK_DURATION_MS) - firstIndex + 1;
  return Array.from({ length: chunkCount }, (_, offset) => firstIndex + offset);
}

export function createTimeline<S extends ScheduleTiming>(
  schedules: readonly S[],
  calendar: ScheduleCalendar,
): Timeline<S> {
  const getChunk = memoizeByKey((chunkIndex: number) => {
    const startTime = chunkIndex * CHUNK_DURATION_MS;
    const endTime = startTime + CHUNK_DURATION_MS;
    return computeSegments(schedules, calendar, startTime, endTime).filter(
      ({ startsAt }) => startsAt >= startTime && startsAt < endTime,
    );
  });

  const getSegments = (startTime: number, endTime: number): Segment<S>[] =>
    getChunkIndexes(startTime - MAX_SEGMENT_DURATION_MS, endTime)
      .flatMap(getChunk)
      .filter(({ startsAt, endsAt }) => endsAt > startTime && startsAt < endTime);

  return {
    getSegments,
    getSegmentAt: (time) => getSegments(time, time + 1)[0] ?? null,
    findNextSegment(time) {
      for (const chunkIndex of getChunkIndexes(time, time + SEARCH_DURATION_MS)) {
        const next = getChunk(chunkIndex).find((segment) => segment.startsAt > time);
        if (next) return next;
      }
      return null;
    },
    findLastTransition(time) {
      for (const chunkIndex of getChunkIndexes(time - SEARCH_DURATION_MS, time).reverse()) {
        const segment = getChunk(chunkIndex)
          .filter(({ startsAt }) => startsAt <= time)
          .pop();
        if (!segment) continue;
        return (
          getSegmentTransitions(segment)
            .filter((transition) => transition.time <= time)
            .pop() ?? null
        );
      }
      return null;
    },
  };
}
