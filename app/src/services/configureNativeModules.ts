import NetInfo from '@react-native-community/netinfo';
import { Appearance } from 'react-native';

import { subscribeToThemePreference } from '../theme';

/** Call once, before the first NetInfo subscription, which `NetInfo.configure` would remove. */
export function configureNativeModules(): void {
  // On iOS the library would poll a Google host. The sync engine tracks its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // System dialogs, such as Android's pickers, follow the native color scheme.
  subscribeToThemePreference((preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  );
}
