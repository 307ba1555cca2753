import type { Clock } from '@eavelight/core';
import { type BleCentral, bytesToHex } from '@eavelight/mesh';

import {
  type DeviceChanges,
  deviceChangesSchema,
  type DeviceSpec,
  deviceSpecSchema,
} from './deviceSpec';
import { Environment } from './environment/environment';
import { describeDevice, summarizeDevice } from './node/describeDevice';
import { createDeviceState, type DeviceState } from './node/deviceState';
import { renderOutput } from './node/lightOutput';
import { SimulatedNode } from './node/simulatedNode';
import { createStatistics, SimulatedCentral } from './radio/simulatedCentral';
import type {
  CentralInfo,
  CentralSettings,
  CentralStatistics,
  DeviceChangePage,
  DeviceInfo,
  Fault,
  HistoryEntry,
  LightOutput,
  LoggedMessage,
  SimulatorOptions,
  SimulatorState,
} from './types';

/** Simulated devices, the radios that reach them, and the means to inspect and disturb both. */
export class Simulator {
  readonly clock: Clock;
  private readonly environment: Environment;
  private readonly centrals = new Map<string, SimulatedCentral>();
  private lastRemovalRevision = 0;

  constructor(options: SimulatorOptions) {
    this.environment = new Environment(options);
    this.clock = this.environment.clock;
    for (const state of options.state?.devices ?? []) this.insertNode(state);
  }

  /** Increases whenever the result of `exportState` may have changed. */
  get revision(): number {
    return this.environment.revision;
  }

  /** Returns the device UUID, which is its ID. A device with the same UUID is replaced. */
  addDevice(spec: DeviceSpec): string {
    const deviceId = this.createNode(deviceSpecSchema.parse(spec));
    this.environment.advertisingChanges.emit();
    return deviceId;
  }

  addDevices(specs: readonly DeviceSpec[]): string[] {
    const deviceIds = deviceSpecSchema
      .array()
      .parse(specs)
      .map((spec) => this.createNode(spec));
    this.environment.advertisingChanges.emit();
    return deviceIds;
  }

  updateDevice(deviceId: string, changes: DeviceChanges): void {
    this.getNode(deviceId).update(deviceChangesSchema.parse(changes));
  }

  /** Performs a factory reset. */
  resetDevice(deviceId: string): void {
    this.getNode(deviceId).reset();
  }

  removeDevice(deviceId: string): void {
    this.getNode(deviceId).stop();
    this.environment.nodes.delete(deviceId);
    this.lastRemovalRevision = ++this.environment.revision;
  }

  getDevice(deviceId: string): DeviceInfo {
    return describeDevice(this.getNode(deviceId));
  }

  listDevices(): DeviceInfo[] {
    this.runDueActions();
    return [...this.environment.nodes.values()].map(describeDevice);
  }

  /** Returns the devices that are animated or changed after `sinceRevision`; all of them for null. */
  getDeviceChanges(sinceRevision: number | null): DeviceChangePage {
    this.runDueActions();
    const isComplete = sinceRevision === null || sinceRevision < this.lastRemovalRevision;
    const devices = [...this.environment.nodes.values()]
      .filter((node) => isComplete || node.revision > sinceRevision || node.isAnimated)
      .map(summarizeDevice);
    return { revision: this.revision, isComplete, devices };
  }

  getOutput(deviceId: string): LightOutput {
    return renderOutput(this.getNode(deviceId));
  }

  /** Returns each change of the device's output, oldest first. */
  getHistory(deviceId: string): HistoryEntry[] {
    const { id } = this.getNode(deviceId);
    return this.environment.history.entries
      .filter((entry) => entry.deviceId === id)
      .map(({ time, output }) => ({ time, output }));
  }

  /** Returns the radio called `name`, which is created on first use. */
  createCentral(name: string, settings: Partial<CentralSettings> = {}): BleCentral {
    this.updateCentral(name, settings);
    return this.getCentral(name);
  }

  updateCentral(name: string, changes: Partial<CentralSettings>): void {
    if (!this.centrals.has(name)) this.centrals.set(name, new SimulatedCentral(this.environment));
    this.getCentral(name).update(changes);
  }

  /** Drops the central's connections. It may connect again. */
  disconnectCentral(name: string): void {
    this.getCentral(name).dropLinks();
  }

  listCentrals(): CentralInfo[] {
    return [...this.centrals].map(([name, central]) => ({ name, ...central.settings }));
  }

  /** Moves the shared clock. Moving it forward runs every scheduled action on the way. */
  setTime(time: number): void {
    this.runDueActions();
    this.environment.clock.setTime(time);
    this.environment.revision++;
    this.runDueActions();
  }

  getTime(): number {
    return this.clock.getTime();
  }

  /** Sets one node's clock, or with null makes it forget the time. */
  setDeviceTime(deviceId: string, time: number | null, utcOffsetMinutes?: number): void {
    const node = this.getNode(deviceId);
    if (!node.settings.isPowered)
      throw new Error(`Device ${deviceId} has no power to keep the time`);
    node.clock.setTime(time, utcOffsetMinutes);
    node.recordOutput();
  }

  /** Sets the IV state of every powered node. */
  setIvIndex(ivIndex: number, isUpdateActive = false): void {
    const changedAt = isUpdateActive ? this.clock.getTime() : null;
    for (const { stack } of this.environment.nodes.values()) {
      stack?.subnet.setIvState({ ivIndex, isUpdateActive, changedAt });
    }
  }

  getStatistics(centralName: string): CentralStatistics {
    return { ...this.getCentral(centralName).statistics };
  }

  getMessages(): LoggedMessage[] {
    return [...this.environment.messages.entries];
  }

  /** Clears the counters of every central, and the message log. */
  resetStatistics(): void {
    for (const central of this.centrals.values()) central.statistics = createStatistics();
    this.environment.messages.clear();
  }

  setLossRate(lossRate: number): void {
    this.environment.lossRate = lossRate;
  }

  /** Makes the node miss the next `count` network PDUs that are addressed to it. */
  dropPdus(deviceId: string, count: number): void {
    this.getNode(deviceId).pendingDropCount = count;
  }

  injectFault(fault: Fault): void {
    this.environment.faults.add(fault);
  }

  clearFaults(): void {
    this.environment.faults.clear();
  }

  /** The result shares objects with the running simulator, so serialize it at once. */
  exportState(): SimulatorState {
    const nodes = [...this.environment.nodes.values()];
    for (const node of nodes) node.flushState();
    return {
      clockOffsetMs: this.environment.clock.offsetMs,
      devices: nodes.map((node) => node.state),
    };
  }

  /** Ends every scan, connection and timer. */
  dispose(): void {
    for (const central of this.centrals.values()) central.dispose();
    for (const node of this.environment.nodes.values()) node.stack?.stop();
    this.environment.cancelTimers();
  }

  private createNode(spec: DeviceSpec): string {
    const uuid = spec.uuid ?? bytesToHex(this.environment.random.getBytes(16));
    if (this.environment.nodes.has(uuid)) this.removeDevice(uuid);
    this.insertNode(createDeviceState(spec, uuid));
    return uuid;
  }

  private insertNode(state: DeviceState): void {
    this.environment.nodes.set(state.settings.uuid, new SimulatedNode(this.environment, state));
  }

  private getNode(deviceId: string): SimulatedNode {
    const node = this.environment.nodes.get(deviceId);
    if (!node) throw new Error(`No simulated device has the ID ${deviceId}`);
    node.runDueActions();
    return node;
  }

  private getCentral(name: string): SimulatedCentral {
    const central = this.centrals.get(name);
    if (!central) throw new Error(`No central has the name ${name}`);
    return central;
  }

  private runDueActions(): void {
    for (const node of this.environment.nodes.values()) node.runDueActions();
  }
}

export function createSimulator(options: SimulatorOptions = {}): Simulator {
  return new Simulator(options);
}
