import { randomUUID } from 'node:crypto';

import {
  buildEffect,
  buildLightState,
  buildNetwork,
  buildRecords,
  buildScene,
  buildSchedule,
} from '../../../../test/factories';
import { planScheduleCopies } from './copies';

const options = { groupIds: ['dock', 'deck'], createId: randomUUID, now: 1_800_000_000_000 };
const network = buildNetwork({ id: 'cabin', latitude: 40, longitude: -105 });
const effect = buildEffect({ name: 'Game Day' });
const state = buildLightState({ on: true, mode: 'effect', effectId: effect.id });
const scene = buildScene({ state });
const schedule = buildSchedule({ action: { sceneId: scene.id } });
const source = buildRecords({ effects: [effect], scenes: [scene], schedules: [schedule] });

test('a copy within a network keeps its scene', () => {
  expect(planScheduleCopies(source, [schedule], source, options)).toMatchObject({
    effects: [],
    schedules: [{ action: { sceneId: scene.id }, groupIds: ['dock', 'deck'] }],
  });
});

test('another network gets one copy of an effect that two schedules use', () => {
  const plan = planScheduleCopies(
    source,
    [schedule, buildSchedule({ action: state })],
    buildRecords({ network }),
    options,
  );

  expect(plan.effects).toMatchObject([{ name: 'Game Day', colors: effect.colors }]);
  const action = { ...state, effectId: plan.effects[0].id };
  expect(plan.schedules).toMatchObject([{ action }, { action }]);
});

test.each([
  ['the same definition is reused', effect.colors, 0],
  ['other colors is not', ['#010203', '#040506'], 1],
])('an effect with the same name and %s', (_title, colors, expectedCount) => {
  const destination = buildRecords({ network, effects: [{ ...effect, id: 'existing', colors }] });

  expect(planScheduleCopies(source, [schedule], destination, options).effects).toHaveLength(
    expectedCount,
  );
});

test('a group that already has the schedule is skipped', () => {
  const original = buildSchedule();
  const destination = buildRecords({
    network,
    schedules: [{ ...original, id: 'copy', groupIds: ['dock'] }],
  });

  expect(planScheduleCopies(source, [original], destination, options).schedules).toMatchObject([
    { groupIds: ['deck'] },
  ]);
});

test('copies keep their order of creation', () => {
  const schedules = [
    buildSchedule({ name: 'Newer', createdAt: '2027-01-02T00:00:00Z' }),
    buildSchedule({ name: 'Older', createdAt: '2027-01-01T00:00:00Z' }),
  ];

  const [first, second] = planScheduleCopies(source, schedules, source, options).schedules;

  expect([first.name, second.name]).toEqual(['Older', 'Newer']);
  expect(Date.parse(first.createdAt)).toBeLessThan(Date.parse(second.createdAt));
});

test('a sunset schedule needs coordinates in the destination', () => {
  const destination = buildRecords({ network: { ...network, latitude: null, longitude: null } });

  expect(
    planScheduleCopies(source, [buildSchedule({ startKind: 'sunset' })], destination, options)
      .error,
  ).toBe('needsLocation');
});

test('a destination at the schedule limit is refused', () => {
  const schedules = Array.from({ length: 500 }, () => buildSchedule({ name: 'Other' }));

  expect(
    planScheduleCopies(source, [schedule], buildRecords({ network, schedules }), options).error,
  ).toBe('scheduleLimit');
});
