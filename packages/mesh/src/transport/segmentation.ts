// Mesh Protocol 1.1, section 3.5.3.
import type { NetworkMessage, Sequence } from '../network/networkPdu';
import {
  encodeLowerTransportPdu,
  MAX_SEGMENT_COUNT,
  SEGMENT_LENGTH,
  SEQ_ZERO_MASK,
} from './lowerTransportPdu';
import type { AccessMessage, EncryptedAccessMessage } from './types';
import { encryptAccessPayload, SHORT_MIC_LENGTH } from './upperTransportPdu';

const MAX_UNSEGMENTED_PAYLOAD_LENGTH = 11;
const MAX_PAYLOAD_LENGTH = MAX_SEGMENT_COUNT * SEGMENT_LENGTH - SHORT_MIC_LENGTH;

/** The number of network PDUs in one transmission of an access payload. */
export function countPdus(payloadLength: number): number {
  if (payloadLength < 1 || payloadLength > MAX_PAYLOAD_LENGTH) {
    throw new RangeError(
      `payloadLength must be from 1 to ${MAX_PAYLOAD_LENGTH}; received ${payloadLength}.`,
    );
  }
  if (payloadLength <= MAX_UNSEGMENTED_PAYLOAD_LENGTH) return 1;
  return Math.ceil((payloadLength + SHORT_MIC_LENGTH) / SEGMENT_LENGTH);
}

export function encryptAccessMessage(
  { src, dst, payload, key }: AccessMessage,
  { ivIndex, seq }: Sequence,
): EncryptedAccessMessage {
  const hasLongMic = false;
  const upperPdu = encryptAccessPayload(payload, key, { src, dst, ivIndex, seq, hasLongMic });
  return { src, dst, ivIndex, seq, hasLongMic, keyKind: key.kind, aid: key.aid, upperPdu };
}

export function buildUnsegmentedMessage(
  message: AccessMessage,
  sequence: Sequence,
): NetworkMessage {
  const { keyKind, aid, upperPdu } = encryptAccessMessage(message, sequence);
  const transportPdu = encodeLowerTransportPdu({ type: 'access', keyKind, aid, upperPdu });
  return buildNetworkMessage(message, sequence, transportPdu);
}

export function buildNetworkMessage(
  { src, dst, ttl }: AccessMessage,
  { ivIndex, seq }: Sequence,
  transportPdu: Uint8Array,
): NetworkMessage {
  return { isControl: false, ttl, seq, src, ivIndex, dst, transportPdu };
}

/** Returns the lower transport PDU of one segment. */
export function encodeSegment(message: EncryptedAccessMessage, segmentIndex: number): Uint8Array {
  const { keyKind, aid, hasLongMic, seq, upperPdu } = message;
  const offset = segmentIndex * SEGMENT_LENGTH;
  return encodeLowerTransportPdu({
    type: 'segment',
    keyKind,
    aid,
    hasLongMic,
    seqZero: seq & SEQ_ZERO_MASK,
    segmentIndex,
    segmentCount: Math.ceil(upperPdu.length / SEGMENT_LENGTH),
    data: upperPdu.slice(offset, offset + SEGMENT_LENGTH),
  });
}
