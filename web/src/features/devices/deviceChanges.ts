import type { BulkDeviceEdit, Device, Group, NetworkRecords } from '@eavelight/api';
import { createPreloadedScenes, getDirectGroups } from '@eavelight/core';
import { differenceBy } from 'es-toolkit';

/** An existing group, or one that the edit creates. */
export type GroupReference = Pick<Group, 'id' | 'name'>;

export interface DeviceChange {
  /** The device's ID. */
  id: string;
  previousName: string;
  name: string;
  addedGroups: GroupReference[];
  removedGroups: GroupReference[];
}

/** Removes the invisible characters of pasted text, and returns the form that the server stores. */
export function normalizeName(name: string): string {
  return name
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function joinNames(items: readonly { name: string }[]): string {
  return items.map(({ name }) => name).join(' · ');
}

/** Returns null if the device already has `name` and exactly `groups`. Either may be omitted. */
export function planDeviceChange(
  records: Pick<NetworkRecords, 'groups'>,
  device: Device,
  { name = device.name, groups }: { name?: string; groups?: readonly GroupReference[] },
): DeviceChange | null {
  const currentGroups = getDirectGroups(records, device.id);
  const addedGroups = groups ? differenceBy(groups, currentGroups, ({ id }) => id) : [];
  const removedGroups = groups ? differenceBy(currentGroups, groups, ({ id }) => id) : [];
  const change = { id: device.id, previousName: device.name, name, addedGroups, removedGroups };
  return isRenamed(change) || isRegrouped(change) ? change : null;
}

export function isRenamed({ name, previousName }: DeviceChange): boolean {
  return name !== previousName;
}

export function isRegrouped({ addedGroups, removedGroups }: DeviceChange): boolean {
  return addedGroups.length + removedGroups.length > 0;
}

export function getNewGroups(
  { groups }: Pick<NetworkRecords, 'groups'>,
  changes: readonly DeviceChange[],
): GroupReference[] {
  return [...new Set(changes.flatMap(({ addedGroups }) => addedGroups))].filter(
    ({ id }) => !(id in groups),
  );
}

export function buildBulkEdit(
  records: NetworkRecords,
  changes: readonly DeviceChange[],
  createId: () => string,
): BulkDeviceEdit {
  return {
    newGroups: getNewGroups(records, changes).map(({ id, name }) => ({
      id,
      name,
      kind: 'group',
      deviceIds: [],
      groupIds: [],
      scenes: createPreloadedScenes(createId),
    })),
    devices: changes.map((change) => ({
      id: change.id,
      ...(isRenamed(change) && { name: change.name }),
      ...(isRegrouped(change) && {
        addGroupIds: change.addedGroups.map(({ id }) => id),
        removeGroupIds: change.removedGroups.map(({ id }) => id),
      }),
    })),
  };
}
