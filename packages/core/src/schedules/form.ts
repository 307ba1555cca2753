import type { NetworkRecords, ScheduleAction, ScheduleUpdate, ScheduleWrite } from '@eavelight/api';
import { z } from 'zod';

import { MAX_KELVIN, MIN_KELVIN, WHITE_KELVINS } from '../color';
import { findHoliday } from '../holidays';
import {
  createEpochDay,
  type EpochDay,
  hasCoordinates,
  type OptionalCoordinates,
} from '../location';
import { DEFAULT_LIGHT_STATE, LIMITS } from '../records';
import { resolveAction } from './actions';
import { ALL_WEEKDAYS, formatMonthDay, TIMING_FIELDS, usesSun } from './evaluator';

export const MAX_SUN_OFFSET_MINUTES = 180;
export const MAX_HOLIDAY_RANGE_DAYS = 45;
export const MIN_PRIORITY = 1;
export const MAX_PRIORITY = 9;
export const DEFAULT_PRIORITY = 5;

const LEAP_YEAR = 2028;
const EDITABLE_FIELDS = ['name', 'groupIds', 'action', 'enabled', ...TIMING_FIELDS] as const;

/** The messages of the form schema, which are translation keys. */
export type ScheduleFormError =
  | 'nameRequired'
  | 'nameTooLong'
  | 'groupRequired'
  | 'sceneRequired'
  | 'effectRequired'
  | 'weekdayRequired'
  | 'holidayRequired'
  | 'locationRequired'
  | 'invalidTime'
  | 'invalidDate'
  | 'outOfRange';

/** The date of "MM-DD" in `year`. The default is a leap year, so that a picker offers 02-29. */
export function parseMonthDay(monthDay: string, year = LEAP_YEAR): EpochDay {
  return createEpochDay(year, Number(monthDay.slice(0, 2)), Number(monthDay.slice(3)));
}

function createIntegerSchema(min: number, max: number): z.ZodNumber {
  return z.number('outOfRange').int('outOfRange').min(min, 'outOfRange').max(max, 'outOfRange');
}

const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalidTime');
const monthDaySchema = z
  .string()
  .refine(
    (text) => /^\d\d-\d\d$/.test(text) && formatMonthDay(parseMonthDay(text)) === text,
    'invalidDate',
  );
const channelSchema = createIntegerSchema(0, 255);

const fieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'nameRequired')
    .refine((name) => Array.from(name).length <= LIMITS.nameLength, 'nameTooLong'),
  groupIds: z.array(z.string()).min(1, 'groupRequired'),
  actionKind: z.enum(['scene', 'effect', 'color', 'white', 'off']),
  sceneId: z.string().nullable(),
  effectId: z.string().nullable(),
  color: z.object({ r: channelSchema, g: channelSchema, b: channelSchema }),
  kelvin: createIntegerSchema(MIN_KELVIN, MAX_KELVIN),
  brightness: createIntegerSchema(1, 100),
  fanSpeed: createIntegerSchema(1, 100),
  startKind: z.enum(['time', 'sunset', 'sunrise']),
  startTime: timeSchema,
  offsetMin: createIntegerSchema(-MAX_SUN_OFFSET_MINUTES, MAX_SUN_OFFSET_MINUTES),
  endKind: z.enum(['time', 'sunrise', 'none']),
  endTime: timeSchema,
  repeat: z.enum(['daily', 'seasonal', 'yearly', 'holiday']),
  weekdays: createIntegerSchema(0, ALL_WEEKDAYS),
  dateFrom: monthDaySchema,
  dateTo: monthDaySchema,
  holidayCode: z.string().nullable(),
  daysBefore: createIntegerSchema(0, MAX_HOLIDAY_RANGE_DAYS),
  daysAfter: createIntegerSchema(0, MAX_HOLIDAY_RANGE_DAYS),
  priority: createIntegerSchema(MIN_PRIORITY, MAX_PRIORITY),
  enabled: z.boolean(),
});

/** Keeps the values of hidden fields, so that switching a choice back loses nothing. */
export type ScheduleFormValues = z.infer<typeof fieldsSchema>;

export function createScheduleFormSchema(
  location: OptionalCoordinates,
): z.ZodType<ScheduleFormValues, ScheduleFormValues> {
  return fieldsSchema.superRefine((values, context) => {
    const addError = (field: keyof ScheduleFormValues, message: ScheduleFormError): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (values.actionKind === 'scene' && !values.sceneId) addError('sceneId', 'sceneRequired');
    if (values.actionKind === 'effect' && !values.effectId) addError('effectId', 'effectRequired');
    if (usesWeekdays(values) && values.weekdays === 0) addError('weekdays', 'weekdayRequired');
    if (values.repeat === 'holiday' && !findHoliday(values.holidayCode))
      addError('holidayCode', 'holidayRequired');
    if (usesSun(values) && !hasCoordinates(location)) {
      addError(values.startKind === 'time' ? 'endKind' : 'startKind', 'locationRequired');
    }
  });
}

export function usesWeekdays({ repeat }: Pick<ScheduleWrite, 'repeat'>): boolean {
  return repeat === 'daily' || repeat === 'seasonal';
}

/** Warm white until 23:00 every day, from sunset or, without coordinates, from 18:00. */
export function getDefaultScheduleFormValues(
  location: OptionalCoordinates,
  groupIds: readonly string[],
): ScheduleFormValues {
  const { r, g, b, brightness, fanSpeed } = DEFAULT_LIGHT_STATE;
  return {
    name: '',
    groupIds: [...groupIds],
    actionKind: 'white',
    sceneId: null,
    effectId: null,
    color: { r, g, b },
    kelvin: WHITE_KELVINS.warm,
    brightness,
    fanSpeed,
    startKind: hasCoordinates(location) ? 'sunset' : 'time',
    startTime: '18:00',
    offsetMin: 0,
    endKind: 'time',
    endTime: '23:00',
    repeat: 'daily',
    weekdays: ALL_WEEKDAYS,
    dateFrom: '11-15',
    dateTo: '01-10',
    holidayCode: null,
    daysBefore: 0,
    daysAfter: 0,
    priority: DEFAULT_PRIORITY,
    enabled: true,
  };
}

export function convertScheduleToFormValues(
  records: Pick<NetworkRecords, 'network' | 'scenes' | 'effects'>,
  schedule: ScheduleWrite,
): ScheduleFormValues {
  const defaults = getDefaultScheduleFormValues(records.network, schedule.groupIds);
  const { actionKind, scene, effect, state } = resolveAction(records, schedule.action);
  const { action: _action, ...fields } = getEditableFields(schedule);
  return {
    ...fields,
    actionKind,
    sceneId: scene?.id ?? null,
    effectId: effect?.id ?? null,
    color: { r: state.r, g: state.g, b: state.b },
    kelvin: state.kelvin,
    brightness: state.brightness,
    fanSpeed: state.fanSpeed,
    endKind: schedule.endKind === 'time' && schedule.endTime === null ? 'none' : schedule.endKind,
    endTime: schedule.endTime ?? defaults.endTime,
    dateFrom: schedule.dateFrom ?? defaults.dateFrom,
    dateTo: schedule.dateTo ?? defaults.dateTo,
  };
}

function getFormAction(values: ScheduleFormValues): ScheduleAction {
  const { actionKind, sceneId, color, kelvin, brightness, fanSpeed } = values;
  if (actionKind === 'scene' && sceneId) return { sceneId };
  const mode = actionKind === 'color' || actionKind === 'effect' ? actionKind : 'white';
  const effectId = mode === 'effect' ? values.effectId : null;
  return { on: actionKind !== 'off', brightness, mode, ...color, kelvin, effectId, fanSpeed };
}

/** Resets the fields that the chosen start, end and repeat do not use. */
export function convertFormValuesToSchedule(
  values: ScheduleFormValues,
  { id, createdAt }: Pick<ScheduleWrite, 'id' | 'createdAt'>,
): ScheduleWrite {
  const { groupIds, startKind, startTime, repeat, priority, enabled } = values;
  const isHoliday = repeat === 'holiday';
  return {
    id,
    createdAt,
    name: values.name.trim(),
    groupIds,
    action: getFormAction(values),
    startKind,
    startTime,
    offsetMin: startKind === 'time' ? 0 : values.offsetMin,
    endKind: values.endKind === 'sunrise' ? 'sunrise' : 'time',
    endTime: values.endKind === 'time' ? values.endTime : null,
    repeat,
    weekdays: usesWeekdays(values) ? values.weekdays : ALL_WEEKDAYS,
    dateFrom: repeat === 'seasonal' || repeat === 'yearly' ? values.dateFrom : null,
    dateTo: repeat === 'seasonal' ? values.dateTo : null,
    holidayCode: isHoliday ? values.holidayCode : null,
    daysBefore: isHoliday ? values.daysBefore : 0,
    daysAfter: isHoliday ? values.daysAfter : 0,
    priority,
    enabled,
  };
}

type EditableFields = Pick<ScheduleWrite, (typeof EDITABLE_FIELDS)[number]>;

/** Drops the identity and the fields that the server derives. */
export function getEditableFields(schedule: ScheduleWrite): EditableFields {
  return Object.fromEntries(
    EDITABLE_FIELDS.map((field) => [field, schedule[field]]),
  ) as EditableFields;
}

/** The fields of `edited` that differ from `original`, so that concurrent edits merge. */
export function getScheduleUpdate(original: ScheduleWrite, edited: ScheduleWrite): ScheduleUpdate {
  const orderedActionKeys = ['sceneId', ...Object.keys(DEFAULT_LIGHT_STATE)];
  const serializeValue = (value: unknown): string => JSON.stringify(value, orderedActionKeys);
  return Object.fromEntries(
    EDITABLE_FIELDS.filter(
      (field) => serializeValue(original[field]) !== serializeValue(edited[field]),
    ).map((field) => [field, edited[field]]),
  );
}
