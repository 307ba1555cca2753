import {
  type AccessKey,
  deriveApplicationKey,
  deriveNetworkKey,
  hexToBytes,
  type NetworkKey,
} from '@eavelight/mesh';

import type { NodeConfiguration, StoredKey } from './deviceState';

/** Nodes that hold the same key share one derived object, so keys compare by identity. */
function cacheByHexKey<Key>(deriveKey: (key: Uint8Array) => Key): (hexKey: string) => Key {
  const cache = new Map<string, Key>();
  return (hexKey) => {
    const key = cache.get(hexKey) ?? deriveKey(hexToBytes(hexKey));
    cache.set(hexKey, key);
    return key;
  };
}

export const getNetworkKey = cacheByHexKey<NetworkKey>(deriveNetworkKey);
export const getApplicationKey = cacheByHexKey<AccessKey>(deriveApplicationKey);

export function listReceiveKeys(key: StoredKey | null): string[] {
  if (!key) return [];
  return key.updated === null ? [key.current] : [key.current, key.updated];
}

export function selectTransmitKey(key: StoredKey, keyRefreshPhase: number): string {
  return keyRefreshPhase === 2 ? (key.updated ?? key.current) : key.current;
}

/** Ends Key Refresh. */
export function revokeOldKeys(configuration: NodeConfiguration): void {
  for (const key of [configuration.netKey, configuration.appKey]) {
    if (!key) continue;
    key.current = key.updated ?? key.current;
    key.updated = null;
  }
  configuration.keyRefreshPhase = 0;
}
