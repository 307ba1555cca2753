import { groupBy } from './groupBy';
import { LIMITS } from './limits';

const PADDED_NUMBER_LENGTH = 16;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Lower case, without accents or full-width forms. */
export function normalizeName(name: string): string {
  if (!NON_ASCII_PATTERN.test(name)) return name.toLowerCase();
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Pads digit runs, because `Intl.Collator` makes a native call per comparison on Hermes. */
function getSortKey(name: string): string {
  return normalizeName(name).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

/** Natural order, ignoring case and accents: "Light 2" precedes "light 10". */
export function compareNames(first: string, second: string): number {
  const [firstKey, secondKey] = [getSortKey(first), getSortKey(second)];
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

/** Returns a copy of `items` in the order of `compareNames`. */
export function sortByName<T extends { name: string }>(items: readonly T[]): T[] {
  const itemsBySortKey = groupBy(items, ({ name }) => getSortKey(name));
  // Without a comparator the sort runs natively, in half the time.
  return [...itemsBySortKey.keys()].sort().flatMap((sortKey) => itemsBySortKey.get(sortKey) ?? []);
}

/** Returns "`baseName` N" names, numbered from above the highest N in `existingNames`. */
export function createNumberedNames(
  baseName: string,
  nameCount: number,
  existingNames: readonly string[],
): string[] {
  const maxBaseLength = LIMITS.nameLength - ` ${LIMITS.unicastAddressCount}`.length;
  const prefix = `${Array.from(baseName.trim()).slice(0, maxBaseLength).join('').trimEnd()} `;
  const highestNumber = existingNames
    .filter((name) => name.toLowerCase().startsWith(prefix.toLowerCase()))
    .map((name) => name.slice(prefix.length))
    .filter((suffix) => /^\d{1,5}$/.test(suffix))
    .reduce((highest, suffix) => Math.max(highest, Number(suffix)), 0);
  return Array.from({ length: nameCount }, (_, index) => `${prefix}${highestNumber + index + 1}`);
}
