import type { Effect } from '@eavelight/api';
import { createEffectChange, DEFAULT_LIGHT_STATE, filterByName, sortByName } from '@eavelight/core';
import { i18n } from '@eavelight/core/text';
import type { ColumnDef } from '@tanstack/react-table';
import { type ReactElement, useMemo, useState } from 'react';
import { IoCopyOutline, IoPlay, IoSparkles } from 'react-icons/io5';
import { Link } from 'react-router';

import {
  type Appearance,
  BulbRow,
  Button,
  defineColumn,
  EmptyState,
  NO_IDS,
  NoMatches,
  SearchField,
  Swatch,
  TitleCell,
  VirtualTable,
} from '../../components';
import { useRecords } from '../../data';
import { CopyToGroupsDialog } from './CopyToGroupsDialog';
import { CopyToNetworksDialog } from './CopyToNetworksDialog';

const t = i18n.getFixedT(null, 'effects');

function getAppearance(effect: Effect): Appearance {
  return { effect, state: { ...DEFAULT_LIGHT_STATE, ...createEffectChange(effect.id, effect) } };
}

function defineColumns(onCopyToGroups: (effect: Effect) => void): ColumnDef<Effect>[] {
  return [
    defineColumn('Effect', 'flex-1', (effect) => (
      <div className="flex items-center gap-3">
        <Swatch appearance={getAppearance(effect)} />
        <TitleCell
          title={effect.name}
          subtitle={t('randomize.detail', {
            pattern: t(`patterns.${effect.pattern}`),
            speed: effect.speed,
          })}
        />
      </div>
    )),
    defineColumn('Preview', 'flex-1', (effect) => (
      <BulbRow isAnimated appearance={getAppearance(effect)} className="h-9" />
    )),
    defineColumn('Actions', 'w-64', (effect) => (
      <div className="flex gap-2">
        <Link
          to={`/lights?effect=${effect.id}`}
          aria-label={`Play ${effect.name}`}
          className="chip"
        >
          <IoPlay aria-hidden />
          Play
        </Link>
        <button
          type="button"
          aria-label={`Copy to groups: ${effect.name}`}
          className="chip"
          onClick={() => onCopyToGroups(effect)}
        >
          <IoCopyOutline aria-hidden />
          Copy to groups
        </button>
      </div>
    )),
  ];
}

export function EffectsPage(): ReactElement {
  const records = useRecords();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const [sceneEffect, setSceneEffect] = useState<Effect | null>(null);
  const [isCopying, setIsCopying] = useState(false);
  const effects = useMemo(() => sortByName(Object.values(records.effects)), [records.effects]);
  const columns = useMemo(() => defineColumns(setSceneEffect), []);
  const matches = filterByName(effects, query);
  const selectedEffects = matches.filter(({ id }) => selectedIds.has(id));
  const hasSelection = selectedEffects.length > 0;

  if (effects.length === 0) {
    return (
      <EmptyState
        icon={IoSparkles}
        title="No effects of your own yet"
        message="Create one in the Eavelight app, where you can watch it on the lights. Then copy it to other groups and networks from here."
      >
        <Link to="/lights?effect=" className="font-semibold text-link hover:underline">
          Play a built-in effect
        </Link>
      </EmptyState>
    );
  }
  return (
    <>
      <div className="flex gap-2">
        <SearchField label={t('search')} className="flex-1" value={query} onChange={setQuery} />
        <Button
          variant="primary"
          icon={IoCopyOutline}
          disabled={matches.length === 0}
          onClick={() => setIsCopying(true)}
        >
          Copy {hasSelection ? selectedEffects.length : 'all'} to other networks
        </Button>
      </div>
      <VirtualTable
        label={t('title')}
        rows={matches}
        columns={columns}
        rowHeight={64}
        selection={{ ids: selectedIds, onChange: setSelectedIds, getLabel: ({ name }) => name }}
        emptyState={<NoMatches query={query} />}
      />
      {isCopying && (
        <CopyToNetworksDialog
          effects={hasSelection ? selectedEffects : matches}
          onClose={() => setIsCopying(false)}
        />
      )}
      {sceneEffect && (
        <CopyToGroupsDialog effect={sceneEffect} onClose={() => setSceneEffect(null)} />
      )}
    </>
  );
}
