import type { Device } from '@eavelight/api';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Divider,
  LIST_CONTENT_STYLE,
  StatusDot,
  Text,
  type Tone,
  useSearch,
  VirtualList,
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
  const namedRows = useMemo(() => rows.map((row) => ({ ...row, name: row.device.name })), [rows]);
  const { matches, isSearching, searchField, noMatchesMessage } = useSearch(
    namedRows,
    t('list.search'),
  );
  return (
    <VirtualList
      data={matches}
      keyExtractor={({ device }) => device.id}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          {!isSearching && header}
          {searchField}
        </View>
      }
      ListEmptyComponent={noMatchesMessage}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
