import { clampKelvin } from '../color';
import { classifyByPosition } from './classifyByPosition';
import { findColor, findKelvin } from './colorWords';
import { NAME_PLACEHOLDER, rewriteIdioms } from './idioms';
import { correctSpelling, findWordCategory, LEVEL_WORDS } from './lexicon';
import { findNameMatches, isKnownWord, type NameMatch, selectMatches } from './matchNames';
import type { Token } from './token';
import type { VoiceNames } from './voiceCommand';

const MAX_COLOR_WORD_COUNT = 3;
/** "At 7" is a time of day, and "at 70" a level. */
const LAST_HOUR = 24;
/** A number without a unit is a level only after one of these. Elsewhere it is part of a name. */
const LEVEL_PREFIXES = ['to', 'at', 'brightness', 'speed', 'level'];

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

function readColor(words: readonly string[], index: number): Token | null {
  // "Light" is a shade in "to light blue", and the noun in "make the light blue".
  const allowsShade =
    index === 0 || ['to', 'a', 'light', 'lights', 'it'].includes(words[index - 1] ?? '');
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

/** `nameTokens` has one token for each `NAME_PLACEHOLDER` in `words`. */
function readTokens(words: readonly string[], nameTokens: readonly Token[]): Token[] {
  const remainingNames = [...nameTokens];
  const tokens: Token[] = [];
  let index = 0;
  while (index < words.length) {
    const word = words[index] ?? '';
    const name = word === NAME_PLACEHOLDER ? remainingNames.shift() : undefined;
    const token = name ?? readNumber(words, index) ?? readColor(words, index) ?? readWord(word);
    tokens.push(token);
    index += name ? 1 : token.words.length;
  }
  return tokens;
}

/** One misspelled word needs a cue: "turn on the front" must not play Frost on all lights. */
function isPresetMatch(match: NameMatch, words: readonly string[]): boolean {
  if (match.cost === 0 || match.endIndex - match.startIndex > 1) return true;
  return words
    .map(findWordCategory)
    .some((category) => category === 'scene' || category === 'effect');
}

/** Whether `match` is one command word outside a list of names. "House" stays a name. */
function isCommandWord({ startIndex, endIndex }: NameMatch, words: readonly string[]): boolean {
  const text = words.slice(startIndex, endIndex).join(' ');
  return (
    isKnownWord(text) &&
    (text === 'all' || findWordCategory(text) !== 'attribute') &&
    (findWordCategory(text) === 'light' ||
      !words.slice(Math.max(0, startIndex - 2), endIndex + 1).includes('and'))
  );
}

/** Groups named "Lights" and "Max" are not meant by "the patio lights to max". */
function findGroupMatches(words: readonly string[], groups: VoiceNames['groups']): NameMatch[] {
  const matches = findNameMatches(words, [groups], { allowsPartialName: true });
  const specificMatches = matches.filter((match) => !isCommandWord(match, words));
  return specificMatches.length > 0 ? specificMatches : matches;
}

/** Matches names first, so that a name may contain any word, and classifies the remaining words. */
export function tokenizeWords(
  words: readonly string[],
  { groups, scenes, effects }: VoiceNames,
): Token[] {
  const presetMatches = findNameMatches(words, [scenes, effects]).filter((match) =>
    isPresetMatch(match, words),
  );
  const matches = selectMatches([
    ...findGroupMatches(words, groups).map((match) => ({ ...match, type: 'group' as const })),
    ...presetMatches.map((match) => ({ ...match, type: 'preset' as const })),
  ]);
  const template = words.map(correctSpelling);
  for (const { startIndex, endIndex } of [...matches].reverse()) {
    template.splice(startIndex, endIndex - startIndex, NAME_PLACEHOLDER);
  }
  const nameTokens = matches.map(({ type, records, startIndex, endIndex }) => ({
    type,
    records,
    words: words.slice(startIndex, endIndex),
  }));
  return classifyByPosition(readTokens(rewriteIdioms(template), nameTokens));
}
