import { randomUUID } from 'node:crypto';

import type {
  ClientEvents,
  CommandRequest,
  Gateway,
  Membership,
  Network,
  NetworkStatus,
  Notification,
  Role,
  ServerEvents,
  SignInResult,
  User,
} from '@eavelight/api';
import type { Server } from 'socket.io';

import { buildUser } from '../factories';
import { HostedNetwork } from './hostedNetwork';

export type SocketServer = Server<ClientEvents, ServerEvents>;

/** A socket is in the rooms named after its user's ID and its token. */
export class ServerState {
  readonly commands: CommandRequest[] = [];
  readonly invitesByCode = new Map<string, { membership: Membership; inviterId: string }>();
  readonly issuerIdsByHookToken = new Map<string, string>();
  readonly networks = new Map<string, HostedNetwork>();
  readonly notifications: { userId: string; notification: Notification }[] = [];
  readonly pairingsByNetworkId = new Map<string, { code: string; issuerId: string }>();
  readonly signInCodesByEmail = new Map<string, string>();
  readonly userIdsByToken = new Map<string, string>();
  readonly users = new Map<string, User>();
  changePageSize = 2_000;

  constructor(readonly sockets: SocketServer) {}

  /** Creates the user unless one has that e-mail address. */
  createSession(fields: Partial<User> & { email: string }): SignInResult {
    const user =
      [...this.users.values()].find(({ email }) => email === fields.email) ??
      buildUser({ id: randomUUID(), displayName: fields.email.split('@')[0], ...fields });
    const token = randomUUID();
    this.users.set(user.id, user);
    this.userIdsByToken.set(token, user.id);
    return { token, user };
  }

  findUser(token: string): User | undefined {
    return this.users.get(this.userIdsByToken.get(token) ?? '');
  }

  revokeToken(token: string): void {
    this.userIdsByToken.delete(token);
    this.sockets.in(token).disconnectSockets();
  }

  revokeSessions(userId: string): void {
    for (const [token, id] of this.userIdsByToken) if (id === userId) this.revokeToken(token);
  }

  addNetwork(network: Network): HostedNetwork {
    const hosted: HostedNetwork = new HostedNetwork(network, (revision) =>
      this.getMemberSockets(hosted).emit('revision', { networkId: network.id, revision }),
    );
    this.networks.set(network.id, hosted);
    return hosted;
  }

  addMember(hosted: HostedNetwork, userId: string, role: Role): void {
    hosted.memberships.push({
      id: randomUUID(),
      networkId: hosted.id,
      userId,
      role,
      status: 'active',
      inviteCode: null,
      inviteExpiresAt: null,
      isHandover: false,
      displayName: null,
      email: null,
    });
    this.sockets.to(userId).emit('networks', {});
  }

  setGateway(hosted: HostedNetwork, gateway: Gateway | null): void {
    hosted.updateNetwork({ gateway, gatewayId: gateway?.id ?? null });
    this.getMemberSockets(hosted).emit('gateway', { networkId: hosted.id, gateway });
  }

  /** Keeps every report, since clients merge them by time. */
  reportStatus(hosted: HostedNetwork, status: NetworkStatus): void {
    hosted.status.health.push(...status.health);
    hosted.status.lightStates.push(...status.lightStates);
    this.getMemberSockets(hosted).emit('status', { networkId: hosted.id, ...status });
  }

  getMemberSockets(hosted: HostedNetwork): ReturnType<SocketServer['to']> {
    const userIds = hosted.activeMemberships.flatMap(({ userId }) => userId ?? []);
    // An empty list of rooms would select every socket.
    return this.sockets.to([hosted.id, ...userIds]);
  }
}
