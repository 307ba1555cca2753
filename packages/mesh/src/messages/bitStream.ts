/** Reads access parameters: little-endian, least significant bit first. */
export class BitReader {
  private bitOffset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingBitCount(): number {
    return this.bytes.length * 8 - this.bitOffset;
  }

  /** Reads up to 53 bits. Returns null if fewer than `bitCount` remain. */
  readUnsigned(bitCount: number): number | null {
    if (bitCount > this.remainingBitCount) return null;
    let value = 0;
    for (let readCount = 0; readCount < bitCount;) {
      const shift = this.bitOffset % 8;
      const chunkSize = Math.min(8 - shift, bitCount - readCount);
      const chunk = ((this.bytes[this.bitOffset >> 3] ?? 0) >> shift) & ((1 << chunkSize) - 1);
      value += chunk * 2 ** readCount;
      readCount += chunkSize;
      this.bitOffset += chunkSize;
    }
    return value;
  }
}

/** Writes access parameters: little-endian, least significant bit first. */
export class BitWriter {
  private readonly bytes: number[] = [];
  private bitOffset = 0;

  /** Writes up to 53 bits. */
  writeUnsigned(value: number, bitCount: number): void {
    let remainingValue = value;
    for (let writtenCount = 0; writtenCount < bitCount;) {
      const shift = this.bitOffset % 8;
      const chunkSize = Math.min(8 - shift, bitCount - writtenCount);
      const index = this.bitOffset >> 3;
      this.bytes[index] = (this.bytes[index] ?? 0) | ((remainingValue % (1 << chunkSize)) << shift);
      remainingValue = Math.floor(remainingValue / (1 << chunkSize));
      writtenCount += chunkSize;
      this.bitOffset += chunkSize;
    }
  }

  /** A partly written last byte is padded with zero bits. */
  toBytes(): Uint8Array {
    return new Uint8Array(this.bytes);
  }
}
