import { getTodaySunTimes } from '@eavelight/core';

import { MemoryBackend } from '../../../../../test/controller';
import { buildEffect, buildGateway, buildLightState } from '../../../../../test/factories';
import {
  BLUE,
  createScheduledNetwork,
  parseWinterTime,
  STORING_TYPES,
} from '../../../../../test/schedules/scheduledNetwork';

const ALL_TYPES = [...STORING_TYPES, 'rgb'];

async function startGateway(devices, schedules = [{}]) {
  const network = createScheduledNetwork(devices, { network: { gateway: buildGateway() } });
  const [scheduleId] = schedules.map(network.addSchedule);
  const gateway = await network.connectController({ kind: 'gateway' });
  async function advanceTo(dateTime, durationMs = 10_000) {
    network.setTime(dateTime);
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  return { network, gateway, scheduleId, advanceTo };
}

test('sends each transition to lights and fans that cannot store it', async () => {
  const { network, advanceTo } = await startGateway({ A: 'rgb', Fan: 'fan' });
  await advanceTo('2027-01-15T17:59:55');
  expect([network.getColor('A'), network.getOutput('Fan').speed]).toEqual(['#ff0000', 50]);
  await advanceTo('2027-01-15T22:59:55');
  expect(['A', 'Fan'].map(network.getColor)).toEqual(['off', 'off']);
});

test('sends the transitions of a base that does not fit', async () => {
  const schedules = Array.from({ length: 9 }, (_, hour) => ({
    startTime: `0${hour}:00`,
    endTime: `0${hour}:30`,
  }));
  const { network, scheduleId, advanceTo } = await startGateway({ A: 'colorWhite' }, schedules);
  await advanceTo('2027-01-16T08:00');
  expect(network.getColor('A')).toBe('#ff0000');
  expect(network.getSyncStatus(scheduleId)).toMatchObject({
    kind: 'synced',
    gatewayDeviceCount: 1,
  });
});

test('leaves a phone’s manual change alone, also after reconnecting', async () => {
  const { network, advanceTo } = await startGateway({ A: 'rgb', B: 'rgb' });
  await advanceTo('2027-01-15T19:00');
  const phone = await network.connectController();
  await phone.setState('Roofline', BLUE);
  network.simulator.disconnectCentral('gateway');
  await jest.advanceTimersByTimeAsync(6 * 60_000);
  expect(network.getColor('A')).toBe('#0000ff');
});

test('turns off a schedule that is deleted while it runs', async () => {
  const { network, scheduleId, advanceTo } = await startGateway({ A: 'rgb' });
  await advanceTo('2027-01-15T19:00');
  network.backend.applyEdit({ kind: 'deleteSchedule', scheduleId });
  await jest.advanceTimersByTimeAsync(5_000);
  expect(network.getColor('A')).toBe('off');
});

test.each(['colorWhite', 'rgb'])(
  'animates a scheduled effect on %s until it ends',
  async (type) => {
    const { network, advanceTo } = await startGateway({ A: type, B: type }, []);
    const effect = buildEffect();
    network.backend.applyEdit({ kind: 'saveEffect', effect });
    network.addSchedule({ action: buildLightState({ mode: 'effect', effectId: effect.id }) });
    await jest.advanceTimersByTimeAsync(20_000);
    await advanceTo('2027-01-15T17:59:55');
    const colors = new Set();
    for (let sampleIndex = 0; sampleIndex < 50; sampleIndex++) {
      await jest.advanceTimersByTimeAsync(100);
      colors.add(network.getColor('A'));
    }
    expect([...colors]).toEqual(expect.arrayContaining(effect.colors));
    await advanceTo('2027-01-15T22:59:55');
    expect(['A', 'B'].map(network.getColor)).toEqual(['off', 'off']);
  },
);

test('a keyframe does not leave a light on whose clock is ahead', async () => {
  const action = buildLightState({ mode: 'effect', effectId: 'builtin-candy-cane' });
  const { network, advanceTo } = await startGateway({ A: 'colorWhite' }, [{ action }]);
  await advanceTo('2027-01-15T22:59:30');
  network.simulator.setDeviceTime(
    network.getDevice('A').uuid,
    network.simulator.clock.getTime() + 4_000,
  );
  await jest.advanceTimersByTimeAsync(30_000);
  expect(network.getColor('A')).toBe('off');
});

describe.each(ALL_TYPES)('restores the scheduled state of %s after a power cut', (type) => {
  test.each([
    ['of the whole house', ['A', 'Proxy']],
    ['of that light alone', ['A']],
  ])('%s', async (_name, names) => {
    const { network, advanceTo } = await startGateway({
      A: { type, rssi: -90 },
      Proxy: { type: 'rgb', rssi: -40 },
    });
    await advanceTo('2027-01-15T17:59');
    names.forEach((name) => network.setPower(name, false));
    await advanceTo('2027-01-15T18:30', 30_000);
    names.forEach((name) => network.setPower(name, true));
    await jest.advanceTimersByTimeAsync(90_000);
    expect(network.getColor('A')).toBe('#ff0000');
  });
});

test('without the internet, moves a standard light to each night’s sunset', async () => {
  const { network, gateway, advanceTo } = await startGateway({ A: 'colorWhite' }, [
    { startKind: 'sunset' },
  ]);
  network.getInstallation('gateway').isOnline = false;
  await advanceTo('2027-01-31T23:59:30', 60_000);
  await gateway.dispose();
  const { sunset } = getTodaySunTimes(
    network.backend.records.network,
    parseWinterTime('2027-02-01T12:00'),
  );
  const colors = [-10_000, 10_000].map((offsetMs) => {
    network.simulator.setTime(sunset + offsetMs);
    return network.getColor('A');
  });
  expect(colors).toEqual(['off', '#ff0000']);
});

test.each(STORING_TYPES)(
  'without the internet, keeps a table that a phone wrote to %s',
  async (type) => {
    const { network, gateway, scheduleId, advanceTo } = await startGateway({ A: type, B: type }, [
      { startKind: 'sunset' },
    ]);
    network.getInstallation('gateway').isOnline = false;
    const backend = new MemoryBackend(network.backend.records, network.backend.keys, 0);
    backend.applyEdit({ kind: 'updateSchedule', scheduleId, changes: { action: BLUE } });
    await network.syncOnce({ backend, isOnline: false });
    await advanceTo('2027-04-02T12:00', 60_000);
    await gateway.dispose();
    expect(network.getColorAt('A', '2027-04-02T20:00')).toBe('#0000ff');
  },
);
