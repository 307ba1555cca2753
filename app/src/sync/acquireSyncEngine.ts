import { memoizeByIdentity } from '@eavelight/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import type { PlatformServices } from '../services';
import type { Connectivity } from './dependencies';
import { SyncEngine } from './syncEngine';

interface SharedEngine {
  engine: SyncEngine;
  referenceCount: number;
}

/** Also reports a return to the foreground, because a suspended app misses socket events. */
const connectivity: Connectivity = {
  subscribe(listener) {
    let isConnected = true;
    let connection: string | null = null;
    const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
      // NetInfo also reports changes of signal strength, which need no sync.
      const previousConnection = connection;
      connection = `${state.type} ${state.isConnected} ${state.isInternetReachable}`;
      if (connection === previousConnection) return;
      isConnected = state.isConnected !== false;
      listener(isConnected);
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener(isConnected);
    });
    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  },
};

const getSharedEngine = memoizeByIdentity(
  ({ apiUrl, secureStorage }: PlatformServices): SharedEngine => ({
    engine: new SyncEngine({
      apiUrl,
      storage: AsyncStorage,
      secureStorage,
      connectivity,
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
      createId: randomUUID,
      onError: (error) => console.error(error),
    }),
    referenceCount: 0,
  }),
);

export function getSyncEngine(services: PlatformServices): SyncEngine {
  return getSharedEngine(services).engine;
}

/**
 * The background task may run in the JavaScript runtime of the mounted app, so both use the one
 * engine of `services`. The last `release` stops it.
 */
export function acquireSyncEngine(services: PlatformServices): {
  engine: SyncEngine;
  release: () => Promise<void>;
} {
  const shared = getSharedEngine(services);
  shared.referenceCount += 1;
  return {
    engine: shared.engine,
    async release() {
      shared.referenceCount -= 1;
      if (shared.referenceCount === 0) await shared.engine.stop();
    },
  };
}
