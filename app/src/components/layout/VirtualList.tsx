import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

const CONTENT_STYLE = { paddingHorizontal: 16 };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list, with a screen's side padding unless `contentContainerStyle` replaces it. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      // Anchoring to a visible row would scroll the list whenever a search changes its data.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
