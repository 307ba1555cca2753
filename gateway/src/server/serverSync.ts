import {
  type ApiClient,
  ApiError,
  type ControllerEdit,
  type LeaseRequest,
  type NetworkStatus,
  RetryingTask,
  sendControllerEdit,
} from '@eavelight/api';
import { waitUntil } from '@eavelight/controller';
import { Emitter } from '@eavelight/mesh';

import { describeError, type Logger } from '../logger';
import type { StateStore } from '../state/stateStore';
import { batchEdits } from './batchEdits';
import { pullReplica } from './pullReplica';

const UPLOAD_DELAY_MS = 1_000;
/** The server loses events during a Redis outage, although the socket stays connected. */
const REFETCH_INTERVAL_MS = 5 * 60_000;
const REVISION_TIMEOUT_MS = 2_000;

interface ServerSyncOptions {
  api: ApiClient;
  /** The signal that cancels the requests of `api` at shutdown. */
  signal: AbortSignal;
  store: StateStore;
  logger: Logger;
  onStatus: (status: NetworkStatus) => void;
}

/** Uploads the edit queue and fetches records, keys, lease and status, retrying with backoff. */
export class ServerSync {
  /** Whether the last exchange succeeded. */
  isOnline = false;
  private readonly reachabilityChanges = new Emitter<void>();
  readonly subscribeToReachability = this.reachabilityChanges.subscribe;
  private readonly task = new RetryingTask(() => this.attemptExchange());
  private readonly refetchTimer = setInterval(() => void this.synchronize(), REFETCH_INTERVAL_MS);
  private announcedRevision = 0;
  private isExchanging = false;
  private isStatusStale = true;
  private lastFailure: string | null = null;

  constructor(private readonly options: ServerSyncOptions) {}

  /** Resolves with whether the exchange succeeded. */
  synchronize(): Promise<boolean> {
    return this.task.runNow();
  }

  scheduleUpload(): void {
    this.task.scheduleRun(UPLOAD_DELAY_MS);
  }

  /** The server replays no events. The requests also reveal a revoked token. */
  refetchMissedEvents(): void {
    this.isStatusStale = true;
    void this.synchronize();
  }

  receiveRevision(revision: number): void {
    this.announcedRevision = Math.max(this.announcedRevision, revision);
    // Most announcements echo an upload of the running exchange, which pulls afterwards.
    if (!this.isExchanging && !this.hasAnnouncedRevision()) void this.synchronize();
  }

  /** Also resolves after `REVISION_TIMEOUT_MS`. */
  async waitForAnnouncedRevision(): Promise<void> {
    await waitUntil(this.options.store.subscribe, () => this.hasAnnouncedRevision(), {
      timeoutMs: REVISION_TIMEOUT_MS,
    });
  }

  async requestLease(request: LeaseRequest): Promise<void> {
    const { api, store } = this.options;
    const { networkId, gatewayId } = store.state.pairing;
    const lease = await api.leaseController(networkId, gatewayId, request);
    await store.commitChange({ kind: 'setLease', lease });
  }

  stop(): Promise<void> {
    clearInterval(this.refetchTimer);
    return this.task.stop();
  }

  private hasAnnouncedRevision(): boolean {
    const revision = this.options.store.state.replica?.records.network.revision ?? 0;
    return revision >= this.announcedRevision;
  }

  private async attemptExchange(): Promise<boolean> {
    const { announcedRevision } = this;
    this.isExchanging = true;
    const failure = await this.exchangeChanges().then(() => null, describeError);
    this.isExchanging = false;
    if (!this.options.signal.aborted) this.recordResult(failure);
    if (failure !== null) return false;
    // Forgetting it allows for a server that is restored to an earlier revision.
    if (this.announcedRevision === announcedRevision) this.announcedRevision = 0;
    if (!this.hasAnnouncedRevision()) void this.synchronize();
    return true;
  }

  private async exchangeChanges(): Promise<void> {
    const { api, store } = this.options;
    const { editQueue } = store.state;
    try {
      for (const edit of batchEdits(editQueue.map(({ edit }) => edit))) await this.uploadEdit(edit);
    } finally {
      // An edit that the server keeps failing on must not hide other controllers' changes.
      await pullReplica(api, store);
    }
    // The edits stay applied until the pulled records include them.
    const lastChangeIndex = editQueue.at(-1)?.changeIndex;
    if (lastChangeIndex !== undefined) {
      await store.commitChange({ kind: 'dequeueEdits', lastChangeIndex });
    }
    if (this.isStatusStale) await this.fetchStatus();
    const { lease, replica } = store.state;
    if (replica && !lease) {
      await this.requestLease({ ivIndex: replica.records.network.ivIndex, isRenewal: false });
    }
  }

  /** Drops an edit that the server rejects. The reconciler repeats any work that is still due. */
  private async uploadEdit(edit: ControllerEdit): Promise<void> {
    const { api, logger, store } = this.options;
    try {
      await sendControllerEdit(api, store.state.pairing.networkId, edit);
    } catch (error) {
      if (!(error instanceof ApiError && error.isRejection)) throw error;
      logger.error(`The server rejected the edit ${edit.kind}: ${describeError(error)}`);
    }
  }

  private async fetchStatus(): Promise<void> {
    const { api, store, onStatus } = this.options;
    this.isStatusStale = false;
    onStatus(await api.getStatus(store.state.pairing.networkId));
  }

  private recordResult(failure: string | null): void {
    const { logger } = this.options;
    const isOnline = failure === null;
    if (!isOnline && failure !== this.lastFailure) logger.error(`Sync failed: ${failure}`);
    this.lastFailure = failure;
    this.isStatusStale ||= !isOnline;
    if (isOnline === this.isOnline) return;
    if (isOnline) logger.info('Synced with the server.');
    this.isOnline = isOnline;
    this.reachabilityChanges.emit();
  }
}
