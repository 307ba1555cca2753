import type { NetworkRecords } from '@eavelight/api';

import { type GroupReference, normalizeName } from '../deviceChanges';
import { getNameKey, getNewGroupError, indexGroupsByName } from '../groupNames';
import { parseNameList } from './cells';

/**
 * Returns a function that resolves the names in a Groups cell to groups, or to an error message. An
 * unknown name becomes a new group, which later cells share.
 */
export function createGroupResolver(
  groups: NetworkRecords['groups'],
  createId: () => string,
): (cell: string) => GroupReference[] | string {
  const groupsByName = indexGroupsByName(groups);
  const newGroupsByName = new Map<string, GroupReference>();

  function resolveName(name: string): GroupReference | string {
    const key = getNameKey(name);
    const existingGroup = groupsByName.get(key);
    const knownGroup = existingGroup?.kind === 'group' ? existingGroup : newGroupsByName.get(key);
    if (knownGroup) return knownGroup;
    if (!existingGroup && key.split(/[,|]/).every((part) => groupsByName.has(part.trim())))
      return `“${name}” looks like several groups. Separate them with semicolons.`;
    const error = getNewGroupError(groups, name, newGroupsByName.size);
    if (error) return error;
    const newGroup = { id: createId(), name };
    newGroupsByName.set(key, newGroup);
    return newGroup;
  }

  return (cell) => {
    const resolvedGroups = new Set<GroupReference>();
    for (const name of parseNameList(cell)) {
      const result = resolveName(normalizeName(name));
      if (typeof result === 'string') return result;
      resolvedGroups.add(result);
    }
    return [...resolvedGroups];
  };
}
