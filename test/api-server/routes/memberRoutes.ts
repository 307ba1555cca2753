import type { InviteAcceptance, Membership, Role } from '@eavelight/api';
import { union } from 'es-toolkit';

import { RouteError } from '../errors';
import type { HostedNetwork } from '../hostedNetwork';
import { advanceKeyRefresh, startKeyRefresh } from '../keyRefresh';
import type { NetworkContext, RouteTable, UserContext } from '../routeTable';
import type { ServerState } from '../serverState';

const INVITE_LIFETIME_MS = 48 * 60 * 60 * 1_000;

export function normalizeCode(typedCode: string): string {
  return typedCode.replace(/[\s-]/g, '').toUpperCase();
}

function isExpired({ inviteExpiresAt }: Membership): boolean {
  return inviteExpiresAt !== null && Date.parse(inviteExpiresAt) < Date.now();
}

function getOwners(hosted: HostedNetwork): Membership[] {
  return hosted.activeMemberships.filter(({ role }) => role === 'owner');
}

export function checkNotLastOwner(hosted: HostedNetwork, membership: Membership): void {
  if (getOwners(hosted).every((owner) => owner === membership)) throw new RouteError('last_owner');
}

function announceAccessChange(state: ServerState, hosted: HostedNetwork, userId: string): void {
  const ownerIds = getOwners(hosted).flatMap((owner) => owner.userId ?? []);
  const isOwnerCurrent = ownerIds.includes(hosted.records.network.ownerId);
  if (!isOwnerCurrent) hosted.updateNetwork({ ownerId: ownerIds[0] });
  hosted.incrementKeyVersion();
  state.sockets.to(userId).emit('networks', {});
}

function revokeOpenCodes(
  state: ServerState,
  hosted: HostedNetwork,
  { role, userId }: Membership,
): void {
  if (role !== 'owner') return;
  for (const invite of hosted.memberships) {
    if (invite.status === 'invited') invite.status = 'removed';
  }
  const pairing = state.pairingsByNetworkId.get(hosted.id);
  if (pairing?.issuerId === userId) state.pairingsByNetworkId.delete(hosted.id);
}

export function changeRole(
  state: ServerState,
  hosted: HostedNetwork,
  membership: Membership,
  role: Role,
): void {
  if (role !== 'owner') {
    checkNotLastOwner(hosted, membership);
    revokeOpenCodes(state, hosted, membership);
  }
  membership.role = role;
  if (membership.userId) announceAccessChange(state, hosted, membership.userId);
}

export function removeMembership(
  state: ServerState,
  hosted: HostedNetwork,
  membership: Membership,
): void {
  checkNotLastOwner(hosted, membership);
  membership.status = 'removed';
  if (!membership.userId) return;
  revokeOpenCodes(state, hosted, membership);
  for (const { integration, token } of hosted.integrations) {
    if (state.issuerIdsByHookToken.get(token) === membership.userId) integration.enabled = false;
  }
  announceAccessChange(state, hosted, membership.userId);
  state.sockets.in(membership.userId).disconnectSockets();
  startKeyRefresh(hosted);
}

function getAddressedMembership({ getParameter, hosted }: NetworkContext): Membership {
  const membership = hosted.memberships.find(({ id }) => id === getParameter('id'));
  if (!membership) throw new RouteError('not_found');
  return membership;
}

function acceptInvite(state: ServerState, { request, user }: UserContext): unknown {
  const code = normalizeCode((request.body as InviteAcceptance).code);
  const invite = state.invitesByCode.get(code);
  const hosted = invite && state.networks.get(invite.membership.networkId);
  if (!invite || !hosted) throw new RouteError('invite_unknown');
  const { inviterId, membership } = invite;
  if (membership.userId) throw new RouteError('invite_used');
  if (membership.status === 'removed') throw new RouteError('invite_unknown');
  if (isExpired(membership)) throw new RouteError('invite_expired');
  const previousMembership = hosted.findMembership(user.id);
  if (previousMembership) {
    if (!membership.isHandover || inviterId === user.id) throw new RouteError('already_member');
    previousMembership.status = 'removed';
  }

  const acceptance = { userId: user.id, status: 'active', inviteCode: null, inviteExpiresAt: null };
  Object.assign(membership, acceptance);
  const inviter = hosted.findMembership(inviterId);
  if (membership.isHandover && inviter) changeRole(state, hosted, inviter, 'installer');
  announceAccessChange(state, hosted, user.id);
  return hosted.getNetwork(membership.role);
}

export function addMemberRoutes(table: RouteTable, state: ServerState): void {
  table.addNetworkRoute('get', '/members', 'manage', ({ hosted }) => ({
    members: hosted.memberships
      .filter((membership) => membership.status !== 'removed' && !isExpired(membership))
      .map((membership) => {
        const { displayName = null, email = null } = state.users.get(membership.userId ?? '') ?? {};
        return { ...membership, displayName, email };
      }),
  }));
  table.addNetworkRoute('patch', '/members/:id', 'manage', (context) => {
    const { role } = context.readBody('MembershipUpdate');
    const membership = getAddressedMembership(context);
    if (membership.status !== 'active') throw new RouteError('not_found');
    changeRole(state, context.hosted, membership, role);
  });
  table.addNetworkRoute('delete', '/members/:id', 'manage', (context) => {
    const membership = getAddressedMembership(context);
    if (membership.status !== 'removed') removeMembership(state, context.hosted, membership);
  });
  table.addNetworkRoute('post', '/leave', 'control', ({ hosted, membership }) =>
    removeMembership(state, hosted, membership),
  );
  table.addNetworkRoute('post', '/invites', 'manage', ({ hosted, readBody, user }) => {
    const { code, ...fields } = readBody('InviteCreate');
    const existingInvite = hosted.memberships.find(({ id }) => id === fields.id);
    if (existingInvite) return existingInvite;
    if (state.invitesByCode.has(code)) throw new RouteError('conflict');
    const membership: Membership = {
      ...fields,
      role: fields.isHandover ? 'owner' : fields.role,
      networkId: hosted.id,
      userId: null,
      status: 'invited',
      inviteCode: code,
      inviteExpiresAt: new Date(Date.now() + INVITE_LIFETIME_MS).toISOString(),
      displayName: null,
      email: null,
    };
    hosted.memberships.push(membership);
    state.invitesByCode.set(code, { membership, inviterId: user.id });
    return membership;
  });
  table.addUserRoute('post', '/invites/accept', (context) => acceptInvite(state, context));
  table.addNetworkRoute('post', '/key-refresh/skip', 'manage', ({ hosted, readBody }) => {
    const { deviceIds } = readBody('KeyRefreshSkip');
    const { keyRefresh } = hosted.records.network;
    if (!keyRefresh) return;
    const skippedDeviceIds = union(keyRefresh.skippedDeviceIds, deviceIds);
    hosted.updateNetwork({ keyRefresh: { ...keyRefresh, skippedDeviceIds } });
    advanceKeyRefresh(hosted);
  });
}
