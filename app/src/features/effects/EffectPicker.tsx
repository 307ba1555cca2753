import { findEffect } from '@eavelight/core';
import { uniq } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, useSheet, useTileColumnCount } from '../../components';
import { useRecords } from '../../sync';
import { EffectList } from './EffectList';
import { type EffectSelectionProps, EffectTiles } from './EffectTiles';
import { MotionNotice } from './MotionNotice';
import { useEffectOptions } from './useEffectOptions';
import { useFavoriteEffectIds } from './useEffectSections';

const MIN_SHORTCUT_COUNT = 8;
const SUGGESTED_EFFECT_IDS = [
  'builtin-every-third-bulb',
  'builtin-aurora',
  'builtin-sunset',
  'builtin-rainbow',
  'builtin-candy-cane',
  'builtin-evergreen',
  'builtin-icicles',
  'builtin-haunted',
];

interface EffectPickerProps extends Omit<EffectSelectionProps, 'onShowOptions'> {
  /** The lights that will play the effect, for the motion notice and the editor's preview. */
  groupId?: string;
}

/** Rows of shortcuts, and a sheet with every effect. It can be placed in a scroll view. */
export function EffectPicker({
  selectedEffectId,
  onSelect,
  groupId,
}: EffectPickerProps): ReactElement {
  const { t } = useTranslation('effects');
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const customEffects = useRecords((records) => records.effects);
  const favoriteIds = useFavoriteEffectIds();
  const showEffectOptions = useEffectOptions(groupId ?? null);
  // An effect from the sheet keeps its shortcut, so that tiles do not move when another is tapped.
  const [pinnedEffectId, setPinnedEffectId] = useState(selectedEffectId);

  const columnCount = useTileColumnCount();
  const suggestions = uniq([
    ...favoriteIds,
    ...Object.keys(customEffects).slice(-columnCount),
    ...SUGGESTED_EFFECT_IDS,
  ])
    .flatMap((id) => findEffect(id, customEffects) ?? [])
    .slice(0, columnCount * Math.ceil(MIN_SHORTCUT_COUNT / columnCount));
  const extraEffect = [selectedEffectId, pinnedEffectId]
    .map((id) => findEffect(id, customEffects))
    .find((effect) => effect && !suggestions.includes(effect));
  const shortcuts = extraEffect ? [...suggestions.slice(0, -1), extraEffect] : suggestions;

  return (
    <>
      <EffectTiles
        effects={shortcuts}
        selectedEffectId={selectedEffectId}
        onSelect={onSelect}
        onShowOptions={showEffectOptions}
      />
      <Button
        isCompact
        variant="secondary"
        icon="grid-outline"
        label={t('browseAll')}
        onPress={openSheet}
      />
      {groupId !== undefined && <MotionNotice groupId={groupId} />}
      <Sheet {...sheetProps} title={t('browseAll')} isScrollable={false}>
        <EffectList
          selectedEffectId={selectedEffectId}
          onSelect={(effect) => {
            closeSheet();
            setPinnedEffectId(effect.id);
            onSelect(effect);
          }}
        />
      </Sheet>
    </>
  );
}
