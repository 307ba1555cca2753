import type { EffectDefinition } from '@eavelight/api';
import { type Clock, getSpreadColor } from '@eavelight/core';
import { LightHslStatus } from '@eavelight/mesh';

import { createHslMessage, createLightnessMessage, isDimmable } from '../commands/stateMessages';
import { type CommandMessage, KEYFRAME_DELAY } from '../context';
import {
  ANIMATION_CLOCK_PERIOD_MS,
  AnimationClockSet,
  EFFECT_CHUNK_LENGTH,
  EffectChunk,
  EffectPlay,
  EffectPlayUnacknowledged,
  EffectStatus,
  encodeEffectDefinition,
  getEffectChecksum,
  splitBytes,
} from '../vendor';
import { isPixelLight, isStandardColorLight } from './lightSelection';

const KEYFRAME_TRANSITION = { transitionTime: 0, delay: KEYFRAME_DELAY };

export interface EffectPlayback {
  effect: EffectDefinition;
  brightness: number;
}

export function encodeEffectChunks(effect: EffectDefinition): Uint8Array[] {
  return splitBytes(encodeEffectDefinition(effect), EFFECT_CHUNK_LENGTH).map((data, chunkIndex) =>
    EffectChunk.encode({ chunkIndex, data }),
  );
}

export function encodeAnimationClock(clock: Clock): Uint8Array {
  return AnimationClockSet.encode({
    timeMs: Math.floor(clock.getTime()) % ANIMATION_CLOCK_PERIOD_MS,
  });
}

export function createPlayMessage(
  { effect, brightness }: EffectPlayback,
  layoutAddress: number,
): CommandMessage {
  const values = { checksum: getEffectChecksum(effect), layoutAddress, brightness };
  return {
    unacknowledged: EffectPlayUnacknowledged.encode(values),
    acknowledged: EffectPlay.encode(values),
    isAcknowledgment(payload) {
      const status = EffectStatus.decode(payload);
      return status?.checksum === values.checksum && status.brightness === brightness;
    },
    // Other controllers display and stream the effect on every light at its address.
    appliesTo: isDimmable,
    isRequiredBy: isPixelLight,
  };
}

/** Lights every standard color light at once, because keyframes reach a large group slowly. */
export function createFirstColorMessage(
  { effect, brightness }: EffectPlayback,
  tid: number,
): CommandMessage {
  return {
    ...createHslMessage(getSpreadColor(effect, 0), brightness, { tid, ...KEYFRAME_TRANSITION }),
    // A keyframe can change the color before the light replies.
    isAcknowledgment: (payload) => LightHslStatus.decode(payload) !== null,
    isRequiredBy: isStandardColorLight,
  };
}

/** Lights without color stay a steady white during an effect. */
export function createSteadyWhiteMessage(
  { brightness }: EffectPlayback,
  tid: number,
): CommandMessage {
  return createLightnessMessage(brightness, { tid, ...KEYFRAME_TRANSITION });
}
