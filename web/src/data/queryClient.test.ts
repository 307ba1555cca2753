import { ApiError } from '@eavelight/api';
import { QueryObserver } from '@tanstack/react-query';

import { queryClient, refreshQueries } from './queryClient';

test('a refresh that exhausts its retries is repeated until it succeeds', async () => {
  jest.useFakeTimers();
  const queryKey = ['records'];
  const queryFn = jest.fn().mockRejectedValue(new ApiError('unreachable', ''));
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, initialData: 'stale' });
  observer.subscribe(() => undefined);
  void refreshQueries(queryKey);
  await jest.advanceTimersByTimeAsync(60_000);

  queryFn.mockResolvedValue('current');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(observer.getCurrentResult().data).toBe('current');
  observer.destroy();
});
