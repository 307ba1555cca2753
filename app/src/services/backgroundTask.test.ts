import { addExpirationListener, BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function startTask(runTask: (signal: AbortSignal) => Promise<void>) {
  defineBackgroundTask(runTask);
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask();
}

test('a task that resolves reports success', async () => {
  expect(await startTask(() => Promise.resolve())).toBe(BackgroundTaskResult.Success);
});

test('expiration aborts the running task', async () => {
  const result = startTask(
    (signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const [expireTask] = jest.mocked(addExpirationListener).mock.lastCall;
  expireTask();
  expect(await result).toBe(BackgroundTaskResult.Failed);
});
