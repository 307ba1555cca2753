import type {
  CommandRequest,
  CommandResult,
  GatewayCredentials,
  Integration,
  IntegrationKind,
  IntegrationToken,
  PairingCode,
} from '../generated/schema';
import { buildPath, type RequestOptions, type SendRequest } from '../sendRequest';

export interface RemoteRoutes {
  createPairingCode(networkId: string, options?: RequestOptions): Promise<PairingCode>;
  pairGateway(
    data: { code: string; name: string },
    options?: RequestOptions,
  ): Promise<GatewayCredentials>;
  unpairGateway(networkId: string, options?: RequestOptions): Promise<void>;
  sendCommand(
    networkId: string,
    data: CommandRequest,
    options?: RequestOptions,
  ): Promise<CommandResult>;
  listIntegrations(
    networkId: string,
    options?: RequestOptions,
  ): Promise<{ integrations: Integration[] }>;
  createIntegration(
    networkId: string,
    data: { id: string; kind: IntegrationKind },
    options?: RequestOptions,
  ): Promise<IntegrationToken>;
  updateIntegration(
    networkId: string,
    integrationId: string,
    data: { enabled: boolean },
    options?: RequestOptions,
  ): Promise<void>;
  replaceIntegrationToken(
    networkId: string,
    integrationId: string,
    options?: RequestOptions,
  ): Promise<IntegrationToken>;
  deleteIntegration(
    networkId: string,
    integrationId: string,
    options?: RequestOptions,
  ): Promise<void>;
  callIftttHook(
    token: string,
    data: { group: string; scene?: string; action?: string },
    options?: RequestOptions,
  ): Promise<CommandResult>;
  callVoiceHook(
    token: string,
    data: { phrase: string },
    options?: RequestOptions,
  ): Promise<CommandResult>;
}

export function createRemoteRoutes(send: SendRequest, sendAnonymously: SendRequest): RemoteRoutes {
  return {
    createPairingCode: (networkId, options) =>
      send('POST', buildPath`/networks/${networkId}/gateway/pairing-code`, options),
    pairGateway: (data, options) => send('POST', '/gateways/pair', { data, ...options }),
    unpairGateway: (networkId, options) =>
      send('DELETE', buildPath`/networks/${networkId}/gateway`, options),
    sendCommand: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/commands`, { data, ...options }),
    listIntegrations: (networkId, options) =>
      send('GET', buildPath`/networks/${networkId}/integrations`, options),
    createIntegration: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/integrations`, { data, ...options }),
    updateIntegration: (networkId, integrationId, data, options) =>
      send('PATCH', buildPath`/networks/${networkId}/integrations/${integrationId}`, {
        data,
        ...options,
      }),
    replaceIntegrationToken: (networkId, integrationId, options) =>
      send('POST', buildPath`/networks/${networkId}/integrations/${integrationId}/token`, options),
    deleteIntegration: (networkId, integrationId, options) =>
      send('DELETE', buildPath`/networks/${networkId}/integrations/${integrationId}`, options),
    callIftttHook: (token, data, options) =>
      sendAnonymously('POST', buildPath`/hooks/ifttt/${token}`, { data, ...options }),
    callVoiceHook: (token, data, options) =>
      sendAnonymously('POST', buildPath`/hooks/voice/${token}`, { data, ...options }),
  };
}
