import type { ScreenMap } from '../../navigation/paramLists';
import { LocationScreen } from './LocationScreen';

export type LocationParamList = { Location: undefined };

export const locationScreens: ScreenMap<LocationParamList> = { Location: LocationScreen };
