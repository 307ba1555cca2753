import { SceneStore, SchedulerActionSet } from '@eavelight/mesh';

import { buildEffect, buildLightState, buildScene } from '../../../../../test/factories';
import {
  BLUE,
  createScheduledNetwork,
  GREEN,
  STORING_TYPES,
} from '../../../../../test/schedules/scheduledNetwork';
import { TableBegin } from '../../vendor';

const effect = buildEffect({ pattern: 'static', colors: ['#ff0000', '#0000ff'] });
const effectAction = buildLightState({ mode: 'effect', effectId: effect.id });

describe.each(STORING_TYPES)('%s', (type) => {
  let network;
  beforeEach(() => {
    network = createScheduledNetwork({ A: type, B: type }, { groups: { Roofline: ['A'] } });
  });

  async function syncEdit(edit) {
    await network.syncOnce();
    network.backend.applyEdit(edit);
    await network.syncOnce();
    expect(network.errors).toEqual([]);
  }

  test('a schedule is pending until the light acknowledges it, also from a member’s phone', async () => {
    const id = network.addSchedule();
    expect(network.getSyncStatus(id).kind).toBe('pending');
    await network.syncOnce({ hasDeviceKeys: false });
    expect(network.backend.records.schedules[id].syncState).toBe('synced');
  });

  test('the sync state is reported when the radio is released right after the write', async () => {
    const id = network.addSchedule();
    const phone = await network.connectController();
    await phone.dispose();
    expect(network.backend.records.schedules[id].syncState).toBe('synced');
  });

  test('a second connection on the same day writes nothing', async () => {
    network.addSchedule({ startKind: 'sunset' });
    await network.syncOnce();
    const { records } = network.backend;
    network.simulator.resetStatistics();
    await network.syncOnce({ name: 'other phone' });
    expect([SchedulerActionSet, TableBegin].flatMap(network.getMessages)).toEqual([]);
    expect(network.backend.records).toBe(records);
  });

  test.each([
    ['replaced', { kind: 'updateScene', changes: { state: BLUE } }, '#0000ff'],
    ['deleted', { kind: 'deleteScene' }, '#00ff00'],
  ])('a scene that is %s leaves a valid action', async (_name, edit, expectedColor) => {
    const scene = buildScene({ state: GREEN });
    network.backend.applyEdit({
      kind: 'createScene',
      groupId: network.getGroup('Roofline').id,
      scene,
    });
    network.addSchedule({ action: { sceneId: scene.id } });
    await syncEdit({ ...edit, sceneId: scene.id });
    expect(network.getColorAt('A', '2027-01-15T19:00')).toBe(expectedColor);
  });

  test.each([
    [
      'edited',
      { kind: 'saveEffect', effect: { ...effect, version: 2, colors: ['#00ff00', '#0000ff'] } },
      '#00ff00',
    ],
    ['deleted', { kind: 'deleteEffect', effectId: effect.id }, '#ff0000'],
  ])('an effect that is %s leaves a valid action', async (_name, edit, expectedColor) => {
    network.backend.applyEdit({ kind: 'saveEffect', effect });
    network.addSchedule({ action: effectAction });
    await syncEdit(edit);
    network.setTime('2027-01-15T19:00');
    const { pixels, color } = network.getOutput('A');
    expect(pixels?.[0] ?? color).toBe(expectedColor);
  });

  test('the schedule follows the group’s devices', async () => {
    network.addSchedule();
    const changes = {
      removeDeviceIds: [network.getDevice('A').id],
      addDeviceIds: [network.getDevice('B').id],
    };
    await syncEdit({ kind: 'updateGroup', groupId: network.getGroup('Roofline').id, changes });
    network.setTime('2027-01-15T19:00');
    expect(['A', 'B'].map(network.getColor)).toEqual(['off', '#ff0000']);
  });

  test('sunset follows the location', async () => {
    network.addSchedule({ startKind: 'sunset' });
    await syncEdit({ kind: 'updateNetwork', changes: { longitude: -119.99 } });
    expect(network.getColorAt('A', '2027-01-15T17:55')).toBe('off');
    expect(network.getColorAt('A', '2027-01-15T18:05')).toBe('#ff0000');
  });

  test('extending an expired table starts the holiday that it lacked', async () => {
    const id = network.addSchedule({ repeat: 'holiday', holidayCode: 'christmas' });
    await network.syncOnce();
    expect(network.getColorAt('A', '2028-12-25T21:00')).toBe('off');
    expect(network.getSyncStatus(id).kind).toBe('expired');
    await network.syncOnce();
    expect([network.getColor('A'), network.getSyncStatus(id).kind]).toEqual(['#ff0000', 'synced']);
  });

  test('a deleted schedule is being removed until the light confirms', async () => {
    const scheduleId = network.addSchedule();
    await network.syncOnce();
    network.backend.applyEdit({ kind: 'deleteSchedule', scheduleId });
    expect(network.getSyncStatus(scheduleId).kind).toBe('removing');
    await network.syncOnce();
    expect(network.backend.records.schedules).toEqual({});
    expect(network.getNode('A').sceneNumbers).toEqual([]);
    expect(network.getColorAt('A', '2027-01-15T19:00')).toBe('off');
  });
});

describe('standard lights', () => {
  test('store an effect as its palette spread over the group', async () => {
    const network = createScheduledNetwork({ A: 'colorWhite', B: 'colorWhite', C: 'colorWhite' });
    network.backend.applyEdit({ kind: 'saveEffect', effect });
    network.addSchedule({ action: effectAction });
    await network.syncOnce();
    network.setTime('2027-01-15T19:00');
    expect(['A', 'B', 'C'].map(network.getColor)).toEqual(['#ff0000', '#0000ff', '#ff0000']);
  });

  test('store their new palette colors when reordered at night with an extension due', async () => {
    const network = createScheduledNetwork({ A: 'colorWhite', B: 'colorWhite' });
    network.backend.applyEdit({ kind: 'saveEffect', effect });
    network.addSchedule({
      action: effectAction,
      repeat: 'seasonal',
      dateFrom: '01-16',
      dateTo: '01-30',
    });
    await network.syncOnce();
    network.setTime('2027-01-18T03:00');
    const { id: groupId, deviceIds } = network.getGroup('Roofline');
    const changes = { deviceOrder: deviceIds.toReversed() };
    network.backend.applyEdit({ kind: 'updateGroup', groupId, changes });
    await network.syncOnce();
    network.setTime('2027-01-18T19:00');
    expect(['A', 'B'].map(network.getColor)).toEqual(['#0000ff', '#ff0000']);
  });

  test('store the new state even if they acknowledge it before showing it', async () => {
    const network = createScheduledNetwork({ A: 'colorWhite' }, { simulator: { latency: 'none' } });
    network.addSchedule();
    await network.syncOnce();
    expect(network.getColorAt('A', '2027-01-15T19:00')).toBe('#ff0000');
  });

  test('return to their state after a Scene Store', async () => {
    const network = createScheduledNetwork({ A: 'colorWhite' });
    const phone = await network.connectController();
    await phone.setState('Roofline', BLUE);
    network.addSchedule();
    await phone.reconcile();
    expect(network.getMessages(SceneStore)).toHaveLength(1);
    expect(network.getColor('A')).toBe('#0000ff');
  });

  test.each([
    ['an edit of the end time', (network, id) => network.updateSchedule(id, { endTime: '22:00' })],
    ['a connection ten days later', (network) => network.setTime('2027-01-25T12:00')],
  ])('get one entry and no scene for %s', async (_name, applyChange) => {
    const network = createScheduledNetwork({ A: 'colorWhite' });
    const id = network.addSchedule({ startKind: 'sunset', offsetMin: 7 });
    network.setTime('2027-01-16T12:00');
    await network.syncOnce();
    network.simulator.resetStatistics();
    applyChange(network, id);
    await network.syncOnce();
    expect(network.getMessages(SchedulerActionSet)).toHaveLength(1);
    expect(network.getMessages(SceneStore)).toEqual([]);
  });

  test('turn on when recompiling moves tonight’s entry into the past', async () => {
    const network = createScheduledNetwork(
      { A: 'colorWhite' },
      { simulator: { startTime: Date.UTC(2027, 9, 1, 18) } },
    );
    network.addSchedule({ startKind: 'sunset' });
    await network.syncOnce();
    expect(network.getColorAt('A', '2027-10-28T17:20')).toBe('off');
    await network.syncOnce();
    expect(network.getColor('A')).toBe('#ff0000');
  });

  test('replace a scene in a full register', async () => {
    const network = createScheduledNetwork({ A: { type: 'colorWhite', sceneCapacity: 1 } });
    const id = network.addSchedule();
    await network.syncOnce();
    network.updateSchedule(id, { action: BLUE });
    await network.syncOnce();
    expect(network.getColorAt('A', '2027-01-15T19:00')).toBe('#0000ff');
  });

  test('are valid until the first night whose scene the register cannot hold', async () => {
    const network = createScheduledNetwork({ A: { type: 'colorWhite', sceneCapacity: 1 } });
    network.addSchedule({ priority: 3 });
    const id = network.addSchedule({ action: BLUE, repeat: 'yearly', dateFrom: '02-14' });
    await network.syncOnce();
    expect(network.getSyncStatus(id)).toMatchObject({
      kind: 'synced',
      validUntil: Date.parse('2027-02-14T18:00-07:00'),
    });
    expect(network.getColorAt('A', '2027-01-15T19:00')).toBe('#ff0000');
  });
});
