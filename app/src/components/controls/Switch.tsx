import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '../haptics';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Switch({
  label,
  isChecked,
  isDisabled = false,
  onChange,
}: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
      className={`h-11 justify-center active:opacity-70 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <View
        className={`w-[50px] rounded-full p-[3px] ${isChecked ? 'bg-success-solid' : 'bg-neutral-solid'}`}
      >
        <Animated.View style={[{ width: 24 }, thumbStyle]}>
          <View className="h-6 w-6 rounded-full bg-on-solid" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
