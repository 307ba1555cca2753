import { Deferred, type BluetoothState } from '@eavelight/mesh';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { hasServicesEnabledAsync } from 'expo-location';
import { PermissionsAndroid } from 'react-native';
import { type BleManager, State } from 'react-native-ble-plx';

const ANDROID_12_API_LEVEL = 31;
const IOS_PROMPT_STORAGE_KEY = 'bluetooth.wasPermissionRequested';

/** The conditions that an operating system puts on using Bluetooth. */
export interface BluetoothPermissions {
  /** The state that prevents using the manager, or null. Never shows a prompt. */
  getBlockingState(): Promise<BluetoothState | null>;
  /** Resolves when the user has answered. */
  requestPermission(): Promise<void>;
}

/** Before Android 12, scanning needs the location permission and location services. */
export function createAndroidPermissions(apiLevel: number): BluetoothPermissions {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const needsLocation = apiLevel < ANDROID_12_API_LEVEL;
  const permissions = needsLocation ? [ACCESS_FINE_LOCATION] : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  // Only a request reveals that Android has stopped showing the prompt.
  let canShowPrompt = true;

  return {
    async getBlockingState() {
      const grants = await Promise.all(
        permissions.map((permission) => PermissionsAndroid.check(permission)),
      );
      if (grants.includes(false)) return canShowPrompt ? 'permissionRequired' : 'permissionDenied';
      return needsLocation && !(await hasServicesEnabledAsync()) ? 'locationOff' : null;
    },
    async requestPermission() {
      const results = await PermissionsAndroid.requestMultiple(permissions);
      canShowPrompt = !Object.values(results).includes(PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN);
    },
  };
}

/**
 * On iOS, creating the manager shows the prompt, and the library has no other way to read the
 * authorization. A stored flag therefore records whether the manager can be created silently.
 */
export function createIosPermissions(getManager: () => BleManager): BluetoothPermissions {
  return {
    async getBlockingState() {
      return (await AsyncStorage.getItem(IOS_PROMPT_STORAGE_KEY)) ? null : 'permissionRequired';
    },
    async requestPermission() {
      await AsyncStorage.setItem(IOS_PROMPT_STORAGE_KEY, 'true');
      const answer = new Deferred<void>();
      const subscription = getManager().onStateChange((state) => {
        if (state !== State.Unknown) answer.resolve();
      }, true);
      await answer.promise;
      subscription.remove();
    },
  };
}
