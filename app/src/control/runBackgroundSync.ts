import { waitAtMost } from '@eavelight/controller';

import type { PlatformServices } from '../services';
import { acquireSyncEngine, type NetworkSync, type SyncEngine } from '../sync';
import { acquireNetworkControl } from './acquireNetworkControl';
import { getRelayObstacle } from './controlPath';
import { getScanner } from './sharedScanner';

/** Both platforms end a background task after a few minutes. */
const TASK_TIMEOUT_MS = 150_000;
/** Scanning is slower in the background. */
const CONNECTION_TIMEOUT_MS = 15_000;

async function reconcileNetwork(
  services: PlatformServices,
  engine: SyncEngine,
  network: NetworkSync,
  deadline: number,
): Promise<void> {
  await network.waitUntilLoaded();
  await network.pull();
  const { records } = network.store.getState();
  if (!records || (Object.keys(records.schedules).length === 0 && !records.network.keyRefresh))
    return;

  const { control, release } = await acquireNetworkControl(services, engine, network);
  const releaseRadio = control.acquireRadio();
  if (await control.controller.waitForConnection({ timeoutMs: CONNECTION_TIMEOUT_MS })) {
    await waitAtMost(control.controller.reconcile(), deadline - performance.now());
  }
  await releaseRadio();
  await release();
  await network.pull();
}

/** Uploads queued edits, then syncs schedules, clocks and keys wherever no gateway does. */
export async function runBackgroundSync(services: PlatformServices): Promise<void> {
  const deadline = performance.now() + TASK_TIMEOUT_MS;
  const scanner = getScanner(services.bleCentral);
  const { engine, release } = acquireSyncEngine(services);
  try {
    await engine.start();
    await Promise.all([engine.synchronize(), scanner.refreshState()]);
    const { networks, isOnline } = engine.store.getState();
    for (const { id, deviceCount, gateway } of networks) {
      if (scanner.bluetoothState.getState() !== 'ready' || performance.now() > deadline) return;
      if (deviceCount === 0 || !getRelayObstacle(gateway, isOnline)) continue;
      const network = engine.openNetwork(id);
      await reconcileNetwork(services, engine, network, deadline).finally(() =>
        engine.closeNetwork(network),
      );
    }
  } finally {
    await release();
  }
}
