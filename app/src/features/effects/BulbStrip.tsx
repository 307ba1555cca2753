import type { EffectDefinition } from '@eavelight/api';
import { formatHexColor, isVisibleColor, renderFrame } from '@eavelight/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const BULB_COUNT = 7;

const styles = StyleSheet.create({
  bulb: { width: 5, height: 5, borderRadius: 2.5 },
  unlitBulb: { backgroundColor: '#2b3448' },
});

/** A still frame of `effect` along the bottom of a tile, which shows its spacing. */
export const BulbStrip = memo(function BulbStrip({
  effect,
}: {
  effect: EffectDefinition;
}): ReactElement {
  // Most bulbs of a twinkle are dim at any instant.
  const pattern = effect.pattern === 'twinkle' ? 'static' : effect.pattern;
  const colors = renderFrame({ ...effect, pattern }, BULB_COUNT, 0).map(formatHexColor);
  return (
    <View className="absolute inset-x-0.5 bottom-0.5 h-[15px] flex-row items-center justify-evenly rounded-b-tile bg-preview px-0.5">
      {colors.map((color, index) => (
        <View
          key={index}
          style={[
            styles.bulb,
            isVisibleColor(color) ? { backgroundColor: color } : styles.unlitBulb,
          ]}
        />
      ))}
    </View>
  );
});
