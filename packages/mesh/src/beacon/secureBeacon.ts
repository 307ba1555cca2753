// Mesh Protocol 1.1, section 3.10.3.
import { concatBytes, encodeUint, equalBytes, readUint } from '../bytes';
import { computeCmac } from '../crypto/derivation';
import type { NetworkKey } from '../crypto/keys';

const SECURE_BEACON_TYPE = 0x01;
const SECURE_BEACON_LENGTH = 22;
const AUTHENTICATION_OFFSET = 14;
const KEY_REFRESH_FLAG = 0x01;
const IV_UPDATE_FLAG = 0x02;

export interface NetworkFlags {
  isIvUpdateActive: boolean;
  /** True in Key Refresh phase 2. */
  isKeyRefreshActive: boolean;
}

export interface SecureBeacon extends NetworkFlags {
  ivIndex: number;
}

export interface DecodedSecureBeacon extends SecureBeacon {
  networkKey: NetworkKey;
}

export function encodeSecureBeacon(beacon: SecureBeacon, networkKey: NetworkKey): Uint8Array {
  const body = concatBytes(
    encodeNetworkFlags(beacon),
    networkKey.networkId,
    encodeUint(beacon.ivIndex, 4),
  );
  return concatBytes(
    Uint8Array.of(SECURE_BEACON_TYPE),
    body,
    computeAuthenticationValue(body, networkKey),
  );
}

export function isSecureBeacon(data: Uint8Array): boolean {
  return data.length === SECURE_BEACON_LENGTH && data[0] === SECURE_BEACON_TYPE;
}

/** Returns null unless one of `networkKeys` authenticates the beacon. */
export function decodeSecureBeacon(
  data: Uint8Array,
  networkKeys: readonly NetworkKey[],
): DecodedSecureBeacon | null {
  if (!isSecureBeacon(data)) return null;
  const body = data.slice(1, AUTHENTICATION_OFFSET);
  const networkKey = networkKeys.find(
    (key) =>
      equalBytes(key.networkId, body.slice(1, 9)) &&
      equalBytes(computeAuthenticationValue(body, key), data.slice(AUTHENTICATION_OFFSET)),
  );
  if (!networkKey) return null;
  return { ...decodeNetworkFlags(readUint(body, 0, 1)), ivIndex: readUint(body, 9, 4), networkKey };
}

export function encodeNetworkFlags(flags: NetworkFlags): Uint8Array {
  return Uint8Array.of(
    (flags.isKeyRefreshActive ? KEY_REFRESH_FLAG : 0) |
      (flags.isIvUpdateActive ? IV_UPDATE_FLAG : 0),
  );
}

export function decodeNetworkFlags(flags: number): NetworkFlags {
  return {
    isKeyRefreshActive: (flags & KEY_REFRESH_FLAG) !== 0,
    isIvUpdateActive: (flags & IV_UPDATE_FLAG) !== 0,
  };
}

function computeAuthenticationValue(body: Uint8Array, networkKey: NetworkKey): Uint8Array {
  return computeCmac(networkKey.beaconKey, body).slice(0, 8);
}
