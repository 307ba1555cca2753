import { differenceBy } from 'es-toolkit';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useSyncEngine } from '../../sync';

/** Erases the cached photos when the user signs out or loses a network that has one. */
export function PhotoCacheCleaner(): null {
  const { store } = useSyncEngine();
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.sessionStatus === 'loading' || state.networks === previousState.networks) return;
        const lostNetworks = differenceBy(previousState.networks, state.networks, ({ id }) => id);
        if (lostNetworks.some(({ photoVersion }) => photoVersion)) void Image.clearDiskCache();
      }),
    [store],
  );
  return null;
}
