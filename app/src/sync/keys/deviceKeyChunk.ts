import type { NetworkKeys } from '@eavelight/api';
import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { z } from 'zod';

import { parseValue, serializeValue } from '../storage/storedValue';
import type { Cipher } from './cipher';

const KEY_HEX_LENGTH = 32;

const chunkSchema = z.object({ deviceIds: z.array(z.string()), ciphertext: z.string() });

export type DeviceKeys = NetworkKeys['deviceKeys'];

/** Encrypts only the keys' bytes, a fifth of their JSON, because the cipher is slow on Hermes. */
export async function encryptDeviceKeys(cipher: Cipher, deviceKeys: DeviceKeys): Promise<string> {
  const deviceIds = Object.keys(deviceKeys);
  const plaintext = hexToBytes(Object.values(deviceKeys).join(''));
  return serializeValue({
    deviceIds,
    ciphertext: await cipher.encryptBytes(plaintext, deviceIds.join()),
  });
}

/** Returns null if `text` is missing, corrupt or encrypted under another key. */
export async function decryptDeviceKeys(
  cipher: Cipher,
  text: string | null,
): Promise<DeviceKeys | null> {
  const chunk = parseValue(text, chunkSchema);
  const plaintext = chunk && (await cipher.decryptBytes(chunk.ciphertext, chunk.deviceIds.join()));
  if (!plaintext) return null;
  const hex = bytesToHex(plaintext);
  return Object.fromEntries(
    chunk.deviceIds.map((deviceId, index) => [
      deviceId,
      hex.slice(index * KEY_HEX_LENGTH, (index + 1) * KEY_HEX_LENGTH),
    ]),
  );
}
