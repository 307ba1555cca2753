import type { NetworkStatus } from '@eavelight/api';
import { SerialQueue } from '@eavelight/mesh';

import { getBackoffMs } from '../async';
import type { StatusStore } from './statusStore';

const BATCH_DELAYS_MS = { lightState: 100, health: 1_000 };
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface StatusUpload {
  /** Uploads the pending changes now. Never rejects: a failure is retried with backoff. */
  flush: () => Promise<void>;
  /** The devices with changes that have not uploaded, to persist across a restart. */
  getPendingDeviceIds: () => string[];
  /** Queues the state and health of these devices. */
  enqueueDevices: (deviceIds: readonly string[]) => void;
  stop: () => void;
}

/** Uploads the store's local changes in batches. */
export function startStatusUpload(
  status: StatusStore,
  uploadStatus: (status: NetworkStatus) => Promise<unknown>,
): StatusUpload {
  const pendingIds = { lightState: new Set<string>(), health: new Set<string>() };
  const uploadQueue = new SerialQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let uploadingIds: string[] = [];
  let dueTime = Infinity;
  let failureCount = 0;
  let isStopped = false;

  function enqueueIds(
    kind: keyof typeof pendingIds,
    ids: readonly string[],
    delayMs: number,
  ): void {
    for (const deviceId of ids) pendingIds[kind].add(deviceId);
    if (isStopped || ids.length === 0 || performance.now() + delayMs >= dueTime) return;
    clearTimeout(timer);
    dueTime = performance.now() + delayMs;
    timer = setTimeout(() => void flush(), delayMs);
  }

  async function uploadPending(): Promise<void> {
    clearTimeout(timer);
    dueTime = Infinity;
    const lightStateIds = [...pendingIds.lightState];
    const healthIds = [...pendingIds.health];
    uploadingIds = [...lightStateIds, ...healthIds];
    if (uploadingIds.length === 0) return;
    pendingIds.lightState.clear();
    pendingIds.health.clear();
    try {
      await uploadStatus(status.getStatus(lightStateIds, healthIds));
      failureCount = 0;
    } catch {
      const delayMs = getBackoffMs(++failureCount, INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
      enqueueIds('lightState', lightStateIds, delayMs);
      enqueueIds('health', healthIds, delayMs);
    }
    uploadingIds = [];
  }

  const flush = (): Promise<void> => uploadQueue.run(uploadPending);
  const unsubscribe = status.subscribe(({ kind, deviceIds, origin }) => {
    if (origin === 'local') enqueueIds(kind, deviceIds, BATCH_DELAYS_MS[kind]);
  });

  return {
    flush,
    getPendingDeviceIds: () => [
      ...new Set([...uploadingIds, ...pendingIds.lightState, ...pendingIds.health]),
    ],
    enqueueDevices(deviceIds) {
      enqueueIds('lightState', deviceIds, BATCH_DELAYS_MS.lightState);
      enqueueIds('health', deviceIds, BATCH_DELAYS_MS.health);
    },
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
