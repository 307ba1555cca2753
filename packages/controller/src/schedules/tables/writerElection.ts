import {
  isGroupAddress,
  readOpcode,
  SceneStoreUnacknowledged,
  SchedulerActionSetUnacknowledged,
  SceneRegisterGet,
  SceneStore,
  SchedulerActionGet,
  SchedulerActionSet,
  SchedulerGet,
  SchedulerStatus,
  SchedulerActionStatus,
  SceneRegisterStatus,
} from '@eavelight/mesh';

import type { ControllerContext } from '../../context';

/** Longer than a writer can wait for its limiter. */
const SUSPENSION_TIMEOUT_MS = 15_000;
const WRITE_OPCODES = new Set<number | null>(
  [
    SchedulerGet,
    SchedulerActionGet,
    SchedulerActionSet,
    SchedulerActionSetUnacknowledged,
    SchedulerStatus,
    SchedulerActionStatus,
    SceneRegisterGet,
    SceneStore,
    SceneStoreUnacknowledged,
    SceneRegisterStatus,
  ].map(({ opcode }) => opcode),
);

/**
 * Lets one controller at a time write to standard lights: the one with the highest address. Two
 * would store each other's visible states as scenes.
 */
export class WriterElection {
  private readonly writes = new Set<AbortController>();
  private readonly unsubscribe: () => void;
  private suspensionTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly context: ControllerContext) {
    this.unsubscribe = context.link.subscribeToMessages(({ src, dst, payload }) => {
      // A proxy does not relay requests to itself, so replies count too.
      const writerAddress = isGroupAddress(dst) ? src : Math.max(src, dst);
      const hasPrecedence = writerAddress > (context.host.getLease()?.address ?? Infinity);
      if (hasPrecedence && WRITE_OPCODES.has(readOpcode(payload))) this.suspendWrites();
    });
  }

  isSuspended(): boolean {
    return this.suspensionTimer !== undefined;
  }

  /** The signal that `writeTable` receives also aborts when another controller takes over. */
  async runWrite<Result>(
    signal: AbortSignal,
    writeTable: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const write = new AbortController();
    const abortWrite = (): void => write.abort();
    if (signal.aborted || this.isSuspended()) abortWrite();
    signal.addEventListener('abort', abortWrite);
    this.writes.add(write);
    try {
      return await writeTable(write.signal);
    } finally {
      signal.removeEventListener('abort', abortWrite);
      this.writes.delete(write);
    }
  }

  dispose(): void {
    this.unsubscribe();
    clearTimeout(this.suspensionTimer);
  }

  private suspendWrites(): void {
    for (const write of this.writes) write.abort();
    clearTimeout(this.suspensionTimer);
    this.suspensionTimer = setTimeout(() => {
      this.suspensionTimer = undefined;
      this.context.requestReconciliation();
    }, SUSPENSION_TIMEOUT_MS);
  }
}
