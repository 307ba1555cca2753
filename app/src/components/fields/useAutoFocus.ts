import { type RefObject, useEffect } from 'react';
import { Platform, type TextInput } from 'react-native';

const ANDROID_FOCUS_DELAY_MS = 300;

/**
 * Returns the input's `autoFocus` prop. Android shows no keyboard for a window without focus, and a
 * sheet's window gains focus only after its content has mounted, so there the input is focused later.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, isEnabled: boolean): boolean {
  const isDelayed = isEnabled && Platform.OS === 'android';
  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isDelayed]);
  return isEnabled && !isDelayed;
}
