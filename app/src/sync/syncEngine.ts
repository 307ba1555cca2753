import {
  type ApiClient,
  ApiError,
  createApiClient,
  type KeyGeneration,
  type Network,
  type Notification,
  type SignInResult,
  type UserUpdate,
} from '@eavelight/api';
import { Emitter, SerialQueue } from '@eavelight/mesh';
import { type QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { AccountSync } from './account/accountSync';
import { createQueryClient } from './account/queryCache';
import { loadSession, removeSession, saveSession } from './account/session';
import { TokenRevoker } from './account/tokenRevoker';
import type { SyncDependencies } from './dependencies';
import type { NetworkSync, NewNetwork } from './network/networkSync';
import { SIGNED_OUT_STATE, type SyncState } from './state';

/** The session and the data of one installation. Two running engines must not share storage. */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({
    ...SIGNED_OUT_STATE,
    sessionStatus: 'loading',
  }));
  /** Sends the token of the current session. */
  readonly api: ApiClient;
  readonly createId: () => string;
  private account: AccountSync | null = null;
  /** Non-null while the engine runs. */
  private revoker: TokenRevoker | null = null;
  private readonly signedOutQueryClient = createQueryClient();
  private readonly notifications = new Emitter<Notification>();
  private readonly transitions = new SerialQueue();

  constructor(private readonly dependencies: SyncDependencies) {
    this.createId = dependencies.createId;
    this.api = createApiClient({
      baseUrl: dependencies.apiUrl,
      getToken: () => this.getToken(),
      onUnauthenticated: (token) => this.expireSession(token),
    });
  }

  /** Each session has its own client. */
  get queryClient(): QueryClient {
    return this.account?.context.queryClient ?? this.signedOutQueryClient;
  }

  getToken(): string | null {
    return this.account?.token ?? null;
  }

  subscribeToNotifications(listener: (notification: Notification) => void): () => void {
    return this.notifications.subscribe(listener);
  }

  /** Restores the stored session without waiting for the server. Repeated calls do nothing. */
  start(): Promise<void> {
    return this.transitions.run(async () => {
      if (this.revoker) return;
      const session = await loadSession(this.dependencies);
      if (session) await this.openAccount(session);
      else this.store.setState(SIGNED_OUT_STATE);
      this.revoker = new TokenRevoker(this.dependencies);
    });
  }

  /** Ends all requests and timers, and keeps the stored session. */
  stop(): Promise<void> {
    return this.transitions.run(async () => {
      await Promise.all([this.account?.stop(), this.revoker?.stop()]);
      this.account = null;
      this.revoker = null;
      this.store.setState(this.store.getInitialState());
    });
  }

  requestCode(email: string): Promise<void> {
    return this.api.requestCode({ email });
  }

  async signIn(email: string, code: string): Promise<void> {
    const session = await this.api.verifyCode({ email, code });
    await this.endSession(this.getToken());
    await this.transitions.run(async () => {
      await saveSession(this.dependencies, session);
      await this.openAccount(session);
    });
  }

  /** Works offline. Edits that have not been uploaded wait for this user's next sign-in. */
  async signOut(): Promise<void> {
    const { token } = this.getAccount();
    await this.revoker?.addToken(token);
    await this.endSession(token);
    await this.revoker?.revokeTokens();
  }

  async signOutAll(): Promise<void> {
    const { context, token } = this.getAccount();
    await context.api.signOutAll();
    await this.endSession(token);
  }

  async deleteAccount(): Promise<void> {
    const account = this.getAccount();
    await account.context.api.deleteUser();
    await this.endSession(account.token);
    await account.eraseData();
  }

  /** Resolves to whether everything was uploaded and refreshed. */
  async synchronize(): Promise<boolean> {
    const [isSynchronized = false] = await Promise.all([
      this.account?.synchronize(),
      this.revoker?.revokeTokens(),
    ]);
    return isSynchronized;
  }

  async updateUser(changes: UserUpdate): Promise<void> {
    await this.getAccount().updateUser(changes);
  }

  /** Works offline, and resolves to the network's ID. */
  async createNetwork(network: NewNetwork): Promise<string> {
    return this.getAccount().networks.createNetwork(network);
  }

  async acceptInvite(code: string): Promise<Network> {
    const { api, networkList } = this.getAccount().context;
    const network = await api.acceptInvite({ code });
    await networkList.saveNetwork(network);
    return network;
  }

  /** Rejects unless the queued edits upload first, since they may carry the only device keys. */
  async leaveNetwork(networkId: string): Promise<void> {
    const { context, networks } = this.getAccount();
    await networks.flushNetwork(networkId);
    if (context.queue.getPendingEntries(networkId).length > 0) {
      throw new ApiError('unreachable', `The queued edits of network ${networkId} did not upload.`);
    }
    await context.api.leaveNetwork(networkId);
    await networks.removeNetwork(networkId);
  }

  async deleteNetwork(networkId: string): Promise<void> {
    const { context, networks } = this.getAccount();
    await networks.flushNetwork(networkId);
    await context.api.deleteNetwork(networkId);
    await networks.removeNetwork(networkId);
  }

  /** All callers get the same object. Each call needs one call of `closeNetwork`. */
  openNetwork(networkId: string): NetworkSync {
    const network = this.getAccount().networks.getNetwork(networkId);
    network.open();
    return network;
  }

  closeNetwork(network: NetworkSync): void {
    network.close();
    const hasQueuedEdits = this.account?.context.queue.getEntries(network.networkId).length;
    if (hasQueuedEdits) this.account?.scheduleSync();
  }

  /** Reads a network's newest keys without opening it. Empty if this phone has never opened it. */
  async loadKeyGenerations(networkId: string): Promise<KeyGeneration[]> {
    const keyStore = this.account?.context.storage.createKeyStore(networkId);
    await keyStore?.loadNetworkKeys();
    return keyStore?.keys?.generations ?? [];
  }

  setLastNetworkId(networkId: string | null): void {
    this.account?.context.networkList.saveLastNetworkId(networkId).catch(this.dependencies.onError);
  }

  async dismissNotice(noticeId: string): Promise<void> {
    await this.getAccount().context.notices.removeNotice(noticeId);
  }

  /** Queues the rejected edit and its dependents again. */
  async retryNotice(noticeId: string): Promise<void> {
    await this.getAccount().retryNotice(noticeId);
  }

  private getAccount(): AccountSync {
    if (!this.account)
      throw new ApiError('unauthenticated', 'No user is signed in.', { status: 401 });
    return this.account;
  }

  private async openAccount(session: SignInResult): Promise<void> {
    const account = new AccountSync(this.dependencies, session, {
      onChange: () => this.publishState(),
      onNotification: (notification) => this.notifications.emit(notification),
      onUnauthenticated: (token) => this.expireSession(token),
    });
    await account.load();
    this.account = account;
    account.connect();
    this.publishState();
  }

  private publishState(): void {
    const { account, store } = this;
    if (account) store.setState(replaceEqualDeep(store.getState(), account.getState()), true);
  }

  private expireSession(token: string): void {
    const expiredEmail = this.store.getState().user?.email ?? null;
    this.endSession(token, expiredEmail).catch(this.dependencies.onError);
  }

  /** Does nothing unless `token` belongs to the current session. */
  private endSession(token: string | null, expiredEmail: string | null = null): Promise<void> {
    return this.transitions.run(async () => {
      const { account } = this;
      // The 401 that follows a voluntary sign-out can arrive before that request's own response.
      if (!account && !expiredEmail) this.store.setState({ expiredEmail: null });
      if (!account || account.token !== token) return;
      this.account = null;
      this.store.setState({ ...SIGNED_OUT_STATE, expiredEmail });
      await account.stop();
      await account.clearCaches();
      await removeSession(this.dependencies);
    });
  }
}
