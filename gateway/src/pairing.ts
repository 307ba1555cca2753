import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { createApiClient } from '@eavelight/api';
import { delay } from '@eavelight/mesh';

import {
  createPrivateDirectory,
  parseVersioned,
  readOptionalFile,
  replaceFile,
  serializeVersioned,
} from './state/privateFiles';
import { type Pairing, pairingSchema } from './state/stateSchema';
import { StateStore } from './state/stateStore';

/** Passes a new token to the daemon, which is the only process that writes the state. */
const PAIRING_FILE_NAME = 'pairing.json';
const PAIRING_POLL_INTERVAL_MS = 1_000;

export interface PairingOptions {
  serverUrl: string;
  /** The server ignores letter case, spaces and dashes. */
  code: string;
  name: string;
  stateDirectory: string;
}

/** Exchanges `code` for a token, which the daemon adopts while it runs or when it starts. */
export async function pairGateway(options: PairingOptions): Promise<void> {
  const { serverUrl, code, name, stateDirectory } = options;
  // A directory that is not writable must fail before the code is consumed.
  await createPrivateDirectory(stateDirectory);
  const api = createApiClient({ baseUrl: serverUrl, getToken: () => null });
  const pairing: Pairing = { serverUrl, ...(await api.pairGateway({ code, name })) };
  await replaceFile(join(stateDirectory, PAIRING_FILE_NAME), serializeVersioned(pairing));
}

/** Replaces the state with that of a new pairing. Resolves with null if there is none. */
export async function adoptPairing(stateDirectory: string): Promise<StateStore | null> {
  const path = join(stateDirectory, PAIRING_FILE_NAME);
  const text = await readOptionalFile(path);
  if (text === null) return null;
  const store = await StateStore.create(stateDirectory, parseVersioned(text, pairingSchema, path));
  await rm(path);
  return store;
}

/** Resolves when `adoptPairing` has a pairing to adopt, or when `signal` aborts. */
export async function waitForPairing(stateDirectory: string, signal: AbortSignal): Promise<void> {
  const path = join(stateDirectory, PAIRING_FILE_NAME);
  while (!signal.aborted && (await readOptionalFile(path)) === null) {
    await delay(PAIRING_POLL_INTERVAL_MS, signal).catch(() => undefined);
  }
}
