import type { Network } from '@eavelight/api';
import { advertisesGeneration, type Scanner } from '@eavelight/controller';
import { delay, isMeshError } from '@eavelight/mesh';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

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
  engine: SyncEngine;
  scanner: Scanner;
  networkId: string;
  signal: AbortSignal;
  onRange: (isInRange: boolean) => void;
}

async function monitorRange({
  engine,
  scanner,
  networkId,
  signal,
  onRange,
}: RangeMonitorOptions): Promise<void> {
  const generations = await engine.loadKeyGenerations(networkId);
  while (generations.length > 0) {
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
  const shouldScan = !isOpen && deviceCount > 0 && isBluetoothReady && isFocused && isForeground;

  useEffect(() => {
    if (!shouldScan) return undefined;
    const abortController = new AbortController();
    const { signal } = abortController;
    monitorRange({ engine, scanner, networkId, signal, onRange: setIsInRange }).catch(
      (error: unknown) => {
        if (!isMeshError(error, 'aborted')) console.error(error);
      },
    );
    return () => abortController.abort();
  }, [engine, scanner, networkId, shouldScan]);

  return isOpen
    ? openNetworkPath
    : getControlPath(isBluetoothReady && isInRange, gateway, isOnline);
}
