import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { EpochDay } from './epochDay';
import { memoizeByKey } from '../records/memoize';

export interface ZoneRules {
  /** Minutes east of UTC at `time`. */
  getOffset: (time: number) => number;
}

export interface OffsetChange {
  time: number;
  /** Minutes east of UTC from `time` on. */
  offset: number;
}

/** Shorter than any interval between two offset changes in the time zone database. */
const SAMPLE_INTERVAL_MS = 6 * millisecondsInDay;

/** Bisects sample interval `sampleIndex` for the minute at which the offset changes. */
function findChangeTime(getOffset: ZoneRules['getOffset'], sampleIndex: number): number {
  let before = sampleIndex * SAMPLE_INTERVAL_MS;
  let after = before + SAMPLE_INTERVAL_MS;
  const initialOffset = getOffset(before);
  while (after - before > millisecondsInMinute) {
    const middle = Math.floor((before + after) / 2 / millisecondsInMinute) * millisecondsInMinute;
    if (getOffset(middle) === initialOffset) before = middle;
    else after = middle;
  }
  return after;
}

/** The rules of an IANA time zone. They sample `tzOffset`, which takes 0.2 ms on Hermes. */
export const getZoneRules = memoizeByKey((timezone: string): ZoneRules => {
  const readOffset = (time: number): number => {
    const offset = tzOffset(timezone, new Date(time));
    if (Number.isNaN(offset)) throw new RangeError(`timezone ${timezone} has no offset at ${time}`);
    return offset;
  };
  const getSample = memoizeByKey((index: number) => readOffset(index * SAMPLE_INTERVAL_MS));
  const getInterval = memoizeByKey((index: number) => {
    const [startOffset, endOffset] = [getSample(index), getSample(index + 1)];
    const changeTime = startOffset === endOffset ? Infinity : findChangeTime(readOffset, index);
    return { startOffset, endOffset, changeTime };
  });
  return {
    getOffset(time) {
      const interval = getInterval(Math.floor(time / SAMPLE_INTERVAL_MS));
      return time < interval.changeTime ? interval.startOffset : interval.endOffset;
    },
  };
});

/** Rules from a list of `changes` in time order. */
export function createZoneRules(
  initialOffset: number,
  changes: readonly OffsetChange[],
): ZoneRules {
  return {
    getOffset: (time) =>
      changes.reduce(
        (offset, change) => (change.time <= time ? change.offset : offset),
        initialOffset,
      ),
  };
}

/** The offset changes in (`startTime`, `endTime`). */
export function getOffsetChanges(
  zone: ZoneRules,
  startTime: number,
  endTime: number,
): OffsetChange[] {
  const changes: OffsetChange[] = [];
  const firstIndex = Math.floor(startTime / SAMPLE_INTERVAL_MS);
  for (let index = firstIndex; index * SAMPLE_INTERVAL_MS < endTime; index++) {
    const offset = zone.getOffset((index + 1) * SAMPLE_INTERVAL_MS);
    if (offset === zone.getOffset(index * SAMPLE_INTERVAL_MS)) continue;
    changes.push({ time: findChangeTime(zone.getOffset, index), offset });
  }
  return changes.filter(({ time }) => time > startTime && time < endTime);
}

export function getLocalDay(zone: ZoneRules, time: number): EpochDay {
  return Math.floor((time + zone.getOffset(time) * millisecondsInMinute) / millisecondsInDay);
}

/** Wall-clock minutes from the midnight that starts `day`; above 1,439 on a later day. */
export function getLocalMinute(zone: ZoneRules, day: EpochDay, time: number): number {
  return Math.floor((time - day * millisecondsInDay) / millisecondsInMinute) + zone.getOffset(time);
}

/** Every instant with this wall-clock time: none in a DST gap, two in a repeated hour. */
export function getLocalInstants(zone: ZoneRules, day: EpochDay, minute: number): number[] {
  const wallTime = day * millisecondsInDay + minute * millisecondsInMinute;
  const offsetBefore = zone.getOffset(wallTime - millisecondsInDay);
  const offsetAfter = zone.getOffset(wallTime + millisecondsInDay);
  if (offsetBefore === offsetAfter) return [wallTime - offsetBefore * millisecondsInMinute];
  return [offsetBefore, offsetAfter]
    .map((offset) => wallTime - offset * millisecondsInMinute)
    .filter((time) => getLocalMinute(zone, day, time) === minute);
}

/** A time in a DST gap moves forward by the gap. A repeated time means its first instance. */
export function resolveLocalTime(zone: ZoneRules, day: EpochDay, minute: number): number {
  const wallTime = day * millisecondsInDay + minute * millisecondsInMinute;
  return (
    getLocalInstants(zone, day, minute)[0] ??
    wallTime - zone.getOffset(wallTime - millisecondsInDay) * millisecondsInMinute
  );
}
