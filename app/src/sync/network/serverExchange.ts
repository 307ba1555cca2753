import {
  ApiError,
  type ChangePage,
  isApiError,
  type NetworkStatus,
  pullChanges,
} from '@eavelight/api';

import type { AccountContext } from '../account/accountContext';
import { getCreatedIds } from '../edits/dependents';
import type { Edit, EditOfKind, QueuedEdit } from '../edits/edit';
import type { Rejection } from '../edits/noticeList';
import { sendEdit } from '../edits/sendEdit';
import { uploadEdits } from '../edits/uploadEdits';
import type { LoadProgress } from '../state';
import { reportOverwrittenEffects } from './effectOverwrites';
import type { NetworkReplica } from './networkReplica';

const FALLBACK_TIMEZONE = 'UTC';

/** The devices whose local key is not needed once `edit` is on the server. */
function getReleasedDeviceIds(edit: Edit): string[] {
  if (edit.kind === 'createDevice') return [edit.device.id];
  if (edit.kind === 'confirmDeviceReset') return edit.deviceIds;
  return edit.kind === 'removeDevices' && edit.isForced ? edit.deviceIds : [];
}

interface ExchangeListeners {
  onProgress: (progress: LoadProgress) => void;
  onRecords: () => void;
  onLease: () => void;
  onStatus: (status: NetworkStatus) => void;
  onNotFound: () => void;
}

/** Uploads one network's edits, then fetches its keys, records and leases. Runs must not overlap. */
export class ServerExchange {
  private staleMarkCount = 0;

  constructor(
    private readonly replica: NetworkReplica,
    private readonly context: AccountContext,
    private readonly listeners: ExchangeListeners,
  ) {}

  /** Makes the next run refetch what has no revision: the lease and the status. */
  markStale(): void {
    this.staleMarkCount += 1;
  }

  async run(): Promise<void> {
    const { addressStore, cache } = this.replica;
    await this.exchangeChanges().catch((error: unknown) => {
      if (isApiError(error, 'not_found')) this.listeners.onNotFound();
      throw error;
    });
    this.listeners.onRecords();
    if (this.staleMarkCount > 0) await this.refreshLeaseAndStatus();
    if (cache.network?.permissions.includes('commission')) {
      await addressStore.replenishBlocks();
    }
  }

  /** The server answers with a new address if it gave this phone's address to another one. */
  private async refreshLeaseAndStatus(): Promise<void> {
    const { addressStore, cache, networkId } = this.replica;
    const handledMarkCount = this.staleMarkCount;
    await addressStore.requestLease(() => ({
      ivIndex: addressStore.record.lease?.ivIndex ?? cache.network?.ivIndex ?? 0,
      isRenewal: false,
    }));
    this.listeners.onLease();
    this.listeners.onStatus(await this.context.api.getStatus(networkId));
    this.staleMarkCount -= handledMarkCount;
  }

  private async exchangeChanges(): Promise<void> {
    try {
      await this.uploadEdits();
    } catch (error) {
      // An edit that the server keeps failing on must not hide other people's changes.
      if (isApiError(error, 'internal_error')) await this.pullRecords();
      throw error;
    }
    await this.pullRecords();
  }

  private uploadEdits(): Promise<void> {
    const { api, queue } = this.context;
    const { keyStore, networkId } = this.replica;
    return uploadEdits(queue, {
      networkId,
      send: (entry) => sendEdit(entry, { api, networkId, keyStore }),
      onRejection: (entry, error) =>
        entry.edit.kind === 'createNetwork'
          ? this.rejectCreation(entry, entry.edit, error)
          : this.rejectEdit(entry, error),
    });
  }

  /** Pulls first, which fails for a removed member and shows the records that won otherwise. */
  private async rejectEdit(entry: QueuedEdit, rejection: Rejection): Promise<void> {
    await this.pullRecords();
    const { cache } = this.replica;
    const uncreatedIds = getCreatedIds(entry.edit).filter((id) => !cache.hasRecord(id));
    await this.context.queue.rejectEntry(entry, rejection, uncreatedIds);
    this.listeners.onRecords();
  }

  private async rejectCreation(
    entry: QueuedEdit,
    edit: EditOfKind<'createNetwork'>,
    rejection: Rejection,
  ): Promise<void> {
    const { notices, queue } = this.context;
    const { networkId } = this.replica;
    const { timezone } = edit;
    const isTimezoneRejected =
      rejection instanceof ApiError && rejection.fields.some(({ field }) => field === 'timezone');
    if (isTimezoneRejected && timezone !== FALLBACK_TIMEZONE) {
      // A time zone that the server does not know must not cost the whole installation.
      const rejectedEdit: Edit = { kind: 'updateNetwork', changes: { timezone } };
      await notices.addNotice({ ...entry, edit: rejectedEdit }, rejection);
      return queue.replaceEdit(entry, { ...edit, timezone: FALLBACK_TIMEZONE });
    }
    await queue.rejectNetwork(networkId, rejection);
  }

  private async pullRecords(): Promise<void> {
    const { networkList, queue } = this.context;
    const { cache, keyStore, networkId } = this.replica;
    const acknowledgedEntries = queue.getAcknowledgedEntries(networkId);
    await pullChanges(this.context.api, {
      networkId,
      cursor: cache.cursor,
      onPage: (page) => this.savePage(page),
      onReset: () => cache.clear(),
    });
    const records = cache.takeSnapshot();
    if (!records) return;

    const { effects, network } = records;
    await networkList.saveNetwork(network);
    await reportOverwrittenEffects(this.context, networkId, { effects, acknowledgedEntries });
    const releasedIds = acknowledgedEntries.flatMap(({ edit }) => getReleasedDeviceIds(edit));
    await keyStore.removeLocalDeviceKeys(releasedIds);
    await queue.removeEntries(acknowledgedEntries);
  }

  /** Saves the keys first, so that the records never name a key that this phone lacks. */
  private async savePage(page: ChangePage): Promise<void> {
    const { cache, keyStore, networkId } = this.replica;
    if (page.network.keyVersion !== keyStore.keys?.keyVersion) {
      await keyStore.saveServerKeys(await this.context.api.getKeys(networkId));
    }
    await cache.savePage(page);
    if (cache.phase === 'complete') return;
    const totalDeviceCount = page.network.deviceCount;
    const loadedDeviceCount = Math.min(cache.countRecords('devices'), totalDeviceCount);
    this.listeners.onProgress({ loadedDeviceCount, totalDeviceCount });
  }
}
