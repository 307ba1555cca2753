import type { Device, NetworkRecords, ScheduleSupport } from '@eavelight/api';
import { ALL_LIGHTS_ADDRESS } from '@eavelight/core';

import { getAddressedDevices, getFormerMembers } from '../../commands/addressing';

/** Unacknowledged multicasts are transmitted three times, so fewer lights are cheaper one by one. */
export const MIN_MULTICAST_LIGHT_COUNT = 4;

/** The addresses of `groups` and of all lights, in descending order of device count. */
export function getMulticastAddresses(
  records: NetworkRecords,
  groups: readonly { meshGroupAddress: number }[] = Object.values(records.groups),
): number[] {
  return [...groups.map(({ meshGroupAddress }) => meshGroupAddress), ALL_LIGHTS_ADDRESS]
    .map((address, index) => ({
      address,
      index,
      deviceCount: getAddressedDevices(records, address).length,
    }))
    .sort((first, second) => second.deviceCount - first.deviceCount || first.index - second.index)
    .map(({ address }) => address);
}

/**
 * The lights that would store a table of type `scheduleSupport` sent to `address`. That includes
 * those that have left the group and still subscribe to it.
 */
export function getTableReceivers(
  records: NetworkRecords,
  address: number,
  scheduleSupport: ScheduleSupport,
): Device[] {
  return [
    ...getAddressedDevices(records, address),
    ...(getFormerMembers(records).get(address) ?? []),
  ].filter((device) => device.scheduleSupport === scheduleSupport);
}
