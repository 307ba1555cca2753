import { ApiError, type ApiErrorCode } from '@eavelight/api';
import { getErrorMessage } from '@eavelight/core/text';
import { groupBy, partition } from 'es-toolkit';

/** After one of these, the network's remaining tasks would fail in the same way. */
const NETWORK_WIDE_ERROR_CODES: ApiErrorCode[] = [
  'no_gateway',
  'gateway_offline',
  'gateway_out_of_range',
  'not_allowed',
  'unauthenticated',
  'unreachable',
];

export interface TaskResult {
  status: 'queued' | 'running' | 'done' | 'skipped' | 'failed' | 'stopped';
  message: string;
}

export interface Task {
  id: string;
  networkId: string;
  /** If set, it is the task's result and `run` is not called. */
  skipReason?: string;
  /** Resolves to the text of a success. */
  run: () => Promise<string>;
}

/** A failure whose `message` is shown to the user. */
export class TaskError extends Error {}

/** Runs each network's tasks in order, since its gateway has one radio, and the networks at once. */
export async function runBatch(
  tasks: readonly Task[],
  signal: AbortSignal,
  onResult: (taskId: string, result: TaskResult) => void,
): Promise<void> {
  async function runNetworkTasks(networkTasks: Task[]): Promise<void> {
    let networkFailure: TaskResult | undefined;
    for (const { id, run } of networkTasks) {
      if (networkFailure || signal.aborted) {
        onResult(id, networkFailure ?? { status: 'stopped', message: 'Stopped' });
        continue;
      }
      onResult(id, { status: 'running', message: 'Sending…' });
      try {
        onResult(id, { status: 'done', message: await run() });
      } catch (error) {
        const failure: TaskResult = {
          status: 'failed',
          message: error instanceof TaskError ? error.message : getErrorMessage(error),
        };
        if (error instanceof ApiError && NETWORK_WIDE_ERROR_CODES.includes(error.code))
          networkFailure = failure;
        onResult(id, failure);
      }
    }
  }

  const [skippedTasks, queuedTasks] = partition(
    tasks,
    ({ skipReason }) => skipReason !== undefined,
  );
  for (const task of skippedTasks)
    onResult(task.id, { status: 'skipped', message: task.skipReason! });
  for (const task of queuedTasks) onResult(task.id, { status: 'queued', message: 'Waiting' });
  await Promise.all(
    Object.values(groupBy(queuedTasks, ({ networkId }) => networkId)).map(runNetworkTasks),
  );
}
