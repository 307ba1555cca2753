import type { Command, CommandResult, SetStateCommand } from '@eavelight/api';
import { getTargetKey } from '@eavelight/core';

import { CommandError } from './commandError';

/** Ten commands a second. */
const MIN_COMMAND_INTERVAL_MS = 100;

export interface ExecutionOptions {
  /** The latest `performance.now()` at which transmission may start. */
  deadline?: number;
  /** Called once transmission has started. On a large site, the rest can take a minute. */
  onTransmit?: (result: CommandResult) => void;
  /** Also rejects if the proxy disconnects before any device has acknowledged. */
  awaitsAcknowledgment?: boolean;
}

export interface Execution extends ExecutionOptions {
  /** Aborts when a final value supersedes an intermediate one. */
  signal: AbortSignal;
}

interface Waiter<Result> {
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

interface QueueEntry<Result> {
  command: Command;
  options: ExecutionOptions;
  waiters: Waiter<Result>[];
  abortController: AbortController;
}

export interface CommandQueueOptions<Result> {
  executeCommand: (command: Command, execution: Execution) => Promise<Result>;
  /** The interval before the next intermediate value, where it must exceed the minimum. */
  getDragIntervalMs?: () => number;
}

export function isIntermediateCommand(
  command: Command,
): command is SetStateCommand & { isFinal: false } {
  return command.kind === 'setState' && !command.isFinal;
}

/** Returns one command with the effect of both, or null if `earlier` must be sent on its own. */
function mergeCommands(earlier: Command, later: Command): SetStateCommand | null {
  if (!isIntermediateCommand(earlier) || later.kind !== 'setState') return null;
  if (getTargetKey(earlier.target) !== getTargetKey(later.target)) return null;
  return { ...later, change: { ...earlier.change, ...later.change } };
}

/** Runs commands in order, throttled. Intermediate values are merged; final values are all sent. */
export class CommandQueue<Result> {
  private readonly entries: QueueEntry<Result>[] = [];
  private runningEntry: QueueEntry<Result> | null = null;
  private lastStartTime = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: CommandQueueOptions<Result>) {}

  /** Settles with the outcome of `command`, or of the command that it was merged into. */
  enqueueCommand(command: Command, options: ExecutionOptions = {}): Promise<Result> {
    return new Promise((resolve, reject) => {
      const waiters = [{ resolve, reject }];
      const entry = { command, options, waiters, abortController: new AbortController() };
      const queuedEntry = this.entries.at(-1);
      const earlierEntry =
        queuedEntry ?? (isIntermediateCommand(command) ? null : this.runningEntry);
      if (earlierEntry && this.mergeEntry(earlierEntry, entry) && queuedEntry) this.entries.pop();
      this.entries.push(entry);
      this.scheduleNextEntry();
    });
  }

  /** Rejects the commands that have not started. */
  rejectPending(error: Error): void {
    clearTimeout(this.timer);
    for (const { waiters } of this.entries.splice(0))
      waiters.forEach(({ reject }) => reject(error));
  }

  private mergeEntry(earlier: QueueEntry<Result>, later: QueueEntry<Result>): boolean {
    const command = mergeCommands(earlier.command, later.command);
    if (!command) return false;
    later.command = command;
    later.waiters.unshift(...earlier.waiters.splice(0));
    earlier.abortController.abort();
    return true;
  }

  private rejectExpiredEntries(): void {
    while ((this.entries[0]?.options.deadline ?? Infinity) < performance.now()) {
      const error = new CommandError('command_expired', 'The deadline passed in the queue.');
      this.entries.shift()?.waiters.forEach(({ reject }) => reject(error));
    }
  }

  private scheduleNextEntry(): void {
    clearTimeout(this.timer);
    this.rejectExpiredEntries();
    const [entry] = this.entries;
    if (!entry || this.runningEntry) return;
    const dragIntervalMs = isIntermediateCommand(entry.command)
      ? this.options.getDragIntervalMs?.()
      : undefined;
    const intervalMs = Math.max(MIN_COMMAND_INTERVAL_MS, dragIntervalMs ?? 0);
    const waitMs = this.lastStartTime + intervalMs - performance.now();
    if (waitMs > 0) this.timer = setTimeout(() => this.scheduleNextEntry(), Math.ceil(waitMs));
    else void this.runEntry(entry);
  }

  private async runEntry(entry: QueueEntry<Result>): Promise<void> {
    this.entries.shift();
    this.runningEntry = entry;
    this.lastStartTime = performance.now();
    try {
      const execution = { ...entry.options, signal: entry.abortController.signal };
      const result = await this.options.executeCommand(entry.command, execution);
      entry.waiters.forEach(({ resolve }) => resolve(result));
    } catch (error) {
      entry.waiters.forEach(({ reject }) => reject(error));
    }
    this.runningEntry = null;
    this.scheduleNextEntry();
  }
}
