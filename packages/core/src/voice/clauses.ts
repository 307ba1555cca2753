import { isBaseVerb } from './lexicon';
import {
  filterTokens,
  getTokenText,
  hasToken,
  hasWord,
  isTokenType,
  type Token,
  type TokenType,
} from './token';

const ACTION_TYPES: TokenType[] = [
  'verb',
  'off',
  'brighten',
  'dim',
  'increase',
  'decrease',
  'color',
  'white',
  'preset',
  'level',
];

function isInfinitive([first, second]: readonly Token[]): boolean {
  return getTokenText(first) === 'to' && isTokenType(second, 'remark');
}

/** A statement gives a fact or a purpose, as in "I left the lights on" and "to buy red lights". */
function isStatement(clause: readonly Token[]): boolean {
  if (isInfinitive(clause)) return true;
  return !isBaseVerb(getTokenText(clause[0])) && hasToken(clause, 'subject', 'copula');
}

function isClauseStart(clause: readonly Token[], remaining: readonly Token[]): boolean {
  const [previous, token] = [clause.at(-1), remaining[0]];
  if (isInfinitive(remaining)) return true;
  if (isTokenType(previous, 'determiner')) return false;
  if (isBaseVerb(getTokenText(token)) || isTokenType(token, 'subject', 'subordinator')) return true;
  if (isTokenType(previous, 'preposition')) return false;
  if (isTokenType(previous, 'conjunction') && !isBaseVerb(getTokenText(clause[0]))) return false;
  // A subject, as in "lights off, the baby is asleep".
  if (isTokenType(token, 'determiner')) return isTokenType(remaining[2], 'copula');
  // A request without a verb, as in "I'm home, lights on".
  return (
    isTokenType(token, 'light', 'group', 'more') &&
    (hasWord(clause, 'im', 'its') || hasToken(clause, 'copula'))
  );
}

function splitClauses(tokens: readonly Token[]): Token[][] {
  const clauses: Token[][] = [];
  tokens.forEach((token, index) => {
    const clause = clauses.at(-1);
    if (!clause || isClauseStart(clause, tokens.slice(index))) clauses.push([token]);
    else clause.push(token);
  });
  return clauses;
}

/**
 * Reduces each statement to its complaint and, if no request names a target, its possible targets:
 * "the patio is too bright, turn it off" keeps the patio, and "I'm off, dim it all" loses "off".
 */
export function selectRequestTokens(tokens: readonly Token[]): Token[] {
  const clauses = splitClauses(tokens);
  const requests = clauses.filter((clause) => !isStatement(clause)).flat();
  const keptTypes: TokenType[] = ['unsupported', 'tooDark', 'tooBright'];
  if (!hasToken(requests, 'group')) {
    keptTypes.push('unknown', 'light', 'fan');
    if (!hasWord(requests, 'all', 'everything')) keptTypes.push('group');
  }
  return clauses.flatMap((clause) =>
    isStatement(clause) ? clause.filter((token) => isTokenType(token, ...keptTypes)) : clause,
  );
}

function getTokensBetweenGroups(tokens: readonly Token[]): Token[] {
  const types = tokens.map(({ type }) => type);
  return tokens.slice(types.indexOf('group'), types.lastIndexOf('group'));
}

/** Detects "porch on and dim the patio", and "turn off the lights and dim the patio". */
export function hasSeveralCommands(tokens: readonly Token[]): boolean {
  const types = tokens.map(({ type }) => type);
  const [lightIndex, groupIndex] = [types.indexOf('light'), types.indexOf('group')];
  if (groupIndex === -1) return false;
  return (
    hasToken(getTokensBetweenGroups(tokens), ...ACTION_TYPES) ||
    (lightIndex !== -1 && hasToken(tokens.slice(lightIndex, groupIndex), 'conjunction'))
  );
}

/** The second name in "tree 2 in the back yard" locates the first and is not a target. */
export function selectTargetGroups(tokens: readonly Token[]): (Token & { type: 'group' })[] {
  const groups = filterTokens(tokens, 'group');
  const separators = getTokensBetweenGroups(tokens);
  const isLocated =
    groups.length === 2 &&
    hasToken(separators, 'determiner') &&
    hasWord(separators, 'in', 'on', 'at', 'of', 'by', 'near') &&
    !hasToken(separators, 'conjunction');
  return isLocated ? groups.slice(0, 1) : groups;
}
