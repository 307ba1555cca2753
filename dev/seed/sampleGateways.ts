import { join } from 'node:path';

import type { ApiClient } from '@eavelight/api';

import { pairWithNetwork } from '../gateway/simulatedGateway';

export const GATEWAY_NAMES = { cabin: 'Cabin Gateway', district: 'District Gateway' };

export function getGatewayDirectory(stateDirectory: string, gatewayName: string): string {
  return join(stateDirectory, 'gateways', gatewayName);
}

export function pairSampleGateway(
  ownerApi: ApiClient,
  networkId: string,
  options: { serverUrl: string; name: string; stateDirectory: string },
): Promise<void> {
  const stateDirectory = getGatewayDirectory(options.stateDirectory, options.name);
  return pairWithNetwork(ownerApi, networkId, { ...options, stateDirectory });
}
