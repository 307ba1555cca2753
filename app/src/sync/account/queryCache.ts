import { ApiError } from '@eavelight/api';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../dependencies';

/** The result of a mutation may hold a token that is shown once. */
const MUTATION_RETENTION_MS = 1_000;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && (error.status ?? 0) >= 500;
}

/** Offline requests fail instead of pausing, and cached results stay for offline use. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, networkMode: 'always', retry: shouldRetryQuery },
      mutations: { gcTime: MUTATION_RETENTION_MS, networkMode: 'always' },
    },
  });
}

/** Restores the queries of `queryClient`, and saves each change until `signal` aborts. */
export function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  signal: AbortSignal,
): Promise<void> {
  const persister = createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: (key) => storage.getItem(key),
      // Saving is throttled, so a save can be due after sign-out has cleared the cache.
      setItem: (key, value) => (signal.aborted ? undefined : storage.setItem(key, value)),
      removeItem: (key) => storage.removeItem(key),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    // By default a query whose refetch failed is not saved, which would empty the cache offline.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    queryClient.clear();
  });
  return restoration;
}
