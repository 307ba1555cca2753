import type { BackgroundTask } from '@eavelight/app/src/services';
import { AppState } from 'react-native';

const INTERVAL_MS = 60_000;

/** Stands in for the system's scheduler: runs the task every minute while the app is hidden. */
export function createIntervalBackgroundTask(runTask: () => Promise<void>): BackgroundTask {
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    register() {
      timer ??= setInterval(() => {
        if (AppState.currentState === 'background') runTask().catch(console.error);
      }, INTERVAL_MS);
      return Promise.resolve();
    },
    unregister() {
      clearInterval(timer);
      timer = undefined;
      return Promise.resolve();
    },
  };
}
