import { RetryingTask } from './retryingTask';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the backoff doubles from 1 s to 60 s', async () => {
  const attemptSeconds = [];
  const task = new RetryingTask(async () => attemptSeconds.push(Date.now() / 1_000) === 9);

  await task.runNow();
  await jest.runAllTimersAsync();

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('scheduleRun does not shorten a backoff', async () => {
  const attempt = jest.fn().mockResolvedValue(false);
  const task = new RetryingTask(attempt);
  await task.runNow();

  task.scheduleRun();
  await jest.advanceTimersByTimeAsync(999);

  expect(attempt).toHaveBeenCalledTimes(1);
});

test('calls during an attempt share one later attempt', async () => {
  let resolveFirstAttempt;
  const firstAttempt = new Promise((resolve) => (resolveFirstAttempt = resolve));
  const attempt = jest.fn().mockReturnValueOnce(firstAttempt).mockResolvedValue(true);
  const task = new RetryingTask(attempt);

  const runs = [task.runNow(), task.runNow(), task.runNow()];
  resolveFirstAttempt(false);

  expect(await Promise.all(runs)).toEqual([false, true, true]);
  expect(attempt).toHaveBeenCalledTimes(2);
});

test('stop cancels the pending retry', async () => {
  const task = new RetryingTask(async () => false);
  await task.runNow();

  await task.stop();

  expect(jest.getTimerCount()).toBe(0);
});
