import { buildConfiguration, buildLightState } from '../../factories';
import { waitUntil } from '../../support/waitUntil';
import { describeContract, expectError, expectSchema } from './describeContract';

describeContract((context) => {
  test('a new device has a configuration, its groups and a key', async () => {
    const { api, networkId, networkCreate } = context;
    const groupId = await context.createGroup();
    const { keyVersion } = await api.getNetwork(networkId);

    const { id, deviceKey } = await context.createDevice({ groupIds: [groupId] });

    const { network, devices, configurations, groups } = await context.getRecords();
    expectSchema('Device', devices[id]);
    expect(devices[id]).toMatchObject({
      kind: 'other',
      state: 'provisioning',
      scheduleSupport: 'none',
    });
    expect(configurations[id]).toMatchObject({ isSetUp: false, controllerId: null });
    expect(groups[groupId].deviceIds).toEqual([id]);
    expect(network.keyVersion).toBeGreaterThan(keyVersion);
    expect(await api.getKeys(networkId)).toEqual({
      keyVersion: network.keyVersion,
      generations: [{ generation: 0, netKey: networkCreate.netKey, appKey: networkCreate.appKey }],
      deviceKeys: { [id]: deviceKey },
    });
  });

  test("a device cannot take the address of another device's element", async () => {
    await context.createDevice({ meshAddress: 2, elementCount: 3 });

    await expectError(context.createDevice({ meshAddress: 4 }), 409, 'address_conflict');
  });

  test("a replacement takes the old device's name, settings and position", async () => {
    const { api, networkId } = context;
    const [oldDevice, neighbor] = [await context.createDevice(), await context.createDevice()];
    const groupId = await context.createGroup({ deviceIds: [oldDevice.id, neighbor.id] });
    const settings = { name: 'Gable', pixelCount: 50, isReversed: true };
    await api.updateDevices(networkId, { devices: [{ id: oldDevice.id, ...settings }] });

    const { id } = await context.createDevice({ replacesDeviceId: oldDevice.id });

    expect(await context.getRecords()).toMatchObject({
      network: { deviceCount: 2 },
      devices: { [id]: settings, [oldDevice.id]: { isRemovalPending: true } },
      groups: { [groupId]: { deviceIds: [id, neighbor.id] } },
    });
  });

  test('a device that is provisioned again replaces its old record at once', async () => {
    const { id: replacesDeviceId, uuid } = await context.createDevice();

    const { id } = await context.createDevice({ replacesDeviceId, uuid });

    expect(Object.keys((await context.getRecords()).devices)).toEqual([id]);
  });

  test('a removed device leaves its groups, and keeps its key until the reset', async () => {
    const { api, networkId } = context;
    const groupId = await context.createGroup();
    const deviceIds = [(await context.createDevice({ groupIds: [groupId] })).id];
    const getKeyIds = async () => Object.keys((await api.getKeys(networkId)).deviceKeys);

    await api.removeDevices(networkId, { deviceIds, isForced: false });
    expect((await context.getRecords()).groups[groupId].deviceIds).toEqual([]);
    expect(await getKeyIds()).toEqual(deviceIds);

    await api.confirmDeviceReset(networkId, { deviceIds });
    expect((await context.getRecords()).configurations).toEqual({});
    expect(await getKeyIds()).toEqual([]);
  });

  test('a forced removal wins over a later rename', async () => {
    const { api, networkId } = context;
    const { id } = await context.createDevice();

    await api.removeDevices(networkId, { deviceIds: [id], isForced: true });

    await expectError(
      api.updateDevices(networkId, { devices: [{ id, name: 'Gable' }] }),
      410,
      'record_deleted',
    );
  });

  test('the latest acknowledgment of a configuration wins', async () => {
    const { api, networkId } = context;
    const { id } = await context.createDevice();
    const latest = buildConfiguration({
      id,
      acknowledgedAt: '2026-02-02T00:00:00Z',
      completedSteps: ['relay'],
    });

    await api.saveConfigurations(networkId, { configurations: [latest] });
    await api.saveConfigurations(networkId, { configurations: [buildConfiguration({ id })] });

    expect((await context.getRecords()).configurations[id]).toEqual(latest);
  });

  test('a status report is stored and announced without a new revision', async () => {
    const { api, networkId } = context;
    const deviceIds = [(await context.createDevice()).id];
    const { revision } = await api.getNetwork(networkId);
    const events = await context.recordEvents();
    const time = '2026-02-02T00:00:00Z';
    const status = {
      health: [{ deviceIds, state: 'online' as const, observedAt: time }],
      lightStates: [{ deviceIds, state: buildLightState(), changedAt: time, isManual: true }],
    };

    await api.reportStatus(networkId, status);

    expect(await api.getStatus(networkId)).toEqual(status);
    expect(await api.getNetwork(networkId)).toMatchObject({ revision });
    await waitUntil(() => expect(events).toContainEqual(['status', { networkId, ...status }]));
  });
});
