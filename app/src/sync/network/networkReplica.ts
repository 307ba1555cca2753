import { createEmptyRecords, type NetworkRecords } from '@eavelight/api';
import { shallow } from 'zustand/vanilla/shallow';

import type { AccountContext } from '../account/accountContext';
import { AddressStore } from '../addresses/addressStore';
import { RecordCache } from '../cache/recordCache';
import { applyNetworkListEdits } from '../edits/apply/accountEdits';
import { applyEdits } from '../edits/apply/applyEdits';
import type { KeyStore } from '../keys/keyStore';

/** What this phone stores of one network. Loading and unloading calls must not overlap. */
export class NetworkReplica {
  readonly addressStore: AddressStore;
  readonly keyStore: KeyStore;
  readonly cache: RecordCache;
  private readonly loadedParts = new Set<'identity' | 'tables' | 'deviceKeys' | 'configurations'>();
  private view: { inputs: unknown[]; records: NetworkRecords | null } | null = null;

  constructor(
    readonly networkId: string,
    private readonly context: AccountContext,
  ) {
    const { api, dependencies, storage } = context;
    const item = storage.getControllerItem(networkId);
    this.addressStore = new AddressStore({ api, createId: dependencies.createId, item, networkId });
    this.keyStore = storage.createKeyStore(networkId);
    this.cache = new RecordCache(storage.getNetworkScope(networkId, 'records'));
  }

  get isComplete(): boolean {
    return this.loadedParts.has('configurations') && this.cache.phase !== 'repairing';
  }

  /** Loads what screens and light commands need. Resolves to whether anything was loaded. */
  async loadForScreens(): Promise<boolean> {
    if (this.loadedParts.has('tables')) return false;
    if (!this.loadedParts.has('identity')) {
      await Promise.all([this.addressStore.load(), this.keyStore.loadNetworkKeys()]);
      this.loadedParts.add('identity');
    }
    await this.cache.loadScreenTables();
    this.loadedParts.add('tables');
    return true;
  }

  /** Loads what only the reconciler and the server exchange need. */
  async loadRemainder(): Promise<boolean> {
    if (this.loadedParts.has('configurations')) return false;
    if (!this.loadedParts.has('deviceKeys')) {
      await this.keyStore.loadEncryptedKeys();
      this.loadedParts.add('deviceKeys');
    }
    await this.cache.loadConfigurations();
    this.loadedParts.add('configurations');
    return true;
  }

  /** Keys and addresses stay loaded, because a controller that is stopping may still write them. */
  unloadRecords(): void {
    this.cache.unload();
    this.view = null;
    this.loadedParts.delete('tables');
    this.loadedParts.delete('configurations');
  }

  /** The server's records with the queued edits applied, or null until the first load has ended. */
  computeRecords(): NetworkRecords | null {
    if (!this.loadedParts.has('tables')) return null;
    const serverRecords = this.cache.phase === 'downloading' ? null : this.cache.takeSnapshot();
    const entries = this.context.queue.getEntries(this.networkId);
    const inputs = [serverRecords, ...entries.map(({ edit }) => edit)];
    if (!this.view || !shallow(inputs, this.view.inputs)) {
      const records = serverRecords ?? this.getRecordsOfNewNetwork();
      this.view = { inputs, records: records && applyEdits(records, entries) };
    }
    return this.view.records;
  }

  private getRecordsOfNewNetwork(): NetworkRecords | null {
    const { queue, userId } = this.context;
    const entries = queue.getEntries(this.networkId);
    const creations = entries.filter(({ edit }) => edit.kind === 'createNetwork');
    const [network] = applyNetworkListEdits([], creations, userId);
    return network ? createEmptyRecords(network) : null;
  }
}
