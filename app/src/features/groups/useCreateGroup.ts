import { LIMITS } from '@eavelight/core';

import { getErrorMessage, i18n } from '../../i18n';
import { AllocationError, type NewGroup, useNetworkSync, useRecords } from '../../sync';
import { useDuplicateNameCheck } from './useDuplicateNameCheck';

class GroupLimitError extends Error {}
/** Its message is the text that users see. */
class DuplicateNameError extends Error {}

/** The returned function resolves with the new group's ID. */
export function useCreateGroup(): (group: NewGroup) => Promise<string> {
  const networkSync = useNetworkSync();
  const groupCount = useRecords((records) => Object.keys(records.groups).length);
  const getDuplicateNameError = useDuplicateNameCheck();
  return async function createGroup(group) {
    if (groupCount >= LIMITS.groupCount) {
      throw new GroupLimitError(`The network has ${groupCount} of ${LIMITS.groupCount} groups.`);
    }
    const nameError = getDuplicateNameError(group.name);
    if (nameError) throw new DuplicateNameError(nameError);
    return networkSync.createGroup({ ...group, name: group.name.trim() });
  };
}

/** Returns the text that users see when a group cannot be created or changed. */
export function getGroupErrorMessage(error: unknown): string {
  if (error instanceof DuplicateNameError) return error.message;
  if (error instanceof GroupLimitError)
    return i18n.t('groups:limitReached', { count: LIMITS.groupCount });
  return error instanceof AllocationError ? i18n.t('groups:noAddress') : getErrorMessage(error);
}
