import type {
  DeviceConfiguration,
  KeyGeneration,
  Network,
  NetworkKeys,
  NetworkRecords,
} from '@eavelight/api';
import { memoizeByIdentity } from '@eavelight/core';
import {
  deriveNetworkKey,
  equalBytes,
  hexToBytes,
  type KeySet,
  type MeshAdvertisement,
} from '@eavelight/mesh';

export const getKeySet = memoizeByIdentity(({ netKey, appKey }: KeyGeneration): KeySet => ({
  netKey: hexToBytes(netKey),
  appKey: hexToBytes(appKey),
}));

export function findGeneration(
  generations: readonly KeyGeneration[],
  { netKey }: KeySet,
): number | undefined {
  return generations.find((keys) => equalBytes(getKeySet(keys).netKey, netKey))?.generation;
}

const getNetworkId = memoizeByIdentity(
  (generation: KeyGeneration) => deriveNetworkKey(getKeySet(generation).netKey).networkId,
);

export function advertisesGeneration(
  advertisement: MeshAdvertisement,
  generations: readonly KeyGeneration[],
): boolean {
  return (
    advertisement.type === 'networkId' &&
    generations.some((generation) => equalBytes(getNetworkId(generation), advertisement.networkId))
  );
}

/** Until phase 2 of a Key Refresh, some nodes lack the new keys. */
function getTransmitGeneration({ keyGeneration, keyRefresh }: Network): number {
  return keyRefresh?.phase === 1 ? keyGeneration - 1 : keyGeneration;
}

/** The oldest generation that the network's relays still accept. */
export function getOldestRelayedGeneration({ keyGeneration, keyRefresh }: Network): number {
  return keyRefresh && keyRefresh.phase < 3 ? keyGeneration - 1 : keyGeneration;
}

function getDeviceTransmitGeneration({ keyGeneration, keyPhase }: DeviceConfiguration): number {
  return keyPhase === 1 ? keyGeneration - 1 : keyGeneration;
}

/** A late device missed a Key Refresh, so relays discard its messages. */
export function isLateDevice(network: Network, configuration: DeviceConfiguration): boolean {
  return getDeviceTransmitGeneration(configuration) < getOldestRelayedGeneration(network);
}

const getOldestDeviceGeneration = memoizeByIdentity(
  (configurations: NetworkRecords['configurations']) =>
    Object.values(configurations).reduce(
      (oldest, configuration) => Math.min(oldest, getDeviceTransmitGeneration(configuration)),
      Infinity,
    ),
);

export interface KeySelection {
  transmit: KeyGeneration;
  /** The generations under which a proxy reaches the whole network. */
  current: KeyGeneration[];
  /** Older generations that late devices hold or must pass through. */
  late: KeyGeneration[];
}

/** `keys` may be older or newer than `network`, because they are fetched separately. */
export function selectKeys(
  keys: NetworkKeys,
  { network, configurations }: Pick<NetworkRecords, 'network' | 'configurations'>,
): KeySelection | null {
  const newestFirst = [...keys.generations].sort((a, b) => b.generation - a.generation);
  const transmit = newestFirst.find(
    ({ generation }) => generation <= getTransmitGeneration(network),
  );
  if (!transmit) return null;
  const oldestCurrent = Math.min(transmit.generation, getOldestRelayedGeneration(network));
  return {
    transmit,
    current: newestFirst.filter(({ generation }) => generation >= oldestCurrent),
    late: newestFirst.filter(
      ({ generation }) =>
        generation < oldestCurrent && generation >= getOldestDeviceGeneration(configurations),
    ),
  };
}
