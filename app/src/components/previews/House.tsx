import { getLightStatePalette } from '@eavelight/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BULB_COUNT, ROOFLINE_WIDTH, SCENE_HEIGHT, SCENE_WIDTH } from './houseGeometry';
import { HouseGlow } from './HouseGlow';
import { HouseScene } from './HouseScene';
import { type LightPreviewProps, PixelColumns } from './PixelColumns';

const HOUSE_ASPECT_RATIO = SCENE_WIDTH / SCENE_HEIGHT;

const WALL_COLOR = { r: 30, g: 41, b: 64 };

/** A house at night whose roofline shows `state`. It fills its parent's width. */
export function House({ state, effect = null, isAnimated }: LightPreviewProps): ReactElement {
  return (
    <View
      aria-hidden
      className="w-full items-center bg-preview"
      style={{ aspectRatio: HOUSE_ASPECT_RATIO }}
    >
      <View className="my-1 flex-1" style={{ width: `${(100 * ROOFLINE_WIDTH) / SCENE_WIDTH}%` }}>
        <PixelColumns
          state={state}
          effect={effect}
          isAnimated={isAnimated}
          pixelCount={BULB_COUNT}
          unlitColor={WALL_COLOR}
        />
      </View>
      <HouseScene isLit={state.on} />
      {state.on && <HouseGlow color={getLightStatePalette(state, effect)[0]} />}
    </View>
  );
}
