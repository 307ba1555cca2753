import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettingsPage } from './platformServices';

const ANDROID_INTENT_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function openSystemSettings(page: SystemSettingsPage): Promise<void> {
  return Platform.OS === 'android' && page !== 'app'
    ? sendIntent(ANDROID_INTENT_ACTIONS[page])
    : openSettings();
}
