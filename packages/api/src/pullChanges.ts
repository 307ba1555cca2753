import type { ApiClient } from './apiClient';
import type { ChangePage } from './generated/schema';

interface PullOptions {
  networkId: string;
  /** The cursor of the last page that the caller persisted, or null for a first load. */
  cursor: string | null;
  /** Called for each page in order. Persist `page.cursor` only after the page's records. */
  onPage: (page: ChangePage) => void | Promise<void>;
  signal?: AbortSignal;
}

/** Reads a network's change feed to its end and returns the final cursor. */
export async function pullChanges(
  api: Pick<ApiClient, 'getChanges'>,
  { networkId, cursor, onPage, signal }: PullOptions,
): Promise<string> {
  for (;;) {
    const page = await api.getChanges(networkId, { cursor }, { signal });
    await onPage(page);
    if (!page.hasMore) return page.cursor;
    cursor = page.cursor;
  }
}
