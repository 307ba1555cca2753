import type { ActivityEntry, ActivityPage } from '@eavelight/api';
import { describeActivityAction } from '@eavelight/core/text';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi, useNetworkSync } from '../../sync';

type ActivityPages = InfiniteData<ActivityPage>;
/** `name` is the entry's sentence. */
type SearchableEntry = ActivityEntry & { name: string };

function getQueryKey(networkId: string): string[] {
  return ['activity', networkId];
}

function flattenPages({ pages }: ActivityPages): SearchableEntry[] {
  return pages
    .flatMap(({ entries }) => entries)
    .map((entry) => ({ ...entry, name: `${entry.actorName} ${describeActivityAction(entry)}` }));
}

function keepFirstPage(data: ActivityPages | undefined): ActivityPages | undefined {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Only the first page outlives the screen, because cached pages are persisted and refetched. */
export function useActivity(): UseInfiniteQueryResult<SearchableEntry[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { networkId } = useNetworkSync();

  useEffect(
    () => () => void queryClient.setQueryData(getQueryKey(networkId), keepFirstPage),
    [queryClient, networkId],
  );

  return useInfiniteQuery({
    queryKey: getQueryKey(networkId),
    queryFn: ({ pageParam: cursor, signal }) => api.getActivity(networkId, { cursor }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.cursor,
    select: flattenPages,
  });
}
