import type { ScheduleEditorParams } from '@eavelight/core/text';

import type { ScreenMap } from '../../navigation/paramLists';
import { YearScreen } from './calendar/YearScreen';
import { ScheduleEditorScreen } from './editor/ScheduleEditorScreen';
import { EveryEveningScreen } from './shortcuts/EveryEveningScreen';
import { HolidaysScreen } from './shortcuts/HolidaysScreen';

export type SchedulesParamList = {
  ScheduleEditor: ScheduleEditorParams;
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
