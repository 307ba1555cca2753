import type { Device } from '@eavelight/api';
import { type DeviceStatus, getDirectGroups } from '@eavelight/core';
import { STATUS_TONES } from '@eavelight/core/text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, StatusDot, Text } from '../../../components';
import { useRecords } from '../../../sync';
import { DeviceAvatar } from '../DeviceAvatar';
import { isOnlineStatus } from '../deviceStatus';

interface DeviceRowProps {
  device: Device;
  status: DeviceStatus;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (device: Device) => void;
  onLongPress: ((device: Device) => void) | undefined;
}

export const DeviceRow = memo(function DeviceRow({
  device,
  status,
  isSelected,
  onPress,
  onLongPress,
}: DeviceRowProps) {
  const { t } = useTranslation('devices');
  const groupNames = useRecords((records) =>
    getDirectGroups(records, device.id)
      .map(({ name }) => name)
      .join(', '),
  );
  const statusLabel = t(`statuses.${status}`);
  const isSelecting = isSelected !== undefined;
  const isDisabled = isSelecting && device.isRemovalPending;
  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(device)}
      onLongPress={onLongPress && !device.isRemovalPending ? () => onLongPress(device) : undefined}
      className={`flex-row items-center gap-3 py-2.5 active:opacity-60 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <DeviceAvatar
        kind={device.kind}
        isOnline={isOnlineStatus(status)}
        hasError={status === 'failed'}
      />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {device.name}
        </Text>
        <StatusDot
          tone={STATUS_TONES[status]}
          label={
            device.isRemovalPending
              ? statusLabel
              : `${statusLabel} · ${groupNames || t('ungrouped')}`
          }
        />
      </View>
      {isSelecting ? (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          size={26}
          color={isSelected ? 'accent' : 'muted'}
        />
      ) : (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Pressable>
  );
});
