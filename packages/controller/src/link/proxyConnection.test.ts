import { advanceUntilSettled, createTestNetwork, LEASE_SIZE } from '../../../../test/controller';

const LAYOUT = {
  devices: {
    Far: { type: 'colorWhite', rssi: -88 },
    Near: { type: 'colorWhite', rssi: -45, replayListSize: 10 },
  },
  groups: { Front: ['Far', 'Near'] },
};

async function expectControl(network, phone, brightness) {
  await phone.setState('Front', { on: true, brightness });
  expect(network.getOutput('Near').brightness).toBe(brightness);
}

function createSequenceState(reservedUntil) {
  return JSON.stringify({
    reservation: { address: 0x7fff, ivIndex: 0, reservedUntil },
    ivState: { ivIndex: 0, isUpdateActive: false, changedAt: null },
  });
}

describe('the proxy', () => {
  it('is the node with the strongest signal', async () => {
    const network = createTestNetwork(LAYOUT);
    await network.connectController();
    expect([
      network.getNode('Near').connectionCount,
      network.getNode('Far').connectionCount,
    ]).toEqual([1, 0]);
  });

  it('is replaced when it loses power', async () => {
    const network = createTestNetwork(LAYOUT);
    const phone = await network.connectController();
    network.simulator.updateDevice(network.getDevice('Near').uuid, { isPowered: false });
    await jest.advanceTimersByTimeAsync(10_000);
    await phone.setState('Front', { on: true });
    expect(network.getOutput('Far').isOn).toBe(true);
  });

  it('is reconnected after Bluetooth was off', async () => {
    const network = createTestNetwork(LAYOUT);
    const phone = await network.connectController();
    network.simulator.updateCentral('phone', { bluetoothState: 'poweredOff' });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(phone.controller.isConnected()).toBe(false);
    network.simulator.updateCentral('phone', { bluetoothState: 'ready' });
    await phone.waitForConnection();
    await expectControl(network, phone, 40);
  });

  it('is released by stop and reconnected by start', async () => {
    const network = createTestNetwork(LAYOUT);
    const phone = await network.connectController();
    void phone.controller.stop();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(network.getNode('Near').connectionCount).toBe(0);
    phone.controller.start();
    await phone.waitForConnection();
    await expectControl(network, phone, 40);
  });

  it('is found after more restarts than Android allows scans in 30 s', async () => {
    const network = createTestNetwork(LAYOUT);
    const phone = await network.connectController({ central: { isAndroid: true } });
    for (let index = 0; index < 6; index++) {
      await advanceUntilSettled(phone.controller.stop());
      phone.controller.start();
      await phone.waitForConnection();
    }
    await expectControl(network, phone, 40);
  });

  it('is replaced after a write that never resolves', async () => {
    const network = createTestNetwork(LAYOUT);
    const phone = await network.connectController();
    network.simulator.updateCentral('phone', { isWriteHanging: true });
    await expect(phone.setState('Front', { on: true })).rejects.toMatchObject({
      code: 'gateway_out_of_range',
    });
    network.simulator.updateCentral('phone', { isWriteHanging: false });
    await phone.waitForConnection();
    await expectControl(network, phone, 40);
  });

  it('is not searched for, and no prompt appears, before permission is granted', async () => {
    const network = createTestNetwork(LAYOUT);
    network.startController({
      central: { bluetoothState: 'permissionRequired', grantsPermission: true },
    });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(network.simulator.getStatistics('phone').scanStartCount).toBe(0);
  });
});

it('leaves no timer running after dispose', async () => {
  const network = createTestNetwork(LAYOUT);
  const phone = await network.connectController();
  await phone.setState('Front', { on: true });
  await phone.dispose();
  network.simulator.dispose();
  await jest.advanceTimersByTimeAsync(100);
  expect(jest.getTimerCount()).toBe(0);
});

describe('sequence numbers', () => {
  it('let a new phone and one at sequence 500 both control a light', async () => {
    const network = createTestNetwork(LAYOUT);
    const firstPhone = await network.connectController({ sequenceState: createSequenceState(500) });
    await expectControl(network, firstPhone, 10);
    await expectControl(network, await network.connectController({ name: 'second phone' }), 20);
    await expectControl(network, firstPhone, 30);
  });

  it('are not reused after a kill', async () => {
    const network = createTestNetwork(LAYOUT);
    for (const brightness of [10, 20, 30]) {
      const phone = await network.connectController();
      await expectControl(network, phone, brightness);
      await phone.kill();
    }
  });

  it('work at once after each of twelve reinstalls, with a replay list of 10', async () => {
    const network = createTestNetwork(LAYOUT);
    for (let index = 0; index < 12; index++) {
      // As the server does, the eleventh installation gets the first address above its old lease.
      const sequenceStart = Math.floor(index / 10) * LEASE_SIZE;
      const lease = {
        address: 0x7fff - (index % 10),
        ivIndex: 0,
        sequenceStart,
        sequenceEnd: sequenceStart + LEASE_SIZE,
      };
      const phone = await network.connectController({ name: `installation ${index}`, lease });
      await expectControl(network, phone, index + 1);
      await phone.kill();
    }
  });

  it.each([
    ['half of the lease is used', createSequenceState(LEASE_SIZE / 2)],
    ['their stored state is damaged', '{"reservation":'],
  ])('are renewed when %s', async (_name, sequenceState) => {
    const network = createTestNetwork(LAYOUT);
    await expectControl(network, await network.connectController({ sequenceState }), 40);
    expect(network.getInstallation('phone').lease.sequenceEnd).toBe(2 * LEASE_SIZE);
  });
});

describe('the IV index', () => {
  it('is adopted from an authenticated beacon before anything is sent', async () => {
    const network = createTestNetwork(LAYOUT);
    network.simulator.setIvIndex(3);
    await expectControl(
      network,
      await network.connectController({ sequenceState: createSequenceState(500) }),
      40,
    );
    expect(network.getInstallation('phone').lease.ivIndex).toBe(3);
  });

  it('is updated by a controller past sequence 0x800000', async () => {
    const network = createTestNetwork(LAYOUT);
    const gateway = await network.connectController({
      kind: 'gateway',
      lease: { address: 0x7fff, ivIndex: 0, sequenceStart: 0, sequenceEnd: 2 ** 24 },
      sequenceState: createSequenceState(0x800001),
    });
    await expectControl(network, gateway, 40);
    expect(network.getNode('Near').ivIndex).toBe(1);
  });
});
