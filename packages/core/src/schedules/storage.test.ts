import {
  buildDevice,
  buildGroup,
  buildLightState,
  buildRecords,
  buildSchedule,
} from '../../../../test/factories';
import { NOW } from '../../../../test/schedules/roofline';
import { applyScheduleDrafts } from './plan';
import { getStoragePreview } from './storage';

const group = buildGroup({ deviceIds: ['light'] });
const draft = buildSchedule({ groupIds: [group.id], startKind: 'sunset' });

function getPreview(scheduleSupport, schedules = []) {
  const records = buildRecords({
    devices: [buildDevice({ id: 'light', scheduleSupport })],
    groups: [group],
    schedules,
  });
  return getStoragePreview(records, applyScheduleDrafts(records, [draft]), [draft.id], NOW);
}

test('a standard light flashes, rounds the sun and is valid until the second offset change', () => {
  expect(getPreview('scheduler')).toMatchObject({
    needsGateway: false,
    willFlash: true,
    sunRoundingMinutes: 30,
    validUntil: Date.parse('2028-03-12T09:00Z'),
  });
});

test('a change of time alone does not flash', () => {
  expect(getPreview('scheduler', [{ ...draft, endTime: '22:00' }]).willFlash).toBe(false);
});

test('a pixel light is exact for more than twelve months', () => {
  expect(getPreview('rules')).toMatchObject({
    willFlash: false,
    sunRoundingMinutes: null,
    validUntil: Date.parse('2028-10-01T00:00-06:00'),
  });
});

test('a light without a scheduler needs a gateway', () => {
  expect(getPreview('none')).toMatchObject({ needsGateway: true, gatewayDeviceCount: 1 });
});

test('a pixel light with a 65th rule needs a gateway', () => {
  const schedules = Array.from({ length: 64 }, () => buildSchedule({ groupIds: [group.id] }));
  expect(getPreview('rules', schedules).needsGateway).toBe(true);
});

test.each([
  ['scheduler', 15, false],
  ['scheduler', 16, true],
  ['rules', 16, false],
])('a %s light with %d other colors has willFlashAgain %s', (support, colorCount, expected) => {
  const schedules = Array.from({ length: colorCount }, (_, index) =>
    buildSchedule({
      groupIds: [group.id],
      repeat: 'yearly',
      dateFrom: `10-${10 + index}`,
      action: buildLightState({ mode: 'color', r: index }),
    }),
  );
  expect(getPreview(support, schedules).willFlashAgain).toBe(expected);
});
