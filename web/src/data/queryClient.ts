import { ApiError } from '@eavelight/api';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Socket events mark data as stale.
      staleTime: Infinity,
      networkMode: 'always',
      retry: (retryCount, error) =>
        retryCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient,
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
