import type { ApiClient } from '@eavelight/api';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../services';
import { acquireSyncEngine, getSyncEngine } from '../acquireSyncEngine';
import type { SyncState } from '../state';
import type { SyncEngine } from '../syncEngine';

const SyncEngineContext = createContext<SyncEngine | null>(null);

/** Runs the engine while mounted. If storage cannot be read, the error goes to the error boundary. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const engine = getSyncEngine(services);
  const queryClient = useStore(engine.store, () => engine.queryClient);
  const [startError, setStartError] = useState<Error | null>(null);

  useEffect(() => {
    const { release } = acquireSyncEngine(services);
    engine.start().catch(setStartError);
    return () => void release();
  }, [engine, services]);

  if (startError) throw startError;
  return (
    <SyncEngineContext value={engine}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SyncEngineContext>
  );
}

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider.');
  return engine;
}

/** Renders again when the result of `selector` changes in a shallow comparison. */
export function useSyncState<Selected>(selector: (state: SyncState) => Selected): Selected {
  return useStore(useSyncEngine().store, useShallow(selector));
}

export function useApi(): ApiClient {
  return useSyncEngine().api;
}
