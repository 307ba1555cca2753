import type { Device } from '@eavelight/api';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider, LIST_CONTENT_STYLE, StatusDot, Text, type Tone } from '../../components';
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
  return (
    <FlashList
      data={rows}
      keyExtractor={({ device }) => device.id}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<View className="pb-2">{header}</View>}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
