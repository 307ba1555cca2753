import type { Coordinates } from '@eavelight/core';
import { round, withTimeout } from 'es-toolkit';
import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const POSITION_TIMEOUT_MS = 20_000;
/** About 100 m, which moves the sunset by less than a second. */
const DECIMAL_PLACE_COUNT = 3;

export type PositionError = 'permissionDenied' | 'servicesDisabled' | 'unavailable';

type PositionResult =
  { coordinates: Coordinates; error: null } | { coordinates: null; error: PositionError };

/** Requests the permission if needed. Never rejects. */
export async function getPhonePosition(): Promise<PositionResult> {
  try {
    if (!(await hasServicesEnabledAsync())) return { coordinates: null, error: 'servicesDisabled' };
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { coordinates: null, error: 'permissionDenied' };
    const { coords } = await withTimeout(
      () => getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      POSITION_TIMEOUT_MS,
    );
    const latitude = round(coords.latitude, DECIMAL_PLACE_COUNT);
    const longitude = round(coords.longitude, DECIMAL_PLACE_COUNT);
    return { coordinates: { latitude, longitude }, error: null };
  } catch {
    return { coordinates: null, error: 'unavailable' };
  }
}
