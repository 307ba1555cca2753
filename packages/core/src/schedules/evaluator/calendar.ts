import { getHolidayDays } from '../../holidays';
import {
  computeSunTimes,
  type EpochDay,
  getZoneRules,
  type NetworkLocation,
  type OptionalCoordinates,
  type SunTimes,
  type ZoneRules,
} from '../../location';
import { memoizeByKey } from '../../records/memoize';

/** The evaluator's inputs besides the schedules. Lights and the compiler supply their own. */
export interface ScheduleCalendar {
  zone: ZoneRules;
  getSunTimes: (day: EpochDay) => SunTimes;
  getHolidayDays: (code: string, firstDay: EpochDay, lastDay: EpochDay) => EpochDay[];
}

const MAX_CACHED_CALENDAR_COUNT = 32;
const calendarsByLocation = new Map<string, ScheduleCalendar>();

export function createScheduleCalendar(
  coordinates: OptionalCoordinates,
  zone: ZoneRules,
): ScheduleCalendar {
  const { latitude, longitude } = coordinates;
  return {
    zone,
    getSunTimes: memoizeByKey((day: EpochDay) =>
      computeSunTimes({ latitude, longitude }, zone, day),
    ),
    getHolidayDays,
  };
}

/** Equal locations share one calendar, and so its cached sun times. */
export function getScheduleCalendar(location: NetworkLocation): ScheduleCalendar {
  const key = `${location.latitude} ${location.longitude} ${location.timezone}`;
  let calendar = calendarsByLocation.get(key);
  if (!calendar) {
    if (calendarsByLocation.size >= MAX_CACHED_CALENDAR_COUNT) calendarsByLocation.clear();
    calendar = createScheduleCalendar(location, getZoneRules(location.timezone));
    calendarsByLocation.set(key, calendar);
  }
  return calendar;
}
