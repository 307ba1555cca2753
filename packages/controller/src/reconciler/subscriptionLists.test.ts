import { ALL_LIGHTS_ADDRESS } from '@eavelight/core';
import { ConfigModelSubscriptionDelete, ConfigSigModelSubscriptionGet } from '@eavelight/mesh';

import { advanceUntilSettled, createTestNetwork } from '../../../../test/controller';

function createSite(layout = {}) {
  const network = createTestNetwork({ groups: { Roofline: [] }, ...layout });
  const phone = network.startController();
  const { simulator } = network;
  return {
    network,
    async addDevice(name, spec = {}) {
      const uuid = simulator.addDevice({
        type: 'colorWhite',
        hasSeparateSubscriptionLists: true,
        ...spec,
      });
      const groupIds = [network.getGroup('Roofline').id];
      await advanceUntilSettled(phone.commissioner.start([{ uuid, name, groupIds }]));
    },
    /** An intermediate value has no unicast retries, so it arrives only through a subscription. */
    async sendGroupMessage(change) {
      const target = network.getTarget('Roofline');
      void phone.controller.executeCommand({ kind: 'setState', target, change, isFinal: false });
      await jest.advanceTimersByTimeAsync(15_000);
    },
  };
}

describe('a device whose models have separate subscription lists', () => {
  test.each([
    ['colorWhite', { mode: 'color', r: 0, g: 0, b: 255, brightness: 100 }, { color: '#0000ff' }],
    ['colorWhite', { mode: 'white', kelvin: 4000 }, { kelvin: 4000 }],
    ['dim', { brightness: 30 }, { brightness: 30 }],
    ['fan', { fanSpeed: 30 }, { speed: 30 }],
  ])('of type %s obeys the group message %j', async (type, change, expectedOutput) => {
    const site = createSite();
    await site.addDevice('A', { type });
    await site.sendGroupMessage(change);
    expect(site.network.getOutput('A')).toMatchObject(expectedOutput);
  });

  test('is not probed if its product is known', async () => {
    const site = createSite();
    await site.addDevice('A');
    site.network.simulator.resetStatistics();
    await site.addDevice('B');
    await site.sendGroupMessage({ brightness: 30 });
    expect(site.network.getOutput('B').brightness).toBe(30);
    expect(site.network.simulator.getMessages().map(({ opcode }) => opcode)).not.toContain(
      ConfigSigModelSubscriptionGet.opcode,
    );
  });

  test('is probed although other firmware of its type shares one list', async () => {
    const site = createSite();
    await site.addDevice('A', { hasSeparateSubscriptionLists: false });
    await site.addDevice('B');
    await site.sendGroupMessage({ brightness: 30 });
    expect(site.network.getOutput('B').brightness).toBe(30);
  });

  test('is probed again after a disconnect during the probe', async () => {
    const site = createSite();
    const step = { opcode: ConfigModelSubscriptionDelete.opcode };
    site.network.simulator.injectFault({ step, skipCount: 2, effect: 'disconnect' });
    await site.addDevice('A');
    await site.sendGroupMessage({ brightness: 30 });
    expect(site.network.getOutput('A').brightness).toBe(30);
  });
});

describe.each([1, 7, 8, 13])('two phones that set up a device under loss, seed %i', (seed) => {
  async function addDeviceWithTwoPhones() {
    const { network, addDevice } = createSite({
      devices: { A: 'dim', B: 'dim' },
      simulator: { seed },
    });
    await network.connectController({ name: 'secondPhone' });
    network.simulator.setLossRate(0.2);
    await addDevice('C');
    network.simulator.setLossRate(0);
    await jest.advanceTimersByTimeAsync(120_000);
    return network;
  }

  test('leave it subscribed to all lights', async () => {
    const network = await addDeviceWithTwoPhones();
    expect(network.getNode('C').subscriptions).toContain(ALL_LIGHTS_ADDRESS);
  });

  test('keep the record of its separate lists', async () => {
    const network = await addDeviceWithTwoPhones();
    const { completedSteps } = network.backend.records.configurations[network.getDevice('C').id];
    expect(completedSteps.filter((key) => key.startsWith('separateList:'))).toHaveLength(2);
  });
});
