import type { Device, DeviceConfiguration, NetworkRecords } from '@eavelight/api';

export type ConfigurationChange = Partial<
  Omit<DeviceConfiguration, 'id' | 'acknowledgedAt' | 'controllerId'>
>;

export interface StepContext {
  /** Includes the changes of the device's earlier steps. */
  configuration: DeviceConfiguration;
  /** Aborts on disconnection. */
  signal: AbortSignal;
}

/** An idempotent exchange with one device. After it, the device is planned again. */
export interface ReconcilerStep {
  /** Identifies the work. Planning the same key twice in a row counts as a failure. */
  key: string;
  /** Returns what the device acknowledged. Rejecting ends this planner's work on the device. */
  execute(context: StepContext): Promise<ConfigurationChange>;
  /** What to record when `execute` rejects for any reason. */
  getInterruptionChange?(): ConfigurationChange;
  /** What to record when `execute` rejects while the mesh is still connected. */
  getFailureChange?(configuration: DeviceConfiguration): ConfigurationChange;
}

/** Contributes steps for devices that are set up and hold the current keys. */
export interface StepPlanner {
  /** Runs once a pass, before this planner's steps: for multicast writes and sampling. */
  preparePass?(devices: readonly Device[], signal: AbortSignal): Promise<void>;
  /** The missing steps, without side effects. Called for every device in each pass. */
  getSteps(
    device: Device,
    configuration: DeviceConfiguration,
    records: NetworkRecords,
  ): ReconcilerStep[];
}
