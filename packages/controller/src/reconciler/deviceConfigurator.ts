import type { Device, DeviceState, DeviceConfiguration } from '@eavelight/api';
import { isMeshError, KeyedSerialQueue, throwIfAborted } from '@eavelight/mesh';
import { difference, union } from 'es-toolkit';

import type { ControllerHost } from '../host';
import type { NetworkCredentials } from '../link/networkCredentials';
import {
  ConfigurationClient,
  ConfigurationError,
  type ConfigurationRoute,
} from './configurationClient';
import { createConfigurationPlanner } from './configurationPlanner';
import type { ConfigurationChange, ReconcilerStep, StepContext, StepPlanner } from './step';
import { getListKeys } from './subscriptionLists';

export interface DeviceConfiguratorOptions {
  controllerId: string;
  host: ControllerHost;
  credentials: NetworkCredentials;
  recordHealth: (deviceId: string, state: DeviceState) => void;
}

const CONNECTION_ERROR_CODES = [
  'aborted',
  'disconnected',
  'writeTimeout',
  'sequenceExhausted',
] as const;

/** Whether `error` is due to this controller's connection, and so says nothing about a device. */
export function isConnectionError(error: unknown): boolean {
  return CONNECTION_ERROR_CODES.some((code) => isMeshError(error, code));
}

/**
 * Keeps the subscription lists and the unsubscriptions that another controller recorded between
 * `before` and `after`.
 */
function mergeConcurrentChange(
  change: ConfigurationChange,
  before: DeviceConfiguration,
  after = before,
): ConfigurationChange {
  const merged = { ...change };
  const removedAddresses = difference(before.groupAddresses, after.groupAddresses);
  merged.completedSteps &&= union(merged.completedSteps, getListKeys(after));
  merged.groupAddresses &&= difference(merged.groupAddresses, removedAddresses);
  return merged;
}

/** Executes a planner's steps on one device and records what the device acknowledged. */
export class DeviceConfigurator {
  private readonly deviceQueues = new KeyedSerialQueue<string>();

  constructor(private readonly options: DeviceConfiguratorOptions) {}

  createClient(
    device: Device,
    { configuration, signal }: StepContext,
    route: ConfigurationRoute,
  ): ConfigurationClient {
    const { host, credentials } = this.options;
    const transmitGeneration = credentials.getKeySelection()?.transmit.generation ?? Infinity;
    const generation = Math.min(configuration.keyGeneration, transmitGeneration);
    return new ConfigurationClient({ ...route, host, device, generation, signal });
  }

  createPlanner(getRoute: () => ConfigurationRoute): StepPlanner {
    return createConfigurationPlanner(this.options.host, (device, context) =>
      this.createClient(device, context, getRoute()),
    );
  }

  /** Rejects with the first failure, after saving the steps that preceded it. */
  runSteps(deviceId: string, planner: StepPlanner, signal: AbortSignal): Promise<void> {
    return this.deviceQueues.run(deviceId, () => this.executeSteps(deviceId, planner, signal));
  }

  /** Saves the failure of the device's next step without executing it. */
  recordFailedAttempt(deviceId: string, planner: StepPlanner): Promise<void> {
    return this.deviceQueues.run(deviceId, async () => {
      const records = this.options.host.getRecords();
      const device = records.devices[deviceId];
      const configuration = records.configurations[deviceId];
      if (!device || !configuration) return;
      const [step] = planner.getSteps(device, configuration, records);
      await this.saveChange(deviceId, step?.getFailureChange?.(configuration) ?? {});
    });
  }

  private async executeSteps(
    deviceId: string,
    planner: StepPlanner,
    signal: AbortSignal,
  ): Promise<void> {
    let change: ConfigurationChange = {};
    let previousStep: ReconcilerStep | undefined;
    try {
      for (;;) {
        throwIfAborted(signal);
        const records = this.options.host.getRecords();
        const device = records.devices[deviceId];
        const savedConfiguration = records.configurations[deviceId];
        if (!device || !savedConfiguration || device.isRemovalPending) return;
        const configuration = { ...savedConfiguration, ...change };
        const [step] = planner.getSteps(device, configuration, records);
        if (!step) return;
        try {
          if (step.key === previousStep?.key) {
            throw new ConfigurationError(`Step ${step.key} had no effect on device ${deviceId}.`);
          }
          change = { ...change, ...(await step.execute({ configuration, signal })) };
        } catch (error) {
          // A device can refuse a step that another controller has completed and gone beyond.
          const latest = this.options.host.getRecords().configurations[deviceId];
          if (
            error instanceof ConfigurationError &&
            latest?.keyGeneration !== savedConfiguration.keyGeneration
          )
            return;
          const isAttempt = !signal.aborted && !isConnectionError(error);
          const failureChange = isAttempt ? step.getFailureChange?.(configuration) : undefined;
          change = { ...change, ...step.getInterruptionChange?.(), ...failureChange };
          throw error;
        } finally {
          const latest = this.options.host.getRecords().configurations[deviceId];
          change = mergeConcurrentChange(change, savedConfiguration, latest);
        }
        previousStep = step;
        // Other steps can be repeated after a crash, but only under the keys that the device has.
        if (change.keyPhase !== undefined) {
          await this.saveChange(deviceId, change);
          change = {};
        }
      }
    } finally {
      await this.saveChange(deviceId, change);
    }
  }

  private async saveChange(deviceId: string, change: ConfigurationChange): Promise<void> {
    const { host, controllerId, recordHealth } = this.options;
    const configuration = host.getRecords().configurations[deviceId];
    if (!configuration || Object.keys(change).length === 0) return;
    // The latest acknowledgment wins, even against a record from a clock that runs ahead.
    const time = Math.max(Date.now(), Date.parse(configuration.acknowledgedAt) + 1);
    const acknowledgedAt = new Date(time).toISOString();
    await host.saveConfigurations([{ ...configuration, ...change, acknowledgedAt, controllerId }]);
    if (change.isSetUp) recordHealth(deviceId, 'online');
  }
}
