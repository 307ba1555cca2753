import type { Integration } from '@eavelight/api';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';

import { useApi, useNetworkSync, usePermission } from '../../sync';

function getQueryKey(networkId: string): string[] {
  return ['integrations', networkId];
}

export function useIntegrations(): UseQueryResult<Integration[]> {
  const api = useApi();
  const { networkId } = useNetworkSync();
  return useQuery({
    queryKey: getQueryKey(networkId),
    queryFn: async ({ signal }) => (await api.listIntegrations(networkId, { signal })).integrations,
    enabled: usePermission('manage'),
  });
}

/**
 * Returns a function that applies an acknowledged write to the cache. A null `integration` is a
 * deletion. The cache is persisted, so it must never hold a token.
 */
export function useCacheIntegration(): (
  integrationId: string,
  integration: Integration | null,
) => void {
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(useNetworkSync().networkId);
  return (integrationId, integration) => {
    queryClient.setQueryData<Integration[]>(queryKey, (integrations = []) => {
      const others = integrations.filter(({ id }) => id !== integrationId);
      return integration ? sortBy([...others, integration], ['createdAt']) : others;
    });
    void queryClient.invalidateQueries({ queryKey });
  };
}

export function useRefetchIntegrations(): () => void {
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(useNetworkSync().networkId);
  return () => void queryClient.invalidateQueries({ queryKey });
}
