import { getPosition } from 'suncalc';

import { DENVER, LOCATIONS } from '../../../../test/schedules/arbitraries';
import { createEpochDay } from './epochDay';
import { computeSunTimes, getTodaySunTimes } from './sun';
import { getLocalDay, getZoneRules } from './zoneRules';

describe.each(LOCATIONS)('$timezone in 2044', (location) => {
  const zone = getZoneRules(location.timezone);
  const days = Array.from({ length: 366 }, (_, index) => createEpochDay(2044, 1, 1) + index)
    .map((day) => ({ day, ...computeSunTimes(location, zone, day) }))
    .filter(({ sunrise, sunset }) => sunrise !== null && sunset !== null);

  test('sunrise and sunset surround the solar noon of their own date', () => {
    expect(days.length).toBeGreaterThan(200);
    expect(
      days.filter(
        ({ day, sunrise, sunset }) =>
          sunrise > sunset || getLocalDay(zone, (sunrise + sunset) / 2) !== day,
      ),
    ).toEqual([]);
  });

  test('the sun is at the horizon at sunset, outside polar night', () => {
    const altitudes = days
      .filter(({ sunrise, sunset }) => sunrise !== sunset)
      .map(
        ({ sunset }) =>
          getPosition(new Date(sunset), location.latitude, location.longitude).altitude,
      );
    expect(Math.max(...altitudes.map(Math.abs))).toBeLessThan(1);
  });
});

test('today is the date in the network’s time zone', () => {
  const { sunset } = getTodaySunTimes(DENVER, Date.parse('2027-07-04T23:50-06:00'));
  expect(sunset).toBe(Date.parse('2027-07-04T20:31-06:00'));
});
