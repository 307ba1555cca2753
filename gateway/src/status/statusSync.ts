import type { ApiClient } from '@eavelight/api';
import { startStatusUpload, type StatusStore } from '@eavelight/controller';
import { throttle } from 'es-toolkit';

import type { StateStore } from '../state/stateStore';

const LIGHT_STATE_SAVE_INTERVAL_MS = 2_000;
/** Health changes continuously on a large site, and polling restores it. */
const HEALTH_SAVE_INTERVAL_MS = 60_000;

interface StatusSyncOptions {
  api: ApiClient;
  status: StatusStore;
  store: StateStore;
  onError: (error: unknown) => void;
}

/** Restores light state and health, then saves and uploads their changes. Returns the stop function. */
export function startStatusSync({ api, status, store, onError }: StatusSyncOptions): () => void {
  const { pairing, replica, status: savedStatus, isStatusUploaded } = store.state;
  const unsavedIds = { lightState: new Set<string>(), health: new Set<string>() };
  const upload = startStatusUpload(status, (body) => api.reportStatus(pairing.networkId, body));
  status.mergeStatus(savedStatus);
  if (!isStatusUploaded) upload.enqueueDevices(Object.keys(replica?.records.devices ?? {}));

  function saveStatus(): void {
    const changedStatus = status.getStatus(unsavedIds.lightState, unsavedIds.health);
    unsavedIds.lightState.clear();
    unsavedIds.health.clear();
    store
      .commitChange({
        kind: 'updateStatus',
        status: changedStatus,
        isStatusUploaded: upload.getPendingDeviceIds().length === 0,
      })
      .catch(onError);
  }

  const throttledSaves = {
    lightState: throttle(saveStatus, LIGHT_STATE_SAVE_INTERVAL_MS, { edges: ['trailing'] }),
    health: throttle(saveStatus, HEALTH_SAVE_INTERVAL_MS, { edges: ['trailing'] }),
  };
  const unsubscribe = status.subscribe(({ kind, deviceIds }) => {
    for (const deviceId of deviceIds) unsavedIds[kind].add(deviceId);
    throttledSaves[kind]();
  });

  return () => {
    unsubscribe();
    upload.stop();
    for (const throttledSave of Object.values(throttledSaves)) throttledSave.cancel();
    saveStatus();
  };
}
