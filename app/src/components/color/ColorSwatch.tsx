import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

interface ColorSwatchProps {
  hexColor: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorSwatch({
  hexColor,
  label,
  isSelected,
  onPress,
}: ColorSwatchProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={`h-11 w-11 rounded-full border-2 p-0.5 active:opacity-70 ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <View
        className="flex-1 rounded-full border border-black/20"
        style={{ backgroundColor: hexColor }}
      />
    </Pressable>
  );
}
