import type { EffectDefinition } from '@eavelight/api';
import { convertHexToRgb, EFFECT_LIMITS, formatHexColor } from '@eavelight/core';
import {
  bytesField,
  defineMessage,
  enumField,
  type Field,
  listField,
  mapField,
  structField,
  uint16,
  uint8,
  unsignedField,
} from '@eavelight/mesh';

import { computeChecksum, decodeField, encodeField, uint32 } from './fieldCodec';
import { getPixelOpcode } from './vendorModel';

/** Keeps Effect Chunk unsegmented. */
export const EFFECT_CHUNK_LENGTH = 7;
/** The animation clock counts milliseconds since midnight UTC. */
export const ANIMATION_CLOCK_PERIOD_MS = 86_400_000;

const { colorCount, speed } = EFFECT_LIMITS;

const colorField = mapField(
  structField({ r: uint8, g: uint8, b: uint8 }),
  formatHexColor,
  convertHexToRgb,
);

const effectHeaderField = structField({
  pattern: enumField(3, ['static', 'fade', 'chase', 'twinkle', 'strobe', 'wave']),
  direction: enumField(1, ['forward', 'reverse']),
  speed: unsignedField(4, speed.min, speed.max),
  onPixelCount: mapField<number, number>(
    unsignedField(4),
    (wireValue) => wireValue + 1,
    (count) => count - 1,
  ),
  offPixelCount: unsignedField(4),
  colorCount: unsignedField(8, colorCount.min, colorCount.max),
});

/** Self-delimiting, so that tables can embed it. */
export const effectDefinitionField: Field<EffectDefinition> = {
  read(reader) {
    const header = effectHeaderField.read(reader);
    if (!header) return null;
    const { colorCount: itemCount, ...settings } = header;
    const colors = listField(colorField, itemCount).read(reader);
    return colors && { ...settings, colors };
  },
  write(writer, effect, name) {
    effectHeaderField.write(writer, { ...effect, colorCount: effect.colors.length }, name);
    listField(colorField).write(writer, effect.colors, 'colors');
  },
};

export function encodeEffectDefinition(effect: EffectDefinition): Uint8Array {
  return encodeField(effectDefinitionField, effect);
}

export function decodeEffectDefinition(bytes: Uint8Array): EffectDefinition | null {
  return decodeField(effectDefinitionField, bytes);
}

export function getEffectChecksum(effect: EffectDefinition): number {
  return computeChecksum(encodeEffectDefinition(effect));
}

const effectPlay = {
  checksum: uint32,
  layoutAddress: uint16,
  brightness: unsignedField(8, 1, 100),
};

export const EffectChunk = defineMessage(getPixelOpcode(0x01), {
  chunkIndex: unsignedField(8, 0, 7),
  data: bytesField(),
});
export const EffectPlay = defineMessage(getPixelOpcode(0x02), effectPlay);
export const EffectPlayUnacknowledged = defineMessage(getPixelOpcode(0x03), effectPlay);
/** Describes the effect that is playing. Every field is 0 when none is. */
export const EffectStatus = defineMessage(getPixelOpcode(0x04), {
  ...effectPlay,
  brightness: uint8,
});
export const AnimationClockSet = defineMessage(getPixelOpcode(0x05), {
  timeMs: unsignedField(32, 0, ANIMATION_CLOCK_PERIOD_MS - 1),
});
