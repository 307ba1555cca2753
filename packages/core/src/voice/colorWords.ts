import cssColors from 'color-name';
import { convertHexToRgb, type Rgb, WHITE_KELVINS } from '../color';

/** These replace the CSS values, several of which look dim or washed out on LEDs. */
const BASIC_COLORS = new Map(
  Object.entries({
    red: '#ff0000',
    orange: '#ff6a00',
    amber: '#ff9500',
    gold: '#ffb300',
    yellow: '#ffe600',
    green: '#00ff00',
    teal: '#00ffc8',
    cyan: '#00ffff',
    blue: '#0000ff',
    indigo: '#4b00ff',
    purple: '#8000ff',
    violet: '#a64dff',
    magenta: '#ff00ff',
    pink: '#ff4da6',
  }),
);

const CSS_COLORS = new Map(Object.entries(cssColors));

const KELVINS_BY_WORD = new Map(
  Object.entries({
    ...WHITE_KELVINS,
    warmer: WHITE_KELVINS.warm,
    natural: WHITE_KELVINS.neutral,
    cooler: WHITE_KELVINS.cool,
    cold: WHITE_KELVINS.cool,
  }),
);

/** A basic color is a command by itself. Other names, such as "salmon", need a mention of lights. */
export function isBasicColor(name: string): boolean {
  return BASIC_COLORS.has(name);
}

/** `name` has no spaces. It can have a suffix, as in "pinkish", "bluish" or "redder". */
export function findColor(name: string): Rgb | null {
  const stem = name.replace(/(?:ish|er)$/, '');
  const variants = stem === name ? [name] : [stem, `${stem}e`, stem.slice(0, -1)];
  const hex = variants.map((variant) => BASIC_COLORS.get(variant)).find(Boolean);
  if (hex) return convertHexToRgb(hex);
  const channels = CSS_COLORS.get(name);
  if (!channels || name === 'black') return null;
  return { r: channels[0], g: channels[1], b: channels[2] };
}

/** `name` has no spaces, as in "white", "warm" or "warmwhite". */
export function findKelvin(name: string): number | null {
  if (name === 'white') return WHITE_KELVINS.neutral;
  return KELVINS_BY_WORD.get(name.replace(/white$/, '')) ?? null;
}
