import { buildGateway, buildLightState } from '../../../../../test/factories';
import { BLUE, createScheduledNetwork, RED } from '../../../../../test/schedules/scheduledNetwork';

const CANDY_CANE = buildLightState({ mode: 'effect', effectId: 'builtin-candy-cane' });

/** The server has lost contact with the gateway of a light that cannot store its schedule. */
function createSite(type = 'rgb', action = RED) {
  const gateway = buildGateway({ isOnline: false });
  const network = createScheduledNetwork(
    { A: type },
    { network: { gateway, gatewayId: gateway.id } },
  );
  network.addSchedule({ action });
  async function passStartTime() {
    network.setTime('2027-01-15T17:59:58');
    await jest.advanceTimersByTimeAsync(6_000);
  }
  const startGateway = (central?) =>
    network.startController({ kind: 'gateway', isOnline: false, central });
  return { network, passStartTime, startGateway };
}

test('a phone out of range does not display a transition that nobody has reported', async () => {
  const { network, passStartTime } = createSite();
  const phone = network.startController({ central: { isInRange: false } });
  await passStartTime();
  expect(phone.getState('Roofline').on).toBe(false);
});

test('a gateway out of range does not display a transition', async () => {
  const { passStartTime, startGateway } = createSite();
  const gateway = startGateway({ isInRange: false });
  await passStartTime();
  expect(gateway.getState('Roofline').on).toBe(false);
});

test.each([
  ['color', RED],
  ['effect', CANDY_CANE],
])(
  'a phone keeps the last command when a stopped gateway misses a scheduled %s',
  async (_name, action) => {
    const { network, passStartTime } = createSite('rgb', action);
    const phone = await network.connectController();
    await phone.setState('Roofline', BLUE);
    await passStartTime();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(phone.getState('Roofline')).toEqual(BLUE);
  },
);

test('a phone displays a transition that a gateway without internet is sending', async () => {
  const { network, passStartTime, startGateway } = createSite();
  await startGateway().waitForConnection();
  const phone = await network.connectController();
  await passStartTime();
  expect(phone.getState('Roofline')).toEqual(RED);
});

test.each([
  ['rgb', RED],
  ['rgb', CANDY_CANE],
  ['white', buildLightState({ mode: 'white', kelvin: 1800 })],
  ['dim', buildLightState({ brightness: 30 })],
  ['fan', buildLightState({ fanSpeed: 30 })],
])('a phone that connects later reads a transition back from %s', async (type, action) => {
  const { network, passStartTime, startGateway } = createSite(type, action);
  await startGateway().waitForConnection();
  await passStartTime();
  const phone = await network.connectController({ isOnline: false });
  await jest.advanceTimersByTimeAsync(3_000);
  expect(phone.controller.status.getDisplayedState(network.getDevice('A').id)).toMatchObject({
    state: action,
    isManual: false,
  });
});
