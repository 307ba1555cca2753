import type { Device } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, IconButton, Text, useIsLargeText } from '../../components';
import { useLightCommands } from '../../control';

interface DeviceOrderRowProps {
  device: Device;
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
  onEnterPosition: () => void;
}

export function DeviceOrderRow({
  device: { id, name },
  index,
  isLast,
  onMove,
  onEnterPosition,
}: DeviceOrderRowProps): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'order' });
  const commands = useLightCommands();
  const widthClass = useIsLargeText() ? 'w-full' : 'flex-1';
  return (
    <Card isPadded={false} className="flex-row flex-wrap items-center justify-end py-1.5">
      <Pressable
        role="button"
        aria-label={t('enterPosition', { name, position: index + 1 })}
        onPress={onEnterPosition}
        className={`min-h-11 flex-row items-center gap-2.5 px-2.5 active:opacity-60 ${widthClass}`}
      >
        <View className="min-h-9 min-w-9 items-center justify-center rounded-tile bg-link-fill px-2">
          <Text weight="bold" color="link">
            {index + 1}
          </Text>
        </View>
        <Text weight="semibold" className="flex-1">
          {name}
        </Text>
      </Pressable>
      <IconButton
        icon="flash"
        color="link"
        label={t('blink', { name })}
        onPress={() => void commands.blink(id)}
      />
      <IconButton
        icon="arrow-up"
        label={t('moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(index + 1)}
      />
    </Card>
  );
}
