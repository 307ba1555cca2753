import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

/** Repeats `assert` until it stops throwing, and returns its result. */
export async function waitUntil<Result>(assert: () => Result | Promise<Result>): Promise<Result> {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assert();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
