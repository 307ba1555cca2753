/** Wall-clock time for schedules and displayed times. Timeouts use the platform's timers. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** Calls `listener` after a discontinuous change of the time. Returns the unsubscribe function. */
  subscribeToAdjustments(listener: () => void): () => void;
}

const DRIFT_CHECK_INTERVAL_MS = 15_000;
const MAX_DRIFT_MS = 5_000;

/** The operating system's clock. An adjustment shows as drift against a periodic timer. */
export const systemClock: Clock = {
  getTime: () => Date.now(),
  subscribeToAdjustments(listener) {
    let previousTime = Date.now();
    const timer = setInterval(() => {
      const drift = Date.now() - previousTime - DRIFT_CHECK_INTERVAL_MS;
      previousTime = Date.now();
      if (Math.abs(drift) > MAX_DRIFT_MS) listener();
    }, DRIFT_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
