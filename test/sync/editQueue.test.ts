import {
  buildConfiguration,
  buildDevice,
  buildEffect,
  buildEffectWrite,
  buildGroup,
  buildScene,
  buildSceneCreate,
  buildScheduleWrite,
  NETWORK_ID,
} from '../factories';
import { expectPublishedRecords } from '../support/expectPublishedRecords';
import { waitUntil } from '../support/waitUntil';
import { SyncFixture } from './syncFixture';

const fixture = new SyncFixture();
const devices = [buildDevice(), buildDevice()];
const group = buildGroup();
const groupId = group.id;
const effect = buildEffect();
const renameEdit = { kind: 'updateGroup', groupId, changes: { name: 'Porch' } } as const;

beforeEach(() => {
  const scenes = [1, 2, 3, 4].map((order) => buildScene({ groupId, order }));
  fixture.seedNetwork({ devices, groups: [group], scenes, effects: [effect] });
});

function buildEffectEdit(name: string, updatedAt: string) {
  const write = buildEffectWrite({ id: effect.id, name, version: 2, updatedAt });
  return { kind: 'saveEffect', effect: write } as const;
}

test('an installation made offline survives a restart and uploads later', async () => {
  const phone = await fixture.startPhone(fixture.owner, { isConnected: false });
  const networkId = await phone.engine.createNetwork({ name: 'Cabin', timezone: 'Europe/Oslo' });
  await phone.openNetwork(networkId);
  const deckId = await phone.network.createGroup({ name: 'Deck' });
  const device = await phone.addDevice({ groupIds: [deckId] });

  await phone.restart();
  const offlineKeys = phone.networkState.keys;
  expect(phone.state).toMatchObject({
    networks: [{ name: 'Cabin', role: 'owner', deviceCount: 1 }],
    pendingEditCount: 3,
  });
  await fixture.reconnect(phone);

  const records = fixture.server.getRecords(networkId);
  expect(records.groups[deckId]).toMatchObject({
    meshGroupAddress: 0xc001,
    deviceIds: [device.id],
  });
  expect(Object.values(records.scenes)).toHaveLength(3);
  expect(await phone.engine.api.getKeys(networkId)).toMatchObject({
    generations: offlineKeys.generations,
    deviceKeys: { [device.id]: device.deviceKey },
  });
  expect(phone.state).toMatchObject({ pendingEditCount: 0, notices: [] });
});

test.each([
  'dropRequest',
  'dropResponse',
  'captivePortal',
  'internal_error',
  'rate_limited',
] as const)(
  'an upload that fails with %s is repeated with the same idempotency key',
  async (fault) => {
    const phone = await fixture.startSyncedPhone();
    fixture.injectFault('PATCH', groupId, fault);
    await phone.network.submitEdit(renameEdit);
    expect(await phone.network.pull()).toBe(false);
    expect(phone.state).toMatchObject({ pendingEditCount: 1, notices: [] });

    fixture.server.setFaultInjector(null);
    await phone.restart();
    await fixture.reconnect(phone);

    const keys = fixture.getRequests('PATCH', groupId).map((request) => request.idempotencyKey);
    expect([...new Set(keys)]).toEqual([expect.any(String)]);
    expect(fixture.serverRecords.groups[groupId].name).toBe('Porch');
  },
);

test('an acknowledged edit stays visible until a pull has cached it', async () => {
  const phone = await fixture.startSyncedPhone();
  fixture.injectFault('GET', '/changes', 'dropRequest');
  await phone.network.submitEdit(renameEdit);
  await phone.network.pull();

  await phone.restart();

  expect(phone.state.pendingEditCount).toBe(0);
  expect(phone.records.groups[groupId].name).toBe('Porch');
});

test("an upload that keeps failing does not hide other people's changes", async () => {
  const phone = await fixture.startSyncedPhone();
  fixture.injectFault('PATCH', groupId, 'internal_error');
  await phone.network.submitEdit(renameEdit);
  fixture.server.applyEdit(NETWORK_ID, { kind: 'deleteEffect', effectId: effect.id });

  await phone.network.pull();

  expect(phone.records.effects).toEqual({});
});

test('an edit that cannot be stored rejects and changes nothing', async () => {
  const phone = await fixture.startOfflinePhone();
  phone.storage.onWrite = () => {
    throw new Error('The disk is full.');
  };

  await expect(phone.network.submitEdit(renameEdit)).rejects.toThrow('The disk is full.');

  expect(phone.records.groups[groupId].name).toBe('Roofline');
  expect(phone.state.pendingEditCount).toBe(0);
});

test('a batch of edits changes the records once, and uploads in order', async () => {
  const phone = await fixture.startOfflinePhone();
  const listener = jest.fn();
  phone.network.store.subscribe(listener);

  await phone.network.submitEdits([renameEdit, { ...renameEdit, changes: { name: 'Deck' } }]);

  expect(listener).toHaveBeenCalledTimes(1);
  await fixture.reconnect(phone);
  expect(fixture.getRequests('PATCH', groupId).map(({ body }) => body)).toEqual([
    { name: 'Porch' },
    { name: 'Deck' },
  ]);
});

test('edits upload after their network was closed', async () => {
  const phone = await fixture.startOfflinePhone();
  await phone.network.submitEdit(renameEdit);
  phone.closeNetwork();

  await fixture.reconnect(phone);

  expect(fixture.serverRecords.groups[groupId].name).toBe('Porch');
});

test("consecutive configuration reports upload once, with each device's last one", async () => {
  const phone = await fixture.startOfflinePhone();
  const reports = [
    buildConfiguration({ id: devices[0].id, completedSteps: ['appKey'] }),
    buildConfiguration({ id: devices[1].id }),
    buildConfiguration({ id: devices[0].id, completedSteps: ['appKey', 'relay'] }),
  ];
  for (const report of reports) {
    await phone.network.submitEdit({ kind: 'saveConfigurations', configurations: [report] });
  }

  await phone.restart();
  await fixture.reconnect(phone);

  expect(fixture.getRequests('PUT', '/configurations').map(({ body }) => body)).toEqual([
    { configurations: [reports[2], reports[1]] },
  ]);
});

test('a rejected scene becomes a notice with its dependents, and later edits upload', async () => {
  const phone = await fixture.startOfflinePhone();
  const sceneEdit = {
    kind: 'createScene',
    groupId,
    scene: buildSceneCreate({ name: 'Party' }),
  } as const;
  const schedule = buildScheduleWrite({
    groupIds: [groupId],
    action: { sceneId: sceneEdit.scene.id },
  });
  await phone.network.submitEdit(sceneEdit);
  await phone.network.submitEdit({ kind: 'saveSchedules', schedules: [schedule] });
  await phone.network.submitEdit(renameEdit);
  fixture.server.applyEdit(NETWORK_ID, { ...sceneEdit, scene: buildSceneCreate() });

  await fixture.reconnect(phone);
  await phone.restart();

  expect(phone.state.notices).toMatchObject([
    {
      code: 'scene_limit',
      subjectName: 'Party',
      edit: sceneEdit,
      dependents: [{ schedules: [schedule] }],
    },
  ]);
  expectPublishedRecords(phone.records, fixture.serverRecords);
  expect(phone.records.groups[groupId].name).toBe('Porch');
});

test('a batch loses only the device whose creation was rejected', async () => {
  const phone = await fixture.startOfflinePhone();
  const newDevice = await phone.addDevice();
  const updates = [newDevice, devices[0]].map(({ id }) => ({ id, name: 'Gable' }));
  await phone.network.submitEdit({ kind: 'updateDevices', devices: updates });
  fixture.injectFault('POST', '/devices', 'limit_exceeded');

  await fixture.reconnect(phone);

  expect(fixture.serverRecords.devices[devices[0].id].name).toBe('Gable');
  expect(phone.state.notices).toMatchObject([{ code: 'limit_exceeded', dependents: [] }]);
});

test('a delete wins over an offline edit, and the dismissed notice stays dismissed', async () => {
  const phone = await fixture.startOfflinePhone();
  await phone.network.submitEdit(renameEdit);
  fixture.server.applyEdit(NETWORK_ID, { kind: 'deleteGroup', groupId });
  await fixture.reconnect(phone);
  expect(phone.state.notices).toMatchObject([{ code: 'record_deleted', subjectName: 'Roofline' }]);

  await phone.engine.dismissNotice(phone.state.notices[0].id);
  await phone.restart();

  expect(phone.state.notices).toEqual([]);
  expect(phone.records.groups).toEqual({});
});

test('two simultaneous retries of a notice queue its edit once', async () => {
  const phone = await fixture.startSyncedPhone();
  fixture.injectFault('PATCH', groupId, 'not_allowed');
  await phone.network.submitEdit(renameEdit);
  await phone.network.pull();
  const [{ id }] = phone.state.notices;
  await fixture.disconnect(phone);

  await Promise.all([phone.engine.retryNotice(id), phone.engine.retryNotice(id)]);

  expect(phone.state.pendingEditCount).toBe(1);
});

test('an effect that loses on upload is kept in a notice', async () => {
  const phone = await fixture.startOfflinePhone();
  const edit = buildEffectEdit('Mine', '2026-03-01T10:00:00Z');
  await phone.network.submitEdit(edit);
  fixture.server.applyEdit(NETWORK_ID, buildEffectEdit('Theirs', '2026-03-01T11:00:00Z'));

  await fixture.reconnect(phone);

  expect(phone.state.notices).toMatchObject([{ code: 'effect_conflict', edit }]);
  expect(phone.records.effects[effect.id].name).toBe('Theirs');
});

test('an acknowledged effect that loses to the same version later is kept in a notice', async () => {
  const phone = await fixture.startSyncedPhone();
  const edit = buildEffectEdit('Mine', '2026-03-01T10:00:00Z');
  await phone.network.submitEdit(edit);
  await phone.network.pull();

  fixture.server.applyEdit(NETWORK_ID, buildEffectEdit('Theirs', '2026-03-01T11:00:00Z'));

  await waitUntil(() =>
    expect(phone.state.notices).toMatchObject([{ code: 'effect_conflict', edit }]),
  );
});

test('the next version of an acknowledged effect is not a conflict', async () => {
  const phone = await fixture.startSyncedPhone();
  const edit = buildEffectEdit('Mine', '2026-03-01T10:00:00Z');
  await phone.network.submitEdit(edit);
  await phone.network.pull();

  fixture.server.applyEdit(NETWORK_ID, { ...edit, effect: { ...edit.effect, version: 3 } });
  await phone.network.pull();

  expect(phone.state.notices).toEqual([]);
});
