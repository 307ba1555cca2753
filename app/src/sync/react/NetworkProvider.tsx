import { type Network, type NetworkRecords, type Permission, TABLE_NAMES } from '@eavelight/api';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import type { NetworkSync } from '../network/networkSync';
import type { NetworkState } from '../state';
import { useSyncEngine, useSyncState } from './SyncProvider';

const NetworkContext = createContext<NetworkSync | null>(null);

interface NetworkProviderProps {
  networkId: string;
  /** Rendered instead of `children` unless the network's status is `ready`. */
  fallback: ReactNode;
  children: ReactNode;
}

/** Keeps the network open while mounted. Returns null in the first render and when signed out. */
export function useOpenNetwork(networkId: string | null): NetworkSync | null {
  const engine = useSyncEngine();
  const userId = useSyncState((state) => state.user?.id);
  const [network, setNetwork] = useState<NetworkSync | null>(null);

  useLayoutEffect(() => {
    if (!networkId || !userId) return undefined;
    const openedNetwork = engine.openNetwork(networkId);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The effect owns the resource.
    setNetwork(openedNetwork);
    return () => {
      setNetwork(null);
      engine.closeNetwork(openedNetwork);
    };
  }, [engine, networkId, userId]);

  return network?.networkId === networkId ? network : null;
}

function NetworkContent({ fallback, children }: Omit<NetworkProviderProps, 'networkId'>) {
  return useNetworkState((state) => state.status === 'ready') ? children : fallback;
}

export function NetworkProvider({ networkId, ...content }: NetworkProviderProps): ReactNode {
  const engine = useSyncEngine();
  const network = useOpenNetwork(networkId);
  useEffect(() => engine.setLastNetworkId(networkId), [engine, networkId]);
  if (!network) return null;
  return (
    <NetworkContext value={network}>
      <NetworkContent {...content} />
    </NetworkContext>
  );
}

export function useNetworkSync(): NetworkSync {
  const network = useContext(NetworkContext);
  if (!network) throw new Error('useNetworkSync requires a NetworkProvider.');
  return network;
}

/**
 * Returns a function that replaces a selection with the previous one if they are shallowly equal.
 * Unlike `useShallow`, it compares a memoized list once instead of after every state change, and a
 * whole table only by identity. Either may have 32,000 entries.
 */
function createSelectionCache<Selected>(): (selected: Selected, state: NetworkState) => Selected {
  let last: { input: Selected; output: Selected } | null = null;
  return (input, { records }) => {
    if (last && last.input === input) return last.output;
    const isTable = TABLE_NAMES.some((tableName) => records?.[tableName] === input);
    last = { input, output: last && !isTable && shallow(last.output, input) ? last.output : input };
    return last.output;
  };
}

/** Renders again when the result of `selector` changes in a shallow comparison. */
export function useNetworkState<Selected>(selector: (state: NetworkState) => Selected): Selected {
  const [reuseSelection] = useState(createSelectionCache<Selected>);
  return useStore(useNetworkSync().store, (state) => reuseSelection(selector(state), state));
}

export function useRecords<Selected>(selector: (records: NetworkRecords) => Selected): Selected {
  return useNetworkState(({ records }) => {
    if (!records)
      throw new Error('useRecords is not available in the fallback of NetworkProvider.');
    return selector(records);
  });
}

export function useNetwork(): Network {
  return useRecords((records) => records.network);
}

export function usePermission(permission: Permission): boolean {
  return useRecords(({ network }) => network.permissions.includes(permission));
}
