import { SerialQueue } from '../async/serialQueue';
import { MeshError } from '../errors';
import { formatAddress, isUnicastAddress } from '../network/address';
import { type Sequence, SEQUENCE_LIMIT } from '../network/networkPdu';

/** A restart skips the rest of a block, and each block costs one write to storage. */
const SEQUENCE_BLOCK_SIZE = 256;
const LEASE_RENEWAL_THRESHOLD = 2 ** 17;

/** The sequence numbers of `address` that only this node may use. `sequenceEnd` is exclusive. */
export interface SequenceLease {
  address: number;
  ivIndex: number;
  sequenceStart: number;
  sequenceEnd: number;
}

/** Sequence numbers below `reservedUntil` may have been used. */
export interface SequenceReservation {
  address: number;
  ivIndex: number;
  reservedUntil: number;
}

export interface LeaseRequest {
  ivIndex: number;
  isRenewal: boolean;
}

export interface SequenceAllocatorOptions {
  lease: SequenceLease;
  /** The last value passed to `persistReservation`. */
  reservation: SequenceReservation | null;
  /** Awaited before any sequence number of the reserved block is used. */
  persistReservation: (reservation: SequenceReservation) => Promise<void>;
  /** Called once for each lease and request. Answer it with `setLease`. */
  onLeaseNeeded?: (request: LeaseRequest) => void;
}

export interface AllocatedSequence extends Sequence {
  src: number;
}

/**
 * Allocates each combination of address, IV index and sequence number at most once, across
 * restarts. Under an IV index above the lease's, it uses the leased range again from its start:
 * that range is disjoint from those of the address's other holders.
 */
export class SequenceAllocator {
  private lease: SequenceLease;
  private reservation: SequenceReservation | null;
  private nextReservedSeq: number;
  private reportedRequestKey: string | null = null;
  private readonly queue = new SerialQueue();

  /** `getIvIndex` returns the transmit IV index, which must be at least `minIvIndex`. */
  constructor(
    private readonly options: SequenceAllocatorOptions,
    private readonly getIvIndex: () => number,
  ) {
    assertValidLease(options.lease);
    this.lease = options.lease;
    this.reservation = options.reservation;
    this.nextReservedSeq = options.reservation?.reservedUntil ?? 0;
  }

  get address(): number {
    return this.lease.address;
  }

  /** Nothing records which sequence numbers were used under a lower IV index. */
  get minIvIndex(): number {
    return Math.max(this.lease.ivIndex, this.reservation?.ivIndex ?? 0);
  }

  get nextSeq(): number {
    const usedCount = this.getCurrentReservation() ? this.nextReservedSeq : 0;
    return Math.max(this.lease.sequenceStart, usedCount);
  }

  setLease(lease: SequenceLease): void {
    assertValidLease(lease);
    this.lease = lease;
  }

  /** Calls resolve in order, with ascending sequence numbers. */
  allocate(): Promise<AllocatedSequence> {
    return this.queue.run(async () => {
      this.reportLeaseRequest();
      // The lease or the IV index can change while a block is being persisted.
      while (this.nextSeq >= this.getUsableEnd()) await this.reserveBlock();
      const seq = this.nextSeq;
      this.nextReservedSeq = seq + 1;
      return { src: this.address, ivIndex: this.getIvIndex(), seq };
    });
  }

  getLeaseRequest(): LeaseRequest | null {
    const ivIndex = this.getIvIndex();
    if (ivIndex > this.lease.ivIndex) return { ivIndex, isRenewal: false };
    const { sequenceEnd } = this.lease;
    const isRenewalDue =
      sequenceEnd < SEQUENCE_LIMIT && sequenceEnd - this.nextSeq <= LEASE_RENEWAL_THRESHOLD;
    return isRenewalDue ? { ivIndex, isRenewal: true } : null;
  }

  /** Calls `onLeaseNeeded` if there is a request that it has not received yet. */
  reportLeaseRequest(): void {
    const request = this.getLeaseRequest();
    if (!request) return;
    const requestKey = [
      this.address,
      this.lease.sequenceEnd,
      request.ivIndex,
      request.isRenewal,
    ].join();
    if (requestKey === this.reportedRequestKey) return;
    this.reportedRequestKey = requestKey;
    this.options.onLeaseNeeded?.(request);
  }

  private getCurrentReservation(): SequenceReservation | null {
    const { reservation } = this;
    return reservation?.address === this.address && reservation.ivIndex === this.getIvIndex()
      ? reservation
      : null;
  }

  private getUsableEnd(): number {
    return Math.min(this.getCurrentReservation()?.reservedUntil ?? 0, this.lease.sequenceEnd);
  }

  private async reserveBlock(): Promise<void> {
    const { address, sequenceEnd } = this.lease;
    const firstSeq = this.nextSeq;
    if (firstSeq >= sequenceEnd) {
      throw new MeshError(
        'sequenceExhausted',
        `The lease of ${formatAddress(address)} ends at seq ${sequenceEnd}.`,
      );
    }
    const reservedUntil = Math.min(firstSeq + SEQUENCE_BLOCK_SIZE, sequenceEnd);
    const reservation = { address, ivIndex: this.getIvIndex(), reservedUntil };
    await this.options.persistReservation(reservation);
    this.reservation = reservation;
    this.nextReservedSeq = firstSeq;
  }
}

function assertValidLease({ address, sequenceStart, sequenceEnd }: SequenceLease): void {
  if (!isUnicastAddress(address)) {
    throw new RangeError(`lease.address must be unicast; received ${formatAddress(address)}.`);
  }
  if (!(sequenceStart >= 0 && sequenceStart <= sequenceEnd && sequenceEnd <= SEQUENCE_LIMIT)) {
    throw new RangeError(
      `A lease must lie within 0 to ${SEQUENCE_LIMIT}; received ${sequenceStart} to ${sequenceEnd}.`,
    );
  }
}
