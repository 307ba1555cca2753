import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '../../../components';

const LONG_PRESS_DURATION_MS = 200;
const DRAGGED_SCALE = 1.25;

interface DraggableSwatchProps {
  /** Receives the distance of the drag in points. */
  onDrop: (offsetX: number, offsetY: number) => void;
  children: ReactNode;
}

/** Follows the finger after a long press, so that a plain swipe still scrolls the form. */
export function DraggableSwatch({ onDrop, children }: DraggableSwatchProps): ReactElement {
  const offset = useSharedValue<{ x: number; y: number } | null>(null);
  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(() => {
      offset.set({ x: 0, y: 0 });
      scheduleOnRN(playSelectionHaptic);
    })
    .onUpdate(({ translationX, translationY }) => offset.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onDrop, translationX, translationY);
    })
    .onFinalize(() => offset.set(null));
  const dragStyle = useAnimatedStyle(() => {
    const dragOffset = offset.get();
    return {
      zIndex: dragOffset ? 1 : 0,
      transform: [
        { translateX: dragOffset?.x ?? 0 },
        { translateY: dragOffset?.y ?? 0 },
        { scale: dragOffset ? DRAGGED_SCALE : 1 },
      ],
    };
  });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
