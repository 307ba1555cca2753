import { isDeepStrictEqual } from 'node:util';

import { type ApiClient, type ChangePage, pullChanges } from '@eavelight/api';

import type { StateStore } from '../state/stateStore';

/** Commits the server's changes and keys as one change, so that the two always match. */
export async function pullReplica(api: ApiClient, store: StateStore): Promise<void> {
  const { replica, pairing } = store.state;
  const { networkId } = pairing;
  const cursor = replica?.cursor ?? null;
  let isFullLoad = cursor === null;
  let pages: ChangePage[] = [];
  const nextCursor = await pullChanges(api, {
    networkId,
    cursor,
    onPage: (page) => void pages.push(page),
    onReset() {
      isFullLoad = true;
      pages = [];
    },
  });
  const network = pages.at(-1)?.network;
  const savedNetwork = replica?.records.network;
  if (!network || (nextCursor === cursor && isDeepStrictEqual(network, savedNetwork))) return;

  const hasCurrentKeys = !isFullLoad && network.keyVersion === replica?.keys.keyVersion;
  const keys = hasCurrentKeys ? null : await api.getKeys(networkId);
  await store.commitChange({ kind: 'applyPages', pages, keys, isFullLoad });
}
