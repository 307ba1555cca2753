import type { KeyValueStorage } from '../dependencies';

/** A view of the keys of `storage` that start with `scope` and a slash. */
export function createScopedStorage(storage: KeyValueStorage, scope: string): KeyValueStorage {
  const prefix = `${scope}/`;
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);
  return {
    getItem: (key) => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: (key) => storage.removeItem(addPrefix(key)),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
    // AsyncStorage rejects an empty batch.
    async multiGet(keys) {
      const entries = keys.length > 0 ? await storage.multiGet(keys.map(addPrefix)) : [];
      return entries.map(([key, value]) => [removePrefix(key), value] as const);
    },
    async multiSet(entries) {
      if (entries.length === 0) return;
      await storage.multiSet(entries.map(([key, value]) => [addPrefix(key), value]));
    },
    async multiRemove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map(addPrefix));
    },
  };
}

export async function readAllEntries(
  storage: KeyValueStorage,
): ReturnType<KeyValueStorage['multiGet']> {
  return storage.multiGet(await storage.getAllKeys());
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove(await storage.getAllKeys());
}
