import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const VARIANTS = {
  primary: { frameClass: 'border-outline bg-primary', color: 'on-solid' },
  secondary: { frameClass: 'border-outline', color: 'foreground' },
  danger: { frameClass: 'border-outline bg-danger-solid', color: 'on-solid' },
  link: { frameClass: 'border-transparent', color: 'link' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { frameClass, color } = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 px-3' : 'min-h-[52px] px-4';
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-card border-2 py-1.5 active:opacity-70 ${frameClass} ${sizeClass} ${opacityClass} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={isCompact ? 'body' : 'subheading'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
