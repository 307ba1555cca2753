import { buildNetwork } from '../../../../test/factories';
import { buildRooflineRecords, NOW, roofline } from '../../../../test/schedules/roofline';
import { getNextRun, getScheduleActivity } from './nextRun';

test('Independence Day next runs in the following year', () => {
  const records = buildRooflineRecords({
    july: { repeat: 'holiday', holidayCode: 'independence_day' },
  });
  expect(getNextRun(records, 'july', NOW).next.startsAt).toBe(Date.parse('2028-07-04T18:00-06:00'));
});

test('an overridden schedule next runs when the other one ends', () => {
  const records = buildRooflineRecords({ low: { priority: 1 }, high: { endTime: '21:00' } });
  expect(getNextRun(records, 'low', NOW).next.startsAt).toBe(Date.parse('2027-09-01T21:00-06:00'));
});

test('a group without lights still has a next run', () => {
  const records = buildRooflineRecords(
    { evening: {} },
    { groups: [{ ...roofline, deviceIds: [] }] },
  );
  expect(getNextRun(records, 'evening', NOW).next.startsAt).toBe(
    Date.parse('2027-09-01T18:00-06:00'),
  );
});

test.each([
  ['disabled', { own: { enabled: false } }, {}],
  ['overridden', { own: { priority: 1 }, other: {} }, {}],
  ['noOccurrence', { own: { startKind: 'sunset', endTime: '15:00' } }, {}],
  [
    'needsLocation',
    { own: { startKind: 'sunset' } },
    { network: buildNetwork({ latitude: null, longitude: null }) },
  ],
])('explains a missing run as %s', (noRunReason, schedules, lists) => {
  expect(getNextRun(buildRooflineRecords(schedules, lists), 'own', NOW)).toEqual({
    running: null,
    next: null,
    noRunReason,
  });
});

test('the network’s activity names the running and the next schedule', () => {
  const records = buildRooflineRecords({
    day: { startTime: '09:00', endTime: '11:00' },
    evening: {},
  });
  expect(getScheduleActivity(records, { kind: 'network' }, NOW)).toMatchObject({
    running: { schedule: { id: 'day' }, endsAt: Date.parse('2027-09-01T11:00-06:00') },
    next: { schedule: { id: 'evening' } },
  });
});
