import { commissioningScreens } from '../features/commissioning/routes';
import { devicesScreens } from '../features/devices/routes';
import { effectsScreens } from '../features/effects/routes';
import { groupsScreens } from '../features/groups/routes';
import { locationScreens } from '../features/location/routes';
import { schedulesScreens } from '../features/schedules/routes';
import { NetworkTabs } from './NetworkTabs';

/** The screens that need an open network. The first one is the initial route. */
export const networkScreens = {
  Tabs: NetworkTabs,
  ...commissioningScreens,
  ...devicesScreens,
  ...effectsScreens,
  ...groupsScreens,
  ...locationScreens,
  ...schedulesScreens,
};
