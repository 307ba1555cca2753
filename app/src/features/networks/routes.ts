import type { ScreenMap } from '../../navigation/paramLists';
import { NetworkListScreen } from './NetworkListScreen';

export type NetworksParamList = { Networks: undefined };

export const networksScreens: ScreenMap<NetworksParamList> = { Networks: NetworkListScreen };
