import { ALL_LIGHTS_ADDRESS, getDeviceSyncStatus } from '@eavelight/core';
import {
  ConfigAppKeyAdd,
  ConfigCompositionDataGet,
  ConfigDefaultTtlSet,
  ConfigModelAppBind,
  ConfigModelSubscriptionAdd,
  ConfigRelaySet,
  GenericOnPowerUpSet,
  OnPowerUp,
} from '@eavelight/mesh';

import { advanceUntil, advanceUntilSettled, createTestNetwork } from '../../../../test/controller';

const SETUP_CODE = '00112233445566778899aabbccddeeff';
const PROVISIONING_DATA = { provisioningPduType: 7 };
const STEPS = [
  ...Object.entries({ Invite: 0, Start: 2, PublicKey: 3, Confirmation: 5, Random: 6, Data: 7 }).map(
    ([name, provisioningPduType]) => [`Provisioning ${name}`, { provisioningPduType }],
  ),
  ...Object.entries({
    ConfigCompositionDataGet,
    ConfigAppKeyAdd,
    ConfigDefaultTtlSet,
    ConfigRelaySet,
    ConfigModelAppBind,
    GenericOnPowerUpSet,
    ConfigModelSubscriptionAdd,
  }).map(([name, { opcode }]) => [name, { opcode }]),
];

function createSite({ central, ...layout } = {}) {
  const network = createTestNetwork({ groups: { Roofline: [] }, ...layout });
  const phone = network.startController({ central });
  const { commissioner } = phone;
  const getJobs = () => commissioner.store.getState().jobs;
  return {
    network,
    phone,
    commissioner,
    getJobs,
    addLight: (name, spec) => ({
      uuid: network.simulator.addDevice({ type: 'colorWhite', ...spec }),
      name,
      groupIds: [network.getGroup('Roofline').id],
    }),
    async commissionLights(...requests) {
      await advanceUntilSettled(commissioner.start(requests));
      return getJobs().map(({ stage, failure }) => failure ?? stage);
    },
  };
}

async function expectGroupControl(network, phone, deviceName) {
  await phone.waitForConnection();
  await phone.setState('Roofline', { on: true });
  await jest.advanceTimersByTimeAsync(5_000);
  expect(network.getOutput(deviceName).isOn).toBe(true);
  expect(network.getNode(deviceName).subscriptions).toContain(
    network.getGroup('Roofline').meshGroupAddress,
  );
}

describe('discovery', () => {
  it('lists unprovisioned devices with name and signal strength until they disappear', async () => {
    const { network, commissioner, addLight } = createSite({ devices: { Existing: 'dim' } });
    const { uuid } = addLight('A', { name: 'Mesh Light', rssi: -60 });
    commissioner.startDiscovery();
    await jest.advanceTimersByTimeAsync(3_000);
    expect(commissioner.store.getState().discovered).toMatchObject([
      { uuid, name: 'Mesh Light', rssi: expect.closeTo(-60, -1) },
    ]);
    network.simulator.updateDevice(uuid, { isPowered: false });
    await jest.advanceTimersByTimeAsync(12_000);
    expect(commissioner.store.getState().discovered).toEqual([]);
  });

  it('blinks a device, which can be added while it still blinks', async () => {
    const { network, commissioner, addLight, commissionLights } = createSite();
    const request = addLight('A');
    void commissioner.blink(request.uuid);
    await advanceUntil(() => network.simulator.getOutput(request.uuid).isBlinking, 5_000);
    expect(await commissionLights(request)).toEqual(['done']);
  });
});

describe('a batch', () => {
  it.each([23, 69])('leaves its devices configured and online at MTU %i', async (mtu) => {
    const { network, phone, addLight, commissionLights } = createSite({ central: { mtu } });
    expect(await commissionLights(addLight('A'), addLight('B'))).toEqual(['done', 'done']);
    expect(network.getNode('B')).toMatchObject({
      defaultTtl: 16,
      isRelayEnabled: true,
      onPowerUp: OnPowerUp.restore,
      subscriptions: [network.getGroup('Roofline').meshGroupAddress, ALL_LIGHTS_ADDRESS],
    });
    expect(phone.controller.status.getHealth(network.getDevice('B').id).state).toBe('online');
    await expectGroupControl(network, phone, 'A');
    expect(network.errors).toEqual([]);
  });

  it.each([
    [
      'colorWhite',
      { kind: 'light', capabilities: ['rgb', 'cct', 'dim'], scheduleSupport: 'scheduler' },
    ],
    ['rgb', { kind: 'light', capabilities: ['rgb', 'dim'] }],
    ['white', { kind: 'light', capabilities: ['cct', 'dim'] }],
    ['dim', { kind: 'light', capabilities: ['dim'] }],
    ['fan', { kind: 'fan', capabilities: ['speed'] }],
    ['pixel', { kind: 'light', scheduleSupport: 'rules', pixelCount: expect.any(Number) }],
  ])('reads the profile of a %s device', async (type, profile) => {
    const { network, phone, addLight, commissionLights } = createSite();
    await commissionLights(addLight('A', { type }));
    await expectGroupControl(network, phone, 'A');
    expect(network.getDevice('A')).toMatchObject(profile);
  });

  it('of 20 needs one scan and no failed connection on Android, which caches services', async () => {
    const { network, addLight, commissionLights } = createSite({ central: { isAndroid: true } });
    const requests = Array.from({ length: 20 }, (_, index) => addLight(`Light ${index}`));
    expect(await commissionLights(...requests)).toEqual(Array(20).fill('done'));
    expect(network.simulator.getStatistics('phone')).toMatchObject({
      scanStartCount: 1,
      connectionCount: 21,
    });
  });

  it('provisions the next device while it configures the last', async () => {
    const { commissioner, getJobs, addLight, commissionLights } = createSite();
    const stageLists = [];
    commissioner.store.subscribe(() => stageLists.push(getJobs().map(({ stage }) => stage)));
    await commissionLights(addLight('A'), addLight('B'));
    expect(stageLists).toContainEqual(['configuring', 'provisioning']);
  });

  it('finishes at 20 % PDU loss', async () => {
    const { addLight, commissionLights } = createSite({ simulator: { lossRate: 0.2 } });
    const requests = Array.from({ length: 10 }, (_, index) => addLight(`Light ${index}`));
    expect(await commissionLights(...requests)).toEqual(Array(10).fill('done'));
  });

  it('connects directly to a device that does not answer through the proxy', async () => {
    const { network, addLight, commissionLights } = createSite({ devices: { First: 'dim' } });
    network.simulator.injectFault({
      step: { opcode: ConfigCompositionDataGet.opcode },
      effect: 'dropRequest',
      count: 5,
    });
    expect(await commissionLights(addLight('A'))).toEqual(['done']);
    expect(network.simulator.getStatistics('phone').connectionCount).toBe(3);
  });

  it('lets a waiting device blink before the jobs ahead of it', async () => {
    const { network, commissioner, getJobs, addLight } = createSite();
    const requests = [addLight('A'), addLight('B'), addLight('C')];
    void commissioner.start(requests);
    await advanceUntil(() => getJobs()[0].stage === 'provisioning');
    void commissioner.blink(requests[2].uuid);
    await advanceUntil(() => network.simulator.getOutput(requests[2].uuid).isBlinking);
    expect(getJobs()[1].stage).toBe('waiting');
  });

  it('stops before the devices that are not yet provisioned', async () => {
    const { network, commissioner, getJobs, addLight } = createSite();
    const requests = [addLight('A'), addLight('B'), addLight('C')];
    const batch = commissioner.start(requests);
    await advanceUntil(() => getJobs()[0].stage === 'configuring');
    commissioner.stop();
    await advanceUntilSettled(batch);
    expect(getJobs().map(({ stage }) => stage)).toEqual(['done', 'stopped', 'stopped']);
    expect(network.simulator.getDevice(requests[1].uuid).isProvisioned).toBe(false);
  });

  it('gives a replacement the name and position of the old device, which is reset', async () => {
    const site = createSite({
      devices: { Old: 'rgb', B: 'rgb' },
      groups: { Roofline: ['Old', 'B'] },
    });
    const { network, phone } = site;
    const oldDevice = network.getDevice('Old');
    await site.commissionLights({
      ...site.addLight('New'),
      groupIds: [],
      replacesDeviceId: oldDevice.id,
    });
    await advanceUntil(() => !(oldDevice.id in network.backend.records.devices));
    expect(network.getGroup('Roofline').deviceIds[0]).toBe(site.getJobs()[0].deviceId);
    expect(network.simulator.getDevice(oldDevice.uuid).isProvisioned).toBe(false);
    await jest.advanceTimersByTimeAsync(5_000);
    await expectGroupControl(network, phone, 'Old');
  });
});

describe('a setup code', () => {
  it.each([
    [undefined, 'setupCodeRequired'],
    ['ff'.repeat(16), 'wrongSetupCode'],
  ])('of %s fails with %s, and the right one then works', async (setupCode, failure) => {
    const { commissioner, getJobs, addLight, commissionLights } = createSite();
    const request = addLight('A', { setupCode: SETUP_CODE });
    expect(await commissionLights({ ...request, setupCode })).toEqual([failure]);
    await advanceUntilSettled(commissioner.retry(request.uuid, SETUP_CODE));
    expect(getJobs()[0].stage).toBe('done');
  });
});

describe('an interruption', () => {
  it.each(STEPS)('by a disconnect at %s is recovered', async (_name, step) => {
    const { network, phone, addLight, commissionLights } = createSite({
      central: { isAndroid: true },
    });
    network.simulator.injectFault({ step, effect: 'disconnect' });
    expect(await commissionLights(addLight('A'))).toEqual(['done']);
    expect(network.getGroup('Roofline').deviceIds).toEqual(
      Object.keys(network.backend.records.devices),
    );
    await expectGroupControl(network, phone, 'A');
  });

  it.each(STEPS)('by a kill at %s loses nothing', async (_name, step) => {
    const { network, phone, commissioner, addLight } = createSite({ central: { isAndroid: true } });
    const request = addLight('A');
    network.simulator.injectFault({ step, effect: 'powerLoss' });
    void commissioner.start([request]);
    await advanceUntil(() => !network.simulator.getDevice(request.uuid).isPowered);
    await phone.kill();
    network.simulator.updateDevice(request.uuid, { isPowered: true });

    const restartedPhone = network.startController();
    if (!network.simulator.getDevice(request.uuid).isProvisioned) {
      await advanceUntilSettled(restartedPhone.commissioner.start([request]));
    }
    await advanceUntil(
      () => getDeviceSyncStatus(network.backend.records, network.getDevice('A').id) === 'applied',
    );
    await expectGroupControl(network, restartedPhone, 'A');
  });

  it('that drops Provisioning Data leaves one record, with a new address', async () => {
    const { network, addLight, commissionLights } = createSite();
    network.simulator.injectFault({ step: PROVISIONING_DATA, effect: 'dropRequest' });
    expect(await commissionLights(addLight('A'))).toEqual(['done']);
    expect(Object.values(network.backend.records.devices)).toMatchObject([
      { name: 'A', meshAddress: 5 },
    ]);
  });

  it('by a power loss keeps the addresses of the node, which resumes without a reset', async () => {
    const { network, phone, addLight, commissionLights } = createSite({
      devices: { First: 'dim' },
    });
    const request = addLight('A', { type: 'rgb' });
    network.simulator.injectFault({
      deviceId: request.uuid,
      step: { opcode: ConfigCompositionDataGet.opcode },
      effect: 'powerLoss',
    });
    expect(await commissionLights(request, addLight('B'))).toEqual(['configurationFailed', 'done']);
    expect([network.getNode('A').address, network.getNode('B').address]).toEqual([0x0002, 0x0005]);
    const getState = () => phone.controller.status.getHealth(network.getDevice('A').id).state;
    expect(getState()).toBe('failed');

    network.simulator.updateDevice(request.uuid, { isPowered: true });
    await advanceUntil(() => getState() === 'online');
    await expectGroupControl(network, phone, 'A');
  });

  it.each([
    [1, 'done'],
    [2, 'provisioningFailed'],
  ])('by %i provisioning failures ends as %s', async (count, outcome) => {
    const { network, addLight, commissionLights } = createSite();
    const request = addLight('A');
    network.simulator.injectFault({
      deviceId: request.uuid,
      step: { provisioningPduType: 3 },
      effect: 'failProvisioning',
      count,
    });
    expect(await commissionLights(request, addLight('B'))).toEqual([outcome, 'done']);
  });

  it('by writes that never resolve ends in a failure that can be retried', async () => {
    const { network, commissioner, getJobs, addLight, commissionLights } = createSite({
      central: { isWriteHanging: true },
    });
    const request = addLight('A');
    expect(await commissionLights(request)).toEqual(['provisioningFailed']);
    network.simulator.updateCentral('phone', { isWriteHanging: false });
    await advanceUntilSettled(commissioner.retry(request.uuid));
    expect(getJobs()[0].stage).toBe('done');
  });
});
