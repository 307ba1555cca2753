import { Deferred, throwIfAborted } from '../async/deferred';
import { MeshError } from '../errors';
import { formatAddress, isUnicastAddress } from '../network/address';
import type { NetworkMessage, Sequence } from '../network/networkPdu';
import { type SegmentAcknowledgment, SEQ_ZERO_MASK } from './lowerTransportPdu';
import {
  buildNetworkMessage,
  countPdus,
  encodeSegment,
  encryptAccessMessage,
} from './segmentation';
import type { AccessMessage, EncryptedAccessMessage, Transmit } from './types';

const MAX_ROUNDS_WITHOUT_PROGRESS = 4;
const MULTICAST_ROUND_COUNT = 3;
const MULTICAST_INTERVAL_MS = 250;
const GATT_ROUND_TRIP_MS = 200;

/**
 * The minimum of Mesh Profile 1.0.1, section 3.5.3.3, is only 50 ms above the receiver's
 * acknowledgment delay. The GATT round trip is added so that a partial acknowledgment arrives first.
 */
function getRetransmissionTimeoutMs(ttl: number): number {
  return 200 + 50 * ttl + GATT_ROUND_TRIP_MS;
}

/** The transmission and retransmission of one segmented access message. */
export class OutgoingTransfer {
  private readonly pendingIndexes: Set<number>;
  private encrypted: EncryptedAccessMessage | null = null;
  private failure: MeshError | null = null;
  private roundInterval: Deferred<void> | null = null;

  constructor(
    private readonly message: AccessMessage,
    private readonly transmit: Transmit,
    private readonly signal?: AbortSignal,
  ) {
    const length = countPdus(message.payload.length);
    this.pendingIndexes = new Set(Array.from({ length }, (_, index) => index));
  }

  run(): Promise<void> {
    return isUnicastAddress(this.message.dst) ? this.runUnicast() : this.runMulticast();
  }

  /** Ignores an acknowledgment that belongs to another transfer. */
  handleAcknowledgment({ src, dst }: NetworkMessage, acknowledgment: SegmentAcknowledgment): void {
    if (!this.encrypted || acknowledgment.seqZero !== (this.encrypted.seq & SEQ_ZERO_MASK)) return;
    if (dst !== this.message.src || (src !== this.message.dst && !acknowledgment.isOnBehalf))
      return;
    if (acknowledgment.blockAck === 0) {
      this.cancel(
        new MeshError(
          'transferRejected',
          `Node ${formatAddress(src)} rejected a segmented message.`,
        ),
      );
      return;
    }
    const previousCount = this.pendingIndexes.size;
    for (const index of this.pendingIndexes) {
      if ((acknowledgment.blockAck >>> index) & 1) this.pendingIndexes.delete(index);
    }
    if (this.pendingIndexes.size < previousCount) this.roundInterval?.resolve();
  }

  cancel(error: MeshError): void {
    this.failure = error;
    this.roundInterval?.reject(error);
  }

  private async runUnicast(): Promise<void> {
    let roundsWithoutProgress = 0;
    while (this.pendingIndexes.size > 0) {
      const previousCount = this.pendingIndexes.size;
      if (roundsWithoutProgress === MAX_ROUNDS_WITHOUT_PROGRESS) {
        const node = formatAddress(this.message.dst);
        throw new MeshError(
          'transferTimeout',
          `Node ${node} did not acknowledge ${previousCount} segments.`,
        );
      }
      await this.transmitPendingSegments();
      if (this.pendingIndexes.size === 0) return;
      await this.waitForNextRound(getRetransmissionTimeoutMs(this.message.ttl));
      roundsWithoutProgress =
        this.pendingIndexes.size < previousCount ? 0 : roundsWithoutProgress + 1;
    }
  }

  private async runMulticast(): Promise<void> {
    for (let round = 0; round < MULTICAST_ROUND_COUNT; round++) {
      if (round > 0) await this.waitForNextRound(MULTICAST_INTERVAL_MS);
      await this.transmitPendingSegments();
    }
  }

  private async transmitPendingSegments(): Promise<void> {
    this.throwIfCanceled();
    for (const index of this.pendingIndexes) {
      await this.transmit((sequence) => this.buildSegment(index, sequence));
      this.throwIfCanceled();
    }
  }

  private buildSegment(index: number, sequence: Sequence): NetworkMessage {
    this.encrypted ??= encryptAccessMessage(this.message, sequence);
    // The receiver derives the nonce from the segment's IV index, seq and 13-bit SeqZero.
    const { ivIndex, seq } = this.encrypted;
    if (sequence.ivIndex !== ivIndex || sequence.seq - seq > SEQ_ZERO_MASK) {
      throw new MeshError(
        'transferTimeout',
        `SeqAuth (IV index ${ivIndex}, seq ${seq}) expired during the transfer.`,
      );
    }
    return buildNetworkMessage(this.message, sequence, encodeSegment(this.encrypted, index));
  }

  private waitForNextRound(timeoutMs: number): Promise<void> {
    this.throwIfCanceled();
    this.roundInterval = new Deferred(this.signal);
    return this.roundInterval.waitWithTimeout(timeoutMs, undefined);
  }

  private throwIfCanceled(): void {
    throwIfAborted(this.signal);
    if (this.failure) throw this.failure;
  }
}
