import type { Effect } from '@eavelight/api';
import {
  BUILT_IN_EFFECT_SECTIONS,
  type EffectSectionId,
  findEffect,
  sortByName,
} from '@eavelight/core';
import { useMemo } from 'react';

import { useRecords, useSyncState } from '../../sync';

export interface ListedSection {
  id: EffectSectionId | 'favorites' | 'custom';
  effects: readonly Effect[];
}

/** Includes the favorites among the custom effects of the user's other networks. */
export function useFavoriteEffectIds(): readonly string[] {
  return useSyncState((state) => state.user?.favoriteEffectIds ?? []);
}

export function useEffectSections(): readonly ListedSection[] {
  const customEffects = useRecords((records) => records.effects);
  const favoriteIds = useFavoriteEffectIds();
  return useMemo(
    () => [
      {
        id: 'favorites',
        effects: favoriteIds.flatMap((id) => findEffect(id, customEffects) ?? []),
      },
      { id: 'custom', effects: sortByName(Object.values(customEffects)) },
      ...BUILT_IN_EFFECT_SECTIONS,
    ],
    [customEffects, favoriteIds],
  );
}
