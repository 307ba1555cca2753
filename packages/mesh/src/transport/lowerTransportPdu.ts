// Mesh Protocol 1.1, section 3.5.2.
import { concatBytes, encodeUint, readUint, writeUint } from '../bytes';
import type { AccessKey } from '../crypto/keys';
import { SHORT_MIC_LENGTH } from './upperTransportPdu';

export const SEGMENT_LENGTH = 12;
export const MAX_SEGMENT_COUNT = 32;
export const SEQ_ZERO_MASK = 0x1fff;
const SEGMENTED_FLAG = 0x80;
const APPLICATION_KEY_FLAG = 0x40;
const SEGMENT_HEADER_LENGTH = 4;
const ACKNOWLEDGMENT_OPCODE = 0x00;
const ACKNOWLEDGMENT_LENGTH = 7;

/** The AKF and AID fields. */
export interface KeyIdentifier {
  keyKind: AccessKey['kind'];
  aid: number;
}

export interface UnsegmentedAccessPdu extends KeyIdentifier {
  type: 'access';
  upperPdu: Uint8Array;
}

export interface AccessSegment extends KeyIdentifier {
  type: 'segment';
  hasLongMic: boolean;
  seqZero: number;
  segmentIndex: number;
  segmentCount: number;
  data: Uint8Array;
}

export interface SegmentAcknowledgment {
  type: 'acknowledgment';
  /** The OBO bit: a Friend node answers for a Low Power node. */
  isOnBehalf: boolean;
  seqZero: number;
  /** Bit i acknowledges segment i. Zero cancels the transfer. */
  blockAck: number;
}

export interface ControlPdu {
  type: 'control';
  opcode: number;
  parameters: Uint8Array;
}

export type LowerTransportPdu =
  UnsegmentedAccessPdu | AccessSegment | SegmentAcknowledgment | ControlPdu;

export function encodeLowerTransportPdu(pdu: LowerTransportPdu): Uint8Array {
  switch (pdu.type) {
    case 'access':
      return prependByte(encodeKeyIdentifier(pdu), pdu.upperPdu);
    case 'segment': {
      const fields =
        (Number(pdu.hasLongMic) << 23) |
        (pdu.seqZero << 10) |
        (pdu.segmentIndex << 5) |
        (pdu.segmentCount - 1);
      const body = concatBytes(encodeUint(fields, 3), pdu.data);
      return prependByte(SEGMENTED_FLAG | encodeKeyIdentifier(pdu), body);
    }
    case 'acknowledgment': {
      const bytes = new Uint8Array(ACKNOWLEDGMENT_LENGTH);
      bytes[0] = ACKNOWLEDGMENT_OPCODE;
      writeUint(bytes, 1, 2, (Number(pdu.isOnBehalf) << 15) | (pdu.seqZero << 2));
      writeUint(bytes, 3, 4, pdu.blockAck);
      return bytes;
    }
    case 'control':
      return prependByte(pdu.opcode, pdu.parameters);
  }
}

/** Returns null for a malformed PDU and for segmented control messages, which are not supported. */
export function decodeLowerTransportPdu(
  bytes: Uint8Array,
  isControl: boolean,
): LowerTransportPdu | null {
  const firstByte = bytes[0];
  if (firstByte === undefined) return null;
  const isSegmented = (firstByte & SEGMENTED_FLAG) !== 0;
  if (isControl) return isSegmented ? null : decodeControlPdu(firstByte, bytes);

  const keyKind = firstByte & APPLICATION_KEY_FLAG ? 'application' : 'device';
  const aid = firstByte & 0x3f;
  if (isSegmented) return decodeSegment({ keyKind, aid }, bytes);
  const upperPdu = bytes.slice(1);
  return upperPdu.length > SHORT_MIC_LENGTH ? { type: 'access', keyKind, aid, upperPdu } : null;
}

function decodeControlPdu(opcode: number, bytes: Uint8Array): LowerTransportPdu | null {
  if (opcode !== ACKNOWLEDGMENT_OPCODE)
    return { type: 'control', opcode, parameters: bytes.slice(1) };
  if (bytes.length !== ACKNOWLEDGMENT_LENGTH) return null;
  const fields = readUint(bytes, 1, 2);
  return {
    type: 'acknowledgment',
    isOnBehalf: fields >> 15 === 1,
    seqZero: (fields >> 2) & SEQ_ZERO_MASK,
    blockAck: readUint(bytes, 3, 4),
  };
}

function decodeSegment(keyIdentifier: KeyIdentifier, bytes: Uint8Array): AccessSegment | null {
  const data = bytes.slice(SEGMENT_HEADER_LENGTH);
  if (data.length === 0 || data.length > SEGMENT_LENGTH) return null;
  const fields = readUint(bytes, 1, 3);
  const segmentIndex = (fields >> 5) & 0x1f;
  const lastIndex = fields & 0x1f;
  if (segmentIndex > lastIndex) return null;
  if (segmentIndex < lastIndex && data.length !== SEGMENT_LENGTH) return null;
  return {
    type: 'segment',
    ...keyIdentifier,
    hasLongMic: fields >> 23 === 1,
    seqZero: (fields >> 10) & SEQ_ZERO_MASK,
    segmentIndex,
    segmentCount: lastIndex + 1,
    data,
  };
}

function encodeKeyIdentifier({ keyKind, aid }: KeyIdentifier): number {
  return keyKind === 'application' ? APPLICATION_KEY_FLAG | aid : aid;
}

function prependByte(firstByte: number, body: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(1 + body.length);
  bytes[0] = firstByte;
  bytes.set(body, 1);
  return bytes;
}
