import type { Device, DeviceConfiguration, Network, NetworkRecords } from '@eavelight/api';
import { hasCurrentKeys } from '@eavelight/core';
import { meanBy } from 'es-toolkit';

const PHASE_COUNT = 3;

/**
 * `current`: has acknowledged the network's phase. `deferred`: the server does not wait for it, so
 * it gets the keys later over a direct connection.
 */
export type KeyStatus = 'unreachable' | 'waiting' | 'deferred' | 'current' | 'complete';

export interface DeviceKeyProgress {
  device: Device;
  status: KeyStatus;
  completedPhaseCount: number;
}

export interface KeyRefreshProgress {
  entries: DeviceKeyProgress[];
  /** From 0 to 1, over the devices that are not deferred. */
  fraction: number;
  unreachableDevices: Device[];
  deferredCount: number;
}

function countCompletedPhases(
  network: Network,
  { keyGeneration, keyPhase }: DeviceConfiguration,
): number {
  if (keyGeneration < network.keyGeneration) return 0;
  return keyPhase === 0 ? PHASE_COUNT : keyPhase;
}

/** Returns null when no Key Refresh is running and every device has the newest keys. */
export function getKeyRefreshProgress(
  {
    network,
    devices,
    configurations,
  }: Pick<NetworkRecords, 'network' | 'devices' | 'configurations'>,
  isUnreachable: (device: Device) => boolean,
): KeyRefreshProgress | null {
  const { keyRefresh } = network;
  const hasOldKeys = (configuration: DeviceConfiguration): boolean =>
    !hasCurrentKeys(network, configuration);
  if (
    !keyRefresh &&
    (network.keyGeneration === 0 || !Object.values(configurations).some(hasOldKeys))
  )
    return null;
  const skippedIds = new Set(keyRefresh?.skippedDeviceIds);

  function getStatus(device: Device, configuration: DeviceConfiguration): KeyStatus {
    const phaseCount = countCompletedPhases(network, configuration);
    if (phaseCount === PHASE_COUNT) return 'complete';
    if (hasCurrentKeys(network, configuration)) return 'current';
    const hasMissedKeys = phaseCount === 0 && keyRefresh?.phase !== 1;
    if (!keyRefresh || hasMissedKeys || skippedIds.has(device.id)) return 'deferred';
    return isUnreachable(device) ? 'unreachable' : 'waiting';
  }

  const entries = Object.values(devices).flatMap((device) => {
    const configuration = configurations[device.id];
    if (!configuration || device.isRemovalPending) return [];
    const completedPhaseCount = countCompletedPhases(network, configuration);
    return { device, completedPhaseCount, status: getStatus(device, configuration) };
  });
  const activeEntries = entries.filter(({ status }) => status !== 'deferred');
  const deferredCount = entries.length - activeEntries.length;
  if (!keyRefresh && deferredCount === 0) return null;

  return {
    entries,
    deferredCount,
    fraction:
      activeEntries.length === 0
        ? 0
        : meanBy(activeEntries, (entry) => entry.completedPhaseCount) / PHASE_COUNT,
    unreachableDevices: entries
      .filter(({ status }) => status === 'unreachable')
      .map(({ device }) => device),
  };
}
