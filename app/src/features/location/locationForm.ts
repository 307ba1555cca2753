import {
  type CoordinateAxis,
  formatInTimezone,
  getTodaySunTimes,
  hasCoordinates,
  type NetworkLocation,
  parseCoordinateFields,
} from '@eavelight/core';

import { i18n } from '../../i18n';

const COORDINATE_EXAMPLES = { latitude: '39.74', longitude: '-104.99' };

/** Solar noon is within these wall-clock hours everywhere; western China is the latest. */
const SOLAR_NOON_HOURS = { earliest: 10, latest: 15 };

export interface LocationFormValues {
  latitude: string;
  longitude: string;
  timezone: string;
}

export function convertLocationToFormValues(location: NetworkLocation): LocationFormValues {
  return {
    latitude: location.latitude?.toString() ?? '',
    longitude: location.longitude?.toString() ?? '',
    timezone: location.timezone,
  };
}

/** The coordinates are null unless both fields are valid. */
export function convertFormValuesToLocation(values: LocationFormValues): NetworkLocation {
  const { value } = parseCoordinateFields(values.latitude, values.longitude);
  return { latitude: null, longitude: null, ...value, timezone: values.timezone };
}

/** Both fields can stay empty only while `savedLocation` has no coordinates. */
export function getCoordinateError(
  values: LocationFormValues,
  axis: CoordinateAxis,
  savedLocation: NetworkLocation,
): string | undefined {
  const isEmpty = `${values.latitude}${values.longitude}`.trim() === '';
  const error = parseCoordinateFields(values.latitude, values.longitude).errors[axis];
  if (!error || (isEmpty && !hasCoordinates(savedLocation))) return undefined;
  return i18n.t(`location:coordinateErrors.${error}`, { example: COORDINATE_EXAMPLES[axis] });
}

/** True when the longitude is far from the time zone, as after a forgotten minus sign. */
export function hasTimezoneMismatch(location: NetworkLocation, now: number): boolean {
  const { sunrise, sunset } = getTodaySunTimes(location, now);
  if (sunrise === null || sunset === null) return false;
  const solarNoonHour = Number(formatInTimezone((sunrise + sunset) / 2, location.timezone, 'H'));
  return solarNoonHour < SOLAR_NOON_HOURS.earliest || solarNoonHour > SOLAR_NOON_HOURS.latest;
}
