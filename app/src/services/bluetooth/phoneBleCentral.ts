import type { BleCentral } from '@eavelight/mesh';

import { PhoneGattConnection } from './connection';
import { startScan } from './scanner';
import { StateMonitor } from './stateMonitor';

/** The phone's radio. Create one per process: react-native-ble-plx has a single manager and scan. */
export function createPhoneBleCentral(): BleCentral {
  const stateMonitor = new StateMonitor();

  return {
    getState: () => stateMonitor.readState(),
    subscribeToState: (listener) => stateMonitor.subscribe(listener),
    requestPermission: () => stateMonitor.requestPermission(),
    startScan: (onAdvertisement, onError) =>
      startScan(stateMonitor.getManager(), onAdvertisement, onError),
    async connect(peripheralId, options) {
      const connection = new PhoneGattConnection(stateMonitor.getManager(), peripheralId, options);
      await connection.open();
      return connection;
    },
  };
}
