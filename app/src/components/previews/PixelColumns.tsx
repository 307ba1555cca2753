import type { EffectDefinition, LightState } from '@eavelight/api';
import { formatHexColor, isLightStateAnimated, renderLightState, type Rgb } from '@eavelight/core';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { useIsInViewport } from '../layout/ObservedScrollView';

const FRAME_INTERVAL_MS = 50;
/** A real bulb at 1% is clearly lit at night, so previews map 1-100% to this value and above. */
const MIN_PREVIEW_BRIGHTNESS = 55;
const COLUMN_STYLE = { flex: 1 };

export interface LightPreviewProps {
  state: LightState;
  /** The definition shown when `state.mode` is `effect`. */
  effect?: EffectDefinition | null;
  /** False for a preview that is covered, or that a virtualized list has scrolled out of view. */
  isAnimated?: boolean;
}

interface FrameSource {
  state: LightState;
  effect: EffectDefinition | null;
  pixelCount: number;
  unlitColor: Rgb;
}

function renderColors(
  { state, effect, pixelCount, unlitColor }: FrameSource,
  elapsedMs: number,
): string[] {
  'worklet';
  const brightness = MIN_PREVIEW_BRIGHTNESS + state.brightness * (1 - MIN_PREVIEW_BRIGHTNESS / 100);
  return renderLightState({ ...state, brightness }, effect, pixelCount, elapsedMs).map(
    ({ r, g, b }) => {
      const unlitWeight = 1 - Math.max(r, g, b) / 255;
      return formatHexColor({
        r: Math.round(r + unlitColor.r * unlitWeight),
        g: Math.round(g + unlitColor.g * unlitWeight),
        b: Math.round(b + unlitColor.b * unlitWeight),
      });
    },
  );
}

function AnimatedColumn({
  colors,
  index,
}: {
  colors: DerivedValue<string[]>;
  index: number;
}): ReactElement {
  const colorStyle = useAnimatedStyle(() => ({ backgroundColor: colors.get()[index] }));
  return <Animated.View style={[COLUMN_STYLE, colorStyle]} />;
}

function AnimatedColumns({ source }: { source: FrameSource }): ReactElement[] {
  const elapsedMs = useSharedValue(0);
  useFrameCallback(({ timestamp }) => {
    elapsedMs.set(Math.floor(timestamp / FRAME_INTERVAL_MS) * FRAME_INTERVAL_MS);
  });
  const colors = useDerivedValue(() => renderColors(source, elapsedMs.get()));
  return Array.from({ length: source.pixelCount }, (_, index) => (
    <AnimatedColumn key={index} colors={colors} index={index} />
  ));
}

/**
 * Fills its parent with one flat column per pixel. A static drawing on top shapes the columns into
 * bulbs and beams, so a frame changes only background colors, on the UI thread.
 */
export function PixelColumns({
  state,
  effect = null,
  isAnimated = true,
  pixelCount,
  unlitColor,
}: LightPreviewProps & Pick<FrameSource, 'pixelCount' | 'unlitColor'>): ReactElement {
  const viewRef = useRef<View>(null);
  const isInViewport = useIsInViewport(viewRef);
  const isVisible = useIsFocused() && isInViewport;
  const isMotionReduced = useReducedMotion();
  const source = { state, effect, pixelCount, unlitColor };
  const isPlaying =
    isAnimated && isVisible && !isMotionReduced && isLightStateAnimated(state, effect);
  return (
    <View ref={viewRef} className="flex-1 flex-row">
      {isPlaying ? (
        <AnimatedColumns source={source} />
      ) : (
        renderColors(source, 0).map((backgroundColor, index) => (
          <View key={index} style={[COLUMN_STYLE, { backgroundColor }]} />
        ))
      )}
    </View>
  );
}
