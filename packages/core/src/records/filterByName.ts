import { memoizeByIdentity } from './memoize';
import { normalizeName } from './names';

function normalizeSearchText(text: string): string {
  return normalizeName(text).replace(/['‘’]/g, '');
}

const getSearchNames = memoizeByIdentity((items: readonly { name: string }[]) =>
  items.map(({ name }) => normalizeSearchText(name)),
);

/** Keeps the items whose name has every word of `query`, ignoring case, accents and apostrophes. */
export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  const names = getSearchNames(items);
  return items.filter((_, index) => words.every((word) => names[index]?.includes(word)));
}
