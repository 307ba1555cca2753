import { rejectOnAbort, throwIfAborted } from './deferred';

/** Runs tasks one at a time, in call order. */
export class SerialQueue {
  private tail: Promise<void> = Promise.resolve();
  private taskCount = 0;

  constructor(private readonly onIdle?: () => void) {}

  /** Aborting `signal` rejects at once, and skips the task if it has not started. */
  run<T>(task: () => Promise<T>, signal?: AbortSignal): Promise<T> {
    this.taskCount++;
    const result = this.tail.then(() => {
      throwIfAborted(signal);
      return task();
    });
    this.tail = result.then(this.finishTask, this.finishTask);
    return signal ? rejectOnAbort(result, signal) : result;
  }

  private readonly finishTask = (): void => {
    this.taskCount--;
    if (this.taskCount === 0) this.onIdle?.();
  };
}

/** Runs tasks with the same key one at a time, and tasks with different keys concurrently. */
export class KeyedSerialQueue<Key> {
  private readonly queues = new Map<Key, SerialQueue>();

  run<T>(key: Key, task: () => Promise<T>, signal?: AbortSignal): Promise<T> {
    const queue = this.queues.get(key) ?? new SerialQueue(() => this.queues.delete(key));
    this.queues.set(key, queue);
    return queue.run(task, signal);
  }
}
