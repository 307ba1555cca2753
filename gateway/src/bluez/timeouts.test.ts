import { EventEmitter } from 'node:events';

import { BluezCentral, SCAN_START_TIMEOUT_MS } from './bluezCentral';
import { BluezGattConnection, CONNECT_TIMEOUT_MS } from './bluezConnection';

const createPendingPromise = () => new Promise(() => undefined);

beforeEach(() => void jest.useFakeTimers());

test('cancels a connection attempt that never ends', async () => {
  const peripheral = Object.assign(new EventEmitter(), {
    state: 'connecting',
    connectAsync: createPendingPromise,
    cancelConnect: jest.fn(),
  });
  const opening = new BluezGattConnection(peripheral, { service: 'proxy' }).open();

  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

  await expect(opening).rejects.toThrow('timed out');
  expect(peripheral.cancelConnect).toHaveBeenCalled();
});

test('fails a scan that never starts', async () => {
  const noble = Object.assign(new EventEmitter(), {
    startScanningAsync: createPendingPromise,
    stopScanningAsync: jest.fn(),
  });
  const onError = jest.fn();

  new BluezCentral(noble).startScan(jest.fn(), onError);
  await jest.advanceTimersByTimeAsync(SCAN_START_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledTimes(1);
});
