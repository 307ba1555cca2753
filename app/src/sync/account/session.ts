import { type SignInResult, type User, userSchema } from '@eavelight/api';
import { z } from 'zod';

import type { SyncDependencies } from '../dependencies';
import { createSecureItem } from '../storage/secureItem';
import { parseValue, serializeValue } from '../storage/storedValue';

const TOKEN_ITEM_NAME = 'session';
const USER_KEY = 'session/user';

const tokenSchema = z.object({ token: z.string(), userId: z.string() });

type SessionStores = Pick<SyncDependencies, 'storage' | 'secureStorage'>;

/** Requires both halves, because the iOS keychain keeps a token after the app is deleted. */
export async function loadSession(stores: SessionStores): Promise<SignInResult | null> {
  const [session, userText] = await Promise.all([
    createSecureItem(stores.secureStorage, TOKEN_ITEM_NAME).read(tokenSchema),
    stores.storage.getItem(USER_KEY),
  ]);
  const user = parseValue(userText, userSchema);
  return user && user.id === session?.userId ? { token: session.token, user } : null;
}

export function saveSessionUser({ storage }: SessionStores, user: User): Promise<void> {
  return storage.setItem(USER_KEY, serializeValue(user));
}

export async function saveSession(stores: SessionStores, session: SignInResult): Promise<void> {
  const { token, user } = session;
  await saveSessionUser(stores, user);
  await createSecureItem(stores.secureStorage, TOKEN_ITEM_NAME).write({ token, userId: user.id });
}

export async function removeSession({ storage, secureStorage }: SessionStores): Promise<void> {
  await secureStorage.removeItem(TOKEN_ITEM_NAME);
  await storage.removeItem(USER_KEY);
}
