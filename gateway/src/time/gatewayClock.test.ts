import { createUptimeClock } from './gatewayClock';

const CORRECT_TIME = Date.UTC(2027, 0, 15);

function createClock(overrides = {}) {
  return createUptimeClock({
    getUptimeMs: () => performance.now(),
    bootTime: null,
    onBootTime: jest.fn(),
    isSystemClockReliable: () => false,
    ...overrides,
  });
}

beforeEach(() => void jest.useFakeTimers({ now: 0 }));

test('is unreliable until it is set, then ignores the system clock', () => {
  const clock = createClock();
  expect(clock.isReliable()).toBe(false);

  clock.setTime(CORRECT_TIME);
  jest.advanceTimersByTime(500);
  jest.setSystemTime(Date.UTC(2030, 0, 1));

  expect([clock.isReliable(), clock.getTime()]).toEqual([true, CORRECT_TIME + 500]);
});

test('uses a reliable system clock until it is set', () => {
  jest.setSystemTime(CORRECT_TIME);
  const clock = createClock({ isSystemClockReliable: () => true });

  expect([clock.isReliable(), clock.getTime()]).toEqual([true, CORRECT_TIME]);
});

test('continues from the saved boot time after a restart', () => {
  const onBootTime = jest.fn();
  jest.advanceTimersByTime(30_000);
  createClock({ onBootTime }).setTime(CORRECT_TIME);
  jest.advanceTimersByTime(60_000);

  const clock = createClock({ bootTime: onBootTime.mock.lastCall[0] });

  expect([clock.isReliable(), clock.getTime()]).toEqual([true, CORRECT_TIME + 60_000]);
});

test('adjusts for drift but not for latency', () => {
  const clock = createClock({ bootTime: CORRECT_TIME });
  const onAdjustment = jest.fn();
  clock.subscribeToAdjustments(onAdjustment);

  clock.setTime(CORRECT_TIME + 300);
  expect(onAdjustment).not.toHaveBeenCalled();

  clock.setTime(CORRECT_TIME + 3_000);
  expect(onAdjustment).toHaveBeenCalledTimes(1);
});
