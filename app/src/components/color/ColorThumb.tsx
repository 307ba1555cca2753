import { formatHexColor, type Rgb } from '@eavelight/core';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

export const THUMB_SIZE = 36;

interface ColorThumbProps {
  color: Rgb;
  x: DimensionValue;
  y: DimensionValue;
}

/** A ring filled with `color`, centered on `x` and `y` in its parent. */
export function ColorThumb({ color, x, y }: ColorThumbProps): ReactElement {
  return (
    <View
      className="absolute rounded-full border-4 border-white"
      style={{
        left: x,
        top: y,
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        margin: -THUMB_SIZE / 2,
        backgroundColor: formatHexColor(color),
        boxShadow: '0 1px 6px rgba(0, 0, 0, 0.55)',
        pointerEvents: 'none',
      }}
    />
  );
}
