import type { AccessKey } from '../crypto/keys';
import type { NetworkMessage, Sequence } from '../network/networkPdu';
import type { KeyIdentifier } from './lowerTransportPdu';
import type { UpperTransportContext } from './upperTransportPdu';

export interface AccessMessage {
  src: number;
  dst: number;
  ttl: number;
  /** The opcode followed by the parameters. */
  payload: Uint8Array;
  key: AccessKey;
}

/** A complete upper transport PDU with the fields needed to decrypt it. */
export interface EncryptedAccessMessage extends KeyIdentifier, UpperTransportContext {
  upperPdu: Uint8Array;
}

/**
 * Allocates the next sequence number, passes it to `buildMessage` and sends the result. The
 * message is built this late so that PDUs leave in sequence order, however long they were queued.
 */
export type Transmit = (
  buildMessage: (sequence: Sequence) => NetworkMessage,
) => void | Promise<void>;
