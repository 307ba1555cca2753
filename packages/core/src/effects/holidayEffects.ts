import type { Effect } from '@eavelight/api';
import { findEffect } from './builtInEffects';

export const EFFECT_IDS_BY_HOLIDAY: Readonly<Record<string, string>> = {
  canada_day: 'builtin-maple-leaf',
  christmas: 'builtin-evergreen',
  christmas_eve: 'builtin-silent-night',
  cinco_de_mayo: 'builtin-fiesta',
  diwali: 'builtin-diya-glow',
  earth_day: 'builtin-blue-planet',
  easter: 'builtin-easter-eggs',
  eid_al_fitr: 'builtin-crescent-moon',
  fathers_day: 'builtin-blue-plaid',
  halloween: 'builtin-haunted',
  hanukkah: 'builtin-festival-of-lights',
  independence_day: 'builtin-fireworks',
  juneteenth: 'builtin-freedom-day',
  kwanzaa: 'builtin-kinara',
  labor_day: 'builtin-parade',
  lunar_new_year: 'builtin-red-lanterns',
  mardi_gras: 'builtin-mardi-gras',
  memorial_day: 'builtin-old-glory',
  mlk_day: 'builtin-the-dream',
  mothers_day: 'builtin-bouquet',
  new_years_day: 'builtin-first-dawn',
  new_years_eve: 'builtin-midnight-countdown',
  orthodox_easter: 'builtin-paschal-candle',
  presidents_day: 'builtin-stars-and-stripes',
  st_patricks_day: 'builtin-shamrock',
  thanksgiving: 'builtin-harvest',
  thanksgiving_canada: 'builtin-falling-leaves',
  valentines_day: 'builtin-sweetheart',
  veterans_day: 'builtin-salute',
  victoria_day: 'builtin-royal-jubilee',
};

/** The built-in effect designed for `holidayCode`, or null for an unknown code. */
export function getHolidayEffect(holidayCode: string): Effect | null {
  return findEffect(EFFECT_IDS_BY_HOLIDAY[holidayCode] ?? null, {});
}
