import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { computeChecksum, decodeRulesTable, encodeRulesTable } from '@eavelight/controller';
import {
  createEpochDay,
  getSchedulePlan,
  getSegmentTransitions,
  MAX_PIXEL_RULE_COUNT,
} from '@eavelight/core';
import { hexToBytes } from '@eavelight/mesh';

import { buildRulesTable } from '../../../packages/controller/src/schedules/tables/buildRulesTable';
import { buildEffect, buildLightState } from '../../../test/factories';
import { buildRooflineRecords, roofline } from '../../../test/schedules/roofline';
import { createRulesTimeline } from './scheduleRules';

const specification = readFileSync(
  join(__dirname, '../../../docs/vendor-model-schedules.md'),
  'utf8',
);
const readCodeBlock = (language) =>
  specification
    .split('```')
    .find((part) => part.startsWith(language))
    .slice(language.length)
    .trim();
const vector = hexToBytes(readCodeBlock('hex').replace(/#.*|\s/g, ''));

function encodeSchedules(schedulesById, effect) {
  const records = buildRooflineRecords(schedulesById, { effects: [effect] });
  const { schedules } = getSchedulePlan(records).getGroupSet(roofline.id);
  return encodeRulesTable(
    buildRulesTable(
      schedules,
      schedules.map(() => 0xc001),
      records.network,
      createEpochDay(2027, 1, 15),
    ),
  );
}

test('the controller encodes the documented table and checksum', () => {
  const effect = buildEffect();
  const schedules = {
    first: { startKind: 'sunset', offsetMin: -15, priority: 3 },
    second: {
      action: buildLightState({ mode: 'effect', effectId: effect.id, brightness: 80 }),
      startTime: '21:00',
      endTime: '22:00',
      repeat: 'holiday',
      holidayCode: 'independence_day',
      daysBefore: 1,
      priority: 6,
      createdAt: '2027-01-01T00:00:00Z',
    },
  };
  expect(encodeSchedules(schedules, effect)).toEqual(vector);
  expect(computeChecksum(vector)).toBe(Number(/checksum is `(\w+)`/.exec(specification)[1]));
});

test('the documented table has the documented transitions', () => {
  const days = [
    createEpochDay(2027, 7, 2),
    createEpochDay(2027, 7, 3),
    createEpochDay(2027, 11, 7),
  ];
  const actual = createRulesTimeline(decodeRulesTable(vector))
    .getSegments(Date.UTC(2027, 0), Date.UTC(2028, 0))
    .filter(({ occurrence }) => days.includes(occurrence.day))
    .flatMap(getSegmentTransitions)
    .map(({ time, isOff, occurrence }) => [
      time,
      isOff ? 'off' : String(Number(occurrence.schedule.id)),
    ]);
  const rows = readCodeBlock('csv')
    .split('\n')
    .map((row) => row.trim().split(','));
  expect(actual).toEqual(rows.map(([time, rule]) => [Date.parse(time), rule]));
});

test('the largest table is below the documented 6 KiB', () => {
  const effect = buildEffect({ colors: Array(16).fill('#ffffff') });
  const schedule = {
    action: buildLightState({ mode: 'effect', effectId: effect.id }),
    repeat: 'holiday',
    holidayCode: 'christmas',
    daysAfter: 45,
  };
  const schedules = Object.fromEntries(Array(MAX_PIXEL_RULE_COUNT).fill(schedule).entries());
  expect(encodeSchedules(schedules, effect).length).toBeLessThan(6 * 1024);
});

test.each([
  ['an empty table', new Uint8Array()],
  ['a truncated table', vector.subarray(0, -1)],
  ['an unknown format version', vector.with(0, 2)],
])('%s has no rules', (_name, bytes) => {
  expect(decodeRulesTable(bytes)).toBeNull();
});
