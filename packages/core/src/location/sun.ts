import { millisecondsInMinute } from 'date-fns/constants';
import { getTimes } from 'suncalc';

import type { EpochDay } from './epochDay';
import { getLocalDay, getZoneRules, resolveLocalTime, type ZoneRules } from './zoneRules';

export const NOON_MINUTE = 12 * 60;

export interface OptionalCoordinates {
  latitude: number | null;
  longitude: number | null;
}

/** A `Network` is one. */
export interface NetworkLocation extends OptionalCoordinates {
  timezone: string;
}

/** Instants rounded to the minute; null in polar day and without coordinates. */
export interface SunTimes {
  sunrise: number | null;
  sunset: number | null;
}

export function hasCoordinates({ latitude, longitude }: OptionalCoordinates): boolean {
  return latitude !== null && longitude !== null;
}

function roundToMinute(date: Date | null): number | null {
  return date && Math.round(date.getTime() / millisecondsInMinute) * millisecondsInMinute;
}

/** The sunrise before and the sunset after the solar noon of `day`. In polar night both are that noon. */
export function computeSunTimes(
  { latitude, longitude }: OptionalCoordinates,
  zone: ZoneRules,
  day: EpochDay,
): SunTimes {
  if (latitude === null || longitude === null) return { sunrise: null, sunset: null };
  const times = getTimes(new Date(resolveLocalTime(zone, day, NOON_MINUTE)), latitude, longitude);
  return {
    sunrise: roundToMinute(times.alwaysDown ? times.solarNoon : times.sunrise),
    sunset: roundToMinute(times.alwaysDown ? times.solarNoon : times.sunset),
  };
}

export function getTodaySunTimes(location: NetworkLocation, time: number): SunTimes {
  const zone = getZoneRules(location.timezone);
  return computeSunTimes(location, zone, getLocalDay(zone, time));
}
