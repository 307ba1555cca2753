import type { ScreenMap } from '../../navigation/paramLists';
import { YearScreen } from './calendar/YearScreen';
import { ScheduleEditorScreen } from './editor/ScheduleEditorScreen';
import { EveryEveningScreen } from './shortcuts/EveryEveningScreen';
import { HolidaysScreen } from './shortcuts/HolidaysScreen';

export type SchedulesParamList = {
  ScheduleEditor: {
    /** The schedule to edit. */
    scheduleId?: string;
    /** The schedule to copy. */
    sourceScheduleId?: string;
    /** The group of a new schedule. */
    groupId?: string;
    /** The "MM-DD" on which a new schedule repeats. Without it, the schedule is daily. */
    yearlyDate?: string;
  };
  ScheduleYear: { groupId: string };
  EveryEvening: undefined;
  Holidays: undefined;
};

export const schedulesScreens: ScreenMap<SchedulesParamList> = {
  ScheduleEditor: ScheduleEditorScreen,
  ScheduleYear: YearScreen,
  EveryEvening: EveryEveningScreen,
  Holidays: HolidaysScreen,
};
