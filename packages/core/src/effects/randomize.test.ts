import fc from 'fast-check';

import { convertHexToRgb, convertRgbToHsv } from '../color';
import { createRandomEffect, effectDefinitionSchema, suggestEffectName } from '.';

function createEffects(effectCount, getRandom) {
  let previous = null;
  return Array.from(
    { length: effectCount },
    () => (previous = createRandomEffect(previous, getRandom)),
  );
}

function createSeededRandom() {
  const values = fc.sample(fc.noBias(fc.nat(9_999)), { numRuns: 10_000, seed: 1 });
  return () => values.pop() / 10_000;
}

const effects = createEffects(1000, createSeededRandom());

it('uses every moving pattern except strobe', () => {
  expect(new Set(effects.map(({ pattern }) => pattern))).toEqual(
    new Set(['wave', 'chase', 'twinkle', 'fade']),
  );
});

it.each([
  ['a seeded source', effects],
  ['a constant source', createEffects(50, () => 0)],
])('never repeats the previous palette with %s', (_name, sequence) => {
  const palettes = sequence.map(({ colors }) => colors.join());
  expect(palettes.filter((palette, index) => palette === palettes[index - 1])).toEqual([]);
});

it('creates valid effects', () => {
  expect(effects.filter((effect) => !effectDefinitionSchema.safeParse(effect).success)).toEqual([]);
});

it('uses only colors at full value', () => {
  const values = effects.flatMap(({ colors }) =>
    colors.map((hex) => convertRgbToHsv(convertHexToRgb(hex)).value),
  );
  expect(new Set(values)).toEqual(new Set([1]));
});

it('suggests a name from the first hue and the pattern', () => {
  expect(
    suggestEffectName({ ...effects[0], pattern: 'wave', colors: ['#8000ff', '#ffffff'] }),
  ).toBe('Violet Wave');
});
