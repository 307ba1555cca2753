import type { SecureStorage } from '../services';

/** The part of AsyncStorage that the engine uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Connectivity {
  /** Each call of `listener` with true prompts a sync. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface SyncDependencies {
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** Returns a random UUID. */
  createId: () => string;
  /** Receives the errors of background work, other than failed requests. */
  onError: (error: unknown) => void;
}
