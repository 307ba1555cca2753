import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { useIsLargeText } from '../layout/useIsLargeText';
import { MAX_BAR_FONT_SCALE, Text } from '../Text';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

/** A small pill-shaped button, for filters and secondary actions. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const widthClass = useIsLargeText() ? 'max-w-72' : 'max-w-48';
  const color = isSelected ? 'on-solid' : 'foreground';
  const fillClass = isSelected ? 'border-primary bg-primary' : 'border-divider bg-inset';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 justify-center active:opacity-60 ${widthClass}`}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${fillClass}`}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="secondary"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}
