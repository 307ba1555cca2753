function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}

/** Keeps the items whose name has every word of `query`, ignoring case, accents and apostrophes. */
export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const name = normalizeSearchText(item.name);
    return words.every((word) => name.includes(word));
  });
}
