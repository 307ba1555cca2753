import type { GroupMembershipEdit } from '@eavelight/api';
import { chunk } from 'es-toolkit';

import { MAX_VALUE_LENGTH, splitByStoredLength } from '../storage/storedValue';
import type { Edit } from './edit';

/** A configuration takes up to 10 KB, and Android cannot read a value above 2 MB. */
const MAX_CONFIGURATIONS_PER_EDIT = 100;
/** Keeps the removal of a whole site inside the request timeout on a busy server. */
const MAX_REMOVALS_PER_EDIT = 2_000;

/** Merges consecutive configuration edits, keeping each device's last acknowledgment. */
export function coalesceEdits(earlier: Edit, later: Edit): Edit | null {
  if (earlier.kind !== 'saveConfigurations' || later.kind !== 'saveConfigurations') return null;
  const configurations = [...earlier.configurations, ...later.configurations];
  const configurationsById = new Map(configurations.map((record) => [record.id, record]));
  return { ...later, configurations: [...configurationsById.values()] };
}

/** The device IDs of a whole site take 1.2 MB, so one stored value cannot list them twice. */
function splitMembershipEdit(edit: GroupMembershipEdit): GroupMembershipEdit[] {
  const { deviceOrder, ...changes } = edit;
  const isTooLong = deviceOrder && JSON.stringify(edit).length > MAX_VALUE_LENGTH;
  return isTooLong ? [changes, { id: edit.id, deviceOrder }] : [edit];
}

/** Splits `edit` into parts that each fit in one stored value and one request. */
export function splitEdit(edit: Edit): Edit[] {
  switch (edit.kind) {
    case 'removeDevices':
      return chunk(edit.deviceIds, MAX_REMOVALS_PER_EDIT).map((deviceIds) => ({
        ...edit,
        deviceIds,
      }));
    case 'saveConfigurations': {
      const batches = chunk(edit.configurations, MAX_CONFIGURATIONS_PER_EDIT);
      return batches.map((configurations) => ({ ...edit, configurations }));
    }
    case 'saveSchedules':
      return splitByStoredLength(edit.schedules).map((schedules) => ({ ...edit, schedules }));
    case 'updateGroups': {
      const batches = splitByStoredLength(edit.groups.flatMap(splitMembershipEdit));
      return batches.map((groups) => ({ ...edit, groups }));
    }
    default:
      return [edit];
  }
}
