import type { Clock } from '@eavelight/core';
import { Emitter } from '@eavelight/mesh';

/** A smaller difference is network latency. Each adjustment makes the controller audit the lights. */
const MIN_ADJUSTMENT_MS = 2_000;

export interface GatewayClock extends Clock {
  /** False while `getTime` may be wrong, as it is after a boot without a real-time clock. */
  isReliable(): boolean;
  /** Takes the time from the server or from a light. */
  setTime(time: number): void;
}

export interface UptimeClockOptions {
  getUptimeMs: () => number;
  /** The last value of `onBootTime` since this computer booted, or null. */
  bootTime: number | null;
  onBootTime: (bootTime: number) => void;
  isSystemClockReliable: () => boolean;
}

/** Counts from the boot time, so that a wrong or stepping system clock has no effect. */
export function createUptimeClock(options: UptimeClockOptions): GatewayClock {
  const { getUptimeMs, isSystemClockReliable, onBootTime } = options;
  const adjustments = new Emitter<void>();
  let { bootTime } = options;
  return {
    getTime: () => (bootTime === null ? Date.now() : Math.round(bootTime + getUptimeMs())),
    isReliable: () => bootTime !== null || isSystemClockReliable(),
    setTime(time) {
      const newBootTime = time - getUptimeMs();
      if (bootTime !== null && Math.abs(newBootTime - bootTime) < MIN_ADJUSTMENT_MS) return;
      bootTime = newBootTime;
      onBootTime(bootTime);
      adjustments.emit();
    },
    subscribeToAdjustments: adjustments.subscribe,
  };
}
