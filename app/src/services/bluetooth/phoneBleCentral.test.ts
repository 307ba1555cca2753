import AsyncStorage from '@react-native-async-storage/async-storage';
import { hasServicesEnabledAsync } from 'expo-location';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createMockBleManager } from '../../../../test/app/mockBleManager';
import { createPhoneBleCentral } from './phoneBleCentral';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.mock('expo-location', () => ({ hasServicesEnabledAsync: jest.fn() }));

const PROXY_UUID = '00001828-0000-1000-8000-00805f9b34fb';
const PROXY_DEVICE = {
  id: 'AA',
  localName: null,
  name: 'Light',
  rssi: -60,
  serviceData: { [PROXY_UUID]: 'AP/+' },
};
let manager;

function createCentral(os, apiLevel = 34) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createPhoneBleCentral();
}

function mockAndroidPrompt(result) {
  const check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (permissions) => {
      check.mockResolvedValue(result === 'granted');
      return Object.fromEntries(permissions.map((permission) => [permission, result]));
    });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  manager = createMockBleManager();
  BleManager.mockReset().mockImplementation(() => manager);
  hasServicesEnabledAsync.mockResolvedValue(true);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    manager.events.on(`app:${eventName}`, listener);
    return { remove: () => manager.events.off(`app:${eventName}`, listener) };
  });
});

afterEach(() => jest.useRealTimers());

describe('state on iOS', () => {
  it('does not create the manager before permission is requested', async () => {
    const central = createCentral('ios');
    central.subscribeToState(jest.fn());
    expect(await central.getState()).toBe('permissionRequired');
    expect(BleManager).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'unsupported'],
  ])('waits for the prompt and maps %s to %s', async (managerState, expected) => {
    manager.setState('Unknown');
    const result = createCentral('ios').requestPermission();
    await jest.advanceTimersByTimeAsync(5000);
    manager.setState(managerState);
    expect(await result).toBe(expected);
  });

  it('needs no second request after a restart', async () => {
    await createCentral('ios').requestPermission();
    expect(await createCentral('ios').getState()).toBe('ready');
  });

  it('reports each change once, until unsubscribed', async () => {
    const central = createCentral('ios');
    const listener = jest.fn();
    const unsubscribe = central.subscribeToState(listener);
    await central.requestPermission();
    manager.setState('PoweredOff');
    manager.setState('PoweredOff');
    await jest.advanceTimersByTimeAsync(0);
    unsubscribe();
    manager.setState('PoweredOn');
    await jest.advanceTimersByTimeAsync(0);
    expect(listener.mock.calls).toEqual([['ready'], ['poweredOff']]);
  });
});

describe('state on Android', () => {
  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('requests the permissions of API level %i', async (apiLevel, expected) => {
    const requestMultiple = mockAndroidPrompt('granted');
    const central = createCentral('android', apiLevel);
    expect(await central.getState()).toBe('permissionRequired');
    expect(await central.requestPermission()).toBe('ready');
    expect(requestMultiple).toHaveBeenLastCalledWith(expected);
  });

  it.each([
    ['denied', 'permissionRequired'],
    ['never_ask_again', 'permissionDenied'],
  ])('maps the answer %s to %s', async (result, expected) => {
    mockAndroidPrompt(result);
    expect(await createCentral('android').requestPermission()).toBe(expected);
  });

  it.each([
    [29, 'locationOff'],
    [30, 'locationOff'],
    [31, 'ready'],
  ])('on API level %i without location services is %s', async (apiLevel, expected) => {
    mockAndroidPrompt('granted');
    hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await createCentral('android', apiLevel).requestPermission()).toBe(expected);
  });

  it.each(['change', 'focus'])(
    'reads location services again on the app event %s',
    async (eventName) => {
      mockAndroidPrompt('granted');
      hasServicesEnabledAsync.mockResolvedValueOnce(false);
      const central = createCentral('android', 30);
      const listener = jest.fn();
      central.subscribeToState(listener);
      await central.requestPermission();
      manager.events.emit(`app:${eventName}`);
      await jest.advanceTimersByTimeAsync(0);
      expect(listener.mock.calls).toEqual([['locationOff'], ['ready']]);
    },
  );
});

describe('scanning', () => {
  it('decodes mesh service data and skips other results', () => {
    const onAdvertisement = jest.fn();
    createCentral('ios').startScan(onAdvertisement, jest.fn());
    for (const overrides of [{}, { serviceData: null }, { rssi: 127 }]) {
      manager.events.emit('scan', null, { ...PROXY_DEVICE, ...overrides });
    }
    expect(onAdvertisement.mock.calls).toEqual([
      [
        {
          peripheralId: 'AA',
          localName: 'Light',
          rssi: -60,
          service: 'proxy',
          serviceData: Uint8Array.of(0, 255, 254),
        },
      ],
    ]);
  });

  it('removes its listener when it is stopped', () => {
    const stopScan = createCentral('ios').startScan(jest.fn(), jest.fn());
    expect(manager.events.listenerCount('scan')).toBe(1);
    stopScan();
    expect(manager.events.listenerCount('scan')).toBe(0);
  });

  it('ends the scan at an error', () => {
    const onError = jest.fn();
    const error = new Error('BluetoothLE is powered off');
    createCentral('ios').startScan(jest.fn(), onError);
    manager.events.emit('scan', error, null);
    expect(onError.mock.calls).toEqual([[error]]);
    expect(manager.events.listenerCount('scan')).toBe(0);
  });
});

describe('connecting', () => {
  let options;
  const connectPeripheral = (overrides = {}) =>
    createCentral('android').connect('AA', { ...options, ...overrides });

  beforeEach(() => {
    options = {
      service: 'proxy',
      refreshGatt: false,
      onNotification: jest.fn(),
      onDisconnect: jest.fn(),
    };
  });

  it('requests MTU 69 and reports the value after discovery', async () => {
    expect((await connectPeripheral()).mtu).toBe(69);
    expect(manager.connectToDevice.mock.calls).toStrictEqual([['AA', { requestMTU: 69 }]]);
  });

  it('refreshes the GATT cache on request', async () => {
    await connectPeripheral({ refreshGatt: true });
    expect(manager.connectToDevice.mock.calls[0][1].refreshGatt).toBe('OnConnected');
  });

  it('resolves only after notifications are enabled', async () => {
    manager.readDescriptorForDevice.mockResolvedValueOnce({ value: 'AAA=' });
    await connectPeripheral({ service: 'provisioning' });
    expect(manager.readDescriptorForDevice.mock.calls).toEqual(
      Array(2).fill(['AA', '1827', '2adc', '2902']),
    );
  });

  it('converts writes and notifications to and from base64', async () => {
    await (await connectPeripheral()).write(Uint8Array.of(0, 255, 254, 1));
    manager.events.emit('notification', null, { value: 'gAE=' });
    expect(manager.writeCharacteristicWithoutResponseForDevice).toHaveBeenCalledWith(
      'AA',
      '1828',
      '2add',
      'AP/+AQ==',
    );
    expect(options.onNotification).toHaveBeenCalledWith(Uint8Array.of(128, 1));
  });

  it('reports a lost connection once and removes its listeners', async () => {
    await connectPeripheral();
    manager.cancelDeviceConnection.mockRejectedValue(new Error('Device is not connected'));
    manager.dropConnection();
    await jest.advanceTimersByTimeAsync(0);
    expect(options.onDisconnect).toHaveBeenCalledTimes(1);
    expect(manager.events.eventNames()).toEqual(['state']);
  });

  it('does not report a requested disconnection', async () => {
    await (await connectPeripheral()).disconnect();
    expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(1);
    expect(options.onDisconnect).not.toHaveBeenCalled();
  });

  it('stops waiting for a disconnection that the system never confirms', async () => {
    manager.cancelDeviceConnection.mockReturnValue(new Promise(jest.fn()));
    const onResolved = jest.fn();
    void (await connectPeripheral()).disconnect().then(onResolved);
    await jest.advanceTimersByTimeAsync(5_000);
    expect(onResolved).toHaveBeenCalled();
  });

  it('rejects if the connection is lost during setup', async () => {
    manager.readDescriptorForDevice.mockImplementation(() => new Promise(manager.dropConnection));
    await expect(connectPeripheral()).rejects.toThrow('disconnected');
    expect(options.onDisconnect).not.toHaveBeenCalled();
  });

  it('cancels the connection if service discovery never ends', async () => {
    manager.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(new Promise(jest.fn()));
    const result = connectPeripheral().catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await result).toBe('Peripheral AA did not connect in 15000 ms.');
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('AA');
  });
});
