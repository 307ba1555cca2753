import type { DeviceConfiguration, Group, Network, NetworkRecords } from '@eavelight/api';

import { memoizeByIdentity } from './memoize';
import { getDeviceGroups, type Membership } from './targets';

export const ALL_LIGHTS_ADDRESS = 0xc000;
const PARTIAL_SUBSCRIPTION_PREFIX = 'partial:';

/** `waiting` until the reconciler has applied the device's setup, groups or removal. */
export type DeviceSyncStatus = 'applied' | 'waiting' | 'subscriptionListFull';

type SubscriptionRecords = Pick<NetworkRecords, 'configurations' | 'devices' | 'groups'>;

const getMembershipAddresses = memoizeByIdentity((membership: Membership) => {
  const addresses = membership.map((group) => group.meshGroupAddress);
  return { fan: addresses, light: [...addresses, ALL_LIGHTS_ADDRESS] };
});

/** The addresses to subscribe, most important first: groups, zones, then all lights (not fans). */
export function getExpectedGroupAddresses(
  records: Pick<NetworkRecords, 'devices' | 'groups'>,
  deviceId: string,
): readonly number[] {
  const addresses = getMembershipAddresses(getDeviceGroups(records, deviceId));
  return records.devices[deviceId]?.kind === 'fan' ? addresses.fan : addresses.light;
}

/** The `completedSteps` entry for an address that only some of a device's models may hold. */
export function getPartialSubscriptionKey(address: number): string {
  return `${PARTIAL_SUBSCRIPTION_PREFIX}${address}`;
}

/** The addresses that a device should not have, and that some of its models may still hold. */
export function getObsoleteGroupAddresses(
  { groupAddresses, completedSteps }: DeviceConfiguration,
  expectedAddresses: readonly number[],
): number[] {
  const partialAddresses = completedSteps
    .filter((key) => key.startsWith(PARTIAL_SUBSCRIPTION_PREFIX))
    .map((key) => Number(key.slice(PARTIAL_SUBSCRIPTION_PREFIX.length)));
  return groupAddresses
    .concat(partialAddresses)
    .filter((address) => !expectedAddresses.includes(address));
}

/** The groups and zones that did not fit in the device's subscription list. */
export function getRejectedGroups(records: SubscriptionRecords, deviceId: string): Group[] {
  const rejectedAddresses = records.configurations[deviceId]?.rejectedGroupAddresses ?? [];
  if (rejectedAddresses.length === 0) return [];
  return getDeviceGroups(records, deviceId).filter((group) =>
    rejectedAddresses.includes(group.meshGroupAddress),
  );
}

export function getDeviceSyncStatus(
  records: SubscriptionRecords,
  deviceId: string,
): DeviceSyncStatus {
  const configuration = records.configurations[deviceId];
  if (!configuration?.isSetUp || records.devices[deviceId]?.isRemovalPending) return 'waiting';
  const { groupAddresses, rejectedGroupAddresses } = configuration;
  const expectedAddresses = getExpectedGroupAddresses(records, deviceId);
  const isApplied =
    getObsoleteGroupAddresses(configuration, expectedAddresses).length === 0 &&
    expectedAddresses.every(
      (address) => groupAddresses.includes(address) || rejectedGroupAddresses.includes(address),
    );
  if (!isApplied) return 'waiting';
  return getRejectedGroups(records, deviceId).length > 0 ? 'subscriptionListFull' : 'applied';
}

/** Whether a device has completed the network's current Key Refresh phase, or the last refresh. */
export function hasCurrentKeys(
  network: Pick<Network, 'keyGeneration' | 'keyRefresh'>,
  { keyGeneration, keyPhase }: Pick<DeviceConfiguration, 'keyGeneration' | 'keyPhase'>,
): boolean {
  if (keyGeneration !== network.keyGeneration) return keyGeneration > network.keyGeneration;
  const completedPhase = keyPhase === 0 ? 3 : keyPhase;
  return completedPhase >= (network.keyRefresh?.phase ?? 3);
}
