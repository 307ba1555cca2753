import { randomBytes, randomUUID } from 'node:crypto';

import {
  type ChangePage,
  type Device,
  type DeviceConfiguration,
  type DeviceCreate,
  type Effect,
  type EffectWrite,
  type Gateway,
  type Group,
  type LightState,
  type Network,
  type NetworkRecords,
  type Notification,
  type Permission,
  type Role,
  type Scene,
  type SceneCreate,
  type Schedule,
  type ScheduleWrite,
  updateTable,
  type User,
} from '@eavelight/api';

export const NETWORK_ID = '11111111-1111-4111-8111-111111111111';
export const USER_ID = '22222222-2222-4222-8222-222222222222';
export const CREATED_AT = '2026-01-01T00:00:00.000Z';

export const PERMISSIONS_BY_ROLE: Record<Role, Permission[]> = {
  owner: ['control', 'commission', 'manage'],
  installer: ['control', 'commission'],
  member: ['control'],
};

// Addresses start past the first blocks, which belong to the phone that creates a network.
let nextUnicastAddress = 0x0201;
let nextGroupAddress = 0xc021;

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'pat@example.com',
    displayName: 'Pat',
    createdAt: CREATED_AT,
    favoriteEffectIds: [],
    notificationSettings: {
      scheduleFailed: true,
      scheduleExpiring: true,
      gatewayOffline: true,
      devicesOffline: true,
      email: true,
    },
    ...overrides,
  };
}

/** A network in Denver. `permissions` follow `role`. */
export function buildNetwork(overrides: Partial<Network> = {}): Network {
  const { id = NETWORK_ID, role = 'owner' } = overrides;
  return {
    id,
    name: 'Front House',
    ownerId: USER_ID,
    meshNetKeyRef: `network-keys.${id}`,
    gatewayId: overrides.gateway?.id ?? null,
    latitude: 39.74,
    longitude: -104.99,
    timezone: 'America/Denver',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    role,
    permissions: role ? PERMISSIONS_BY_ROLE[role] : [],
    deviceCount: 0,
    revision: 1,
    keyVersion: 0,
    keyGeneration: 0,
    keyRefresh: null,
    ivIndex: 0,
    photoVersion: null,
    gateway: null,
    ...overrides,
  };
}

export function buildGateway(overrides: Partial<Gateway> = {}): Gateway {
  return {
    id: randomUUID(),
    name: 'Garage gateway',
    version: '1.0.0',
    isOnline: true,
    isMeshConnected: true,
    lastSeenAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** An online standard color and white light with a new ID and address. */
export function buildDevice(overrides: Partial<Device> = {}): Device {
  const { elementCount = 4, meshAddress = nextUnicastAddress } = overrides;
  if (overrides.meshAddress === undefined) nextUnicastAddress += elementCount;
  return {
    id: randomUUID(),
    networkId: NETWORK_ID,
    meshAddress,
    name: 'Light',
    kind: 'light',
    capabilities: ['rgb', 'cct', 'dim'],
    firmware: '1.0',
    lastSeenAt: CREATED_AT,
    state: 'online',
    uuid: randomBytes(16).toString('hex'),
    elementCount,
    compositionData: null,
    replayListSize: null,
    pixelCount: null,
    isReversed: false,
    scheduleSupport: 'scheduler',
    isRemovalPending: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildDeviceCreate(overrides: Partial<DeviceCreate> = {}): DeviceCreate {
  const { id, uuid, name, meshAddress, elementCount } = buildDevice(overrides);
  const keys = {
    deviceKey: randomBytes(16).toString('hex'),
    keyGeneration: 0,
    keyPhase: 0,
  } as const;
  return { id, uuid, name, meshAddress, elementCount, groupIds: [], ...keys, ...overrides };
}

/** `id` is the device's ID. */
export function buildConfiguration(
  overrides: Partial<DeviceConfiguration> = {},
): DeviceConfiguration {
  return {
    id: randomUUID(),
    acknowledgedAt: CREATED_AT,
    controllerId: null,
    keyGeneration: 0,
    keyPhase: 0,
    completedSteps: [],
    isSetUp: true,
    groupAddresses: [],
    rejectedGroupAddresses: [],
    scheduleFingerprints: [],
    scheduleValidUntil: null,
    scheduleFailureCount: 0,
    scheduleTable: null,
    ...overrides,
  };
}

export function buildGroup(overrides: Partial<Group> = {}): Group {
  return {
    id: randomUUID(),
    networkId: NETWORK_ID,
    name: 'Roofline',
    meshGroupAddress: overrides.meshGroupAddress ?? nextGroupAddress++,
    kind: 'group',
    deviceIds: [],
    groupIds: [],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Warm white at full brightness. */
export function buildLightState(overrides: Partial<LightState> = {}): LightState {
  return {
    on: true,
    brightness: 100,
    mode: 'white',
    r: 255,
    g: 255,
    b: 255,
    kelvin: 2700,
    effectId: null,
    fanSpeed: 50,
    ...overrides,
  };
}

export function buildScene(overrides: Partial<Scene> = {}): Scene {
  return {
    id: randomUUID(),
    groupId: randomUUID(),
    name: 'Evening',
    builtIn: false,
    randomized: false,
    state: buildLightState(),
    order: 1,
    ...overrides,
  };
}

export function buildEffect(overrides: Partial<Effect> = {}): Effect {
  return {
    id: randomUUID(),
    networkId: NETWORK_ID,
    name: 'Team Colors',
    pattern: 'chase',
    colors: ['#ff0000', '#0000ff'],
    speed: 5,
    direction: 'forward',
    onPixelCount: 1,
    offPixelCount: 0,
    version: 1,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Daily from 18:00 to 23:00. */
export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    id: randomUUID(),
    networkId: NETWORK_ID,
    name: 'Every evening',
    groupIds: [],
    action: buildLightState(),
    startKind: 'time',
    startTime: '18:00',
    offsetMin: 0,
    endKind: 'time',
    endTime: '23:00',
    repeat: 'daily',
    weekdays: 127,
    dateFrom: null,
    dateTo: null,
    holidayCode: null,
    daysBefore: 0,
    daysAfter: 0,
    priority: 5,
    enabled: true,
    syncState: 'pending',
    isRemovalPending: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSceneCreate(overrides: Partial<SceneCreate> = {}): SceneCreate {
  const { groupId, order, ...scene } = buildScene();
  return { ...scene, ...overrides };
}

export function buildEffectWrite(overrides: Partial<EffectWrite> = {}): EffectWrite {
  const { networkId, ...effect } = buildEffect(overrides);
  return effect;
}

export function buildScheduleWrite(overrides: Partial<ScheduleWrite> = {}): ScheduleWrite {
  const { networkId, syncState, isRemovalPending, ...schedule } = buildSchedule(overrides);
  return schedule;
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    networkId: NETWORK_ID,
    networkName: 'Front House',
    kind: 'gatewayOffline',
    title: 'Gateway offline',
    body: 'The gateway at Front House is offline.',
    createdAt: CREATED_AT,
    readAt: null,
    ...overrides,
  };
}

export interface RecordLists {
  network?: Network;
  devices?: Device[];
  configurations?: DeviceConfiguration[];
  groups?: Group[];
  scenes?: Scene[];
  effects?: Effect[];
  schedules?: Schedule[];
}

export function buildRecords(lists: RecordLists = {}): NetworkRecords {
  return {
    network: lists.network ?? buildNetwork({ deviceCount: lists.devices?.length ?? 0 }),
    devices: updateTable({}, lists.devices ?? []),
    configurations: updateTable({}, lists.configurations ?? []),
    groups: updateTable({}, lists.groups ?? []),
    scenes: updateTable({}, lists.scenes ?? []),
    effects: updateTable({}, lists.effects ?? []),
    schedules: updateTable({}, lists.schedules ?? []),
  };
}

export function buildChangePage(overrides: Partial<ChangePage> = {}): ChangePage {
  const lists = {
    devices: [],
    configurations: [],
    groups: [],
    scenes: [],
    effects: [],
    schedules: [],
  };
  return {
    network: buildNetwork(),
    ...lists,
    tombstones: [],
    cursor: '1',
    hasMore: false,
    ...overrides,
  };
}
