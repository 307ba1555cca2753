import { getGroupDevices } from '@eavelight/core';

import type { ControllerContext } from '../../context';
import { multicastTable } from '../../vendor';
import { getFormerMembers } from '../../commands/addressing';

/** Multicast segments are transmitted three times, so fewer lights are cheaper one by one. */
const MIN_MULTICAST_LIGHT_COUNT = 4;

/** Sends a table once to each group or zone whose pixel lights all need that same table. */
export async function multicastRules(
  { host, link }: ControllerContext,
  bytesByDeviceId: ReadonlyMap<string, Uint8Array>,
  signal: AbortSignal,
): Promise<void> {
  if (bytesByDeviceId.size < MIN_MULTICAST_LIGHT_COUNT) return;
  const records = host.getRecords();
  const unsentBytes = new Map(bytesByDeviceId);
  const destinations = Object.values(records.groups)
    .map(({ id, meshGroupAddress }) => ({
      address: meshGroupAddress,
      lights: getGroupDevices(records, id).filter(
        ({ scheduleSupport }) => scheduleSupport === 'rules',
      ),
    }))
    .filter(({ lights }) => lights.length >= MIN_MULTICAST_LIGHT_COUNT)
    .sort((first, second) => second.lights.length - first.lights.length);

  for (const { address, lights } of destinations) {
    const [bytes, ...otherTables] = new Set(lights.map(({ id }) => unsentBytes.get(id)));
    // A light that left the group but still subscribes to it would commit the group's table.
    if (!bytes || otherTables.length > 0 || getFormerMembers(records).has(address)) continue;
    await multicastTable(link, address, { tableId: 'schedules', bytes }, signal);
    for (const { id } of lights) unsentBytes.delete(id);
  }
}
