import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '../../theme';
import { Icon, type IconName } from '../Icon';

export const FLOATING_SHADOW_STYLE = { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)' };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isOutlined = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const frameClass = isOutlined ? 'border-2 border-outline bg-surface' : '';
  const opacityClass = isDisabled ? 'opacity-30' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${frameClass} ${opacityClass}`}
    >
      <Icon name={icon} size={isOutlined ? 20 : 23} color={color} />
    </Pressable>
  );
}

export function FloatingAddButton({
  label,
  onPress,
}: Pick<IconButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={FLOATING_SHADOW_STYLE}
      className="h-[58px] w-[58px] items-center justify-center rounded-full border-2 border-outline bg-primary active:bg-accent"
    >
      <Icon name="add" size={28} color="on-solid" />
    </Pressable>
  );
}
