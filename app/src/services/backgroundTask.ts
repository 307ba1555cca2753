import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './platformServices';

const TASK_NAME = 'schedule-sync';
const MINIMUM_INTERVAL_MINUTES = 60;

/**
 * Must be called at module scope: the system can start the bundle without mounting a view. `signal`
 * aborts when iOS ends the task early, which it does as soon as the phone is in use.
 */
export function defineBackgroundTask(
  runTask: (signal: AbortSignal) => Promise<void>,
): BackgroundTask {
  defineTask(TASK_NAME, async () => {
    const abortController = new AbortController();
    const expirationSubscription = addExpirationListener(() => abortController.abort());
    try {
      await runTask(abortController.signal);
      return BackgroundTaskResult.Success;
    } catch (error) {
      if (!abortController.signal.aborted)
        console.error(`Background task ${TASK_NAME} failed.`, error);
      return BackgroundTaskResult.Failed;
    } finally {
      expirationSubscription.remove();
    }
  });
  return {
    register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    unregister: () => unregisterTaskAsync(TASK_NAME),
  };
}
