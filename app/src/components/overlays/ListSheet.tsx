import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { SEARCH_THRESHOLD } from '../fields/SearchField';
import { useSearch } from '../fields/useSearch';
import { VirtualList } from '../layout/VirtualList';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

interface ListItem {
  id: string;
  name: string;
}

interface ListProps<Item> {
  items: readonly Item[];
  searchLabel: string;
  renderItem: (item: Item) => ReactElement;
}

/** Unmounts with the sheet's content, so the sheet always opens without a query. */
function SearchableList<Item extends ListItem>({
  items,
  searchLabel,
  renderItem,
}: ListProps<Item>): ReactElement {
  const { matches, searchField, noMatchesMessage } = useSearch(items, searchLabel);
  return (
    <>
      {searchField}
      <VirtualList
        data={matches}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={noMatchesMessage}
        contentContainerStyle={{ paddingHorizontal: 0 }}
      />
    </>
  );
}

/** A sheet of rows. A long list is virtualized and searchable. */
export function ListSheet<Item extends ListItem>({
  items,
  searchLabel,
  renderItem,
  ...sheetProps
}: ListProps<Item> & Omit<SheetProps, 'children' | 'isScrollable'>): ReactElement {
  const isLong = items.length > SEARCH_THRESHOLD;
  return (
    <Sheet {...sheetProps} isScrollable={!isLong}>
      {isLong ? (
        <SearchableList items={items} searchLabel={searchLabel} renderItem={renderItem} />
      ) : (
        <View>
          {items.map((item) => (
            <Fragment key={item.id}>{renderItem(item)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}
