import { concatBytes } from '../bytes';
import type { NetworkMessage, Sequence } from '../network/networkPdu';
import { compareSequences } from '../network/replayList';
import { type AccessSegment, MAX_SEGMENT_COUNT, SEQ_ZERO_MASK } from './lowerTransportPdu';
import type { EncryptedAccessMessage } from './types';

const INCOMPLETE_TIMEOUT_MS = 10_000;
const CANCEL_BLOCK_ACK = 0;

/** Mesh Profile 1.0.1, section 3.5.3.4. */
function getAcknowledgmentDelayMs(ttl: number): number {
  return 150 + 50 * ttl;
}

/** A message beyond either limit is rejected with an empty acknowledgment. */
export interface ReassemblyLimits {
  maxSegmentCount?: number;
  maxReassemblyCount?: number;
}

interface Reassembly {
  seqAuth: Sequence;
  firstSegment: AccessSegment;
  segments: Uint8Array[];
  blockAck: number;
  acknowledgmentTimer?: ReturnType<typeof setTimeout>;
  incompleteTimer?: ReturnType<typeof setTimeout>;
}

type Acknowledge = (blockAck: number) => void;

/** Joins segments into upper transport PDUs and decides when to acknowledge them. */
export class Reassembler {
  /** The latest message of each source and destination, kept afterwards to recognize duplicates. */
  private readonly latestByAddresses = new Map<string, Reassembly>();
  private readonly activeReassemblies = new Set<Reassembly>();

  constructor(private readonly limits: ReassemblyLimits) {}

  /** Returns the message once, when `segment` completes it. */
  receive(
    message: NetworkMessage,
    segment: AccessSegment,
    acknowledge: Acknowledge,
  ): EncryptedAccessMessage | null {
    const reassembly = this.findOrStartReassembly(message, segment, acknowledge);
    if (!reassembly || !hasSameHeader(reassembly.firstSegment, segment)) return null;
    if (!this.activeReassemblies.has(reassembly)) {
      if (isComplete(reassembly)) acknowledge(reassembly.blockAck);
      return null;
    }

    reassembly.segments[segment.segmentIndex] = segment.data;
    reassembly.blockAck = (reassembly.blockAck | (1 << segment.segmentIndex)) >>> 0;
    if (!isComplete(reassembly)) {
      this.scheduleTimers(reassembly, message.ttl, acknowledge);
      return null;
    }

    const upperPdu = concatBytes(...reassembly.segments);
    this.finishReassembly(reassembly);
    acknowledge(reassembly.blockAck);
    const { keyKind, aid, hasLongMic } = segment;
    return {
      src: message.src,
      dst: message.dst,
      ...reassembly.seqAuth,
      hasLongMic,
      keyKind,
      aid,
      upperPdu,
    };
  }

  reset(): void {
    for (const reassembly of this.activeReassemblies) this.finishReassembly(reassembly);
    this.latestByAddresses.clear();
  }

  private findOrStartReassembly(
    { src, dst, ivIndex, seq }: NetworkMessage,
    segment: AccessSegment,
    acknowledge: Acknowledge,
  ): Reassembly | null {
    const seqAuth = { ivIndex, seq: seq - ((seq - segment.seqZero) & SEQ_ZERO_MASK) };
    if (seqAuth.seq < 0) return null;
    const addresses = `${src}:${dst}`;
    const latest = this.latestByAddresses.get(addresses);
    if (latest) {
      const order = compareSequences(seqAuth, latest.seqAuth);
      if (order <= 0) return order === 0 ? latest : null;
      this.finishReassembly(latest);
    }

    const { maxSegmentCount = MAX_SEGMENT_COUNT, maxReassemblyCount = Infinity } = this.limits;
    if (
      segment.segmentCount > maxSegmentCount ||
      this.activeReassemblies.size >= maxReassemblyCount
    ) {
      acknowledge(CANCEL_BLOCK_ACK);
      return null;
    }
    const reassembly: Reassembly = { seqAuth, firstSegment: segment, segments: [], blockAck: 0 };
    this.latestByAddresses.set(addresses, reassembly);
    this.activeReassemblies.add(reassembly);
    return reassembly;
  }

  private scheduleTimers(reassembly: Reassembly, ttl: number, acknowledge: Acknowledge): void {
    clearTimeout(reassembly.incompleteTimer);
    reassembly.incompleteTimer = setTimeout(
      () => this.finishReassembly(reassembly),
      INCOMPLETE_TIMEOUT_MS,
    );
    reassembly.acknowledgmentTimer ??= setTimeout(() => {
      reassembly.acknowledgmentTimer = undefined;
      acknowledge(reassembly.blockAck);
    }, getAcknowledgmentDelayMs(ttl));
  }

  private finishReassembly(reassembly: Reassembly): void {
    clearTimeout(reassembly.acknowledgmentTimer);
    clearTimeout(reassembly.incompleteTimer);
    reassembly.segments = [];
    this.activeReassemblies.delete(reassembly);
  }
}

function isComplete({ blockAck, firstSegment }: Reassembly): boolean {
  return blockAck === 2 ** firstSegment.segmentCount - 1;
}

function hasSameHeader(left: AccessSegment, right: AccessSegment): boolean {
  return (
    left.segmentCount === right.segmentCount &&
    left.hasLongMic === right.hasLongMic &&
    left.keyKind === right.keyKind &&
    left.aid === right.aid
  );
}
