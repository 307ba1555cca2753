import { createServer } from 'node:http';

import {
  type ActivityEntry,
  type ApiClient,
  type CommandRequest,
  createApiClient,
  type Gateway,
  type Network,
  type NetworkKeys,
  type NetworkRecords,
  type NetworkStatus,
  type Notification,
  type Role,
  type SignInResult,
  type User,
} from '@eavelight/api';
import express from 'express';
import { Server } from 'socket.io';

import type { Edit } from '../../app/src/sync/edits/edit';
import { buildNetwork, buildRecords, type RecordLists } from '../factories';
import { listenOnLoopback } from '../support/listenOnLoopback';
import {
  describeRequest,
  type FaultInjector,
  type ReceivedRequest,
  respondWithFault,
} from './faults';
import type { HostedNetwork } from './hostedNetwork';
import { addAccountRoutes } from './routes/accountRoutes';
import { addActivityRoutes } from './routes/activityRoutes';
import { addDeviceRoutes } from './routes/deviceRoutes';
import { addGatewayRoutes } from './routes/gatewayRoutes';
import { addIntegrationRoutes } from './routes/integrationRoutes';
import { addLightingRoutes } from './routes/lightingRoutes';
import { addMemberRoutes, changeRole, removeMembership } from './routes/memberRoutes';
import { addNetworkRoutes } from './routes/networkRoutes';
import { addPhotoRoutes } from './routes/photoRoutes';
import { RouteTable } from './routeTable';
import { ServerState } from './serverState';

const ROUTE_GROUPS = [
  addAccountRoutes,
  addActivityRoutes,
  addDeviceRoutes,
  addGatewayRoutes,
  addIntegrationRoutes,
  addLightingRoutes,
  addMemberRoutes,
  addNetworkRoutes,
  addPhotoRoutes,
];

export interface NetworkSeed extends Omit<RecordLists, 'network'> {
  /** Roles by user ID. */
  members: Record<string, Role>;
  /** Overrides for `buildNetwork`. A second network needs its own `id`. */
  network?: Partial<Network>;
  keys?: Partial<NetworkKeys>;
  /** Newest first. */
  activity?: ActivityEntry[];
}

/** An in-memory stand-in for the API server, with the routes that the app calls. */
export class ApiServer {
  url = '';
  /** Every request that matched a route, in order. */
  readonly requests: ReceivedRequest[] = [];
  private readonly app = express();
  private readonly httpServer = createServer(this.app);
  readonly state = new ServerState(new Server(this.httpServer, { serveClient: false }));
  private injectFault: FaultInjector | null = null;

  constructor() {
    this.addRoutes();
    this.state.sockets.use((socket, next) => {
      const token = String(socket.handshake.auth.token);
      const user = this.state.findUser(token);
      if (user) void socket.join([user.id, token]);
      next(user ? undefined : new Error('unauthenticated'));
    });
  }

  /** The commands that the gateway accepted, in order. */
  get commands(): readonly CommandRequest[] {
    return this.state.commands;
  }

  async listen(): Promise<void> {
    this.url = await listenOnLoopback(this.httpServer);
  }

  async close(): Promise<void> {
    this.httpServer.closeAllConnections();
    await this.state.sockets.close();
  }

  /** Null restores normal operation. */
  setFaultInjector(injectFault: FaultInjector | null): void {
    this.injectFault = injectFault;
  }

  /** Starts a session. The first user defaults to pat@example.com. */
  seedUser(overrides: Partial<User> = {}): SignInResult {
    const email = `pat${this.state.users.size || ''}@example.com`;
    return this.state.createSession({ email, ...overrides });
  }

  /** Returns the network as its first member sees it. */
  seedNetwork({
    members,
    network: overrides,
    keys,
    activity = [],
    ...lists
  }: NetworkSeed): Network {
    const { devices = [], groups = [] } = lists;
    const ownerId = Object.keys(members).find((userId) => members[userId] === 'owner');
    const deviceCount = devices.filter((device) => !device.isRemovalPending).length;
    const network = buildNetwork({ ...overrides, ...(ownerId && { ownerId }), deviceCount });
    const hosted = this.state.addNetwork(network);
    const { nextAddresses } = hosted;
    hosted.commitRecords(buildRecords({ ...lists, network }));
    hosted.keys = { ...hosted.keys, ...keys };
    hosted.activity.push(...activity);
    for (const { meshAddress, elementCount } of devices) {
      nextAddresses.unicast = Math.max(nextAddresses.unicast, meshAddress + elementCount);
    }
    for (const { meshGroupAddress } of groups) {
      nextAddresses.group = Math.max(nextAddresses.group, meshGroupAddress + 1);
    }
    for (const [userId, role] of Object.entries(members))
      this.state.addMember(hosted, userId, role);
    return hosted.getNetwork(Object.values(members)[0] ?? 'owner');
  }

  createClient(token: string): ApiClient {
    return createApiClient({ baseUrl: this.url, getToken: () => token });
  }

  getSignInCode(email: string): string {
    const code = this.state.signInCodesByEmail.get(email);
    if (!code) throw new Error(`No sign-in code was requested for ${email}.`);
    return code;
  }

  getHostedNetwork(networkId: string): HostedNetwork {
    const hosted = this.state.networks.get(networkId);
    if (!hosted) throw new Error(`The network ${networkId} does not exist.`);
    return hosted;
  }

  getRecords(networkId: string): NetworkRecords {
    return this.getHostedNetwork(networkId).records;
  }

  /** Changes the records as another phone's upload would. */
  applyEdit(networkId: string, edit: Edit): void {
    this.getHostedNetwork(networkId).applyEdit(edit);
  }

  /** A null `role` removes the user from the network. */
  setRole(networkId: string, userId: string, role: Role | null): void {
    const hosted = this.getHostedNetwork(networkId);
    const membership = hosted.findMembership(userId);
    if (membership && role) changeRole(this.state, hosted, membership, role);
    else if (membership) removeMembership(this.state, hosted, membership);
    else if (role) this.state.addMember(hosted, userId, role);
  }

  setGateway(networkId: string, gateway: Gateway | null): void {
    this.state.setGateway(this.getHostedNetwork(networkId), gateway);
  }

  reportStatus(networkId: string, status: NetworkStatus): void {
    this.state.reportStatus(this.getHostedNetwork(networkId), status);
  }

  addNotification(userId: string, notification: Notification): void {
    this.state.notifications.unshift({ userId, notification });
    this.state.sockets.to(userId).emit('notification', notification);
  }

  revokeSessions(userId: string): void {
    this.state.revokeSessions(userId);
  }

  private addRoutes(): void {
    const table = new RouteTable(this.state);
    for (const addRouteGroup of ROUTE_GROUPS) addRouteGroup(table, this.state);
    this.app.use(
      express.json({ limit: '10mb' }),
      express.raw({ type: 'multipart', limit: '15mb' }),
    );
    for (const { method, path, handle } of table.routes) {
      this.app[method](path, async (request, response) => {
        const receivedRequest = describeRequest(request);
        this.requests.push(receivedRequest);
        const fault = (await this.injectFault?.(receivedRequest)) ?? null;
        await respondWithFault(response, fault, () => handle(request));
      });
    }
  }
}

export async function startApiServer(): Promise<ApiServer> {
  const server = new ApiServer();
  await server.listen();
  return server;
}
