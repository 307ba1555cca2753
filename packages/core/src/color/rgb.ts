/** Channels are integers from 0 to 255. */
export interface Rgb {
  r: number;
  g: number;
  b: number;
}

const HEX_INPUT_PATTERN = /^(?:#|0x)?([0-9a-f]{3}|[0-9a-f]{6});?$/;
/** Whitespace, quotes and the zero-width characters that pasted text can carry. */
const IGNORED_CHARACTERS = /[\s"'\u2018\u2019\u201c\u201d\u200b-\u200f\u2060]/g;

/** Converts a stored `#rrggbb` color. Use `parseHexColor` for user input. */
export function convertHexToRgb(hex: string): Rgb {
  'worklet';
  const value = parseInt(hex.slice(1), 16);
  return { r: value >> 16, g: (value >> 8) & 0xff, b: value & 0xff };
}

/** Returns lowercase `#rrggbb`. */
export function formatHexColor({ r, g, b }: Rgb): string {
  'worklet';
  return `#${((r << 16) | (g << 8) | b).toString(16).padStart(6, '0')}`;
}

/** Parses 3 or 6 hex digits in any case, with an optional `#` or `0x`. Returns null otherwise. */
export function parseHexColor(input: string): Rgb | null {
  const text = input.normalize('NFKC').replace(IGNORED_CHARACTERS, '').toLowerCase();
  const digits = HEX_INPUT_PATTERN.exec(text)?.[1];
  if (digits === undefined) return null;
  return convertHexToRgb(`#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`);
}

/** Multiplies every channel by `factor`, from 0 to 1. */
export function scaleRgb({ r, g, b }: Rgb, factor: number): Rgb {
  'worklet';
  return { r: Math.round(r * factor), g: Math.round(g * factor), b: Math.round(b * factor) };
}
