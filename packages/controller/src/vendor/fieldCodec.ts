import { BitReader, BitWriter, type Field, unsignedField } from '@eavelight/mesh';
import crc32 from 'crc-32';

export const uint32 = unsignedField(32);

/** CRC-32 (IEEE 802.3) as an unsigned integer. Zero bytes have checksum 0. */
export function computeChecksum(bytes: Uint8Array): number {
  return crc32.buf(bytes) >>> 0;
}

export function encodeField<Value>(field: Field<Value>, value: Value): Uint8Array {
  const writer = new BitWriter();
  field.write(writer, value, 'value');
  return writer.toBytes();
}

/** Returns null if `bytes` is truncated, too long, or holds a prohibited value. */
export function decodeField<Value>(field: Field<Value>, bytes: Uint8Array): Value | null {
  const reader = new BitReader(bytes);
  const value = field.read(reader);
  return reader.remainingBitCount < 8 ? value : null;
}

export function splitBytes(bytes: Uint8Array, chunkLength: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / chunkLength) }, (_, index) =>
    bytes.subarray(index * chunkLength, (index + 1) * chunkLength),
  );
}
