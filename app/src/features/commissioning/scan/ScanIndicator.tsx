import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../../components';
import { useTheme } from '../../../theme';

const PERIOD_MS = 3000;
const RING_PHASES = [0, 1 / 3, 2 / 3];
/** The diameter of the center disc, as a fraction of the indicator's size. */
const CENTER_SCALE = 0.45;

function Ring({ progress, phase }: { progress: SharedValue<number>; phase: number }): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const expansion = (progress.get() + phase) % 1;
    return {
      opacity: 0.4 * (1 - expansion),
      transform: [{ scale: CENTER_SCALE + (1 - CENTER_SCALE) * expansion }],
    };
  });
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: 999, backgroundColor: colors.accent },
        animatedStyle,
      ]}
    />
  );
}

/** Rings that expand from a Bluetooth icon while the scan runs. */
export function ScanIndicator({ size }: { size: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const centerSize = size * CENTER_SCALE;

  useEffect(() => {
    if (isMotionReduced) return undefined;
    progress.set(withRepeat(withTiming(1, { duration: PERIOD_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [isMotionReduced, progress]);

  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className="items-center justify-center self-center"
    >
      {RING_PHASES.map((phase) => (
        <Ring key={phase} progress={progress} phase={phase} />
      ))}
      <View
        style={{ width: centerSize, height: centerSize }}
        className="items-center justify-center rounded-full bg-primary"
      >
        <Icon name="bluetooth" size={centerSize * 0.55} color="on-solid" />
      </View>
    </View>
  );
}
