import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import fc from 'fast-check';

import { buildSchedule } from '../../../../../test/factories';
import {
  createSchedulesArbitrary,
  dayArbitrary,
  DENVER,
  locationArbitrary,
} from '../../../../../test/schedules/arbitraries';
import { createEpochDay, resolveLocalTime } from '../../location';
import { computeTransitions, formatTimeOfDay, getScheduleCalendar } from '../evaluator';
import { compileSchedules } from './compile';
import { getTransitionActionKey, replayEntries } from './entries';

const JANUARY_9 = createEpochDay(2027, 1, 9);
const evening = buildSchedule({ actionKey: 'white', priority: 3 });
const sunsetEvening = { ...evening, startKind: 'sunset' };
const july4 = buildSchedule({
  actionKey: 'red',
  repeat: 'holiday',
  holidayCode: 'independence_day',
});

function compileInDenver(schedules, today = JANUARY_9, sceneCapacity = 16) {
  return compileSchedules(schedules, getScheduleCalendar(DENVER), today, sceneCapacity);
}

function replayDay({ entries, calendar }, localMidnight) {
  const startTime = Date.parse(localMidnight);
  return replayEntries(entries, calendar.zone, startTime, startTime + millisecondsInDay).map(
    ({ time, actionKey }) =>
      `${new Date(time - startTime).toISOString().slice(11, 19)} ${actionKey ?? 'off'}`,
  );
}

test('until validUntil, the entries match the transitions apart from one-second states', () => {
  const property = fc.property(
    createSchedulesArbitrary(4),
    locationArbitrary,
    dayArbitrary,
    (schedules, location, today) => {
      const table = compileSchedules(schedules, getScheduleCalendar(location), today);
      fc.pre(table !== null);
      const startTime = resolveLocalTime(table.calendar.zone, today, 0);
      const endTime = table.validUntil ?? startTime + 800 * millisecondsInDay;
      const expected = computeTransitions(
        schedules,
        table.calendar,
        startTime - millisecondsInWeek,
        endTime,
      );
      const events = replayEntries(table.entries, table.calendar.zone, startTime, endTime);
      const lastingEvents = events.filter(
        ({ time }, index) => events[index + 1]?.time !== time + 1000,
      );
      const eventTimes = new Set(events.map(({ time }) => time));
      const getExpectedAction = (time) => {
        const transition = expected.findLast((candidate) => candidate.time <= time);
        return transition ? getTransitionActionKey(transition) : null;
      };

      expect(table.entries.length).toBeLessThanOrEqual(16);
      expect(expected.filter(({ time }) => time >= startTime && !eventTimes.has(time))).toEqual([]);
      expect(
        lastingEvents.filter(({ time, actionKey }) => actionKey !== getExpectedAction(time)),
      ).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a fixed daily schedule takes two entries, until the second offset change', () => {
  const table = compileInDenver([evening]);
  expect(table.entries.map(({ minuteOfDay }) => formatTimeOfDay(minuteOfDay))).toEqual([
    '18:00',
    '23:00',
  ]);
  expect(table.validUntil).toBe(Date.parse('2027-11-07T08:00Z'));
});

test('a daily schedule never expires in a time zone without offset changes', () => {
  const calendar = getScheduleCalendar({
    latitude: 33.45,
    longitude: -112.07,
    timezone: 'America/Phoenix',
  });
  expect(compileSchedules([sunsetEvening], calendar, JANUARY_9).validUntil).toBeNull();
});

test('the current month has tonight’s sunset and later months are rounded to 30 minutes', () => {
  const table = compileInDenver([sunsetEvening]);
  expect(replayDay(table, '2027-01-30T00:00-07:00')).toEqual(['16:54:00 white', '23:00:00 off']);
  expect(replayDay(table, '2027-06-02T00:00-06:00')).toEqual(['20:30:00 white', '23:00:00 off']);
});

test('a base of more than 12 entries is rounded to 60 minutes', () => {
  expect(compileInDenver([{ ...sunsetEvening, endKind: 'sunrise' }]).sunRoundingMinutes).toBe(60);
});

test('a base of more than 16 entries needs a gateway', () => {
  const schedules = Array.from({ length: 9 }, (_, hour) =>
    buildSchedule({ actionKey: 'white', startTime: `0${hour}:00`, endTime: `0${hour}:30` }),
  );
  expect(compileInDenver(schedules)).toBeNull();
});

test('a correction runs one second after the entry that it overrides', () => {
  const table = compileInDenver([evening, { ...july4, endTime: '23:30' }]);
  expect(replayDay(table, '2027-07-04T00:00-06:00')).toEqual([
    '18:00:00 white',
    '18:00:01 red',
    '23:00:00 off',
    '23:00:01 red',
    '23:30:00 off',
  ]);
});

test('the first night that does not fit ends the validity, and runs the base alone', () => {
  const table = compileInDenver([evening, { ...july4, endTime: '23:30', daysAfter: 10 }]);
  expect(table.validUntil).toBe(Date.parse('2027-07-08T18:00-06:00'));
  expect(replayDay(table, '2027-07-08T00:00-06:00')).toEqual(['18:00:00 white', '23:00:00 off']);
});

test('a night that needs one scene too many ends the validity', () => {
  expect(compileInDenver([evening, july4], JANUARY_9, 1).validUntil).toBe(
    Date.parse('2027-07-04T18:00-06:00'),
  );
});

test('a season that covers the rest of the current month needs no dated entry in it', () => {
  const season = { ...evening, repeat: 'seasonal', dateFrom: '11-15', dateTo: '12-31' };
  const { entries } = compileInDenver([season], createEpochDay(2027, 11, 20));
  expect(entries.map(({ year }) => year)).not.toContain(2027);
});

test('the base ends a season’s last night in the following month', () => {
  const season = {
    ...evening,
    repeat: 'seasonal',
    dateFrom: '12-01',
    dateTo: '12-31',
    endTime: '01:00',
  };
  expect(replayDay(compileInDenver([season]), '2030-01-01T00:00-07:00')).toEqual(['01:00:00 off']);
});

test('a night that a repeated hour would run twice ends the validity', () => {
  const schedule = { ...evening, startTime: '01:10', endTime: '01:40' };
  expect(compileInDenver([schedule], createEpochDay(2027, 10, 1)).validUntil).toBe(
    Date.parse('2027-11-07T01:10-07:00'),
  );
});
