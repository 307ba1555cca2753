import type { Group, GroupKind, GroupUpdate } from '@eavelight/api';
import { difference, union } from 'es-toolkit';

export interface GroupFormValues {
  name: string;
  /** A group's device IDs, or a zone's group IDs. */
  memberIds: string[];
}

export function getGroupFormValues(group: Group | undefined): GroupFormValues {
  if (!group) return { name: '', memberIds: [] };
  return { name: group.name, memberIds: group.kind === 'zone' ? group.groupIds : group.deviceIds };
}

/** Contains only what the user changed, so that another phone's concurrent edit is kept. */
export function getGroupUpdate(
  kind: GroupKind,
  initialValues: GroupFormValues,
  values: GroupFormValues,
): GroupUpdate {
  const name = values.name.trim();
  const addedIds = difference(values.memberIds, initialValues.memberIds);
  const removedIds = difference(initialValues.memberIds, values.memberIds);
  const update: GroupUpdate = {};
  if (name !== initialValues.name) update.name = name;
  if (addedIds.length > 0) update[kind === 'zone' ? 'addGroupIds' : 'addDeviceIds'] = addedIds;
  if (removedIds.length > 0)
    update[kind === 'zone' ? 'removeGroupIds' : 'removeDeviceIds'] = removedIds;
  return update;
}

export function setIdsSelected(
  selectedIds: readonly string[],
  ids: readonly string[],
  isSelected: boolean,
): string[] {
  return isSelected ? union(selectedIds, ids) : difference(selectedIds, ids);
}
