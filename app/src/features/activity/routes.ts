import type { ScreenMap } from '../../navigation/paramLists';
import { ActivityScreen } from './ActivityScreen';

export type ActivityParamList = { Activity: undefined };

export const activityScreens: ScreenMap<ActivityParamList> = { Activity: ActivityScreen };
