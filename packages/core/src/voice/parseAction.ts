import { isBasicColor } from './colorWords';
import {
  filterTokens,
  getTokenText,
  hasTarget,
  hasToken,
  hasWord,
  hasWordOfCategory,
  isAboutLight,
  isTokenType,
  type Token,
} from './token';
import type { VoiceAction } from './voiceCommand';

const DIM_BRIGHTNESS = 30;
const DEFAULT_BRIGHTNESS_STEP = 25;
const SMALL_BRIGHTNESS_STEP = 10;
const SMALL_STEP_WORDS = ['little', 'bit', 'tad', 'slightly', 'notch', 'touch', 'smidge'];
const SPEED_WORDS = ['slow', 'slowest', 'fast', 'fastest', 'speed'];
/** After a direction, these mean its end: "dim to the max" is the lowest brightness. */
const EXTREME_LEVEL_PATTERN = /^(?:max|min|full)/;
/** These imply a direction: "low lighting" never brightens lights that are already lower. */
const DIRECTIONAL_LEVEL_PATTERN = /^(?:low|high)$|est$/;
/** In "up to eight", a number this small can be a percentage or a level out of ten. */
const MAX_AMBIGUOUS_LEVEL = 10;

/** "On" is a preposition in "the lights on the porch". */
function hasOnParticle(tokens: readonly Token[]): boolean {
  return tokens.some(
    (token, index) =>
      token.type === 'on' &&
      (getTokenText(token) !== 'on' ||
        isTokenType(tokens[index - 1], 'verb', 'group') ||
        !isTokenType(tokens[index + 1], 'determiner', 'group')),
  );
}

/** Without a target, "on" and "off" are about power in "turn it off" and not in "take off". */
function isPowerPhrase(tokens: readonly Token[]): boolean {
  return (
    hasTarget(tokens) || !hasToken(tokens, 'verb') || hasWord(tokens, 'turn', 'switch', 'power')
  );
}

/** The brightness that accompanies a color, white, effect or scene, as in "red at 40 percent". */
export function getSpokenBrightness(tokens: readonly Token[]): { brightness?: number } {
  const [level] = filterTokens(tokens, 'level');
  if (level && !level.isRelative) return { brightness: Math.max(1, level.value) };
  if (hasToken(tokens, 'dim')) return { brightness: DIM_BRIGHTNESS };
  return hasToken(tokens, 'brighten') ? { brightness: 100 } : {};
}

/** Whether the phrase asks for two things that one command cannot do, or for an invalid level. */
export function hasConflict(tokens: readonly Token[]): boolean {
  const appearanceCount = tokens.filter((token) =>
    isTokenType(token, 'color', 'white', 'preset'),
  ).length;
  const levels = filterTokens(tokens, 'level');
  const isIncrease = hasToken(tokens, 'increase', 'brighten');
  if (appearanceCount > 1 || levels.length > 1 || levels.some(({ value }) => value > 100))
    return true;
  if (hasWord(tokens, ...SPEED_WORDS) && !hasWordOfCategory(tokens, 'fan')) return true;
  if (isIncrease && hasToken(tokens, 'dim')) return true;
  if (hasToken(tokens, 'increase') && hasToken(tokens, 'decrease')) return true;
  if (hasToken(tokens, 'tooDark') && hasToken(tokens, 'tooBright')) return true;
  return (
    hasToken(tokens, 'off') &&
    (appearanceCount > 0 || levels.length > 0 || isIncrease || hasOnParticle(tokens))
  );
}

/** "The patio fan and the roofline" also names a target that is not a fan. */
function hasOnlyFanTargets(tokens: readonly Token[]): boolean {
  const groups = filterTokens(tokens, 'group');
  if (groups.every((group) => hasWordOfCategory([group], 'fan'))) return true;
  return groups.length === 1 && !hasToken(tokens, 'conjunction');
}

function parseFanAction(tokens: readonly Token[]): VoiceAction | null {
  const [level] = filterTokens(tokens, 'level');
  if (hasToken(tokens, 'off') || level?.value === 0) return { kind: 'turnOff', deviceKind: 'fan' };
  if (level) {
    const isPercentage = !level.isRelative && (level.hasUnit || level.value > MAX_AMBIGUOUS_LEVEL);
    return isPercentage ? { kind: 'setFanSpeed', fanSpeed: level.value } : null;
  }
  const isOn = hasOnParticle(tokens) || hasToken(tokens, 'impliedOn');
  return isOn ? { kind: 'turnOn', deviceKind: 'fan' } : null;
}

/** "The patio lights" excludes the fans that "the patio" includes. */
function createPowerAction(kind: 'turnOn' | 'turnOff', tokens: readonly Token[]): VoiceAction {
  const isLightOnly = hasToken(tokens, 'light') && !hasWordOfCategory(tokens, 'fan');
  return isLightOnly ? { kind, deviceKind: 'light' } : { kind };
}

function parseAppearanceAction(tokens: readonly Token[]): VoiceAction | null {
  const [colorToken] = filterTokens(tokens, 'color');
  const colorName = getTokenText(colorToken);
  // "Dark" alone does not make "dark chocolate" a color.
  const isColorTarget = hasTarget(tokens.filter((token) => !isTokenType(token, 'dim', 'brighten')));
  if (colorToken && (isColorTarget || isBasicColor(colorName) || tokens.length === 1)) {
    return { kind: 'setColor', colorName, ...colorToken.color, ...getSpokenBrightness(tokens) };
  }
  const [white] = filterTokens(tokens, 'white');
  if (white && (hasTarget(tokens) || white.words.length > 1 || white.words[0] === 'white')) {
    return { kind: 'setWhite', kelvin: white.kelvin, ...getSpokenBrightness(tokens) };
  }
  const isRandomizeVerb = hasWord(tokens, 'randomize', 'randomise', 'surprise');
  const isRandom =
    hasToken(tokens, 'random') &&
    (hasTarget(tokens) || isRandomizeVerb || hasToken(tokens, 'scene', 'effect'));
  return isRandom ? { kind: 'randomizeScene' } : null;
}

function getBrightnessDirection(
  tokens: readonly Token[],
): 'increaseBrightness' | 'decreaseBrightness' | null {
  if (hasToken(tokens, 'decrease', 'dim')) return 'decreaseBrightness';
  return hasToken(tokens, 'increase', 'brighten', 'more') ? 'increaseBrightness' : null;
}

function getBrightnessStep(tokens: readonly Token[]): number {
  return hasWord(tokens, ...SMALL_STEP_WORDS) ? SMALL_BRIGHTNESS_STEP : DEFAULT_BRIGHTNESS_STEP;
}

/** The number is a change in "brighten it 20%", and a level in "brighten it to about 20%". */
function isBareNumber(level: Token, tokens: readonly Token[]): boolean {
  const precedingTokens = tokens.slice(0, tokens.indexOf(level)).slice(-2);
  return /^\d/.test(getTokenText(level)) && !hasWord(precedingTokens, 'to', 'at');
}

function parseBrightnessAction(tokens: readonly Token[]): VoiceAction | null {
  const [level] = filterTokens(tokens, 'level');
  const kind = getBrightnessDirection(tokens);
  if (level && (level.isRelative || (kind && isBareNumber(level, tokens)))) {
    return kind && { kind, amount: level.value };
  }
  if (level?.value === 0) return createPowerAction('turnOff', tokens);
  if (level && DIRECTIONAL_LEVEL_PATTERN.test(getTokenText(level))) {
    const impliedKind = level.value === 100 ? 'increaseBrightness' : 'decreaseBrightness';
    return { kind: impliedKind, amount: 100, limit: level.value };
  }
  if (kind && EXTREME_LEVEL_PATTERN.test(getTokenText(level))) return { kind, amount: 100 };
  if (level && (!kind || level.hasUnit || level.value > MAX_AMBIGUOUS_LEVEL)) {
    return { kind: 'setBrightness', brightness: level.value };
  }
  return kind && { kind, amount: getBrightnessStep(tokens) };
}

/** The action of a phrase that states none, such as "lights out", "too dark" or "I need light". */
function parseImpliedAction(tokens: readonly Token[]): VoiceAction | null {
  const amount = getBrightnessStep(tokens);
  if (hasToken(tokens, 'out')) return createPowerAction('turnOff', tokens);
  if (hasToken(tokens, 'tooDark')) return { kind: 'increaseBrightness', amount };
  if (hasToken(tokens, 'tooBright')) return { kind: 'decreaseBrightness', amount };
  return hasToken(tokens, 'impliedOn', 'on') ? createPowerAction('turnOn', tokens) : null;
}

/** The action of a phrase that names no scene or effect. */
export function parseAction(tokens: readonly Token[]): VoiceAction | null {
  if (hasWordOfCategory(tokens, 'fan') && !isAboutLight(tokens)) {
    if (hasOnlyFanTargets(tokens)) return parseFanAction(tokens);
    if (hasToken(tokens, 'fan', 'level')) return null;
  }
  if (hasToken(tokens, 'off'))
    return isPowerPhrase(tokens) ? createPowerAction('turnOff', tokens) : null;
  const appearanceAction = parseAppearanceAction(tokens);
  if (appearanceAction || hasToken(tokens, 'color', 'white')) return appearanceAction;
  const brightnessAction = hasTarget(tokens) ? parseBrightnessAction(tokens) : null;
  if (brightnessAction || hasToken(tokens, 'level', 'increase', 'decrease'))
    return brightnessAction;
  if (hasOnParticle(tokens) && isPowerPhrase(tokens)) return createPowerAction('turnOn', tokens);
  return hasTarget(tokens) ? parseImpliedAction(tokens) : null;
}
