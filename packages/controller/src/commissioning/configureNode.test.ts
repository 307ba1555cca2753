import { ConfigModelAppBind } from '@eavelight/mesh';

import { advanceUntil, advanceUntilSettled, createTestNetwork } from '../../../../test/controller';

const SINGLE_CONNECTION_LIGHT = { type: 'colorWhite', maxConnectionCount: 1 };

function startCommissioning(network, { commissioner }, names) {
  const groupIds = [network.getGroup('Roofline').id];
  return commissioner.start(
    names.map((name) => ({
      uuid: network.simulator.addDevice(SINGLE_CONNECTION_LIGHT),
      name,
      groupIds,
    })),
  );
}

function getStages({ commissioner }) {
  return commissioner.store.getState().jobs.map(({ stage }) => stage);
}

test('a light gets the command that its group received during its configuration', async () => {
  const network = createTestNetwork({ devices: { A: 'colorWhite' }, groups: { Roofline: ['A'] } });
  const phone = await network.connectController();
  const batch = startCommissioning(network, phone, ['B']);
  await advanceUntil(() => getStages(phone)[0] === 'configuring');

  await phone.setState('Roofline', { on: true, mode: 'color', r: 0, g: 0, b: 255 });
  await advanceUntilSettled(batch);

  expect(network.getOutput('B').color).toBe('#0000ff');
});

test('a light does not fail because the proxy disconnects three times', async () => {
  const network = createTestNetwork({ devices: { A: 'colorWhite' }, groups: { Roofline: ['A'] } });
  const phone = await network.connectController();
  const step = { opcode: ConfigModelAppBind.opcode };
  network.simulator.injectFault({ step, effect: 'disconnect', count: 3 });

  await advanceUntilSettled(startCommissioning(network, phone, ['B']));

  expect(getStages(phone)).toEqual(['done']);
});

test.each([
  ['alone', false],
  ['beside a gateway', true],
])(
  'a phone %s commissions the first lights, which accept one connection each',
  async (_, hasGateway) => {
    const network = createTestNetwork({ groups: { Roofline: [] } });
    const gateway = hasGateway ? network.startController({ kind: 'gateway' }) : null;
    const phone = network.startController({ central: { isAndroid: true } });

    await advanceUntilSettled(startCommissioning(network, phone, ['A']));
    await advanceUntilSettled(startCommissioning(network, phone, ['B', 'C']));
    await gateway?.waitForConnection();

    expect(getStages(phone)).toEqual(['done', 'done', 'done']);
  },
);
