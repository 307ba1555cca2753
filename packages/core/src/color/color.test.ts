import fc from 'fast-check';

import {
  clampKelvin,
  convertHexToRgb,
  convertHsvToRgb,
  convertKelvinToRgb,
  convertMeshHslToRgb,
  convertRgbToHsv,
  convertRgbToMeshHsl,
  formatHexColor,
  getWhiteName,
  parseHexColor,
  WHITE_KELVINS,
} from '.';

const channel = fc.integer({ min: 0, max: 255 });
const colors = fc.tuple(channel, channel, channel).map(([r, g, b]) => ({ r, g, b }));

describe('parseHexColor', () => {
  it.each([
    '#ff8800',
    'FF8800',
    '#F80',
    ' #ff8800\r\n',
    '0xFF8800',
    'ff 88 00',
    '“#ff8800”',
    '#ff8800;',
    '＃ｆｆ８８００',
    '\u200b#ff8800',
  ])('accepts %j', (input) => {
    expect(parseHexColor(input)).toEqual({ r: 255, g: 136, b: 0 });
  });

  it.each(['', '#', '#ff88', '#ff88001', '#gg8800', '##ff8800', '-f8800'])(
    'rejects %j',
    (input) => {
      expect(parseHexColor(input)).toBeNull();
    },
  );
});

it.each([
  ['hex', (color) => convertHexToRgb(formatHexColor(color))],
  ['HSV', (color) => convertHsvToRgb(convertRgbToHsv(color))],
  ['mesh HSL', (color) => convertMeshHslToRgb(convertRgbToMeshHsl(color))],
])('preserves a color through %s', (_name, convertBothWays) => {
  fc.assert(
    fc.property(colors, (color) => expect(convertBothWays(color)).toEqual(color)),
    { numRuns: 2000, seed: 1 },
  );
});

describe('convertRgbToMeshHsl', () => {
  it('sends red at full brightness as lightness 0x8000', () => {
    expect(convertRgbToMeshHsl({ r: 255, g: 0, b: 0 }, 100)).toEqual({
      lightness: 0x8000,
      hue: 0,
      saturation: 0xffff,
    });
  });

  it('dims a pastel color without saturating it', () => {
    expect(convertRgbToMeshHsl({ r: 255, g: 128, b: 128 }, 50)).toEqual({
      lightness: 0x6020,
      hue: 0,
      saturation: 0x54e3,
    });
  });
});

describe('whites', () => {
  it.each([
    [0, 1800],
    [2749, 2700],
    [20_000, 6800],
  ])('clamps %i K to %i K', (kelvin, expected) => {
    expect(clampKelvin(kelvin)).toBe(expected);
  });

  it.each(Object.entries(WHITE_KELVINS))('gives the name %s to %i K', (name, kelvin) => {
    expect(getWhiteName(kelvin)).toBe(name);
  });

  it('displays the range from orange to pale blue', () => {
    expect([1800, 6800].map(convertKelvinToRgb).map(formatHexColor)).toEqual([
      '#ff962d',
      '#dce8ff',
    ]);
  });
});
