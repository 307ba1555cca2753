import type { Group, GroupMembershipEdit } from '@eavelight/api';
import { difference } from 'es-toolkit';

import type { RecordEdit } from '../../../sync';

interface ReversibleChange {
  change: GroupMembershipEdit;
  undoChange: GroupMembershipEdit;
}

/** Both lists are empty if no group changes. */
interface MovePlan {
  edits: RecordEdit[];
  undoEdits: RecordEdit[];
}

function planAddition(group: Group, deviceIds: readonly string[]): ReversibleChange[] {
  const { id } = group;
  const addedIds = difference(deviceIds, group.deviceIds);
  if (addedIds.length === 0) return [];
  return [
    { change: { id, addDeviceIds: addedIds }, undoChange: { id, removeDeviceIds: addedIds } },
  ];
}

function planRemoval(group: Group, deviceIds: ReadonlySet<string>): ReversibleChange[] {
  const { id } = group;
  const removedIds = group.deviceIds.filter((deviceId) => deviceIds.has(deviceId));
  if (removedIds.length === 0) return [];
  return [
    {
      change: { id, removeDeviceIds: removedIds },
      undoChange: { id, addDeviceIds: removedIds, deviceOrder: group.deviceIds },
    },
  ];
}

function createEdits(groups: GroupMembershipEdit[]): RecordEdit[] {
  return groups.length > 0 ? [{ kind: 'updateGroups', groups }] : [];
}

/** Adds `deviceIds` to `targetGroup` and removes them from `sourceGroups`. Undo restores their order. */
export function planMove(
  deviceIds: readonly string[],
  sourceGroups: readonly Group[],
  targetGroup: Group | undefined,
): MovePlan {
  const deviceIdSet = new Set(deviceIds);
  // The addition is first, so that an interrupted upload leaves no device without a group.
  const changes = [
    ...(targetGroup ? planAddition(targetGroup, deviceIds) : []),
    ...sourceGroups.flatMap((group) => planRemoval(group, deviceIdSet)),
  ];
  return {
    edits: createEdits(changes.map(({ change }) => change)),
    undoEdits: createEdits(changes.map(({ undoChange }) => undoChange).reverse()),
  };
}
