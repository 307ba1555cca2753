import type { Device, DeviceConfiguration, DeviceState, NetworkRecords } from '@eavelight/api';
import { visitInTimeSlices } from '@eavelight/core';
import { isMeshError, type ProxyClient } from '@eavelight/mesh';
import { differenceBy } from 'es-toolkit';

import { runConcurrently } from '../async';
import { getIds } from '../collections';
import type { ControllerKind } from '../context';
import type { ControllerHost } from '../host';
import { isLateDevice } from '../link/keyGenerations';
import type { NetworkCredentials } from '../link/networkCredentials';
import type { ProxyConnection } from '../link/proxyConnection';
import type { Scanner } from '../link/scanner';
import { type DeviceConfigurator, isConnectionError } from './deviceConfigurator';
import { visitLateDevices } from './lateDevices';
import { resetNode } from './nodeReset';
import type { ProgressTracker } from './progressTracker';
import type { RetryPolicy } from './retryPolicy';
import type { StepPlanner } from './step';

/** Enough to use the background budget while some devices time out. */
const DEVICE_CONCURRENCY = 4;

export interface ReconcilerDependencies {
  kind: ControllerKind;
  host: ControllerHost;
  link: ProxyConnection;
  scanner: Scanner;
  credentials: NetworkCredentials;
  configurator: DeviceConfigurator;
  /** The planners that follow setup, keys and subscriptions, in order. */
  getFeaturePlanners: () => StepPlanner[];
  isDeferringToGateway: () => boolean;
  recordHealth: (deviceId: string, state: DeviceState) => void;
  reportError: (error: unknown) => void;
}

export interface PassOptions extends ReconcilerDependencies {
  retryPolicy: RetryPolicy;
  progress: ProgressTracker;
  /** Whether this controller should work on the device now. */
  isEligible: (device: Device, configuration: DeviceConfiguration) => boolean;
  /** Whether a change of keys, groups or devices should preempt the feature planners. */
  isPreempted: () => boolean;
  /** Aborts when the proxy disconnects. */
  connectionSignal: AbortSignal;
  /** Aborts when the controller releases the radio. */
  radioSignal: AbortSignal;
}

type DeviceFilter = (
  device: Device,
  configuration: DeviceConfiguration,
  records: NetworkRecords,
) => boolean;

const isOperational: DeviceFilter = (device, configuration, { network }) =>
  configuration.isSetUp && !device.isRemovalPending && !isLateDevice(network, configuration);

/** One attempt at all outstanding work, most urgent first. */
export class ReconcilerPass {
  private readonly configurationPlanner: StepPlanner;
  /** The devices whose work has failed in this pass. */
  private readonly failedIds = new Set<string>();

  constructor(private readonly options: PassOptions) {
    this.configurationPlanner = this.createPlanner(() => options.link.getClient());
  }

  hasWork(deviceId: string): boolean {
    const { host, getFeaturePlanners } = this.options;
    const records = host.getRecords();
    const device = records.devices[deviceId];
    const configuration = records.configurations[deviceId];
    if (!device || !configuration) return false;
    if (device.isRemovalPending) return host.getKeys()?.deviceKeys[deviceId] !== undefined;
    const featurePlanners = isOperational(device, configuration, records)
      ? getFeaturePlanners()
      : [];
    return [this.configurationPlanner, ...featurePlanners].some(
      (planner) => planner.getSteps(device, configuration, records).length > 0,
    );
  }

  getPendingDevices(): Promise<Device[]> {
    return this.selectDevices(({ id }) => this.hasWork(id));
  }

  /** Setup, keys, subscriptions and removals through the proxy. */
  async configureDevices(): Promise<void> {
    const { link, connectionSignal, progress } = this.options;
    const devices = await this.getPendingDevices();
    progress.addDevices(getIds(devices));
    await this.runPlanner(this.configurationPlanner, devices, () => false);

    if (connectionSignal.aborted) return;
    const client = link.getClient();
    const removedDevices = devices.filter(
      ({ id }) => this.options.host.getRecords().devices[id]?.isRemovalPending,
    );
    // Resetting the proxy ends the connection, so it goes last.
    for (const isProxy of [false, true]) {
      await runConcurrently(
        removedDevices.filter(
          ({ meshAddress }) => (meshAddress === client.proxyAddress) === isProxy,
        ),
        DEVICE_CONCURRENCY,
        (device) => this.attemptWork(device, () => this.removeDevice(device, client)),
      );
    }
  }

  /** Pixel layouts, clocks and schedules. */
  async runFeaturePlanners(): Promise<void> {
    const { configurator, getFeaturePlanners, connectionSignal, isPreempted, reportError } =
      this.options;
    for (const planner of getFeaturePlanners()) {
      if (connectionSignal.aborted || isPreempted()) return;
      const devices = await this.selectDevices(isOperational);
      // These are in backoff, so their earlier failure counts as this planner's attempt.
      const failedDevices = differenceBy(this.getFailedDevices(), devices, ({ id }) => id);
      await planner
        .preparePass?.([...devices, ...failedDevices], connectionSignal)
        .catch(reportError);
      for (const { id } of failedDevices) await configurator.recordFailedAttempt(id, planner);
      await this.runPlanner(planner, devices, isPreempted);
    }
  }

  /** Devices that missed a Key Refresh, over direct connections. It needs no proxy. */
  async updateLateDevices(): Promise<void> {
    const { configurator, radioSignal, retryPolicy, progress } = this.options;
    const devices = await this.selectDevices(
      ({ id }, configuration, { network }) =>
        isLateDevice(network, configuration) && this.hasWork(id),
    );
    const missingDevices = await visitLateDevices(
      this.options,
      devices,
      radioSignal,
      (device, client) =>
        this.attemptWork(device, () =>
          device.isRemovalPending
            ? this.removeDevice(device, client)
            : configurator.runSteps(
                device.id,
                this.createPlanner(() => client),
                radioSignal,
              ),
        ),
    );
    // A missing device may have taken the new network key unnoticed, so the proxy is tried next.
    if (this.options.link.isConnected()) return;
    for (const { id } of missingDevices) {
      retryPolicy.recordFailure(id);
      progress.completeDevice(id);
    }
  }

  private createPlanner(getClient: () => ProxyClient): StepPlanner {
    return this.options.configurator.createPlanner(() => ({
      client: getClient(),
      priority: 'background',
    }));
  }

  private getFailedDevices(): Device[] {
    const records = this.options.host.getRecords();
    return [...this.failedIds].flatMap((deviceId) => {
      const device = records.devices[deviceId];
      const configuration = records.configurations[deviceId];
      return device && configuration && isOperational(device, configuration, records) ? device : [];
    });
  }

  private async selectDevices(
    filter: DeviceFilter,
    candidateIds?: readonly string[],
  ): Promise<Device[]> {
    const { host, isEligible, radioSignal } = this.options;
    const devices: Device[] = [];
    function addIfSelected(deviceId: string): void {
      const records = host.getRecords();
      const device = records.devices[deviceId];
      const configuration = records.configurations[deviceId];
      if (!device || !configuration || !isEligible(device, configuration)) return;
      if (filter(device, configuration, records)) devices.push(device);
    }
    const deviceIds = candidateIds ?? Object.keys(host.getRecords().devices);
    await visitInTimeSlices(deviceIds, addIfSelected, radioSignal);
    return devices;
  }

  private async runPlanner(
    planner: StepPlanner,
    candidates: readonly Device[],
    isPreempted: () => boolean,
  ): Promise<void> {
    const { configurator, connectionSignal, progress } = this.options;
    const devices = await this.selectDevices(
      (device, configuration, records) =>
        !device.isRemovalPending && planner.getSteps(device, configuration, records).length > 0,
      getIds(candidates),
    );
    progress.addDevices(getIds(devices));
    await runConcurrently(devices, DEVICE_CONCURRENCY, async (device) => {
      if (connectionSignal.aborted || isPreempted()) return;
      await this.attemptWork(device, () =>
        configurator.runSteps(device.id, planner, connectionSignal),
      );
    });
  }

  private async removeDevice(device: Device, client: ProxyClient): Promise<void> {
    const { host, configurator, scanner, radioSignal: signal } = this.options;
    const configuration = host.getRecords().configurations[device.id];
    if (!configuration || !client.isConnected) return;
    const route = { client, priority: 'background' as const };
    await resetNode(
      configurator.createClient(device, { configuration, signal }, route),
      scanner,
      signal,
    );
    await host.confirmReset([device.id]);
  }

  private async attemptWork({ id }: Device, runWork: () => Promise<void>): Promise<void> {
    const { host, progress, retryPolicy, recordHealth, reportError } = this.options;
    try {
      await runWork();
      if (!this.hasWork(id)) progress.completeDevice(id);
    } catch (error) {
      if (isConnectionError(error)) return;
      this.failedIds.add(id);
      retryPolicy.recordFailure(id);
      progress.completeDevice(id);
      const isSetUp = host.getRecords().configurations[id]?.isSetUp;
      if (isSetUp && isMeshError(error, 'responseTimeout')) recordHealth(id, 'offline');
      reportError(error);
    }
  }
}
