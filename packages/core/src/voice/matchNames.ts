import { distance } from 'fastest-levenshtein';
import { memoizeByIdentity } from '../records/memoize';
import { findColor, findKelvin } from './colorWords';
import { findWordCategory, LEVEL_WORDS } from './lexicon';
import { splitWords } from './splitWords';
import type { NamedRecord } from './voiceCommand';

/** Costs between an exact name (0) and a near miss, which costs its edit distance. */
const PLURAL_MATCH_COST = 0.25;
const PARTIAL_MATCH_COST = 0.5;
const MAX_EDIT_DISTANCE = 2;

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
  lastLetter: string;
}

/** Records share an entry if they have the same name, as the scenes of most groups do. */
interface NameEntry extends Span {
  records: NamedRecord[];
}

interface NameIndex {
  /** Keyed by `getShapeKey`. */
  entriesByShape: Map<string, NameEntry[]>;
  entriesByWord: Map<string, NameEntry[]>;
  maxWordCount: number;
}

export function isKnownWord(word: string): boolean {
  const category = findWordCategory(word);
  return (
    (category !== undefined && category !== 'context') ||
    LEVEL_WORDS.has(word) ||
    findKelvin(word) !== null ||
    findColor(word) !== null
  );
}

function createSpan(words: readonly string[]): Span {
  const key = words.join('');
  return { words, key, digits: key.replace(/\D/g, ''), lastLetter: key.slice(-1) };
}

/** A near miss has the digits of its name, and nearly its length. */
function getShapeKey(digits: string, length: number): string {
  return `${digits}:${length}`;
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

const getNameIndex = memoizeByIdentity((records: readonly NamedRecord[]): NameIndex => {
  const recordsByName = new Map<string, NamedRecord[]>();
  for (const record of records) appendValue(recordsByName, record.name, record);
  const index: NameIndex = { entriesByShape: new Map(), entriesByWord: new Map(), maxWordCount: 0 };
  recordsByName.forEach((namedRecords, name) => {
    const span = createSpan(splitWords(name));
    const { words, key, digits } = span;
    const entry = { ...span, records: namedRecords };
    appendValue(index.entriesByShape, getShapeKey(digits, key.length), entry);
    for (const word of words) appendValue(index.entriesByWord, word, entry);
    index.maxWordCount = Math.max(index.maxWordCount, words.length);
  });
  return index;
});

/** Words that distinguish one name from its neighbor, so that a near miss is another name. */
function getDistinguishingWords({ words }: Span): string {
  return words.filter((word) => /^(?:[a-z]|north|south|east|west)$/.test(word)).join(' ');
}

function getMaxEditDistance(length: number): number {
  if (length < 5) return 0;
  return length < 10 ? 1 : MAX_EDIT_DISTANCE;
}

function getNearMissCost(spoken: Span, name: Span): number | null {
  // Skips most edit distances, at the cost of a name with errors at both ends.
  if (spoken.key[0] !== name.key[0] && spoken.lastLetter !== name.lastLetter) return null;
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

/** Returns the cost of each entry that `spoken` matches. Command words match only exactly. */
function findEntryCosts(
  spoken: Span,
  index: NameIndex,
  allowsPartialName: boolean,
): Map<NameEntry, number> {
  const costs = new Map<NameEntry, number>();
  const unknownWord = spoken.words.find((word) => !isKnownWord(word) && !/^\d/.test(word));
  if (allowsPartialName && unknownWord) {
    for (const entry of index.entriesByWord.get(unknownWord) ?? []) {
      if (spoken.words.every((word) => entry.words.includes(word)))
        costs.set(entry, PARTIAL_MATCH_COST);
    }
  }
  const maxOffset = unknownWord ? MAX_EDIT_DISTANCE : 0;
  for (let offset = -maxOffset; offset <= maxOffset; offset++) {
    const shapeKey = getShapeKey(spoken.digits, spoken.key.length + offset);
    for (const entry of index.entriesByShape.get(shapeKey) ?? []) {
      const nearMissCost = unknownWord ? getNearMissCost(spoken, entry) : null;
      const cost = entry.key === spoken.key ? 0 : nearMissCost;
      if (cost !== null) costs.set(entry, cost);
    }
  }
  return costs;
}

/**
 * Finds the runs of `words` that name a record: exactly, with a near miss, or, with
 * `allowsPartialName`, in part. Each of `recordLists` is indexed once and must be immutable.
 */
export function findNameMatches(
  words: readonly string[],
  recordLists: readonly (readonly NamedRecord[])[],
  { allowsPartialName = false } = {},
): NameMatch[] {
  const indexes = recordLists.map(getNameIndex);
  // A recognizer can split one word of a name.
  const maxWordCount = Math.max(...indexes.map((index) => index.maxWordCount)) + 1;
  const matches: NameMatch[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const maxEndIndex = Math.min(words.length, startIndex + maxWordCount);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      const spoken = createSpan(words.slice(startIndex, endIndex));
      const costs = indexes.flatMap((index) => [
        ...findEntryCosts(spoken, index, allowsPartialName),
      ]);
      const cost = costs.reduce((lowest, [, entryCost]) => Math.min(lowest, entryCost), Infinity);
      const records = costs.flatMap(([entry, entryCost]) =>
        entryCost === cost ? entry.records : [],
      );
      if (records.length > 0) matches.push({ startIndex, endIndex, cost, records });
    }
  }
  return matches;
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
