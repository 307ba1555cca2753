import { createEpochDay } from '../location';
import { HOLIDAYS } from './catalog';
import fixture from './fixtures/holidayDates.json';
import { getHolidayDays, getNextHolidayDay } from './holidayDays';

const formatDay = (day) => new Date(day * 86_400_000).toISOString().slice(0, 10);

test('the catalog has the 30 reference codes', () => {
  expect(HOLIDAYS.map(({ code }) => code).sort()).toEqual(Object.keys(fixture.dates));
});

test.each(Object.entries(fixture.dates))(
  '%s matches the reference from 2026 to 2050',
  (code, dates) => {
    const days = getHolidayDays(code, createEpochDay(2026, 1, 1), createEpochDay(2050, 12, 31));
    expect(days.map(formatDay)).toEqual(dates);
  },
);

test.each(['1954-04-18', '1981-04-19', '2076-04-19', '2285-03-22'])('Easter is on %s', (date) => {
  const yearStart = createEpochDay(Number(date.slice(0, 4)), 1, 1);
  expect(formatDay(getNextHolidayDay('easter', yearStart))).toBe(date);
});

test('an unknown code has no date', () => {
  expect(getNextHolidayDay('unknown', createEpochDay(2027, 1, 1))).toBeNull();
});

test('a lunar holiday has no date past the end of its table', () => {
  expect(getNextHolidayDay('diwali', createEpochDay(2036, 1, 1))).toBeNull();
});
