import { LIMITER_WINDOW_MS, MAX_PDUS_PER_WINDOW } from '@eavelight/mesh';

import type { MeshLink } from '../link/meshLink';

const RESERVED_PDU_COUNT = 12;
/** Ends a drag whose final value never arrives, as when a remote phone loses its connection. */
const DRAG_IDLE_TIMEOUT_MS = 2_000;
const SUSTAINABLE_INTERVAL_MS = LIMITER_WINDOW_MS / (MAX_PDUS_PER_WINDOW - RESERVED_PDU_COUNT);
/** When other traffic has used most of the budget, the rest is spread over this time. */
const LOW_BUDGET_HORIZON_MS = 1_000;

/** During a drag, pauses background work and slows the drag to the limiter's budget. */
export class DragPacer {
  private releaseLimiter: (() => void) | undefined;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private pduCountPerValue = 1;

  constructor(private readonly link: MeshLink) {}

  continueDrag(): void {
    this.releaseLimiter ??= this.link.getLimiter()?.beginDrag(RESERVED_PDU_COUNT);
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.endDrag(), DRAG_IDLE_TIMEOUT_MS);
  }

  endDrag(): void {
    clearTimeout(this.idleTimer);
    this.releaseLimiter?.();
    this.releaseLimiter = undefined;
    this.pduCountPerValue = 1;
  }

  recordPduCount(pduCount: number): void {
    this.pduCountPerValue = pduCount;
  }

  getIntervalMs(): number {
    const budget = Math.max(1, this.link.getLimiter()?.getRemainingBudget('drag') ?? Infinity);
    return (
      this.pduCountPerValue * Math.max(SUSTAINABLE_INTERVAL_MS, LOW_BUDGET_HORIZON_MS / budget)
    );
  }
}
