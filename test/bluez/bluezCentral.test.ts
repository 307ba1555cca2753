import { type Bluez, openBluez } from '../../gateway/src/bluez/openBluez';
import { waitUntil } from '../support/waitUntil';
import { type MockBluez, startMockBluez } from './mockBluez';

const PERIPHERAL_ID = 'aabbccddee01';

let mock: MockBluez;
let bluez: Bluez;

beforeEach(async () => {
  mock = await startMockBluez();
  bluez = await openBluez();
});

afterEach(async () => {
  await bluez.close();
  await mock.close();
});

/** Resolves after the first advertisement, and leaves the scan running. */
async function startScan() {
  const scan = { onAdvertisement: jest.fn(), onError: jest.fn() };
  const stopScan = bluez.central.startScan(scan.onAdvertisement, scan.onError);
  await waitUntil(() => expect(scan.onAdvertisement).toHaveBeenCalled());
  return { ...scan, stopScan };
}

async function connectToLight(service: 'proxy' | 'provisioning' = 'proxy') {
  const notifications: number[][] = [];
  const onDisconnect = jest.fn();
  const connection = await bluez.central.connect(PERIPHERAL_ID, {
    service,
    refreshGatt: false,
    onNotification: (value) => notifications.push([...value]),
    onDisconnect,
  });
  return { connection, notifications, onDisconnect };
}

async function scanAndConnect(service?) {
  (await startScan()).stopScan();
  return connectToLight(service);
}

function waitForDiscovery(isDiscovering: boolean) {
  return waitUntil(async () =>
    expect(await mock.adapter.getProperty('Discovering')).toBe(isDiscovering),
  );
}

test('reports advertisements and their changes until the scan stops', async () => {
  const { onAdvertisement, stopScan } = await startScan();
  expect(onAdvertisement).toHaveBeenCalledWith({
    peripheralId: PERIPHERAL_ID,
    localName: 'Dock Light',
    rssi: -60,
    service: 'proxy',
    serviceData: Uint8Array.of(0x00, 0x2a),
  });

  await waitUntil(async () => {
    await mock.light.setProperty('RSSI', 'n', -75);
    expect(onAdvertisement).toHaveBeenLastCalledWith(expect.objectContaining({ rssi: -75 }));
  });

  stopScan();
  await waitForDiscovery(false);
});

test('receives the first beacon, and writes without response', async () => {
  const { connection, notifications } = await scanAndConnect();

  await connection.write(Uint8Array.of(0, 7, 8));

  await waitUntil(() =>
    expect(notifications).toEqual([
      [1, 1],
      [0, 7, 8],
    ]),
  );
});

test('pauses a scan while it connects', async () => {
  const { onError } = await startScan();

  await connectToLight();

  await waitForDiscovery(true);
  expect(onError).not.toHaveBeenCalled();
});

test('reports a lost connection once, and refuses later writes', async () => {
  const { connection, onDisconnect } = await scanAndConnect();

  await mock.light.methods.Disconnect();

  await waitUntil(() => expect(onDisconnect).toHaveBeenCalledTimes(1));
  await expect(connection.write(Uint8Array.of(0))).rejects.toThrow('is disconnected');
});

test('reconnects repeatedly without repeating notifications or reporting a loss', async () => {
  const sessions = [];
  for (let index = 0; index < 15; index++) {
    const session = await scanAndConnect();
    await session.connection.disconnect();
    sessions.push(session);
  }

  for (const { notifications, onDisconnect } of sessions) {
    expect(notifications).toEqual([[1, 1]]);
    expect(onDisconnect).not.toHaveBeenCalled();
  }
});

test('connects after an attempt that BlueZ refused', async () => {
  await mock.light.setProperty('Blocked', 'b', true);
  await expect(scanAndConnect()).rejects.toThrow('le-connection-refused');
  await mock.light.setProperty('Blocked', 'b', false);

  await scanAndConnect();

  expect(await mock.light.getProperty('Connected')).toBe(true);
});

test('disconnects from a peripheral that lacks the service', async () => {
  await expect(scanAndConnect('provisioning')).rejects.toThrow('lacks the service 1827');

  expect(await mock.light.getProperty('Connected')).toBe(false);
});

test('takes over a connection that a crashed process left open', async () => {
  await mock.light.methods.Connect();

  const { notifications } = await scanAndConnect();

  expect(notifications).toEqual([[1, 1]]);
});

test('ends the scan and the connection when the adapter powers off, then recovers', async () => {
  const { onDisconnect } = await scanAndConnect();
  const { onError } = await startScan();

  await mock.adapter.setProperty('Powered', 'b', false);

  await waitUntil(async () => expect(await bluez.central.getState()).toBe('poweredOff'));
  expect(onError).toHaveBeenCalledTimes(1);
  expect(onDisconnect).toHaveBeenCalledTimes(1);

  await mock.adapter.setProperty('Powered', 'b', true);
  await waitUntil(async () => expect(await bluez.central.getState()).toBe('ready'));
  expect((await scanAndConnect()).notifications).toEqual([[1, 1]]);
});
