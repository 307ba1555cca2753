import {
  buildConfiguration,
  buildEffectWrite,
  buildLightState,
  buildSceneCreate,
  buildScheduleWrite,
} from '../../factories';
import { describeContract, expectError, expectSchema } from './describeContract';

describeContract((context) => {
  async function createSchedule(groupId: string, action = buildLightState() as object) {
    const schedule = buildScheduleWrite({ groupIds: [groupId], action });
    await context.api.saveSchedules(context.networkId, { schedules: [schedule] });
    return schedule.id;
  }

  test('group membership changes by add, remove and order', async () => {
    const { api, networkId } = context;
    const devices = await Promise.all([1, 2, 3].map(() => context.createDevice()));
    const [first, second, third] = devices.map(({ id }) => id);
    const groupId = await context.createGroup({ deviceIds: [first, second] });

    await api.updateGroup(networkId, groupId, { addDeviceIds: [third, second] });
    await api.updateGroup(networkId, groupId, {
      removeDeviceIds: [first],
      deviceOrder: [third, first],
    });

    expect((await context.getRecords()).groups[groupId].deviceIds).toEqual([third, second]);
  });

  test('one request changes the members of several groups, and skips a deleted one', async () => {
    const { api, networkId } = context;
    const deviceIds = [(await context.createDevice()).id];
    const sourceId = await context.createGroup({ deviceIds });
    const targetId = await context.createGroup();
    const deletedId = await context.createGroup({ deviceIds });
    await api.deleteGroup(networkId, deletedId);

    await api.updateGroups(networkId, {
      groups: [
        { id: targetId, addDeviceIds: deviceIds },
        { id: deletedId, removeDeviceIds: deviceIds },
        { id: sourceId, removeDeviceIds: deviceIds },
      ],
    });

    expect((await context.getRecords()).groups).toMatchObject({
      [sourceId]: { deviceIds: [] },
      [targetId]: { deviceIds },
    });
  });

  test('a group cannot take the address of another', async () => {
    await context.createGroup({ meshGroupAddress: 0xc001 });

    await expectError(context.createGroup({ meshGroupAddress: 0xc001 }), 409, 'address_conflict');
  });

  test('a deleted group leaves its zones and schedules, and its scenes are deleted', async () => {
    const groupId = await context.createGroup({ scenes: [buildSceneCreate()] });
    const zoneId = await context.createGroup({ kind: 'zone', groupIds: [groupId] });
    const scheduleId = await createSchedule(groupId);

    await context.api.deleteGroup(context.networkId, groupId);

    const { groups, scenes, schedules } = await context.getRecords();
    expect(groups[zoneId].groupIds).toEqual([]);
    expect(scenes).toEqual({});
    expect(schedules[scheduleId]).toMatchObject({ groupIds: [], isRemovalPending: true });
  });

  test('a delete can be repeated, and wins over a later edit', async () => {
    const { api, networkId } = context;
    const groupId = await context.createGroup();

    await api.deleteGroup(networkId, groupId);
    await api.deleteGroup(networkId, groupId);

    await expectError(
      api.updateGroup(networkId, groupId, { name: 'Porch' }),
      410,
      'record_deleted',
    );
  });

  test('a sixth scene is refused until an order is free', async () => {
    const { api, networkId } = context;
    const [extraScene, ...scenes] = Array.from({ length: 6 }, () => buildSceneCreate());
    const groupId = await context.createGroup({ scenes });
    await expectError(api.createScene(networkId, groupId, extraScene), 409, 'scene_limit');

    await api.deleteScene(networkId, scenes[1].id);
    await api.createScene(networkId, groupId, extraScene);

    expect((await context.getRecords()).scenes[extraScene.id]).toEqual({
      ...extraScene,
      groupId,
      order: 2,
    });
  });

  test('scenes are renamed and reordered', async () => {
    const { api, networkId } = context;
    const [first, second] = [buildSceneCreate(), buildSceneCreate()];
    const groupId = await context.createGroup({ scenes: [first, second] });

    await api.updateScene(networkId, first.id, { name: 'Party' });
    await api.reorderScenes(networkId, groupId, { sceneIds: [second.id] });

    expect((await context.getRecords()).scenes).toMatchObject({
      [first.id]: { name: 'Party', state: first.state, order: 2 },
      [second.id]: { order: 1 },
    });
  });

  test('a schedule keeps the state of its deleted scene', async () => {
    const scene = buildSceneCreate({ state: buildLightState({ brightness: 37 }) });
    const scheduleId = await createSchedule(await context.createGroup({ scenes: [scene] }), {
      sceneId: scene.id,
    });

    await context.api.deleteScene(context.networkId, scene.id);

    expect((await context.getRecords()).schedules[scheduleId].action).toEqual(scene.state);
  });

  test('a scene keeps the first color of the effect that it created', async () => {
    const effect = buildEffectWrite({ colors: ['#102030', '#ffffff'] });
    const scene = buildSceneCreate({
      effect,
      state: buildLightState({ mode: 'effect', effectId: effect.id }),
    });
    await context.createGroup({ scenes: [scene] });

    await context.api.deleteEffect(context.networkId, effect.id);

    expect((await context.getRecords()).scenes[scene.id].state).toEqual(
      buildLightState({ mode: 'color', r: 0x10, g: 0x20, b: 0x30 }),
    );
  });

  test.each([
    ['a higher version', { version: 3, updatedAt: '2026-03-01T09:00:00Z' }],
    ['a later updatedAt', { version: 2, updatedAt: '2026-03-01T11:00:00Z' }],
  ])('an effect with %s wins', async (_rule, fields) => {
    const { api, networkId } = context;
    const olderEffect = buildEffectWrite({ version: 2, updatedAt: '2026-03-01T10:00:00Z' });
    const newerEffect = { ...olderEffect, ...fields };
    await api.saveEffects(networkId, { effects: [olderEffect] });

    await api.saveEffects(networkId, { effects: [newerEffect] });

    await expect(api.saveEffects(networkId, { effects: [olderEffect] })).rejects.toMatchObject({
      status: 409,
      code: 'effect_conflict',
      currentEffect: newerEffect,
    });
    expect(await api.listEffects(networkId)).toEqual({ effects: [{ ...newerEffect, networkId }] });
  });

  test('a schedule update keeps the other fields and resets the sync state', async () => {
    const { api, networkId } = context;
    const id = await createSchedule(await context.createGroup());
    await api.reportScheduleSync(networkId, {
      states: [{ id, syncState: 'synced' }],
      removedIds: [],
    });
    expect((await context.getRecords()).schedules[id].syncState).toBe('synced');

    await api.updateSchedule(networkId, id, { priority: 9 });

    const list = await api.listSchedules(networkId);
    expectSchema('ScheduleList', list);
    expect(list.schedules).toMatchObject([
      { priority: 9, startTime: '18:00', syncState: 'pending' },
    ]);
  });

  test('a value out of range is named in the error', async () => {
    const id = await createSchedule(await context.createGroup());

    await expect(
      context.api.updateSchedule(context.networkId, id, { priority: 10 }),
    ).rejects.toMatchObject({
      status: 422,
      fields: [{ field: 'priority' }],
    });
  });

  test('a deleted schedule remains only while a device holds it', async () => {
    const { api, networkId } = context;
    const groupId = await context.createGroup();
    const [heldId, otherId] = [await createSchedule(groupId), await createSchedule(groupId)];
    const { id } = await context.createDevice();
    const configuration = buildConfiguration({
      id,
      scheduleFingerprints: [`${heldId.slice(0, 8)}:1`],
    });
    await api.saveConfigurations(networkId, { configurations: [configuration] });

    await api.deleteSchedule(networkId, heldId);
    await api.deleteSchedule(networkId, otherId);
    expect(await api.listSchedules(networkId)).toMatchObject({
      schedules: [{ id: heldId, isRemovalPending: true }],
    });

    await api.reportScheduleSync(networkId, { states: [], removedIds: [heldId] });
    expect(await api.listSchedules(networkId)).toEqual({ schedules: [] });
  });
});
