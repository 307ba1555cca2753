import { type CompositionElement, OnPowerUp } from '@eavelight/mesh';

import type { DeviceChanges, DeviceSettings } from '../deviceSpec';
import type { Environment } from '../environment/environment';
import type { Transaction } from '../models/transactions';
import { pixelModel } from '../pixel';
import { receiveNeighborBeacons } from '../radio/advertisingBearer';
import type { GattLink } from '../radio/gattLink';
import type { LightOutput } from '../types';
import type { VendorModel } from '../vendorModel';
import { ELEMENTS_BY_TYPE } from './compositions';
import { createFactoryState, type DeviceState, type NodeConfiguration } from './deviceState';
import { Light } from './light';
import { isSameOutput, renderOutput } from './lightOutput';
import { MeshStack } from './meshStack';
import { NodeClock } from './nodeClock';

const NODE_IDENTITY_DURATION_MS = 60_000;

/** One device through provisioning, power loss and reset. Only `state` survives a power loss. */
export class SimulatedNode {
  readonly clock = new NodeClock(this);
  light: Light;
  /** Null unless the node is provisioned and powered. */
  stack: MeshStack | null = null;
  vendorModel: VendorModel | null = null;
  links: GattLink[] = [];
  /** The previous Set of each element, by element index. */
  transactions: Record<number, Transaction> = {};
  pendingDropCount = 0;
  /** The environment's revision at the last change of this node. */
  revision = 0;
  advertisingStartedAt = -Infinity;
  nodeIdentityEndsAt = -Infinity;
  private attentionEndsAt: number | null = null;
  private recordedOutput: LightOutput;

  constructor(
    readonly environment: Environment,
    public state: DeviceState,
  ) {
    this.light = new Light(state);
    if (state.settings.isPowered) this.start();
    this.recordedOutput = renderOutput(this);
    this.markChanged();
  }

  get id(): string {
    return this.settings.uuid;
  }

  get settings(): DeviceSettings {
    return this.state.settings;
  }

  get elements(): CompositionElement[] {
    return ELEMENTS_BY_TYPE[this.settings.type];
  }

  get isConnectable(): boolean {
    return this.settings.isPowered && this.settings.isInRange && this.settings.hopCount === 0;
  }

  get isAnimated(): boolean {
    return this.recordedOutput.mode === 'effect';
  }

  get attentionSeconds(): number {
    if (this.attentionEndsAt === null) return 0;
    return Math.max(0, Math.ceil((this.attentionEndsAt - performance.now()) / 1000));
  }

  setAttention(seconds: number): void {
    this.attentionEndsAt = seconds > 0 ? Math.floor(performance.now()) + seconds * 1000 : null;
    this.recordOutput();
  }

  shouldDropPdu(): boolean {
    if (this.pendingDropCount === 0) return this.environment.isPduLost();
    this.pendingDropCount--;
    return true;
  }

  /** Brings the node up to the current time. Call before reading or changing it. */
  runDueActions(): void {
    if (this.attentionEndsAt !== null && this.attentionSeconds === 0) this.setAttention(0);
    this.clock.runDueActions();
    this.stack?.subnet.completeIvUpdate();
  }

  markChanged(): void {
    this.revision = ++this.environment.revision;
  }

  /** Appends the output to the history if it has changed. */
  recordOutput(time: number = this.environment.clock.getTime()): void {
    this.markChanged();
    const output = renderOutput(this);
    if (isSameOutput(output, this.recordedOutput)) return;
    this.recordedOutput = output;
    this.environment.history.append({ deviceId: this.id, time, output });
  }

  restartAdvertising(): void {
    this.advertisingStartedAt = performance.now();
    this.environment.advertisingChanges.emit();
  }

  setNodeIdentity(isEnabled: boolean): void {
    this.nodeIdentityEndsAt = isEnabled ? performance.now() + NODE_IDENTITY_DURATION_MS : -Infinity;
  }

  completeProvisioning(configuration: NodeConfiguration): void {
    this.state.configuration = configuration;
    this.stack = new MeshStack(this, configuration);
    this.setNodeIdentity(true);
    this.markChanged();
    receiveNeighborBeacons(this);
  }

  update(changes: DeviceChanges): void {
    const wasPowered = this.settings.isPowered;
    Object.assign(this.settings, changes);
    if (wasPowered && !this.settings.isPowered) this.stop();
    if (!wasPowered && this.settings.isPowered) {
      const { onPowerUp } = this.state;
      if (onPowerUp !== OnPowerUp.restore) this.light.setOn(onPowerUp === OnPowerUp.default);
      this.start();
    }
    if (!this.isConnectable) this.dropLinks();
    receiveNeighborBeacons(this);
    this.restartAdvertising();
    this.recordOutput();
  }

  reset(): void {
    this.stop();
    this.state = createFactoryState(this.settings);
    this.light = new Light(this.state);
    if (this.settings.isPowered) this.start();
    this.restartAdvertising();
    this.recordOutput();
  }

  /** Copies the state that the stack and the vendor model hold into `state`. */
  flushState(): void {
    if (this.stack)
      this.stack.configuration.replayEntries = this.stack.subnet.replayList.getEntries();
    if (this.vendorModel) this.state.vendorState = this.vendorModel.getPersistentState();
  }

  /** Discards everything that is held in RAM. */
  stop(): void {
    this.flushState();
    this.dropLinks();
    this.stack?.stop();
    this.stack = null;
    this.vendorModel = null;
    this.transactions = {};
    this.attentionEndsAt = null;
    this.setNodeIdentity(false);
    this.clock.setTime(null);
  }

  private start(): void {
    if (this.state.configuration) this.stack = new MeshStack(this, this.state.configuration);
    if (this.settings.type !== 'pixel') return;
    this.vendorModel = pixelModel.create(
      {
        pixelCount: this.settings.pixelCount,
        getTime: () => this.clock.getTime(),
        getMonotonicTime: () => this.clock.getMonotonicTime(),
        getLightState: () => this.light.target,
        setLightState: (changes) => this.light.setState(changes),
        setOn: (isOn) => this.light.setOn(isOn),
      },
      this.state.vendorState,
    );
  }

  private dropLinks(): void {
    for (const link of this.links) link.drop();
  }
}
