import { createApiClient, type SignInResult } from '@eavelight/api';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { queryClient } from './queryClient';

interface SessionState {
  session: SignInResult | null;
  /** The account whose session the server ended. */
  expiredEmail: string | null;
}

export const useSession = create(
  persist<SessionState>(() => ({ session: null, expiredEmail: null }), { name: 'session' }),
);

/** Registers the cleanup of data that must not outlive a session. */
export function subscribeToSessionChange(listener: () => void): void {
  useSession.subscribe((state, previousState) => {
    if (state.session?.token !== previousState.session?.token) listener();
  });
}

subscribeToSessionChange(() => queryClient.clear());

// Signing in or out applies to every tab.
window.addEventListener('storage', () => void useSession.persist.rehydrate());

export const api = createApiClient({
  baseUrl: window.location.origin,
  getToken: () => useSession.getState().session?.token ?? null,
  onUnauthenticated: (token) => {
    const { session } = useSession.getState();
    if (session?.token === token)
      useSession.setState({ session: null, expiredEmail: session.user.email });
  },
});

export async function signIn(email: string, code: string): Promise<void> {
  useSession.setState({ session: await api.verifyCode({ email, code }), expiredEmail: null });
}

/** Deletes the token from this browser even if the server cannot be reached. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([api.signOut()]);
  useSession.setState({ session: null, expiredEmail: null });
}
