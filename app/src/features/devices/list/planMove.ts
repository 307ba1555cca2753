import type { Group, GroupUpdate } from '@eavelight/api';
import { difference } from 'es-toolkit';

import type { RecordEdit } from '../../../sync';

export interface ReversibleEdit {
  edit: RecordEdit;
  undoEdit: RecordEdit;
}

function createGroupEdit(group: Group, changes: GroupUpdate): RecordEdit {
  return { kind: 'updateGroup', groupId: group.id, changes };
}

/** Empty if `group` already has every device. */
export function planAddition(group: Group, deviceIds: readonly string[]): ReversibleEdit[] {
  const addedIds = difference(deviceIds, group.deviceIds);
  if (addedIds.length === 0) return [];
  return [
    {
      edit: createGroupEdit(group, { addDeviceIds: addedIds }),
      undoEdit: createGroupEdit(group, { removeDeviceIds: addedIds }),
    },
  ];
}

/** One edit for each group that has any of `deviceIds`. Undoing it restores their positions. */
export function planRemovals(
  groups: readonly Group[],
  deviceIds: readonly string[],
): ReversibleEdit[] {
  const deviceIdSet = new Set(deviceIds);
  return groups.flatMap((group) => {
    const removedIds = group.deviceIds.filter((id) => deviceIdSet.has(id));
    if (removedIds.length === 0) return [];
    return {
      edit: createGroupEdit(group, { removeDeviceIds: removedIds }),
      undoEdit: createGroupEdit(group, { addDeviceIds: removedIds, deviceOrder: group.deviceIds }),
    };
  });
}
