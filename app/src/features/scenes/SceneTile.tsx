import type { Scene } from '@eavelight/api';
import { findEffect, getLightStatePalette } from '@eavelight/core';
import type { ReactElement } from 'react';

import { GradientTile } from '../../components';
import { useRecords } from '../../sync';

interface SceneTileProps {
  scene: Scene;
  isActive: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function SceneTile({ scene, ...tileProps }: SceneTileProps): ReactElement {
  const effect = useRecords(({ effects }) => findEffect(scene.state.effectId, effects));
  return (
    <GradientTile
      label={scene.name}
      colors={getLightStatePalette(scene.state, effect)}
      {...tileProps}
    />
  );
}
