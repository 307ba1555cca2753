import { uint8 } from './fields';

const RESOLUTIONS_MS = [100, 1_000, 10_000, 600_000];
const MAX_STEP_COUNT = 0x3e;

/** The unit of a Set message's `delay`. */
export const DELAY_STEP_MS = 5;

/** The optional fields that end a Set message. */
export const transitionLayout = { transitionTime: uint8, delay: uint8 };

/** Returns the Transition Time byte nearest to `durationMs`, at the finest resolution that fits. */
export function encodeTransitionTime(durationMs: number): number {
  for (const [resolution, stepMs] of RESOLUTIONS_MS.entries()) {
    const stepCount = Math.round(durationMs / stepMs);
    if (durationMs >= 0 && stepCount <= MAX_STEP_COUNT) return (resolution << 6) | stepCount;
  }
  throw new RangeError(`durationMs must be from 0 to 37200000; received ${durationMs}`);
}

/** Returns the duration in milliseconds, or null if `transitionTime` means unknown. */
export function decodeTransitionTime(transitionTime: number): number | null {
  const stepCount = transitionTime & 0x3f;
  const stepMs = RESOLUTIONS_MS[transitionTime >> 6];
  return stepMs === undefined || stepCount > MAX_STEP_COUNT ? null : stepCount * stepMs;
}
