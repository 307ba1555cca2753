import type { Device, LightState } from '@eavelight/api';
import { areLightStatesEqual, groupBy } from '@eavelight/core';

import type { ControllerContext } from '../../context';
import type { StatusChange } from '../../status/statusStore';
import { applyScheduledState, getDisplayedOffState } from './restoreState';
import { getScheduledState, groupDependentDevices, type ScheduledState } from './scheduledState';

/** On a gateway, sends transitions to the devices that cannot store their schedules. */
export class TransitionSender {
  private readonly sentStates = new Map<string, ScheduledState>();
  private readonly offlineIds = new Set<string>();
  private readonly subscriptions: (() => void)[];

  /** `requestUpdate` leads to a call of `sendTransitions`. */
  constructor(
    private readonly context: ControllerContext,
    private readonly requestUpdate: () => void,
  ) {
    this.subscriptions = [
      // A power cut ends the connection, and the lights may have missed a transition.
      context.link.subscribeToConnection(() => {
        this.sentStates.clear();
        requestUpdate();
      }),
      context.status.subscribe((change) => this.handleStatusChange(change)),
    ];
  }

  sendTransitions(): void {
    const { clock, host, link } = this.context;
    if (!link.isConnected()) return;
    for (const [set, setDevices] of groupDependentDevices(host.getRecords())) {
      const scheduled = getScheduledState(set, clock.getTime());
      const devicesByState = groupBy(setDevices, ({ id }) => this.getUnsentState(id, scheduled));
      for (const { id } of setDevices) {
        if (scheduled) this.sentStates.set(id, scheduled);
        else this.sentStates.delete(id);
      }
      for (const [state, devices] of devicesByState) if (state) this.sendState(devices, state);
    }
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private getUnsentState(deviceId: string, scheduled: ScheduledState | null): LightState | null {
    const sent = this.sentStates.get(deviceId);
    const { status } = this.context;
    const isOutdated = scheduled !== null && status.isOlderThan(deviceId, scheduled.changedAt);
    if (status.getDisplayedState(deviceId)?.isManual && !isOutdated) return null;
    // Nothing else would end a schedule that is removed while it runs.
    if (!scheduled) return sent?.state.on ? getDisplayedOffState(this.context, deviceId) : null;
    const isSent =
      sent?.changedAt === scheduled.changedAt && areLightStatesEqual(sent.state, scheduled.state);
    return isSent || scheduled.phase === 'expired' ? null : scheduled.state;
  }

  private sendState(devices: readonly Device[], state: LightState): void {
    applyScheduledState(this.context, devices, state).catch((error: unknown) => {
      for (const { id } of devices) this.sentStates.delete(id);
      this.context.reportError(error);
    });
  }

  /** Sends again to a device that returns, or whose power reads back differently. */
  private handleStatusChange({ kind, deviceIds }: StatusChange): void {
    for (const deviceId of deviceIds) {
      const isStateUnknown =
        kind === 'health' ? this.trackRecovery(deviceId) : this.hasOtherPower(deviceId);
      if (isStateUnknown && this.sentStates.delete(deviceId)) this.requestUpdate();
    }
  }

  /** Returns whether the device was offline and no longer is. */
  private trackRecovery(deviceId: string): boolean {
    if (this.context.status.getHealth(deviceId)?.state !== 'offline')
      return this.offlineIds.delete(deviceId);
    this.offlineIds.add(deviceId);
    return false;
  }

  private hasOtherPower(deviceId: string): boolean {
    const displayed = this.context.status.getDisplayedState(deviceId);
    return (
      displayed?.isManual === false &&
      displayed.state.on !== this.sentStates.get(deviceId)?.state.on
    );
  }
}
