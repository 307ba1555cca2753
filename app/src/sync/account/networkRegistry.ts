import { isApiError } from '@eavelight/api';
import { uniq } from 'es-toolkit';

import { NetworkSync, type NewNetwork } from '../network/networkSync';
import type { AccountContext } from './accountContext';

/** Holds one `NetworkSync` per network, so that its storage has a single writer. */
export class NetworkRegistry {
  private readonly networksById = new Map<string, NetworkSync>();
  /** Networks whose keys are being stored, before their creation is queued. */
  private readonly creatingIds = new Set<string>();

  constructor(
    private readonly context: AccountContext,
    private readonly scheduleAccountSync: () => void,
  ) {}

  getNetwork(networkId: string): NetworkSync {
    const network =
      this.networksById.get(networkId) ??
      new NetworkSync(networkId, this.context, this.scheduleAccountSync);
    this.networksById.set(networkId, network);
    return network;
  }

  getOpenNetworks(): NetworkSync[] {
    return [...this.networksById.values()].filter((network) => network.isOpen);
  }

  findOpenNetwork(networkId: string): NetworkSync | undefined {
    return this.getOpenNetworks().find((network) => network.networkId === networkId);
  }

  async createNetwork(newNetwork: NewNetwork): Promise<string> {
    const networkId = this.context.dependencies.createId();
    this.creatingIds.add(networkId);
    try {
      await this.getNetwork(networkId).create(newNetwork);
      return networkId;
    } finally {
      this.creatingIds.delete(networkId);
    }
  }

  /** If the network has queued edits, opens it for one pull. */
  async flushNetwork(networkId: string): Promise<boolean> {
    if (this.context.queue.getEntries(networkId).length === 0) return true;
    const network = this.getNetwork(networkId);
    network.open();
    return network.pull().finally(() => network.close());
  }

  async flushClosedNetworks(): Promise<boolean> {
    let hasSucceeded = true;
    for (const networkId of this.getQueuedNetworkIds()) {
      if (this.findOpenNetwork(networkId)) continue;
      hasSucceeded = (await this.flushNetwork(networkId)) && hasSucceeded;
    }
    return hasSucceeded;
  }

  /** Removes the networks that this phone has data for and the user no longer belongs to. */
  async removeUnlistedNetworks(): Promise<void> {
    const { api, networkList, queue } = this.context;
    for (const networkId of await this.getKnownNetworkIds()) {
      if (networkList.findNetwork(networkId) || this.isLocalOnly(networkId)) continue;
      try {
        // The list may predate the upload of a new network, so only a 404 proves a removal.
        await networkList.saveNetwork(await api.getNetwork(networkId));
      } catch (error) {
        if (!isApiError(error, 'not_found')) throw error;
        await queue.rejectNetwork(networkId, error);
        await this.removeNetwork(networkId);
      }
    }
  }

  async removeAllNetworks(): Promise<void> {
    for (const networkId of await this.getKnownNetworkIds()) await this.removeNetwork(networkId);
  }

  /** Keeps only the device keys that were never uploaded, which are useless without the rest. */
  async removeNetwork(networkId: string): Promise<void> {
    const { networkList, queue, storage } = this.context;
    await this.getNetwork(networkId).stop();
    await queue.removeEntries(queue.getEntries(networkId));
    await storage.getControllerItem(networkId).remove();
    await storage.clearNetworkCache(networkId);
    await networkList.removeNetwork(networkId);
    this.context.queryClient.removeQueries({
      predicate: ({ queryHash }) => queryHash.includes(networkId),
    });
    this.networksById.delete(networkId);
  }

  /** Clears every network's cache and keys, unless this phone has the only copy. */
  async clearCaches(): Promise<void> {
    for (const networkId of await this.getKnownNetworkIds()) {
      if (!this.isLocalOnly(networkId)) await this.context.storage.clearNetworkCache(networkId);
    }
  }

  async stop(): Promise<void> {
    await Promise.all([...this.networksById.values()].map((network) => network.stop()));
  }

  private isLocalOnly(networkId: string): boolean {
    if (this.creatingIds.has(networkId)) return true;
    const { notices, queue } = this.context;
    return [...queue.getPendingEntries(networkId), ...notices.notices].some(
      (entry) => entry.networkId === networkId && entry.edit.kind === 'createNetwork',
    );
  }

  private getQueuedNetworkIds(): string[] {
    return uniq(this.context.queue.entries.flatMap(({ networkId }) => networkId ?? []));
  }

  private async getKnownNetworkIds(): Promise<string[]> {
    const cachedIds = await this.context.storage.getCachedNetworkIds();
    const listedIds = this.context.networkList.value.networks.map(({ id }) => id);
    const queuedIds = this.getQueuedNetworkIds();
    return uniq([...cachedIds, ...listedIds, ...queuedIds, ...this.networksById.keys()]);
  }
}
