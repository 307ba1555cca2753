// The functions of Mesh Protocol 1.1, section 3.9.2, under their names in the specification.
import { cmac } from '@noble/ciphers/aes.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { concatBytes, readUint, utf8ToBytes } from '../bytes';

export interface NetworkCredentials {
  nid: number;
  encryptionKey: Uint8Array;
  privacyKey: Uint8Array;
}

export function computeCmac(key: Uint8Array, message: Uint8Array): Uint8Array {
  return cmac(message, key);
}

export function computeHmac(key: Uint8Array, message: Uint8Array): Uint8Array {
  return hmac(sha256, key, message);
}

export function s1(message: Uint8Array): Uint8Array {
  return computeCmac(new Uint8Array(16), message);
}

export function s2(message: Uint8Array): Uint8Array {
  return computeHmac(new Uint8Array(32), message);
}

export function k1(n: Uint8Array, salt: Uint8Array, p: Uint8Array): Uint8Array {
  return computeCmac(computeCmac(salt, n), p);
}

export function k2(n: Uint8Array, p: Uint8Array): NetworkCredentials {
  const t = computeCmac(s1(utf8ToBytes('smk2')), n);
  const t1 = computeCmac(t, concatBytes(p, Uint8Array.of(1)));
  const encryptionKey = computeCmac(t, concatBytes(t1, p, Uint8Array.of(2)));
  const privacyKey = computeCmac(t, concatBytes(encryptionKey, p, Uint8Array.of(3)));
  return { nid: readUint(t1, 15, 1) & 0x7f, encryptionKey, privacyKey };
}

export function k3(n: Uint8Array): Uint8Array {
  return k1(n, s1(utf8ToBytes('smk3')), utf8ToBytes('id64\x01')).slice(8);
}

export function k4(n: Uint8Array): number {
  return readUint(k1(n, s1(utf8ToBytes('smk4')), utf8ToBytes('id6\x01')), 15, 1) & 0x3f;
}

export function k5(n: Uint8Array, salt: Uint8Array, p: Uint8Array): Uint8Array {
  return computeHmac(computeHmac(salt, n), p);
}
