import fc from 'fast-check';

import { delay } from '../async/deferred';
import { PduLimiter } from './pduLimiter';

let limiter, writes;

async function queuePdus(priority, pduCount) {
  for (let index = 0; index < pduCount; index++)
    void limiter.run(priority, async () => void writes.push(priority));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  limiter = new PduLimiter();
  writes = [];
});

it.each([
  ['interactive', 99],
  ['background', 70],
])('allows %s traffic %i PDUs per window', async (priority, limit) => {
  await queuePdus(priority, 300);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(writes).toHaveLength(limit);
  await jest.advanceTimersByTimeAsync(1);
  expect(writes).toHaveLength(2 * limit);
});

it('serves a command at once while background traffic is waiting', async () => {
  await queuePdus('background', 300);
  await queuePdus('interactive', 1);
  expect(writes.at(-1)).toBe('interactive');
  expect(limiter.getRemainingBudget('interactive')).toBe(28);
});

it('keeps at most three background writes in flight', async () => {
  const writePdu = jest.fn(() => delay(30));
  for (let index = 0; index < 10; index++) void limiter.run('background', writePdu);
  await jest.advanceTimersByTimeAsync(29);
  expect(writePdu).toHaveBeenCalledTimes(3);
});

it('pauses background traffic during a drag', async () => {
  const endDrag = limiter.beginDrag();
  await queuePdus('background', 1);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(writes).toEqual([]);
  endDrag();
  await jest.advanceTimersByTimeAsync(0);
  expect(writes).toEqual(['background']);
});

it("reserves PDUs for a drag's final value", async () => {
  limiter.beginDrag(9);
  await queuePdus('drag', 120);
  await queuePdus('interactive', 9);
  expect(writes).toEqual([...Array(90).fill('drag'), ...Array(9).fill('interactive')]);
});

it('reports the time until a number of PDUs fit', async () => {
  await queuePdus('interactive', 2);
  await jest.advanceTimersByTimeAsync(4000);
  await queuePdus('interactive', 96);
  const waitTimes = [1, 3, 4, 100].map((pduCount) => limiter.getWaitMs('interactive', pduCount));
  expect(waitTimes).toEqual([0, 6001, 10_001, Infinity]);
});

it('removes an aborted PDU and its timer', async () => {
  await queuePdus('interactive', 99);
  const controller = new AbortController();
  const result = limiter.run('interactive', jest.fn(), controller.signal);
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'aborted' });
  expect(jest.getTimerCount()).toBe(0);
});

it('never lets 100 writes fall within 10 s, however they are delayed', async () => {
  const pdus = fc.record({
    priority: fc.constantFrom('interactive', 'drag', 'background'),
    startMs: fc.nat(15_000),
    writeDelayMs: fc.nat(3000),
  });
  const property = fc.asyncProperty(
    fc.array(pdus, { minLength: 150, maxLength: 300 }),
    async (plan) => {
      limiter = new PduLimiter();
      const times = [];
      for (const { priority, startMs, writeDelayMs } of plan) {
        const writePdu = () => delay(writeDelayMs).then(() => times.push(performance.now()));
        setTimeout(() => limiter.run(priority, writePdu), startMs);
      }
      await jest.runAllTimersAsync();
      expect(times).toHaveLength(plan.length);
      expect(
        Math.min(...times.slice(99).map((time, index) => time - times[index])),
      ).toBeGreaterThan(10_000);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 5 });
});
