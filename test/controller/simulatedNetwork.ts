import { randomBytes, randomUUID } from 'node:crypto';

import type { CommandTarget, Device, Group, Network } from '@eavelight/api';
import { type ControllerOptions, Scanner } from '@eavelight/controller';
import { getDeviceGroups } from '@eavelight/core';

import { buildCommissionedDevice } from '../../dev/seed/commissionedDevice';
import {
  type CentralSettings,
  createSimulator,
  type DeviceInfo,
  type DeviceSpec,
  type DeviceType,
  type LightOutput,
  type Simulator,
  type SimulatorOptions,
} from '../../dev/simulator';
import { buildGroup, buildNetwork, buildRecords, createKeyGeneration } from '../factories';
import { MemoryBackend } from './memoryBackend';
import { createMemoryHost, type Installation, type MemoryHost } from './memoryHost';

export interface NetworkLayout {
  /** Commissioned devices by name. */
  devices?: Record<string, DeviceType | Omit<DeviceSpec, 'provisioned'>>;
  /** Device names by group name. */
  groups?: Record<string, string[]>;
  /** Group names by zone name. */
  zones?: Record<string, string[]>;
  network?: Partial<Network>;
  simulator?: SimulatorOptions;
}

export interface InstallationOptions extends Partial<Installation> {
  /** The simulator's name for the radio. Reusing a name restarts that installation. */
  name?: string;
  kind?: ControllerOptions['kind'];
  central?: Partial<CentralSettings>;
  /** Records and keys other than the network's, for a phone that has not synced. */
  backend?: MemoryBackend;
}

function getByName<T extends { name: string }>(records: readonly T[], name: string): T {
  const record = records.find((each) => each.name === name);
  if (!record) throw new Error(`No record is named "${name}".`);
  return record;
}

/** Lights named "Light 1" to "Light `deviceCount`" in the group "Roofline". */
export function buildRooflineLayout(
  deviceCount: number,
  type: DeviceType = 'colorWhite',
): NetworkLayout {
  const names = Array.from({ length: deviceCount }, (_, index) => `Light ${index + 1}`);
  return {
    devices: Object.fromEntries(names.map((name) => [name, type])),
    groups: { Roofline: names },
  };
}

/** Simulated devices with matching records and keys. */
export class SimulatedNetwork {
  readonly simulator: Simulator;
  readonly backend: MemoryBackend;
  /** What controllers passed to `onError`. */
  readonly errors: unknown[] = [];
  private readonly installations = new Map<string, Installation>();

  constructor(layout: NetworkLayout = {}) {
    this.simulator = createSimulator({ seed: 1, ...layout.simulator });
    const network = buildNetwork(layout.network);
    const keys = createKeyGeneration(0);
    const deviceIds = new Map(
      Object.keys(layout.devices ?? {}).map((name) => [name, randomUUID()]),
    );
    const groups = Object.entries(layout.groups ?? {}).map(([name, members]) =>
      buildGroup({ name, deviceIds: members.flatMap((member) => deviceIds.get(member) ?? []) }),
    );
    const zones = Object.entries(layout.zones ?? {}).map(([name, members]) =>
      buildGroup({
        name,
        kind: 'zone',
        groupIds: members.map((each) => getByName(groups, each).id),
      }),
    );
    const groupRecords = buildRecords({ groups: [...groups, ...zones] });
    let address = 1;
    const devices = Object.entries(layout.devices ?? {}).map(([name, spec]) => {
      const id = deviceIds.get(name) ?? '';
      const commissioned = buildCommissionedDevice({
        ...(typeof spec === 'string' ? { type: spec } : spec),
        id,
        name,
        address,
        keys,
        networkId: network.id,
        groupAddresses: getDeviceGroups(groupRecords, id).map((group) => group.meshGroupAddress),
      });
      address += commissioned.device.elementCount;
      return commissioned;
    });
    this.simulator.addDevices(devices.map(({ spec }) => spec));
    const records = buildRecords({
      network,
      groups: [...groups, ...zones],
      devices: devices.map(({ device }) => device),
      configurations: devices.map(({ configuration }) => configuration),
    });
    const deviceKeys = Object.fromEntries(devices.map((each) => [each.device.id, each.deviceKey]));
    this.backend = new MemoryBackend(
      records,
      { keyVersion: 0, generations: [keys], deviceKeys },
      address,
    );
  }

  getDevice(name: string): Device {
    return getByName(Object.values(this.backend.records.devices), name);
  }

  getGroup(name: string): Group {
    return getByName(Object.values(this.backend.records.groups), name);
  }

  getTarget(groupName: string): CommandTarget {
    return { kind: 'group', id: this.getGroup(groupName).id };
  }

  getNode(deviceName: string): DeviceInfo {
    return this.simulator.getDevice(this.getDevice(deviceName).uuid);
  }

  getOutput(deviceName: string): LightOutput {
    return this.simulator.getOutput(this.getDevice(deviceName).uuid);
  }

  getInstallation(name: string): Installation {
    const installation = this.installations.get(name) ?? {
      controllerId: randomUUID(),
      lease: this.backend.createLease(),
      sequenceState: null,
      hasDeviceKeys: true,
      isOnline: true,
    };
    this.installations.set(name, installation);
    return installation;
  }

  createControllerOptions({
    kind = 'phone',
    name = kind,
    central,
    backend = this.backend,
    ...changes
  }: InstallationOptions = {}): ControllerOptions & { host: MemoryHost } {
    const installation = Object.assign(this.getInstallation(name), changes);
    return {
      kind,
      controllerId: installation.controllerId,
      host: createMemoryHost(backend, installation),
      scanner: new Scanner(this.simulator.createCentral(name, central)),
      clock: this.simulator.clock,
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
      onError: (error) => this.errors.push(error),
    };
  }
}
