import { ApiError } from '@eavelight/api';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;
const FAILED_REFRESH_INTERVAL_MS = 5_000;

function isTransientError(error: Error | null): boolean {
  return error instanceof ApiError && error.isTransient;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Socket events mark data as stale.
      staleTime: Infinity,
      networkMode: 'always',
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      // A failed refresh leaves stale data in view, and its socket event is not repeated.
      refetchInterval: ({ state }) =>
        state.data !== undefined && isTransientError(state.error) && FAILED_REFRESH_INTERVAL_MS,
    },
    // An offline save fails visibly instead of running later.
    mutations: { networkMode: 'always' },
  },
});

/**
 * Resolves once the mounted queries under `queryKey` hold data requested after this call. A running
 * request is awaited, not canceled, so that frequent events cannot starve a slow query.
 */
export async function refreshQueries(queryKey: QueryKey): Promise<void> {
  const invalidateQueries = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  if (queryClient.isFetching({ queryKey }) > 0) await invalidateQueries();
  await invalidateQueries();
}
