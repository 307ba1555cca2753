import { EventEmitter } from 'node:events';

/** A mock of react-native-ble-plx's `BleManager`, with the library's event and error behavior. */
export function createMockBleManager() {
  const events = new EventEmitter();
  let state = 'PoweredOn';

  function addListener(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }

  /** The library reports one disconnection to the monitor and to the disconnection listener. */
  function dropConnection() {
    events.emit('notification', new Error('Device was disconnected'), null);
    events.emit('disconnection', null, {});
  }

  return {
    events,
    dropConnection,
    setState(newState) {
      state = newState;
      events.emit('state', state);
    },
    state: async () => state,
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) void Promise.resolve(state).then(listener);
      return addListener('state', listener);
    },
    startDeviceScan: jest.fn(
      async (_uuids, _options, listener) => void events.on('scan', listener),
    ),
    stopDeviceScan: jest.fn(async () => void events.removeAllListeners('scan')),
    connectToDevice: jest.fn(async () => ({ mtu: 23 })),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => ({ mtu: 69 })),
    cancelDeviceConnection: jest.fn(() => Promise.resolve().then(dropConnection)),
    onDeviceDisconnected: (_id, listener) => addListener('disconnection', listener),
    monitorCharacteristicForDevice: jest.fn((_id, _service, _characteristic, listener) =>
      addListener('notification', listener),
    ),
    readDescriptorForDevice: jest.fn(async () => ({ value: 'AQA=' })),
    writeCharacteristicWithoutResponseForDevice: jest.fn(async () => ({})),
  };
}
