import { ApiError, type KeyGeneration, type Network } from '@eavelight/api';
import { advertisesGeneration, type Scanner } from '@eavelight/controller';
import { delay, isMeshError } from '@eavelight/mesh';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../services';
import { type SyncEngine, useSyncEngine, useSyncState } from '../sync';
import { useBluetooth, useControlPath } from './connectionHooks';
import { type ControlPath, getControlPath } from './controlPath';
import { useNetworkControl } from './ControlProvider';
import { getScanner } from './sharedScanner';
import { useIsForeground } from './useIsForeground';

const SCAN_TIMEOUT_MS = 5_000;
const SCAN_INTERVAL_MS = 15_000;

interface RangeMonitorOptions {
  scanner: Scanner;
  generations: readonly KeyGeneration[];
  signal: AbortSignal;
  onRange: (isInRange: boolean) => void;
}

/** A network that was never opened has no stored keys, so they are fetched and kept in memory. */
function createKeyLoader(engine: SyncEngine, networkId: string): () => Promise<KeyGeneration[]> {
  let fetchedGenerations: KeyGeneration[] | undefined;
  return async () => {
    const storedGenerations = await engine.loadKeyGenerations(networkId);
    if (storedGenerations.length > 0) return storedGenerations;
    fetchedGenerations ??= (await engine.api.getKeys(networkId)).generations;
    return fetchedGenerations;
  };
}

async function monitorRange({
  scanner,
  generations,
  signal,
  onRange,
}: RangeMonitorOptions): Promise<void> {
  while (!signal.aborted) {
    const result = await scanner.findResult(
      ({ content }) => advertisesGeneration(content, generations),
      {
        timeoutMs: SCAN_TIMEOUT_MS,
        signal,
      },
    );
    if (!signal.aborted) onRange(result !== null);
    await delay(SCAN_INTERVAL_MS, signal);
  }
}

/** The control path of any listed network. For a closed one, it scans while the screen is visible. */
export function useNetworkPath({ id: networkId, deviceCount, gateway }: Network): ControlPath {
  const scanner = getScanner(useServices().bleCentral);
  const engine = useSyncEngine();
  const isOnline = useSyncState((state) => state.isOnline);
  const isOpen = useNetworkControl()?.network.networkId === networkId;
  const openNetworkPath = useControlPath();
  const isBluetoothReady = useBluetooth().state === 'ready';
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isInRange, setIsInRange] = useState(false);
  const loadKeys = useMemo(() => createKeyLoader(engine, networkId), [engine, networkId]);
  const shouldScan = !isOpen && deviceCount > 0 && isBluetoothReady && isFocused && isForeground;

  useEffect(() => {
    if (!shouldScan) return undefined;
    const abortController = new AbortController();
    const { signal } = abortController;
    loadKeys()
      .then((generations) => monitorRange({ scanner, generations, signal, onRange: setIsInRange }))
      .catch((error: unknown) => {
        // After a failed request, a change of `isOnline` starts the next attempt.
        if (!isMeshError(error, 'aborted') && !(error instanceof ApiError)) console.error(error);
      });
    return () => {
      abortController.abort();
      scanner.stopIdleScan();
    };
  }, [loadKeys, scanner, shouldScan, isOnline]);

  return isOpen
    ? openNetworkPath
    : getControlPath(isBluetoothReady && isInRange, gateway, isOnline);
}
