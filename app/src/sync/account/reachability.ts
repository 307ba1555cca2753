import { ApiError } from '@eavelight/api';

/** Derives whether the server is reachable from connectivity and from the last exchange. */
export class Reachability {
  private isConnected = true;
  private isServerAnswering = true;

  constructor(
    private readonly onChange: () => void,
    private readonly onError: (error: unknown) => void,
  ) {}

  get isOnline(): boolean {
    return this.isConnected && this.isServerAnswering;
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.onChange();
  }

  /** Runs `exchange` unless there is no connectivity, and resolves to whether it succeeded. */
  async attemptExchange(exchange: () => Promise<void>): Promise<boolean> {
    if (!this.isConnected) return false;
    try {
      await exchange();
      this.isServerAnswering = true;
      return true;
    } catch (error) {
      if (error instanceof ApiError) this.isServerAnswering = !error.isTransient;
      else this.onError(error);
      return false;
    } finally {
      this.onChange();
    }
  }
}
