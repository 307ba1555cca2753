import { randomUUID } from 'node:crypto';

import {
  type ApiClient,
  type ApiSocket,
  connectSocket,
  createApiClient,
  type DeviceCreate,
  type ErrorCode,
  type GatewayCredentials,
  type GroupCreate,
  type NetworkCreate,
} from '@eavelight/api';

import type { Account } from '../../../dev/seed/accounts';
import { startApiServer } from '../../api-server';
import { findSchemaViolation, type Schemas } from '../../api-server/schemas';
import { buildDeviceCreate } from '../../factories';
import { type DevServer, startDevServer } from '../../support/devServer';
import { downloadRecords } from '../../support/downloadRecords';
import { waitUntil } from '../../support/waitUntil';

interface ContractServer extends Omit<DevServer, 'signIn'> {
  /** Brings a paired gateway online, and returns the sockets that the test must close. */
  connectGateway: (
    credentials: GatewayCredentials,
    isMeshConnected: boolean,
  ) => Promise<ApiSocket[]>;
}

async function startInMemoryServer(): Promise<ContractServer> {
  const server = await startApiServer();
  return {
    url: server.url,
    receiveSignInCode: (email, requestCode) =>
      requestCode().then(() => server.getSignInCode(email)),
    connectGateway: async ({ networkId }, isMeshConnected) => {
      const { gateway } = server.getRecords(networkId).network;
      server.setGateway(networkId, gateway && { ...gateway, isOnline: true, isMeshConnected });
      return [];
    },
    close: () => server.close(),
  };
}

async function startRealServer(): Promise<ContractServer> {
  const server = await startDevServer();
  return {
    ...server,
    connectGateway: async ({ token }, isMeshConnected) => {
      const socket = connectSocket({ baseUrl: server.url, token });
      socket.on('command', (_, acknowledge) => acknowledge({ errorCode: null, summary: null }));
      await socket.emitWithAck('heartbeat', { isMeshConnected });
      return [socket];
    },
  };
}

/** One test's server, with a new user who owns a new network. */
export class ContractContext {
  server: ContractServer;
  owner: Account;
  /** The owner's client. */
  api: ApiClient;
  networkId: string;
  networkCreate: NetworkCreate;
  sockets: ApiSocket[] = [];

  createClient(token: string | null) {
    return createApiClient({ baseUrl: this.server.url, getToken: () => token });
  }

  async signIn(email = `${randomUUID()}@example.com`): Promise<Account> {
    const api = this.createClient(null);
    const code = await this.server.receiveSignInCode(email, () => api.requestCode({ email }));
    const session = await api.verifyCode({ email, code });
    return { ...session, api: this.createClient(session.token) };
  }

  async createOwnerAndNetwork() {
    this.owner = await this.signIn();
    this.api = this.owner.api;
    this.networkId = randomUUID();
    this.networkCreate = {
      id: this.networkId,
      name: 'Front House',
      timezone: 'America/Denver',
      netKey: 'a'.repeat(32),
      appKey: 'b'.repeat(32),
      controllerId: randomUUID(),
    };
    await this.api.createNetwork(this.networkCreate);
  }

  async createDevice(overrides: Partial<DeviceCreate> = {}) {
    const device = buildDeviceCreate(overrides);
    await this.api.createDevices(this.networkId, { devices: [device] });
    return device;
  }

  async createGroup(overrides: Partial<GroupCreate> = {}) {
    const id = randomUUID();
    const group = { id, name: 'Roofline', deviceIds: [], groupIds: [], scenes: [] };
    await this.api.createGroup(this.networkId, { ...group, kind: 'group', ...overrides });
    return id;
  }

  async pairGateway() {
    const { code } = await this.api.createPairingCode(this.networkId);
    return this.createClient(null).pairGateway({ code, name: 'Garage' });
  }

  async startGateway(isMeshConnected = true) {
    this.sockets.push(
      ...(await this.server.connectGateway(await this.pairGateway(), isMeshConnected)),
    );
  }

  getRecords() {
    return downloadRecords(this.api, this.networkId);
  }

  /** Connects a socket and returns the list that collects its events as `[name, payload]`. */
  async recordEvents(token = this.owner.token) {
    const socket = connectSocket({ baseUrl: this.server.url, token });
    const events: unknown[][] = [];
    this.sockets.push(socket);
    socket.onAny((...event) => events.push(event));
    socket.on('disconnect', () => events.push(['disconnect']));
    await waitUntil(() => expect(socket.connected).toBe(true));
    return events;
  }
}

export function expectSchema(schemaName: keyof Schemas, value: unknown) {
  expect(findSchemaViolation(schemaName, value)).toBeNull();
}

export function expectError(request: Promise<unknown>, status: number, code: ErrorCode) {
  return expect(request).rejects.toMatchObject({ status, code });
}

/** Declares the same tests for the in-memory server and for the real one. */
export function describeContract(declareTests: (context: ContractContext) => void) {
  describe.each([
    ['in-memory', startInMemoryServer],
    ['real', startRealServer],
  ])('the %s server', (_name, startServer) => {
    const context = new ContractContext();
    beforeAll(async () => {
      context.server = await startServer();
    });
    beforeEach(() => context.createOwnerAndNetwork());
    afterEach(() => context.sockets.splice(0).forEach((socket) => socket.disconnect()));
    afterAll(() => context.server.close());
    declareTests(context);
  });
}
