import { hasCurrentKeys } from '@eavelight/core';

import { createKeyGeneration } from '../factories';
import type { HostedNetwork } from './hostedNetwork';

export function startKeyRefresh(hosted: HostedNetwork): void {
  const { keyGeneration, keyRefresh } = hosted.records.network;
  if (keyRefresh) {
    return hosted.updateNetwork({ keyRefresh: { ...keyRefresh, isAnotherQueued: true } });
  }
  const startedAt = new Date().toISOString();
  hosted.keys.generations.push(createKeyGeneration(keyGeneration + 1));
  hosted.updateNetwork({
    keyGeneration: keyGeneration + 1,
    keyRefresh: { phase: 1, startedAt, skippedDeviceIds: [], isAnotherQueued: false },
  });
  hosted.incrementKeyVersion();
  advanceKeyRefresh(hosted);
}

/** Passes each phase that every device has acknowledged, unless it is skipped or being removed. */
export function advanceKeyRefresh(hosted: HostedNetwork): void {
  const { configurations, devices, network } = hosted.records;
  const { keyRefresh } = network;
  if (!keyRefresh) return;
  const isPhaseComplete = Object.values(configurations)
    .filter(({ id }) => !keyRefresh.skippedDeviceIds.includes(id) && !devices[id]?.isRemovalPending)
    // After phase 1, a device with old keys was commissioned offline and is updated later.
    .filter(
      ({ keyGeneration }) => keyRefresh.phase === 1 || keyGeneration === network.keyGeneration,
    )
    .every((configuration) => hasCurrentKeys(network, configuration));
  if (!isPhaseComplete) return;
  if (keyRefresh.phase === 3) {
    hosted.updateNetwork({ keyRefresh: null });
    if (keyRefresh.isAnotherQueued) startKeyRefresh(hosted);
  } else {
    hosted.updateNetwork({ keyRefresh: { ...keyRefresh, phase: keyRefresh.phase === 1 ? 2 : 3 } });
    advanceKeyRefresh(hosted);
  }
}
