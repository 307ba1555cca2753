import { randomBytes } from 'node:crypto';

import type { CommandResult, Integration, IntegrationToken, PairingCode } from '@eavelight/api';
import { getGroupScenes } from '@eavelight/core';
import { without } from 'es-toolkit';

import { RouteError } from '../errors';
import type { HostedNetwork } from '../hostedNetwork';
import { startKeyRefresh } from '../keyRefresh';
import type { NetworkContext, RouteTable } from '../routeTable';
import type { ServerState } from '../serverState';

const PAIRING_CODE = 'PAGE2345';
const PAIRING_CODE_LIFETIME_MS = 10 * 60 * 1_000;

/** Answers as the seeded gateway would. */
function relayCommand({ records: { network } }: HostedNetwork): CommandResult {
  if (!network.gateway) throw new RouteError('no_gateway');
  if (!network.gateway.isOnline) throw new RouteError('gateway_offline');
  if (!network.gateway.isMeshConnected) throw new RouteError('gateway_out_of_range');
  return { summary: null };
}

function issueToken(integration: Omit<Integration, 'tokenRef'>): IntegrationToken {
  const token = randomBytes(24).toString('base64url');
  return { integration: { ...integration, tokenRef: token.slice(-4) }, token };
}

function getIntegrationRow({ getParameter, hosted }: NetworkContext): IntegrationToken {
  const row = hosted.integrations.find(({ integration }) => integration.id === getParameter('id'));
  if (!row) throw new RouteError('not_found');
  return row;
}

function authenticateHook(
  state: ServerState,
  kind: Integration['kind'],
  token: string,
): HostedNetwork {
  for (const hosted of state.networks.values()) {
    const integration = hosted.integrations.find((row) => row.token === token)?.integration;
    if (!integration?.enabled || integration.kind !== kind) continue;
    integration.lastUsedAt = new Date().toISOString();
    return hosted;
  }
  throw new RouteError('unauthenticated');
}

function resolveName(records: { id: string; name: string }[], text: string): string {
  const [match, otherMatch] = records.filter(({ id, name }) =>
    [id, name.toLowerCase()].includes(text.trim().toLowerCase()),
  );
  if (!match) throw new RouteError('unknown_name');
  if (otherMatch) throw new RouteError('ambiguous_name');
  return match.id;
}

export function addRemoteRoutes(table: RouteTable, state: ServerState): void {
  table.addNetworkRoute('post', '/gateway/pairing-code', 'manage', (): PairingCode => ({
    code: PAIRING_CODE,
    expiresAt: new Date(Date.now() + PAIRING_CODE_LIFETIME_MS).toISOString(),
  }));
  table.addNetworkRoute('delete', '/gateway', 'manage', ({ hosted }) => {
    if (!hosted.records.network.gateway) return;
    state.setGateway(hosted, null);
    startKeyRefresh(hosted);
  });
  table.addNetworkRoute('post', '/commands', 'control', ({ hosted, readBody }) => {
    const commandRequest = readBody('CommandRequest');
    const result = relayCommand(hosted);
    state.commands.push(commandRequest);
    return result;
  });

  table.addNetworkRoute('get', '/integrations', 'manage', ({ hosted }) => ({
    integrations: hosted.integrations.map(({ integration }) => integration),
  }));
  table.addNetworkRoute('post', '/integrations', 'manage', ({ hosted, readBody }) => {
    const createdAt = new Date().toISOString();
    const row = issueToken({
      ...readBody('IntegrationCreate'),
      networkId: hosted.id,
      enabled: true,
      createdAt,
      lastUsedAt: null,
    });
    hosted.integrations.push(row);
    return row;
  });
  table.addNetworkRoute('patch', '/integrations/:id', 'manage', (context) => {
    getIntegrationRow(context).integration.enabled = context.readBody('IntegrationUpdate').enabled;
  });
  table.addNetworkRoute('post', '/integrations/:id/token', 'manage', (context) => {
    const row = getIntegrationRow(context);
    return Object.assign(row, issueToken(row.integration));
  });
  table.addNetworkRoute('delete', '/integrations/:id', 'manage', (context) => {
    context.hosted.integrations = without(context.hosted.integrations, getIntegrationRow(context));
  });

  table.addPublicRoute('post', '/hooks/ifttt/:token', ({ getParameter, readBody }) => {
    const hosted = authenticateHook(state, 'ifttt', getParameter('token'));
    const { group, scene } = readBody('IftttHookRequest');
    const groupId = resolveName(Object.values(hosted.records.groups), group);
    if (scene) resolveName(getGroupScenes(hosted.records.scenes, groupId), scene);
    return relayCommand(hosted);
  });
  table.addPublicRoute('post', '/hooks/voice/:token', ({ getParameter, readBody }) => {
    const hosted = authenticateHook(state, 'voice', getParameter('token'));
    readBody('VoiceHookRequest');
    return relayCommand(hosted);
  });
}
