import type { NetworkRecords } from '@eavelight/api';
import type { CommissioningHost, ControllerHost } from '@eavelight/controller';

import type { NetworkSync, SyncEngine } from '../sync';

/** Adapts an open network, whose status is `ready`, to the controller's host interfaces. */
export function createNetworkHost(
  engine: SyncEngine,
  network: NetworkSync,
): ControllerHost & CommissioningHost {
  const { store } = network;

  function getRecords(): NetworkRecords {
    const { records } = store.getState();
    if (!records) throw new Error(`The records of network ${network.networkId} are not loaded.`);
    return records;
  }

  return {
    getRecords,
    areRecordsComplete: () => store.getState().isComplete,
    getKeys: () => store.getState().keys,
    getLease: () => store.getState().lease,
    isOnline: () => engine.store.getState().isOnline,
    subscribe(listener) {
      const unsubscribeFromNetwork = store.subscribe(listener);
      const unsubscribeFromEngine = engine.store.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) listener();
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromEngine();
      };
    },
    async pullChanges() {
      if (!(await network.pull()))
        throw new Error(`The pull of network ${network.networkId} failed.`);
    },
    requestLease: (request) => network.requestLease(request),
    loadSequenceState: () => network.loadSequenceState(),
    saveSequenceState: (value) => network.saveSequenceState(value),
    saveConfigurations: (configurations) =>
      network.submitEdit({ kind: 'saveConfigurations', configurations }),
    updateDevices: (devices) => network.submitEdit({ kind: 'updateDevices', devices }),
    confirmReset: (deviceIds) => network.submitEdit({ kind: 'confirmDeviceReset', deviceIds }),
    reportScheduleSync: (report) => network.submitEdit({ kind: 'reportScheduleSync', report }),
    createId: engine.createId,
    allocateUnicastAddress: (elementCount) => network.allocateUnicastAddress(elementCount),
    addDevice: (device) => network.addDevice(device),
  };
}
