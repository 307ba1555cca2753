import type { ReconcilerProgress } from '@eavelight/controller';
import type { BluetoothState } from '@eavelight/mesh';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services';
import type { ControlPath } from './controlPath';
import { useNetworkControl } from './ControlProvider';
import { getScanner } from './sharedScanner';
import { useSnapshot } from './useSnapshot';

const NO_DEVICE_IDS: readonly string[] = [];

export interface Bluetooth {
  state: BluetoothState;
  /** The only call that shows the system's permission prompt. */
  requestPermission: () => Promise<void>;
}

export interface ReconcilerStatus {
  progress: ReconcilerProgress | null;
  failedDeviceIds: readonly string[];
  /** Attempts all outstanding work now, and resolves when the attempt ends. */
  retry: () => Promise<void>;
}

export function useControlPath(): ControlPath {
  const store = useNetworkControl()?.connection;
  return useSnapshot(store, () => store?.getState().path ?? 'none');
}

export function useIsConnecting(): boolean {
  const store = useNetworkControl()?.connection;
  return useSnapshot(store, () => store?.getState().isConnecting ?? true);
}

export function useBluetooth(): Bluetooth {
  const scanner = getScanner(useServices().bleCentral);
  const requestPermission = useCallback(() => scanner.requestPermission(), [scanner]);
  return { state: useStore(scanner.bluetoothState), requestPermission };
}

export function useReconciler(): ReconcilerStatus {
  const controller = useNetworkControl()?.controller;
  const store = controller?.store;
  return {
    progress: useSnapshot(store, () => store?.getState().progress ?? null),
    failedDeviceIds: useSnapshot(store, () => store?.getState().failedDeviceIds ?? NO_DEVICE_IDS),
    retry: useCallback(async () => controller?.reconcile(), [controller]),
  };
}
