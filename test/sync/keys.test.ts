import { buildDevice, NETWORK_ID } from '../factories';
import { waitUntil } from '../support/waitUntil';
import { SyncFixture } from './syncFixture';

const fixture = new SyncFixture();
const device = buildDevice();
const deviceKeys = { [device.id]: '00112233445566778899aabbccddeeff' };

beforeEach(() => {
  fixture.seedNetwork({ devices: [device], keys: { deviceKeys } });
});

test('no cached or queued key is in storage in clear', async () => {
  const phone = await fixture.startSyncedPhone();
  const [cachedGeneration] = phone.networkState.keys.generations;
  await fixture.disconnect(phone);
  await phone.openNetwork(await phone.engine.createNetwork({ name: 'Cabin', timezone: 'UTC' }));
  const { deviceKey } = await phone.addDevice();
  const generations = [cachedGeneration, ...phone.networkState.keys.generations];
  const networkKeys = generations.flatMap(({ netKey, appKey }) => [netKey, appKey]);

  const keyPattern = new RegExp([...networkKeys, deviceKey, deviceKeys[device.id]].join('|'));

  expect([...phone.storage.values].join()).not.toMatch(keyPattern);
});

test('keys are available after an offline restart', async () => {
  const phone = await fixture.startOfflinePhone();

  await phone.restart();

  expect(phone.networkState.keys).toEqual(await phone.engine.api.getKeys(NETWORK_ID));
});

test("a closed network's key generations can be read", async () => {
  const phone = await fixture.startSyncedPhone();
  const { generations } = phone.networkState.keys;
  phone.closeNetwork();
  await phone.restart();

  expect(await phone.engine.loadKeyGenerations(NETWORK_ID)).toEqual(generations);
});

test('a corrupt chunk of device keys is fetched again', async () => {
  const phone = await fixture.startSyncedPhone();
  const chunkKey = [...phone.storage.values.keys()].find((key) =>
    key.endsWith(`/keys/${device.id[0]}`),
  );

  await phone.restart(() => phone.storage.values.set(chunkKey, 'ff'));
  await fixture.reconnect(phone);

  expect(phone.networkState.keys.deviceKeys).toEqual(deviceKeys);
});

test('a device key outlives a rejected upload and sign-out, and a retry uploads it', async () => {
  const phone = await fixture.startSyncedPhone();
  fixture.injectFault('POST', '/devices', 'not_allowed');
  const { id, deviceKey } = await phone.addDevice();
  await phone.network.pull();
  await phone.engine.signOut();
  await fixture.signIn(phone, fixture.owner.user.email);
  fixture.server.setFaultInjector(null);

  await phone.engine.retryNotice(phone.state.notices[0].id);

  expect((await phone.engine.api.getKeys(NETWORK_ID)).deviceKeys[id]).toBe(deviceKey);
  expect(phone.state.notices).toEqual([]);
});

test('a network that was never uploaded keeps its keys through sign-out', async () => {
  const phone = await fixture.startPhone(fixture.owner, { isConnected: false });
  const networkId = await phone.engine.createNetwork({ name: 'Cabin', timezone: 'UTC' });
  await phone.openNetwork(networkId);
  const { generations } = phone.networkState.keys;

  await phone.engine.signOut();
  await fixture.signIn(phone, fixture.owner.user.email);
  await fixture.reconnect(phone);

  expect(await phone.engine.api.getKeys(networkId)).toMatchObject({ generations });
});

test('a network with a time zone that the server rejects is uploaded in UTC', async () => {
  const phone = await fixture.startPhone();
  const networkId = await phone.engine.createNetwork({ name: 'Cabin', timezone: 'Mars/Olympus' });

  await fixture.reconnect(phone);

  await waitUntil(() => expect(fixture.server.getRecords(networkId).network.timezone).toBe('UTC'));
  expect(phone.state.notices).toMatchObject([{ edit: { changes: { timezone: 'Mars/Olympus' } } }]);
});

test('an installer who becomes a member loses the uploaded device keys', async () => {
  const installer = fixture.addMember('installer');
  const phone = await fixture.startSyncedPhone(installer);
  await phone.addDevice();
  await phone.network.pull();

  fixture.server.setRole(NETWORK_ID, installer.user.id, 'member');

  await waitUntil(() => expect(phone.records.network.permissions).toEqual(['control']));
  expect(phone.networkState.keys.deviceKeys).toEqual({});
});

test.each(['open', 'closed'])(
  'removal drops the cache and keys of a network that is %s',
  async (mode) => {
    const installer = fixture.addMember('installer');
    const phone = await fixture.startSyncedPhone(installer);
    const { store } = phone.network;
    if (mode === 'closed') phone.closeNetwork();

    fixture.server.setRole(NETWORK_ID, installer.user.id, null);

    await waitUntil(() => {
      expect([...phone.storage.values, ...phone.secureStorage.values].join()).not.toContain(
        NETWORK_ID,
      );
    });
    expect(phone.state.networks).toEqual([]);
    expect(store.getState()).toMatchObject({ status: 'removed', keys: null, lease: null });
  },
);

test("a removed installer's offline work becomes one notice", async () => {
  const installer = fixture.addMember('installer');
  const phone = await fixture.startOfflinePhone(installer);
  await phone.addDevice({ name: 'Gable' });
  await phone.addDevice();
  fixture.server.setRole(NETWORK_ID, installer.user.id, null);

  phone.setConnected(true);
  await phone.engine.synchronize();

  expect(phone.state).toMatchObject({
    notices: [{ code: 'not_found', subjectName: 'Gable', dependents: [{ kind: 'createDevice' }] }],
    pendingEditCount: 0,
  });
});

test('a phone that was offline during a removal receives the new key generation', async () => {
  const member = fixture.addMember('member');
  const phone = await fixture.startOfflinePhone();
  fixture.server.setRole(NETWORK_ID, member.user.id, null);

  await fixture.reconnect(phone);

  expect(phone.networkState.keys.generations).toMatchObject([{ generation: 0 }, { generation: 1 }]);
});
