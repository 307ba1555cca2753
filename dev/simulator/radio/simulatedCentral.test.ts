import {
  ConfigDefaultTtlGet,
  ConfigDefaultTtlStatus,
  connectProxy,
  hexToBytes,
  parseAdvertisement,
  provisionDevice,
} from '@eavelight/mesh';

import { type CentralSettings, createSimulator, type DeviceSpec } from '..';
import { advanceUntilSettled } from '../../../test/controller/fakeTime';
import {
  connectController,
  createLocalNode,
  KEY_SET,
} from '../../../test/simulator/connectedNodes';
import { SeededRandom } from '../environment/seededRandom';

const SETUP_CODE = '00112233445566778899aabbccddeeff';

function createUnprovisionedLight(
  settings: Partial<CentralSettings> = {},
  spec: Partial<DeviceSpec> = {},
) {
  const simulator = createSimulator();
  const deviceId = simulator.addDevice({ type: 'colorWhite', ...spec });
  const central = simulator.createCentral('phone', settings);
  const provisionLight = (setupCode?: string) =>
    advanceUntilSettled(
      provisionDevice(central, deviceId, {
        netKey: KEY_SET.netKey,
        ivIndex: 0,
        isIvUpdateActive: false,
        isKeyRefreshActive: false,
        getRandomBytes: new SeededRandom(99).getBytes,
        staticOob: setupCode === undefined ? undefined : hexToBytes(setupCode),
        allocateAddress: async () => 2,
        persistDeviceKey: async () => {},
      }),
    );
  const scanAdvertisementTypes = async (durationMs = 1_000) => {
    const types = new Set();
    const stopScan = central.startScan(
      (advertisement) => types.add(parseAdvertisement(advertisement)?.type),
      (error) => types.add(error),
    );
    await jest.advanceTimersByTimeAsync(durationMs);
    stopScan();
    return [...types];
  };
  return { simulator, deviceId, central, provisionLight, scanAdvertisementTypes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('provisioning', () => {
  test.each([
    { mtu: 23, supportsHmac: true },
    { mtu: 69, supportsHmac: false },
    { mtu: 23, supportsHmac: false, setupCode: SETUP_CODE },
    { mtu: 69, supportsHmac: true, setupCode: SETUP_CODE },
  ])('both ends derive the same device key with %j', async ({ mtu, ...spec }) => {
    const { simulator, deviceId, provisionLight } = createUnprovisionedLight({ mtu }, spec);
    const { deviceKey } = await provisionLight(spec.setupCode);
    const { sendRequest } = await connectController(simulator, deviceId);
    expect(
      await sendRequest(ConfigDefaultTtlGet.encode({}), ConfigDefaultTtlStatus, { deviceKey }),
    ).toEqual({ ttl: 7 });
  });

  test('a wrong setup code leaves the device ready for another attempt', async () => {
    const { provisionLight } = createUnprovisionedLight({}, { setupCode: SETUP_CODE });
    await expect(provisionLight('ff'.repeat(16))).rejects.toMatchObject({
      code: 'confirmationFailed',
    });
    await expect(provisionLight(SETUP_CODE)).resolves.toMatchObject({ elementCount: 4 });
  });

  test('an injected failure occurs once', async () => {
    const { simulator, provisionLight } = createUnprovisionedLight();
    simulator.injectFault({ step: { provisioningPduType: 7 }, effect: 'failProvisioning' });
    await expect(provisionLight()).rejects.toMatchObject({ code: 'provisioningFailed' });
    await expect(provisionLight()).resolves.toMatchObject({ address: 2 });
  });

  test('a hanging write ends in the timeout of the caller', async () => {
    const { provisionLight } = createUnprovisionedLight({ isWriteHanging: true });
    await expect(provisionLight()).rejects.toMatchObject({ code: 'writeTimeout' });
  });
});

describe('scanning', () => {
  test('discovery takes one second', async () => {
    const { scanAdvertisementTypes } = createUnprovisionedLight();
    expect(await scanAdvertisementTypes(999)).toEqual([]);
    expect(await scanAdvertisementTypes(1_000)).toEqual(['unprovisioned']);
  });

  test('a new node advertises its identity for a minute, then the network', async () => {
    const { provisionLight, scanAdvertisementTypes } = createUnprovisionedLight();
    await provisionLight();
    expect(await scanAdvertisementTypes(59_000)).toEqual(['nodeIdentity']);
    expect(await scanAdvertisementTypes()).toEqual(['networkId']);
  });

  test('a central out of range hears nothing', async () => {
    const { scanAdvertisementTypes } = createUnprovisionedLight({ isInRange: false });
    expect(await scanAdvertisementTypes()).toEqual([]);
  });

  test('a scan fails until permission is granted', async () => {
    const { central, scanAdvertisementTypes } = createUnprovisionedLight({
      bluetoothState: 'permissionRequired',
    });
    expect(await scanAdvertisementTypes()).toEqual([expect.any(Error)]);
    expect(await central.requestPermission()).toBe('ready');
    expect(await scanAdvertisementTypes()).toEqual(['unprovisioned']);
  });
});

describe('Android', () => {
  test('the sixth scan in 30 seconds reports nothing', async () => {
    const { scanAdvertisementTypes } = createUnprovisionedLight({ isAndroid: true });
    for (let index = 0; index < 5; index++) expect(await scanAdvertisementTypes()).toHaveLength(1);
    expect(await scanAdvertisementTypes(25_000)).toEqual([]);
    expect(await scanAdvertisementTypes()).toHaveLength(1);
  });

  test('the proxy service is hidden after provisioning until the GATT cache is refreshed', async () => {
    const { central, deviceId, provisionLight } = createUnprovisionedLight({ isAndroid: true });
    await provisionLight();
    const connectToLight = (refreshGatt: boolean) =>
      advanceUntilSettled(connectProxy(central, deviceId, createLocalNode(), { refreshGatt }));
    await expect(connectToLight(false)).rejects.toMatchObject({ code: 'connectionFailed' });
    expect((await connectToLight(true)).proxyAddress).toBe(2);
  });
});
