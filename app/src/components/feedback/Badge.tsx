import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Text } from '../Text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { fillClass, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1.5 ${fillClass}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function StatusDot({ label, tone = 'neutral' }: Omit<BadgeProps, 'icon'>): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${TONES[tone].dotClass}`} />
      <Text
        variant="secondary"
        color="muted"
        numberOfLines={isLargeText ? 2 : 1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
