import { getBackoffMs } from '../async';

const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Per-device exponential backoff between reconciler attempts. */
export class RetryPolicy {
  private readonly entries = new Map<string, { failureCount: number; retryTime: number }>();

  isDue(deviceId: string): boolean {
    const entry = this.entries.get(deviceId);
    return !entry || entry.retryTime <= performance.now();
  }

  recordFailure(deviceId: string): void {
    const failureCount = (this.entries.get(deviceId)?.failureCount ?? 0) + 1;
    const delayMs = getBackoffMs(failureCount, INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
    this.entries.set(deviceId, { failureCount, retryTime: performance.now() + delayMs });
  }

  /** Delays a device's first attempt. It has no effect once the device has an entry. */
  postponeFirstAttempt(deviceId: string, delayMs: number): void {
    if (this.entries.has(deviceId)) return;
    this.entries.set(deviceId, { failureCount: 0, retryTime: performance.now() + delayMs });
  }

  /** Makes the devices due now, and returns whether any was waiting. */
  expireDelays(deviceIds: Iterable<string> = this.entries.keys()): boolean {
    const entries = [...deviceIds].flatMap((deviceId) => this.entries.get(deviceId) ?? []);
    for (const entry of entries) entry.retryTime = -Infinity;
    return entries.length > 0;
  }

  /** Forgets the devices that have no work left. */
  retainEntries(hasWork: (deviceId: string) => boolean): void {
    for (const deviceId of this.entries.keys()) {
      if (!hasWork(deviceId)) this.entries.delete(deviceId);
    }
  }

  getFailedDeviceIds(): string[] {
    return [...this.entries].filter(([, entry]) => entry.failureCount > 0).map(([id]) => id);
  }

  /** The time until the first retry that was not yet due at `startTime`, or null. */
  getNextDelayMs(startTime: number): number | null {
    let nextTime = Infinity;
    for (const { retryTime } of this.entries.values()) {
      if (retryTime > startTime) nextTime = Math.min(nextTime, retryTime);
    }
    return nextTime === Infinity ? null : Math.max(0, Math.ceil(nextTime - performance.now()));
  }
}
