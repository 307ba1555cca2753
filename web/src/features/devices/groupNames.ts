import type { Group, NetworkRecords } from '@eavelight/api';
import { LIMITS, memoizeByIdentity } from '@eavelight/core';
import { getNameError } from '@eavelight/core/text';

import { formatNumber } from '../../components/formatCount';
import { normalizeName } from './deviceChanges';

/** The server gives no two groups or zones of a network names with the same key. */
export function getNameKey(name: string): string {
  return normalizeName(name).normalize('NFKC').toLowerCase().replaceAll('’', "'");
}

/** The groups and zones by `getNameKey`. */
export const indexGroupsByName = memoizeByIdentity(
  (groups: NetworkRecords['groups']): ReadonlyMap<string, Group> =>
    new Map(Object.values(groups).map((group) => [getNameKey(group.name), group])),
);

/** Why a group called `name` cannot be created after `newGroupCount` others, if it cannot. */
export function getNewGroupError(
  groups: NetworkRecords['groups'],
  name: string,
  newGroupCount: number,
): string | undefined {
  const groupsByName = indexGroupsByName(groups);
  if (groupsByName.get(getNameKey(name))?.kind === 'zone')
    return `“${name}” is a zone. Use one of the groups in it, or another name.`;
  const nameError = getNameError(name);
  if (nameError) return `A group name isn’t valid. ${nameError}`;
  if (groupsByName.size + newGroupCount >= LIMITS.groupCount)
    return `“${name}” can’t be created: a network holds up to ${formatNumber(LIMITS.groupCount)} groups.`;
  return undefined;
}
