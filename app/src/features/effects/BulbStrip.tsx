import type { EffectDefinition } from '@eavelight/api';
import { formatHexColor, renderFrame } from '@eavelight/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const BULB_COUNT = 7;

const styles = StyleSheet.create({ bulb: { width: 5, height: 5, borderRadius: 2.5 } });

/** The first frame of `effect` along the bottom of a tile, which shows its spacing and pattern. */
export const BulbStrip = memo(function BulbStrip({
  effect,
}: {
  effect: EffectDefinition;
}): ReactElement {
  return (
    <View className="absolute inset-x-0.5 bottom-0.5 h-[15px] flex-row items-center justify-evenly rounded-b-tile bg-preview px-0.5">
      {renderFrame(effect, BULB_COUNT, 0).map((color, index) => (
        <View key={index} style={[styles.bulb, { backgroundColor: formatHexColor(color) }]} />
      ))}
    </View>
  );
});
