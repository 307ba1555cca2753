import { randomBytes } from 'node:crypto';

import type { Integration, IntegrationToken } from '@eavelight/api';
import { getGroupScenes } from '@eavelight/core';
import { without } from 'es-toolkit';

import { createFieldError, RouteError } from '../errors';
import type { HostedNetwork } from '../hostedNetwork';
import { foldName } from '../names';
import type { NetworkContext, RouteTable } from '../routeTable';
import type { ServerState } from '../serverState';
import { relayCommand } from './gatewayRoutes';

function issueToken(
  state: ServerState,
  issuerId: string,
  integration: Omit<Integration, 'tokenRef'>,
): IntegrationToken {
  const token = randomBytes(24).toString('base64url');
  state.issuerIdsByHookToken.set(token, issuerId);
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

function resolveName<Named extends { id: string; name: string }>(
  records: Named[],
  text: string,
): Named {
  const [match, otherMatch] = records.filter(({ id, name }) =>
    [id, foldName(name)].includes(foldName(text)),
  );
  if (!match) throw new RouteError('unknown_name');
  if (otherMatch) throw new RouteError('ambiguous_name');
  return match;
}

export function addIntegrationRoutes(table: RouteTable, state: ServerState): void {
  table.addNetworkRoute('get', '/integrations', 'manage', ({ hosted }) => ({
    integrations: hosted.integrations.map(({ integration }) => integration),
  }));
  table.addNetworkRoute('post', '/integrations', 'manage', ({ hosted, readBody, user }) => {
    const createdAt = new Date().toISOString();
    const row = issueToken(state, user.id, {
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
    return Object.assign(row, issueToken(state, context.user.id, row.integration));
  });
  table.addNetworkRoute('delete', '/integrations/:id', 'manage', (context) => {
    context.hosted.integrations = without(context.hosted.integrations, getIntegrationRow(context));
  });

  table.addPublicRoute('post', '/hooks/ifttt/:token', ({ getParameter, readBody }) => {
    const hosted = authenticateHook(state, 'ifttt', getParameter('token'));
    const body = readBody('IftttHookRequest');
    const group = resolveName(Object.values(hosted.records.groups), body.group);
    if (!body.scene === !body.action) {
      throw createFieldError('scene', 'exactly one of scene and action is required');
    }
    const scenes = getGroupScenes(hosted.records.scenes, group.id);
    const label = body.scene ? resolveName(scenes, body.scene).name : body.action;
    return { summary: relayCommand(hosted).summary ?? `${group.name}: ${label}` };
  });
  table.addPublicRoute('post', '/hooks/voice/:token', ({ getParameter, readBody }) => {
    const hosted = authenticateHook(state, 'voice', getParameter('token'));
    readBody('VoiceHookRequest');
    return relayCommand(hosted);
  });
}
