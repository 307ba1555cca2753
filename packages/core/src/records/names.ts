import { LIMITS } from './limits';

const PADDED_NUMBER_LENGTH = 16;

/** Pads digit runs, because `Intl.Collator` makes a native call per comparison on Hermes. */
function getSortKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
}

function compareSortKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Natural order, ignoring case and accents: "Light 2" precedes "light 10". */
export function compareNames(first: string, second: string): number {
  return compareSortKeys(getSortKey(first), getSortKey(second));
}

/** Returns a copy of `items` in the order of `compareNames`. */
export function sortByName<T extends { name: string }>(items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, sortKey: getSortKey(item.name) }))
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
    .map(({ item }) => item);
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
