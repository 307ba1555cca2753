import { clampKelvin, type Rgb } from '../color';
import { findColor, findKelvin } from './colorWords';
import { findWordCategory, LEVEL_WORDS, rewriteIdioms, type WordCategory } from './lexicon';
import { findNameMatches, isPartialMatch, type NameMatch, selectMatches } from './matchNames';
import type { NamedRecord, VoiceNames } from './voiceCommand';

const MAX_COLOR_WORD_COUNT = 3;
/** "At 7" is a time of day, and "at 70" a level. */
const LAST_HOUR = 24;
/** A number without a unit is a level only after one of these. Elsewhere it is part of a name. */
const LEVEL_PREFIXES = ['to', 'at', 'brightness', 'speed', 'level'];

/** A `preset` is the name of a scene or an effect. */
export type Token = { words: readonly string[] } & (
  | { type: WordCategory | 'unknown' }
  | { type: 'group'; records: NamedRecord[] }
  | { type: 'preset'; records: NamedRecord[] }
  | { type: 'color'; color: Rgb }
  | { type: 'white'; kelvin: number }
  | { type: 'level'; value: number; hasUnit: boolean; isRelative: boolean }
);

export type TokenType = Token['type'];

export function filterTokens<Type extends TokenType>(
  tokens: readonly Token[],
  type: Type,
): (Token & { type: Type })[] {
  return tokens.filter((token): token is Token & { type: Type } => token.type === type);
}

export function isTokenType(token: Token | undefined, ...types: TokenType[]): boolean {
  return token !== undefined && types.includes(token.type);
}

export function hasToken(tokens: readonly Token[], ...types: TokenType[]): boolean {
  return tokens.some((token) => types.includes(token.type));
}

function readNumber(words: readonly string[], index: number): Token | null {
  const [word = '', unit = ''] = words.slice(index);
  const previousWord = words[index - 1] ?? '';
  if (!/^\d+$/.test(word)) return null;
  const value = Number(word);
  if (unit === 'k' || unit === 'kelvin')
    return { type: 'white', words: [word, unit], kelvin: clampKelvin(value) };
  const isRelative =
    ['by', 'up', 'down'].includes(previousWord) ||
    /^(?:brighter|dimmer|darker|more|less)$/.test(words[index + 2] ?? '');
  if (unit === 'percent')
    return { type: 'level', words: [word, unit], value, hasUnit: true, isRelative };
  if (previousWord === 'at' && value <= LAST_HOUR) return { type: 'unsupported', words: [word] };
  if (!isRelative && !LEVEL_PREFIXES.includes(previousWord)) return null;
  return { type: 'level', words: [word], value, hasUnit: false, isRelative };
}

function readColor(words: readonly string[], index: number, isPhraseStart: boolean): Token | null {
  // "Light" is a shade in "to light blue", and the noun in "make the light blue".
  const allowsShade =
    isPhraseStart || ['to', 'a', 'light', 'lights', 'it'].includes(words[index - 1] ?? '');
  if (words[index] === 'light' && !allowsShade) return null;
  for (let wordCount = MAX_COLOR_WORD_COUNT; wordCount > 0; wordCount--) {
    const colorWords = words.slice(index, index + wordCount);
    const kelvin = findKelvin(colorWords.join(''));
    if (kelvin !== null) return { type: 'white', words: colorWords, kelvin };
    const color = findColor(colorWords.join(''));
    if (color) return { type: 'color', words: colorWords, color };
  }
  return null;
}

function readWord(word: string): Token {
  const value = LEVEL_WORDS.get(word);
  if (value !== undefined)
    return { type: 'level', words: [word], value, hasUnit: true, isRelative: false };
  return { type: findWordCategory(word) ?? 'unknown', words: [word] };
}

function readTokens(spokenWords: readonly string[], isPhraseStart: boolean): Token[] {
  const words = rewriteIdioms(spokenWords);
  const tokens: Token[] = [];
  let index = 0;
  while (index < words.length) {
    const token =
      readNumber(words, index) ??
      readColor(words, index, isPhraseStart && index === 0) ??
      readWord(words[index] ?? '');
    tokens.push(token);
    index += token.words.length;
  }
  return tokens;
}

/** One misspelled word needs a cue: "turn on the front" must not play Frost on all lights. */
function isPresetMatch(match: NameMatch, words: readonly string[]): boolean {
  if (isPartialMatch(match)) return false;
  if (match.cost === 0 || match.endIndex - match.startIndex > 1) return true;
  return words
    .map(findWordCategory)
    .some((category) => category === 'scene' || category === 'effect');
}

/** A known word is part of a name in "the pool house" and "the lower deck". */
function markNameWords(tokens: readonly Token[]): Token[] {
  return tokens.map((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isCompound =
      token.type === 'filler' &&
      token.words[0] === 'house' &&
      isTokenType(previous, 'group', 'color', 'unknown');
    const isAdjective =
      isTokenType(token, 'increase', 'decrease') &&
      previous?.words[0] === 'the' &&
      isTokenType(next, 'group', 'light', 'unknown');
    return isCompound || isAdjective ? { type: 'unknown', words: token.words } : token;
  });
}

/** A group named "Lights" is not meant by "the patio lights". */
function findGroupMatches(words: readonly string[], groups: VoiceNames['groups']): NameMatch[] {
  const matches = findNameMatches(words, groups);
  const specificMatches = matches.filter(
    ({ startIndex, endIndex }) =>
      findWordCategory(words.slice(startIndex, endIndex).join(' ')) !== 'light',
  );
  return specificMatches.length > 0 ? specificMatches : matches;
}

/** Matches names first, so that a name may contain any word, and classifies the remaining words. */
export function tokenizeWords(
  words: readonly string[],
  { groups, scenes, effects }: VoiceNames,
): Token[] {
  const presetMatches = findNameMatches(words, [...scenes, ...effects]).filter((match) =>
    isPresetMatch(match, words),
  );
  const matches = selectMatches([
    ...findGroupMatches(words, groups).map((match) => ({ ...match, type: 'group' as const })),
    ...presetMatches.map((match) => ({ ...match, type: 'preset' as const })),
  ]);
  const tokens: Token[] = [];
  let index = 0;
  for (const { type, records, startIndex, endIndex } of matches) {
    tokens.push(...readTokens(words.slice(index, startIndex), index === 0));
    tokens.push({ type, records, words: words.slice(startIndex, endIndex) });
    index = endIndex;
  }
  return markNameWords([...tokens, ...readTokens(words.slice(index), index === 0)]);
}
