import type { CommissioningRequest, CommissioningState } from '@eavelight/controller';
import { useEffect, useMemo } from 'react';

import { useNetworkControl } from './ControlProvider';
import { useIsForeground } from './useIsForeground';
import { useSnapshot } from './useSnapshot';

const INITIAL_STATE: CommissioningState = { discovered: [], jobs: [], isRunning: false };

export interface CommissioningActions {
  /** Resolves when the blinking ends, with false if the device could not be reached. */
  blink: (uuid: string) => Promise<boolean>;
  start: (requests: readonly CommissioningRequest[]) => void;
  retry: (uuid: string, setupCode?: string) => void;
  /** Cancels the devices that are not yet provisioned. */
  stop: () => void;
  /** Removes the finished jobs. */
  clear: () => void;
}

/** Scans for unprovisioned devices while mounted. Unmounting stops the batch. */
export function useCommissioning(): CommissioningState & CommissioningActions {
  const control = useNetworkControl();
  const commissioner = useMemo(
    () => control?.controller.createCommissioner(control.host),
    [control],
  );
  const isForeground = useIsForeground();
  const state = useSnapshot(
    commissioner?.store,
    () => commissioner?.store.getState() ?? INITIAL_STATE,
  );

  useEffect(
    () => (isForeground ? commissioner?.startDiscovery() : undefined),
    [commissioner, isForeground],
  );
  useEffect(() => commissioner?.stop, [commissioner]);

  const actions = useMemo<CommissioningActions>(
    () => ({
      blink: async (uuid) => (await commissioner?.blink(uuid)) ?? false,
      start: (requests) => void commissioner?.start(requests),
      retry: (uuid, setupCode) => void commissioner?.retry(uuid, setupCode),
      stop: () => commissioner?.stop(),
      clear: () => commissioner?.clear(),
    }),
    [commissioner],
  );
  return { ...state, ...actions };
}
