import type { Group } from '@eavelight/api';
import { getAssignableGroups } from '@eavelight/core';
import { getNameError } from '@eavelight/core/text';
import { useMemo } from 'react';

import { i18n } from '../../i18n';
import { useRecords } from '../../sync';
import { isSameGroupName } from '../groups/isSameGroupName';

/** An existing group, or the name of a group to create. */
export interface GroupChoice {
  /** As typed. */
  name: string;
  /** Distinguishes groups that share a name. */
  groupId?: string;
}

/** The groups that devices can join, which excludes zones, sorted by name. */
export function useAssignableGroups(): readonly Group[] {
  const groups = useRecords((records) => records.groups);
  return useMemo(() => getAssignableGroups(groups), [groups]);
}

/** Returns undefined if `choice` names a new group. */
export function findChosenGroup(groups: readonly Group[], choice: GroupChoice): Group | undefined {
  return (
    groups.find(({ id }) => id === choice.groupId) ??
    groups.find(({ name }) => isSameGroupName(name, choice.name))
  );
}

export function getGroupChoiceError({ name }: GroupChoice): string | undefined {
  return name.trim() === '' ? i18n.t('devices:groupField.required') : getNameError(name);
}
