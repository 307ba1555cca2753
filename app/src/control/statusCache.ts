import { type DeviceHealth, networkStatusSchema } from '@eavelight/api';
import type { StatusStore, StatusUpload } from '@eavelight/controller';
import { startOfHour } from 'date-fns/startOfHour';
import { debounce, groupBy, throttle } from 'es-toolkit';
import { z } from 'zod';

import type { NetworkSync } from '../sync';
import { parseValue, serializeValue } from '../sync/storage/storedValue';

const LIGHT_STATE_SAVE_DELAY_MS = 300;
const HEALTH_SAVE_INTERVAL_MS = 10_000;
const MAX_EXACT_HEALTH_COUNT = 500;

const deviceIdsSchema = z.array(z.string());
const { lightStates: lightStatesSchema, health: healthSchema } = networkStatusSchema.shape;

export interface StatusCache {
  /** Saves the unsaved changes now. */
  flush: () => Promise<void>;
  stop: () => void;
}

/** Rounds `observedAt` down to the hour, so that a large network needs few entries. */
function compactHealth(health: readonly DeviceHealth[]): DeviceHealth[] {
  const roundedEntries = health.map((entry) => ({
    ...entry,
    observedAt: startOfHour(entry.observedAt).toISOString(),
  }));
  return Object.values(
    groupBy(roundedEntries, ({ state, observedAt }) => state + observedAt),
  ).flatMap((entries) =>
    entries
      .slice(0, 1)
      .map((entry) => ({ ...entry, deviceIds: entries.flatMap(({ deviceIds }) => deviceIds) })),
  );
}

/** Restores light state, health and their pending uploads from the last run, and keeps them saved. */
export function startStatusCache(
  network: NetworkSync,
  status: StatusStore,
  upload: StatusUpload,
  onError: (error: unknown) => void,
): StatusCache {
  const storage = network.localStorage;
  const getDeviceIds = (): string[] => Object.keys(network.store.getState().records?.devices ?? {});

  async function loadStatus(): Promise<void> {
    const lightStates = parseValue(await storage.getItem('lightStates'), lightStatesSchema) ?? [];
    status.mergeStatus({ lightStates, health: [] });
    const health = parseValue(await storage.getItem('health'), healthSchema) ?? [];
    status.mergeStatus({ lightStates: [], health });
    upload.enqueueDevices(
      parseValue(await storage.getItem('pendingStatus'), deviceIdsSchema) ?? [],
    );
  }

  // Saving waits for the load, which it would otherwise overwrite.
  let storageAccess = loadStatus().catch(onError);

  function saveValue(key: string, getValue: () => unknown): void {
    storageAccess = storageAccess
      .then(() => storage.setItem(key, serializeValue(getValue())))
      .catch(onError);
  }

  const saveLightStates = debounce(() => {
    saveValue('pendingStatus', upload.getPendingDeviceIds);
    saveValue('lightStates', () => status.getStatus(getDeviceIds(), []).lightStates);
  }, LIGHT_STATE_SAVE_DELAY_MS);
  const saveHealth = throttle(
    () => {
      saveValue('health', () => {
        const { health } = status.getStatus([], getDeviceIds());
        return health.length > MAX_EXACT_HEALTH_COUNT ? compactHealth(health) : health;
      });
      saveValue('pendingStatus', upload.getPendingDeviceIds);
    },
    HEALTH_SAVE_INTERVAL_MS,
    { edges: ['trailing'] },
  );
  const unsubscribe = status.subscribe(({ kind }) =>
    kind === 'health' ? saveHealth() : saveLightStates(),
  );

  return {
    flush() {
      saveLightStates.flush();
      saveHealth.flush();
      return storageAccess;
    },
    stop() {
      unsubscribe();
      saveLightStates.cancel();
      saveHealth.cancel();
    },
  };
}
