import type { Rgb } from '../color';
import { findWordCategory, type WordCategory } from './lexicon';
import type { NamedRecord } from './voiceCommand';

/**
 * A `preset` is the name of a scene or an effect. An `unknown` word can be a name. A `remark` is a
 * word that is not part of the command and, given its position, not a name.
 */
export type Token = { words: readonly string[] } & (
  | { type: WordCategory | 'unknown' | 'remark' }
  | { type: 'group'; records: NamedRecord[] }
  | { type: 'preset'; records: NamedRecord[] }
  | { type: 'color'; color: Rgb }
  | { type: 'white'; kelvin: number }
  | { type: 'level'; value: number; hasUnit: boolean; isRelative: boolean }
);

export type TokenType = Token['type'];

export function getTokenText(token: Token | undefined): string {
  return token?.words.join(' ') ?? '';
}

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

export function hasWord(tokens: readonly Token[], ...words: string[]): boolean {
  return tokens.some((token) => words.includes(getTokenText(token)));
}

/** Also finds the word inside a name, such as "Patio Fan". */
export function hasWordOfCategory(tokens: readonly Token[], category: 'fan' | 'light'): boolean {
  return tokens.some(({ words }) => words.some((word) => findWordCategory(word) === category));
}

export function isAboutLight(tokens: readonly Token[]): boolean {
  return (
    hasWordOfCategory(tokens, 'light') ||
    hasToken(tokens, 'brighten', 'dim', 'tooDark', 'tooBright')
  );
}

/** Without a target, "turn it down" or "make it warm" can be about volume or heating. */
export function hasTarget(tokens: readonly Token[]): boolean {
  return isAboutLight(tokens) || hasToken(tokens, 'group', 'fan') || hasWord(tokens, 'everything');
}
