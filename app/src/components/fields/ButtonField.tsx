import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface FieldValueProps {
  label: string;
  value: string;
  icon?: IconName;
}

export function FieldValue({ label, value, icon = 'chevron-down' }: FieldValueProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="min-h-[50px] flex-row items-center gap-1 px-3 py-1.5">
      <View className="flex-1 gap-0.5">
        <Text variant="caption" weight="medium" color="muted" numberOfLines={1}>
          {label}
        </Text>
        <Text weight="semibold" numberOfLines={Math.ceil(fontScale)}>
          {value}
        </Text>
      </View>
      <Icon name={icon} size={18} color="muted" />
    </View>
  );
}

/** A field that shows a value and opens its editor when pressed. */
export function ButtonField({
  label,
  value,
  icon,
  onPress,
  ...frameProps
}: FieldProps & FieldValueProps & { onPress: () => void }): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        className="active:opacity-60"
      >
        <FieldValue label={label} value={value} icon={icon} />
      </Pressable>
    </FieldFrame>
  );
}
