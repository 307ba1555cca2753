import type { Effect } from '@eavelight/api';
import { createEffectChange, DEFAULT_LIGHT_STATE, sortByName } from '@eavelight/core';
import { i18n } from '@eavelight/core/text';
import type { ColumnDef } from '@tanstack/react-table';
import { type ReactElement, useMemo, useState } from 'react';
import { IoCopyOutline, IoPlay, IoSparkles } from 'react-icons/io5';
import { Link } from 'react-router';

import {
  type Appearance,
  BulbRow,
  defineColumn,
  EmptyState,
  Swatch,
  TitleCell,
} from '../../components';
import { useRecords } from '../../data';
import { CopySourceTable } from '../targets/CopySourceTable';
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
  const [sceneEffect, setSceneEffect] = useState<Effect | null>(null);
  const [effectsToCopy, setEffectsToCopy] = useState<Effect[] | null>(null);
  const effects = useMemo(() => sortByName(Object.values(records.effects)), [records.effects]);
  const columns = useMemo(() => defineColumns(setSceneEffect), []);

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
      <CopySourceTable
        label={t('title')}
        searchLabel={t('search')}
        rows={effects}
        columns={columns}
        copyLabelSuffix="to other networks"
        onCopy={setEffectsToCopy}
      />
      {effectsToCopy && (
        <CopyToNetworksDialog effects={effectsToCopy} onClose={() => setEffectsToCopy(null)} />
      )}
      {sceneEffect && (
        <CopyToGroupsDialog effect={sceneEffect} onClose={() => setSceneEffect(null)} />
      )}
    </>
  );
}
