import type { Effect } from '@eavelight/api';
import type { ReactElement } from 'react';

import { GradientTile, TileGrid } from '../../components';
import { BulbStrip } from './BulbStrip';
import { useFavoriteEffectIds } from './useEffectSections';

export interface EffectSelectionProps {
  selectedEffectId: string | null;
  onSelect: (effect: Effect) => void;
  onShowOptions?: (effect: Effect) => void;
}

export function EffectTiles({
  effects,
  selectedEffectId,
  onSelect,
  onShowOptions,
}: EffectSelectionProps & { effects: readonly Effect[] }): ReactElement {
  const favoriteIds = useFavoriteEffectIds();
  return (
    <TileGrid>
      {effects.map((effect, index) => (
        // Keyed by index, so that a recycled row reuses its tiles.
        <GradientTile
          key={index}
          label={effect.name}
          colors={effect.colors}
          overlay={<BulbStrip effect={effect} />}
          isActive={effect.id === selectedEffectId}
          icon={favoriteIds.includes(effect.id) ? 'heart' : undefined}
          onPress={() => onSelect(effect)}
          onLongPress={onShowOptions && (() => onShowOptions(effect))}
        />
      ))}
    </TileGrid>
  );
}
