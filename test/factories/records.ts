import { randomBytes, randomUUID } from 'node:crypto';

import type {
  ChangePage,
  Device,
  DeviceConfiguration,
  DeviceCreate,
  Effect,
  EffectWrite,
  Group,
  KeyGeneration,
  LightState,
  Network,
  NetworkRecords,
  Scene,
  SceneCreate,
  Schedule,
  ScheduleWrite,
} from '@eavelight/api';

import { buildNetwork, CREATED_AT, NETWORK_ID } from './accounts';

// Addresses start past the first blocks, which belong to the phone that creates a network.
let nextUnicastAddress = 0x0201;
let nextGroupAddress = 0xc021;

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
    devices: buildTable(lists.devices),
    configurations: buildTable(lists.configurations),
    groups: buildTable(lists.groups),
    scenes: buildTable(lists.scenes),
    effects: buildTable(lists.effects),
    schedules: buildTable(lists.schedules),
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

export function createKeyGeneration(generation: number): KeyGeneration {
  const createKey = (): string => randomBytes(16).toString('hex');
  return { generation, netKey: createKey(), appKey: createKey() };
}

function buildTable<T extends { id: string }>(records: readonly T[] = []): Record<string, T> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}
