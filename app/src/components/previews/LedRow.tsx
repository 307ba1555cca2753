import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';
import { type LightPreviewProps, PixelColumns } from './PixelColumns';

const BULB_COUNT = 18;
const BULB_PITCH = 18;
const ROW_WIDTH = BULB_COUNT * BULB_PITCH;
const ROW_HEIGHT = 34;
const UNLIT_COLOR = { r: 38, g: 46, b: 68 };

/** Opaque except around each bulb, where the pixel's column shows through as a glow. */
const BulbOverlay = memo(function BulbOverlay({ isLit }: { isLit: boolean }) {
  const id = useId();
  const { colors } = useTheme();
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox={`0 0 ${ROW_WIDTH} ${ROW_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor="#ffffff" stopOpacity={isLit ? 0.85 : 0.3} />
          <Stop offset={0.22} stopColor="#ffffff" stopOpacity={0} />
          <Stop offset={0.36} stopColor={colors.preview} stopOpacity={0} />
          <Stop offset={0.42} stopColor={colors.preview} stopOpacity={0.55} />
          <Stop offset={0.72} stopColor={colors.preview} stopOpacity={0.83} />
          <Stop offset={1} stopColor={colors.preview} />
        </RadialGradient>
      </Defs>
      {Array.from({ length: BULB_COUNT }, (_, index) => (
        // Each square overlaps its neighbors, so that antialiasing leaves no seam.
        <Rect
          key={index}
          x={index * BULB_PITCH - 1}
          y={(ROW_HEIGHT - BULB_PITCH) / 2 - 1}
          width={BULB_PITCH + 2}
          height={BULB_PITCH + 2}
          fill={`url(#${id})`}
        />
      ))}
    </Svg>
  );
});

/** A row of glowing bulbs that shows `state`. */
export function LedRow(props: LightPreviewProps): ReactElement {
  return (
    <View aria-hidden className="rounded-tile bg-preview px-1.5">
      <View className="justify-center" style={{ aspectRatio: ROW_WIDTH / ROW_HEIGHT }}>
        <View className="px-px" style={{ aspectRatio: BULB_COUNT }}>
          <PixelColumns {...props} pixelCount={BULB_COUNT} unlitColor={UNLIT_COLOR} />
        </View>
        <BulbOverlay isLit={props.state.on} />
      </View>
    </View>
  );
}
