import type { NotificationKind } from '@eavelight/api';

import type { IconName } from '../../components';
import type { TabParamList } from '../../navigation/paramLists';

/** `tab` is where the user can act on a notification of that kind. */
export const NOTIFICATION_KINDS: Record<
  NotificationKind,
  { icon: IconName; tab: keyof TabParamList }
> = {
  scheduleFailed: { icon: 'calendar', tab: 'Schedules' },
  scheduleExpiring: { icon: 'hourglass', tab: 'Schedules' },
  gatewayOffline: { icon: 'cloud-offline', tab: 'Settings' },
  devicesOffline: { icon: 'bulb', tab: 'Home' },
};
