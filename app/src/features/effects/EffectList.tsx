import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  Icon,
  type IconName,
  NoMatches,
  SearchField,
  Text,
  useTileColumnCount,
  VirtualList,
} from '../../components';
import { createEffectRows, type EffectRow } from './effectRows';
import { type EffectSelectionProps, EffectTiles } from './EffectTiles';
import { type ListedSection, useEffectSections } from './useEffectSections';

const SECTION_ICONS: Record<ListedSection['id'], IconName> = {
  favorites: 'heart',
  custom: 'color-palette',
  everyday: 'home',
  holidays: 'gift',
  seasons: 'leaf',
  celebrations: 'balloon',
  awareness: 'ribbon',
  gameDay: 'american-football',
};

function SectionHeading({
  row,
  onPress,
}: {
  row: EffectRow & { type: 'heading' };
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('effects');
  const title = t(`sections.${row.sectionId}`);
  const isExpanded = !row.isLast;
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 p-3 active:opacity-60"
    >
      <Icon name={SECTION_ICONS[row.sectionId]} />
      <Text variant="subheading" className="flex-1">
        {title}
      </Text>
      <Text variant="secondary" color="muted">
        {row.effectCount}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
    </Pressable>
  );
}

function CardSlice({ row, children }: { row: EffectRow; children: ReactNode }): ReactElement {
  const topClass = row.type === 'heading' ? 'rounded-t-card border-t-2' : 'px-3 pb-3';
  const bottomClass = row.isLast ? 'mb-3 rounded-b-card border-b-2' : '';
  return (
    <View>
      {/* Covers the seam that rounding can leave between two rows. */}
      {!row.isLast && (
        <View className="absolute inset-x-0 -bottom-px h-0.5 border-x-2 border-outline bg-surface" />
      )}
      <View className={`border-x-2 border-outline bg-surface ${topClass} ${bottomClass}`}>
        {children}
      </View>
    </View>
  );
}

interface EffectListProps
  extends
    EffectSelectionProps,
    Pick<FlashListProps<EffectRow>, 'contentContainerStyle' | 'onScroll'> {
  /** Shown above the search field, except during a search. */
  header?: ReactNode;
}

/** Every effect in searchable, collapsible sections. Rows of tiles are virtualized. */
export function EffectList({
  header,
  contentContainerStyle,
  onScroll,
  ...selectionProps
}: EffectListProps): ReactElement {
  const { t } = useTranslation('effects');
  const sections = useEffectSections();
  const listRef = useRef<FlashListRef<EffectRow>>(null);
  const [query, setQuery] = useState('');
  const [collapsedIds, setCollapsedIds] = useState<readonly string[]>([]);
  const columnCount = useTileColumnCount();
  const rows = useMemo(
    () => createEffectRows(sections, query, collapsedIds, columnCount),
    [sections, query, collapsedIds, columnCount],
  );

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setCollapsedIds([]);
    // A search hides `header`, which would move the field out of a scrolled list's view.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) => (
        <CardSlice row={row}>
          {row.type === 'heading' ? (
            <SectionHeading
              row={row}
              onPress={() => setCollapsedIds(xor(collapsedIds, [row.sectionId]))}
            />
          ) : (
            <EffectTiles effects={row.effects} {...selectionProps} />
          )}
        </CardSlice>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {header ? <View className={query === '' ? 'gap-3' : 'hidden'}>{header}</View> : null}
          <SearchField label={t('search')} value={query} onChangeText={changeQuery} />
        </View>
      }
      ListEmptyComponent={<NoMatches query={query} />}
      contentContainerStyle={contentContainerStyle}
      onScroll={onScroll}
    />
  );
}
