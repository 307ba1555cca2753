import type { Clock } from '@eavelight/core';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Keeps work that visits every device from running for each acknowledgment of a large sync. */
const COALESCING_INTERVAL_MS = 1_000;

export interface CoalescedTask {
  requestRun: () => void;
  cancelRun: () => void;
}

/** Runs `runTask` soon after each request, and at most once a second. */
export function createCoalescedTask(runTask: () => void): CoalescedTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextRunTime = 0;

  function handleTimeout(): void {
    timer = undefined;
    nextRunTime = performance.now() + COALESCING_INTERVAL_MS;
    runTask();
  }

  return {
    requestRun() {
      timer ??= setTimeout(handleTimeout, Math.max(0, nextRunTime - performance.now()));
    },
    cancelRun: () => clearTimeout(timer),
  };
}

/** Calls `listener` as each minute of `clock` starts, and after an adjustment. */
export function subscribeToMinutes(clock: Clock, listener: () => void): () => void {
  let timer = scheduleTick();
  const unsubscribe = clock.subscribeToAdjustments(handleTick);

  function scheduleTick(): ReturnType<typeof setTimeout> {
    return setTimeout(handleTick, Math.ceil(MINUTE_MS - (clock.getTime() % MINUTE_MS)));
  }

  function handleTick(): void {
    clearTimeout(timer);
    timer = scheduleTick();
    listener();
  }

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
