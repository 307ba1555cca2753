/** @jest-environment node */
import { ApiError } from '@eavelight/api';

import { runBatch, type Task } from './runBatch';

function buildTask(id: string, run: Task['run'] = () => Promise.resolve('Sent')) {
  return { id, networkId: id[0], run };
}

async function getStatuses(tasks: Task[], signal = new AbortController().signal) {
  const statuses: Record<string, string> = {};
  await runBatch(tasks, signal, (id, { status }) => (statuses[id] = status));
  return statuses;
}

test('a failed task does not stop the next', async () => {
  const tasks = [
    buildTask('a1', () => Promise.reject(new ApiError('command_expired', ''))),
    buildTask('a2'),
  ];

  expect(await getStatuses(tasks)).toEqual({ a1: 'failed', a2: 'done' });
});

test('an offline gateway fails the rest of its own network only', async () => {
  const tasks = [
    buildTask('a1', () => Promise.reject(new ApiError('gateway_offline', ''))),
    buildTask('a2'),
    buildTask('b1'),
  ];

  expect(await getStatuses(tasks)).toEqual({ a1: 'failed', a2: 'failed', b1: 'done' });
});

test('stopping lets the running task finish and skips the others', async () => {
  const abortController = new AbortController();

  const statuses = getStatuses([buildTask('a1'), buildTask('a2')], abortController.signal);
  abortController.abort();

  expect(await statuses).toEqual({ a1: 'done', a2: 'stopped' });
});
