import type { Clock } from '@eavelight/core';
import { Emitter } from '@eavelight/mesh';

/** The system clock plus an adjustable offset. */
export class SimulatedClock implements Clock {
  private readonly adjustments = new Emitter<void>();

  constructor(public offsetMs = 0) {}

  readonly getTime = (): number => Date.now() + this.offsetMs;

  readonly subscribeToAdjustments = (listener: () => void): (() => void) =>
    this.adjustments.subscribe(listener);

  setTime(time: number): void {
    if (!Number.isFinite(time)) {
      throw new RangeError(`time must be Unix milliseconds; received ${time}`);
    }
    this.offsetMs = time - Date.now();
    this.adjustments.emit();
  }
}
