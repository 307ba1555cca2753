import { LightHslSet, SceneStore } from '@eavelight/mesh';

import { advanceUntil, buildRooflineLayout } from '../../../../../test/controller';
import { buildLightState } from '../../../../../test/factories';
import {
  BLUE,
  createScheduledNetwork,
  GREEN,
  RED,
} from '../../../../../test/schedules/scheduledNetwork';

function createSeason(dateFrom, dateTo, action) {
  return { repeat: 'seasonal', dateFrom, dateTo, action };
}

test('a light does not flash when a later season first fits its table', async () => {
  const network = createScheduledNetwork({ A: 'colorWhite' });
  network.addSchedule(createSeason('02-02', '02-20', RED));
  network.addSchedule(createSeason('03-02', '03-05', GREEN));
  await network.syncOnce();

  network.simulator.resetStatistics();
  network.setTime('2027-02-25T02:00');
  await network.syncOnce();

  expect(network.getMessages(SceneStore)).toEqual([]);
  expect(network.getColorAt('A', '2027-03-02T19:00')).toBe('#00ff00');
});

test('a scene that did not fit the register is stored by day', async () => {
  const network = createScheduledNetwork({ A: { type: 'colorWhite', sceneCapacity: 1 } });
  network.addSchedule(createSeason('02-02', '02-04', RED));
  network.addSchedule(createSeason('03-02', '03-05', GREEN));
  await network.syncOnce();

  network.simulator.resetStatistics();
  network.setTime('2027-02-25T02:00');
  await network.connectController({ kind: 'gateway' });
  expect(network.getMessages(SceneStore)).toEqual([]);

  network.setTime('2027-02-25T08:59');
  await advanceUntil(() => network.getMessages(SceneStore).length > 0);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(network.getColorAt('A', '2027-03-02T19:00')).toBe('#00ff00');
});

test('a white scene does not keep the color that the light showed before', async () => {
  const network = createScheduledNetwork({ A: 'colorWhite' });
  const phone = await network.connectController();
  await phone.setState('Roofline', RED);
  network.addSchedule({ action: buildLightState({ mode: 'white', kelvin: 2700, brightness: 50 }) });
  await phone.reconcile();
  await phone.dispose();

  network.setTime('2027-01-15T19:00');
  expect(network.getOutput('A')).toMatchObject({ mode: 'white', kelvin: 2700, brightness: 50 });
});

test.each([1, 5])(
  'a white scene is stored again on one of %i lights that missed its desaturation',
  async (lightCount) => {
    const network = createScheduledNetwork(buildRooflineLayout(lightCount).devices);
    const phone = await network.connectController();
    await phone.setState('Roofline', RED);
    network.simulator.injectFault({
      deviceId: network.getDevice('Light 1').uuid,
      step: { opcode: LightHslSet.opcode },
      effect: 'dropRequest',
      count: 5,
    });
    network.addSchedule({ action: buildLightState({ mode: 'white', kelvin: 2700 }) });
    await phone.reconcile();
    await phone.dispose();

    network.setTime('2027-01-15T19:00');
    expect(network.getOutput('Light 1')).toMatchObject({ mode: 'white', kelvin: 2700 });
  },
);

test('a drag during a Scene Store neither fails the schedule nor is interrupted again', async () => {
  const network = createScheduledNetwork({ A: 'colorWhite' });
  const phone = await network.connectController();
  const scheduleId = network.addSchedule();
  await advanceUntil(() => network.getColor('A') === '#ff0000');

  for (let brightness = 1; brightness <= 100; brightness++) {
    const change = { ...BLUE, brightness };
    void phone.controller.executeCommand({
      kind: 'setState',
      target: network.getTarget('Roofline'),
      change,
      isFinal: brightness === 100,
    });
    await jest.advanceTimersByTimeAsync(300);
  }
  await advanceUntil(() => network.getSyncStatus(scheduleId).kind === 'synced');

  expect(network.errors).toEqual([]);
  expect(network.getMessages(SceneStore)).toHaveLength(2);
  expect(network.getColor('A')).toBe('#0000ff');
  expect(network.getColorAt('A', '2027-01-15T19:00')).toBe('#ff0000');
});

test('repeated commands during a Scene Store do not count as failed attempts', async () => {
  const network = createScheduledNetwork({ A: 'colorWhite' });
  const phone = await network.connectController();
  network.addSchedule();

  for (let brightness = 1; brightness <= 100; brightness++) {
    const change = { ...BLUE, brightness };
    void phone.controller.executeCommand({
      kind: 'setState',
      target: network.getTarget('Roofline'),
      change,
      isFinal: true,
    });
    await jest.advanceTimersByTimeAsync(400);
  }

  expect(network.errors).toEqual([]);
  expect(network.getColor('A')).toBe('#0000ff');
});

test('closing the app during a Scene Store restores the light', async () => {
  const network = createScheduledNetwork({ A: 'colorWhite', B: 'colorWhite', C: 'colorWhite' });
  const phone = await network.connectController();
  network.addSchedule();
  await advanceUntil(() => network.getColor('C') === '#ff0000');

  await phone.dispose();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(['A', 'B', 'C'].map(network.getColor)).toEqual(['off', 'off', 'off']);
});

test('an interrupted write does not store its finished scenes again', async () => {
  const network = createScheduledNetwork({ A: 'colorWhite' });
  const phone = await network.connectController();
  [RED, GREEN, BLUE].forEach((action, index) =>
    network.addSchedule({ action, weekdays: 1 << index }),
  );
  await advanceUntil(() => network.getMessages(SceneStore).length === 3);
  await phone.dispose();

  await network.syncOnce();

  expect(network.getMessages(SceneStore)).toHaveLength(4);
});

test('of two phones in range, one writes a new schedule', async () => {
  const light = { type: 'colorWhite', maxConnectionCount: 1 } as const;
  const network = createScheduledNetwork({ A: light, B: light });
  await network.connectController({ name: 'first' });
  await network.connectController({ name: 'second' });

  const scheduleId = network.addSchedule();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(network.getSyncStatus(scheduleId).kind).toBe('synced');
  expect(network.getMessages(SceneStore)).toHaveLength(2);
});
