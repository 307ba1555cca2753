export {
  bytesToHex,
  concatBytes,
  equalBytes,
  hexToBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';

/** Reads a big-endian unsigned integer. The caller has checked the length of `bytes`. */
export function readUint(bytes: Uint8Array, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = offset; index < offset + byteCount; index++) {
    value = value * 0x100 + (bytes[index] ?? 0);
  }
  return value;
}

/** Encodes an unsigned integer of at most 32 bits, big-endian. */
export function encodeUint(value: number, byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  writeUint(bytes, 0, byteCount, value);
  return bytes;
}

/** Writes an unsigned integer of at most 32 bits, big-endian. */
export function writeUint(
  bytes: Uint8Array,
  offset: number,
  byteCount: number,
  value: number,
): void {
  for (let index = offset + byteCount - 1, rest = value; index >= offset; index--, rest >>>= 8) {
    bytes[index] = rest;
  }
}
