import { isBasicColor } from './colorWords';
import { findWordCategory } from './lexicon';
import { filterTokens, hasToken, isTokenType, type Token } from './tokenize';
import type { VoiceAction } from './voiceCommand';

const DIM_BRIGHTNESS = 30;
const DEFAULT_BRIGHTNESS_STEP = 25;
const SMALL_BRIGHTNESS_STEP = 10;
const SMALL_STEP_WORDS = ['little', 'bit', 'tad', 'slightly', 'notch', 'touch'];
/** After a direction, these mean its end: "dim to the max" is the lowest brightness. */
const EXTREME_LEVEL_PATTERN = /^(?:max|min|full)|est$/;
/** In "up to eight", a number this small can be a percentage or a level out of ten. */
const MAX_AMBIGUOUS_LEVEL = 10;

/** Also finds the word inside a name, such as "Patio Fan". */
export function hasWordOfCategory(tokens: readonly Token[], category: 'fan' | 'light'): boolean {
  return tokens.some(({ words }) => words.some((word) => findWordCategory(word) === category));
}

/** "On" is a preposition in "the lights on the porch". */
function hasOnParticle(tokens: readonly Token[]): boolean {
  return tokens.some(
    (token, index) =>
      token.type === 'on' &&
      (isTokenType(tokens[index - 1], 'verb', 'group') ||
        !isTokenType(tokens[index + 1], 'determiner', 'group')),
  );
}

/** The brightness that accompanies a color, white, effect or scene, as in "red at 40 percent". */
export function getSpokenBrightness(tokens: readonly Token[]): { brightness?: number } {
  const [level] = filterTokens(tokens, 'level');
  if (level && !level.isRelative) return { brightness: Math.max(1, level.value) };
  if (hasToken(tokens, 'dim')) return { brightness: DIM_BRIGHTNESS };
  return hasToken(tokens, 'brighten') ? { brightness: 100 } : {};
}

/** Whether the phrase asks for two things that one command cannot do, or for a level above 100. */
export function hasConflict(tokens: readonly Token[]): boolean {
  const appearanceCount = tokens.filter((token) =>
    isTokenType(token, 'color', 'white', 'preset'),
  ).length;
  const levels = filterTokens(tokens, 'level');
  const isIncrease = hasToken(tokens, 'increase', 'brighten');
  if (appearanceCount > 1 || levels.length > 1 || levels.some(({ value }) => value > 100))
    return true;
  if (isIncrease && hasToken(tokens, 'dim')) return true;
  if (hasToken(tokens, 'increase') && hasToken(tokens, 'decrease')) return true;
  return (
    hasToken(tokens, 'off') &&
    (appearanceCount > 0 || levels.length > 0 || isIncrease || hasOnParticle(tokens))
  );
}

function parseFanAction(tokens: readonly Token[]): VoiceAction | null {
  const [level] = filterTokens(tokens, 'level');
  if (hasToken(tokens, 'off') || level?.value === 0) return { kind: 'turnOff', isFanOnly: true };
  if (level) return level.isRelative ? null : { kind: 'setFanSpeed', fanSpeed: level.value };
  return hasToken(tokens, 'on') ? { kind: 'turnOn', isFanOnly: true } : null;
}

function parseAppearanceAction(tokens: readonly Token[], hasSubject: boolean): VoiceAction | null {
  const [colorToken] = filterTokens(tokens, 'color');
  const colorName = colorToken?.words.join(' ') ?? '';
  if (colorToken && (hasSubject || isBasicColor(colorName) || tokens.length === 1)) {
    return { kind: 'setColor', colorName, ...colorToken.color, ...getSpokenBrightness(tokens) };
  }
  const [white] = filterTokens(tokens, 'white');
  if (white && (hasSubject || white.words.length > 1 || white.words[0] === 'white')) {
    return { kind: 'setWhite', kelvin: white.kelvin, ...getSpokenBrightness(tokens) };
  }
  const isRandomizeVerb = tokens.some(({ words }) =>
    /^(?:randomi[sz]e|surprise)$/.test(words.join(' ')),
  );
  const isRandom =
    hasToken(tokens, 'random') &&
    (hasSubject || isRandomizeVerb || hasToken(tokens, 'scene', 'effect'));
  return isRandom ? { kind: 'randomizeScene' } : null;
}

function getBrightnessDirection(
  tokens: readonly Token[],
): 'increaseBrightness' | 'decreaseBrightness' | null {
  if (hasToken(tokens, 'decrease', 'dim')) return 'decreaseBrightness';
  return hasToken(tokens, 'increase', 'brighten', 'more') ? 'increaseBrightness' : null;
}

function parseBrightnessAction(tokens: readonly Token[]): VoiceAction | null {
  const [level] = filterTokens(tokens, 'level');
  const kind = getBrightnessDirection(tokens);
  if (level?.isRelative) return kind && { kind, amount: level.value };
  if (level?.value === 0) return { kind: 'turnOff' };
  if (kind && EXTREME_LEVEL_PATTERN.test(level?.words[0] ?? '')) return { kind, amount: 100 };
  if (level && (!kind || level.hasUnit || level.value > MAX_AMBIGUOUS_LEVEL)) {
    return { kind: 'setBrightness', brightness: level.value };
  }
  const isSmallStep = tokens.some(({ words }) => SMALL_STEP_WORDS.includes(words.join(' ')));
  return kind && { kind, amount: isSmallStep ? SMALL_BRIGHTNESS_STEP : DEFAULT_BRIGHTNESS_STEP };
}

/** The action of a phrase that names no scene or effect. */
export function parseAction(tokens: readonly Token[]): VoiceAction | null {
  const isAboutLight = hasWordOfCategory(tokens, 'light') || hasToken(tokens, 'brighten', 'dim');
  if (hasWordOfCategory(tokens, 'fan') && !isAboutLight) return parseFanAction(tokens);
  if (hasToken(tokens, 'off')) return { kind: 'turnOff' };

  // Without a subject, "turn it down" or "make it warm" can be about volume or heating.
  const hasSubject =
    isAboutLight ||
    hasToken(tokens, 'group') ||
    tokens.some(({ words }) => words[0] === 'everything');
  const action =
    parseAppearanceAction(tokens, hasSubject) ??
    (hasSubject ? parseBrightnessAction(tokens) : null);
  if (action) return action;
  const hasUnusedWord = hasToken(tokens, 'color', 'white', 'level', 'increase', 'decrease');
  return hasToken(tokens, 'on') && !hasUnusedWord ? { kind: 'turnOn' } : null;
}
