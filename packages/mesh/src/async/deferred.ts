import { MeshError } from '../errors';

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createAbortError();
}

function createAbortError(): MeshError {
  return new MeshError('aborted', 'The operation was aborted.');
}

/**
 * A promise that is settled from outside, or rejected with `aborted` by `signal`. Settling it
 * releases its timer and its abort listener.
 */
export class Deferred<T> {
  readonly promise: Promise<T>;
  isSettled = false;
  private settle?: { resolve: (value: T) => void; reject: (error: unknown) => void };
  private timer?: ReturnType<typeof setTimeout>;
  private readonly signal: AbortSignal | undefined;

  constructor(signal?: AbortSignal) {
    this.signal = signal;
    this.promise = new Promise((resolve, reject) => {
      this.settle = { resolve, reject };
    });
    // A rejection can precede the owner's `await`, and must not be reported as unhandled.
    this.promise.catch(() => undefined);
    if (signal?.aborted) this.handleAbort();
    else signal?.addEventListener('abort', this.handleAbort);
  }

  readonly resolve = (value: T): void => {
    this.releaseResources();
    this.settle?.resolve(value);
  };

  readonly reject = (error: unknown): void => {
    this.releaseResources();
    this.settle?.reject(error);
  };

  /** Returns the promise, which resolves with `timeoutValue` unless settled within `timeoutMs`. */
  waitWithTimeout(timeoutMs: number, timeoutValue: T): Promise<T> {
    if (!this.isSettled) this.timer = setTimeout(() => this.resolve(timeoutValue), timeoutMs);
    return this.promise;
  }

  private readonly handleAbort = (): void => this.reject(createAbortError());

  private releaseResources(): void {
    this.isSettled = true;
    clearTimeout(this.timer);
    this.signal?.removeEventListener('abort', this.handleAbort);
  }
}

export function delay(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Deferred<void>(signal).waitWithTimeout(durationMs, undefined);
}

/** Settles like `promise`, or rejects with `aborted` as soon as `signal` aborts. */
export function rejectOnAbort<T>(promise: Promise<T>, signal?: AbortSignal): Promise<T> {
  const result = new Deferred<T>(signal);
  promise.then(result.resolve, result.reject);
  return result.promise;
}
