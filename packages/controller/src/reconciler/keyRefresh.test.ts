import { hasCurrentKeys } from '@eavelight/core';
import {
  ConfigAppKeyDelete,
  ConfigAppKeyUpdate,
  ConfigKeyRefreshPhaseSet,
  ConfigNetKeyUpdate,
} from '@eavelight/mesh';
import { mapValues } from 'es-toolkit';

import {
  advanceUntil,
  advanceUntilSettled,
  createTestNetwork,
  MemoryBackend,
} from '../../../../test/controller';

const NET_KEY_STEPS = [
  ['NetKey Update', { step: { opcode: ConfigNetKeyUpdate.opcode } }],

  ['the first Phase Set', { step: { opcode: ConfigKeyRefreshPhaseSet.opcode } }],
  ['the second Phase Set', { step: { opcode: ConfigKeyRefreshPhaseSet.opcode }, skipCount: 1 }],
];

const STEPS = [
  ...NET_KEY_STEPS,
  ['AppKey Update', { step: { opcode: ConfigAppKeyUpdate.opcode } }],
];
const LATE_STEPS = [
  ...NET_KEY_STEPS,
  ['AppKey Delete', { step: { opcode: ConfigAppKeyDelete.opcode } }],
];

function createNetwork() {
  return createTestNetwork({
    devices: {
      A: { type: 'colorWhite', rssi: -40 },
      B: { type: 'white', rssi: -80 },
      C: { type: 'pixel', hopCount: 1 },
    },
    groups: { Front: ['A', 'B', 'C'] },
  });
}

function setPower(network, name, isPowered) {
  network.simulator.updateDevice(network.getDevice(name).uuid, { isPowered });
}

function waitForRefresh(network) {
  return advanceUntil(() => network.backend.records.network.keyRefresh === null);
}

/** Waits for every device, then controls them from a phone that has only the newest keys. */
async function expectNewKeysInUse(network) {
  const { backend } = network;
  await waitForRefresh(network);
  await advanceUntil(() =>
    Object.values(backend.records.configurations).every((each) =>
      hasCurrentKeys(backend.records.network, each),
    ),
  );
  const keys = { ...backend.keys, generations: backend.keys.generations.slice(-1) };
  const phone = await network.connectController({
    name: 'new phone',
    backend: new MemoryBackend(backend.records, keys, 0),
  });
  await phone.setState('Front', { on: true });
  await jest.advanceTimersByTimeAsync(10_000);
  for (const { id } of network.simulator.listDevices()) {
    expect(network.simulator.getDevice(id)).toMatchObject({
      keyRefreshPhase: 0,
      output: { isOn: true },
    });
  }
}

describe('Key Refresh', () => {
  it('ends although the devices revoked the old keys while their records were in phase 1', async () => {
    const network = createNetwork();
    const { backend } = network;
    await network.connectController();
    backend.startKeyRefresh();
    const { keyRefresh } = backend.records.network;
    await waitForRefresh(network);

    backend.setRecords({
      ...backend.records,
      network: { ...backend.records.network, keyRefresh: { ...keyRefresh, phase: 2 } },
      configurations: mapValues(backend.records.configurations, (each) => ({
        ...each,
        keyPhase: 1,
      })),
    });

    await expectNewKeysInUse(network);
  });

  it('disconnects a phone with the old keys until it gets the new ones', async () => {
    const network = createNetwork();
    const staleBackend = new MemoryBackend(network.backend.records, network.backend.keys, 0);
    await network.connectController();
    const stalePhone = await network.connectController({
      name: 'stale phone',
      backend: staleBackend,
    });
    network.backend.startKeyRefresh();
    await waitForRefresh(network);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(stalePhone.controller.isConnected()).toBe(false);

    staleBackend.keys = network.backend.keys;
    staleBackend.setRecords(network.backend.records);
    await jest.advanceTimersByTimeAsync(5_000);
    await stalePhone.setState('Front', { on: true });
    expect(network.simulator.listDevices().every(({ output }) => output.isOn)).toBe(true);
  });

  it('leaves a connected phone in control whose records stop at phase 1', async () => {
    const network = createNetwork();
    network.backend.startKeyRefresh();
    const stalePhone = await network.connectController({
      name: 'stale phone',
      hasDeviceKeys: false,
      backend: new MemoryBackend(network.backend.records, network.backend.keys, 0),
    });
    network.startController();
    await waitForRefresh(network);

    await stalePhone.setState('Front', { on: true });

    expect(network.getOutput('B').isOn).toBe(true);
  });

  it('waits for an unpowered device while the others stay controllable', async () => {
    const network = createNetwork();
    const phone = await network.connectController();
    setPower(network, 'B', false);
    network.backend.startKeyRefresh();
    await jest.advanceTimersByTimeAsync(60_000);
    await phone.setState('Front', { on: true });
    expect([network.backend.records.network.keyRefresh.phase, network.getOutput('C').isOn]).toEqual(
      [1, true],
    );
    setPower(network, 'B', true);
    await expectNewKeysInUse(network);
  });

  it('includes a device that is commissioned during it', async () => {
    const network = createNetwork();
    const { commissioner } = await network.connectController();
    setPower(network, 'B', false);
    network.backend.startKeyRefresh();
    const uuid = network.simulator.addDevice({ type: 'rgb' });
    await advanceUntilSettled(
      commissioner.start([{ uuid, name: 'D', groupIds: [network.getGroup('Front').id] }]),
    );
    setPower(network, 'B', true);
    await expectNewKeysInUse(network);
  });

  it('completes at 20 % PDU loss', async () => {
    const network = createNetwork();
    await network.connectController();
    network.simulator.setLossRate(0.2);
    network.backend.startKeyRefresh();
    await expectNewKeysInUse(network);
  });

  it.each(STEPS)('completes after a disconnect at %s', async (_name, fault) => {
    const network = createNetwork();
    await network.connectController();
    network.simulator.injectFault({
      ...fault,
      deviceId: network.getDevice('A').uuid,
      effect: 'disconnect',
    });
    network.backend.startKeyRefresh();
    await expectNewKeysInUse(network);
  });

  it.each(STEPS)('completes after a kill at %s', async (_name, fault) => {
    const network = createNetwork();
    const phone = await network.connectController();
    network.simulator.injectFault({
      ...fault,
      deviceId: network.getDevice('A').uuid,
      effect: 'disconnect',
    });
    network.backend.startKeyRefresh();
    await advanceUntil(() => !phone.controller.isConnected());
    await phone.kill();
    network.startController();
    await expectNewKeysInUse(network);
  });
});

describe('a skipped device', () => {
  async function skipDevice(refreshCount) {
    const network = createNetwork();
    await network.connectController();
    setPower(network, 'B', false);
    for (let index = 0; index < refreshCount; index++) {
      network.backend.startKeyRefresh([network.getDevice('B').id]);
      await waitForRefresh(network);
    }
    return network;
  }

  it('does not delay the other devices by its request timeouts', async () => {
    const network = createNetwork();
    await network.connectController();
    setPower(network, 'B', false);

    network.backend.startKeyRefresh([network.getDevice('B').id]);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(network.backend.records.network.keyRefresh).toBeNull();
  });

  it.each([1, 3])('catches up on %i refreshes over a direct connection', async (refreshCount) => {
    const network = await skipDevice(refreshCount);
    setPower(network, 'B', true);
    await expectNewKeysInUse(network);
  });

  it('that is the proxy of a phone with old keys is updated once that phone syncs', async () => {
    const network = createNetwork();
    const staleBackend = new MemoryBackend(network.backend.records, network.backend.keys, 0);
    const phone = await network.connectController();
    setPower(network, 'B', false);
    network.backend.startKeyRefresh([network.getDevice('B').id]);
    await waitForRefresh(network);
    await phone.dispose();
    setPower(network, 'B', true);
    const stalePhone = await network.connectController({
      name: 'stale phone',
      backend: staleBackend,
    });

    staleBackend.keys = network.backend.keys;
    staleBackend.setRecords(network.backend.records);
    await jest.advanceTimersByTimeAsync(60_000);
    await stalePhone.setState('Front', { on: true });
    expect(network.simulator.listDevices().every(({ output }) => output.isOn)).toBe(true);
  });

  it.each(LATE_STEPS)(
    'catches up on 2 refreshes after a disconnect at %s',
    async (_name, fault) => {
      const network = await skipDevice(2);
      network.simulator.injectFault({
        ...fault,
        deviceId: network.getDevice('B').uuid,
        effect: 'disconnect',
      });
      setPower(network, 'B', true);
      await expectNewKeysInUse(network);
    },
  );
});
