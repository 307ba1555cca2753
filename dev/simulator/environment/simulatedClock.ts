import type { Clock } from '@eavelight/core';

/** The system clock plus an adjustable offset. */
export class SimulatedClock implements Clock {
  private readonly listeners = new Set<() => void>();

  constructor(public offsetMs = 0) {}

  readonly getTime = (): number => Date.now() + this.offsetMs;

  readonly subscribeToAdjustments = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setTime(time: number): void {
    if (!Number.isFinite(time)) {
      throw new RangeError(`time must be Unix milliseconds; received ${time}`);
    }
    this.offsetMs = time - Date.now();
    for (const listener of [...this.listeners]) listener();
  }
}
