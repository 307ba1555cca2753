import { memoizeByIdentity } from '@eavelight/core';
import { SerialQueue } from '@eavelight/mesh';

import type { PlatformServices } from '../services';
import type { NetworkSync, SyncEngine } from '../sync';
import { NetworkControl } from './networkControl';

export interface NetworkControlReference {
  control: NetworkControl;
  release: () => Promise<void>;
}

interface SharedControl {
  control: NetworkControl | null;
  referenceCount: number;
  lifecycleQueue: SerialQueue;
}

const getSharedControl = memoizeByIdentity((_network: NetworkSync): SharedControl => ({
  control: null,
  referenceCount: 0,
  lifecycleQueue: new SerialQueue(),
}));

/**
 * The screens and the background task share one controller per network, because two would use the
 * same sequence numbers. The status of `network` must be `ready`.
 */
export function acquireNetworkControl(
  services: PlatformServices,
  engine: SyncEngine,
  network: NetworkSync,
): Promise<NetworkControlReference> {
  const shared = getSharedControl(network);

  async function releaseControl(): Promise<void> {
    if (--shared.referenceCount === 0) {
      await shared.control?.dispose();
      shared.control = null;
    }
    engine.closeNetwork(network);
  }

  // The records must stay loaded until the controller has stopped.
  network.open();
  return shared.lifecycleQueue.run(() => {
    shared.control ??= new NetworkControl(services, engine, network);
    shared.referenceCount++;
    return Promise.resolve({
      control: shared.control,
      release: () => shared.lifecycleQueue.run(releaseControl),
    });
  });
}
