import { filterByName } from '@eavelight/core';
import { type ReactElement, useMemo, useState } from 'react';

import { NoMatches, SEARCH_THRESHOLD, SearchField } from './SearchField';

interface Search<Item> {
  matches: readonly Item[];
  isSearching: boolean;
  /** Null for a short list. It stays during a search, even if the list has become short. */
  searchField: ReactElement | null;
  /** The list's `ListEmptyComponent`. Null without a query. */
  noMatchesMessage: ReactElement | null;
}

/** Makes a long list searchable by name. */
export function useSearch<Item extends { name: string }>(
  items: readonly Item[],
  label: string,
): Search<Item> {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByName(items, query), [items, query]);
  const isSearching = query !== '';
  const hasField = isSearching || items.length > SEARCH_THRESHOLD;
  return {
    matches,
    isSearching,
    searchField: hasField ? (
      <SearchField label={label} value={query} onChangeText={setQuery} />
    ) : null,
    noMatchesMessage: isSearching ? <NoMatches query={query} /> : null,
  };
}
