import {
  type ApiSocket,
  createApiClient,
  type Notification,
  RetryingTask,
  type SignInResult,
  type User,
  type UserUpdate,
} from '@eavelight/api';
import { sortByName } from '@eavelight/core';
import { SerialQueue } from '@eavelight/mesh';
import { isEqual } from 'es-toolkit';

import type { SyncDependencies } from '../dependencies';
import { applyNetworkListEdits, applyUserUpdate } from '../edits/apply/accountEdits';
import { isReport } from '../edits/edit';
import { EditQueue } from '../edits/editQueue';
import { NoticeList } from '../edits/noticeList';
import { uploadEdits } from '../edits/uploadEdits';
import type { SyncState } from '../state';
import { AccountStorage } from '../storage/accountStorage';
import { clearStorage } from '../storage/scopedStorage';
import type { AccountContext } from './accountContext';
import { connectLiveUpdates } from './liveUpdates';
import { NetworkList } from './networkList';
import { NetworkRegistry } from './networkRegistry';
import { createQueryClient, persistQueries } from './queryCache';
import { Reachability } from './reachability';
import { saveSessionUser } from './session';

interface AccountListeners {
  onChange: () => void;
  onNotification: (notification: Notification) => void;
  onUnauthenticated: (token: string) => void;
}

/** Everything that belongs to one session. After `stop`, no late result has any effect. */
export class AccountSync {
  readonly token: string;
  readonly context: AccountContext;
  readonly networks: NetworkRegistry;
  private user: User;
  private hasSyncFailed = false;
  private socket: ApiSocket | null = null;
  private readonly abortController = new AbortController();
  private readonly noticeRetries = new SerialQueue();
  private readonly task = new RetryingTask(() => this.attemptSync());

  constructor(
    dependencies: SyncDependencies,
    { token, user }: SignInResult,
    private readonly listeners: AccountListeners,
  ) {
    const { apiUrl: baseUrl, createId, onError } = dependencies;
    const { onChange, onUnauthenticated } = listeners;
    const { signal } = this.abortController;
    const storage = new AccountStorage(dependencies, user.id);
    const notices = new NoticeList(storage.notices, onChange);
    this.token = token;
    this.user = user;
    this.context = {
      userId: user.id,
      api: createApiClient({ baseUrl, getToken: () => token, onUnauthenticated, signal }),
      dependencies,
      networkList: new NetworkList(storage.cache, onChange),
      notices,
      queryClient: createQueryClient(),
      queue: new EditQueue({ storage: storage.edits, notices, createId, onChange }),
      reachability: new Reachability(onChange, onError),
      signal,
      storage,
    };
    this.networks = new NetworkRegistry(this.context, () => this.scheduleSync());
  }

  async load(): Promise<void> {
    const { dependencies, networkList, notices, queryClient, queue, signal, storage } =
      this.context;
    await Promise.all([
      notices.load().then(() => queue.load()),
      networkList.load(),
      persistQueries(queryClient, storage.cache, signal).catch(dependencies.onError),
    ]);
  }

  connect(): void {
    const { dependencies, reachability, signal } = this.context;
    this.socket = connectLiveUpdates(this.context, {
      token: this.token,
      networks: this.networks,
      onConnect: () => void this.synchronize(),
      onNotification: this.listeners.onNotification,
      scheduleAccountSync: (delayMs) => this.scheduleSync(delayMs),
    });
    this.scheduleSync();
    const unsubscribe = dependencies.connectivity.subscribe((isConnected) => {
      reachability.setConnected(isConnected);
      if (isConnected) void this.synchronize();
      else this.socket?.disconnect();
    });
    signal.addEventListener('abort', unsubscribe);
  }

  getState(): SyncState {
    const { networkList, notices, queue, reachability, userId } = this.context;
    const { lastNetworkId, isFetched } = networkList.value;
    const networks = applyNetworkListEdits(networkList.value.networks, queue.entries, userId);
    const pendingEntries = queue.entries.filter((entry) => !entry.isAcknowledged);
    const statusWithoutList = this.hasSyncFailed ? 'failed' : 'loading';
    return {
      sessionStatus: 'signedIn',
      user: queue.entries
        .flatMap(({ edit }) => (edit.kind === 'updateUser' ? [edit.changes] : []))
        .reduce<User>(applyUserUpdate, this.user),
      expiredEmail: null,
      networks: sortByName(networks),
      networkListStatus: isFetched || networks.length > 0 ? 'ready' : statusWithoutList,
      lastNetworkId: networks.some(({ id }) => id === lastNetworkId) ? lastNetworkId : null,
      isOnline: reachability.isOnline,
      pendingEditCount: pendingEntries.filter(({ edit }) => !isReport(edit)).length,
      notices: notices.notices,
    };
  }

  scheduleSync(delayMs?: number): void {
    this.task.scheduleRun(delayMs);
  }

  async synchronize(): Promise<boolean> {
    void this.context.queryClient.invalidateQueries({}, { cancelRefetch: false });
    const refreshes = this.networks.getOpenNetworks().map((network) => network.refresh());
    const results = await Promise.all([this.task.runNow(), ...refreshes]);
    return results.every(Boolean);
  }

  async updateUser(changes: UserUpdate): Promise<void> {
    const edit = { kind: 'updateUser', changes } as const;
    await this.context.queue.appendEdits(null, [{ edit, subjectName: null }]);
    this.scheduleSync();
  }

  async retryNotice(noticeId: string): Promise<void> {
    await this.noticeRetries.run(() => this.requeueNotice(noticeId));
    await this.synchronize();
  }

  /** Resolves when nothing of this session can write to storage any more. */
  async stop(): Promise<void> {
    this.abortController.abort();
    this.socket?.disconnect();
    this.socket = null;
    await this.task.stop();
    await this.networks.stop();
    await this.context.queue.waitUntilIdle();
    await this.context.networkList.waitUntilIdle();
  }

  /** Keeps the edit queue, the notices, the addresses and the keys that were never uploaded. */
  async clearCaches(): Promise<void> {
    await this.networks.clearCaches();
    await clearStorage(this.context.storage.cache);
  }

  /** Removes what `clearCaches` keeps, for an account that no longer exists. */
  async eraseData(): Promise<void> {
    await this.networks.removeAllNetworks();
    await this.context.storage.eraseAll();
  }

  private async requeueNotice(noticeId: string): Promise<void> {
    const { notices, queue } = this.context;
    const notice = notices.notices.find(({ id }) => id === noticeId);
    if (!notice || notice.edit.kind === 'unreadable') return;
    await queue.appendEdits(notice.networkId, [
      { edit: notice.edit, subjectName: notice.subjectName },
      ...notice.dependents.map((edit) => ({ edit, subjectName: null })),
    ]);
    await notices.removeNotice(noticeId);
  }

  private async attemptSync(): Promise<boolean> {
    const hasSucceeded = await this.context.reachability.attemptExchange(async () => {
      await this.context.networkList.fetchNetworks(this.context.api);
      await this.networks.removeUnlistedNetworks();
      await this.syncUser();
    });
    this.hasSyncFailed = !hasSucceeded;
    this.listeners.onChange();
    if (!hasSucceeded) return false;
    if (this.socket?.active === false) this.socket.connect();
    return this.networks.flushClosedNetworks();
  }

  private async syncUser(): Promise<void> {
    const { api, dependencies, queue } = this.context;
    await uploadEdits(queue, {
      networkId: null,
      send: async ({ id, edit }) =>
        edit.kind === 'updateUser' && api.updateUser(edit.changes, { idempotencyKey: id }),
      onRejection: (entry, error) => queue.rejectEntry(entry, error),
    });
    const user = await api.getUser();
    if (!isEqual(user, this.user)) await saveSessionUser(dependencies, user);
    this.user = user;
    await queue.removeEntries(queue.getAcknowledgedEntries(null));
  }
}
