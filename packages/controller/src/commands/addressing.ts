import type { CommandTarget, Device, NetworkRecords } from '@eavelight/api';
import {
  ALL_LIGHTS_ADDRESS,
  createConfigurationMapper,
  getExpectedGroupAddresses,
  getGroupDevices,
  getObsoleteGroupAddresses,
  getTargetDevices,
  groupByMembership,
  memoizeByIdentities,
  memoizeByIdentity,
} from '@eavelight/core';

/** Beyond this, devices that await a subscription get only their group's message. */
const MAX_UNICAST_FALLBACK_COUNT = 50;
/** Beyond this, avoiding a group's former member, which may be offline for good, is too slow. */
const MAX_EXACT_DEVICE_COUNT = 8;

/** Commands treat every device that is not a fan as a light. */
export type ControlledKind = 'light' | 'fan';

type DevicePredicate = (device: Device) => boolean;

interface FormerMember {
  device: Device;
  /** The subscriptions that it should no longer have. */
  addresses: number[];
}

interface MulticastCandidate {
  address: number;
  members: readonly Device[];
}

export const isFan: DevicePredicate = (device) => device.kind === 'fan';
export const isLight: DevicePredicate = (device) => !isFan(device);

export const getDevicesByAddress = memoizeByIdentity(
  (devices: NetworkRecords['devices']) =>
    new Map(Object.values(devices).map((device) => [device.meshAddress, device])),
);

const getTargetsByGroupAddress = memoizeByIdentity(
  (groups: NetworkRecords['groups']) =>
    new Map<number, CommandTarget>(
      Object.values(groups).map(({ id, meshGroupAddress }) => [
        meshGroupAddress,
        { kind: 'group', id },
      ]),
    ),
);

/**
 * Memoized, for a `predicate` that is a constant. If all match, the result is `devices` itself, so
 * values that are cached for either serve both.
 */
export const filterDevices = memoizeByIdentities(
  (devices: readonly Device[], predicate: DevicePredicate): readonly Device[] => {
    const matches = devices.filter(predicate);
    return matches.length === devices.length ? devices : matches;
  },
);

export function splitByKind(devices: readonly Device[]): Record<ControlledKind, readonly Device[]> {
  const fans = filterDevices(devices, isFan);
  return { light: fans.length === 0 ? devices : filterDevices(devices, isLight), fan: fans };
}

/** The devices that a message to `address` is meant for. */
export function getAddressedDevices(records: NetworkRecords, address: number): readonly Device[] {
  if (address === ALL_LIGHTS_ADDRESS) {
    return splitByKind(getTargetDevices(records, { kind: 'network' })).light;
  }
  const target = getTargetsByGroupAddress(records.groups).get(address);
  if (target) return getTargetDevices(records, target);
  const device = getDevicesByAddress(records.devices).get(address);
  return device ? [device] : [];
}

const getFormerMemberMapper = memoizeByIdentities(
  (devices: NetworkRecords['devices'], groups: NetworkRecords['groups']) =>
    createConfigurationMapper(Object.values(devices), (device, configuration) => {
      const expectedAddresses = getExpectedGroupAddresses({ devices, groups }, device.id);
      const addresses =
        configuration && getObsoleteGroupAddresses(configuration, expectedAddresses);
      return addresses?.length ? { device, addresses } : null;
    }),
);

const indexFormerMembers = memoizeByIdentity((members: readonly (FormerMember | null)[]) => {
  const devicesByAddress = new Map<number, Device[]>();
  for (const { device, addresses } of members.filter((member) => member !== null)) {
    for (const address of addresses) {
      const devices = devicesByAddress.get(address) ?? [];
      devices.push(device);
      devicesByAddress.set(address, devices);
    }
  }
  return devicesByAddress;
});

/** By group address, the devices that have left the group and may still subscribe to it. */
export function getFormerMembers({
  configurations,
  devices,
  groups,
}: NetworkRecords): ReadonlyMap<number, readonly Device[]> {
  return indexFormerMembers(getFormerMemberMapper(devices, groups)(configurations));
}

/** Addresses whose affected members are all in `devices`: largest first, groups before zones. */
function getCandidates(
  records: NetworkRecords,
  devices: readonly Device[],
  isAffected: DevicePredicate,
): MulticastCandidate[] {
  const deviceIds = new Set(devices.map(({ id }) => id));
  const groups = [...new Set([...groupByMembership(records, devices).keys()].flat())];
  groups.sort((first, second) => Number(first.kind === 'zone') - Number(second.kind === 'zone'));
  return [
    ...groups.map(({ id, meshGroupAddress }) => ({
      address: meshGroupAddress,
      members: getGroupDevices(records, id),
    })),
    { address: ALL_LIGHTS_ADDRESS, members: getAddressedDevices(records, ALL_LIGHTS_ADDRESS) },
  ]
    .map(({ address, members }, index) => ({
      address,
      members: filterDevices(members, isAffected),
      index,
    }))
    .filter(({ members }) => members === devices || members.every(({ id }) => deviceIds.has(id)))
    .sort(
      (first, second) => second.members.length - first.members.length || first.index - second.index,
    );
}

function computeAddresses(
  records: NetworkRecords,
  devices: readonly Device[],
  isAffected: DevicePredicate,
): number[] {
  const candidates = getCandidates(records, devices, isAffected).filter(
    ({ address }) =>
      devices.length > MAX_EXACT_DEVICE_COUNT ||
      !getFormerMembers(records)
        .get(address)
        ?.some((device) => isAffected(device) && !devices.includes(device)),
  );
  const remainingDevices = new Map(devices.map((device) => [device.id, device]));
  const addresses = new Set<number>();

  function selectCandidates(isReached: (deviceId: string, address: number) => boolean): void {
    for (const { address, members } of candidates) {
      if (remainingDevices.size === 0) return;
      for (const { id } of members) {
        if (!remainingDevices.has(id) || !isReached(id, address)) continue;
        remainingDevices.delete(id);
        addresses.add(address);
      }
    }
  }

  const { configurations } = records;
  selectCandidates((id, address) => configurations[id]?.groupAddresses.includes(address) ?? false);
  if (remainingDevices.size > MAX_UNICAST_FALLBACK_COUNT) {
    selectCandidates(
      (id, address) => !configurations[id]?.rejectedGroupAddresses.includes(address),
    );
  }
  for (const { id, meshAddress } of remainingDevices.values()) {
    if (configurations[id]?.isSetUp !== false) addresses.add(meshAddress);
  }
  return [...addresses];
}

/** A drag asks for the same devices with each of its values. */
const getLastResults = memoizeByIdentity(
  (_records: NetworkRecords) =>
    new WeakMap<DevicePredicate, { devices: readonly Device[]; addresses: number[] }>(),
);

/**
 * The fewest addresses that reach `devices` and no other device for which `isAffected` holds. A
 * device that lacks a subscription is reached through a smaller group, or else by unicast.
 */
export function getAddresses(
  records: NetworkRecords,
  devices: readonly Device[],
  isAffected: DevicePredicate,
): number[] {
  const lastResults = getLastResults(records);
  const last = lastResults.get(isAffected);
  const isRepeated =
    last?.devices.length === devices.length &&
    (last.devices === devices || devices.every((device, index) => device === last.devices[index]));
  const addresses = isRepeated ? last.addresses : computeAddresses(records, devices, isAffected);
  lastResults.set(isAffected, { devices, addresses });
  return addresses;
}
