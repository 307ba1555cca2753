import type { Device } from '@eavelight/api';
import { filterByName } from '@eavelight/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Divider,
  LIST_CONTENT_STYLE,
  NoMatches,
  SEARCH_THRESHOLD,
  SearchField,
  StatusDot,
  Text,
  type Tone,
} from '../../components';
import { DeviceAvatar } from '../devices/DeviceAvatar';

export interface DeviceProgressRow {
  device: Device;
  label: string;
  tone: Tone;
}

function renderRow({ item: { device, label, tone } }: { item: DeviceProgressRow }): ReactElement {
  return (
    <View
      accessible
      aria-label={`${device.name}, ${label}`}
      className="flex-row items-center gap-3 px-1 py-2.5"
    >
      <DeviceAvatar kind={device.kind} isOnline={tone === 'success' || tone === 'info'} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {device.name}
        </Text>
        <StatusDot label={label} tone={tone} />
      </View>
    </View>
  );
}

/** The state of each device during an operation on the whole network. */
export function DeviceProgressList({
  header,
  rows,
}: {
  header: ReactElement;
  rows: readonly DeviceProgressRow[];
}): ReactElement {
  const { t } = useTranslation('devices');
  const [query, setQuery] = useState('');
  const isSearching = query !== '';
  const namedRows = useMemo(
    () => (isSearching ? rows.map((row) => ({ ...row, name: row.device.name })) : null),
    [rows, isSearching],
  );
  return (
    <FlashList
      data={namedRows ? filterByName(namedRows, query) : rows}
      keyExtractor={({ device }) => device.id}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          {header}
          {(rows.length > SEARCH_THRESHOLD || isSearching) && (
            <SearchField label={t('list.search')} value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={isSearching ? <NoMatches query={query} /> : null}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
