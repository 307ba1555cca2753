import { Deferred, throwIfAborted } from './deferred';

/** Runs tasks one at a time, in call order. */
export class SerialQueue {
  private tail: Promise<void> = Promise.resolve();
  private taskCount = 0;

  constructor(private readonly onIdle?: () => void) {}

  /** Aborting `signal` rejects and skips a waiting task. A started task handles it itself. */
  run<T>(task: () => Promise<T>, signal?: AbortSignal): Promise<T> {
    this.taskCount++;
    const start = new Deferred<void>(signal);
    const result = this.tail.then(() => {
      throwIfAborted(signal);
      start.resolve();
      return task();
    });
    this.tail = result.then(this.finishTask, this.finishTask);
    return start.promise.then(() => result);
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
