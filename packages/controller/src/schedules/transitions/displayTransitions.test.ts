import { advanceUntilSettled } from '../../../../../test/controller';
import {
  BLUE,
  createScheduledNetwork,
  RED,
  STORING_TYPES,
} from '../../../../../test/schedules/scheduledNetwork';

describe.each(STORING_TYPES)('%s with a schedule from 18:00 to 23:00', (type) => {
  let network, phone, scheduleId;
  beforeEach(async () => {
    network = createScheduledNetwork({ A: type });
    scheduleId = network.addSchedule();
    phone = await network.connectController();
  });

  async function advanceTo(dateTime) {
    network.setTime(dateTime);
    await jest.advanceTimersByTimeAsync(5_000);
  }

  test('a transition is displayed as it happens, also without Bluetooth', async () => {
    network.simulator.updateCentral('phone', { bluetoothState: 'poweredOff' });
    await advanceTo('2027-01-15T17:59:50');
    expect(phone.getState('Roofline').on).toBe(false);
    await jest.advanceTimersByTimeAsync(5_100);
    expect(phone.getState('Roofline')).toEqual(RED);
  });

  test('a manual change holds until the next transition', async () => {
    await advanceTo('2027-01-15T19:00');
    await phone.setState('Roofline', BLUE);
    await advanceTo('2027-01-15T22:58');
    expect([network.getColor('A'), phone.getState('Roofline').b]).toEqual(['#0000ff', 255]);
    await advanceTo('2027-01-15T23:00');
    expect([network.getColor('A'), phone.getState('Roofline').on]).toEqual(['off', false]);
  });

  test.each([
    ['19:00', '#ff0000'],
    ['15:00', 'off'],
  ])('resumeSchedule at %s ends a manual change', async (time, expectedColor) => {
    await advanceTo(`2027-01-15T${time}`);
    await phone.setState('Roofline', BLUE);
    await advanceUntilSettled(
      phone.controller.executeCommand({
        kind: 'resumeSchedule',
        target: network.getTarget('Roofline'),
      }),
    );
    await jest.advanceTimersByTimeAsync(1_000);
    expect(network.getColor('A')).toBe(expectedColor);
    expect(phone.controller.status.getDisplayedState(network.getDevice('A').id).isManual).toBe(
      false,
    );
  });

  test.each([
    ['editing', { action: BLUE }, '#0000ff'],
    ['disabling', { enabled: false }, 'off'],
  ])('%s the running schedule takes effect at once', async (_name, changes, expectedColor) => {
    await advanceTo('2027-01-15T22:00');
    network.updateSchedule(scheduleId, changes);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(network.getColor('A')).toBe(expectedColor);
  });
});

test('a transition is not displayed on a light that nothing switches', async () => {
  const network = createScheduledNetwork({ A: 'rgb', B: 'colorWhite' });
  network.addSchedule();
  network.setTime('2027-01-15T19:00');
  const phone = network.startController({ central: { isInRange: false } });
  await jest.advanceTimersByTimeAsync(5_000);
  expect(phone.getState('Roofline').on).toBe(false);
});

test('saving an open-ended holiday does not start last year’s occurrence', async () => {
  const network = createScheduledNetwork({ A: 'colorWhite', B: 'pixel' });
  network.addSchedule({
    repeat: 'holiday',
    holidayCode: 'christmas',
    endTime: null,
    createdAt: new Date().toISOString(),
  });
  const phone = await network.connectController();
  await jest.advanceTimersByTimeAsync(2_000);
  expect([network.getColor('A'), network.getColor('B'), phone.getState('Roofline').on]).toEqual([
    'off',
    'off',
    false,
  ]);
});

test('resumeSchedule leaves a device without schedules alone', async () => {
  const network = createScheduledNetwork(
    { A: 'colorWhite', B: 'colorWhite' },
    { groups: { Roofline: ['A'], Patio: ['B'] } },
  );
  network.addSchedule();
  const phone = await network.connectController();
  const target = { kind: 'network' };
  await phone.setState(target, BLUE);
  await advanceUntilSettled(phone.controller.executeCommand({ kind: 'resumeSchedule', target }));
  await jest.advanceTimersByTimeAsync(1_000);
  expect(['A', 'B'].map(network.getColor)).toEqual(['off', '#0000ff']);
});
