import { utf8ToBytes } from '../bytes';
import { k1, k2, k3, k4, type NetworkCredentials, s1 } from './derivation';

const KEY_LENGTH = 16;
const MANAGED_FLOODING_INPUT = Uint8Array.of(0);

/** A network key with the values derived from it. */
export interface NetworkKey extends NetworkCredentials {
  key: Uint8Array;
  networkId: Uint8Array;
  identityKey: Uint8Array;
  beaconKey: Uint8Array;
}

/** A key that encrypts access payloads. */
export interface AccessKey {
  kind: 'application' | 'device';
  key: Uint8Array;
  aid: number;
}

export function deriveNetworkKey(key: Uint8Array): NetworkKey {
  assertKeyLength(key);
  const label = utf8ToBytes('id128\x01');
  return {
    key,
    ...k2(key, MANAGED_FLOODING_INPUT),
    networkId: k3(key),
    identityKey: k1(key, s1(utf8ToBytes('nkik')), label),
    beaconKey: k1(key, s1(utf8ToBytes('nkbk')), label),
  };
}

export function deriveApplicationKey(key: Uint8Array): AccessKey {
  assertKeyLength(key);
  return { kind: 'application', key, aid: k4(key) };
}

export function createDeviceKey(key: Uint8Array): AccessKey {
  assertKeyLength(key);
  return { kind: 'device', key, aid: 0 };
}

export function assertKeyLength(key: Uint8Array): void {
  if (key.length !== KEY_LENGTH) {
    throw new RangeError(`A key must have ${KEY_LENGTH} bytes; received ${key.length}.`);
  }
}
