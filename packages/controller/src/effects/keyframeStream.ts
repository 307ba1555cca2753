import type { Device } from '@eavelight/api';
import {
  convertRgbToMeshHsl,
  getKeyframeColor,
  getKeyframeTiming,
  getSpreadColor,
  type Rgb,
} from '@eavelight/core';
import { delay, encodeTransitionTime, LightHslSetUnacknowledged } from '@eavelight/mesh';

import { type ControllerContext, KEYFRAME_DELAY } from '../context';
import type { MessageOptions } from '../link/meshLink';
import type { EffectPlayback } from './startMessages';

/** A static spread has no later keyframe that would repair a lost message. */
const STATIC_TRANSMISSION_COUNT = 3;
const STATIC_INTERVAL_MS = 3_000;
/** Lets the messages that start the effect precede the first keyframe. */
const START_DELAY_MS = 300;

export interface StreamedLight {
  device: Device;
  /** The position among the `lightCount` standard color lights of the group. */
  lightIndex: number;
}

export interface StreamSettings extends EffectPlayback {
  effectId: string | null;
  groupId: string | null;
  lightCount: number;
  lights: readonly StreamedLight[];
}

interface Destination {
  address: number;
  lightIndex: number;
}

/** Sends the keyframes of one effect to a fixed set of standard lights. */
export class KeyframeStream {
  private readonly abortController = new AbortController();
  private readonly lightDestinations: Destination[];
  private readonly keyframeDestinations: Destination[];

  constructor(
    private readonly context: ControllerContext,
    readonly settings: StreamSettings,
  ) {
    const { effect, lights } = settings;
    this.lightDestinations = lights.map(({ device, lightIndex }) => ({
      address: device.meshAddress,
      lightIndex,
    }));
    this.keyframeDestinations = getKeyframeTiming(effect).isUnison
      ? context
          .getAddresses(lights.map(({ device }) => device))
          .map((address) => ({ address, lightIndex: 0 }))
      : this.lightDestinations;
  }

  get pdusPerKeyframe(): number {
    return this.keyframeDestinations.length;
  }

  /** Resolves when a static effect has been sent or the stream is stopped. */
  async sendKeyframes(getMinIntervalMs: () => number): Promise<void> {
    const { signal } = this.abortController;
    const isStatic = this.settings.effect.pattern === 'static';
    const keyframeCount = isStatic ? STATIC_TRANSMISSION_COUNT : Infinity;
    try {
      await delay(START_DELAY_MS, signal);
      for (let keyframeIndex = 0; keyframeIndex < keyframeCount; keyframeIndex++) {
        const minIntervalMs = Math.max(getMinIntervalMs(), isStatic ? STATIC_INTERVAL_MS : 0);
        await this.sendKeyframe(keyframeIndex, minIntervalMs, signal);
      }
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  stop(): void {
    this.abortController.abort();
  }

  /** Sends as much of the steady spread as the limiter passes without waiting. */
  async sendSpread(): Promise<void> {
    const { effect } = this.settings;
    const options: MessageOptions = { priority: 'interactive' };
    // Lights beyond the budget get the first color from the group message.
    const groupDestinations =
      this.pdusPerKeyframe < this.lightDestinations.length ? this.keyframeDestinations : [];
    for (const { address, lightIndex } of [...groupDestinations, ...this.lightDestinations]) {
      if (!this.context.link.getLimiter()?.getRemainingBudget(options.priority)) return;
      await this.sendColor(address, getSpreadColor(effect, lightIndex), 0, options);
    }
  }

  private async sendKeyframe(
    keyframeIndex: number,
    minIntervalMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    const { effect, lightCount } = this.settings;
    const timing = getKeyframeTiming(effect);
    const intervalMs = Math.max(timing.intervalMs, minIntervalMs);
    for (const { address, lightIndex } of this.keyframeDestinations) {
      const color =
        effect.pattern === 'static'
          ? getSpreadColor(effect, lightIndex)
          : getKeyframeColor(effect, lightIndex, lightCount, keyframeIndex);
      await this.sendColor(address, color, timing.isGradual ? intervalMs : 0, {
        priority: 'background',
        signal,
      });
    }
    // The interval starts after the last write, so that a delayed strobe cannot flash faster.
    await delay(intervalMs, signal);
  }

  private sendColor(
    address: number,
    color: Rgb,
    transitionMs: number,
    options: MessageOptions,
  ): Promise<void> {
    const { link } = this.context;
    const payload = LightHslSetUnacknowledged.encode({
      ...convertRgbToMeshHsl(color, this.settings.brightness),
      tid: link.createTid(),
      transitionTime: encodeTransitionTime(transitionMs),
      delay: KEYFRAME_DELAY,
    });
    return link.send(address, payload, options);
  }
}
