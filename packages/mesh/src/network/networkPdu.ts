// Mesh Protocol 1.1, sections 3.4.4 (format) and 3.9.7 (encryption and obfuscation).
import { readUint, writeUint } from '../bytes';
import {
  AES_BLOCK_LENGTH,
  type CcmParameters,
  decryptCcm,
  encryptCcm,
  xorWithEncryptedBlock,
} from '../crypto/aes';
import type { NetworkKey } from '../crypto/keys';
import { createNonce, NonceType } from '../crypto/nonce';
import { isUnicastAddress, UNASSIGNED_ADDRESS } from './address';

/** The number of 24-bit sequence numbers. */
export const SEQUENCE_LIMIT = 0x1000000;
const MAX_TTL = 0x7f;
const CONTROL_FLAG = 0x80;
const HEADER_LENGTH = 6;
const ENCRYPTED_OFFSET = 1 + HEADER_LENGTH;
const DST_LENGTH = 2;
const MIN_PDU_LENGTH = 14;
const MAX_PDU_LENGTH = 29;

export interface Sequence {
  ivIndex: number;
  seq: number;
}

interface NetworkHeader extends Sequence {
  isControl: boolean;
  ttl: number;
  src: number;
}

export interface NetworkMessage extends NetworkHeader {
  dst: number;
  transportPdu: Uint8Array;
}

export interface DecodedNetworkMessage extends NetworkMessage {
  networkKey: NetworkKey;
}

/** Proxy configuration messages are network PDUs under the proxy nonce. */
type NonceKind = 'network' | 'proxy';

export function encodeNetworkPdu(
  message: NetworkMessage,
  networkKey: NetworkKey,
  nonceKind: NonceKind = 'network',
): Uint8Array {
  const header = encodeHeader(message);
  const plaintext = new Uint8Array(DST_LENGTH + message.transportPdu.length);
  writeUint(plaintext, 0, DST_LENGTH, message.dst);
  plaintext.set(message.transportPdu, DST_LENGTH);
  const encrypted = encryptCcm(plaintext, createCcmParameters(message, networkKey, nonceKind));

  const pdu = new Uint8Array(ENCRYPTED_OFFSET + encrypted.length);
  pdu[0] = ((message.ivIndex & 1) << 7) | networkKey.nid;
  pdu.set(toggleObfuscation(header, encrypted, message.ivIndex, networkKey), 1);
  pdu.set(encrypted, ENCRYPTED_OFFSET);
  return pdu;
}

/**
 * Decrypts under `currentIvIndex` or its predecessor, as the IVI bit selects. Returns null for a
 * malformed PDU, and for one that none of `networkKeys` authenticates.
 */
export function decodeNetworkPdu(
  pdu: Uint8Array,
  networkKeys: readonly NetworkKey[],
  currentIvIndex: number,
  nonceKind: NonceKind = 'network',
): DecodedNetworkMessage | null {
  if (pdu.length < MIN_PDU_LENGTH || pdu.length > MAX_PDU_LENGTH) return null;
  const firstByte = readUint(pdu, 0, 1);
  const ivIndex = firstByte >> 7 === (currentIvIndex & 1) ? currentIvIndex : currentIvIndex - 1;
  if (ivIndex < 0) return null;
  for (const networkKey of networkKeys) {
    if (networkKey.nid !== (firstByte & 0x7f)) continue;
    const message = decryptPdu(pdu, networkKey, ivIndex, nonceKind);
    if (message) return message;
  }
  return null;
}

function decryptPdu(
  pdu: Uint8Array,
  networkKey: NetworkKey,
  ivIndex: number,
  nonceKind: NonceKind,
): DecodedNetworkMessage | null {
  const encrypted = pdu.slice(ENCRYPTED_OFFSET);
  const obfuscated = pdu.slice(1, ENCRYPTED_OFFSET);
  const header = decodeHeader(
    toggleObfuscation(obfuscated, encrypted, ivIndex, networkKey),
    ivIndex,
  );
  if (!isUnicastAddress(header.src)) return null;
  const plaintext = decryptCcm(encrypted, createCcmParameters(header, networkKey, nonceKind));
  if (!plaintext || plaintext.length <= DST_LENGTH) return null;
  const dst = readUint(plaintext, 0, DST_LENGTH);
  const isDstValid =
    nonceKind === 'proxy' ? dst === UNASSIGNED_ADDRESS : dst !== UNASSIGNED_ADDRESS;
  if (!isDstValid) return null;
  const { isControl, ttl, seq, src } = header;
  return {
    isControl,
    ttl,
    seq,
    src,
    ivIndex,
    dst,
    transportPdu: plaintext.slice(DST_LENGTH),
    networkKey,
  };
}

function encodeHeader(header: NetworkHeader): Uint8Array {
  if (!(header.seq >= 0 && header.seq < SEQUENCE_LIMIT)) {
    throw new RangeError(`seq must be from 0 to ${SEQUENCE_LIMIT - 1}; received ${header.seq}.`);
  }
  if (!(header.ttl >= 0 && header.ttl <= MAX_TTL)) {
    throw new RangeError(`ttl must be from 0 to ${MAX_TTL}; received ${header.ttl}.`);
  }
  const bytes = new Uint8Array(HEADER_LENGTH);
  bytes[0] = encodeControlAndTtl(header);
  writeUint(bytes, 1, 3, header.seq);
  writeUint(bytes, 4, 2, header.src);
  return bytes;
}

function decodeHeader(bytes: Uint8Array, ivIndex: number): NetworkHeader {
  const controlAndTtl = readUint(bytes, 0, 1);
  return {
    ivIndex,
    isControl: (controlAndTtl & CONTROL_FLAG) !== 0,
    ttl: controlAndTtl & MAX_TTL,
    seq: readUint(bytes, 1, 3),
    src: readUint(bytes, 4, 2),
  };
}

function encodeControlAndTtl({ isControl, ttl }: NetworkHeader): number {
  return isControl ? CONTROL_FLAG | ttl : ttl;
}

function createCcmParameters(
  header: NetworkHeader,
  networkKey: NetworkKey,
  nonceKind: NonceKind,
): CcmParameters {
  const flags = nonceKind === 'network' ? encodeControlAndTtl(header) : 0;
  return {
    key: networkKey.encryptionKey,
    nonce: createNonce(NonceType[nonceKind], flags, UNASSIGNED_ADDRESS, header),
    micLength: header.isControl ? 8 : 4,
  };
}

function toggleObfuscation(
  header: Uint8Array,
  encrypted: Uint8Array,
  ivIndex: number,
  networkKey: NetworkKey,
): Uint8Array {
  const privacyPlaintext = new Uint8Array(AES_BLOCK_LENGTH);
  writeUint(privacyPlaintext, 5, 4, ivIndex);
  privacyPlaintext.set(encrypted.slice(0, 7), 9);
  return xorWithEncryptedBlock(networkKey.privacyKey, privacyPlaintext, header);
}
