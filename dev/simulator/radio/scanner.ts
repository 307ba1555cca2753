import {
  type Advertisement,
  computeNodeIdentityHash,
  encodeAdvertisement,
  hexToBytes,
  type MeshAdvertisement,
  type NetworkKey,
} from '@eavelight/mesh';

import { type Environment, LATENCY_MS } from '../environment/environment';
import type { SimulatedNode } from '../node/simulatedNode';

const ADVERTISING_INTERVAL_MS = 1_000;
/** A real timer can fire slightly before `performance.now` has advanced by its delay. */
const TIMER_TOLERANCE_MS = 2;
/** A phone hears only the nearest nodes of a large network. */
const MAX_PROXIES_PER_NETWORK = 16;

export function isAdvertising(node: SimulatedNode): boolean {
  if (node.links.length >= node.settings.maxConnectionCount) return false;
  return node.isConnectable && !node.links.some((link) => link.service === 'provisioning');
}

function getMeshAdvertisement(node: SimulatedNode, now: number): MeshAdvertisement {
  if (!node.stack)
    return { type: 'unprovisioned', deviceUuid: hexToBytes(node.id), oobInformation: 0 };
  const { transmitKey } = node.stack.subnet;
  if (now >= node.nodeIdentityEndsAt)
    return { type: 'networkId', networkId: transmitKey.networkId };
  const random = node.environment.random.getBytes(8);
  const hash = computeNodeIdentityHash(transmitKey, random, node.stack.configuration.address);
  return { type: 'nodeIdentity', hash, random };
}

function listAdvertisements(environment: Environment): Advertisement[] {
  const now = performance.now();
  const discoveryMs = environment.hasLatency ? LATENCY_MS.discovery - TIMER_TOLERANCE_MS : 0;
  const nodes = [...environment.nodes.values()]
    .filter((node) => isAdvertising(node) && now - node.advertisingStartedAt >= discoveryMs)
    .sort((first, second) => second.settings.rssi - first.settings.rssi);
  const proxyCounts = new Map<NetworkKey, number>();
  const advertisements: Advertisement[] = [];
  for (const node of nodes) {
    if (node.stack && now >= node.nodeIdentityEndsAt) {
      const { transmitKey } = node.stack.subnet;
      const proxyCount = proxyCounts.get(transmitKey) ?? 0;
      if (proxyCount === MAX_PROXIES_PER_NETWORK) continue;
      proxyCounts.set(transmitKey, proxyCount + 1);
    }
    advertisements.push({
      peripheralId: node.id,
      localName: node.settings.name,
      rssi: node.settings.rssi,
      ...encodeAdvertisement(getMeshAdvertisement(node, now)),
    });
  }
  return advertisements;
}

/** Reports every advertiser periodically and after each change. Returns the stop function. */
export function startScanner(
  environment: Environment,
  onAdvertisement: (advertisement: Advertisement) => void,
): () => void {
  let isActive = true;
  const reportAdvertisements = (): void => {
    for (const advertisement of listAdvertisements(environment)) {
      if (isActive) onAdvertisement(advertisement);
    }
  };
  const scheduleReport = (): void =>
    environment.runAfterLatency(LATENCY_MS.discovery, reportAdvertisements);
  const timer = setInterval(reportAdvertisements, ADVERTISING_INTERVAL_MS);
  const unsubscribe = environment.advertisingChanges.subscribe(scheduleReport);
  scheduleReport();
  return () => {
    isActive = false;
    clearInterval(timer);
    unsubscribe();
  };
}
