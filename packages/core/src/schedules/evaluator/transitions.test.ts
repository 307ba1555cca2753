import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import {
  createSchedulesArbitrary,
  dayArbitrary,
  locationArbitrary,
} from '../../../../../test/schedules/arbitraries';
import { getScheduleCalendar } from './calendar';
import { getOccurrences } from './occurrences';
import { createTimeline } from './timeline';
import { getTransitions } from './transitions';

const DAY_COUNT = 20;

function assertProperty(check) {
  const property = fc.property(
    createSchedulesArbitrary(6),
    locationArbitrary,
    dayArbitrary,
    (schedules, location, day) => {
      const getDate = (dayOffset) => new Date((day + dayOffset) * millisecondsInDay);
      const evaluateRange = (startOffset, endOffset) =>
        getTransitions(schedules, location, getDate(startOffset), getDate(endOffset));
      check({ schedules, calendar: getScheduleCalendar(location), day, evaluateRange });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

/** Applies the precedence rules to one instant, independently of the sweep. */
function findEffective(occurrences, time) {
  const isReplaced = (occurrence) =>
    occurrence.isOpenEnded &&
    occurrences.some(
      ({ startsAt, schedule }) =>
        startsAt > occurrence.startsAt &&
        startsAt <= time &&
        schedule.priority >= occurrence.schedule.priority,
    );
  return occurrences
    .filter(
      (occurrence) =>
        occurrence.startsAt <= time && time < occurrence.endsAt && !isReplaced(occurrence),
    )
    .sort(
      (first, second) =>
        first.schedule.priority - second.schedule.priority ||
        first.createdAt - second.createdAt ||
        first.startsAt - second.startsAt,
    )
    .pop();
}

test('transitions are the changes of the effective occurrence', () => {
  assertProperty(({ schedules, calendar, day, evaluateRange }) => {
    const occurrences = schedules.flatMap((schedule) =>
      getOccurrences(schedule, calendar, day - 5, day + DAY_COUNT + 5),
    );
    const expected = [...new Set(occurrences.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]))]
      .filter(
        (time) => time >= day * millisecondsInDay && time < (day + DAY_COUNT) * millisecondsInDay,
      )
      .sort((first, second) => first - second)
      .flatMap((time) => {
        const [before, after] = [
          findEffective(occurrences, time - 1),
          findEffective(occurrences, time),
        ];
        if (before === after || (!after && before.isOpenEnded)) return [];
        return { occursAt: new Date(time), scheduleId: after?.schedule.id ?? null };
      });
    expect(evaluateRange(0, DAY_COUNT)).toEqual(expected);
  });
});

test('adjacent ranges add up to the whole range', () => {
  assertProperty(({ evaluateRange }) => {
    expect([...evaluateRange(0, 7.25), ...evaluateRange(7.25, DAY_COUNT)]).toEqual(
      evaluateRange(0, DAY_COUNT),
    );
  });
});

test('a timeline agrees with getTransitions across its chunks', () => {
  assertProperty(({ schedules, calendar, evaluateRange }) => {
    const timeline = createTimeline(schedules, calendar);
    const expected = evaluateRange(0, DAY_COUNT);
    const actual = expected
      .map(({ occursAt }) => timeline.findLastTransition(occursAt.getTime() + 30_000))
      .map(({ time, isOff, occurrence }) => ({
        occursAt: new Date(time),
        scheduleId: isOff ? null : occurrence.schedule.id,
      }));
    expect(actual).toEqual(expected);
  });
});
