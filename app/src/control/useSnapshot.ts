import { useSyncExternalStore } from 'react';

interface Subscribable {
  subscribe: (listener: () => void) => () => void;
}

const subscribeToNothing: Subscribable['subscribe'] = () => () => undefined;

/** `useSyncExternalStore` for a source that may not exist yet. */
export function useSnapshot<Snapshot>(
  source: Subscribable | undefined,
  getSnapshot: () => Snapshot,
): Snapshot {
  return useSyncExternalStore(source?.subscribe ?? subscribeToNothing, getSnapshot);
}
