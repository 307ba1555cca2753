import {
  applyControllerEdit,
  type ControllerEdit,
  type NetworkRecords,
  RecordsDraft,
} from '@eavelight/api';
import type { ControllerHost } from '@eavelight/controller';
import { Emitter } from '@eavelight/mesh';

import type { ServerSync } from './server/serverSync';
import type { GatewayState } from './state/stateSchema';
import type { StateStore } from './state/stateStore';

function applyEdits(records: NetworkRecords, edits: readonly ControllerEdit[]): NetworkRecords {
  const draft = new RecordsDraft(records);
  for (const edit of edits) applyControllerEdit(draft, edit);
  return draft.records;
}

function computeRecords({ replica, editQueue }: GatewayState): NetworkRecords | null {
  const edits = editQueue.map(({ edit }) => edit);
  return replica && applyEdits(replica.records, edits);
}

/** Gives the controller the server's records with the queued edits applied. */
export function createGatewayHost(store: StateStore, sync: ServerSync): ControllerHost {
  const changes = new Emitter<void>();
  let records = computeRecords(store.state);

  sync.subscribeToReachability(() => changes.emit());
  store.subscribe((change) => {
    if (change.kind === 'setSequenceState' || change.kind === 'updateStatus') return;
    records =
      change.kind === 'enqueueEdit' && records
        ? applyEdits(records, [change.edit])
        : computeRecords(store.state);
    changes.emit();
  });

  async function submitEdit(edit: ControllerEdit): Promise<void> {
    await store.commitChange({ kind: 'enqueueEdit', edit });
    sync.scheduleUpload();
  }

  return {
    getRecords() {
      if (!records) throw new Error('getRecords was called before the first pull.');
      return records;
    },
    // All the pages of a pull are committed together.
    areRecordsComplete: () => true,
    getKeys: () => store.state.replica?.keys ?? null,
    getLease: () => store.state.lease,
    isOnline: () => sync.isOnline,
    subscribe: changes.subscribe,
    async pullChanges() {
      if (!(await sync.synchronize())) throw new Error('The pull failed.');
    },
    requestLease: (request) => sync.requestLease(request),
    loadSequenceState: () => Promise.resolve(store.state.sequenceState),
    saveSequenceState: (sequenceState) =>
      store.commitChange({ kind: 'setSequenceState', sequenceState }),
    saveConfigurations: (configurations) =>
      submitEdit({ kind: 'saveConfigurations', configurations }),
    updateDevices: (devices) => submitEdit({ kind: 'updateDevices', devices }),
    confirmReset: (deviceIds) => submitEdit({ kind: 'confirmDeviceReset', deviceIds }),
    reportScheduleSync: (report) => submitEdit({ kind: 'reportScheduleSync', report }),
  };
}
