import type { Effect } from '@eavelight/api';
import { BUILT_IN_EFFECT_SECTIONS, filterByName } from '@eavelight/core';
import { i18n } from '@eavelight/core/text';
import { type ReactElement, useEffect, useId, useRef, useState } from 'react';

import { Button, formatNumber, NoMatches, SearchField } from '../../components';
import { EffectTile } from './EffectTile';

const INITIAL_TILE_COUNT = 40;
const SECTION_TITLE_HEIGHT = 28;

export interface EffectSection {
  title: string;
  effects: readonly Effect[];
}

const BUILT_IN_SECTIONS: EffectSection[] = BUILT_IN_EFFECT_SECTIONS.map(({ id, effects }) => ({
  title: i18n.t(`effects:sections.${id}`),
  effects,
}));

interface EffectPickerProps {
  /** Listed above the built-in effects. */
  customSections: readonly EffectSection[];
  effectId: string | null;
  onChange: (effectId: string) => void;
}

/** Unlike `scrollIntoView`, this does not scroll the enclosing dialog. */
function scrollToSelectedTile(list: HTMLElement | null): void {
  const tile = list?.querySelector<HTMLElement>('label:has(:checked)');
  if (list && tile) list.scrollTop = tile.offsetTop - SECTION_TITLE_HEIGHT;
}

export function EffectPicker({
  customSections,
  effectId,
  onChange,
}: EffectPickerProps): ReactElement {
  const name = useId();
  const listRef = useRef<HTMLDivElement>(null);
  // A layout effect would run before the enclosing dialog is open.
  useEffect(() => scrollToSelectedTile(listRef.current), []);
  const [query, setQuery] = useState('');
  const [expandedTitle, setExpandedTitle] = useState<string>();
  const sections = [...customSections, ...BUILT_IN_SECTIONS]
    .map(({ title, effects }) => ({ title, effects: filterByName(effects, query) }))
    .filter(({ effects }) => effects.length > 0);
  return (
    <>
      <SearchField label={i18n.t('effects:search')} value={query} onChange={setQuery} />
      <div
        ref={listRef}
        role="radiogroup"
        aria-label="Effects"
        className="relative -mx-2 flex min-h-56 flex-1 flex-col gap-3 overflow-y-auto px-2 pb-2 [contain:size]"
      >
        {sections.length === 0 && <NoMatches query={query} />}
        {sections.map(({ title, effects }, index) => {
          const visibleEffects = effects.filter(
            ({ id }, effectIndex) =>
              title === expandedTitle || effectIndex < INITIAL_TILE_COUNT || id === effectId,
          );
          return (
            <div key={index}>
              <p className="hint mb-2 truncate">{title}</p>
              <div className="grid grid-cols-[repeat(auto-fill,minmax(4.375rem,1fr))] gap-3">
                {visibleEffects.map((effect) => (
                  <EffectTile
                    key={effect.id}
                    type="radio"
                    name={name}
                    effect={effect}
                    checked={effect.id === effectId}
                    onChange={() => onChange(effect.id)}
                  />
                ))}
              </div>
              {visibleEffects.length < effects.length && (
                <Button variant="link" onClick={() => setExpandedTitle(title)}>
                  Show all {formatNumber(effects.length)}
                </Button>
              )}
            </div>
          );
        })}
      </div>
    </>
  );
}
