import { isBaseVerb } from './lexicon';
import {
  getTokenText,
  hasTarget,
  hasToken,
  isTokenType,
  type Token,
  type TokenType,
} from './token';

/** Excludes nouns such as "family", "holly" and "butterfly". */
const ADVERB_PATTERN = /^.{3,}(?:al|ful|ous|ing|[edkt])ly$/;
/** These select a place without a determiner or preposition, as in "I'm upstairs". */
const PLACE_ADVERB_PATTERN = /(?:stairs|side|doors?|yard|front)$/;

function findPreviousToken(
  preceding: readonly Token[],
  ...skippedTypes: TokenType[]
): Token | undefined {
  return preceding.filter((token) => !isTokenType(token, ...skippedTypes)).at(-1);
}

/** A lexicon word is part of a name in "the pool house", "the lower deck" and "the computer". */
function isUsedAsName(token: Token, previous: Token | undefined, next: Token | undefined): boolean {
  const word = getTokenText(token);
  if (token.type === 'attribute') {
    return word === 'house' && isTokenType(previous, 'group', 'color', 'effect', 'unknown');
  }
  if (!['the', 'my', 'our'].includes(getTokenText(previous))) return false;
  if (isTokenType(token, 'filler', 'verb')) return word !== 'power' && getTokenText(next) !== 'of';
  return (
    isTokenType(token, 'increase', 'decrease', 'level', 'effect') &&
    isTokenType(next, 'group', 'light', 'unknown') &&
    getTokenText(next) !== 'brightness'
  );
}

/** The word after "I", "it's" or "the baby is" is a verb or an adjective. */
function isPredicatePosition(preceding: readonly Token[]): boolean {
  const previous = findPreviousToken(preceding, 'filler');
  if (isTokenType(previous, 'subject', 'copula') || getTokenText(previous) === 'be') return true;
  return /\b(?:(?:want|need|like|have|trying|time|about|hard|ready) to|(?:kind|sort) of)$/.test(
    preceding.slice(-2).map(getTokenText).join(' '),
  );
}

/** An indefinite noun is an amount in "dim the lights a smidge", and a state in "I have a cold". */
function isIndefinitePosition(preceding: readonly Token[]): boolean {
  if (!['a', 'an'].includes(getTokenText(preceding.at(-1)))) return false;
  const governor = preceding.at(-2);
  if (getTokenText(governor) === 'have') return isTokenType(preceding.at(-3), 'subject');
  return (
    hasToken(preceding, 'light', 'group') &&
    preceding.length > 2 &&
    isTokenType(governor, 'light', 'group', 'increase', 'decrease', 'brighten', 'dim')
  );
}

/** The first word of "dial down the lights" is a verb. */
function isVerbPosition(
  preceding: readonly Token[],
  [particle, next, ...rest]: readonly Token[],
): boolean {
  return (
    findPreviousToken(preceding, 'filler') === undefined &&
    ['up', 'down'].includes(getTokenText(particle)) &&
    getTokenText(next) === 'the' &&
    !hasToken(rest, 'copula')
  );
}

/**
 * The word before a request addresses the assistant if it follows a greeting or the request names
 * its own group. Otherwise it can be the target, as in "garage, turn off the lights".
 */
function isWakeWordPosition(preceding: readonly Token[], following: readonly Token[]): boolean {
  const hasGreeting = ['hey', 'hi', 'hello'].includes(getTokenText(preceding.at(-1)));
  return (
    (hasGreeting || (preceding.length === 0 && hasToken(following, 'group'))) &&
    isBaseVerb(getTokenText(following.find(({ type }) => type !== 'filler'))) &&
    hasToken(following, 'light', 'group')
  );
}

/** The position of "work" in "work brighter", "dim work" and "lights off at work". */
function isTargetPosition(preceding: readonly Token[], [next]: readonly Token[]): boolean {
  const governor = findPreviousToken(preceding, 'determiner', 'attribute', 'filler');
  if (governor === undefined) {
    return !isTokenType(next, 'context', 'copula') && !isBaseVerb(getTokenText(next));
  }
  if (['to', 'for'].includes(getTokenText(governor))) return false;
  const endsRequest =
    hasToken(preceding, 'light', 'group') &&
    !isTokenType(governor, 'preposition', 'conjunction', 'on', 'verb');
  return !endsRequest && !isTokenType(governor, 'subject', 'copula', 'subordinator', 'remark');
}

function isRemark(token: Token, preceding: readonly Token[], following: readonly Token[]): boolean {
  const word = getTokenText(token);
  if (/^\d/.test(word) || PLACE_ADVERB_PATTERN.test(word)) return false;
  // The word selects a target in "garage lights off", and ends a clause in "I'm leaving, lights off".
  const endsClause = getTokenText(preceding.at(-1)) === 'im' && /(?:ing|ed)$/.test(word);
  if (isTokenType(following[0], 'light', 'group', 'fan', 'on', 'off') && !endsClause) return false;
  return (
    ADVERB_PATTERN.test(word) ||
    (token.type === 'context' && !isTargetPosition(preceding, following)) ||
    isPredicatePosition(preceding) ||
    isIndefinitePosition(preceding) ||
    isVerbPosition(preceding, following) ||
    isWakeWordPosition(preceding, following)
  );
}

/**
 * Gives the type `unknown` to each word that can be an unmatched name, and `remark` to each word
 * outside the command whose position rules that out. A word in any other position stays `unknown`.
 */
export function classifyByPosition(tokens: readonly Token[]): Token[] {
  const allowsRemarks = hasTarget(tokens) || hasToken(tokens, 'preset');
  const classified: Token[] = [];
  tokens.forEach((token, index) => {
    const { words } = token;
    if (isTokenType(token, 'unknown', 'context')) {
      const isIgnored = allowsRemarks && isRemark(token, classified, tokens.slice(index + 1));
      classified.push({ type: isIgnored ? 'remark' : 'unknown', words });
    } else {
      const isName = isUsedAsName(token, classified.at(-1), tokens[index + 1]);
      classified.push(isName ? { type: 'unknown', words } : token);
    }
  });
  return classified;
}
