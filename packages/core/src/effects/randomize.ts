import type { EffectDefinition } from '@eavelight/api';
import { convertHexToRgb, convertHsvToRgb, convertRgbToHsv, formatHexColor } from '../color';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

type Choices<Item> = readonly [Item, ...Item[]];

/** A hue offset in degrees from the base hue, and a saturation. */
type HarmonyColor = readonly [hueOffset: number, saturation: number];

/** Consecutive palettes start at least this many degrees apart, so that they look different. */
const MIN_HUE_CHANGE = 45;

// prettier-ignore
const HARMONIES: Choices<readonly HarmonyColor[]> = [
  [[0, 0.95], [30, 0.9], [60, 0.85]], // Analogous
  [[0, 0.95], [-25, 0.85], [-50, 0.9], [-75, 0.75]], // Wide analogous
  [[0, 0.95], [25, 0.8], [190, 0.85]], // Analogous with a complementary accent
  [[0, 0.95], [0, 0.4], [180, 0.9]], // Complementary with a tint
  [[0, 0.9], [150, 0.8], [210, 0.8]], // Split complementary
  [[0, 0.6], [120, 0.55], [240, 0.6]], // Pastel triad
  [[0, 1], [10, 0.6], [20, 0.15]], // Tints of one hue
];

const PATTERNS = ['wave', 'chase', 'twinkle', 'fade'] as const;

/** One name for every 30 degrees of hue, starting at red. */
// prettier-ignore
const HUE_NAMES = [
  'Ruby', 'Amber', 'Golden', 'Lime', 'Emerald', 'Mint',
  'Lagoon', 'Azure', 'Sapphire', 'Violet', 'Orchid', 'Rose',
];

const PATTERN_NAMES = {
  static: 'Glow',
  fade: 'Drift',
  chase: 'Chase',
  twinkle: 'Sparkle',
  strobe: 'Flash',
  wave: 'Wave',
};

function pickItem<Item>(items: Choices<Item>, getRandom: RandomSource): Item {
  return items[Math.floor(getRandom() * items.length)] ?? items[0];
}

function getBaseHue({ colors }: EffectDefinition): number {
  return convertRgbToHsv(convertHexToRgb(colors[0] ?? '#000000')).hue;
}

/** An effect on a color harmony. It never strobes and never repeats the palette of `previous`. */
export function createRandomEffect(
  previous: EffectDefinition | null,
  getRandom: RandomSource = Math.random,
): EffectDefinition {
  const baseHue = previous
    ? getBaseHue(previous) + MIN_HUE_CHANGE + getRandom() * (360 - 2 * MIN_HUE_CHANGE)
    : getRandom() * 360;
  const pattern = pickItem(PATTERNS, getRandom);
  return {
    pattern,
    colors: pickItem(HARMONIES, getRandom).map(([hueOffset, saturation]) =>
      formatHexColor(convertHsvToRgb({ hue: baseHue + hueOffset, saturation, value: 1 })),
    ),
    speed: pickItem([3, 4, 5, 6, 7], getRandom),
    direction: pickItem(['forward', 'reverse'] as const, getRandom),
    onPixelCount: pattern === 'chase' ? pickItem([2, 3, 4], getRandom) : 1,
    offPixelCount: 0,
  };
}

/** A default name from the first color and the pattern, such as "Violet Wave". */
export function suggestEffectName(effect: EffectDefinition): string {
  const hueIndex = Math.round((getBaseHue(effect) / 360) * HUE_NAMES.length) % HUE_NAMES.length;
  return `${HUE_NAMES[hueIndex]} ${PATTERN_NAMES[effect.pattern]}`;
}
