import {
  type IvState,
  ModelId,
  type ModelIdentifier,
  OnPowerUp,
  type ReplayEntry,
  type SchedulerRegisterEntry,
} from '@eavelight/mesh';

import type { DeviceSettings, DeviceSpec, DeviceType, ProvisioningSpec } from '../deviceSpec';
import type { LightState } from '../vendorModel';
import { DEFAULT_REPLAY_LIST_SIZE, ELEMENTS_BY_TYPE, listPrimaryModels } from './compositions';
import { getModelKey, getSubscriptionListKey } from './modelKeys';

/** A key in hex, with its replacement during Key Refresh. */
export interface StoredKey {
  index: number;
  current: string;
  updated: string | null;
}

/** What provisioning and the Configuration Server store. */
export interface NodeConfiguration {
  address: number;
  deviceKey: string;
  netKey: StoredKey;
  appKey: StoredKey | null;
  keyRefreshPhase: 0 | 1 | 2;
  ivState: IvState;
  nextSequence: number;
  replayEntries: ReplayEntry[];
  defaultTtl: number;
  isRelayEnabled: boolean;
  boundModelKeys: number[];
  subscriptionLists: Record<number, number[]>;
  networkName: string | null;
}

export interface NodeTimeState {
  /** The node's clock minus the shared clock, or null if the node does not know the time. */
  offsetMs: number | null;
  utcOffsetMinutes: number;
  zoneChange: { time: number; utcOffsetMinutes: number } | null;
  /** The node time up to which scheduled actions have run. */
  evaluatedUntil: number;
}

/** The JSON state of one device. */
export interface DeviceState {
  settings: DeviceSettings;
  configuration: NodeConfiguration | null;
  light: LightState;
  lastLightness: number;
  onPowerUp: number;
  scenes: Record<number, LightState>;
  currentScene: number;
  schedulerEntries: SchedulerRegisterEntry[];
  time: NodeTimeState;
  vendorState?: unknown;
}

const PRODUCT_NAMES: Record<DeviceType, string> = {
  colorWhite: 'Color Light',
  rgb: 'RGB Light',
  white: 'White Light',
  dim: 'Dimmer',
  fan: 'Fan',
  pixel: 'Pixel Strip',
};

export function createFactoryState(settings: DeviceSettings): DeviceState {
  const mode = settings.type === 'rgb' ? 'color' : 'white';
  return {
    settings,
    configuration: null,
    light: { mode, lightness: 0, hue: 0, saturation: 0, kelvin: 2700 },
    lastLightness: 0xffff,
    onPowerUp: OnPowerUp.default,
    scenes: {},
    currentScene: 0,
    schedulerEntries: [],
    time: { offsetMs: null, utcOffsetMinutes: 0, zoneChange: null, evaluatedUntil: 0 },
  };
}

/** The configuration of a node that has only been provisioned. */
export function createNodeConfiguration(spec: ProvisioningSpec): NodeConfiguration {
  return {
    address: spec.address,
    deviceKey: spec.deviceKey,
    netKey: { index: 0, current: spec.netKey, updated: null },
    appKey: null,
    keyRefreshPhase: 0,
    ivState: { ivIndex: spec.ivIndex ?? 0, isUpdateActive: false, changedAt: null },
    nextSequence: 0,
    replayEntries: [],
    defaultTtl: 7,
    isRelayEnabled: false,
    boundModelKeys: [],
    subscriptionLists: {},
    networkName: spec.networkName ?? null,
  };
}

function isBoundByCommissioning(type: DeviceType, model: ModelIdentifier): boolean {
  if (model.companyId !== undefined) return true;
  if (model.modelId === ModelId.genericLevelServer) return type === 'fan';
  if (model.modelId === ModelId.lightLightnessServer) {
    return !ELEMENTS_BY_TYPE[type][0].sigModels.includes(ModelId.lightHslServer);
  }
  return model.modelId !== ModelId.configurationServer;
}

function createCommissionedConfiguration(
  settings: DeviceSettings,
  spec: ProvisioningSpec,
): NodeConfiguration {
  const { type } = settings;
  const configuration = createNodeConfiguration(spec);
  if (spec.appKey === undefined) return configuration;
  configuration.appKey = { index: 0, current: spec.appKey, updated: null };
  configuration.defaultTtl = 16;
  configuration.isRelayEnabled = true;
  for (const model of listPrimaryModels(type)) {
    if (isBoundByCommissioning(type, model))
      configuration.boundModelKeys.push(getModelKey(0, model));
    const listKey = getSubscriptionListKey(0, model, settings);
    if (listKey !== null) configuration.subscriptionLists[listKey] = spec.subscriptions ?? [];
  }
  return configuration;
}

export function createDeviceState(spec: DeviceSpec, uuid: string): DeviceState {
  const { type, provisioned } = spec;
  const state = createFactoryState({
    type,
    uuid,
    name: spec.name ?? `${PRODUCT_NAMES[type]} ${uuid.slice(-4).toUpperCase()}`,
    isPowered: spec.isPowered ?? true,
    isInRange: spec.isInRange ?? true,
    hopCount: spec.hopCount ?? 0,
    rssi: spec.rssi ?? -48 - (parseInt(uuid.slice(-2), 16) % 32),
    setupCode: spec.setupCode ?? null,
    supportsHmac: spec.supportsHmac ?? true,
    keepsSchedulerTimers: spec.keepsSchedulerTimers ?? false,
    hasSeparateSubscriptionLists: spec.hasSeparateSubscriptionLists ?? false,
    replayListSize: spec.replayListSize ?? DEFAULT_REPLAY_LIST_SIZE,
    subscriptionCapacity: spec.subscriptionCapacity ?? 8,
    maxConnectionCount: spec.maxConnectionCount ?? 8,
    sceneCapacity: spec.sceneCapacity ?? 16,
    temperatureRange: spec.temperatureRange ?? (type === 'white' ? [2200, 6500] : [1800, 6800]),
    pixelCount: spec.pixelCount ?? (type === 'pixel' ? 50 : 1),
  });
  if (provisioned)
    state.configuration = createCommissionedConfiguration(state.settings, provisioned);
  if (provisioned?.appKey) state.onPowerUp = OnPowerUp.restore;
  Object.assign(state.light, spec.light);
  if (spec.utcOffsetMinutes !== undefined && state.settings.isPowered) {
    state.time = {
      ...state.time,
      offsetMs: 0,
      utcOffsetMinutes: spec.utcOffsetMinutes,
      evaluatedUntil: Date.now(),
    };
  }
  return state;
}
