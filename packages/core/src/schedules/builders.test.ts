import { randomUUID } from 'node:crypto';

import { buildRooflineRecords, NOW, roofline } from '../../../../test/schedules/roofline';
import { HOLIDAYS } from '../holidays';
import { createEpochDay } from '../location';
import { resolveAction } from './actions';
import { buildEveryEveningSchedule, buildHolidaySchedules } from './builders';
import { getNights } from './nights';
import { applyScheduleDrafts } from './plan';

const options = { groupIds: [roofline.id], createId: randomUUID, now: NOW };
const ALL_CODES = HOLIDAYS.map(({ code }) => code);

test('"Every evening" is warm white from sunset to 23:00', () => {
  expect(
    buildEveryEveningSchedule(buildRooflineRecords({}), 'Every evening', options),
  ).toMatchObject({
    startKind: 'sunset',
    endTime: '23:00',
    repeat: 'daily',
    action: { on: true, mode: 'white', kelvin: 2400 },
  });
});

test('each holiday gets its own built-in effect', () => {
  const records = buildRooflineRecords({});
  const effectIds = buildHolidaySchedules(records, ALL_CODES, options).map(
    ({ action }) => resolveAction(records, action).effect.id,
  );
  expect(new Set(effectIds).size).toBe(30);
});

test.each([3, 7, 9])(
  'holidays override a daily schedule of priority %d, shorter ranges first',
  (priority) => {
    const records = buildRooflineRecords({ daily: { startKind: 'sunset', priority } });
    const drafts = buildHolidaySchedules(records, ['christmas_eve', 'christmas'], options);
    const nights = getNights(
      applyScheduleDrafts(records, drafts),
      roofline.id,
      createEpochDay(2027, 12, 23),
      5,
    );
    expect(nights.map(({ mainSchedule }) => mainSchedule.holidayCode)).toEqual([
      'christmas',
      'christmas_eve',
      'christmas',
      'christmas',
      null,
    ]);
  },
);

test('a holiday that is already scheduled is not added again', () => {
  const records = buildRooflineRecords({ easter: { repeat: 'holiday', holidayCode: 'easter' } });
  expect(buildHolidaySchedules(records, ['easter', 'diwali'], options)).toMatchObject([
    { holidayCode: 'diwali' },
  ]);
});
