import type { CommandTarget, Device, NetworkRecords } from '@eavelight/api';
import {
  ALL_LIGHTS_ADDRESS,
  getDeviceGroups,
  getGroupDevices,
  getTargetDevices,
  memoizeByIdentity,
  getExpectedGroupAddresses,
} from '@eavelight/core';

/** Beyond this, devices that await a subscription get only their group's message. */
const MAX_UNICAST_FALLBACK_COUNT = 50;
/** Beyond this, avoiding a group's former member, which may be offline for good, is too slow. */
const MAX_EXACT_DEVICE_COUNT = 8;

/** Commands treat every device that is not a fan as a light. */
export type ControlledKind = 'light' | 'fan';

type DevicePredicate = (device: Device) => boolean;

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

/** Without fans, `light` is `devices` itself, so results that are cached for either serve both. */
export const splitByKind = memoizeByIdentity(
  (devices: readonly Device[]): Record<ControlledKind, readonly Device[]> => {
    const fans = devices.filter(isFan);
    return { light: fans.length === 0 ? devices : devices.filter(isLight), fan: fans };
  },
);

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

/** By group address, the devices that have left the group and still subscribe to it. */
export const getFormerMembers = memoizeByIdentity((records: NetworkRecords) => {
  const devicesByAddress = new Map<number, Device[]>();
  for (const device of Object.values(records.devices)) {
    const expectedAddresses = getExpectedGroupAddresses(records, device.id);
    for (const address of records.configurations[device.id]?.groupAddresses ?? []) {
      if (expectedAddresses.includes(address)) continue;
      const devices = devicesByAddress.get(address) ?? [];
      devices.push(device);
      devicesByAddress.set(address, devices);
    }
  }
  return devicesByAddress;
});

/** Addresses whose affected members are all in `devices`: largest first, groups before zones. */
function getCandidates(
  records: NetworkRecords,
  devices: readonly Device[],
  isAffected: DevicePredicate,
): MulticastCandidate[] {
  const deviceIds = new Set(devices.map(({ id }) => id));
  const groups = [...new Set(devices.flatMap(({ id }) => getDeviceGroups(records, id)))];
  groups.sort((first, second) => Number(first.kind === 'zone') - Number(second.kind === 'zone'));
  return [
    ...groups.map(({ id, meshGroupAddress }) => ({
      address: meshGroupAddress,
      members: getGroupDevices(records, id),
    })),
    { address: ALL_LIGHTS_ADDRESS, members: getAddressedDevices(records, ALL_LIGHTS_ADDRESS) },
  ]
    .filter(({ members }) => members.every((each) => deviceIds.has(each.id) || !isAffected(each)))
    .map(({ address, members }, index) => ({ address, members: members.filter(isAffected), index }))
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
    devices.every((device, index) => device === last.devices[index]);
  const addresses = isRepeated ? last.addresses : computeAddresses(records, devices, isAffected);
  lastResults.set(isAffected, { devices, addresses });
  return addresses;
}
