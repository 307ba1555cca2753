import type { ControllerLease, LeaseRequest } from '@eavelight/api';
import { pickBy } from 'es-toolkit';

import { BLOCK_SIZES, CREATOR_LEASE } from '../../../app/src/sync/addresses/addressStore';
import { createOwnedNetwork } from '../../../app/src/sync/edits/apply/accountEdits';
import { createFieldError, RouteError } from '../errors';
import type { HostedNetwork } from '../hostedNetwork';
import { checkPermission, type RouteTable } from '../routeTable';
import type { ServerState } from '../serverState';
import { recordActivity } from './activityRoutes';

const LEASE_SIZE = CREATOR_LEASE.sequenceEnd;

function checkTimezone(timeZone: string | undefined): void {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    throw createFieldError('timezone', `${timeZone} is not an IANA time zone`);
  }
}

function getNextLease(
  hosted: HostedNetwork,
  controllerId: string,
  { ivIndex, isRenewal }: LeaseRequest,
): ControllerLease {
  const lease = hosted.leases.get(controllerId);
  if (lease && ivIndex <= lease.ivIndex) {
    return isRenewal ? { ...lease, sequenceEnd: lease.sequenceEnd + LEASE_SIZE } : lease;
  }
  const isReplayListFull = Object.values(hosted.records.devices).some(
    ({ replayListSize }) => replayListSize && replayListSize <= hosted.leases.size,
  );
  if (!lease && isReplayListFull) throw new RouteError('no_controller_address');
  const address = lease?.address ?? CREATOR_LEASE.address - hosted.leases.size;
  return { ...CREATOR_LEASE, address, ivIndex };
}

export function addNetworkRoutes(table: RouteTable, state: ServerState): void {
  table.addUserRoute('get', '/networks', ({ user }) => ({
    networks: [...state.networks.values()].flatMap((hosted) => {
      const membership = hosted.findMembership(user.id);
      return membership ? [hosted.getNetwork(membership.role)] : [];
    }),
  }));
  table.addUserRoute('post', '/networks', ({ readBody, user }) => {
    const { controllerId, netKey, appKey, ...fields } = readBody('NetworkCreate');
    checkTimezone(fields.timezone);
    const existingNetwork = state.networks.get(fields.id)?.getNetwork('owner');
    if (existingNetwork && existingNetwork.ownerId !== user.id) throw new RouteError('conflict');
    if (existingNetwork) return existingNetwork;
    const createdAt = new Date().toISOString();
    const hosted = state.addNetwork(createOwnedNetwork({ ...fields, ownerId: user.id, createdAt }));
    hosted.keys.generations = [{ generation: 0, netKey, appKey }];
    hosted.leases.set(controllerId, CREATOR_LEASE);
    state.addMember(hosted, user.id, 'owner');
    recordActivity({ hosted, user }, 'networkCreated', fields.name);
    return hosted.getNetwork('owner');
  });
  table.addNetworkRoute('get', '', 'control', ({ hosted, membership }) =>
    hosted.getNetwork(membership.role),
  );
  table.addNetworkRoute('patch', '', 'commission', ({ hosted, membership, readBody, user }) => {
    const changes = readBody('NetworkUpdate');
    checkTimezone(changes.timezone);
    if (changes.name) {
      checkPermission(membership, 'manage');
      recordActivity({ hosted, user }, 'networkRenamed', changes.name);
    }
    hosted.applyEdit({ kind: 'updateNetwork', changes });
    return hosted.getNetwork(membership.role);
  });
  table.addNetworkRoute('delete', '', 'manage', ({ hosted }) => {
    state.networks.delete(hosted.id);
    state.getMemberSockets(hosted).emit('networks', {});
  });

  table.addNetworkRoute('get', '/changes', 'control', ({ hosted, membership, request }) => {
    const { cursor = 0, limit = state.changePageSize } = request.query;
    return hosted.getChanges(membership.role, Number(cursor), Number(limit));
  });
  table.addNetworkRoute('get', '/keys', 'control', ({ hosted: { keys, records }, membership }) => ({
    keyVersion: records.network.keyVersion,
    generations: keys.generations,
    deviceKeys: pickBy(
      keys.deviceKeys,
      (_key, deviceId) => membership.role !== 'member' && deviceId in records.devices,
    ),
  }));
  table.addNetworkRoute('put', '/controllers/:controllerId/lease', 'control', (context) => {
    const { getParameter, hosted, readBody } = context;
    const lease = getNextLease(hosted, getParameter('controllerId'), readBody('LeaseRequest'));
    const { ivIndex } = lease;
    hosted.leases.set(getParameter('controllerId'), lease);
    if (ivIndex > hosted.records.network.ivIndex) hosted.updateNetwork({ ivIndex });
    return lease;
  });
  table.addNetworkRoute('post', '/address-blocks', 'commission', ({ hosted, readBody }) => {
    const { kind } = readBody('AddressBlockRequest');
    const start = hosted.nextAddresses[kind];
    hosted.nextAddresses[kind] += BLOCK_SIZES[kind];
    return { kind, start, end: hosted.nextAddresses[kind] };
  });
}
