import type { DeviceFilter } from '@eavelight/core';

import type { ScreenMap } from '../../navigation/paramLists';
import { DeviceDetailScreen } from './detail/DeviceDetailScreen';
import { DevicesScreen } from './list/DevicesScreen';

export type DevicesParamList = {
  Devices: Partial<DeviceFilter> | undefined;
  DeviceDetail: { deviceId: string };
};

export const devicesScreens: ScreenMap<DevicesParamList> = {
  Devices: DevicesScreen,
  DeviceDetail: DeviceDetailScreen,
};
