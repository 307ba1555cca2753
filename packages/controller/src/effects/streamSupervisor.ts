import type { LightState, NetworkRecords, Device } from '@eavelight/api';
import {
  type DisplayedState,
  findEffect,
  getTargetDevices,
  groupBy,
  isLightStateAnimated,
  PREVIEW_EFFECT_ID,
} from '@eavelight/core';

import { deleteAll, getIds } from '../collections';
import type { ControllerContext, ControllerKind } from '../context';
import type { StreamSettings } from './keyframeStream';
import type { StreamRegistry } from './streamRegistry';
import { readPower } from '../status/readPower';
import { isStandardColorLight } from './lightSelection';
import { StateResender } from './stateResender';

/**
 * How long a controller listens for another one's keyframes before it streams an effect that it did
 * not start. The gateway's delay is shorter, so it takes precedence.
 */
const RESUME_DELAYS_MS: Record<ControllerKind, number> = { gateway: 1_000, phone: 5_000 };
/** A gateway ignores keyframes this soon after a state change: they are the command's retries. */
const COMMAND_RETRY_WINDOW_MS = 10_000;

const MAX_TRUSTED_STATE_AGE_MS = 60_000;

function isStreamCurrent(settings: StreamSettings, state: LightState | undefined): boolean {
  return (
    state?.on === true &&
    state.effectId === settings.effectId &&
    state.brightness === settings.brightness
  );
}

/** Starts and stops streams as the connection, the displayed states and the records change. */
export class StreamSupervisor {
  private readonly pendingIds = new Set<string>();
  private readonly resender: StateResender;
  private readonly unsubscribeFunctions: (() => void)[];
  private resumeTimer: ReturnType<typeof setTimeout> | undefined;
  private lastStateChangeTime = -Infinity;
  private previousRecords: NetworkRecords;
  private wasDeferring = false;

  constructor(
    private readonly context: ControllerContext,
    private readonly registry: StreamRegistry,
  ) {
    this.resender = new StateResender(context);
    this.previousRecords = context.host.getRecords();
    this.unsubscribeFunctions = [
      context.link.subscribeToConnection((isConnected) => {
        if (isConnected) this.scheduleResume(this.getAllDeviceIds());
        else registry.stopStreams();
      }),
      context.status.subscribe(({ kind, deviceIds }) => {
        if (kind === 'lightState') this.handleStateChange(deviceIds);
      }),
      context.host.subscribe(() => this.handleHostChange()),
    ];
  }

  stopStreaming(deviceIds: readonly string[]): void {
    deleteAll(this.pendingIds, deviceIds);
    this.registry.removeLights(deviceIds);
    this.resender.cancelResend(deviceIds);
  }

  handleForeignKeyframe(deviceIds: readonly string[]): void {
    const isRetry = performance.now() - this.lastStateChangeTime < COMMAND_RETRY_WINDOW_MS;
    if (this.context.kind === 'phone' || !isRetry) this.stopStreaming(deviceIds);
  }

  cancelResume(): void {
    clearTimeout(this.resumeTimer);
    this.pendingIds.clear();
  }

  dispose(): void {
    this.cancelResume();
    this.resender.dispose();
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
  }

  private getAllDeviceIds(): string[] {
    return getIds(getTargetDevices(this.context.host.getRecords(), { kind: 'network' }));
  }

  private handleStateChange(deviceIds: readonly string[]): void {
    this.lastStateChangeTime = performance.now();
    const outdatedIds = deviceIds.filter((deviceId) => {
      const settings = this.registry.getSettings(deviceId);
      return (
        settings &&
        !isStreamCurrent(settings, this.context.status.getDisplayedState(deviceId)?.state)
      );
    });
    this.registry.removeLights(outdatedIds);
    this.resender.scheduleResend(outdatedIds, deviceIds);
    this.scheduleResume(deviceIds);
  }

  private handleHostChange(): void {
    const records = this.context.host.getRecords();
    const { effects, groups } = this.previousRecords;
    this.previousRecords = records;
    if (records.effects !== effects || records.groups !== groups) this.restartStreams(records);

    const isDeferring = this.context.isDeferringToGateway();
    if (this.wasDeferring && !isDeferring) this.scheduleResume(this.getAllDeviceIds());
    this.wasDeferring = isDeferring;
  }

  /** Applies edited effects and reordered groups. A deleted effect ends on its steady spread. */
  private restartStreams(records: NetworkRecords): void {
    for (const stream of this.registry.stopStreams()) {
      const { effectId, brightness, lights } = stream.settings;
      const effect =
        effectId === PREVIEW_EFFECT_ID
          ? stream.settings.effect
          : findEffect(effectId, records.effects);
      const devices = lights.flatMap(({ device }) =>
        getTargetDevices(records, { kind: 'device', id: device.id }),
      );
      if (effect) this.registry.startStream(devices, effectId, { effect, brightness });
      else stream.sendSpread().catch((error: unknown) => this.context.reportError(error));
    }
  }

  private scheduleResume(deviceIds: readonly string[]): void {
    const effectDeviceIds = deviceIds.filter(
      (deviceId) => this.context.status.getDisplayedState(deviceId)?.state.mode === 'effect',
    );
    if (effectDeviceIds.length === 0) return;
    for (const deviceId of effectDeviceIds) this.pendingIds.add(deviceId);
    clearTimeout(this.resumeTimer);
    this.resumeTimer = setTimeout(() => this.resumeStreams(), RESUME_DELAYS_MS[this.context.kind]);
  }

  private resumeStreams(): void {
    const { host, link, status } = this.context;
    const records = host.getRecords();
    const idleLights = getTargetDevices(records, { kind: 'network' }).filter(
      ({ id, kind }) =>
        kind === 'light' && this.pendingIds.has(id) && !this.registry.getSettings(id),
    );
    this.pendingIds.clear();
    this.wasDeferring = this.context.isDeferringToGateway();
    if (!link.isConnected() || this.wasDeferring) return;

    for (const [displayed, lights] of groupBy(idleLights, ({ id }) =>
      status.getDisplayedState(id),
    )) {
      if (!displayed) continue;
      this.resumeStream(lights, displayed).catch((error: unknown) =>
        this.context.reportError(error),
      );
    }
  }

  private async resumeStream(lights: readonly Device[], displayed: DisplayedState): Promise<void> {
    const { clock, host, link, status } = this.context;
    const { state, changedAt } = displayed;
    const effect = findEffect(state.effectId, host.getRecords().effects);
    if (!effect || !isLightStateAnimated(state, effect)) return;

    // Keyframes would turn on lights that a phone without internet has turned off since.
    const sample = lights.find(
      (light) => isStandardColorLight(light) && status.getHealth(light.id)?.state !== 'offline',
    );
    if (sample && clock.getTime() - changedAt > MAX_TRUSTED_STATE_AGE_MS) {
      const isOn = await readPower(link, sample).catch(() => link.isConnected());
      if (!isOn) return;
    }
    const unchangedLights = lights.filter(({ id }) => status.getDisplayedState(id) === displayed);
    this.registry.startStream(unchangedLights, effect.id, { effect, brightness: state.brightness });
  }
}
