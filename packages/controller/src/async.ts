import { Deferred } from '@eavelight/mesh';

export interface WaitOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/**
 * Resolves with the first value that `subscribe` passes to its callback, which must not be called
 * synchronously, or with null on timeout or abort.
 */
export function waitForValue<Value>(
  subscribe: (resolve: (value: Value) => void) => () => void,
  { timeoutMs, signal }: WaitOptions,
): Promise<Value | null> {
  if (signal?.aborted) return Promise.resolve(null);
  return new Promise((resolve) => {
    const cancelWait = (): void => finishWait(null);
    const timer = timeoutMs === undefined ? undefined : setTimeout(cancelWait, timeoutMs);
    const unsubscribe = subscribe(finishWait);
    signal?.addEventListener('abort', cancelWait);

    function finishWait(value: Value | null): void {
      clearTimeout(timer);
      unsubscribe();
      signal?.removeEventListener('abort', cancelWait);
      resolve(value);
    }
  });
}

/** Resolves with true once `predicate` holds, or with false on timeout or abort. */
export async function waitUntil(
  subscribe: (listener: () => void) => () => void,
  predicate: () => boolean,
  options: WaitOptions,
): Promise<boolean> {
  if (predicate()) return true;
  const result = await waitForValue<true>(
    (resolve) =>
      subscribe(() => {
        if (predicate()) resolve(true);
      }),
    options,
  );
  return result ?? false;
}

/** Starts `runTask` for `items` in order, with at most `concurrency` running at once. */
export async function runConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  runTask: (item: Item) => Promise<void>,
): Promise<void> {
  const sharedIterator = items.values();
  const runWorker = async (): Promise<void> => {
    for (const item of sharedIterator) await runTask(item);
  };
  await Promise.all(Array.from({ length: concurrency }, runWorker));
}

export function getBackoffMs(failureCount: number, initialMs: number, maxMs: number): number {
  return Math.min(maxMs, initialMs * 2 ** (failureCount - 1));
}

/** Settles like `promise`, or resolves after `timeoutMs` and leaves it running. */
export async function waitWithTimeout(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  const result = new Deferred<unknown>();
  promise.then(result.resolve, result.reject);
  await result.waitWithTimeout(timeoutMs, undefined);
}
