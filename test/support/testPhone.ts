import { randomBytes, randomUUID } from 'node:crypto';

import type { DeviceCreate, SignInResult } from '@eavelight/api';
import { Emitter } from '@eavelight/mesh';

import { saveSession } from '../../app/src/sync/account/session';
import type { NetworkSync } from '../../app/src/sync/network/networkSync';
import { SyncEngine } from '../../app/src/sync/syncEngine';
import { buildDeviceCreate } from '../factories';
import { MemoryStorage } from './memoryStorage';

/** The app's real sync engine on in-memory storage, with at most one open network. */
export class TestPhone {
  readonly storage = new MemoryStorage();
  readonly secureStorage = new MemoryStorage();
  /** What the engine passed to `onError`. */
  readonly errors: unknown[] = [];
  engine: SyncEngine;
  private openedNetwork: NetworkSync | null = null;
  private isConnected = true;
  private readonly connectivityEvents = new Emitter<boolean>();

  constructor(private readonly apiUrl: string) {
    this.engine = this.createEngine();
  }

  get state() {
    return this.engine.store.getState();
  }

  get network() {
    if (!this.openedNetwork) throw new Error('No network is open.');
    return this.openedNetwork;
  }

  get networkState() {
    return this.network.store.getState();
  }

  get records() {
    const { records, status } = this.networkState;
    if (!records) throw new Error(`The network has no records; its status is ${status}.`);
    return records;
  }

  async startSignedIn(session: SignInResult) {
    await saveSession(this, session);
    await this.engine.start();
  }

  /** Resolves when the cache is loaded, without waiting for the server. */
  async openNetwork(networkId: string) {
    this.closeNetwork();
    this.openedNetwork = this.engine.openNetwork(networkId);
    await this.openedNetwork.waitUntilLoaded();
  }

  closeNetwork() {
    if (this.openedNetwork) this.engine.closeNetwork(this.openedNetwork);
    this.openedNetwork = null;
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.connectivityEvents.emit(isConnected);
  }

  /** Starts a new engine on the same storage, and reopens the network. */
  async restart(whileStopped?: () => void) {
    const networkId = this.openedNetwork?.networkId;
    this.openedNetwork = null;
    await this.engine.stop();
    whileStopped?.();
    this.engine = this.createEngine();
    await this.engine.start();
    if (networkId) await this.openNetwork(networkId);
  }

  /** Does what commissioning does before it sends Provisioning Data. */
  async addDevice(overrides: Partial<DeviceCreate> = {}) {
    const { elementCount = 4 } = overrides;
    const meshAddress = await this.network.allocateUnicastAddress(elementCount);
    const device = buildDeviceCreate({ meshAddress, elementCount, ...overrides });
    await this.network.addDevice(device);
    return device;
  }

  private createEngine() {
    return new SyncEngine({
      apiUrl: this.apiUrl,
      storage: this.storage,
      secureStorage: this.secureStorage,
      connectivity: {
        subscribe: (listener) => {
          listener(this.isConnected);
          return this.connectivityEvents.subscribe(listener);
        },
      },
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
      createId: () => randomUUID(),
      onError: (error) => this.errors.push(error),
    });
  }
}
