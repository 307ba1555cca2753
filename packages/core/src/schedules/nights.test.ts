import { buildRooflineRecords, roofline } from '../../../../test/schedules/roofline';
import { createEpochDay } from '../location';
import { explainSegment, getNights, getSegmentExtent, getTimelineRange } from './nights';

const CHRISTMAS_EVE = createEpochDay(2027, 12, 24);
const records = buildRooflineRecords({
  base: { endTime: '01:00', priority: 3 },
  christmas: { repeat: 'holiday', holidayCode: 'christmas', startTime: '20:00' },
});
const nights = getNights(records, roofline.id, CHRISTMAS_EVE, 3);

test('each night has the schedule with precedence', () => {
  expect(nights.map(({ mainSchedule }) => mainSchedule.id)).toEqual(['base', 'christmas', 'base']);
});

test('segments continue past midnight', () => {
  expect(
    nights[1].segments.map(({ schedule, startMinute, endMinute }) => [
      schedule.id,
      startMinute / 60,
      endMinute / 60,
    ]),
  ).toEqual([
    ['base', 18, 20],
    ['christmas', 20, 23],
    ['base', 23, 25],
  ]);
});

test('explains why each segment runs', () => {
  expect(
    nights[1].segments.map((segment) => explainSegment(records, roofline.id, segment)),
  ).toMatchObject([
    { isResumed: false, overrides: [] },
    { isResumed: false, overrides: [{ schedule: { id: 'base' }, reason: 'higherPriority' }] },
    { isResumed: true, overrides: [] },
  ]);
});

test.each([
  ['an evening', {}, [16, 32]],
  ['an open-ended evening', { endTime: null }, [16, 32]],
  ['a daytime schedule', { startTime: '09:00', endTime: '17:00' }, [8, 32]],
])('the timeline’s hours for %s', (_name, schedule, expectedHours) => {
  const { startMinute, endMinute } = getTimelineRange(
    getNights(buildRooflineRecords({ schedule }), roofline.id, CHRISTMAS_EVE, 7),
  );
  expect([startMinute / 60, endMinute / 60]).toEqual(expectedHours);
});

test('an extent is clipped to the range', () => {
  expect(
    getSegmentExtent({ startMinute: 20 * 60, endMinute: 36 * 60 }, getTimelineRange([])),
  ).toEqual({ left: 0.25, width: 0.75 });
});
