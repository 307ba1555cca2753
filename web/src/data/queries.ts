/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- queryOptions infers a tagged key type */
import {
  createEmptyRecords,
  type Network,
  type NetworkRecords,
  pullChanges,
  RecordsDraft,
} from '@eavelight/api';
import { compareNames, sortByName } from '@eavelight/core';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { create } from 'zustand';

import { applyStatusUpdate, EMPTY_STATUS } from './liveStatus';
import { api } from './session';

interface RecordSnapshot {
  records: NetworkRecords;
  cursor: string;
}

/** The progress of each network's first load, by network ID. */
export const useLoadedDeviceCounts = create<Record<string, number>>(() => ({}));

export const overviewQuery = queryOptions({
  queryKey: ['overview'],
  queryFn: async ({ signal }) => {
    const { networks } = await api.getOverview({ signal });
    return networks.sort((first, second) => compareNames(first.network.name, second.network.name));
  },
});

/** Each fetch after the first reads only the changes since the cached cursor. */
export function getRecordsQuery(network: Network) {
  return queryOptions({
    queryKey: ['records', network.id],
    structuralSharing: false,
    queryFn: async ({ client, queryKey, signal }): Promise<RecordSnapshot> => {
      const cached = client.getQueryData<RecordSnapshot>(queryKey);
      let draft = new RecordsDraft(cached?.records ?? createEmptyRecords(network));
      let loadedDeviceCount = 0;
      const cursor = await pullChanges(api, {
        networkId: network.id,
        cursor: cached?.cursor ?? null,
        signal,
        onReset: () => {
          draft = new RecordsDraft(createEmptyRecords(network));
        },
        onPage: (page) => {
          draft.applyPage(page);
          loadedDeviceCount += page.devices.length;
          if (!cached) useLoadedDeviceCounts.setState({ [network.id]: loadedDeviceCount });
        },
      });
      return { records: draft.records, cursor };
    },
  });
}

/** A network's groups and effects without its devices, for pages that span many networks. */
export function getCatalogQuery(networkId: string) {
  return queryOptions({
    queryKey: ['catalog', networkId],
    queryFn: async ({ signal }) => {
      const [{ groups, fanIds }, { effects }] = await Promise.all([
        api.listGroups(networkId, { signal }),
        api.listEffects(networkId, { signal }),
      ]);
      return { groups: sortByName(groups), effects: sortByName(effects), fanIds: new Set(fanIds) };
    },
  });
}

export function getStatusQuery(networkId: string) {
  return queryOptions({
    queryKey: ['status', networkId],
    queryFn: async ({ signal }) =>
      applyStatusUpdate(EMPTY_STATUS, await api.getStatus(networkId, { signal })),
  });
}

export function getActivityQuery(networkId: string) {
  return infiniteQueryOptions({
    queryKey: ['activity', networkId],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam, signal }) =>
      api.getActivity(networkId, { cursor: pageParam }, { signal }),
    getNextPageParam: ({ cursor }) => cursor,
  });
}
