import type { ApiClient } from './apiClient';
import { isApiError } from './apiError';
import type { ChangePage } from './generated/schema';

interface PullOptions {
  networkId: string;
  /** The cursor of the last page that the caller persisted, or null for a first load. */
  cursor: string | null;
  /** Called for each page in order. Persist `page.cursor` only after the page's records. */
  onPage: (page: ChangePage) => void | Promise<void>;
  /** Discards the caller's records. Called before the feed restarts because `cursor` has expired. */
  onReset?: () => void | Promise<void>;
  signal?: AbortSignal;
}

/** Reads a network's change feed to its end and returns the final cursor. */
export async function pullChanges(
  api: Pick<ApiClient, 'getChanges'>,
  { networkId, cursor, onPage, onReset, signal }: PullOptions,
): Promise<string> {
  for (;;) {
    let page: ChangePage;
    try {
      page = await api.getChanges(networkId, { cursor }, { signal });
    } catch (error) {
      if (!isApiError(error, 'cursor_expired') || !onReset) throw error;
      await onReset();
      cursor = null;
      continue;
    }
    await onPage(page);
    if (!page.hasMore) return page.cursor;
    cursor = page.cursor;
  }
}
