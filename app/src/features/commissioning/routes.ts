import type { ScreenMap } from '../../navigation/paramLists';
import { AddLightsScreen } from './AddLightsScreen';
import { ReplaceDeviceScreen } from './ReplaceDeviceScreen';

export type CommissioningParamList = {
  AddLights: { groupId?: string } | undefined;
  /** `isRetry` words the screen for a failed device that returns after a manual reset. */
  ReplaceDevice: { deviceId: string; isRetry?: boolean };
};

export const commissioningScreens: ScreenMap<CommissioningParamList> = {
  AddLights: AddLightsScreen,
  ReplaceDevice: ReplaceDeviceScreen,
};
