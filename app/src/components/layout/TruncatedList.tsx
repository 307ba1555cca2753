import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { SEARCH_THRESHOLD } from '../fields/SearchField';
import { ListSheet } from '../overlays/ListSheet';
import { useSheet } from '../overlays/useSheet';

interface TruncatedListProps<Item> {
  title: string;
  searchLabel: string;
  items: readonly Item[];
  renderItem: (item: Item, onPress: () => void) => ReactElement;
  onSelect?: (item: Item) => void;
}

/** The first rows of `items`, and for a long list a button that opens all of them in a sheet. */
export function TruncatedList<Item extends { id: string; name: string }>({
  renderItem,
  onSelect,
  ...listProps
}: TruncatedListProps<Item>): ReactElement {
  const { t } = useTranslation('components');
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const { items } = listProps;
  return (
    <>
      {items.slice(0, SEARCH_THRESHOLD).map((item) => (
        <Fragment key={item.id}>{renderItem(item, () => onSelect?.(item))}</Fragment>
      ))}
      {items.length > SEARCH_THRESHOLD && (
        <>
          <Button
            variant="link"
            label={t('showAll', { count: items.length })}
            onPress={openSheet}
          />
          <ListSheet
            {...sheetProps}
            {...listProps}
            renderItem={(item) => renderItem(item, () => closeSheet(() => onSelect?.(item)))}
          />
        </>
      )}
    </>
  );
}
