const STEP_MS = 20;
const DEFAULT_TIMEOUT_MS = 10 * 60_000;

/** Advances Jest's fake timers until `predicate` holds. */
export async function advanceUntil(
  predicate: () => boolean,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  for (let elapsedMs = 0; !predicate(); elapsedMs += STEP_MS) {
    if (elapsedMs >= timeoutMs) throw new Error(`The condition was false for ${timeoutMs} ms.`);
    await jest.advanceTimersByTimeAsync(STEP_MS);
  }
}

/** Advances Jest's fake timers until `promise` settles, and returns it. */
export async function advanceUntilSettled<Result>(
  promise: Promise<Result>,
  timeoutMs?: number,
): Promise<Result> {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceUntil(() => isSettled, timeoutMs);
  return promise;
}
