import {
  type DeviceCreate,
  type Group,
  type LeaseRequest,
  type Network,
  type NetworkStatus,
  RetryingTask,
} from '@eavelight/api';
import { createPreloadedScenes } from '@eavelight/core';
import { Emitter, SerialQueue } from '@eavelight/mesh';
import { bytesToHex } from '@noble/ciphers/utils.js';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AccountContext } from '../account/accountContext';
import type { KeyValueStorage } from '../dependencies';
import { applyEdits } from '../edits/apply/applyEdits';
import { type Edit, isReport, type RecordEdit } from '../edits/edit';
import { getSubjectName } from '../edits/subjectName';
import { CLOSED_NETWORK_STATE, type NetworkState } from '../state';
import { NetworkReplica } from './networkReplica';
import { reuseEqualTables } from './reuseEqualTables';
import { ServerExchange } from './serverExchange';

const MESH_KEY_LENGTH = 16;
/** Lets the first screen render before configurations and device keys are loaded. */
const FIRST_SYNC_DELAY_MS = 200;
/** Lets the controller's consecutive reports coalesce into one request. */
const REPORT_DELAY_MS = 500;

export interface NewGroup extends Partial<Pick<Group, 'kind' | 'deviceIds' | 'groupIds'>> {
  name: string;
  /** Queued after the creation, in the same change of the records. */
  followingEdits?: readonly RecordEdit[];
}

export type NewNetwork = Pick<Network, 'name' | 'timezone'>;

/** One network's records, keys and addresses, kept in sync while at least one caller has it open. */
export class NetworkSync {
  readonly store = createStore<NetworkState>(() => CLOSED_NETWORK_STATE);
  /** Values that stay on this phone and are cleared with the network's cache. */
  readonly localStorage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  private readonly replica: NetworkReplica;
  private readonly exchange: ServerExchange;
  private readonly replicaAccess = new SerialQueue();
  private readonly task = new RetryingTask(() => this.replicaAccess.run(() => this.attemptSync()));
  private readonly statusEvents = new Emitter<NetworkStatus>();
  private openCount = 0;
  private isStopped = false;

  constructor(
    readonly networkId: string,
    private readonly context: AccountContext,
    private readonly scheduleAccountSync: () => void,
  ) {
    const localStorage = context.storage.getNetworkScope(networkId, 'local');
    this.localStorage = {
      getItem: (key) => localStorage.getItem(key),
      setItem: async (key, text) => (this.isStopped ? undefined : localStorage.setItem(key, text)),
    };
    this.replica = new NetworkReplica(networkId, context);
    this.exchange = new ServerExchange(this.replica, context, {
      onProgress: (progress) => this.publishState({ progress }),
      onRecords: () => this.publishRecords(),
      onLease: () => this.publishState(),
      onStatus: (status) => this.receiveStatus(status),
      onNotFound: scheduleAccountSync,
    });
  }

  get isOpen(): boolean {
    return this.openCount > 0 && !this.isStopped;
  }

  /** Valid once the status is `ready`. */
  get controllerId(): string {
    return this.replica.addressStore.record.controllerId;
  }

  open(): void {
    if (++this.openCount > 1) return;
    this.exchange.markStale();
    this.replicaAccess.run(() => this.loadForScreens()).catch(this.context.dependencies.onError);
    this.task.scheduleRun(FIRST_SYNC_DELAY_MS);
  }

  close(): void {
    this.openCount -= 1;
    void this.replicaAccess.run(() => {
      if (this.openCount === 0) {
        this.replica.unloadRecords();
        this.publishState(CLOSED_NETWORK_STATE);
      }
      return Promise.resolve();
    });
  }

  /** Resolves when everything that is cached is in the state. */
  async waitUntilLoaded(): Promise<void> {
    if (!this.replica.isComplete) await this.replicaAccess.run(() => this.loadFullReplica());
  }

  /** Uploads the queued edits, then pulls. Resolves to whether both succeeded. */
  pull(): Promise<boolean> {
    return this.task.runNow();
  }

  /** Pulls, and also refetches what has no revision: the lease and the status. */
  refresh(): Promise<boolean> {
    this.exchange.markStale();
    return this.pull();
  }

  /** Resolves once `edit` is in storage and in the records. */
  submitEdit(edit: RecordEdit): Promise<void> {
    return this.enqueueEdits([edit]);
  }

  /** Queues `edits` in order, with one storage write and one change of the records. */
  submitEdits(edits: readonly RecordEdit[]): Promise<void> {
    return this.enqueueEdits(edits);
  }

  /** Queues the creation of this network, which works offline from then on. */
  async create({ name, timezone }: NewNetwork): Promise<void> {
    const { getRandomBytes } = this.context.dependencies;
    const createKey = (): string => bytesToHex(getRandomBytes(MESH_KEY_LENGTH));
    const { addressStore, keyStore } = this.replica;
    const { controllerId } = this;
    await keyStore.saveInitialKeys({ generation: 0, netKey: createKey(), appKey: createKey() });
    await addressStore.assignCreatorAddresses();
    await this.enqueueEdits([{ kind: 'createNetwork', name, timezone, controllerId }], name);
  }

  /** Creates a group or zone with the preloaded scenes, and resolves to its ID. */
  async createGroup(newGroup: NewGroup): Promise<string> {
    const { name, kind = 'group', deviceIds = [], groupIds = [], followingEdits = [] } = newGroup;
    const { createId } = this.context.dependencies;
    const meshGroupAddress = await this.getReplica().addressStore.allocateAddresses('group', 1);
    const scenes = createPreloadedScenes(createId);
    const group = { id: createId(), name, kind, deviceIds, groupIds, meshGroupAddress, scenes };
    await this.enqueueEdits([{ kind: 'createGroup', group }, ...followingEdits]);
    return group.id;
  }

  async allocateUnicastAddress(elementCount: number): Promise<number> {
    return this.getReplica().addressStore.allocateAddresses('unicast', elementCount);
  }

  /** Resolves once the device and its key are in storage. */
  async addDevice({ deviceKey, ...device }: DeviceCreate): Promise<void> {
    await this.getReplica().keyStore.saveLocalDeviceKey(device.id, deviceKey);
    await this.enqueueEdits([{ kind: 'createDevice', device }]);
  }

  async requestLease(request: LeaseRequest): Promise<void> {
    await this.getReplica().addressStore.requestLease(() => request);
    this.publishState();
  }

  loadSequenceState(): Promise<string | null> {
    return Promise.resolve(this.replica.addressStore.record.sequenceState);
  }

  async saveSequenceState(text: string): Promise<void> {
    await this.getReplica().addressStore.saveSequenceState(text);
  }

  /** Delivers the whole status now and after each reconnection, and every change in between. */
  subscribeToStatus(listener: (status: NetworkStatus) => void): () => void {
    this.exchange.markStale();
    this.task.scheduleRun();
    return this.statusEvents.subscribe(listener);
  }

  receiveRevision(revision: number): void {
    if (revision > (this.replica.cache.network?.revision ?? -1)) this.task.scheduleRun();
  }

  receiveStatus(status: NetworkStatus): void {
    this.statusEvents.emit(status);
  }

  /** Waits for a running pull, whose page may predate `changes` and would undo them. */
  receiveGateway(changes: Pick<Network, 'gateway' | 'gatewayId'>): void {
    void this.replicaAccess.run(() => {
      this.replica.cache.patchNetwork(changes);
      this.publishRecords();
      return Promise.resolve();
    });
  }

  /** Ends this instance for good. The last records stay readable for screens that are closing. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.store.setState({ status: 'removed', keys: null, lease: null });
    await this.task.stop();
    await this.replicaAccess.run(() => this.replica.addressStore.waitUntilIdle());
  }

  private getReplica(): NetworkReplica {
    if (this.isStopped) throw new Error(`The network ${this.networkId} is no longer accessible.`);
    return this.replica;
  }

  private async loadForScreens(): Promise<void> {
    if (!this.isStopped && (await this.replica.loadForScreens())) this.publishRecords();
  }

  private async loadFullReplica(): Promise<void> {
    await this.loadForScreens();
    if (!this.isStopped && (await this.replica.loadRemainder())) this.publishRecords();
  }

  private async enqueueEdits(edits: readonly Edit[], name?: string): Promise<void> {
    const { networkId } = this.getReplica();
    const editedRecords = this.store.getState().records;
    const newEdits = edits.map((edit) => ({
      edit,
      subjectName: name ?? (editedRecords && getSubjectName(edit, editedRecords)) ?? null,
    }));
    const entries = await this.context.queue.appendEdits(networkId, newEdits);
    const { records } = this.store.getState();
    this.publishState({ records: records && applyEdits(records, entries) });
    if (this.isOpen) this.task.scheduleRun(edits.every(isReport) ? REPORT_DELAY_MS : 0);
    else this.scheduleAccountSync();
  }

  private async attemptSync(): Promise<boolean> {
    const { dependencies, reachability } = this.context;
    if (!this.isOpen) return !this.isStopped;
    try {
      await this.loadFullReplica();
      const hasSucceeded = await reachability.attemptExchange(() => this.exchange.run());
      if (!hasSucceeded) this.publishRecords('failed');
      return hasSucceeded;
    } catch (error) {
      dependencies.onError(error);
      if (!this.store.getState().records) this.publishState({ status: 'failed' });
      return false;
    }
  }

  private publishRecords(statusWithoutRecords = this.store.getState().status): void {
    const nextRecords = this.replica.computeRecords();
    if (!nextRecords) return this.publishState({ status: statusWithoutRecords });
    const records = reuseEqualTables(this.store.getState().records ?? nextRecords, nextRecords);
    const { isComplete } = this.replica;
    this.publishState({ status: 'ready', progress: null, records, isComplete });
  }

  private publishState(changes: Partial<NetworkState> = {}): void {
    const { addressStore, keyStore } = this.replica;
    const { lease, isRemoteOnly } = addressStore.record;
    const state = {
      ...this.store.getState(),
      ...changes,
      keys: keyStore.keys,
      lease,
      isRemoteOnly,
    };
    if (!this.isStopped && !shallow(state, this.store.getState())) this.store.setState(state);
  }
}
