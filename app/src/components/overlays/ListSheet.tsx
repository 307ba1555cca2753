import { filterByName } from '@eavelight/core';
import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { NoMatches, SEARCH_THRESHOLD, SearchField } from '../fields/SearchField';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

interface ListSheetProps<Item> extends Omit<SheetProps, 'children' | 'isScrollable'> {
  items: readonly Item[];
  searchLabel: string;
  renderItem: (item: Item) => ReactElement;
}

/** A sheet of rows. A long list is virtualized and searchable. */
export function ListSheet<Item extends { id: string; name: string }>({
  items,
  searchLabel,
  renderItem,
  ...sheetProps
}: ListSheetProps<Item>): ReactElement {
  const [query, setQuery] = useState('');
  if (items.length <= SEARCH_THRESHOLD) {
    return (
      <Sheet {...sheetProps}>
        <View>
          {items.map((item) => (
            <Fragment key={item.id}>{renderItem(item)}</Fragment>
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <FlashList
        data={filterByName(items, query)}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoMatches query={query} />}
      />
    </Sheet>
  );
}
