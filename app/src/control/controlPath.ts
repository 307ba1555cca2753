import type { Gateway } from '@eavelight/api';

export type ControlPath = 'local' | 'remote' | 'none';

export type RelayObstacle = 'noPath' | 'gatewayOffline' | 'gatewayOutOfRange';

/** Why commands cannot go through `gateway`, or null if they can. */
export function getRelayObstacle(gateway: Gateway | null, isOnline: boolean): RelayObstacle | null {
  if (!gateway || !isOnline) return 'noPath';
  if (!gateway.isOnline) return 'gatewayOffline';
  return gateway.isMeshConnected ? null : 'gatewayOutOfRange';
}

export function getControlPath(
  isInRange: boolean,
  gateway: Gateway | null,
  isOnline: boolean,
): ControlPath {
  if (isInRange) return 'local';
  return getRelayObstacle(gateway, isOnline) ? 'none' : 'remote';
}
