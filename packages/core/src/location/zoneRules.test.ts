import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';

import { createEpochDay } from './epochDay';
import { formatInTimezone } from './localTime';
import { isValidTimezone } from './timezone';
import { getOffsetChanges, getZoneRules, resolveLocalTime } from './zoneRules';

test('sampled offsets equal tzOffset', () => {
  const timezones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const times = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2090, 0) });
  fc.assert(
    fc.property(timezones, times, (timezone, time) => {
      expect(getZoneRules(timezone).getOffset(time)).toBe(tzOffset(timezone, new Date(time)));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('finds offset changes to the minute', () => {
  expect(
    getOffsetChanges(getZoneRules('America/Denver'), Date.UTC(2027, 0), Date.UTC(2028, 0)),
  ).toEqual([
    { time: Date.parse('2027-03-14T09:00Z'), offset: -360 },
    { time: Date.parse('2027-11-07T08:00Z'), offset: -420 },
  ]);
});

test.each([
  ['a half-hour gap', 'Australia/Lord_Howe', [2027, 10, 3], 135, '2027-10-03T02:45+11:00'],
  ['a repeated half hour', 'Australia/Lord_Howe', [2027, 4, 4], 105, '2027-04-04T01:45+11:00'],
  ['a gap at midnight', 'America/Santiago', [2027, 9, 5], 0, '2027-09-05T01:00-03:00'],
  [
    'a repeated hour before midnight',
    'America/Santiago',
    [2027, 4, 3],
    1410,
    '2027-04-03T23:30-03:00',
  ],
])('resolves a time in %s', (_name, timezone, date, minute, expected) => {
  expect(resolveLocalTime(getZoneRules(timezone), createEpochDay(...date), minute)).toBe(
    Date.parse(expected),
  );
});

test('an unknown time zone is an error rather than NaN', () => {
  expect(isValidTimezone('Mars/Olympus')).toBe(false);
  expect(() => getZoneRules('Mars/Olympus').getOffset(0)).toThrow('Mars/Olympus');
});

test('formats an instant in the given time zone', () => {
  expect(formatInTimezone(Date.parse('2027-07-05T02:31Z'), 'America/Denver', 'MMM d, h:mm a')).toBe(
    'Jul 4, 8:31 PM',
  );
});
