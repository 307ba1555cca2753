import { ALL_LIGHTS_ADDRESS, getDeviceSyncStatus } from '@eavelight/core';
import { ConfigModelSubscriptionAdd, ConfigNodeReset } from '@eavelight/mesh';

import { advanceUntil, createTestNetwork } from '../../../../test/controller';
import { buildGateway } from '../../../../test/factories';

function createNetwork(settingsOfB = {}, layout = {}) {
  return createTestNetwork({
    devices: { A: 'colorWhite', B: { type: 'colorWhite', hopCount: 1, ...settingsOfB } },
    groups: { Front: ['A', 'B'], Porch: [] },
    ...layout,
  });
}

function updateMembers(network, groupName, field, deviceNames) {
  const changes = { [field]: deviceNames.map((name) => network.getDevice(name).id) };
  network.backend.applyEdit({
    kind: 'updateGroup',
    groupId: network.getGroup(groupName).id,
    changes,
  });
}

function removeDevices(network, deviceNames) {
  const devices = deviceNames.map((name) => network.getDevice(name));
  network.backend.applyEdit({
    kind: 'removeDevices',
    deviceIds: devices.map(({ id }) => id),
    isForced: false,
  });
  return devices;
}

const getAddress = (network, groupName) => network.getGroup(groupName).meshGroupAddress;
const getSyncStatus = (network, name) =>
  getDeviceSyncStatus(network.backend.records, network.getDevice(name).id);

describe('with an exhausted lease', () => {
  let network, host;
  beforeEach(async () => {
    network = createNetwork({}, { devices: { A: 'rgb', B: 'rgb' } });
    const lease = { ...network.backend.createLease(), sequenceEnd: 2 };
    updateMembers(network, 'Porch', 'addDeviceIds', ['A', 'B']);
    ({ host } = await network.connectController({ lease, isOnline: false }));
    await jest.advanceTimersByTimeAsync(10_000);
  });

  it('writes no further records', async () => {
    const { records } = network.backend;
    await jest.advanceTimersByTimeAsync(10_000);
    expect(network.backend.records).toBe(records);
  });

  it('resumes when the lease is renewed', async () => {
    await host.requestLease({ ivIndex: 0, isRenewal: true });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getSyncStatus(network, 'B')).toBe('applied');
  });
});

describe('regrouping', () => {
  it('moves the subscriptions and reports progress', async () => {
    const network = createNetwork();
    const { controller } = await network.connectController();
    const progressValues = [];
    controller.store.subscribe(({ progress }) => progressValues.push(progress));
    updateMembers(network, 'Front', 'removeDeviceIds', ['A', 'B']);
    updateMembers(network, 'Porch', 'addDeviceIds', ['A', 'B']);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(network.getNode('B').subscriptions).toEqual([
      ALL_LIGHTS_ADDRESS,
      getAddress(network, 'Porch'),
    ]);
    expect(progressValues).toContainEqual({ completedCount: 1, totalCount: 2 });
    expect(progressValues.at(-1)).toBeNull();
  });

  it('reports an unpowered device as failed, and completes it when power returns', async () => {
    const network = createNetwork({ isPowered: false });
    const { controller } = await network.connectController();
    updateMembers(network, 'Porch', 'addDeviceIds', ['A', 'B']);
    await jest.advanceTimersByTimeAsync(60_000);
    expect([getSyncStatus(network, 'A'), getSyncStatus(network, 'B')]).toEqual([
      'applied',
      'waiting',
    ]);
    expect(controller.store.getState().failedDeviceIds).toEqual([network.getDevice('B').id]);
    network.simulator.updateDevice(network.getDevice('B').uuid, { isPowered: true });
    await jest.advanceTimersByTimeAsync(120_000);
    expect(getSyncStatus(network, 'B')).toBe('applied');
    expect(controller.store.getState().failedDeviceIds).toEqual([]);
  });

  it('stays pending after an unsubscription times out', async () => {
    const network = createNetwork({ isPowered: false });
    updateMembers(network, 'Front', 'removeDeviceIds', ['B']);
    await network.connectController();
    expect(getSyncStatus(network, 'B')).toBe('waiting');
  });

  it('removes an interrupted subscription that is no longer expected', async () => {
    const network = createNetwork();
    const { controller } = await network.connectController();
    network.simulator.injectFault({
      step: { opcode: ConfigModelSubscriptionAdd.opcode },
      effect: 'disconnect',
    });
    updateMembers(network, 'Porch', 'addDeviceIds', ['A']);
    await advanceUntil(() => !controller.isConnected());
    updateMembers(network, 'Porch', 'removeDeviceIds', ['A']);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(network.getNode('A').subscriptions).not.toContain(getAddress(network, 'Porch'));
  });

  it('stays pending on the phone of a Member, without counting as a failure', async () => {
    const network = createNetwork();
    updateMembers(network, 'Porch', 'addDeviceIds', ['B']);
    const phone = await network.connectController({ hasDeviceKeys: false });
    expect(getSyncStatus(network, 'B')).toBe('waiting');
    expect(phone.controller.store.getState().failedDeviceIds).toEqual([]);
  });

  it.each([
    [true, 'waiting'],
    [false, 'applied'],
  ])(
    'with a connected gateway and a phone with isOnline %s is %s',
    async (isOnline, syncStatus) => {
      const network = createNetwork({}, { network: { gateway: buildGateway() } });
      await network.connectController({ isOnline });
      updateMembers(network, 'Porch', 'addDeviceIds', ['B']);
      await jest.advanceTimersByTimeAsync(30_000);
      expect(getSyncStatus(network, 'B')).toBe(syncStatus);
    },
  );
});

describe('a full subscription list', () => {
  it('gives the entry of the all-lights address to a group', async () => {
    const network = createNetwork({ subscriptionCapacity: 2 });
    updateMembers(network, 'Porch', 'addDeviceIds', ['B']);
    await network.connectController();
    expect(network.getNode('B').subscriptions).toEqual([
      getAddress(network, 'Front'),
      getAddress(network, 'Porch'),
    ]);
    expect(getSyncStatus(network, 'B')).toBe('applied');
  });

  it.each(['Porch', 'Outside'])('is reported, and the device still obeys %s', async (groupName) => {
    const network = createNetwork({ subscriptionCapacity: 1 }, { zones: { Outside: ['Porch'] } });
    updateMembers(network, 'Porch', 'addDeviceIds', ['B']);
    const phone = await network.connectController();
    expect(getSyncStatus(network, 'B')).toBe('subscriptionListFull');
    await phone.setState(groupName, { on: true });
    expect([network.getOutput('A').isOn, network.getOutput('B').isOn]).toEqual([false, true]);
  });
});

describe('removal', () => {
  it('resets every device, the proxy last', async () => {
    const network = createNetwork();
    const phone = await network.connectController();
    const devices = removeDevices(network, ['A', 'B']);
    await phone.reconcile();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(devices.map(({ uuid }) => network.simulator.getDevice(uuid).isProvisioned)).toEqual([
      false,
      false,
    ]);
    expect(network.backend.records.devices).toEqual({});
  });

  it.each(['A', 'B'])('is confirmed when the Node Reset Status of %s is lost', async (name) => {
    const network = createNetwork();
    const phone = await network.connectController();
    network.simulator.injectFault({
      step: { opcode: ConfigNodeReset.opcode },
      effect: 'dropResponse',
    });
    const [device] = removeDevices(network, [name]);
    await phone.reconcile();
    expect(network.backend.records.devices[device.id]).toBeUndefined();
  });

  it('keeps the record of a device that cannot be reached', async () => {
    const network = createNetwork({ isPowered: false });
    const [device] = removeDevices(network, ['B']);
    const { controller } = await network.connectController();
    expect(network.getDevice('B').isRemovalPending).toBe(true);
    expect(controller.store.getState().failedDeviceIds).toEqual([device.id]);
  });
});
