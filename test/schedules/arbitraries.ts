import { createEpochDay, formatMonthDay, formatTimeOfDay, HOLIDAYS } from '@eavelight/core';
import fc from 'fast-check';

export const DENVER = { latitude: 39.74, longitude: -104.99, timezone: 'America/Denver' };

export const LOCATIONS = [
  DENVER,
  { latitude: 51.5, longitude: -0.13, timezone: 'Europe/London' },
  { latitude: 27.7, longitude: 85.32, timezone: 'Asia/Kathmandu' },
  { latitude: 39.47, longitude: 75.99, timezone: 'Asia/Shanghai' },
  { latitude: -33.45, longitude: -70.67, timezone: 'America/Santiago' },
  { latitude: -31.55, longitude: 159.08, timezone: 'Australia/Lord_Howe' },
  { latitude: -43.95, longitude: -176.56, timezone: 'Pacific/Chatham' },
  { latitude: 1.87, longitude: -157.43, timezone: 'Pacific/Kiritimati' },
  { latitude: 52.9, longitude: 172.9, timezone: 'America/Adak' },
  { latitude: 64.15, longitude: -21.94, timezone: 'Atlantic/Reykjavik' },
  { latitude: 78.22, longitude: 15.65, timezone: 'Arctic/Longyearbyen' },
  { latitude: -77.85, longitude: 166.67, timezone: 'Antarctica/McMurdo' },
];

export const locationArbitrary = fc.constantFrom(
  ...LOCATIONS,
  { latitude: -90, longitude: 0, timezone: 'Antarctica/McMurdo' },
  { latitude: null, longitude: null, timezone: 'America/Chicago' },
);

export const dayArbitrary = fc.noBias(
  fc.integer({ min: createEpochDay(2026, 1, 1), max: createEpochDay(2034, 12, 31) }),
);

// Half hours, so that starts and ends often coincide and fall into DST changes.
const timeArbitrary = fc.integer({ min: 0, max: 47 }).map((index) => formatTimeOfDay(index * 30));

const timingArbitrary = fc.record({
  startKind: fc.constantFrom('time', 'time', 'sunset', 'sunrise'),
  startTime: timeArbitrary,
  offsetMin: fc.constantFrom(0, 0, -180, -45, 30, 180),
  endKind: fc.constantFrom('time', 'time', 'time', 'sunrise'),
  endTime: fc.option(timeArbitrary, { freq: 4 }),
  repeat: fc.constantFrom('daily', 'seasonal', 'yearly', 'holiday'),
  weekdays: fc.oneof(fc.constant(127), fc.integer({ min: 1, max: 127 })),
  dateFrom: dayArbitrary.map(formatMonthDay),
  dateTo: dayArbitrary.map(formatMonthDay),
  holidayCode: fc.constantFrom(...HOLIDAYS.map(({ code }) => code)),
  daysBefore: fc.constantFrom(0, 1, 3, 45),
  daysAfter: fc.constantFrom(0, 1, 45),
  priority: fc.constantFrom(1, 5, 5, 9),
  enabled: fc.constant(true),
  createdAt: fc.constantFrom(
    '2026-01-01T00:00:00Z',
    '2026-01-02T00:00:00Z',
    '2026-01-03T00:00:00Z',
  ),
  actionKey: fc.constantFrom('red', 'green', 'blue', null),
});

export function createSchedulesArbitrary(maxLength: number) {
  return fc
    .array(timingArbitrary, { minLength: 1, maxLength })
    .map((schedules) => schedules.map((schedule, index) => ({ ...schedule, id: `id${index}` })));
}
