import {
  isGroupAddress,
  LightHslGet,
  LightHslSet,
  SceneGet,
  SceneStore,
  SceneStoreUnacknowledged,
  SchedulerActionGet,
  SchedulerActionSet,
  SchedulerActionSetUnacknowledged,
  SchedulerGet,
  TimeZoneSet,
} from '@eavelight/mesh';

import {
  advanceUntil,
  advanceUntilSettled,
  buildRooflineLayout,
} from '../../../../../test/controller';
import { createSite } from '../../../../../test/schedules/multicastSite';
import { BLUE, GREEN, RED, STORING_TYPES } from '../../../../../test/schedules/scheduledNetwork';
import { MAX_ACKNOWLEDGED_DEVICE_COUNT } from '../../commands/messageDelivery';
import { REQUEST_ATTEMPT_COUNT } from '../../link/proxyConnection';
import { TableChunk } from '../../vendor';

const SMALL_LIGHT_COUNT = 6;
const LARGE_LIGHT_COUNT = MAX_ACKNOWLEDGED_DEVICE_COUNT + 1;

describe('a group that acknowledges', () => {
  test('needs no unicast scene or entry', async () => {
    const network = createSite(SMALL_LIGHT_COUNT);
    network.addSchedule();
    await network.syncOnce();
    expect(network.wasMulticast(SchedulerActionSet)).toBe(true);
    expect([SceneStore, SchedulerActionGet].flatMap(network.getMessages)).toEqual([]);
    expect(network.getEveningColors()).toEqual(['#ff0000']);
  });

  test('stores an effect’s spread palette with one Scene Store', async () => {
    const network = createSite(SMALL_LIGHT_COUNT);
    network.addEffectSchedule();
    await network.syncOnce();
    expect(network.getMessages(SceneStore)).toEqual([]);
    expect(network.getEveningColors()).toEqual(['#ff0000', '#0000ff']);
  });

  test('receives multicasts at an address that the reconciler subscribed', async () => {
    const network = createSite(SMALL_LIGHT_COUNT, { groups: { Roofline: [] } });
    network.updateRoofline({ addDeviceIds: Object.keys(network.backend.records.devices) });
    network.addSchedule();
    await network.syncOnce();
    expect(network.wasMulticast(SchedulerActionSet)).toBe(true);
  });

  test('does not store its finished scenes again after an interruption', async () => {
    const network = createSite(SMALL_LIGHT_COUNT);
    [RED, GREEN].forEach((action, index) => network.addSchedule({ action, weekdays: 1 << index }));
    const phone = network.startController();
    await advanceUntil(() => network.getMessages(SceneStoreUnacknowledged).length > 3);
    await phone.dispose();
    network.simulator.resetStatistics();
    await network.syncOnce();
    expect(network.getMessages(SceneGet)).toHaveLength(1);
  });

  test('repairs a light that missed the state and stored the scene', async () => {
    const network = createSite(SMALL_LIGHT_COUNT);
    network.addSchedule();
    network.dropRequests('Light 2', LightHslSet, 5);
    await network.syncOnce();
    expect(network.getEveningColors()).toEqual(['#ff0000']);
  });

  test('repairs a scene that it overwrote on an unresponsive light', async () => {
    const { groups } = buildRooflineLayout(SMALL_LIGHT_COUNT);
    const network = createSite(SMALL_LIGHT_COUNT, { groups: { ...groups, Porch: ['Light 1'] } });
    const id = network.addEffectSchedule({ groupIds: [network.getGroup('Porch').id] });
    await network.syncOnce();
    network.dropRequests('Light 1', SchedulerGet, 1 + REQUEST_ATTEMPT_COUNT);
    network.updateSchedule(id, { groupIds: [network.getGroup('Roofline').id], endTime: '22:00' });
    await network.syncOnce();
    expect(network.getEveningColors()).toEqual(['#ff0000', '#0000ff']);
  });

  test('replaces a scene in full registers', async () => {
    const network = createSite(SMALL_LIGHT_COUNT);
    for (const { id } of network.simulator.listDevices())
      network.simulator.updateDevice(id, { sceneCapacity: 1 });
    const id = network.addSchedule();
    await network.syncOnce();
    network.updateSchedule(id, { action: BLUE });
    await network.syncOnce();
    expect(network.getEveningColors()).toEqual(['#0000ff']);
  });
});

describe('a group too large to acknowledge', () => {
  async function createUnverifiedSite() {
    const network = createSite(LARGE_LIGHT_COUNT);
    const id = network.addSchedule();
    const phone = network.startController();
    await advanceUntil(() => network.getMessages(SchedulerActionGet).length > 0);
    await phone.dispose();
    return { network, id };
  }

  test('runs the schedule before it is verified, and counts it as pending', async () => {
    const { network, id } = await createUnverifiedSite();
    expect(network.getSyncStatus(id)).toMatchObject({ kind: 'pending', runningDeviceCount: 0 });
    expect(network.getEveningColors()).toEqual(['#ff0000']);
  });

  test('resumes with the verification', async () => {
    const { network, id } = await createUnverifiedSite();
    network.simulator.resetStatistics();
    await network.syncOnce();
    expect(network.getMessages(SchedulerActionSetUnacknowledged)).toEqual([]);
    expect(network.getSyncStatus(id).kind).toBe('synced');
  });

  test('multicasts an edit that is made during the verification', async () => {
    const network = createSite(LARGE_LIGHT_COUNT);
    const id = network.addSchedule();
    const phone = network.startController();
    await advanceUntil(() => network.getSyncStatus(id).runningDeviceCount > 0);
    network.updateSchedule(id, { endTime: '18:30' });
    await advanceUntil(() => network.getSyncStatus(id).runningDeviceCount > 0);
    await phone.dispose();
    expect(network.getEveningColors()).toEqual(['off']);
  });

  test('erases a schedule that is deleted before it is verified', async () => {
    const { network, id } = await createUnverifiedSite();
    network.backend.applyEdit({ kind: 'deleteSchedule', scheduleId: id });
    await network.syncOnce();
    expect(network.getEveningColors()).toEqual(['off']);
  });

  test('returns to its last command if a running schedule is deleted unverified', async () => {
    const network = createSite(LARGE_LIGHT_COUNT);
    const phone = await network.connectController();
    await phone.setState('Roofline', { on: false });
    const scheduleId = network.addSchedule();
    await advanceUntil(() => network.getMessages(SchedulerActionGet).length > 0);
    await advanceUntilSettled(phone.controller.stop());
    network.setTime('2027-01-15T19:00');
    network.backend.applyEdit({ kind: 'deleteSchedule', scheduleId });
    phone.controller.start();
    await phone.waitForConnection();
    await phone.reconcile();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(network.getColors()).toEqual(['off']);
  });
});

describe.each([SMALL_LIGHT_COUNT, LARGE_LIGHT_COUNT])('%d lights', (lightCount) => {
  test('return to their state if the app closes during a Scene Store', async () => {
    const network = createSite(lightCount);
    network.addSchedule();
    const phone = network.startController();
    await advanceUntil(() => network.getColor('Light 1') === '#ff0000');
    await phone.dispose();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(network.getColors()).toEqual(['off']);
  });

  test('keep a command during a Scene Store, and do not store it', async () => {
    const network = createSite(lightCount);
    network.addSchedule();
    const phone = network.startController();
    await advanceUntil(() => network.getColor('Light 1') === '#ff0000');
    await phone.setState('Roofline', GREEN);
    await advanceUntil(() => network.getMessages(TimeZoneSet).length > 0);
    await phone.dispose();
    await jest.advanceTimersByTimeAsync(1_000);
    expect([network.getColors(), network.getEveningColors()]).toEqual([['#00ff00'], ['#ff0000']]);
  });

  test('are repaired after a multicast with 20 % loss', async () => {
    const network = createSite(lightCount);
    const id = network.addSchedule();
    network.simulator.setLossRate(0.2);
    const phone = network.startController();
    await advanceUntil(() => network.getMessages(TimeZoneSet).length > 0);
    network.simulator.setLossRate(0);
    await advanceUntil(() => network.getSyncStatus(id).kind === 'synced');
    await phone.dispose();
    expect(network.getEveningColors()).toEqual(['#ff0000']);
  });

  test('are written by one of two phones', async () => {
    const network = createSite(lightCount);
    await network.connectController({ name: 'first' });
    await network.connectController({ name: 'second' });
    network.addSchedule();
    await advanceUntil(() => network.getMessages(TimeZoneSet).length > 0);
    const sources = network.getMessages(SceneStoreUnacknowledged).map(({ source }) => source);
    expect(new Set(sources).size).toBe(1);
  });
});

test.each(Object.entries({ SceneStoreUnacknowledged, LightHslGet, SceneGet, SchedulerActionSet }))(
  'a multicast completes after the app is killed at %s',
  async (_name, message) => {
    const network = createSite(SMALL_LIGHT_COUNT);
    network.addSchedule();
    const phone = network.startController();
    await advanceUntil(() => network.getMessages(message).length > 0);
    await phone.kill();
    await network.syncOnce();
    expect([network.getColors(), network.getEveningColors()]).toEqual([['off'], ['#ff0000']]);
  },
);

describe.each(STORING_TYPES)('%s', (type) => {
  const tableMessage = type === 'pixel' ? TableChunk : SchedulerActionSet;

  test('a light that has failed before does not prevent the multicast of an edit', async () => {
    const network = createSite(SMALL_LIGHT_COUNT, { type });
    await network.syncOnce();
    network.setPower('Light 3', false);
    const id = network.addSchedule();
    const phone = network.startController();
    await advanceUntil(() => network.getSyncStatus(id).kind === 'failed');
    network.simulator.resetStatistics();
    network.updateSchedule(id, { endTime: '22:00' });
    await advanceUntil(
      () => network.getSyncStatus(id).runningDeviceCount === SMALL_LIGHT_COUNT - 1,
    );
    await phone.dispose();
    expect(network.wasMulticast(tableMessage)).toBe(true);
  });

  test('a light that has left the group and still subscribes does not get its table', async () => {
    const network = createSite(SMALL_LIGHT_COUNT, { type });
    network.updateRoofline({ removeDeviceIds: [network.getDevice('Light 1').id] });
    network.addSchedule();
    await network.syncOnce({ hasDeviceKeys: false });
    expect(network.getEveningColors()).toEqual(['off', '#ff0000']);
  });

  test('a light whose unsubscription timed out does not get the group’s table', async () => {
    const network = createSite(SMALL_LIGHT_COUNT, { type });
    network.setPower('Light 1', false);
    network.updateRoofline({ removeDeviceIds: [network.getDevice('Light 1').id] });
    await network.syncOnce();
    network.setPower('Light 1', true);
    network.addSchedule();
    await network.syncOnce({ name: 'member', hasDeviceKeys: false });
    expect(network.getEveningColors()).toEqual(['off', '#ff0000']);
  });

  test('a light with another group’s schedule prevents the multicast', async () => {
    const { groups } = buildRooflineLayout(SMALL_LIGHT_COUNT);
    const network = createSite(SMALL_LIGHT_COUNT, {
      type,
      groups: { ...groups, Porch: ['Light 6'] },
    });
    network.addSchedule();
    network.addSchedule({ action: BLUE, priority: 9, groupIds: [network.getGroup('Porch').id] });
    await network.syncOnce();
    expect(
      network.getMessages(tableMessage).filter(({ destination }) => isGroupAddress(destination)),
    ).toEqual([]);
    expect(network.getEveningColors()).toEqual(['#ff0000', '#0000ff']);
  });
});
