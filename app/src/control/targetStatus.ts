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
  hasMixedStates,
} from '@eavelight/core';
import { Emitter } from '@eavelight/mesh';

import { RepresentativeDevices } from './representativeDevices';

export type GetDeviceState = (device: Pick<Device, 'id' | 'state'>) => DeviceState;

/**
 * What screens show for a group, zone, device or the network. Each result keeps its identity until
 * its value changes, so a change renders only the components of the targets that it affects.
 */
export class TargetStatus {
  private readonly changes = new Emitter<void>();
  readonly subscribe = this.changes.subscribe;
  /** A new function whenever the health of a device changes. */
  getDeviceState = this.createDeviceStateGetter();
  private derivedStates = new WeakMap<readonly Device[], LightState>();
  private mixedFlags = new WeakMap<readonly Device[], boolean>();
  private offlineCounts = new WeakMap<readonly Device[], number>();
  private readonly lastDeviceStates = new Map<string, DeviceState | undefined>();
  private readonly returnedStates = new Map<string, LightState>();
  private readonly pendingChanges = new Map<string, LightStateChange>();
  private readonly subscriptions: (() => void)[];
  private representatives: RepresentativeDevices | null = null;
  private isNotificationQueued = false;

  constructor(
    private readonly host: Pick<ControllerHost, 'getRecords' | 'subscribe'>,
    private readonly status: StatusStore,
  ) {
    this.subscriptions = [
      host.subscribe(() => this.changes.emit()),
      status.subscribe(({ kind, deviceIds }) => {
        if (kind === 'lightState') {
          this.representatives?.invalidateDevices(deviceIds);
          this.derivedStates = new WeakMap();
          this.mixedFlags = new WeakMap();
        } else {
          if (!this.updateDeviceStates(deviceIds)) return;
          this.offlineCounts = new WeakMap();
          this.getDeviceState = this.createDeviceStateGetter();
        }
        this.queueNotification();
      }),
    ];
  }

  getLightState(target: CommandTarget, deviceKind?: ControlledKind): LightState {
    const allDevices = this.getRepresentatives(target);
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

  hasMixedLights(target: CommandTarget): boolean {
    const lights = splitByKind(this.getRepresentatives(target)).light;
    const isMixed =
      this.mixedFlags.get(lights) ?? hasMixedStates(lights, this.status.getDisplayedState);
    this.mixedFlags.set(lights, isMixed);
    return isMixed;
  }

  /** Whether a command overrides the schedules of any device. */
  hasManualChange(target: CommandTarget): boolean {
    const plan = getSchedulePlan(this.host.getRecords());
    return this.getRepresentatives(target).some(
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

  /** Returns whether a state changed. Most health reports only confirm one. */
  private updateDeviceStates(deviceIds: readonly string[]): boolean {
    const { devices } = this.host.getRecords();
    const getState = (deviceId: string): DeviceState | undefined =>
      this.status.getHealth(deviceId)?.state;
    const hasChange = deviceIds.some(
      (id) => getState(id) !== (this.lastDeviceStates.get(id) ?? devices[id]?.state),
    );
    for (const id of deviceIds) this.lastDeviceStates.set(id, getState(id));
    return hasChange;
  }

  /** A merge reports thousands of changes at once, and each listener may visit every device. */
  private queueNotification(): void {
    if (this.isNotificationQueued) return;
    this.isNotificationQueued = true;
    queueMicrotask(() => {
      this.isNotificationQueued = false;
      this.changes.emit();
    });
  }

  private getDevices(target: CommandTarget): readonly Device[] {
    return getTargetDevices(this.host.getRecords(), target);
  }

  private getRepresentatives(target: CommandTarget): readonly Device[] {
    const { devices, groups } = this.host.getRecords();
    if (
      this.representatives?.tables.devices !== devices ||
      this.representatives.tables.groups !== groups
    ) {
      this.representatives = new RepresentativeDevices({ devices, groups }, this.status);
    }
    return this.representatives.reduceDevices(this.getDevices(target));
  }

  private createDeviceStateGetter(): GetDeviceState {
    return ({ id, state }) => this.status.getHealth(id)?.state ?? state;
  }
}
