import type { DeviceSummary } from '../types';

const UNPROVISIONED_ID = 'unprovisioned';

/** Larger sections are drawn as a grid of dots instead of a house. */
export const MAX_HOUSE_DEVICE_COUNT = 60;

export interface Section {
  id: string;
  title: string;
  devices: DeviceSummary[];
}

function getTitle(id: string, devices: DeviceSummary[]): string {
  if (id === UNPROVISIONED_ID) return 'Waiting to be added';
  return devices.find((device) => device.networkName)?.networkName ?? `Network ${id.slice(0, 4)}`;
}

function getSortRank({ id, devices }: Section): number {
  if (devices.length > MAX_HOUSE_DEVICE_COUNT) return 2;
  return id === UNPROVISIONED_ID ? 1 : 0;
}

/** Returns the houses, then the unprovisioned devices, then the large sites. */
export function groupByNetwork(devices: Iterable<DeviceSummary>): Section[] {
  const groups = new Map<string, DeviceSummary[]>();
  for (const device of devices) {
    const id = device.networkId ?? UNPROVISIONED_ID;
    if (!groups.has(id)) groups.set(id, []);
    groups.get(id)?.push(device);
  }
  return [...groups]
    .map(([id, members]) => ({ id, title: getTitle(id, members), devices: members }))
    .sort((first, second) => getSortRank(first) - getSortRank(second));
}
