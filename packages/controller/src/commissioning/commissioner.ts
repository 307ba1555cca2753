import {
  identifyDevice,
  isMeshError,
  OobTypeFlag,
  SerialQueue,
  throwIfAborted,
} from '@eavelight/mesh';
import { createStore } from 'zustand/vanilla';

import { waitUntil } from '../async';
import { BLINK_SECONDS } from '../commands/commandExecutor';
import { getUnprovisionedUuid } from '../link/scanner';
import { getPermanentFailure } from './commissioningError';
import { configureNode, type NewNode, sendMissedCommand } from './configureNode';
import { Discovery } from './discovery';
import { provisionNode } from './provisionNode';
import type {
  CommissioningDependencies,
  CommissioningJob,
  CommissioningRequest,
  CommissioningStage,
  CommissioningState,
} from './types';

const MAX_ATTEMPT_COUNT = 2;
/** More would only share the limiter's budget, and delay each device's completion. */
const MAX_CONFIGURING_COUNT = 3;
const BEACON_TIMEOUT_MS = 5_000;
const READVERTISEMENT_TIMEOUT_MS = 3_000;
const ACTIVE_STAGES: CommissioningStage[] = ['waiting', 'provisioning', 'configuring'];

/** Adds a batch of devices, provisioning the next while it configures the previous ones. */
export class Commissioner {
  readonly store = createStore<CommissioningState>(() => ({
    discovered: [],
    jobs: [],
    isRunning: false,
  }));
  private readonly discovery: Discovery;
  private readonly jobQueue = new SerialQueue();
  /** Shared by blinks and the job whose turn it is, so a blink waits for one job at most. */
  private readonly connectionQueue = new SerialQueue();
  private readonly abortControllers = new Map<string, AbortController>();
  private readonly nodesByUuid = new Map<string, NewNode>();
  private blinkAbortController: AbortController | undefined;

  constructor(private readonly dependencies: CommissioningDependencies) {
    this.discovery = new Discovery(dependencies.scanner, (discovered) =>
      this.store.setState({ discovered }),
    );
  }

  /** Lists unprovisioned devices until the returned function is called. */
  readonly startDiscovery = (): (() => void) => this.discovery.start();

  /** Blinks an unprovisioned device. Resolves with false if it cannot be reached. */
  readonly blink = async (uuid: string): Promise<boolean> => {
    this.blinkAbortController?.abort();
    this.blinkAbortController = new AbortController();
    const { signal } = this.blinkAbortController;
    try {
      await this.connectionQueue.run(() => this.identifyDevice(uuid, signal), signal);
      return true;
    } catch (error) {
      this.dependencies.reportError(error);
      return isMeshError(error, 'aborted');
    }
  };

  /** Resolves when each of these jobs is done, failed or stopped. Never rejects. */
  readonly start = async (requests: readonly CommissioningRequest[]): Promise<void> => {
    this.blinkAbortController?.abort();
    const stopDiscovery = this.discovery.start();
    void this.jobQueue.run(() => this.waitForBeacon());
    await Promise.all(requests.map((request) => this.runJob(request)));
    stopDiscovery();
  };

  readonly retry = async (uuid: string, setupCode?: string): Promise<void> => {
    const job = this.getJob(uuid);
    if (job) await this.start([{ ...job, setupCode: setupCode ?? job.setupCode }]);
  };

  /** Cancels the jobs that are not yet provisioned. The others finish their configuration. */
  readonly stop = (): void => {
    this.blinkAbortController?.abort();
    for (const { uuid, stage } of this.store.getState().jobs) {
      if (stage !== 'configuring') this.abortControllers.get(uuid)?.abort();
    }
  };

  /** Removes the finished jobs from the list. */
  readonly clear = (): void => {
    this.setJobs(this.store.getState().jobs.filter(({ stage }) => ACTIVE_STAGES.includes(stage)));
  };

  /** Releases the radio. The reconciler later completes the devices that were provisioned. */
  abortJobs(): void {
    this.stop();
    for (const abortController of this.abortControllers.values()) abortController.abort();
  }

  private getJob(uuid: string): CommissioningJob | undefined {
    return this.store.getState().jobs.find((job) => job.uuid === uuid);
  }

  private setJobs(jobs: CommissioningJob[]): void {
    this.store.setState({
      jobs,
      isRunning: jobs.some(({ stage }) => ACTIVE_STAGES.includes(stage)),
    });
  }

  private updateJob(uuid: string, change: Partial<CommissioningJob>): void {
    const deviceId = this.getNode(uuid)?.deviceId ?? null;
    const { jobs } = this.store.getState();
    this.setJobs(jobs.map((job) => (job.uuid === uuid ? { ...job, ...change, deviceId } : job)));
  }

  /** The node of an attempt that got as far as saving its record. */
  private getNode(uuid: string): NewNode | undefined {
    const node = this.nodesByUuid.get(uuid);
    return node && this.dependencies.host.getRecords().devices[node.deviceId] ? node : undefined;
  }

  private async identifyDevice(uuid: string, signal: AbortSignal): Promise<void> {
    const { central, staleGattPeripheralIds } = this.dependencies.scanner;
    const peripheralId = await this.discovery.findPeripheralId(uuid, signal);
    const refreshGatt = staleGattPeripheralIds.has(peripheralId);
    const options = { attentionSeconds: BLINK_SECONDS, refreshGatt, signal };
    const { oobType } = await identifyDevice(central, peripheralId, options).catch(
      (error: unknown) => {
        if (!signal.aborted) staleGattPeripheralIds.add(peripheralId);
        throw error;
      },
    );
    if (oobType & OobTypeFlag.oobRequired) this.discovery.uuidsRequiringSetupCode.add(uuid);
  }

  /** A new node needs the network's current IV index, which a proxy's beacon provides. */
  private async waitForBeacon(): Promise<void> {
    const { host, link } = this.dependencies;
    if (Object.values(host.getRecords().configurations).some(({ isSetUp }) => isSetUp)) {
      await link.waitForConnection({ timeoutMs: BEACON_TIMEOUT_MS });
    }
  }

  private async runJob(request: CommissioningRequest): Promise<void> {
    const { uuid } = request;
    if (this.abortControllers.has(uuid)) return;
    const { reconciler, recordHealth } = this.dependencies;
    const abortController = new AbortController();
    this.abortControllers.set(uuid, abortController);
    reconciler.claimedUuids.add(uuid);
    const job: CommissioningJob = { ...request, deviceId: null, stage: 'waiting', failure: null };
    if (this.getJob(uuid)) this.updateJob(uuid, job);
    else this.setJobs([...this.store.getState().jobs, job]);

    const outcome = await this.runAttempts(request, abortController.signal);
    const node = this.getNode(uuid);
    if (node && outcome.stage === 'failed') recordHealth(node.deviceId, 'failed');
    this.abortControllers.delete(uuid);
    reconciler.claimedUuids.delete(uuid);
    reconciler.requestPass();
    this.updateJob(uuid, outcome);
    if (outcome.stage === 'done') this.nodesByUuid.delete(uuid);
  }

  private async runAttempts(
    request: CommissioningRequest,
    signal: AbortSignal,
  ): Promise<Pick<CommissioningJob, 'stage' | 'failure'>> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        const node = await this.jobQueue.run(() => this.ensureProvisioned(request, signal), signal);
        await configureNode(this.dependencies, node, signal);
        await sendMissedCommand(this.dependencies, node);
        return { stage: 'done', failure: null };
      } catch (error) {
        if (signal.aborted) return { stage: 'stopped', failure: null };
        const permanentFailure = getPermanentFailure(error);
        if (permanentFailure) return { stage: 'failed', failure: permanentFailure };
        this.dependencies.reportError(error);
        if (attemptCount === MAX_ATTEMPT_COUNT) {
          const isProvisioned = this.getJob(request.uuid)?.stage === 'configuring';
          return {
            stage: 'failed',
            failure: isProvisioned ? 'configurationFailed' : 'provisioningFailed',
          };
        }
        this.updateJob(request.uuid, { stage: 'waiting' });
      }
    }
  }

  /** After an interruption, only a new unprovisioned advertisement shows that it did not join. */
  private async findJoinedNode(uuid: string, signal: AbortSignal): Promise<NewNode | undefined> {
    const node = this.getNode(uuid);
    if (!node) return undefined;
    const advertisement = await this.dependencies.scanner.findResult(
      (result) =>
        getUnprovisionedUuid(result) === uuid || result.peripheralId === node.peripheralId,
      { timeoutMs: READVERTISEMENT_TIMEOUT_MS, signal },
    );
    return advertisement?.service === 'provisioning' ? undefined : node;
  }

  private async ensureProvisioned(
    request: CommissioningRequest,
    signal: AbortSignal,
  ): Promise<NewNode> {
    const { uuid } = request;
    const hasCapacity = (): boolean =>
      this.store.getState().jobs.filter(({ stage }) => stage === 'configuring').length <
      MAX_CONFIGURING_COUNT;
    await waitUntil(this.store.subscribe, hasCapacity, { signal });
    const node =
      (await this.findJoinedNode(uuid, signal)) ??
      (await this.connectionQueue.run(() => this.provisionDevice(request, signal), signal));
    throwIfAborted(signal);
    this.discovery.removeDevice(uuid);
    this.updateJob(uuid, { stage: 'configuring' });
    return node;
  }

  private async provisionDevice(
    request: CommissioningRequest,
    signal: AbortSignal,
  ): Promise<NewNode> {
    const { uuid } = request;
    this.updateJob(uuid, { stage: 'provisioning' });
    const peripheralId = await this.discovery.findPeripheralId(uuid, signal);
    const node = { deviceId: this.dependencies.commissioningHost.createId(), peripheralId };
    this.nodesByUuid.set(uuid, node);
    try {
      await provisionNode(this.dependencies, request, node, signal);
      return node;
    } catch (error) {
      if (isMeshError(error, 'staticOobRequired')) this.discovery.uuidsRequiringSetupCode.add(uuid);
      throw error;
    }
  }
}
