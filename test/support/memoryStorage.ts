import type { KeyValueStorage } from '../../app/src/sync/dependencies';

/** Stands in for AsyncStorage and for secure storage. As on iOS, a batch is not atomic. */
export class MemoryStorage implements KeyValueStorage {
  /** Called before each key is written or removed. It may throw to make that write fail. */
  onWrite: (key: string) => void = () => undefined;

  constructor(readonly values = new Map<string, string>()) {}

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.onWrite(key);
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.onWrite(key);
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) await this.removeItem(key);
  }
}
