import type { ScreenMap } from '../../navigation/paramLists';
import { AccountScreen } from './AccountScreen';

export type SettingsParamList = { Account: undefined };

export const settingsScreens: ScreenMap<SettingsParamList> = { Account: AccountScreen };
