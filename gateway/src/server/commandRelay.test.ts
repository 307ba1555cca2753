import { MAX_PDUS_PER_WINDOW } from '@eavelight/mesh';

import { advanceUntilSettled, createTestNetwork } from '../../../test/controller';
import { CommandRelay } from './commandRelay';

const SERVER_TIMEOUT_MS = 8_000;

/** The server's clock is an hour ahead of the system clock. */
const getServerTime = () => Date.now() + 3_600_000;

const LAYOUT = { devices: { A: 'rgb', B: 'rgb' }, groups: { Dock: ['A'], Eaves: ['B'] } };

async function startRelay(overrides = {}, layout = LAYOUT) {
  const network = createTestNetwork(layout);
  const { controller } = await network.connectController({ kind: 'gateway' });
  const onError = jest.fn();
  const relay = new CommandRelay({
    getController: () => controller,
    getServerTime,
    waitForRecords: () => Promise.resolve(),
    onError,
    ...overrides,
  });

  /** Relays the commands at once, and returns their error codes. */
  async function relayCommands(...commands) {
    const results = commands.map(({ senderId = 'phone', sequence = 1, groupName = 'Dock', brightness = 50, lifetimeMs = 5_000 }) =>
      relay.handleCommand({
        senderId,
        sequence,
        expiresAt: new Date(getServerTime() + lifetimeMs).toISOString(),
        command: { kind: 'setState', target: network.getTarget(groupName), change: { on: true, brightness }, isFinal: true },
      }),
    );
    const acknowledgments = await advanceUntilSettled(Promise.all(results), SERVER_TIMEOUT_MS);
    await jest.advanceTimersByTimeAsync(15_000);
    return acknowledgments.map(({ errorCode }) => errorCode);
  }
  return { network, controller, onError, relayCommands };
}

test('drops a command that has expired by the clock of the server', async () => {
  const { network, relayCommands } = await startRelay();

  expect(await relayCommands({ lifetimeMs: -1 })).toEqual(['command_expired']);
  expect(network.getOutput('A').isOn).toBe(false);
});

test('drops a command that expires behind others in the queue', async () => {
  const { network, relayCommands } = await startRelay();

  const errorCodes = await relayCommands({}, { groupName: 'Eaves', lifetimeMs: 50 });

  expect(errorCodes).toEqual([null, 'command_expired']);
  expect(network.getOutput('B').isOn).toBe(false);
});

/** Dimming the zone "Dock" takes a message for each group, because their colors differ. */
async function startZoneRelay(groupCount) {
  const names = Array.from({ length: groupCount }, (_, index) => `Lamp ${index}`);
  const site = await startRelay({}, {
    devices: Object.fromEntries([...names, 'B'].map((name) => [name, 'rgb'])),
    groups: { ...Object.fromEntries(names.map((name) => [name, [name]])), Eaves: ['B'] },
    zones: { Dock: names },
  });
  for (const [r, name] of names.entries()) {
    const { id } = site.network.getDevice(name);
    site.controller.status.applyChange([id], { mode: 'color', r }, 'transient');
  }
  return site;
}

test('acknowledges a long command before the server times out, and finishes it', async () => {
  const { network, relayCommands } = await startZoneRelay(120);

  expect(await relayCommands({})).toEqual([null]);
  expect(network.getOutput('Lamp 119').isOn).toBe(true);
});

test('drops a command that the limiter would delay beyond its expiry', async () => {
  // The proxy filter takes the window's remaining PDU.
  const { network, relayCommands } = await startZoneRelay(MAX_PDUS_PER_WINDOW - 1);

  expect(await relayCommands({}, { groupName: 'Eaves' })).toEqual([null, 'command_expired']);
  expect(network.getOutput('B').isOn).toBe(false);
});

test('keeps the newer value when an older one arrives later', async () => {
  const { network, relayCommands } = await startRelay();

  await relayCommands({ sequence: 2, brightness: 80 }, { sequence: 1, brightness: 20 });

  expect(network.getOutput('A').brightness).toBe(80);
});

test('orders each sender and each target separately', async () => {
  const { relayCommands } = await startRelay();

  const errorCodes = await relayCommands({ sequence: 9 }, { senderId: 'console' }, { groupName: 'Eaves' });

  expect(errorCodes).toEqual([null, null, null]);
});

test('keeps the order when only the first command waits for records', async () => {
  const waitForRecords = jest
    .fn(() => Promise.resolve())
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1_000)));
  const { network, relayCommands } = await startRelay({ waitForRecords });

  await relayCommands({ sequence: 1, brightness: 20 }, { sequence: 2, brightness: 80 });

  expect(network.getOutput('A').brightness).toBe(80);
});

test('acknowledges and reports an unexpected failure', async () => {
  const executeCommand = () => Promise.reject(new Error('ENOSPC'));
  const { onError, relayCommands } = await startRelay({ getController: () => ({ executeCommand }) });

  expect(await relayCommands({})).toEqual(['service_unavailable']);
  expect(onError).toHaveBeenCalledTimes(1);
});
