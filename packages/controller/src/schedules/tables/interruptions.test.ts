import {
  GenericOnOffSet,
  LightHslGet,
  LightHslSet,
  SceneDelete,
  SceneRegisterGet,
  SceneStore,
  SchedulerActionGet,
  SchedulerActionSet,
  SchedulerGet,
  TimeGet,
  TimeSet,
  TimeZoneSet,
} from '@eavelight/mesh';

import { advanceUntil, MemoryBackend } from '../../../../../test/controller';
import {
  BLUE,
  createScheduledNetwork,
  GREEN,
  RED,
  STORING_TYPES,
} from '../../../../../test/schedules/scheduledNetwork';
import { TableBegin, TableChunk } from '../../vendor';

const SYNC_STEPS = Object.entries({
  colorWhite: {
    TimeGet,
    TimeZoneSet,
    TimeSet,
    SchedulerGet,
    SchedulerActionGet,
    SceneRegisterGet,
    LightHslSet,
    SceneStore,
    LightHslGet,
    GenericOnOffSet,
    SchedulerActionSet,
    SceneDelete,
  },
  pixel: { TimeGet, TimeSet, TableBegin, TableChunk },
}).flatMap(([type, messages]) =>
  Object.entries(messages).map(([name, message]) => ({ type, name, message })),
);

/** The light holds red from 18:00 to 23:00, and the records say blue from 19:00 to 22:00. */
async function createEditedNetwork(type) {
  const network = createScheduledNetwork({ A: type });
  const id = network.addSchedule();
  await network.syncOnce();
  network.simulator.resetStatistics();
  network.updateSchedule(id, { action: BLUE, startTime: '19:00', endTime: '22:00' });
  return { network, id, deviceId: network.getDevice('A').uuid };
}

/** At 18:30, 19:30 and 22:30 in daylight saving time. */
function getSummerColors(network, name = 'A', date = '2027-06-01') {
  return ['17:30', '18:30', '21:30'].map((time) => network.getColorAt(name, `${date}T${time}`));
}

async function killControllerAfterMessage(network, message) {
  const phone = network.startController();
  await advanceUntil(() => network.getMessages(message).length > 0);
  await phone.kill();
}

describe.each(SYNC_STEPS)('$type, at $name', ({ type, message }) => {
  test('the sync completes after a disconnection', async () => {
    const { network, id, deviceId } = await createEditedNetwork(type);
    network.simulator.setDeviceTime(deviceId, null);
    network.simulator.injectFault({
      deviceId,
      step: { opcode: message.opcode },
      effect: 'disconnect',
    });
    const phone = network.startController();
    await advanceUntil(() => network.getSyncStatus(id).kind === 'synced');
    await phone.dispose();
    expect(network.simulator.getStatistics('phone').connectionCount).toBe(2);
    expect([network.getColor('A'), ...getSummerColors(network)]).toEqual([
      'off',
      'off',
      '#0000ff',
      'off',
    ]);
  });

  test('the sync completes after the app is killed', async () => {
    const { network, deviceId } = await createEditedNetwork(type);
    network.simulator.setDeviceTime(deviceId, null);
    await killControllerAfterMessage(network, message);
    await network.syncOnce();
    expect([network.getColor('A'), ...getSummerColors(network)]).toEqual([
      'off',
      'off',
      '#0000ff',
      'off',
    ]);
  });
});

test('an interrupted write leaves a pixel light’s previous rules', async () => {
  const { network } = await createEditedNetwork('pixel');
  await killControllerAfterMessage(network, TableChunk);
  expect(getSummerColors(network)).toEqual(['#ff0000', '#ff0000', '#ff0000']);
});

test('undoing a half-written edit restores the previous table', async () => {
  const { network, id } = await createEditedNetwork('colorWhite');
  await killControllerAfterMessage(network, SchedulerActionSet);
  network.updateSchedule(id, { action: RED, startTime: '18:00', endTime: '23:00' });
  await network.syncOnce();
  expect(getSummerColors(network)).toEqual(['#ff0000', '#ff0000', '#ff0000']);
});

test('a command during a Scene Store is not stored as the scene', async () => {
  const { network, deviceId } = await createEditedNetwork('colorWhite');
  network.simulator.injectFault({
    deviceId,
    step: { opcode: SceneStore.opcode },
    effect: 'dropRequest',
  });
  const phone = network.startController();
  await advanceUntil(() => network.getColor('A') === '#0000ff');
  await phone.setState('Roofline', GREEN);
  await phone.reconcile();
  await phone.dispose();
  expect(network.getColor('A')).toBe('#00ff00');
  expect(network.getColorAt('A', '2027-01-15T19:30')).toBe('#0000ff');
});

test.each([1, 2, 3, 4, 5])('a sync completes with 20 %% loss (seed %d)', async (seed) => {
  const network = createScheduledNetwork(
    { A: 'colorWhite', B: 'colorWhite', C: 'pixel', D: 'pixel' },
    { simulator: { seed, lossRate: 0.2 } },
  );
  const id = network.addSchedule({ id: 'evening-schedule', priority: 3 });
  network.addSchedule({
    id: 'summer-schedule',
    action: BLUE,
    startTime: '19:00',
    endTime: '22:00',
    repeat: 'seasonal',
    dateFrom: '06-01',
    dateTo: '08-31',
  });
  const phone = network.startController();
  await advanceUntil(() => network.getSyncStatus(id).kind === 'synced');
  await jest.advanceTimersByTimeAsync(120_000);
  await phone.dispose();
  const colors = ['A', 'B', 'C', 'D'].map((name, index) =>
    getSummerColors(network, name, `2027-06-0${index + 1}`),
  );
  expect(colors).toEqual(Array(4).fill(['#ff0000', '#0000ff', '#ff0000']));
});

describe.each(STORING_TYPES)('%s', (type) => {
  test('a schedule fails after three attempts, and a retry completes it', async () => {
    const network = createScheduledNetwork({ A: { type, rssi: -40 }, B: { type, rssi: -90 } });
    const phone = await network.connectController();
    network.setPower('B', false);
    const id = network.addSchedule();
    const { id: deviceId } = network.getDevice('B');
    await advanceUntil(() => network.backend.records.schedules[id].syncState === 'failed');
    expect(network.backend.records.configurations[deviceId].scheduleFailureCount).toBe(3);
    expect(network.getSyncStatus(id)).toMatchObject({
      runningDeviceCount: 1,
      deviceCount: 2,
      failedDeviceIds: [deviceId],
    });

    network.setPower('B', true);
    await phone.reconcile();
    expect(network.getSyncStatus(id).kind).toBe('synced');
  });

  test('a schedule fails on an unpowered light that also has a pending subscription', async () => {
    const network = createScheduledNetwork(
      { A: { type, rssi: -40 }, B: { type, rssi: -90 } },
      { groups: { Roofline: ['A'] } },
    );
    await network.connectController();
    network.setPower('B', false);
    const { id: deviceId } = network.getDevice('B');
    network.backend.applyEdit({
      kind: 'updateGroup',
      groupId: network.getGroup('Roofline').id,
      changes: { addDeviceIds: [deviceId] },
    });

    const id = network.addSchedule();
    await jest.advanceTimersByTimeAsync(2 * 60_000);

    expect(network.getSyncStatus(id)).toMatchObject({
      kind: 'failed',
      failedDeviceIds: [deviceId],
    });
  });

  test('having no control path is not an attempt', async () => {
    const network = createScheduledNetwork({ A: type });
    const id = network.addSchedule();
    const phone = network.startController({ central: { isInRange: false } });
    for (let attemptCount = 0; attemptCount < 4; attemptCount++) await phone.reconcile();
    await jest.advanceTimersByTimeAsync(10 * 60_000);
    expect(network.getSyncStatus(id).syncState).toBe('pending');
  });

  test('a table written from stale records is written again once they merge', async () => {
    const network = createScheduledNetwork({ A: type });
    const scheduleId = network.addSchedule();
    await network.syncOnce();
    const stale = new MemoryBackend(network.backend.records, network.backend.keys, 0);
    network.updateSchedule(scheduleId, { action: BLUE, startTime: '19:00' });
    await network.syncOnce();

    const offlineEdit = { kind: 'updateSchedule', scheduleId, changes: { endTime: '22:00' } };
    stale.applyEdit(offlineEdit);
    await network.syncOnce({ name: 'offline phone', backend: stale, isOnline: false });
    network.backend.applyEdit(offlineEdit);
    network.backend.applyEdit({
      kind: 'saveConfigurations',
      configurations: Object.values(stale.records.configurations),
    });
    await network.syncOnce();
    expect(getSummerColors(network)).toEqual(['off', '#0000ff', 'off']);
  });
});
