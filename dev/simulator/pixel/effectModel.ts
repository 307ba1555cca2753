import type { EffectDefinition } from '@eavelight/api';
import {
  ANIMATION_CLOCK_PERIOD_MS,
  AnimationClockSet,
  EFFECT_CHUNK_LENGTH,
  EffectChunk,
  effectDefinitionField,
  EffectPlay,
  EffectPlayUnacknowledged,
  EffectStatus,
  getEffectChecksum,
  PixelCountGet,
  PixelCountStatus,
  type PixelLayout,
} from '@eavelight/controller';
import {
  convertRgbToMeshHsl,
  formatHexColor,
  getSpreadColor,
  renderPixel,
  scaleRgb,
} from '@eavelight/core';
import { BitReader, type MessageValues } from '@eavelight/mesh';

import type { VendorModelHost } from '../vendorModel';

const STAGING_BUFFER_LENGTH = 8 * EFFECT_CHUNK_LENGTH;

export interface Playback {
  effect: EffectDefinition;
  /** From 1 to 100. */
  brightness: number;
  /** The group address whose layout entry applies. */
  layoutAddress: number;
}

/** Receives, stores and renders the effect of one pixel light. */
export class EffectModel {
  private readonly stagingBuffer = new Uint8Array(STAGING_BUFFER_LENGTH);
  private clockOffsetMs = 0;

  constructor(
    private readonly host: VendorModelHost,
    private playback: Playback | null,
  ) {}

  getPersistentState(): Playback | null {
    return this.playback;
  }

  playEffect(playback: Playback): void {
    this.playback = playback;
    const hsl = convertRgbToMeshHsl(getSpreadColor(playback.effect, 0), playback.brightness);
    this.host.setLightState({ mode: 'color', ...hsl });
  }

  stopEffect(): void {
    this.playback = null;
  }

  /** Aligns the animation clock with the node's clock. */
  resetAnimationClock(): void {
    this.clockOffsetMs = 0;
  }

  handleMessage(payload: Uint8Array): Uint8Array | null {
    if (PixelCountGet.decode(payload))
      return PixelCountStatus.encode({ pixelCount: this.host.pixelCount });

    const chunk = EffectChunk.decode(payload);
    if (chunk && chunk.data.length <= EFFECT_CHUNK_LENGTH) {
      this.stagingBuffer.set(chunk.data, chunk.chunkIndex * EFFECT_CHUNK_LENGTH);
    }
    const clock = AnimationClockSet.decode(payload);
    if (clock) this.clockOffsetMs = clock.timeMs - this.getClockSource();

    const acknowledgedPlay = EffectPlay.decode(payload);
    const play = acknowledgedPlay ?? EffectPlayUnacknowledged.decode(payload);
    if (play) this.handlePlay(play);
    return acknowledgedPlay && this.encodeStatus();
  }

  renderPixels(storedLayout: PixelLayout | null): string[] | null {
    if (!this.playback) return null;
    const { effect, brightness, layoutAddress } = this.playback;
    const { pixelCount, isReversed, entries } = storedLayout ?? {
      pixelCount: this.host.pixelCount,
      isReversed: false,
      entries: [],
    };
    const entry = entries.find(({ groupAddress }) => groupAddress === layoutAddress) ?? entries[0];
    const { firstPixelIndex = 0, totalPixelCount = pixelCount } = entry ?? {};
    const timeMs = this.getAnimationTime();
    return Array.from({ length: this.host.pixelCount }, (_, wireIndex) => {
      if (wireIndex >= pixelCount) return '#000000';
      const pixelIndex = firstPixelIndex + (isReversed ? pixelCount - 1 - wireIndex : wireIndex);
      const color = renderPixel(effect, pixelIndex, totalPixelCount, timeMs);
      return formatHexColor(scaleRgb(color, brightness / 100));
    });
  }

  private getClockSource(): number {
    return this.host.getTime() ?? this.host.getMonotonicTime();
  }

  /** The sum is negative after the simulator's clock was moved back. */
  private getAnimationTime(): number {
    const remainder = (this.getClockSource() + this.clockOffsetMs) % ANIMATION_CLOCK_PERIOD_MS;
    return (remainder + ANIMATION_CLOCK_PERIOD_MS) % ANIMATION_CLOCK_PERIOD_MS;
  }

  private handlePlay({ checksum, ...settings }: MessageValues<typeof EffectPlay>): void {
    const stagedEffect = effectDefinitionField.read(new BitReader(this.stagingBuffer));
    const effect = [stagedEffect, this.playback?.effect].find(
      (candidate) => candidate && getEffectChecksum(candidate) === checksum,
    );
    if (effect) this.playEffect({ effect, ...settings });
  }

  private encodeStatus(): Uint8Array {
    if (!this.playback)
      return EffectStatus.encode({ checksum: 0, layoutAddress: 0, brightness: 0 });
    return EffectStatus.encode({
      ...this.playback,
      checksum: getEffectChecksum(this.playback.effect),
    });
  }
}
