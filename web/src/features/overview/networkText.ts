import type { Network, NetworkOverview } from '@eavelight/api';
import { i18n } from '@eavelight/core/text';

import { formatCount, type StatusLabel } from '../../components';

export const NEEDS_LOCATION_MESSAGE =
  'Sunset and sunrise need this network’s location. Set it in the app.';

export function describeGateway({ gateway }: Network): StatusLabel {
  if (!gateway) return { tone: 'neutral', label: 'No gateway' };
  if (!gateway.isOnline) return { tone: 'danger', label: 'Gateway offline' };
  return gateway.isMeshConnected
    ? { tone: 'success', label: 'Gateway online' }
    : { tone: 'warning', label: 'Gateway out of range' };
}

export function describeNetwork({ role, deviceCount }: Network): string {
  return `${i18n.t(`roles.${role ?? 'member'}`)} · ${formatCount(deviceCount, 'device')}`;
}

export function describeScheduleSync({
  scheduleCount,
  pendingScheduleCount,
  failedScheduleCount,
}: NetworkOverview): StatusLabel {
  if (failedScheduleCount > 0)
    return { tone: 'danger', label: `${failedScheduleCount} couldn’t send` };
  if (pendingScheduleCount > 0)
    return { tone: 'warning', label: `${pendingScheduleCount} of ${scheduleCount} waiting` };
  return scheduleCount > 0
    ? { tone: 'success', label: `${scheduleCount} up to date` }
    : { tone: 'neutral', label: 'None' };
}
