import { buildGroup } from '../../../../test/factories';
import { buildRooflineRecords, NOW, roofline } from '../../../../test/schedules/roofline';
import { createEpochDay } from '../location';
import { findOverlaps } from './overlaps';

test('names the other schedule, the first date and the winner', () => {
  const records = buildRooflineRecords({
    own: {},
    other: { repeat: 'holiday', holidayCode: 'halloween', daysBefore: 1, priority: 8 },
  });
  expect(findOverlaps(records, 'own', NOW)).toMatchObject([
    {
      other: { id: 'other' },
      group: roofline,
      day: createEpochDay(2027, 10, 30),
      hasPrecedence: false,
      reason: 'higherPriority',
    },
  ]);
});

test('the schedule created later wins a tie', () => {
  const records = buildRooflineRecords({ own: { createdAt: '2027-01-01T00:00:00Z' }, other: {} });
  expect(findOverlaps(records, 'own', NOW)).toMatchObject([
    { hasPrecedence: true, reason: 'createdLater' },
  ]);
});

test.each([
  ['adjacent times', { own: {}, other: { startTime: '23:00', endTime: '02:00' } }],
  ['an open-ended pair', { own: { endTime: null }, other: { startTime: '23:00', endTime: null } }],
  ['a disabled schedule', { own: {}, other: { enabled: false } }],
])('finds no overlap for %s', (_name, schedules) => {
  expect(findOverlaps(buildRooflineRecords(schedules), 'own', NOW)).toEqual([]);
});

test.each([
  ['shares a light', roofline.deviceIds, 1],
  ['has other lights', ['other-device'], 0],
])('a schedule on a group that %s', (_name, deviceIds, overlapCount) => {
  const porch = buildGroup({ deviceIds });
  const records = buildRooflineRecords(
    { own: {}, other: { groupIds: [porch.id] } },
    { groups: [roofline, porch] },
  );
  expect(findOverlaps(records, 'own', NOW)).toHaveLength(overlapCount);
});
