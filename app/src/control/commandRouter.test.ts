import { ApiError } from '@eavelight/api';
import { delay } from '@eavelight/mesh';

import {
  advanceUntilSettled,
  buildRooflineLayout,
  createTestNetwork,
} from '../../../test/controller';
import { buildGateway } from '../../../test/factories';
import { CommandRouter } from './commandRouter';
import { TargetStatus } from './targetStatus';

const RELAY_LATENCY_MS = 300;

async function createRouter({ gateway = null, isInRange = true } = {}) {
  const network = createTestNetwork({ ...buildRooflineLayout(2), network: { gateway } });
  const relay = gateway && (await network.connectController({ kind: 'gateway' }));
  const phone = network.startController({ central: { isInRange } });
  if (isInRange) await phone.waitForConnection();
  const { controller, host } = phone;
  const targetStatus = new TargetStatus(host, controller.status);
  const relayCommand = jest.fn(async ({ command }) => {
    await delay(RELAY_LATENCY_MS);
    await relay.controller.executeCommand(command);
  });
  const router = new CommandRouter({
    controller,
    host,
    targetStatus,
    senderId: 'phone',
    relayCommand,
    waitForProxySearch: async () => {},
    onError: (error) => network.errors.push(error),
  });
  const target = network.getTarget('Roofline');
  return {
    network,
    phone,
    relayCommand,
    setBrightness: (brightness, isFinal = true) =>
      router.sendCommands([{ kind: 'setState', target, change: { brightness }, isFinal }]),
    setInRange: (isInRange) => network.simulator.updateCentral('phone', { isInRange }),
    getDisplayedState: () => targetStatus.getLightState(target),
    getUnsentCommand: () => router.unsentCommand.getState(),
    async getOutput() {
      await jest.advanceTimersByTimeAsync(2_000);
      return network.getOutput('Light 1');
    },
  };
}

describe('without a control path', () => {
  it('saves nothing, and sends nothing when the path returns until the user retries', async () => {
    const site = await createRouter({ isInRange: false });
    expect(await site.setBrightness(37)).toBe(false);
    expect(site.getUnsentCommand().reason).toBe('noPath');
    await jest.advanceTimersByTimeAsync(3_600_000);
    site.setInRange(true);
    await site.phone.waitForConnection();
    expect([(await site.getOutput()).isOn, site.getDisplayedState().on]).toEqual([false, false]);

    site.getUnsentCommand().retry();
    expect((await site.getOutput()).brightness).toBe(37);
    expect(site.getUnsentCommand()).toBeNull();
  });

  it.each([
    [{ isOnline: false }, 'gatewayOffline'],
    [{ isMeshConnected: false }, 'gatewayOutOfRange'],
  ])('explains a gateway with %j', async (gatewayState, reason) => {
    const site = await createRouter({ gateway: buildGateway(gatewayState), isInRange: false });
    await site.setBrightness(37);
    expect(site.getUnsentCommand().reason).toBe(reason);
  });
});

describe('a command whose connection drops before any light has acknowledged it', () => {
  async function sendInterruptedCommand({ network: { simulator }, setBrightness, setInRange }) {
    simulator.setLossRate(1);
    const isSent = setBrightness(37);
    await jest.advanceTimersByTimeAsync(500);
    setInRange(false);
    simulator.setLossRate(0);
    await advanceUntilSettled(isSent);
  }

  it('is reported', async () => {
    const site = await createRouter();
    await sendInterruptedCommand(site);
    expect(site.getUnsentCommand().reason).toBe('noPath');
  });

  it('is relayed if there is a gateway', async () => {
    const site = await createRouter({ gateway: buildGateway() });
    await sendInterruptedCommand(site);
    expect((await site.getOutput()).brightness).toBe(37);
  });
});

it('sends the queued commands before the radio is released', async () => {
  const site = await createRouter();
  void site.setBrightness(10);
  void site.setBrightness(37);
  await jest.advanceTimersByTimeAsync(1);
  await advanceUntilSettled(site.phone.controller.stop());
  expect([(await site.getOutput()).brightness, site.getUnsentCommand()]).toEqual([37, null]);
});

describe('with a gateway', () => {
  it('prefers Bluetooth', async () => {
    const site = await createRouter({ gateway: buildGateway() });
    await advanceUntilSettled(site.setBrightness(37));
    expect((await site.getOutput()).brightness).toBe(37);
    expect(site.relayCommand).not.toHaveBeenCalled();
  });

  it('displays a relayed value from the start', async () => {
    const site = await createRouter({ gateway: buildGateway(), isInRange: false });
    void site.setBrightness(37);
    expect(site.getDisplayedState().brightness).toBe(37);
    expect((await site.getOutput()).brightness).toBe(37);
    expect(site.getDisplayedState().brightness).toBe(37);
  });

  it('takes the value back when the server refuses it', async () => {
    const site = await createRouter({ gateway: buildGateway(), isInRange: false });
    site.relayCommand.mockRejectedValue(new ApiError('not_allowed', 'Refused.', { status: 403 }));
    await advanceUntilSettled(site.setBrightness(37));
    expect([site.getDisplayedState().on, site.getUnsentCommand().reason]).toEqual([
      false,
      'notAllowed',
    ]);
  });

  it.each([
    ['local to remote', true],
    ['remote to local', false],
  ])('ends on the final value when a drag changes from %s', async (_name, isInRange) => {
    const site = await createRouter({ gateway: buildGateway(), isInRange });
    for (let brightness = 1; brightness <= 100; brightness++) {
      if (brightness === 10) site.setInRange(!isInRange);
      void site.setBrightness(brightness, false);
      await jest.advanceTimersByTimeAsync(50);
    }
    expect(site.phone.controller.isConnected()).toBe(!isInRange);
    expect(await advanceUntilSettled(site.setBrightness(37))).toBe(true);
    expect([(await site.getOutput()).brightness, site.getDisplayedState().brightness]).toEqual([
      37, 37,
    ]);
  });

  it('relays a final value that was queued when Bluetooth disconnected', async () => {
    const site = await createRouter({ gateway: buildGateway() });
    await advanceUntilSettled(site.setBrightness(10, false));
    const isSent = site.setBrightness(37);
    await jest.advanceTimersByTimeAsync(1);
    site.setInRange(false);
    expect(await advanceUntilSettled(isSent)).toBe(true);
    expect((await site.getOutput()).brightness).toBe(37);
  });
});
