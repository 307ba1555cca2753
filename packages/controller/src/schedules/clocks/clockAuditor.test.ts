import { TimeGet, TimeSet } from '@eavelight/mesh';

import { advanceUntil, buildRooflineLayout } from '../../../../../test/controller';
import {
  BLUE,
  createScheduledNetwork,
  STORING_TYPES,
} from '../../../../../test/schedules/scheduledNetwork';
import { CLOCK_SAMPLE_SIZE } from './clockAuditor';

const getClockErrorMs = (network, name) =>
  Math.abs(network.getNode(name).time - network.simulator.clock.getTime());

describe.each(STORING_TYPES)('%s with a schedule from 18:00 to 23:00', (type) => {
  let network;
  beforeEach(async () => {
    network = createScheduledNetwork({ A: type });
    network.addSchedule();
    await network.syncOnce();
  });

  function cutPower(startDateTime, endDateTime) {
    network.setTime(startDateTime);
    network.setPower('A', false);
    network.setTime(endDateTime);
    network.setPower('A', true);
  }

  test.each([
    [
      'starts at once when power and time return at 18:30',
      '2027-01-15T17:00',
      '2027-01-15T18:30',
      '#ff0000',
    ],
    [
      'stays off after a power cut from 01:00 to 03:00',
      '2027-01-16T01:00',
      '2027-01-16T03:00',
      'off',
    ],
    [
      'turns off after a power cut from 22:00 to 03:00',
      '2027-01-15T22:00',
      '2027-01-16T03:00',
      'off',
    ],
  ])('%s', async (_name, startDateTime, endDateTime, expectedColor) => {
    cutPower(startDateTime, endDateTime);
    await network.syncOnce();
    expect(network.getColor('A')).toBe(expectedColor);
  });

  test('runs nothing until its clock is set again', () => {
    cutPower('2027-01-15T13:00', '2027-01-15T14:00');
    expect(network.getColorAt('A', '2027-01-15T19:00')).toBe('off');
  });

  test('keeps a command that arrives before its clock is set', async () => {
    cutPower('2027-01-15T17:00', '2027-01-15T18:30');
    const phone = network.startController();
    await phone.waitForConnection();
    await phone.setState('Roofline', BLUE);
    await phone.reconcile();
    expect(network.getColor('A')).toBe('#0000ff');
  });

  test('has a clock that reads 2106 corrected by the next connection', async () => {
    network.simulator.setDeviceTime(network.getDevice('A').uuid, Date.UTC(2106, 1, 7, 2));
    await network.syncOnce();
    expect(getClockErrorMs(network, 'A')).toBeLessThan(1_500);
    expect(network.getColor('A')).toBe('off');
  });

  test('follows the start of daylight saving time after a power cut', async () => {
    cutPower('2027-01-15T13:00', '2027-01-15T14:00');
    await network.syncOnce();
    expect(network.getColorAt('A', '2027-03-20T17:01')).toBe('#ff0000');
  });

  test('follows a new time zone, without the old zone’s offset change', async () => {
    const phone = await network.connectController();
    network.backend.updateNetwork({ timezone: 'Pacific/Honolulu' });
    await phone.reconcile();
    await phone.dispose();
    expect(network.getColorAt('A', '2027-06-01T20:59')).toBe('off');
    expect(network.getColorAt('A', '2027-06-01T21:01')).toBe('#ff0000');
  });
});

test('a light that returns during a connection gets the time, and was no failure', async () => {
  const network = createScheduledNetwork({ A: 'colorWhite', B: 'colorWhite' });
  network.setPower('B', false);
  const { controller } = await network.connectController();
  expect(controller.store.getState().failedDeviceIds).toEqual([]);
  network.setPower('B', true);
  await jest.advanceTimersByTimeAsync(90_000);
  expect(getClockErrorMs(network, 'B')).toBeLessThan(1_500);
});

describe('a network of 150 lights', () => {
  const { devices } = buildRooflineLayout(150);

  test('has only a sample checked while the clocks are right', async () => {
    const network = createScheduledNetwork(devices);
    for (const name of Object.keys(devices)) {
      network.simulator.setDeviceTime(
        network.getDevice(name).uuid,
        network.simulator.clock.getTime(),
        -420,
      );
    }
    await network.syncOnce();
    expect(network.getMessages(TimeGet)).toHaveLength(CLOCK_SAMPLE_SIZE);
    expect(network.getMessages(TimeSet)).toEqual([]);
  });

  test('has every clock set after a power cut', async () => {
    const network = createScheduledNetwork(devices);
    const names = Object.keys(devices);
    for (const isPowered of [false, true])
      names.forEach((name) => network.setPower(name, isPowered));
    const phone = await network.connectController();
    await advanceUntil(() => network.getNode('Light 150').time !== null);
    await phone.reconcile();
    expect(names.filter((name) => getClockErrorMs(network, name) > 1_500)).toEqual([]);
    expect(network.errors).toEqual([]);
  });
});

test('a light keeps daylight saving time when it receives the next offset change', async () => {
  const network = createScheduledNetwork({ A: 'colorWhite' });
  network.addSchedule();
  await network.syncOnce();

  network.setTime('2027-03-20T12:00');
  await network.syncOnce();

  expect(network.getNode('A').utcOffsetMinutes).toBe(-360);
});
