import {
  buildEffect,
  buildGroup,
  buildLightState,
  buildNetwork,
  buildRecords,
  buildScene,
  buildSchedule,
} from '../../../../test/factories';
import { getSchedulesUsingEffect, getSchedulesUsingScene, resolveAction } from './actions';
import { getSchedulePlan } from './plan';

const porch = buildGroup({ deviceIds: ['a'] });
const front = buildGroup({ deviceIds: ['a', 'b', 'c'] });
const zone = buildGroup({ kind: 'zone', groupIds: [front.id] });
const groups = [porch, front, zone];
const getNames = ({ schedules }) => schedules.map(({ name }) => name).sort();

describe('assignment', () => {
  const records = buildRecords({
    groups,
    schedules: [
      buildSchedule({ name: 'porch', groupIds: [porch.id] }),
      buildSchedule({ name: 'zone', groupIds: [zone.id] }),
      buildSchedule({ name: 'disabled', groupIds: [front.id], enabled: false }),
      buildSchedule({ name: 'deleted', groupIds: [front.id], isRemovalPending: true }),
    ],
  });
  const plan = getSchedulePlan(records);

  test('a device has the active schedules of all of its groups and zones', () => {
    expect(getNames(plan.getDeviceSet('a'))).toEqual(['porch', 'zone']);
  });

  test('devices with the same schedules share one set', () => {
    expect(plan.getDeviceSet('b')).toBe(plan.getDeviceSet('c'));
  });

  test('a group has the schedules that reach all of its devices', () => {
    expect(getNames(plan.getGroupSet(porch.id))).toEqual(['porch', 'zone']);
    expect(getNames(plan.getGroupSet(front.id))).toEqual(['zone']);
  });

  test('a new revision alone keeps the plan', () => {
    expect(getSchedulePlan({ ...records, network: { ...records.network, revision: 9 } })).toBe(
      plan,
    );
  });
});

describe('a schedule that shows a scene with a custom effect', () => {
  const effect = buildEffect();
  const scene = buildScene({ state: buildLightState({ mode: 'effect', effectId: effect.id }) });
  const schedule = buildSchedule({
    groupIds: [porch.id],
    startKind: 'sunset',
    action: { sceneId: scene.id },
  });
  const lists = { groups, effects: [effect], scenes: [scene], schedules: [schedule] };
  const getFingerprint = (changes = {}) =>
    getSchedulePlan(buildRecords({ ...lists, ...changes })).getDeviceSet('a').schedules[0]
      .fingerprint;

  test('has a fingerprint that starts with its ID', () => {
    expect(getFingerprint()).toMatch(new RegExp(`^${schedule.id.slice(0, 8)}[0-9a-f]{8}$`));
  });

  test.each([
    ['time', { schedules: [{ ...schedule, endTime: '22:00' }] }],
    ['scene', { scenes: [{ ...scene, state: { ...scene.state, brightness: 10 } }] }],
    ['effect', { effects: [{ ...effect, speed: 1 }] }],
    ['latitude', { network: buildNetwork({ latitude: 45 }) }],
    ['time zone', { network: buildNetwork({ timezone: 'America/Phoenix' }) }],
  ])('changes its fingerprint with the %s', (_name, changes) => {
    expect(getFingerprint(changes)).not.toBe(getFingerprint());
  });

  test('keeps its fingerprint when it is renamed or the server reformats createdAt', () => {
    const edited = { ...schedule, name: 'Other', createdAt: '2026-01-01T00:00:00Z' };
    expect(getFingerprint({ schedules: [edited] })).toBe(getFingerprint());
  });

  test('is listed as a user of both', () => {
    expect(getSchedulesUsingScene(buildRecords(lists), scene.id)).toEqual([schedule]);
    expect(getSchedulesUsingEffect(buildRecords(lists), effect.id)).toEqual([schedule]);
  });

  test.each([
    ['scene', { scenes: [] }, 'white'],
    ['effect', { effects: [] }, 'color'],
  ])('keeps a valid action when the %s is deleted', (_name, changes, mode) => {
    const { state } = resolveAction(buildRecords({ ...lists, ...changes }), schedule.action);
    expect(state).toMatchObject({ on: true, mode, effectId: null });
  });
});

test('a set keeps its identity when other groups and schedules change', () => {
  const schedule = buildSchedule({ groupIds: [front.id] });
  const records = buildRecords({ groups, schedules: [schedule] });
  const editedRecords = buildRecords({
    groups: [...groups, buildGroup()],
    schedules: [schedule, buildSchedule({ groupIds: [porch.id] })],
  });
  expect(getSchedulePlan(editedRecords).getDeviceSet('b')).toBe(
    getSchedulePlan(records).getDeviceSet('b'),
  );
});
