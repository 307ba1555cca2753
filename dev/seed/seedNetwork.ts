import { randomBytes, randomUUID } from 'node:crypto';

import type {
  AddressKind,
  ApiClient,
  DeviceState,
  GroupCreate,
  LightStateChange,
} from '@eavelight/api';
import { createPreloadedScenes } from '@eavelight/core';
import { chunk } from 'es-toolkit';

import { type DeviceSpec, getDeviceComposition } from '../simulator';
import type { SimulatorControl } from '../simulator/client';
import { buildCommissionedDevice, type CommissionedDevice } from './commissionedDevice';
import { buildInitialState, convertToSimulatedLight } from './initialStates';

// Keeps each request well inside the client's timeout on a slow machine.
const DEVICES_PER_REQUEST = 1_000;
const GROUPS_PER_REQUEST = 250;

export const DENVER = { latitude: 39.7392, longitude: -104.9903, timezone: 'America/Denver' };

export interface DevicePlan extends Omit<DeviceSpec, 'provisioned' | 'isPowered' | 'light'> {
  name: string;
  /** A device in any state but `online`, the default, has no power. */
  state?: DeviceState;
}

export interface NetworkPlan {
  name: string;
  /** The default is true. */
  hasCoordinates?: boolean;
  /** The devices of each group, by group name. */
  groups: Record<string, DevicePlan[]>;
  /** The group names of each zone, by zone name. */
  zones?: Record<string, string[]>;
  /** The groups that start on, by group name. */
  initialStates?: Record<string, LightStateChange>;
}

export interface SeededGroup {
  id: string;
  deviceIds: string[];
  /** The simulator's IDs for `deviceIds`. */
  deviceUuids: string[];
}

export interface SeededNetwork {
  id: string;
  name: string;
  /** Finds a group or a zone by name. */
  getGroup: (name: string) => SeededGroup;
}

interface PlannedDevice extends CommissionedDevice {
  groupId: string;
  state: DeviceState;
}

function createAddressAllocator(
  api: ApiClient,
  networkId: string,
  request: { kind: AddressKind; controllerId: string },
): (addressCount: number) => Promise<number> {
  let block = { start: 0, end: 0 };
  return async (addressCount) => {
    if (block.start + addressCount > block.end)
      block = await api.leaseAddressBlock(networkId, request);
    block.start += addressCount;
    return block.start - addressCount;
  };
}

async function uploadDevices(
  api: ApiClient,
  networkId: string,
  devices: PlannedDevice[],
): Promise<void> {
  await api.createDevices(networkId, {
    devices: devices.map(({ device, deviceKey, groupId }) => {
      const { id, uuid, name, meshAddress, elementCount } = device;
      const keys = { deviceKey, keyGeneration: 0, keyPhase: 0 as const };
      return { id, uuid, name, meshAddress, elementCount, ...keys, groupIds: [groupId] };
    }),
  });
  await api.updateDevices(networkId, {
    devices: devices.map(({ device }) => ({
      id: device.id,
      kind: device.kind,
      capabilities: device.capabilities,
      firmware: device.firmware,
      compositionData: device.compositionData,
      replayListSize: device.replayListSize,
      pixelCount: device.pixelCount,
      scheduleSupport: device.scheduleSupport,
    })),
  });
  await api.saveConfigurations(networkId, {
    configurations: devices.map(({ configuration }) => configuration),
  });
  const health = [...new Set(devices.map(({ state }) => state))].map((state) => ({
    state,
    deviceIds: devices.filter((entry) => entry.state === state).map(({ device }) => device.id),
    observedAt: new Date().toISOString(),
  }));
  await api.reportStatus(networkId, { health, lightStates: [] });
}

/** Creates a network on the server, and its devices, already commissioned, in the simulator. */
export async function seedNetwork(
  api: ApiClient,
  simulator: SimulatorControl,
  { name, groups, zones = {}, initialStates = {}, hasCoordinates = true }: NetworkPlan,
): Promise<SeededNetwork> {
  const networkId = randomUUID();
  const controllerId = randomUUID();
  const keys = { netKey: randomBytes(16).toString('hex'), appKey: randomBytes(16).toString('hex') };
  await api.createNetwork({
    id: networkId,
    name,
    timezone: DENVER.timezone,
    controllerId,
    ...keys,
  });
  if (hasCoordinates) await api.updateNetwork(networkId, DENVER);

  const allocateUnicast = createAddressAllocator(api, networkId, { kind: 'unicast', controllerId });
  const allocateGroup = createAddressAllocator(api, networkId, { kind: 'group', controllerId });
  const seededGroups = new Map<string, SeededGroup & { address: number }>();
  const getGroup = (groupName: string): SeededGroup & { address: number } => {
    const group = seededGroups.get(groupName);
    if (!group) throw new Error(`Network "${name}" has no group named "${groupName}".`);
    return group;
  };

  const groupCreations: GroupCreate[] = [];
  for (const groupName of [...Object.keys(groups), ...Object.keys(zones)]) {
    const group = {
      id: randomUUID(),
      address: await allocateGroup(1),
      deviceIds: [],
      deviceUuids: [],
    };
    seededGroups.set(groupName, group);
    groupCreations.push({
      id: group.id,
      name: groupName,
      kind: groupName in zones ? 'zone' : 'group',
      meshGroupAddress: group.address,
      deviceIds: [],
      groupIds: (zones[groupName] ?? []).map((memberName) => getGroup(memberName).id),
      scenes: createPreloadedScenes(randomUUID),
    });
  }
  for (const newGroups of chunk(groupCreations, GROUPS_PER_REQUEST)) {
    await api.bulkEditDevices(networkId, { newGroups, devices: [] });
  }

  const devices: PlannedDevice[] = [];
  for (const [groupName, devicePlans] of Object.entries(groups)) {
    const zoneNames = Object.keys(zones).filter((zoneName) => zones[zoneName]?.includes(groupName));
    const targets = [groupName, ...zoneNames].map(getGroup);
    const initialState = initialStates[groupName] && buildInitialState(initialStates[groupName]);
    for (const { state = 'online', ...spec } of devicePlans) {
      const commissioned = buildCommissionedDevice({
        ...spec,
        light: initialState && convertToSimulatedLight(initialState, spec.type),
        isPowered: state === 'online',
        networkId,
        networkName: name,
        keys,
        address: await allocateUnicast(getDeviceComposition(spec.type).elements.length),
        groupAddresses: targets.map((target) => target.address),
      });
      devices.push({ ...commissioned, state, groupId: getGroup(groupName).id });
      for (const target of targets) {
        target.deviceIds.push(commissioned.device.id);
        target.deviceUuids.push(commissioned.device.uuid);
      }
    }
  }

  for (const batch of chunk(devices, DEVICES_PER_REQUEST)) {
    await uploadDevices(api, networkId, batch);
    await simulator.addDevices(batch.map(({ spec }) => spec));
  }
  const changedAt = new Date().toISOString();
  const lightStates = Object.entries(initialStates).map(([groupName, change]) => ({
    deviceIds: getGroup(groupName).deviceIds,
    state: buildInitialState(change),
    changedAt,
    isManual: true,
  }));
  await api.reportStatus(networkId, { health: [], lightStates });
  return { id: networkId, name, getGroup };
}
