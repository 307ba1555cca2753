import { LIMITS } from '@eavelight/core';
import {
  booleanField,
  defineMessage,
  type Field,
  listField,
  structField,
  uint16,
  unsignedField,
} from '@eavelight/mesh';

import { decodeField, encodeField, uint32 } from './fieldCodec';
import { getPixelOpcode } from './vendorModel';

/** The position of a light within the pixels of one group or zone. */
export interface LayoutEntry {
  groupAddress: number;
  firstPixelIndex: number;
  totalPixelCount: number;
}

export interface PixelLayout {
  pixelCount: number;
  isReversed: boolean;
  /** The first entry is the default for a `layoutAddress` that no entry has. */
  entries: LayoutEntry[];
}

const pixelCount = unsignedField(16, 1, LIMITS.pixelCount);

const layoutField: Field<PixelLayout> = structField({
  pixelCount,
  isReversed: booleanField(8),
  entries: listField(
    structField({ groupAddress: uint16, firstPixelIndex: uint32, totalPixelCount: uint32 }),
  ),
});

export function encodeLayoutTable(layout: PixelLayout): Uint8Array {
  return encodeField(layoutField, layout);
}

export function decodeLayoutTable(bytes: Uint8Array): PixelLayout | null {
  return decodeField(layoutField, bytes);
}

export const PixelCountGet = defineMessage(getPixelOpcode(0x06));
/** The pixel count that the light was built with, which applies until it has a layout table. */
export const PixelCountStatus = defineMessage(getPixelOpcode(0x07), { pixelCount });
