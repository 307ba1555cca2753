import type { Group, NetworkRecords } from '@eavelight/api';
import { LIMITS } from '@eavelight/core';
import { getNameError } from '@eavelight/core/text';

import { getNameKey, type GroupReference, normalizeName } from '../deviceChanges';
import { parseNameList } from './cells';

/** The groups, or an error message. */
type Resolution = GroupReference[] | string;

/**
 * Returns a function that resolves the names in a Groups cell, ignoring case and spacing. An
 * unknown name becomes a new group, which later cells share.
 */
export function createGroupResolver(
  groups: NetworkRecords['groups'],
  createId: () => string,
): (cell: string, currentGroups: readonly Group[]) => Resolution {
  const existingGroups = Object.values(groups);
  const groupsByKey = new Map<string, Group[]>();
  for (const group of existingGroups) {
    const key = getNameKey(group.name);
    groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), group]);
  }
  const newGroupsByKey = new Map<string, GroupReference>();

  function resolveNewGroup(name: string): Resolution {
    const key = getNameKey(name);
    if (key.split(/[,|]/).every((part) => groupsByKey.has(part.trim())))
      return `“${name}” looks like several groups. Separate them with semicolons.`;
    const nameError = getNameError(name);
    if (nameError) return `A group name isn’t valid. ${nameError}`;
    if (
      !newGroupsByKey.has(key) &&
      existingGroups.length + newGroupsByKey.size >= LIMITS.groupCount
    )
      return `“${name}” can’t be created: a network holds up to ${LIMITS.groupCount.toLocaleString('en')} groups.`;
    const group = newGroupsByKey.get(key) ?? { id: createId(), name };
    newGroupsByKey.set(key, group);
    return [group];
  }

  function resolveName(name: string, currentGroups: readonly Group[]): Resolution {
    const matches = groupsByKey.get(getNameKey(name));
    if (!matches) return resolveNewGroup(name);
    const assignableGroups = matches.filter(({ kind }) => kind === 'group');
    if (assignableGroups.length === 0) return `“${name}” is a zone. Use one of the groups in it.`;
    const exactMatches = assignableGroups.filter((group) => group.name === name);
    const candidates = exactMatches.length > 0 ? exactMatches : assignableGroups;
    const currentCandidates = candidates.filter((group) => currentGroups.includes(group));
    if (currentCandidates.length > 0) return currentCandidates;
    return candidates.length === 1
      ? candidates
      : `More than one group is named “${name}”. Rename one in the app.`;
  }

  return (cell, currentGroups) => {
    const resolvedGroups = new Set<GroupReference>();
    for (const name of parseNameList(cell)) {
      const resolution = resolveName(normalizeName(name), currentGroups);
      if (typeof resolution === 'string') return resolution;
      for (const group of resolution) resolvedGroups.add(group);
    }
    return [...resolvedGroups];
  };
}
