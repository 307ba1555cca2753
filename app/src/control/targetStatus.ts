import type {
  CommandTarget,
  Device,
  DeviceState,
  LightState,
  LightStateChange,
  SetStateCommand,
} from '@eavelight/api';
import {
  type ControlledKind,
  type ControllerHost,
  getAffectedKinds,
  splitByKind,
  type StatusStore,
} from '@eavelight/controller';
import {
  applyLightStateChange,
  areLightStatesEqual,
  deriveGroupState,
  getSchedulePlan,
  getTargetDevices,
  getTargetKey,
} from '@eavelight/core';
import { Emitter } from '@eavelight/mesh';

export type GetDeviceState = (device: Pick<Device, 'id' | 'state'>) => DeviceState;

/**
 * What screens show for a group, zone, device or the network. Each result keeps its identity until
 * its value changes, so a change renders only the components of the targets that it affects.
 */
export class TargetStatus {
  private readonly changes = new Emitter<void>();
  readonly subscribe = this.changes.subscribe.bind(this.changes);
  /** A new function whenever the health of a device changes. */
  getDeviceState = this.createDeviceStateGetter();
  private derivedStates = new WeakMap<readonly Device[], LightState>();
  private offlineCounts = new WeakMap<readonly Device[], number>();
  private readonly returnedStates = new Map<string, LightState>();
  private readonly pendingChanges = new Map<string, LightStateChange>();
  private readonly subscriptions: (() => void)[];

  constructor(
    private readonly host: Pick<ControllerHost, 'getRecords' | 'subscribe'>,
    private readonly status: StatusStore,
  ) {
    this.subscriptions = [
      host.subscribe(() => this.changes.emit()),
      status.subscribe(({ kind }) => {
        if (kind === 'lightState') {
          this.derivedStates = new WeakMap();
        } else {
          this.offlineCounts = new WeakMap();
          this.getDeviceState = this.createDeviceStateGetter();
        }
        this.changes.emit();
      }),
    ];
  }

  getLightState(target: CommandTarget, deviceKind?: ControlledKind): LightState {
    const allDevices = this.getDevices(target);
    const devices = deviceKind ? splitByKind(allDevices)[deviceKind] : allDevices;
    const derivedState =
      this.derivedStates.get(devices) ?? deriveGroupState(devices, this.status.getDisplayedState);
    this.derivedStates.set(devices, derivedState);
    const targetKey = getTargetKey(target);
    const pendingChange = this.pendingChanges.get(targetKey);
    const isPending =
      pendingChange && (!deviceKind || getAffectedKinds(pendingChange).includes(deviceKind));
    const state = isPending ? applyLightStateChange(derivedState, pendingChange) : derivedState;
    const stateKey = `${targetKey}:${deviceKind}`;
    const returnedState = this.returnedStates.get(stateKey);
    if (returnedState && areLightStatesEqual(returnedState, state)) return returnedState;
    this.returnedStates.set(stateKey, state);
    return state;
  }

  /** Whether a command overrides the schedules of any device. */
  hasManualChange(target: CommandTarget): boolean {
    const plan = getSchedulePlan(this.host.getRecords());
    return this.getDevices(target).some(
      ({ id }) =>
        this.status.getDisplayedState(id)?.isManual && plan.getDeviceSet(id).schedules.length > 0,
    );
  }

  getOfflineDeviceCount(target: CommandTarget): number {
    const devices = this.getDevices(target);
    const offlineCount =
      this.offlineCounts.get(devices) ??
      devices.filter((device) => ['offline', 'failed'].includes(this.getDeviceState(device)))
        .length;
    this.offlineCounts.set(devices, offlineCount);
    return offlineCount;
  }

  /** Shows a command on its target until the returned function is called or a newer one is shown. */
  showPendingCommand({ target, change }: SetStateCommand): () => void {
    const targetKey = getTargetKey(target);
    const pendingChange = { ...this.pendingChanges.get(targetKey), on: true, ...change };
    this.pendingChanges.set(targetKey, pendingChange);
    this.changes.emit();
    return () => {
      if (this.pendingChanges.get(targetKey) !== pendingChange) return;
      this.pendingChanges.delete(targetKey);
      this.changes.emit();
    };
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private getDevices(target: CommandTarget): readonly Device[] {
    return getTargetDevices(this.host.getRecords(), target);
  }

  private createDeviceStateGetter(): GetDeviceState {
    return ({ id, state }) => this.status.getHealth(id)?.state ?? state;
  }
}
