import type { Device } from '@eavelight/api';
import { getGroupDevices } from '@eavelight/core';
import { LIMITER_WINDOW_MS } from '@eavelight/mesh';

import { getIds } from '../collections';
import type { ControllerContext } from '../context';
import { KeyframeStream, type StreamSettings } from './keyframeStream';
import { findLayoutGroup, isStandardColorLight } from './lightSelection';
import type { EffectPlayback } from './startMessages';

/** The share of the background budget for all streams together. The reconciler keeps the rest. */
const MAX_KEYFRAME_PDUS_PER_WINDOW = 45;

/** The running streams. A light belongs to at most one. */
export class StreamRegistry {
  private readonly streams = new Set<KeyframeStream>();
  private readonly streamsByDeviceId = new Map<string, KeyframeStream>();

  constructor(private readonly context: ControllerContext) {}

  getSettings(deviceId: string): StreamSettings | undefined {
    return this.streamsByDeviceId.get(deviceId)?.settings;
  }

  /** Streams to the standard color lights among `devices`, joining their group's equal stream. */
  startStream(
    devices: readonly Device[],
    effectId: string | null,
    { effect, brightness }: EffectPlayback,
  ): void {
    const deviceIds = new Set(getIds(devices.filter(isStandardColorLight)));
    if (deviceIds.size === 0) return;
    const records = this.context.host.getRecords();
    const groupId = findLayoutGroup(records, devices)?.id ?? null;
    for (const { settings } of this.streams) {
      const isEqual = settings.effect === effect && settings.brightness === brightness;
      if (!isEqual || groupId === null || settings.groupId !== groupId) continue;
      for (const { device } of settings.lights) deviceIds.add(device.id);
    }
    this.removeLights([...deviceIds]);

    const orderedLights = (groupId ? getGroupDevices(records, groupId) : devices).filter(
      isStandardColorLight,
    );
    const lights = orderedLights
      .map((device, lightIndex) => ({ device, lightIndex }))
      .filter(({ device }) => deviceIds.has(device.id));
    this.addStream({
      effect,
      brightness,
      effectId,
      groupId,
      lights,
      lightCount: orderedLights.length,
    });
  }

  /** The other lights of each affected stream continue in a new one. */
  removeLights(deviceIds: readonly string[]): void {
    if (this.streams.size === 0) return;
    const removedIds = new Set(deviceIds);
    for (const stream of new Set(deviceIds.flatMap((id) => this.streamsByDeviceId.get(id) ?? []))) {
      this.removeStream(stream);
      const lights = stream.settings.lights.filter(({ device }) => !removedIds.has(device.id));
      if (lights.length > 0) this.addStream({ ...stream.settings, lights });
    }
  }

  /** Returns the streams that were running. */
  stopStreams(): KeyframeStream[] {
    const streams = [...this.streams];
    for (const stream of streams) this.removeStream(stream);
    return streams;
  }

  private addStream(settings: StreamSettings): void {
    const stream = new KeyframeStream(this.context, settings);
    this.streams.add(stream);
    for (const { device } of settings.lights) this.streamsByDeviceId.set(device.id, stream);
    void stream
      .sendKeyframes(() => this.getMinIntervalMs())
      .catch((error: unknown) => this.context.reportError(error))
      .finally(() => this.removeStream(stream));
  }

  private removeStream(stream: KeyframeStream): void {
    if (!this.streams.delete(stream)) return;
    stream.stop();
    for (const { device } of stream.settings.lights) this.streamsByDeviceId.delete(device.id);
  }

  /** The time in which the budget allows one keyframe of every stream. */
  private getMinIntervalMs(): number {
    const pduCount = [...this.streams].reduce((sum, stream) => sum + stream.pdusPerKeyframe, 0);
    return Math.ceil((pduCount * LIMITER_WINDOW_MS) / MAX_KEYFRAME_PDUS_PER_WINDOW);
  }
}
