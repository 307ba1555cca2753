import { commissioningScreens } from '../features/commissioning/routes';
import { devicesScreens } from '../features/devices/routes';
import { effectsScreens } from '../features/effects/routes';
import { groupsScreens } from '../features/groups/routes';
import { locationScreens } from '../features/location/routes';
import { schedulesScreens } from '../features/schedules/routes';
import { NetworkTabs } from './NetworkTabs';
import { activityScreens } from '../features/activity/routes';
import { automationScreens } from '../features/automation/routes';
import { gatewayScreens } from '../features/gateway/routes';
import { peopleScreens } from '../features/people/routes';
import { networkDeletionScreens } from '../features/deletion/routes';

/** The screens that need an open network. The first one is the initial route. */
export const networkScreens = {
  Tabs: NetworkTabs,
  ...activityScreens,
  ...automationScreens,
  ...commissioningScreens,
  ...devicesScreens,
  ...effectsScreens,
  ...gatewayScreens,
  ...groupsScreens,
  ...locationScreens,
  ...networkDeletionScreens,
  ...peopleScreens,
  ...schedulesScreens,
};
