import { isDeepStrictEqual } from 'node:util';

import { type ApiClient, type ChangePage, pullChanges } from '@eavelight/api';

import type { StateStore } from '../state/stateStore';

/** Commits the server's changes and keys as one change, so that the two always match. */
export async function pullReplica(
  api: ApiClient,
  store: StateStore,
  cursor = store.state.replica?.cursor ?? null,
): Promise<void> {
  const { replica, pairing } = store.state;
  const { networkId } = pairing;
  const pages: ChangePage[] = [];
  const onPage = (page: ChangePage): void => void pages.push(page);
  const nextCursor = await pullChanges(api, { networkId, cursor, onPage });
  const network = pages.at(-1)?.network;
  const savedNetwork = replica?.records.network;
  if (!network || (nextCursor === cursor && isDeepStrictEqual(network, savedNetwork))) return;

  const isFullLoad = cursor === null;
  // A revision decreases when the server is restored from a backup, which invalidates the cursor.
  if (!isFullLoad && savedNetwork && network.revision < savedNetwork.revision) {
    return pullReplica(api, store, null);
  }
  const hasCurrentKeys = !isFullLoad && network.keyVersion === replica?.keys.keyVersion;
  const keys = hasCurrentKeys ? null : await api.getKeys(networkId);
  await store.commitChange({ kind: 'applyPages', pages, keys, isFullLoad });
}
