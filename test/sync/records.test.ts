import { randomUUID } from 'node:crypto';

import {
  buildConfiguration,
  buildDevice,
  buildGateway,
  buildLightState,
  CREATED_AT,
  NETWORK_ID,
} from '../factories';
import { expectPublishedRecords } from '../support/expectPublishedRecords';
import { waitUntil } from '../support/waitUntil';
import { SyncFixture } from './syncFixture';

const fixture = new SyncFixture();
const devices = Array.from({ length: 600 }, () => buildDevice());
const configurations = devices.map(({ id }) => buildConfiguration({ id }));

beforeEach(() => {
  fixture.seedNetwork({ devices, configurations });
});

test('the first load reports progress and shows records only when it has ended', async () => {
  fixture.server.state.changePageSize = 300;
  const phone = await fixture.startPhone();
  const network = phone.engine.openNetwork(NETWORK_ID);
  const states = [];
  network.store.subscribe((state) => states.push(state));

  await network.pull();

  expect(states.find(({ progress }) => progress)).toMatchObject({
    status: 'loading',
    progress: { loadedDeviceCount: 300, totalDeviceCount: 600 },
  });
  expect(states.find(({ records }) => records).records).toEqual(fixture.serverRecords);
});

test('a network that is not cached fails offline and loads on reconnection', async () => {
  const phone = await fixture.startPhone(fixture.owner, { isConnected: false });
  await phone.openNetwork(NETWORK_ID);
  await waitUntil(() => expect(phone.networkState.status).toBe('failed'));

  phone.setConnected(true);

  await waitUntil(() => expect(phone.networkState.status).toBe('ready'));
});

test('a cached network is ready before its configurations are loaded', async () => {
  const phone = await fixture.startOfflinePhone();
  phone.closeNetwork();
  await phone.restart();
  const network = phone.engine.openNetwork(NETWORK_ID);
  const states = [];
  network.store.subscribe((state) => states.push(state));

  await waitUntil(() => expect(states.at(-1).isComplete).toBe(true));

  expect(states[0]).toMatchObject({
    status: 'ready',
    isComplete: false,
    lease: { address: 0x7fff },
  });
  expect(states[0].records).toEqual({ ...fixture.serverRecords, configurations: {} });
  expect(states.at(-1).records).toEqual(fixture.serverRecords);
});

test('a start reads no records of a network that is not open', async () => {
  const otherNetwork = fixture.seedNetwork({ network: { id: randomUUID() } });
  const phone = await fixture.startSyncedPhone();
  await phone.openNetwork(otherNetwork.id);
  const getItem = jest.spyOn(phone.storage, 'getItem');

  await phone.restart();
  await fixture.reconnect(phone);

  expect(getItem.mock.calls.join()).not.toContain(NETWORK_ID);
});

test('a corrupt chunk leaves the other records usable, and is fetched again', async () => {
  const phone = await fixture.startOfflinePhone();
  const chunkKey = [...phone.storage.values.keys()].find((key) =>
    key.includes('/records/devices/'),
  );

  await phone.restart(() => phone.storage.values.set(chunkKey, '{"formatVersion":1,"value":{}}'));
  expect(phone.networkState).toMatchObject({ status: 'ready', isComplete: false });
  expect(Object.keys(phone.records.devices)).toHaveLength(350);
  fixture.server.applyEdit(NETWORK_ID, {
    kind: 'removeDevices',
    deviceIds: [devices[599].id],
    isForced: true,
  });
  await fixture.reconnect(phone);

  expect(phone.networkState.isComplete).toBe(true);
  expectPublishedRecords(phone.records, fixture.serverRecords);
});

test("another phone's edit arrives through the socket and keeps the identity of other records", async () => {
  const phone = await fixture.startSyncedPhone();
  const previousRecords = phone.records;
  const [{ id }, otherDevice] = devices;

  fixture.server.applyEdit(NETWORK_ID, { kind: 'updateDevices', devices: [{ id, name: 'Gable' }] });

  await waitUntil(() => expect(phone.records.devices[id].name).toBe('Gable'));
  expect(phone.records.devices[otherDevice.id]).toBe(previousRecords.devices[otherDevice.id]);
  expect(phone.records.configurations).toBe(previousRecords.configurations);
});

test('a pull that confirms an edit keeps the identity of the predicted records', async () => {
  const phone = await fixture.startOfflinePhone();
  await phone.network.submitEdit({
    kind: 'updateDevices',
    devices: [{ id: devices[0].id, name: 'Gable' }],
  });
  const predictedRecords = phone.records;

  await fixture.reconnect(phone);

  expect(phone.state.pendingEditCount).toBe(0);
  expect(phone.records).toBe(predictedRecords);
});

test('a server that was restored from a backup is downloaded again', async () => {
  fixture.server.applyEdit(NETWORK_ID, { kind: 'updateNetwork', changes: { name: 'Cabin' } });
  const phone = await fixture.startSyncedPhone();

  fixture.seedNetwork({ devices: [buildDevice()] });
  await fixture.reconnect(phone);

  expectPublishedRecords(phone.records, fixture.serverRecords);
  expect(phone.state.networks).toMatchObject([{ name: 'Front House' }]);
});

test('the gateway status reaches the open network and the list', async () => {
  const phone = await fixture.startSyncedPhone();
  const gateway = buildGateway();

  fixture.server.setGateway(NETWORK_ID, gateway);

  await waitUntil(() => expect(phone.records.network.gateway).toEqual(gateway));
  expect(phone.state.networks).toMatchObject([{ gateway }]);
});

test('a page that predates a gateway event does not undo it', async () => {
  const phone = await fixture.startOfflinePhone();
  const gateway = buildGateway();
  fixture.server.applyEdit(NETWORK_ID, { kind: 'updateNetwork', changes: { name: 'Cabin' } });
  phone.storage.onWrite = (key) => {
    if (!key.endsWith('/manifest')) return;
    fixture.injectFault('GET', '/changes', 'dropRequest');
    phone.network.receiveGateway({ gateway, gatewayId: gateway.id });
  };

  phone.setConnected(true);

  await waitUntil(() => expect(phone.records.network).toMatchObject({ name: 'Cabin', gateway }));
});

test('status that was reported during a disconnection is delivered afterwards', async () => {
  const phone = await fixture.startSyncedPhone();
  const listener = jest.fn();
  phone.network.subscribeToStatus(listener);
  await phone.network.pull();
  await fixture.disconnect(phone);
  const update = {
    deviceIds: [devices[0].id],
    state: buildLightState(),
    changedAt: CREATED_AT,
    isManual: true,
  };
  fixture.server.reportStatus(NETWORK_ID, { health: [], lightStates: [update] });

  await fixture.reconnect(phone);

  expect(listener).toHaveBeenLastCalledWith({ health: [], lightStates: [update] });
});
