import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { playImpactHaptic } from '../haptics';
import { Icon } from '../Icon';

interface PowerButtonProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function PowerButton({
  label,
  isOn,
  isDisabled = false,
  onChange,
}: PowerButtonProps): ReactElement {
  const fillClass = isOn ? 'bg-success-solid' : 'bg-neutral-solid';
  const opacityClass = isDisabled ? 'opacity-50' : 'opacity-100';
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        playImpactHaptic();
        onChange(!isOn);
      }}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${fillClass} ${opacityClass}`}
    >
      <Icon name="power" size={22} color="on-solid" />
    </Pressable>
  );
}
