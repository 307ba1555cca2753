import type { ScreenMap } from '../../navigation/paramLists';
import { YearScreen } from './calendar/YearScreen';
import { ScheduleEditorScreen } from './editor/ScheduleEditorScreen';
import { EveryEveningScreen } from './shortcuts/EveryEveningScreen';
import { HolidaysScreen } from './shortcuts/HolidaysScreen';

export type SchedulesParamList = {
  /** Edits `scheduleId`, copies `sourceScheduleId`, or starts a new schedule for `groupId`. */
  ScheduleEditor: { scheduleId?: string; sourceScheduleId?: string; groupId?: string };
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
