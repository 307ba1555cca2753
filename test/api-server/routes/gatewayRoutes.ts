import { randomInt, randomUUID } from 'node:crypto';

import type {
  CommandResult,
  GatewayCredentials,
  PairingCode,
  PairingRequest,
} from '@eavelight/api';

import { RouteError } from '../errors';
import type { HostedNetwork } from '../hostedNetwork';
import { startKeyRefresh } from '../keyRefresh';
import type { RouteTable } from '../routeTable';
import type { ServerState } from '../serverState';
import { normalizeCode } from './memberRoutes';

const PAIRING_CODE_LENGTH = 8;
const PAIRING_CODE_LIFETIME_MS = 10 * 60 * 1_000;

/** Answers as the gateway would. A test sets its presence with `setGateway`. */
export function relayCommand({ records: { network } }: HostedNetwork): CommandResult {
  if (!network.gateway) throw new RouteError('no_gateway');
  if (!network.gateway.isOnline) throw new RouteError('gateway_offline');
  if (!network.gateway.isMeshConnected) throw new RouteError('gateway_out_of_range');
  return { summary: null };
}

function unpairGateway(state: ServerState, hosted: HostedNetwork): void {
  if (!hosted.records.network.gateway) return;
  state.setGateway(hosted, null);
  startKeyRefresh(hosted);
}

function pairGateway(state: ServerState, { code, name }: PairingRequest): GatewayCredentials {
  const hosted = [...state.networks.values()].find(
    ({ id }) => state.pairingsByNetworkId.get(id)?.code === normalizeCode(code),
  );
  if (!hosted) throw new RouteError('invalid_code');
  state.pairingsByNetworkId.delete(hosted.id);
  unpairGateway(state, hosted);
  const gatewayId = randomUUID();
  state.setGateway(hosted, {
    id: gatewayId,
    name,
    version: '',
    isOnline: false,
    isMeshConnected: false,
    lastSeenAt: null,
    createdAt: new Date().toISOString(),
  });
  return { gatewayId, networkId: hosted.id, token: randomUUID() };
}

export function addGatewayRoutes(table: RouteTable, state: ServerState): void {
  table.addNetworkRoute('post', '/gateway/pairing-code', 'manage', (context): PairingCode => {
    const code = Array.from({ length: PAIRING_CODE_LENGTH }, () => randomInt(2, 10)).join('');
    state.pairingsByNetworkId.set(context.hosted.id, { code, issuerId: context.user.id });
    return { code, expiresAt: new Date(Date.now() + PAIRING_CODE_LIFETIME_MS).toISOString() };
  });
  table.addPublicRoute('post', '/gateways/pair', ({ readBody }) =>
    pairGateway(state, readBody('PairingRequest')),
  );
  table.addNetworkRoute('delete', '/gateway', 'manage', ({ hosted }) =>
    unpairGateway(state, hosted),
  );
  table.addNetworkRoute('post', '/commands', 'control', ({ hosted, readBody }) => {
    const commandRequest = readBody('CommandRequest');
    const result = relayCommand(hosted);
    state.commands.push(commandRequest);
    return result;
  });
}
