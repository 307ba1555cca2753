import type { GroupUpdate, RecordsDraft } from '@eavelight/api';
import { getGroupScenes } from '@eavelight/core';
import { difference, intersection, union, without } from 'es-toolkit';

import type { EditOfKind } from '../edit';
import { createScene, deleteScene } from './sceneEdits';
import { removeGroupFromSchedules } from './scheduleEdits';

export function updateGroup(draft: RecordsDraft, groupId: string, changes: GroupUpdate): void {
  const { devices, groups } = draft.records;
  const group = groups[groupId];
  if (!group) return;
  const { addDeviceIds = [], removeDeviceIds = [], deviceOrder = [] } = changes;
  const { addGroupIds = [], removeGroupIds = [] } = changes;
  const addedDeviceIds = addDeviceIds.filter((id) => devices[id]?.isRemovalPending === false);
  const addedGroupIds = addGroupIds.filter((id) => groups[id]?.kind === 'group');
  const deviceIds = difference(union(group.deviceIds, addedDeviceIds), removeDeviceIds);
  draft.updateRecord('groups', groupId, {
    name: changes.name,
    deviceIds: union(intersection(deviceOrder, deviceIds), deviceIds),
    groupIds: difference(union(group.groupIds, addedGroupIds), removeGroupIds),
  });
}

export function createGroup(
  draft: RecordsDraft,
  { scenes, deviceIds, groupIds, ...group }: EditOfKind<'createGroup'>['group'],
  createdAt: string,
): void {
  if (group.id in draft.records.groups) return;
  const { networkId } = draft;
  draft.saveRecord('groups', { ...group, networkId, deviceIds: [], groupIds: [], createdAt });
  updateGroup(draft, group.id, { addDeviceIds: deviceIds, addGroupIds: groupIds });
  for (const scene of scenes) createScene(draft, group.id, scene);
}

export function deleteGroup(draft: RecordsDraft, groupId: string): void {
  for (const scene of getGroupScenes(draft.records.scenes, groupId)) deleteScene(draft, scene.id);
  for (const zone of Object.values(draft.records.groups)) {
    if (!zone.groupIds.includes(groupId)) continue;
    draft.updateRecord('groups', zone.id, { groupIds: without(zone.groupIds, groupId) });
  }
  removeGroupFromSchedules(draft, groupId);
  draft.deleteRecord('groups', groupId);
}
