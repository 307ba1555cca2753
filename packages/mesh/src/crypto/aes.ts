import { cbc, ctr } from '@noble/ciphers/aes.js';

import { equalBytes, writeUint } from '../bytes';

export const AES_BLOCK_LENGTH = 16;
/** A 13-byte nonce leaves two bytes of each block for the length or the counter. */
const LENGTH_FIELD_SIZE = 2;
const LENGTH_FIELD_OFFSET = AES_BLOCK_LENGTH - LENGTH_FIELD_SIZE;
const ADDITIONAL_DATA_FLAG = 0x40;
const ZERO_BLOCK = new Uint8Array(AES_BLOCK_LENGTH);

export interface CcmParameters {
  key: Uint8Array;
  /** 13 bytes. */
  nonce: Uint8Array;
  micLength: number;
  additionalData?: Uint8Array;
}

/** Returns `data`, of at most one block, XORed with AES(key, block). */
export function xorWithEncryptedBlock(
  key: Uint8Array,
  block: Uint8Array,
  data: Uint8Array,
): Uint8Array {
  return ctr(key, block).encrypt(data);
}

/** AES-CCM (RFC 3610), which @noble/ciphers lacks. Returns the ciphertext followed by the MIC. */
export function encryptCcm(plaintext: Uint8Array, parameters: CcmParameters): Uint8Array {
  const { mic, data } = applyKeystream(computeMic(plaintext, parameters), plaintext, parameters);
  const sealed = new Uint8Array(data.length + mic.length);
  sealed.set(data);
  sealed.set(mic, data.length);
  return sealed;
}

/** Returns null if the MIC does not match. */
export function decryptCcm(sealed: Uint8Array, parameters: CcmParameters): Uint8Array | null {
  const dataLength = sealed.length - parameters.micLength;
  if (dataLength < 0) return null;
  const { mic, data } = applyKeystream(
    sealed.slice(dataLength),
    sealed.slice(0, dataLength),
    parameters,
  );
  return equalBytes(mic, computeMic(data, parameters)) ? data : null;
}

/** The CBC-MAC of RFC 3610, section 2.2. */
function computeMic(plaintext: Uint8Array, parameters: CcmParameters): Uint8Array {
  const { key, nonce, micLength, additionalData } = parameters;
  const additionalLength = additionalData ? LENGTH_FIELD_SIZE + additionalData.length : 0;
  const plaintextOffset = AES_BLOCK_LENGTH + roundUpToBlock(additionalLength);
  const blocks = new Uint8Array(plaintextOffset + roundUpToBlock(plaintext.length));
  const sizeFlags = (((micLength - 2) / 2) << 3) | (LENGTH_FIELD_SIZE - 1);
  blocks[0] = additionalData ? ADDITIONAL_DATA_FLAG | sizeFlags : sizeFlags;
  blocks.set(nonce, 1);
  writeUint(blocks, LENGTH_FIELD_OFFSET, LENGTH_FIELD_SIZE, plaintext.length);
  if (additionalData) {
    writeUint(blocks, AES_BLOCK_LENGTH, LENGTH_FIELD_SIZE, additionalData.length);
    blocks.set(additionalData, AES_BLOCK_LENGTH + LENGTH_FIELD_SIZE);
  }
  blocks.set(plaintext, plaintextOffset);
  const lastBlockOffset = blocks.length - AES_BLOCK_LENGTH;
  const encrypted = cbc(key, ZERO_BLOCK, { disablePadding: true }).encrypt(blocks);
  return encrypted.slice(lastBlockOffset, lastBlockOffset + micLength);
}

/** RFC 3610, section 2.3: counter block 0 masks the MIC, and the later blocks mask the data. */
function applyKeystream(
  mic: Uint8Array,
  data: Uint8Array,
  { key, nonce }: CcmParameters,
): { mic: Uint8Array; data: Uint8Array } {
  const firstCounter = new Uint8Array(AES_BLOCK_LENGTH);
  firstCounter[0] = LENGTH_FIELD_SIZE - 1;
  firstCounter.set(nonce, 1);
  const input = new Uint8Array(AES_BLOCK_LENGTH + data.length);
  input.set(mic);
  input.set(data, AES_BLOCK_LENGTH);
  const output = ctr(key, firstCounter).encrypt(input);
  return { mic: output.slice(0, mic.length), data: output.slice(AES_BLOCK_LENGTH) };
}

function roundUpToBlock(length: number): number {
  return Math.ceil(length / AES_BLOCK_LENGTH) * AES_BLOCK_LENGTH;
}
