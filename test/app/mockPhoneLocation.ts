import { getCalendars } from 'expo-localization';
import {
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** A phone in Denver. The test file must mock expo-location and expo-localization. */
export function mockPhoneLocation({
  isServiceEnabled = true,
  isPermissionGranted = true,
  hasPosition = true,
} = {}) {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone: 'America/Denver' }]);
  (hasServicesEnabledAsync as jest.Mock).mockResolvedValue(isServiceEnabled);
  (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: isPermissionGranted,
  });
  (getCurrentPositionAsync as jest.Mock).mockImplementation(() =>
    hasPosition
      ? Promise.resolve({ coords: { latitude: 39.73921, longitude: -104.99032 } })
      : Promise.reject(new Error('The current position is unavailable.')),
  );
}
