import type { DeviceState } from '@eavelight/api';
import type { GetRandomBytes } from '@eavelight/mesh';

import type { CommissioningHost, ControllerHost } from '../host';
import type { NetworkCredentials } from '../link/networkCredentials';
import type { ProxyConnection } from '../link/proxyConnection';
import type { Scanner } from '../link/scanner';
import type { DeviceConfigurator } from '../reconciler/deviceConfigurator';
import type { Reconciler } from '../reconciler/reconciler';
import type { ControllerContext } from '../context';

export interface DiscoveredDevice {
  /** The mesh device UUID in hex. */
  uuid: string;
  name: string | null;
  rssi: number;
  /** Known only after a blink or a first attempt. */
  requiresSetupCode: boolean;
}

export interface CommissioningRequest {
  uuid: string;
  name: string;
  groupIds: string[];
  /** As typed. */
  setupCode?: string;
  /** The device whose name, groups and position the new one takes. */
  replacesDeviceId?: string;
}

export type CommissioningStage =
  'waiting' | 'provisioning' | 'configuring' | 'done' | 'failed' | 'stopped';

export type CommissioningFailure =
  | 'setupCodeRequired'
  | 'wrongSetupCode'
  | 'noAddresses'
  | 'unsupported'
  | 'provisioningFailed'
  | 'configurationFailed';

export interface CommissioningJob extends CommissioningRequest {
  /** Null until the device's record exists. */
  deviceId: string | null;
  stage: CommissioningStage;
  failure: CommissioningFailure | null;
}

export interface CommissioningState {
  /** In order of discovery, so that rows do not move under the user's finger. */
  discovered: DiscoveredDevice[];
  jobs: CommissioningJob[];
  isRunning: boolean;
}

export interface CommissioningDependencies {
  host: ControllerHost;
  commissioningHost: CommissioningHost;
  context: ControllerContext;
  scanner: Scanner;
  link: ProxyConnection;
  credentials: NetworkCredentials;
  configurator: DeviceConfigurator;
  reconciler: Reconciler;
  getRandomBytes: GetRandomBytes;
  recordHealth: (deviceId: string, state: DeviceState) => void;
  reportError: (error: unknown) => void;
}
