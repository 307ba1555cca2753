import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Keeps a form at the end of a scroll view, and its submit button, above the keyboard. */
export function useScrollToEndOnKeyboard(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
}
