import type { Network } from '@eavelight/api';

/** Whether the network's gateway is connected to both the server and the mesh. */
export function isGatewayReady({ gateway }: Pick<Network, 'gateway'>): boolean {
  return gateway !== null && gateway.isOnline && gateway.isMeshConnected;
}
