import type { z } from 'zod';

import type { SecureStorage } from '../../services';
import { parseValue, serializeValue } from './storedValue';

/** One versioned JSON value in secure storage. */
export interface SecureItem {
  read<Value>(schema: z.ZodType<Value>): Promise<Value | null>;
  write(value: unknown): Promise<void>;
  remove(): Promise<void>;
}

export function createSecureItem(secureStorage: SecureStorage, name: string): SecureItem {
  return {
    read: async (schema) => parseValue(await secureStorage.getItem(name), schema),
    write: (value) => secureStorage.setItem(name, serializeValue(value)),
    remove: () => secureStorage.removeItem(name),
  };
}
