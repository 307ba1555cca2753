import type { Effect } from '@eavelight/api';
import { filterByName, getEffectKeywords } from '@eavelight/core';
import { chunk } from 'es-toolkit';

import { i18n } from '../../i18n';
import type { ListedSection } from './useEffectSections';

/** A horizontal slice of a section's card. */
export type EffectRow = { key: string; isLast: boolean } & (
  | { type: 'heading'; sectionId: ListedSection['id']; effectCount: number }
  | { type: 'tiles'; effects: readonly Effect[] }
);

/** An effect also matches by its keywords, its pattern and its section. */
function searchSection({ id, effects }: ListedSection, query: string): readonly Effect[] {
  if (id === 'favorites') return [];
  const sectionTitle = i18n.t(`effects:sections.${id}`);
  const entries = effects.map((effect) => ({
    effect,
    name: [effect.name, effect.pattern, sectionTitle, getEffectKeywords(effect.id)].join(' '),
  }));
  return filterByName(entries, query).map(({ effect }) => effect);
}

/** Flattens the sections that have a match for `query` into the rows of a virtualized list. */
export function createEffectRows(
  sections: readonly ListedSection[],
  query: string,
  collapsedIds: readonly string[],
  columnCount: number,
): EffectRow[] {
  return sections.flatMap((section): EffectRow[] => {
    const effects = query.trim() === '' ? section.effects : searchSection(section, query);
    if (effects.length === 0) return [];
    const isCollapsed = collapsedIds.includes(section.id);
    const tileRows = isCollapsed ? [] : chunk(effects, columnCount);
    return [
      {
        type: 'heading',
        key: section.id,
        sectionId: section.id,
        effectCount: effects.length,
        isLast: isCollapsed,
      },
      ...tileRows.map((rowEffects, index): EffectRow => ({
        type: 'tiles',
        key: `${section.id}-${index}`,
        effects: rowEffects,
        isLast: index === tileRows.length - 1,
      })),
    ];
  });
}
