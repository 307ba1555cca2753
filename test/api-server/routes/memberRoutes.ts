import type { InviteAcceptance, Membership, Role } from '@eavelight/api';
import { union } from 'es-toolkit';

import { RouteError } from '../errors';
import type { HostedNetwork } from '../hostedNetwork';
import { advanceKeyRefresh, startKeyRefresh } from '../keyRefresh';
import type { NetworkContext, RouteTable, UserContext } from '../routeTable';
import type { ServerState } from '../serverState';

const INVITE_LIFETIME_MS = 48 * 60 * 60 * 1_000;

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

export function changeRole(
  state: ServerState,
  hosted: HostedNetwork,
  membership: Membership,
  role: Role,
): void {
  if (role !== 'owner') checkNotLastOwner(hosted, membership);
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
  for (const { inviterId, membership: invite } of state.invitesByCode.values()) {
    const isOpenInvite = invite.networkId === hosted.id && invite.status === 'invited';
    if (isOpenInvite && inviterId === membership.userId) invite.status = 'removed';
  }
  announceAccessChange(state, hosted, membership.userId);
  startKeyRefresh(hosted);
}

function getAddressedMembership({ getParameter, hosted }: NetworkContext): Membership {
  const membership = hosted.memberships.find(({ id }) => id === getParameter('id'));
  if (!membership || membership.status === 'removed') throw new RouteError('not_found');
  return membership;
}

function acceptInvite(state: ServerState, { request, user }: UserContext): unknown {
  const code = (request.body as InviteAcceptance).code.replace(/[\s-]/g, '').toUpperCase();
  const invite = state.invitesByCode.get(code);
  const hosted = invite && state.networks.get(invite.membership.networkId);
  if (!invite || !hosted) throw new RouteError('invite_unknown');
  const { inviterId, membership } = invite;
  if (membership.userId) throw new RouteError('invite_used');
  if (membership.status === 'removed') throw new RouteError('invite_unknown');
  if (Date.parse(membership.inviteExpiresAt ?? '') < Date.now())
    throw new RouteError('invite_expired');
  if (hosted.findMembership(user.id)) throw new RouteError('already_member');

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
      .filter(({ status }) => status !== 'removed')
      .map((membership) => {
        const { displayName = null, email = null } = state.users.get(membership.userId ?? '') ?? {};
        return { ...membership, displayName, email };
      }),
  }));
  table.addNetworkRoute('patch', '/members/:id', 'manage', (context) => {
    const { role } = context.readBody('MembershipUpdate');
    changeRole(state, context.hosted, getAddressedMembership(context), role);
  });
  table.addNetworkRoute('delete', '/members/:id', 'manage', (context) =>
    removeMembership(state, context.hosted, getAddressedMembership(context)),
  );
  table.addNetworkRoute('post', '/leave', 'control', ({ hosted, membership }) =>
    removeMembership(state, hosted, membership),
  );
  table.addNetworkRoute('post', '/invites', 'manage', ({ hosted, readBody, user }) => {
    const { code, ...fields } = readBody('InviteCreate');
    if (state.invitesByCode.has(code)) throw new RouteError('conflict');
    const membership: Membership = {
      ...fields,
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
