import { type KeyGeneration, type NetworkKeys, networkKeysSchema } from '@eavelight/api';
import { groupBy, omit, pick } from 'es-toolkit';
import { z } from 'zod';

import type { KeyValueStorage } from '../dependencies';
import { readAllEntries } from '../storage/scopedStorage';
import type { SecureItem } from '../storage/secureItem';
import type { Cipher } from './cipher';
import { decryptDeviceKeys, type DeviceKeys, encryptDeviceKeys } from './deviceKeyChunk';

/** Matches no `Network.keyVersion`, so the next pull fetches the keys. */
const UNKNOWN_KEY_VERSION = -1;
/** Keeps the secure storage item under its limit of 2,048 bytes. */
const SECURE_GENERATION_COUNT = 8;
/** A device key is cached in the chunk named after the first digit of its device ID. */
const CHUNK_NAMES = [...'0123456789abcdef'];
const GENERATIONS_KEY = 'generations';

const { generations: generationsSchema } = networkKeysSchema.shape;
const secureKeysSchema = networkKeysSchema.omit({ deviceKeys: true });

interface KeyStorage {
  cipher: Cipher;
  networkKeysItem: SecureItem;
  /** The server's device keys and all key generations, encrypted. */
  cachedKeys: KeyValueStorage;
  /** Device keys that the server may not have, encrypted. Clearing the cache keeps them. */
  localDeviceKeys: KeyValueStorage;
}

function groupDeviceIds(deviceKeys: DeviceKeys): Partial<Record<string, string[]>> {
  return groupBy(Object.keys(deviceKeys), (deviceId) => deviceId.charAt(0));
}

/** One network's keys. */
export class KeyStore {
  /** The server's keys and the local device keys. Its identity changes only with its contents. */
  keys: NetworkKeys | null = null;
  private serverKeys: NetworkKeys | null = null;
  private localDeviceKeys: DeviceKeys = {};
  /** The chunks in storage that match `serverKeys`. */
  private currentChunkNames = new Set<string>();

  constructor(private readonly storage: KeyStorage) {}

  /** Loads the newest network and application keys, which suffice to control lights. */
  async loadNetworkKeys(): Promise<void> {
    const storedKeys = await this.storage.networkKeysItem.read(secureKeysSchema);
    this.serverKeys = storedKeys && { ...storedKeys, deviceKeys: {} };
    this.mergeKeys();
  }

  /** Loads the device keys and the older generations. Call it after `loadNetworkKeys`. */
  async loadEncryptedKeys(): Promise<void> {
    const { cipher, localDeviceKeys } = this.storage;
    for (const [deviceId, text] of await readAllEntries(localDeviceKeys)) {
      const deviceKey = await cipher.decryptValue(text, z.string());
      if (deviceKey) this.localDeviceKeys[deviceId] = deviceKey;
    }
    this.serverKeys &&= await this.addCachedKeys(this.serverKeys);
    this.mergeKeys();
  }

  getDeviceKey(deviceId: string): string | undefined {
    return this.localDeviceKeys[deviceId] ?? this.serverKeys?.deviceKeys[deviceId];
  }

  saveInitialKeys(generation: KeyGeneration): Promise<void> {
    return this.saveServerKeys({
      keyVersion: UNKNOWN_KEY_VERSION,
      generations: [generation],
      deviceKeys: {},
    });
  }

  /** Writes `keyVersion` last, so that an interrupted save is repeated. */
  async saveServerKeys(keys: NetworkKeys): Promise<void> {
    const { cipher, cachedKeys, networkKeysItem } = this.storage;
    const previousKeys = this.serverKeys?.deviceKeys ?? {};
    const previousIdsByName = groupDeviceIds(previousKeys);
    const idsByName = groupDeviceIds(keys.deviceKeys);
    for (const name of CHUNK_NAMES) {
      const deviceIds = idsByName[name] ?? [];
      const isUnchanged =
        deviceIds.length === (previousIdsByName[name]?.length ?? 0) &&
        deviceIds.every((deviceId) => keys.deviceKeys[deviceId] === previousKeys[deviceId]);
      if (isUnchanged && this.currentChunkNames.has(name)) continue;
      this.currentChunkNames.delete(name);
      // One write for each chunk lets the app handle input between them.
      await cachedKeys.setItem(
        name,
        await encryptDeviceKeys(cipher, pick(keys.deviceKeys, deviceIds)),
      );
    }
    await cachedKeys.setItem(GENERATIONS_KEY, await cipher.encryptValue(keys.generations));
    await networkKeysItem.write({
      keyVersion: keys.keyVersion,
      generations: keys.generations.slice(-SECURE_GENERATION_COUNT),
    });
    this.serverKeys = keys;
    this.currentChunkNames = new Set(CHUNK_NAMES);
    this.mergeKeys();
  }

  async saveLocalDeviceKey(deviceId: string, deviceKey: string): Promise<void> {
    const { cipher, localDeviceKeys } = this.storage;
    await localDeviceKeys.setItem(deviceId, await cipher.encryptValue(deviceKey));
    this.localDeviceKeys[deviceId] = deviceKey;
    this.mergeKeys();
  }

  async removeLocalDeviceKeys(deviceIds: readonly string[]): Promise<void> {
    const storedIds = deviceIds.filter((deviceId) => deviceId in this.localDeviceKeys);
    if (storedIds.length === 0) return;
    await this.storage.localDeviceKeys.multiRemove(storedIds);
    this.localDeviceKeys = omit(this.localDeviceKeys, storedIds);
    this.mergeKeys();
  }

  private async addCachedKeys(networkKeys: NetworkKeys): Promise<NetworkKeys> {
    const { cipher, cachedKeys } = this.storage;
    const deviceKeys: DeviceKeys = {};
    for (const name of CHUNK_NAMES) {
      const chunk = await decryptDeviceKeys(cipher, await cachedKeys.getItem(name));
      if (chunk) this.currentChunkNames.add(name);
      Object.assign(deviceKeys, chunk);
    }
    const generationsText = await cachedKeys.getItem(GENERATIONS_KEY);
    const generations = await cipher.decryptValue(generationsText, generationsSchema);
    const isIntact = generations !== null && this.currentChunkNames.size === CHUNK_NAMES.length;
    return {
      keyVersion: isIntact ? networkKeys.keyVersion : UNKNOWN_KEY_VERSION,
      generations: generations ?? networkKeys.generations,
      deviceKeys,
    };
  }

  private mergeKeys(): void {
    const { serverKeys, localDeviceKeys } = this;
    this.keys =
      serverKeys && Object.keys(localDeviceKeys).length > 0
        ? { ...serverKeys, deviceKeys: { ...serverKeys.deviceKeys, ...localDeviceKeys } }
        : serverKeys;
  }
}
