import { hexToBytes } from '@eavelight/mesh';

/** Parses a static OOB value of 1 to 32 bytes as printed on a label. Returns null if malformed. */
export function parseSetupCode(text: string): Uint8Array | null {
  const digits = text
    .normalize('NFKC')
    .replace(/[\s:.\u200b\u2010-\u2015-]/g, '')
    .replace(/^0x/i, '')
    .replace(/o/gi, '0');
  return /^([0-9a-f]{2}){1,32}$/i.test(digits) ? hexToBytes(digits) : null;
}
