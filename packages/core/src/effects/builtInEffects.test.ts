import { HOLIDAYS } from '../holidays';
import {
  BUILT_IN_EFFECTS,
  effectDefinitionSchema,
  findEffect,
  getHolidayEffect,
  PREVIEW_EFFECT_ID,
  renderFrame,
} from '.';

/** The mean channel difference, out of 255, below which two effects count as looking alike. */
const MIN_MEAN_DIFFERENCE = 12;

function sampleChannels(effect) {
  const frames = Array.from({ length: 20 }, (_, index) => renderFrame(effect, 24, index * 730));
  return frames.flat().flatMap(({ r, g, b }) => [r, g, b]);
}

it('has at least 60 effects with unique IDs and names', () => {
  expect(BUILT_IN_EFFECTS.length).toBeGreaterThanOrEqual(60);
  expect(new Set(BUILT_IN_EFFECTS.map(({ id }) => id)).size).toBe(BUILT_IN_EFFECTS.length);
  expect(new Set(BUILT_IN_EFFECTS.map(({ name }) => name)).size).toBe(BUILT_IN_EFFECTS.length);
});

it('has only effects that the editor accepts', () => {
  expect(
    BUILT_IN_EFFECTS.filter((effect) => !effectDefinitionSchema.safeParse(effect).success),
  ).toEqual([]);
});

it('has no two effects that render alike', () => {
  const samples = BUILT_IN_EFFECTS.map((effect) => ({
    name: effect.name,
    channels: sampleChannels(effect),
  }));
  const similarPairs = samples.flatMap((first, index) =>
    samples
      .slice(index + 1)
      .filter((second) => {
        const difference = first.channels.reduce(
          (sum, value, channelIndex) => sum + Math.abs(value - second.channels[channelIndex]),
          0,
        );
        return difference / first.channels.length < MIN_MEAN_DIFFERENCE;
      })
      .map((second) => [first.name, second.name]),
  );
  expect(similarPairs).toEqual([]);
});

it('has a separate effect for every holiday', () => {
  const effects = HOLIDAYS.map(({ code }) => getHolidayEffect(code));
  expect(effects).not.toContain(null);
  expect(new Set(effects).size).toBe(HOLIDAYS.length);
});

it('has no effect with the preview ID', () => {
  expect(findEffect(PREVIEW_EFFECT_ID, {})).toBeNull();
});
