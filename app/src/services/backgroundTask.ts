import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './platformServices';

const TASK_NAME = 'schedule-sync';
const MINIMUM_INTERVAL_MINUTES = 60;

/** Must be called at module scope: the system can start the bundle without mounting a view. */
export function defineBackgroundTask(runTask: () => Promise<void>): BackgroundTask {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Background task ${TASK_NAME} failed.`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  return {
    register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    unregister: () => unregisterTaskAsync(TASK_NAME),
  };
}
