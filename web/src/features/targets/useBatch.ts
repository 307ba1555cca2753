import { compact, countBy } from 'es-toolkit';
import { useBeforeUnload } from 'react-router';
import { createStore, type StoreApi, useStore } from 'zustand';

import { formatNumber } from '../../components';
import { runBatch, type Task, type TaskResult } from './runBatch';

interface BatchState {
  tasks: readonly Task[];
  /** By task ID. Mutated in place, because a batch can have thousands of tasks. */
  results: Map<string, TaskResult>;
  /** Null unless the batch is running. */
  abortController: AbortController | null;
}

export type BatchStore = StoreApi<BatchState>;

export interface Batch {
  isRunning: boolean;
  taskCount: number;
  doneCount: number;
  /** Neither queued nor running. */
  settledCount: number;
  /** Failed or stopped. */
  unfinishedCount: number;
  /** Such as "3 of 5 done · 2 failed". Empty before the first run. */
  summary: string;
  start: (tasks: readonly Task[]) => void;
  retry: () => void;
  stop: () => void;
  isUnfinished: (taskId: string) => boolean;
}

export function createBatchStore(): BatchStore {
  return createStore<BatchState>(() => ({ tasks: [], results: new Map(), abortController: null }));
}

async function runTasks(store: BatchStore, tasks: readonly Task[]): Promise<void> {
  const abortController = new AbortController();
  store.setState({ abortController });
  await runBatch(tasks, abortController.signal, (id, result) =>
    store.setState(({ results }) => ({ results: results.set(id, result) })),
  );
  store.setState({ abortController: null });
}

export function useBatch(store: BatchStore): Batch {
  const { tasks, results, abortController } = useStore(store);
  const {
    done = 0,
    skipped = 0,
    failed = 0,
    stopped = 0,
  } = countBy([...results.values()], ({ status }) => status);
  const isUnfinished = (taskId: string): boolean =>
    ['failed', 'stopped'].includes(results.get(taskId)?.status ?? '');
  useBeforeUnload((event) => {
    if (abortController) event.preventDefault();
  });
  return {
    isRunning: abortController !== null,
    taskCount: tasks.length,
    doneCount: done,
    settledCount: done + skipped + failed + stopped,
    unfinishedCount: failed + stopped,
    summary: compact([
      tasks.length > 0 && `${formatNumber(done)} of ${formatNumber(tasks.length)} done`,
      skipped > 0 && `${formatNumber(skipped)} skipped`,
      failed > 0 && `${formatNumber(failed)} failed`,
      stopped > 0 && `${formatNumber(stopped)} stopped`,
    ]).join(' · '),
    start: (newTasks) => {
      store.setState({ tasks: newTasks, results: new Map() });
      void runTasks(store, newTasks);
    },
    retry: () =>
      void runTasks(
        store,
        tasks.filter(({ id }) => isUnfinished(id)),
      ),
    stop: () => abortController?.abort(),
    isUnfinished,
  };
}
