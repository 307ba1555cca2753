import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android the cross-platform functions drive the vibrator and ignore the touch feedback setting.
function playHaptic(androidType: AndroidHaptics, playDefault: () => Promise<void>): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : playDefault());
}

export function playSelectionHaptic(): void {
  playHaptic(AndroidHaptics.Context_Click, selectionAsync);
}

export function playImpactHaptic(): void {
  playHaptic(AndroidHaptics.Virtual_Key, () => impactAsync(ImpactFeedbackStyle.Medium));
}
