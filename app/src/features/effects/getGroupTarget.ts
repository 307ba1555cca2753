import type { CommandTarget } from '@eavelight/api';

/** A null `groupId` means all lights. */
export function getGroupTarget(groupId: string | null): CommandTarget {
  return groupId === null ? { kind: 'network' } : { kind: 'group', id: groupId };
}
