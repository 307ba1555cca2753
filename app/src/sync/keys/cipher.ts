import { SerialQueue } from '@eavelight/mesh';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { z } from 'zod';

import type { SecureItem } from '../storage/secureItem';
import { parseValue, serializeValue } from '../storage/storedValue';

const KEY_LENGTH = 32;
const NONCE_LENGTH = 24;

/** Encrypts stored values with XChaCha20-Poly1305 under a key in secure storage. */
export class Cipher {
  private readonly keyAccess = new SerialQueue();
  private key: Uint8Array | null = null;

  constructor(
    private readonly keyItem: SecureItem,
    private readonly getRandomBytes: (byteCount: number) => Uint8Array,
  ) {}

  /** `associatedText` is authenticated, but neither encrypted nor part of the result. */
  async encryptBytes(plaintext: Uint8Array, associatedText = ''): Promise<string> {
    const nonce = this.getRandomBytes(NONCE_LENGTH);
    const cipher = xchacha20poly1305(
      await this.getKey(),
      nonce,
      new TextEncoder().encode(associatedText),
    );
    return bytesToHex(concatBytes(nonce, cipher.encrypt(plaintext)));
  }

  /** Returns null if `text` is corrupt, or encrypted under another key or `associatedText`. */
  async decryptBytes(text: string, associatedText = ''): Promise<Uint8Array | null> {
    const key = await this.getKey();
    try {
      const bytes = hexToBytes(text);
      const nonce = bytes.subarray(0, NONCE_LENGTH);
      const cipher = xchacha20poly1305(key, nonce, new TextEncoder().encode(associatedText));
      return cipher.decrypt(bytes.subarray(NONCE_LENGTH));
    } catch {
      return null;
    }
  }

  encryptValue(value: unknown): Promise<string> {
    return this.encryptBytes(new TextEncoder().encode(serializeValue(value)));
  }

  /** Returns null if `text` is missing, corrupt or encrypted under another key. */
  async decryptValue<Value>(text: string | null, schema: z.ZodType<Value>): Promise<Value | null> {
    const plaintext = text === null ? null : await this.decryptBytes(text);
    return plaintext && parseValue(new TextDecoder().decode(plaintext), schema);
  }

  private getKey(): Promise<Uint8Array> {
    return this.keyAccess.run(async () => (this.key ??= await this.readOrCreateKey()));
  }

  private async readOrCreateKey(): Promise<Uint8Array> {
    const storedKey = await this.keyItem.read(z.hex().length(KEY_LENGTH * 2));
    if (storedKey) return hexToBytes(storedKey);
    const key = this.getRandomBytes(KEY_LENGTH);
    await this.keyItem.write(bytesToHex(key));
    return key;
  }
}
