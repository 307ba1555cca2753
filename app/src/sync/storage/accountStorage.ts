import { uniq } from 'es-toolkit';

import type { KeyValueStorage, SyncDependencies } from '../dependencies';
import { Cipher } from '../keys/cipher';
import { KeyStore } from '../keys/keyStore';
import { clearStorage, createScopedStorage } from './scopedStorage';
import { createSecureItem, type SecureItem } from './secureItem';

export function getNetworkKeysName(networkId: string): string {
  return `network-keys.${networkId}`;
}

/** The layout of one user's data in storage and in secure storage. */
export class AccountStorage {
  readonly edits: KeyValueStorage;
  readonly notices: KeyValueStorage;
  /** The network list and the queries. */
  readonly cache: KeyValueStorage;
  private readonly networks: KeyValueStorage;
  private readonly localDeviceKeys: KeyValueStorage;
  private readonly root: KeyValueStorage;
  private readonly storageKeyItem: SecureItem;
  private readonly cipher: Cipher;

  constructor(
    private readonly dependencies: Pick<
      SyncDependencies,
      'storage' | 'secureStorage' | 'getRandomBytes'
    >,
    private readonly userId: string,
  ) {
    const root = createScopedStorage(dependencies.storage, `accounts/${userId}`);
    this.edits = createScopedStorage(root, 'edits');
    this.notices = createScopedStorage(root, 'notices');
    this.localDeviceKeys = createScopedStorage(root, 'device-keys');
    this.cache = createScopedStorage(root, 'cache');
    this.networks = createScopedStorage(root, 'networks');
    this.root = root;
    this.storageKeyItem = this.getSecureItem(`storage-key.${userId}`);
    this.cipher = new Cipher(this.storageKeyItem, dependencies.getRandomBytes);
  }

  getNetworkScope(networkId: string, scope: 'records' | 'keys' | 'local'): KeyValueStorage {
    return createScopedStorage(this.networks, `${networkId}/${scope}`);
  }

  getControllerItem(networkId: string): SecureItem {
    return this.getSecureItem(`controller.${this.userId}.${networkId}`);
  }

  createKeyStore(networkId: string): KeyStore {
    return new KeyStore({
      cipher: this.cipher,
      networkKeysItem: this.getSecureItem(getNetworkKeysName(networkId)),
      cachedKeys: this.getNetworkScope(networkId, 'keys'),
      localDeviceKeys: createScopedStorage(this.localDeviceKeys, networkId),
    });
  }

  async getCachedNetworkIds(): Promise<string[]> {
    const keys = await this.networks.getAllKeys();
    return uniq(keys.map((key) => key.slice(0, key.indexOf('/'))));
  }

  /** Removes the network's records and the keys that the server holds. */
  async clearNetworkCache(networkId: string): Promise<void> {
    await this.getSecureItem(getNetworkKeysName(networkId)).remove();
    await clearStorage(createScopedStorage(this.networks, networkId));
  }

  async eraseAll(): Promise<void> {
    await this.storageKeyItem.remove();
    await clearStorage(this.root);
  }

  private getSecureItem(name: string): SecureItem {
    return createSecureItem(this.dependencies.secureStorage, name);
  }
}
