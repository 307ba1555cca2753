import type { Sequence } from './networkPdu';

export interface ReplayEntry extends Sequence {
  src: number;
}

export interface ReplayListOptions {
  /** The number of sources that the list can hold. Unlimited by default. */
  capacity?: number;
  entries?: readonly ReplayEntry[];
}

/** The last IV index and sequence number of each source (Mesh Protocol 1.1, section 3.9.8). */
export class ReplayList {
  private readonly capacity: number;
  private readonly entries: Map<number, ReplayEntry>;

  constructor({ capacity = Infinity, entries = [] }: ReplayListOptions = {}) {
    this.capacity = capacity;
    this.entries = new Map(entries.map((entry) => [entry.src, entry]));
  }

  /** Records a message. Returns false for a replay, and for a new source when the list is full. */
  accept(src: number, { ivIndex, seq }: Sequence): boolean {
    const entry = { src, ivIndex, seq };
    const lastEntry = this.entries.get(src);
    const isAccepted = lastEntry
      ? compareSequences(entry, lastEntry) > 0
      : this.entries.size < this.capacity;
    if (isAccepted) this.entries.set(src, entry);
    return isAccepted;
  }

  getEntries(): ReplayEntry[] {
    return [...this.entries.values()];
  }

  removeOlderThan(ivIndex: number): void {
    for (const entry of this.entries.values()) {
      if (entry.ivIndex < ivIndex) this.entries.delete(entry.src);
    }
  }

  clear(): void {
    this.entries.clear();
  }
}

/** Positive if `left` is later than `right`, zero if they are equal. */
export function compareSequences(left: Sequence, right: Sequence): number {
  return left.ivIndex - right.ivIndex || left.seq - right.seq;
}
