const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

/** Runs one attempt at a time, and repeats a failed attempt with exponential backoff. */
export class RetryingTask {
  private currentRun: Promise<boolean> | null = null;
  private nextRun: Promise<boolean> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  /** `attempt` resolves to whether it succeeded, and must not reject. */
  constructor(private readonly attempt: () => Promise<boolean>) {}

  /** Resolves to the result of an attempt that starts no earlier than this call. */
  runNow(): Promise<boolean> {
    if (this.isStopped) return Promise.resolve(false);
    this.cancelTimer();
    if (!this.currentRun) return (this.currentRun = this.runAttempt());
    return (this.nextRun ??= this.currentRun.then(() => {
      this.nextRun = null;
      return this.runNow();
    }));
  }

  /** Does nothing if a run is already scheduled, so it never shortens a backoff. */
  scheduleRun(delayMs = 0): void {
    if (!this.isStopped) this.timer ??= setTimeout(() => void this.runNow(), delayMs);
  }

  /** Resolves when the current attempt has ended. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelTimer();
    await this.currentRun;
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private async runAttempt(): Promise<boolean> {
    const hasSucceeded = await this.attempt();
    this.currentRun = null;
    this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
    if (!hasSucceeded) {
      const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (this.failureCount - 1), MAX_BACKOFF_MS);
      // Jitter spreads the retries of many clients after an outage.
      this.scheduleRun(backoffMs * (1 - Math.random() / 4));
    }
    return hasSucceeded;
  }
}
