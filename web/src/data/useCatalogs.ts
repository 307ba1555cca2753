import type { Effect, Group, Network, NetworkOverview } from '@eavelight/api';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getCatalogQuery, overviewQuery } from './queries';

const NO_NETWORKS: Network[] = [];
const EMPTY_CATALOG = { groups: [], effects: [], fanIds: new Set<string>() };

export interface Catalog {
  network: Network;
  groups: readonly Group[];
  effects: readonly Effect[];
  fanIds: ReadonlySet<string>;
}

interface CombinedResult<Data> {
  results: (Data | undefined)[];
  isPending: boolean;
  error: Error | null;
}

function selectNetworks(overviews: NetworkOverview[]): Network[] {
  return overviews.map(({ network }) => network);
}

export function useNetworks(): Network[] {
  return useQuery({ ...overviewQuery, select: selectNetworks }).data ?? NO_NETWORKS;
}

function combineResults<Data>(queries: UseQueryResult<Data>[]): CombinedResult<Data> {
  return {
    results: queries.map(({ data }) => data),
    isPending: queries.some(({ isPending }) => isPending),
    error: queries.find(({ isLoadingError }) => isLoadingError)?.error ?? null,
  };
}

/** The groups and effects of all the user's networks. A network's lists are empty until loaded. */
export function useCatalogs(): { catalogs: Catalog[]; isPending: boolean; error: Error | null } {
  const networks = useNetworks();
  const { results, isPending, error } = useQueries({
    queries: networks.map(({ id }) => getCatalogQuery(id)),
    combine: combineResults,
  });
  const catalogs = useMemo(
    () => networks.map((network, index) => ({ network, ...EMPTY_CATALOG, ...results[index] })),
    [networks, results],
  );
  return { catalogs, isPending, error };
}
