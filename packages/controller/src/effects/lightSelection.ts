import type { Device, Group, NetworkRecords } from '@eavelight/api';
import { getDeviceGroups, getGroupDevices } from '@eavelight/core';

import { getIds } from '../collections';
import { hasColor } from '../commands/stateMessages';

export function isPixelLight(device: Device): boolean {
  // A new light's `pixelCount` is read only after its setup.
  return device.scheduleSupport === 'rules' || device.pixelCount !== null;
}

export function isStandardColorLight(device: Device): boolean {
  return !isPixelLight(device) && hasColor(device);
}

/**
 * The group whose device order an effect on `devices` follows: the smallest one that contains all
 * of them, preferring one that starts with the same light.
 */
export function findLayoutGroup(records: NetworkRecords, devices: readonly Device[]): Group | null {
  const firstId = devices[0]?.id;
  if (firstId === undefined) return null;
  const candidates = getDeviceGroups(records, firstId)
    .map((group) => {
      const lights = getGroupDevices(records, group.id).filter(({ kind }) => kind === 'light');
      return { group, lightIds: new Set(getIds(lights)), hasSameStart: lights[0]?.id === firstId };
    })
    .filter(({ lightIds }) => devices.every(({ id }) => lightIds.has(id)))
    .sort(
      (first, second) =>
        first.lightIds.size - second.lightIds.size ||
        Number(second.hasSameStart) - Number(first.hasSameStart),
    );
  return candidates[0]?.group ?? null;
}
