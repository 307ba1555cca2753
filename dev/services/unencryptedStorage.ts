import type { SecureStorage } from '@eavelight/app/src/services';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'dev-secure-storage.';

/** Stands in for the keychain, which a browser lacks. */
export const unencryptedStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};
