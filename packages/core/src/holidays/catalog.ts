import {
  createFixedRule,
  createNthWeekdayRule,
  createPrecedingWeekdayRule,
  createTableRule,
  type DateRule,
  getOrthodoxEaster,
  getWesternEaster,
} from './dateRules';
import {
  DIWALI_DATES,
  EID_AL_FITR_DATES,
  HANUKKAH_DATES,
  LUNAR_NEW_YEAR_DATES,
} from './lunarDates';

/** What "Holidays all year" proposes for a holiday. */
interface HolidayDefaults {
  daysBefore: number;
  daysAfter: number;
  endTime: string;
  isPreselected: boolean;
}

export interface Holiday extends HolidayDefaults {
  code: string;
  name: string;
  getDays: DateRule;
}

const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;
const MARDI_GRAS_DAYS_BEFORE_EASTER = 47;

function defineHoliday(
  code: string,
  name: string,
  getDays: DateRule,
  defaults: Partial<HolidayDefaults> = {},
): Holiday {
  return {
    code,
    name,
    getDays,
    daysBefore: 0,
    daysAfter: 0,
    endTime: '23:00',
    isPreselected: false,
    ...defaults,
  };
}

/** In approximate calendar order. */
export const HOLIDAYS: readonly Holiday[] = [
  defineHoliday('new_years_day', 'New Year’s Day', createFixedRule(1, 1)),
  defineHoliday('mlk_day', 'Martin Luther King Jr. Day', createNthWeekdayRule(1, MONDAY, 3)),
  defineHoliday('lunar_new_year', 'Lunar New Year', createTableRule(LUNAR_NEW_YEAR_DATES), {
    daysBefore: 1,
    daysAfter: 2,
  }),
  defineHoliday('valentines_day', 'Valentine’s Day', createFixedRule(2, 14), {
    daysBefore: 1,
    isPreselected: true,
  }),
  defineHoliday('presidents_day', 'Presidents’ Day', createNthWeekdayRule(2, MONDAY, 3)),
  defineHoliday(
    'mardi_gras',
    'Mardi Gras',
    (year) => [getWesternEaster(year) - MARDI_GRAS_DAYS_BEFORE_EASTER],
    { daysBefore: 3 },
  ),
  defineHoliday('eid_al_fitr', 'Eid al-Fitr', createTableRule(EID_AL_FITR_DATES), {
    daysBefore: 1,
    daysAfter: 2,
  }),
  defineHoliday('st_patricks_day', 'St. Patrick’s Day', createFixedRule(3, 17), {
    isPreselected: true,
  }),
  defineHoliday('easter', 'Easter', (year) => [getWesternEaster(year)], {
    daysBefore: 1,
    isPreselected: true,
  }),
  defineHoliday('orthodox_easter', 'Orthodox Easter', (year) => [getOrthodoxEaster(year)], {
    daysBefore: 1,
  }),
  defineHoliday('earth_day', 'Earth Day', createFixedRule(4, 22)),
  defineHoliday('cinco_de_mayo', 'Cinco de Mayo', createFixedRule(5, 5)),
  defineHoliday('mothers_day', 'Mother’s Day', createNthWeekdayRule(5, SUNDAY, 2)),
  defineHoliday('victoria_day', 'Victoria Day', createPrecedingWeekdayRule(5, 25, MONDAY), {
    daysBefore: 2,
  }),
  defineHoliday('memorial_day', 'Memorial Day', createPrecedingWeekdayRule(6, 1, MONDAY), {
    daysBefore: 2,
  }),
  defineHoliday('fathers_day', 'Father’s Day', createNthWeekdayRule(6, SUNDAY, 3)),
  defineHoliday('juneteenth', 'Juneteenth', createFixedRule(6, 19)),
  defineHoliday('canada_day', 'Canada Day', createFixedRule(7, 1), { daysBefore: 1 }),
  defineHoliday('independence_day', 'Independence Day', createFixedRule(7, 4), {
    daysBefore: 2,
    isPreselected: true,
  }),
  defineHoliday('labor_day', 'Labor Day', createNthWeekdayRule(9, MONDAY, 1), { daysBefore: 2 }),
  defineHoliday(
    'thanksgiving_canada',
    'Canadian Thanksgiving',
    createNthWeekdayRule(10, MONDAY, 2),
    { daysBefore: 2 },
  ),
  defineHoliday('halloween', 'Halloween', createFixedRule(10, 31), {
    daysBefore: 6,
    isPreselected: true,
  }),
  defineHoliday('diwali', 'Diwali', createTableRule(DIWALI_DATES), { daysBefore: 2, daysAfter: 2 }),
  defineHoliday('veterans_day', 'Veterans Day', createFixedRule(11, 11)),
  defineHoliday('thanksgiving', 'Thanksgiving', createNthWeekdayRule(11, THURSDAY, 4), {
    daysBefore: 1,
    daysAfter: 1,
    isPreselected: true,
  }),
  defineHoliday('hanukkah', 'Hanukkah', createTableRule(HANUKKAH_DATES), { daysAfter: 7 }),
  defineHoliday('christmas_eve', 'Christmas Eve', createFixedRule(12, 24)),
  defineHoliday('christmas', 'Christmas', createFixedRule(12, 25), {
    daysBefore: 24,
    daysAfter: 1,
    isPreselected: true,
  }),
  defineHoliday('kwanzaa', 'Kwanzaa', createFixedRule(12, 26), { daysAfter: 6 }),
  defineHoliday('new_years_eve', 'New Year’s Eve', createFixedRule(12, 31), {
    endTime: '01:00',
    isPreselected: true,
  }),
];
