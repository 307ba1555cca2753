import { Deferred } from '../async/deferred';

/** Mesh Profile 1.0.1, section 3.7.4.1: a node originates fewer than 100 PDUs in any 10 s. */
export const LIMITER_WINDOW_MS = 10_000;
export const MAX_PDUS_PER_WINDOW = 99;
export const MAX_BACKGROUND_PDUS_PER_WINDOW = 70;
const DEFAULT_DRAG_RESERVE = 12;
/** Keeps write queues short, so that a command never waits behind a burst of background PDUs. */
const MAX_IN_FLIGHT_FOR_BACKGROUND = 3;

/** In the order in which waiting PDUs are served. */
const PRIORITIES = ['interactive', 'drag', 'background'] as const;

/** `drag` is for the intermediate values of a continuous gesture. Its final value is `interactive`. */
export type Priority = (typeof PRIORITIES)[number];

/** A sliding-window rate limiter for the network PDUs that one node originates. */
export class PduLimiter {
  /** When each recent PDU leaves the window, in ascending order. */
  private readonly expiryTimes: number[] = [];
  private inFlightCount = 0;
  private readonly drags = new Set<{ reservedPduCount: number }>();
  private readonly waiters: Record<Priority, Set<Deferred<void>>> = {
    interactive: new Set(),
    drag: new Set(),
    background: new Set(),
  };
  private timer?: ReturnType<typeof setTimeout>;

  /**
   * Calls `writePdu` once the budget of `priority` allows. The PDU stays in the window for 10 s
   * after the write ends, so a delayed write cannot exceed the limit on the air.
   */
  async run(
    priority: Priority,
    writePdu: () => Promise<void>,
    signal?: AbortSignal,
  ): Promise<void> {
    await this.acquireSlot(priority, signal);
    try {
      await writePdu();
    } finally {
      this.inFlightCount--;
      // The window includes both of its ends, hence the extra millisecond.
      this.expiryTimes.push(performance.now() + LIMITER_WINDOW_MS + 1);
      this.serveWaiters();
    }
  }

  /** The number of PDUs that `priority` may send now. */
  getRemainingBudget(priority: Priority): number {
    return Math.max(0, this.getLimit(priority) - this.countRecentPdus());
  }

  /** The time until `pduCount` PDUs fit, or Infinity if they exceed the limit of `priority`. */
  getWaitMs(priority: Priority, pduCount: number): number {
    const limit = this.getLimit(priority);
    if (pduCount > limit) return Infinity;
    const excessCount = this.countRecentPdus() + pduCount - limit;
    if (excessCount <= 0) return 0;
    const expiryTime = this.expiryTimes[excessCount - 1];
    return expiryTime === undefined
      ? LIMITER_WINDOW_MS
      : Math.max(1, Math.ceil(expiryTime - performance.now()));
  }

  /** The time that a new interactive PDU would wait, behind those that are already waiting. */
  getInteractiveWaitMs(): number {
    return this.getWaitMs('interactive', this.waiters.interactive.size + 1);
  }

  /**
   * Pauses background PDUs and withholds `reservedPduCount` from the drag's intermediate values,
   * until the returned function is called.
   */
  beginDrag(reservedPduCount = DEFAULT_DRAG_RESERVE): () => void {
    const drag = { reservedPduCount };
    this.drags.add(drag);
    return () => {
      this.drags.delete(drag);
      this.serveWaiters();
    };
  }

  private async acquireSlot(priority: Priority, signal?: AbortSignal): Promise<void> {
    const waiter = new Deferred<void>(signal);
    this.waiters[priority].add(waiter);
    this.serveWaiters();
    try {
      await waiter.promise;
    } catch (error) {
      this.waiters[priority].delete(waiter);
      this.serveWaiters();
      throw error;
    }
  }

  private serveWaiters(): void {
    clearTimeout(this.timer);
    for (const priority of PRIORITIES) {
      for (const waiter of this.waiters[priority]) {
        if (waiter.isSettled) continue;
        if (priority === 'background' && this.inFlightCount >= MAX_IN_FLIGHT_FOR_BACKGROUND) return;
        const waitMs = this.getWaitMs(priority, 1);
        if (waitMs > 0) {
          if (waitMs < Infinity) this.timer = setTimeout(() => this.serveWaiters(), waitMs);
          return;
        }
        this.waiters[priority].delete(waiter);
        this.inFlightCount++;
        waiter.resolve();
      }
    }
  }

  private getLimit(priority: Priority): number {
    switch (priority) {
      case 'interactive':
        return MAX_PDUS_PER_WINDOW;
      case 'drag':
        return [...this.drags].reduce(
          (limit, drag) => limit - drag.reservedPduCount,
          MAX_PDUS_PER_WINDOW,
        );
      case 'background':
        return this.drags.size > 0 ? 0 : MAX_BACKGROUND_PDUS_PER_WINDOW;
    }
  }

  private countRecentPdus(): number {
    const now = performance.now();
    while ((this.expiryTimes[0] ?? Infinity) <= now) this.expiryTimes.shift();
    return this.expiryTimes.length + this.inFlightCount;
  }
}
