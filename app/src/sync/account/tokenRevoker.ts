import { ApiError, createApiClient, isApiError, RetryingTask } from '@eavelight/api';
import { SerialQueue } from '@eavelight/mesh';
import { union, without } from 'es-toolkit';
import { z } from 'zod';

import type { SyncDependencies } from '../dependencies';
import { createSecureItem, type SecureItem } from '../storage/secureItem';

const TOKENS_ITEM_NAME = 'signed-out-tokens';

/** Keeps the tokens of ended sessions in secure storage until the server has revoked them. */
export class TokenRevoker {
  private readonly item: SecureItem;
  private readonly writes = new SerialQueue();
  private readonly abortController = new AbortController();
  private readonly task = new RetryingTask(() => this.attemptRevocation());

  /** Attempts the stored tokens whenever `dependencies.connectivity` reports a connection. */
  constructor(private readonly dependencies: SyncDependencies) {
    this.item = createSecureItem(dependencies.secureStorage, TOKENS_ITEM_NAME);
    const unsubscribe = dependencies.connectivity.subscribe((isConnected) => {
      if (isConnected) void this.revokeTokens();
    });
    this.abortController.signal.addEventListener('abort', unsubscribe);
  }

  addToken(token: string): Promise<void> {
    return this.updateTokens((tokens) => union(tokens, [token]));
  }

  /** Resolves to whether no token is left. A failure is retried with backoff. */
  revokeTokens(): Promise<boolean> {
    return this.task.runNow();
  }

  stop(): Promise<void> {
    this.abortController.abort();
    return this.task.stop();
  }

  private async attemptRevocation(): Promise<boolean> {
    try {
      for (const token of await this.loadTokens()) await this.revokeToken(token);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) this.dependencies.onError(error);
      return false;
    }
  }

  private async revokeToken(token: string): Promise<void> {
    const { signal } = this.abortController;
    await createApiClient({ baseUrl: this.dependencies.apiUrl, getToken: () => token, signal })
      .signOut()
      .catch((error: unknown) => {
        if (!isApiError(error, 'unauthenticated')) throw error;
      });
    await this.updateTokens((tokens) => without(tokens, token));
  }

  private async loadTokens(): Promise<string[]> {
    return (await this.item.read(z.array(z.string()))) ?? [];
  }

  private updateTokens(getTokens: (storedTokens: string[]) => string[]): Promise<void> {
    return this.writes.run(async () => {
      const tokens = getTokens(await this.loadTokens());
      await (tokens.length > 0 ? this.item.write(tokens) : this.item.remove());
    });
  }
}
