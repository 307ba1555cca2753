import type { DeviceState, LightStateChange, NetworkStatus } from '@eavelight/api';
import {
  applyLightStateChange,
  type Clock,
  DEFAULT_LIGHT_STATE,
  type DisplayedState,
  groupBy,
} from '@eavelight/core';
import { Emitter } from '@eavelight/mesh';

/** Another controller's clock may be this far ahead before its `changedAt` counts as wrong. */
const MAX_CLOCK_SKEW_MS = 60_000;

export interface ObservedHealth {
  state: DeviceState;
  /** `Date.now()` in milliseconds. */
  observedAt: number;
}

/** `local` changes are uploaded, `transient` ones are not, and `merged` ones came from elsewhere. */
export type StatusOrigin = 'local' | 'transient' | 'merged';

export interface StatusChange {
  kind: 'lightState' | 'health';
  deviceIds: readonly string[];
  origin: StatusOrigin;
}

/** Displayed state and health per device. Devices that changed together share one entry. */
export class StatusStore {
  private readonly displayedStates = new Map<string, DisplayedState>();
  private readonly health = new Map<string, ObservedHealth>();
  private readonly changes = new Emitter<StatusChange>();
  readonly subscribe = this.changes.subscribe;

  constructor(private readonly clock: Clock) {}

  readonly getDisplayedState = (deviceId: string): DisplayedState | undefined =>
    this.displayedStates.get(deviceId);

  readonly getHealth = (deviceId: string): ObservedHealth | undefined => this.health.get(deviceId);

  /** Overwrites the state, whatever its `changedAt`. */
  setDisplayedState(
    deviceIds: readonly string[],
    displayed: DisplayedState,
    origin: StatusOrigin,
  ): void {
    for (const deviceId of deviceIds) this.displayedStates.set(deviceId, displayed);
    if (deviceIds.length > 0) this.changes.emit({ kind: 'lightState', deviceIds, origin });
  }

  /** Whether a change at `changedAt` wins a merge. A state that is dated in the future loses. */
  isOlderThan(deviceId: string, changedAt: number, now = this.clock.getTime()): boolean {
    const current = this.displayedStates.get(deviceId);
    if (!current) return true;
    const maxTime = now + MAX_CLOCK_SKEW_MS;
    const isCurrentValid = current.changedAt <= maxTime;
    if (isCurrentValid !== changedAt <= maxTime) return !isCurrentValid;
    return current.changedAt < changedAt;
  }

  /** Sets the state where the current one is older. */
  mergeDisplayedState(
    deviceIds: readonly string[],
    displayed: DisplayedState,
    origin: StatusOrigin,
  ): void {
    const now = this.clock.getTime();
    const changedIds = deviceIds.filter((id) => this.isOlderThan(id, displayed.changedAt, now));
    this.setDisplayedState(changedIds, displayed, origin);
  }

  /** Applies a manual `change` to each device's own state. */
  applyChange(
    deviceIds: readonly string[],
    change: LightStateChange,
    origin: StatusOrigin,
    time = this.clock.getTime(),
  ): void {
    const idsByState = groupBy(deviceIds, this.getDisplayedState);
    // The change must win a merge against the states that it replaces, despite clock skew.
    let changedAt = time;
    for (const previous of idsByState.keys()) {
      if (previous && previous.changedAt < time + MAX_CLOCK_SKEW_MS) {
        changedAt = Math.max(changedAt, previous.changedAt + 1);
      }
    }
    const statesByValue = new Map<string, DisplayedState>();
    for (const [previous, ids] of idsByState) {
      const state = applyLightStateChange(previous?.state ?? DEFAULT_LIGHT_STATE, change);
      const stateKey = JSON.stringify(state);
      const displayed = statesByValue.get(stateKey) ?? { state, changedAt, isManual: true };
      statesByValue.set(stateKey, displayed);
      for (const deviceId of ids) this.displayedStates.set(deviceId, displayed);
    }
    if (deviceIds.length > 0) this.changes.emit({ kind: 'lightState', deviceIds, origin });
  }

  setHealth(deviceIds: readonly string[], health: ObservedHealth, origin: StatusOrigin): void {
    for (const deviceId of deviceIds) this.health.set(deviceId, health);
    if (deviceIds.length > 0) this.changes.emit({ kind: 'health', deviceIds, origin });
  }

  /** Merges a status from the server or the cache; the latest entry wins for each device. */
  mergeStatus({ health, lightStates }: NetworkStatus): void {
    for (const { deviceIds, state, changedAt, isManual } of lightStates) {
      const displayed = { state, changedAt: Date.parse(changedAt), isManual };
      this.mergeDisplayedState(deviceIds, displayed, 'merged');
    }
    for (const { deviceIds, state, observedAt: observedAtText } of health) {
      const observedAt = Date.parse(observedAtText);
      const changedIds = deviceIds.filter(
        (deviceId) => (this.health.get(deviceId)?.observedAt ?? -Infinity) < observedAt,
      );
      this.setHealth(changedIds, { state, observedAt }, 'merged');
    }
  }

  /** Serializes the entries of the given devices, by default all. */
  getStatus(
    lightStateIds: Iterable<string> = this.displayedStates.keys(),
    healthIds: Iterable<string> = this.health.keys(),
  ): NetworkStatus {
    const status: NetworkStatus = { health: [], lightStates: [] };
    for (const [entry, deviceIds] of groupBy(lightStateIds, this.getDisplayedState)) {
      if (!entry) continue;
      const changedAt = new Date(entry.changedAt).toISOString();
      status.lightStates.push({ ...entry, deviceIds, changedAt });
    }
    for (const [entry, deviceIds] of groupBy(healthIds, this.getHealth)) {
      if (!entry) continue;
      const observedAt = new Date(entry.observedAt).toISOString();
      status.health.push({ ...entry, deviceIds, observedAt });
    }
    return status;
  }
}
