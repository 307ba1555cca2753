import { p256 } from '@noble/curves/nist.js';

import { concatBytes } from '../bytes';

const SEED_LENGTH = 48;
const UNCOMPRESSED_POINT_PREFIX = Uint8Array.of(0x04);
/** With the default of 6, building the table for the first key blocks Hermes three times as long. */
const PRECOMPUTATION_WINDOW_BITS = 4;

p256.Point.BASE.precompute(PRECOMPUTATION_WINDOW_BITS);

/** A cryptographically secure source of random bytes. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

export interface KeyPair {
  privateKey: Uint8Array;
  /** The x and y coordinates of a P-256 point, 32 bytes each. */
  publicKey: Uint8Array;
}

export function generateKeyPair(getRandomBytes: GetRandomBytes): KeyPair {
  const privateKey = p256.utils.randomSecretKey(getRandomBytes(SEED_LENGTH));
  return { privateKey, publicKey: p256.getPublicKey(privateKey, false).slice(1) };
}

/** Returns the x coordinate of the ECDH result, or null if `peerPublicKey` is not on the curve. */
export function computeSharedSecret(
  privateKey: Uint8Array,
  peerPublicKey: Uint8Array,
): Uint8Array | null {
  const point = concatBytes(UNCOMPRESSED_POINT_PREFIX, peerPublicKey);
  if (!p256.utils.isValidPublicKey(point, false)) return null;
  return p256.getSharedSecret(privateKey, point, true).slice(1);
}
