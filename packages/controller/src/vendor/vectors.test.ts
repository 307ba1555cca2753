import { formatHexColor, renderFrame } from '@eavelight/core';
import { bytesToHex, countPdus, hexToBytes } from '@eavelight/mesh';

import vectors from '../../../../docs/vendor-model.vectors.json';
import { encodeEffectChunks } from '../effects/startMessages';
import * as vendor from '.';

it.each(vectors.messages)('encodes and decodes $name', ({ name, values, payload }) => {
  const fields = 'data' in values ? { ...values, data: hexToBytes(values.data) } : values;
  expect(bytesToHex(vendor[name].encode(fields))).toBe(payload);
  expect(vendor[name].decode(hexToBytes(payload))).toEqual(fields);
});

it('encodes and decodes the layout table', () => {
  const { layout, bytes } = vectors.layoutTable;
  expect(bytesToHex(vendor.encodeLayoutTable(layout))).toBe(bytes);
  expect(vendor.decodeLayoutTable(hexToBytes(bytes))).toEqual(layout);
});

describe.each(vectors.effects)('$definition.pattern', ({ definition, bytes, checksum, frames }) => {
  it('has the documented bytes and checksum', () => {
    expect(bytesToHex(vendor.encodeEffectDefinition(definition))).toBe(bytes);
    expect(vendor.decodeEffectDefinition(hexToBytes(bytes))).toEqual(definition);
    expect(vendor.getEffectChecksum(definition)).toBe(checksum);
  });

  it.each(frames)('renders the frame at $timeMs ms', ({ timeMs, pixels }) => {
    expect(renderFrame(definition, pixels.length, timeMs).map(formatHexColor)).toEqual(pixels);
  });
});

it.each([
  ['an unknown pattern', '160002ff00000000ff'],
  ['speed 0', '000002ff00000000ff'],
  ['one color', '100001ff0000'],
  ['a truncated color', '100002ff000000'],
])('rejects a definition with %s', (_name, bytes) => {
  expect(vendor.decodeEffectDefinition(hexToBytes(bytes))).toBeNull();
});

it('sends 16 colors in eight unsegmented chunks', () => {
  const effect = { ...vectors.effects[0].definition, colors: Array(16).fill('#ffffff') };
  expect(encodeEffectChunks(effect).map(({ length }) => countPdus(length))).toEqual(
    Array(8).fill(1),
  );
});
