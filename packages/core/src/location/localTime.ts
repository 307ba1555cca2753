import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

import type { EpochDay } from './epochDay';
import { getLocalDay, getZoneRules } from './zoneRules';

/** The date in `timezone` at `time`. */
export function getToday(timezone: string, time: number): EpochDay {
  return getLocalDay(getZoneRules(timezone), time);
}

/** Formats an instant in `timezone` with a date-fns `pattern`. */
export function formatInTimezone(time: number, timezone: string, pattern: string): string {
  return format(new TZDate(time, timezone), pattern);
}
