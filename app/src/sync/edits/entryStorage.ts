import { groupBy, sortBy } from 'es-toolkit';

import type { KeyValueStorage } from '../dependencies';
import { readAllEntries } from '../storage/scopedStorage';
import { parseValue, serializeValue } from '../storage/storedValue';
import type { Edit, QueuedEdit } from './edit';
import { queuedEditSchema } from './editSchemas';

/**
 * These are stored twice. The user cannot repeat them, because devices already hold their keys and
 * addresses, and a device key reaches the server only after all three.
 */
const REPLICATED_KINDS: readonly Edit['kind'][] = ['createNetwork', 'createGroup', 'createDevice'];

interface StoredEntries {
  /** In upload order. */
  entries: QueuedEdit[];
  /** The storage keys of each entry that has no valid copy. */
  corruptKeyLists: string[][];
}

function getStorageKeys({ position, edit }: QueuedEdit): string[] {
  const key = String(position);
  return REPLICATED_KINDS.includes(edit.kind) ? [`${key}.copy`, key] : [key];
}

export async function loadEntries(storage: KeyValueStorage): Promise<StoredEntries> {
  const items = sortBy(await readAllEntries(storage), [([key]) => key]);
  const entries: QueuedEdit[] = [];
  const corruptKeyLists: string[][] = [];
  for (const copies of Object.values(groupBy(items, ([key]) => parseInt(key, 10)))) {
    const [entry] = copies.flatMap(([, text]) => parseValue(text, queuedEditSchema) ?? []);
    if (entry) entries.push(entry);
    else corruptKeyLists.push(copies.map(([key]) => key));
  }
  return { entries: sortBy(entries, ['position']), corruptKeyLists };
}

export function saveEntries(
  storage: KeyValueStorage,
  entries: readonly QueuedEdit[],
): Promise<void> {
  return storage.multiSet(
    entries.flatMap((entry) =>
      getStorageKeys(entry).map((key): [string, string] => [key, serializeValue(entry)]),
    ),
  );
}

export function deleteEntries(
  storage: KeyValueStorage,
  entries: readonly QueuedEdit[],
): Promise<void> {
  return storage.multiRemove(entries.flatMap(getStorageKeys));
}
