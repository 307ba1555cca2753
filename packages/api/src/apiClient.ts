import { type AccountRoutes, createAccountRoutes } from './routes/accountRoutes';
import { createDeviceRoutes, type DeviceRoutes } from './routes/deviceRoutes';
import { createLightingRoutes, type LightingRoutes } from './routes/lightingRoutes';
import { createNetworkRoutes, type NetworkRoutes } from './routes/networkRoutes';
import { createRemoteRoutes, type RemoteRoutes } from './routes/remoteRoutes';
import { createSharingRoutes, type SharingRoutes } from './routes/sharingRoutes';
import { type ApiClientOptions, createRequestSender } from './sendRequest';

/** One method per route. Each resolves to the response body or rejects with an `ApiError`. */
export type ApiClient = AccountRoutes &
  NetworkRoutes &
  DeviceRoutes &
  LightingRoutes &
  SharingRoutes &
  RemoteRoutes;

export function createApiClient(options: ApiClientOptions): ApiClient {
  const send = createRequestSender(options);
  // Webhooks authenticate by their path, so their 401 says nothing about the session.
  const sendAnonymously = createRequestSender({ baseUrl: options.baseUrl, getToken: () => null });
  return {
    ...createAccountRoutes(send),
    ...createNetworkRoutes(send),
    ...createDeviceRoutes(send),
    ...createLightingRoutes(send),
    ...createSharingRoutes(send),
    ...createRemoteRoutes(send, sendAnonymously),
  };
}
