import {
  buildLightState,
  buildRecords,
  buildScene,
  buildSchedule,
} from '../../../../test/factories';
import {
  convertFormValuesToSchedule,
  convertScheduleToFormValues,
  createScheduleFormSchema,
  getDefaultScheduleFormValues,
  getScheduleUpdate,
} from './form';

const NO_COORDINATES = { latitude: null, longitude: null };
const scene = buildScene();
const records = buildRecords({ scenes: [scene] });
const values = { ...getDefaultScheduleFormValues(NO_COORDINATES, ['group']), name: 'Evening' };

test.each([
  [{ name: '  ' }, 'name', 'nameRequired'],
  [{ name: 'x'.repeat(81) }, 'name', 'nameTooLong'],
  [{ groupIds: [] }, 'groupIds', 'groupRequired'],
  [{ actionKind: 'scene' }, 'sceneId', 'sceneRequired'],
  [{ actionKind: 'effect' }, 'effectId', 'effectRequired'],
  [{ weekdays: 0 }, 'weekdays', 'weekdayRequired'],
  [{ repeat: 'holiday' }, 'holidayCode', 'holidayRequired'],
  [{ startKind: 'sunset' }, 'startKind', 'locationRequired'],
  [{ endKind: 'sunrise' }, 'endKind', 'locationRequired'],
  [{ startTime: '24:00' }, 'startTime', 'invalidTime'],
  [{ dateFrom: '02-30' }, 'dateFrom', 'invalidDate'],
  [{ offsetMin: 181 }, 'offsetMin', 'outOfRange'],
])('rejects %j', (changes, field, message) => {
  const { error } = createScheduleFormSchema(NO_COORDINATES).safeParse({ ...values, ...changes });
  expect(error.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  { action: { sceneId: scene.id }, endTime: null },
  { action: buildLightState({ on: false }), repeat: 'yearly', dateFrom: '02-29' },
  {
    action: buildLightState({ mode: 'color', g: 0 }),
    startKind: 'sunset',
    offsetMin: -30,
    endKind: 'sunrise',
    endTime: null,
  },
  {
    action: buildLightState({ mode: 'effect', effectId: 'builtin-candy-cane' }),
    repeat: 'holiday',
    holidayCode: 'christmas',
    daysBefore: 3,
  },
  { repeat: 'seasonal', dateFrom: '11-15', dateTo: '01-10', weekdays: 3 },
])('an unedited form changes nothing: case %#', (fields) => {
  const schedule = buildSchedule({ groupIds: ['group'], ...fields });
  const parsed = createScheduleFormSchema(records.network).parse(
    convertScheduleToFormValues(records, schedule),
  );
  expect(getScheduleUpdate(schedule, convertFormValuesToSchedule(parsed, schedule))).toEqual({});
});

test('an update has the changed fields and resets those that became hidden', () => {
  const schedule = buildSchedule({ repeat: 'holiday', holidayCode: 'easter', daysBefore: 2 });
  const edited = {
    ...convertScheduleToFormValues(records, schedule),
    repeat: 'daily',
    kelvin: 3000,
  };
  expect(getScheduleUpdate(schedule, convertFormValuesToSchedule(edited, schedule))).toEqual({
    repeat: 'daily',
    holidayCode: null,
    daysBefore: 0,
    action: buildLightState({ kelvin: 3000 }),
  });
});
