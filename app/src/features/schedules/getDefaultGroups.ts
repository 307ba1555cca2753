import type { Device, Group, NetworkRecords } from '@eavelight/api';
import {
  getAssignableGroups,
  getGroupCapabilities,
  getGroupDevices,
  memoizeByIdentity,
} from '@eavelight/core';
import { orderBy, sumBy } from 'es-toolkit';

const countBulbs = memoizeByIdentity((devices: readonly Device[]) =>
  sumBy(devices, ({ pixelCount }) => pixelCount ?? 1),
);

/**
 * The groups that a new schedule proposes, most bulbs first. Unless no group would remain, it omits
 * those with a fan, which would start too, and those that need a missing gateway.
 */
export function getDefaultGroups(records: NetworkRecords): Group[] {
  const hasGateway = records.network.gatewayId !== null;
  const groups = orderBy(
    getAssignableGroups(records.groups),
    [({ id }) => countBulbs(getGroupDevices(records, id))],
    ['desc'],
  );
  const suitableGroups = groups.filter(({ id }) => {
    const devices = getGroupDevices(records, id);
    const canRunSchedules = devices.some(
      ({ scheduleSupport }) => hasGateway || scheduleSupport !== 'none',
    );
    return canRunSchedules && !getGroupCapabilities(devices).speed;
  });
  return suitableGroups.length > 0 ? suitableGroups : groups;
}
