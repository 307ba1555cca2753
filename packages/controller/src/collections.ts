import { memoizeByIdentity } from '@eavelight/core';

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** Returns as soon as `set` is empty, because `items` may be a whole site. */
export function deleteAll<Item>(set: Set<Item>, items: Iterable<Item>): void {
  for (const item of items) {
    if (set.size === 0) return;
    set.delete(item);
  }
}

export const hasEntries = memoizeByIdentity((table: object) => Object.keys(table).length > 0);
