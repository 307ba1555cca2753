import type { ScreenMap } from '../../navigation/paramLists';
import { HandoverScreen } from './HandoverScreen';
import { KeyRefreshScreen } from './keyRefresh/KeyRefreshScreen';
import { PeopleScreen } from './PeopleScreen';

export type PeopleParamList = { People: undefined; Handover: undefined; KeyRefresh: undefined };

export const peopleScreens: ScreenMap<PeopleParamList> = {
  People: PeopleScreen,
  Handover: HandoverScreen,
  KeyRefresh: KeyRefreshScreen,
};
