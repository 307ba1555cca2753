import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Icon, type IconName } from '../Icon';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Text } from '../Text';
import { type Tone, TONES } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { fillClass, color } = TONES[tone];
  const isLargeText = useIsLargeText();
  const actionButton = action && (
    <Pressable
      role="button"
      onPress={() => action.onPress()}
      className={`min-h-11 min-w-11 justify-center active:opacity-60 ${isLargeText ? '-mt-2 mb-1' : 'max-w-[40%]'}`}
    >
      <Text
        variant="secondary"
        weight="bold"
        color={color}
        className={isLargeText ? 'underline' : 'text-right'}
      >
        {action.label}
      </Text>
    </Pressable>
  );
  return (
    <View className={`min-h-11 flex-row items-center gap-2.5 rounded-card px-3 ${fillClass}`}>
      {!isLargeText && <Icon name={icon} color={color} />}
      <View className="flex-1">
        <Text aria-live="polite" variant="secondary" color={color} className="py-2.5">
          {message}
        </Text>
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
      {onDismiss && (
        <View className="-mx-3">
          <IconButton icon="close" color={color} label={t('dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
