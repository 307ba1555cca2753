import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Longer than any drag, so that the blocking gesture never activates. */
const ACTIVATION_DISTANCE = 100_000;

/**
 * ActionSheet's pan gesture activates after 5 points even when `gestureEnabled` is false, which
 * cancels the touch of a native list or picker wheel. Within `children`, that gesture has to wait
 * for one that stays pending until the touch ends.
 */
export function SheetPanBlocker({ children }: PropsWithChildren): ReactElement {
  const { simultaneousHandlers: sheetGestureRefs } = useScrollHandlers();
  const blockingGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .blocksExternalGesture(...sheetGestureRefs);
  return (
    <GestureDetector gesture={blockingGesture} touchAction="auto" userSelect="auto">
      <View collapsable={false} className="shrink">
        {children}
      </View>
    </GestureDetector>
  );
}
