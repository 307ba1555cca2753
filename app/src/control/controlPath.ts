import type { Gateway } from '@eavelight/api';

export type ControlPath = 'local' | 'remote' | 'none';

export type RelayUnavailableReason = 'noPath' | 'gatewayOffline' | 'gatewayOutOfRange';

/** Why commands cannot go through `gateway`, or null if they can. */
export function getRelayUnavailableReason(
  gateway: Gateway | null,
  isOnline: boolean,
): RelayUnavailableReason | null {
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
  return getRelayUnavailableReason(gateway, isOnline) ? 'none' : 'remote';
}
