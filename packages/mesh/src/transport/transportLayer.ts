import { KeyedSerialQueue } from '../async/serialQueue';
import type { AccessKey } from '../crypto/keys';
import { MeshError } from '../errors';
import type { NetworkMessage } from '../network/networkPdu';
import type { ReplayList } from '../network/replayList';
import { decodeLowerTransportPdu, encodeLowerTransportPdu } from './lowerTransportPdu';
import { OutgoingTransfer } from './outgoingTransfer';
import { Reassembler, type ReassemblyLimits } from './reassembler';
import { buildUnsegmentedMessage, countPdus } from './segmentation';
import type { AccessMessage, EncryptedAccessMessage, Transmit } from './types';
import { decryptAccessPayload } from './upperTransportPdu';

export const DEFAULT_TTL = 16;

export interface TransportLayerOptions extends ReassemblyLimits {
  replayList: ReplayList;
  /** True for this node's unicast addresses. Only segments sent to those are acknowledged. */
  isLocalAddress: (address: number) => boolean;
  /** The candidate keys for a message from `src` to `dst`. */
  getAccessKeys: (src: number, dst: number) => readonly AccessKey[];
  /** The TTL of segment acknowledgments. */
  defaultTtl?: number;
}

/** The lower and upper transport layers of one node, independent of any bearer. */
export class TransportLayer {
  private readonly reassembler: Reassembler;
  private readonly transfers = new Set<OutgoingTransfer>();
  private readonly transferQueue = new KeyedSerialQueue<number>();

  constructor(private readonly options: TransportLayerOptions) {
    this.reassembler = new Reassembler(options);
  }

  /**
   * Resolves when the message is transmitted or, if it is segmented and unicast, acknowledged.
   * Segmented messages to one destination are sent one at a time.
   */
  async send(message: AccessMessage, transmit: Transmit, signal?: AbortSignal): Promise<void> {
    if (countPdus(message.payload.length) === 1) {
      return transmit((sequence) => buildUnsegmentedMessage(message, sequence));
    }
    const transfer = new OutgoingTransfer(message, transmit, signal);
    this.transfers.add(transfer);
    try {
      await this.transferQueue.run(message.dst, () => transfer.run(), signal);
    } finally {
      this.transfers.delete(transfer);
    }
  }

  /** Returns the access message that `message` completes. `transmit` sends acknowledgments. */
  receive(message: NetworkMessage, transmit: Transmit): AccessMessage | null {
    const { src, dst, ivIndex, seq, ttl } = message;
    const pdu = decodeLowerTransportPdu(message.transportPdu, message.isControl);
    if (!pdu || !this.options.replayList.accept(src, message)) return null;
    switch (pdu.type) {
      case 'access': {
        const { keyKind, aid, upperPdu } = pdu;
        return this.decryptMessage(
          { src, dst, ivIndex, seq, hasLongMic: false, keyKind, aid, upperPdu },
          ttl,
        );
      }
      case 'segment': {
        const encrypted = this.reassembler.receive(message, pdu, (blockAck) => {
          // A failed acknowledgment is equivalent to a lost one: the sender retransmits.
          this.sendAcknowledgment(message, pdu.seqZero, blockAck, transmit).catch(() => undefined);
        });
        return encrypted && this.decryptMessage(encrypted, ttl);
      }
      case 'acknowledgment':
        for (const transfer of this.transfers) transfer.handleAcknowledgment(message, pdu);
        return null;
      case 'control':
        return null;
    }
  }

  /** Stops every timer, discards incomplete messages and rejects transfers with `aborted`. */
  reset(): void {
    this.reassembler.reset();
    for (const transfer of this.transfers) {
      transfer.cancel(new MeshError('aborted', 'The transport layer was reset.'));
    }
  }

  private decryptMessage(encrypted: EncryptedAccessMessage, ttl: number): AccessMessage | null {
    const { src, dst } = encrypted;
    for (const key of this.options.getAccessKeys(src, dst)) {
      if (key.kind !== encrypted.keyKind || key.aid !== encrypted.aid) continue;
      const payload = decryptAccessPayload(encrypted.upperPdu, key, encrypted);
      if (payload && payload.length > 0) return { src, dst, ttl, payload, key };
    }
    return null;
  }

  private async sendAcknowledgment(
    received: NetworkMessage,
    seqZero: number,
    blockAck: number,
    transmit: Transmit,
  ): Promise<void> {
    const { isLocalAddress, defaultTtl = DEFAULT_TTL } = this.options;
    if (!isLocalAddress(received.dst)) return;
    await transmit(({ ivIndex, seq }) => ({
      ivIndex,
      seq,
      isControl: true,
      ttl: received.ttl === 0 ? 0 : defaultTtl,
      src: received.dst,
      dst: received.src,
      transportPdu: encodeLowerTransportPdu({
        type: 'acknowledgment',
        isOnBehalf: false,
        seqZero,
        blockAck,
      }),
    }));
  }
}
