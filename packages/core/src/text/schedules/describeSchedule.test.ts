import { buildSchedule } from '../../../../../test/factories';
import { createEpochDay } from '../../location';
import { describeTiming } from './describeSchedule';
import { formatStart } from './formatDates';

const today = createEpochDay(2027, 12, 20);

it.each([
  [{ weekdays: 0b0011111 }, 'Weekdays · 6 PM to 11 PM'],
  [{ weekdays: 0b1000101, startTime: '06:30', endTime: null }, 'Sun, Mon, Wed · 6:30 AM'],
  [
    { startKind: 'sunset', offsetMin: 15, endKind: 'sunrise' },
    'Every day · Sunset +15 min to sunrise',
  ],
  [{ repeat: 'yearly', dateFrom: '02-29' }, 'Every Feb 29 · 6 PM to 11 PM'],
  [
    { repeat: 'seasonal', dateFrom: '11-15', dateTo: '01-10', weekdays: 0b1100000 },
    'Nov 15 – Jan 10 · Weekends · 6 PM to 11 PM',
  ],
  [{ repeat: 'seasonal', dateFrom: '03-20', dateTo: '03-10' }, 'Mar 20 – Mar 10 · 6 PM to 11 PM'],
  [{ repeat: 'holiday', holidayCode: 'easter', daysBefore: 1 }, 'Apr 15 – 16 · 6 PM to 11 PM'],
  [
    { repeat: 'holiday', holidayCode: 'thanksgiving', daysAfter: 30 },
    'Nov 25 – Dec 25 · 6 PM to 11 PM',
  ],
])('describes %j as "%s"', (fields, expected) => {
  expect(describeTiming(buildSchedule(fields), today).replace(/\s/g, ' ')).toBe(expected);
});

it.each([
  ['2027-12-20T09:00+09:00', 'today', '9:00 AM'],
  ['2027-12-20T23:59+09:00', 'tonight', '11:59 PM'],
  ['2027-12-21T00:00+09:00', 'tomorrow', '12:00 AM'],
  ['2027-12-24T16:40+09:00', 'Fri, Dec 24', '4:40 PM'],
  ['2028-07-04T20:31+09:00', 'Jul 4, 2028', '8:31 PM'],
])('formats the start %s in the network’s time zone', (instant, day, time) => {
  expect(formatStart(Date.parse(instant), { timezone: 'Asia/Tokyo', today })).toEqual({
    day,
    time,
  });
});
