import type { BluetoothState, ModelIdentifier, SchedulerRegisterEntry } from '@eavelight/mesh';

import type { DeviceSettings } from './deviceSpec';
import type { DeviceState } from './node/deviceState';

export interface SimulatorOptions {
  /** Seeds device UUIDs, key pairs, response delays and PDU loss. */
  seed?: number;
  /** With `none`, everything is delivered in microtasks. */
  latency?: 'realistic' | 'none';
  /** The probability that a receiver misses a network PDU. */
  lossRate?: number;
  /** The initial time of the shared clock, in Unix milliseconds. */
  startTime?: number;
  /** The result of an earlier `exportState`. */
  state?: SimulatorState;
}

export interface SimulatorState {
  clockOffsetMs: number;
  devices: DeviceState[];
}

/** What a device shows once its transition has ended. */
export interface LightOutput {
  isOn: boolean;
  mode: 'color' | 'white' | 'dim' | 'fan' | 'effect';
  /** The emitted `#rrggbb`, brightness included. */
  color: string;
  /** From 0 to 100. */
  brightness: number;
  kelvin: number | null;
  /** This and the next two are 16-bit wire values. */
  lightness: number;
  hue: number;
  saturation: number;
  /** A fan's speed, from 0 to 100. */
  speed: number | null;
  /** The current frame, while a pixel light plays an effect. */
  pixels: string[] | null;
  isBlinking: boolean;
  /** The duration of the transition that leads to this output. */
  transitionMs: number;
}

export interface HistoryEntry {
  /** Unix milliseconds on the shared clock. */
  time: number;
  output: LightOutput;
}

export interface DeviceSummary extends DeviceSettings {
  /** The device UUID. */
  id: string;
  address: number | null;
  networkId: string | null;
  networkName: string | null;
  output: LightOutput;
}

export interface DeviceInfo extends DeviceSummary {
  isProvisioned: boolean;
  /** The subscription list of the primary element's OnOff Server. */
  subscriptions: number[];
  /** The models of the primary element that are bound to the application key. */
  boundModels: ModelIdentifier[];
  sceneNumbers: number[];
  schedulerEntries: SchedulerRegisterEntry[];
  /** The node's own clock in Unix milliseconds, or null if it does not know the time. */
  time: number | null;
  utcOffsetMinutes: number;
  keyRefreshPhase: number;
  ivIndex: number;
  onPowerUp: number;
  defaultTtl: number | null;
  isRelayEnabled: boolean;
  connectionCount: number;
}

export interface DeviceChangePage {
  revision: number;
  /** If true, `devices` holds every device and replaces the earlier pages. */
  isComplete: boolean;
  devices: DeviceSummary[];
}

export interface CentralSettings {
  bluetoothState: BluetoothState;
  /** The answer to the next permission prompt. */
  grantsPermission: boolean;
  isInRange: boolean;
  mtu: number;
  /** Caches GATT services, and ignores the sixth scan started within 30 s. */
  isAndroid: boolean;
  /** Writes are not delivered and never settle. */
  isWriteHanging: boolean;
}

export interface CentralInfo extends CentralSettings {
  name: string;
}

export interface CentralStatistics {
  networkPduCount: number;
  writeCount: number;
  connectionCount: number;
  scanStartCount: number;
}

/** An access message that at least one node decrypted. */
export interface LoggedMessage {
  /** Unix milliseconds on the shared clock. */
  time: number;
  source: number;
  destination: number;
  opcode: number;
  /** The access payload in hex. */
  payload: string;
}

export type FaultStep = { provisioningPduType: number } | { opcode: number };

export interface Fault {
  /** Without it, the fault applies to any device. */
  deviceId?: string;
  step: FaultStep;
  /** `disconnect` and `powerLoss` happen after the node processed the step, before it responds. */
  effect: 'disconnect' | 'powerLoss' | 'dropRequest' | 'dropResponse' | 'failProvisioning';
  /** How many matching steps pass first. The default is 0. */
  skipCount?: number;
  /** How many times the fault occurs. The default is 1. */
  count?: number;
}
