import { distance } from 'fastest-levenshtein';
import { memoizeByIdentity } from '../records/memoize';
import { findColor, findKelvin } from './colorWords';
import { findWordCategory, LEVEL_WORDS } from './lexicon';
import { splitWords } from './splitWords';
import type { NamedRecord } from './voiceCommand';

/** Costs between an exact name (0) and a near miss, which costs its edit distance. */
const PLURAL_MATCH_COST = 0.25;
const PARTIAL_MATCH_COST = 0.5;

export interface NameMatch {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** 0 for the exact name. */
  cost: number;
  /** Every record that matches these words equally well. */
  records: NamedRecord[];
}

interface Span {
  words: readonly string[];
  /** The words without spaces, because recognizers split compounds such as "roof line". */
  key: string;
  digits: string;
}

export function isKnownWord(word: string): boolean {
  return (
    findWordCategory(word) !== undefined ||
    LEVEL_WORDS.has(word) ||
    findKelvin(word) !== null ||
    findColor(word) !== null
  );
}

function createSpan(words: readonly string[]): Span {
  const key = words.join('');
  return { words, key, digits: key.replace(/\D/g, '') };
}

const getNameSpan = memoizeByIdentity((record: NamedRecord) => createSpan(splitWords(record.name)));

/** Words that distinguish one name from its neighbor, so that a near miss is another name. */
function getDistinguishingWords({ words }: Span): string {
  return words.filter((word) => /^(?:[a-z]|north|south|east|west)$/.test(word)).join(' ');
}

function getMaxEditDistance(length: number): number {
  if (length < 5) return 0;
  return length < 10 ? 1 : 2;
}

function getNearMissCost(spoken: Span, name: Span): number | null {
  if (spoken.key === `${name.key}s` || name.key === `${spoken.key}s`) return PLURAL_MATCH_COST;
  const maxDistance = getMaxEditDistance(Math.max(spoken.key.length, name.key.length));
  if (Math.abs(spoken.key.length - name.key.length) > maxDistance || spoken.digits !== name.digits)
    return null;
  const editDistance = distance(spoken.key, name.key);
  if (editDistance > maxDistance || getDistinguishingWords(spoken) !== getDistinguishingWords(name))
    return null;
  // A short command word beside the name, as in "front porch on", is not a misspelling.
  const hasExtraWord =
    spoken.words.length > name.words.length &&
    spoken.words.some((word) => isKnownWord(word) && !name.key.includes(word));
  const containsName =
    spoken.words.length > 1 &&
    [spoken.words.slice(1), spoken.words.slice(0, -1)].some((words) => words.join('') === name.key);
  return hasExtraWord || containsName ? null : editDistance;
}

function getMatchCost(spoken: Span, name: Span, hasUnknownWord: boolean): number | null {
  if (spoken.key === name.key) return 0;
  if (!hasUnknownWord) return null;
  const isPartial = spoken.words.every((word) => name.words.includes(word));
  return getNearMissCost(spoken, name) ?? (isPartial ? PARTIAL_MATCH_COST : null);
}

/** Finds the runs of `words` that name a record: exactly, with a near miss, or in part. */
export function findNameMatches(
  words: readonly string[],
  records: readonly NamedRecord[],
): NameMatch[] {
  // Every group has scenes with the same names.
  const recordsByName = new Map<string, [NamedRecord, ...NamedRecord[]]>();
  for (const record of records) {
    const namedRecords = recordsByName.get(record.name);
    if (namedRecords) namedRecords.push(record);
    else recordsByName.set(record.name, [record]);
  }
  const names = Array.from(recordsByName.values(), (namedRecords) => ({
    namedRecords,
    span: getNameSpan(namedRecords[0]),
  }));
  const maxWordCount = names.reduce((count, { span }) => Math.max(count, span.words.length + 1), 0);
  const isUnknown = words.map((word) => !isKnownWord(word) && !/^\d/.test(word));
  const matches: NameMatch[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const maxEndIndex = Math.min(words.length, startIndex + maxWordCount);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      const spoken = createSpan(words.slice(startIndex, endIndex));
      const hasUnknownWord = isUnknown.slice(startIndex, endIndex).includes(true);
      let match: NameMatch | undefined;
      for (const { namedRecords, span } of names) {
        const cost = getMatchCost(spoken, span, hasUnknownWord);
        if (cost === null) continue;
        if (!match || cost < match.cost) match = { startIndex, endIndex, cost, records: [] };
        if (cost === match.cost) match.records.push(...namedRecords);
      }
      if (match) matches.push(match);
    }
  }
  return matches;
}

export function isPartialMatch({ cost }: NameMatch): boolean {
  return cost === PARTIAL_MATCH_COST;
}

/** Of overlapping matches, keeps the longest, then the closest, then the first in `matches`. */
export function selectMatches<Match extends NameMatch>(matches: readonly Match[]): Match[] {
  const getLength = ({ startIndex, endIndex }: Match): number => endIndex - startIndex;
  const ranked = matches
    .map((match, index) => ({ match, index }))
    .sort(
      (first, second) =>
        getLength(second.match) - getLength(first.match) ||
        first.match.cost - second.match.cost ||
        first.index - second.index,
    );
  const selected: Match[] = [];
  for (const { match } of ranked) {
    const hasOverlap = selected.some(
      (other) => other.startIndex < match.endIndex && match.startIndex < other.endIndex,
    );
    if (!hasOverlap) selected.push(match);
  }
  return selected.sort((first, second) => first.startIndex - second.startIndex);
}
