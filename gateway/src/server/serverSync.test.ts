import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type ApiServer, startApiServer } from '../../../test/api-server';
import { buildDevice } from '../../../test/factories';
import { StateStore } from '../state/stateStore';
import { ServerSync } from './serverSync';

const DEVICE = buildDevice({ name: 'Dock 1' });

let directory: string;
let server: ApiServer;
let store: StateStore;
let sync: ServerSync;
let networkId: string;
let shutdown: AbortController;
let logger;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'eavelight-state-'));
  server = await startApiServer();
  const { user, token } = server.seedUser();
  networkId = server.seedNetwork({ members: { [user.id]: 'owner' }, devices: [DEVICE] }).id;
  store = await StateStore.create(directory, { serverUrl: server.url, gatewayId: user.id, networkId, token });
  shutdown = new AbortController();
  logger = { info: jest.fn(), error: jest.fn() };
  sync = new ServerSync({ api: server.createClient(token), signal: shutdown.signal, store, logger, onStatus: jest.fn() });
  await sync.synchronize();
});

afterEach(async () => {
  await sync.stop();
  await server.close();
  await rm(directory, { recursive: true });
});

async function enqueueFailingEdit(errorCode) {
  server.setFaultInjector(({ method }) => (method === 'PATCH' ? errorCode : null));
  const edit = { kind: 'updateDevices', devices: [{ id: DEVICE.id, firmware: '2.0' }] };
  await store.commitChange({ kind: 'enqueueEdit', edit });
}

test('drops an edit that the server rejects', async () => {
  await enqueueFailingEdit('invalid_request');

  expect(await sync.synchronize()).toBe(true);
  expect(store.state.editQueue).toEqual([]);
});

test('keeps an edit that the server fails on, and still pulls', async () => {
  await enqueueFailingEdit('internal_error');
  server.applyEdit(networkId, { kind: 'updateNetwork', changes: { name: 'Boathouse' } });

  expect(await sync.synchronize()).toBe(false);
  expect(store.state.editQueue).toHaveLength(1);
  expect(store.state.replica?.records.network.name).toBe('Boathouse');
});

test('reloads the records from a server that was restored to an earlier revision', async () => {
  const page = await server.createClient(store.state.pairing.token).getChanges(networkId, {});
  const lostPage = { ...page, cursor: '1000', network: { ...page.network, revision: 1_000 }, devices: [{ ...DEVICE, name: 'Renamed' }] };
  await store.commitChange({ kind: 'applyPages', pages: [lostPage], keys: null, isFullLoad: false });

  await sync.synchronize();

  expect(store.state.replica?.records.devices[DEVICE.id].name).toBe('Dock 1');
});

test('logs no failure for an exchange that ends after shutdown has begun', async () => {
  server.setFaultInjector(() => {
    shutdown.abort();
    return 'internal_error';
  });

  expect(await sync.synchronize()).toBe(false);
  expect(logger.error).not.toHaveBeenCalled();
});
