import { waitWithTimeout, waitUntil } from '@eavelight/controller';
import { rejectOnAbort, throwIfAborted } from '@eavelight/mesh';

import type { PlatformServices } from '../services';
import { acquireSyncEngine, type NetworkSync, type SyncEngine } from '../sync';
import { acquireNetworkControl } from './acquireNetworkControl';
import { getRelayUnavailableReason } from './controlPath';
import { getScanner } from './sharedScanner';

/** Both platforms end a background task after a few minutes. */
const TASK_TIMEOUT_MS = 150_000;
/** Scanning is slower in the background. */
const CONNECTION_TIMEOUT_MS = 15_000;
/** Core Bluetooth reports `unknown` at first in a process that has just started. */
const BLUETOOTH_STATE_TIMEOUT_MS = 5_000;

interface TaskLimits {
  /** A `performance.now()` time. */
  deadline: number;
  signal?: AbortSignal;
}

async function reconcileNetwork(
  services: PlatformServices,
  engine: SyncEngine,
  network: NetworkSync,
  { deadline, signal }: TaskLimits,
): Promise<void> {
  await network.waitUntilLoaded();
  await network.pull();
  const { records } = network.store.getState();
  if (!records || (Object.keys(records.schedules).length === 0 && !records.network.keyRefresh))
    return;

  const { control, release } = await acquireNetworkControl(services, engine, network);
  const releaseRadio = control.acquireRadio();
  try {
    const { controller } = control;
    if (await controller.waitForConnection({ timeoutMs: CONNECTION_TIMEOUT_MS, signal })) {
      await waitWithTimeout(
        rejectOnAbort(controller.reconcile(), signal),
        deadline - performance.now(),
      );
    }
  } finally {
    await releaseRadio().finally(release);
  }
  throwIfAborted(signal);
  await network.pull();
}

/**
 * Uploads queued edits, then syncs schedules, clocks and keys wherever no gateway does. When `signal`
 * aborts, it releases the radio and rejects.
 */
export async function runBackgroundSync(
  services: PlatformServices,
  signal?: AbortSignal,
): Promise<void> {
  const deadline = performance.now() + TASK_TIMEOUT_MS;
  const scanner = getScanner(services.bleCentral);
  const { engine, release } = acquireSyncEngine(services);
  try {
    await engine.start();
    await Promise.all([engine.synchronize(), scanner.refreshState()]);
    const { getState, subscribe } = scanner.bluetoothState;
    await waitUntil(subscribe, () => getState() !== 'unknown', {
      timeoutMs: BLUETOOTH_STATE_TIMEOUT_MS,
      signal,
    });
    const { networks, isOnline } = engine.store.getState();
    for (const { id, deviceCount, gateway } of networks) {
      if (getState() !== 'ready' || performance.now() > deadline) return;
      if (deviceCount === 0 || !getRelayUnavailableReason(gateway, isOnline)) continue;
      const network = engine.openNetwork(id);
      await reconcileNetwork(services, engine, network, { deadline, signal }).finally(() =>
        engine.closeNetwork(network),
      );
    }
  } finally {
    await release();
  }
}
