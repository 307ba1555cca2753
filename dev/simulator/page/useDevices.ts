import { useEffect, useState } from 'react';

import type { DeviceChangePage, DeviceSummary } from '../types';
import { control } from './commands';

const FRAME_INTERVAL_MS = 50;
const RETRY_INTERVAL_MS = 1_000;
/** The pause after a request relative to its duration, so a large site cannot stall the radio. */
const IDLE_RATIO = 3;

type DevicesById = ReadonlyMap<string, DeviceSummary>;

function applyChanges(devices: DevicesById | null, page: DeviceChangePage): DevicesById | null {
  if (!page.isComplete && page.devices.length === 0) return devices;
  const nextDevices = new Map(page.isComplete ? null : devices);
  for (const device of page.devices) nextDevices.set(device.id, device);
  return nextDevices;
}

/** Follows every device while the page is visible. `devices` is null until the first response. */
export function useDevices(): { devices: DevicesById | null; isReachable: boolean } {
  const [devices, setDevices] = useState<DevicesById | null>(null);
  const [isReachable, setIsReachable] = useState(true);

  useEffect(() => {
    let isActive = true;
    let revision: number | null = null;

    async function pollChanges(): Promise<void> {
      const startedAt = performance.now();
      const page = await control.getDeviceChanges(revision).catch(() => null);
      if (!isActive) return;
      revision = page?.revision ?? null;
      setIsReachable(page !== null);
      if (page) setDevices((previousDevices) => applyChanges(previousDevices, page));
      const idleMs = Math.max(FRAME_INTERVAL_MS, (performance.now() - startedAt) * IDLE_RATIO);
      setTimeout(
        () => requestAnimationFrame(() => void pollChanges()),
        page ? idleMs : RETRY_INTERVAL_MS,
      );
    }

    void pollChanges();
    return () => {
      isActive = false;
    };
  }, []);

  return { devices, isReachable };
}
