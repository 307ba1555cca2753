import { randomUUID } from 'node:crypto';

import type { ControllerLease, NetworkKeys } from '@eavelight/api';
import type { CommissioningHost, ControllerHost } from '@eavelight/controller';
import { memoizeByIdentity } from '@eavelight/core';

import type { Edit } from '../../app/src/sync/edits/edit';
import { LEASE_SIZE, type MemoryBackend } from './memoryBackend';

/** What an installation keeps across restarts. */
export interface Installation {
  controllerId: string;
  lease: ControllerLease;
  sequenceState: string | null;
  hasDeviceKeys: boolean;
  isOnline: boolean;
}

export interface MemoryHost extends ControllerHost, CommissioningHost {
  /** Discards every later write, as the end of the process would. */
  discardWrites(): void;
}

const removeDeviceKeys = memoizeByIdentity((keys: NetworkKeys) => ({ ...keys, deviceKeys: {} }));

export function createMemoryHost(backend: MemoryBackend, installation: Installation): MemoryHost {
  let isDiscarding = false;

  function runWrite(write: () => void): Promise<void> {
    if (!isDiscarding) write();
    return Promise.resolve();
  }

  const submitEdit = (edit: Edit): Promise<void> => runWrite(() => backend.applyEdit(edit));

  return {
    discardWrites: () => void (isDiscarding = true),
    getRecords: () => backend.records,
    areRecordsComplete: () => true,
    getKeys: () => (installation.hasDeviceKeys ? backend.keys : removeDeviceKeys(backend.keys)),
    getLease: () => installation.lease,
    isOnline: () => installation.isOnline,
    subscribe: backend.changes.subscribe,
    pullChanges: () => Promise.resolve(),
    requestLease: ({ ivIndex, isRenewal }) =>
      runWrite(() => {
        const sequenceEnd = installation.lease.sequenceEnd + (isRenewal ? LEASE_SIZE : 0);
        installation.lease = { ...installation.lease, ivIndex, sequenceEnd };
        backend.changes.emit();
      }),
    loadSequenceState: () => Promise.resolve(installation.sequenceState),
    saveSequenceState: (value) => runWrite(() => (installation.sequenceState = value)),
    saveConfigurations: (configurations) =>
      submitEdit({ kind: 'saveConfigurations', configurations }),
    updateDevices: (devices) => submitEdit({ kind: 'updateDevices', devices }),
    confirmReset: (deviceIds) => submitEdit({ kind: 'confirmDeviceReset', deviceIds }),
    reportScheduleSync: (report) => submitEdit({ kind: 'reportScheduleSync', report }),
    createId: randomUUID,
    allocateUnicastAddress(elementCount) {
      backend.nextUnicastAddress += elementCount;
      return Promise.resolve(backend.nextUnicastAddress - elementCount);
    },
    addDevice: ({ deviceKey, ...device }) =>
      runWrite(() => {
        const deviceKeys = { ...backend.keys.deviceKeys, [device.id]: deviceKey };
        backend.keys = { ...backend.keys, deviceKeys };
        backend.applyEdit({ kind: 'createDevice', device });
      }),
  };
}
