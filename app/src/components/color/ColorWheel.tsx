import { convertHsvToRgb, convertRgbToHsv, formatHexColor, type Rgb } from '@eavelight/core';
import { memo, type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { getAdjustableProps } from '../accessibility';
import { ColorThumb } from './ColorThumb';
import { getColorAtPoint, getPointOfColor, getWheelPoint } from './wheelGeometry';

const MAX_RADIUS = 130;
const RADIUS_TO_WINDOW_HEIGHT = 0.15;
const SECTOR_DEGREES = 2;
const ACCESSIBILITY_STEP_DEGREES = 15;

export interface ColorInputProps {
  color: Rgb;
  onChange: (color: Rgb, isFinal: boolean) => void;
}

/** SVG has no conic gradient, so the hues are overlapping sectors. */
const WheelFace = memo(function WheelFace({ radius }: { radius: number }) {
  const id = useId();
  return (
    <Svg width={radius * 2} height={radius * 2}>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor="white" />
          <Stop offset={1} stopColor="white" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {Array.from({ length: 360 / SECTOR_DEGREES }, (_, index) => {
        const hue = index * SECTOR_DEGREES;
        const start = getWheelPoint(hue - SECTOR_DEGREES, 1, radius);
        const end = getWheelPoint(hue + SECTOR_DEGREES * 2, 1, radius);
        return (
          <Path
            key={hue}
            d={`M${radius} ${radius}L${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}z`}
            fill={formatHexColor(convertHsvToRgb({ hue, saturation: 1, value: 1 }))}
          />
        );
      })}
      <Circle cx={radius} cy={radius} r={radius} fill={`url(#${id})`} />
    </Svg>
  );
});

export function ColorWheel({ color, onChange }: ColorInputProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const radius = Math.min(MAX_RADIUS, Math.round(windowHeight * RADIUS_TO_WINDOW_HEIGHT));

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((point) => onChange(getColorAtPoint(point, radius), false))
    .onUpdate((point) => onChange(getColorAtPoint(point, radius), false))
    .onFinalize((point) => onChange(getColorAtPoint(point, radius), true));

  function stepHue(direction: number): void {
    const hue = convertRgbToHsv(color).hue + direction * ACCESSIBILITY_STEP_DEGREES;
    onChange(convertHsvToRgb({ hue, saturation: 1, value: 1 }), true);
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View
        {...getAdjustableProps(t('color.wheel'), formatHexColor(color), stepHue)}
        collapsable={false}
        className="self-center"
      >
        <WheelFace radius={radius} />
        <ColorThumb color={color} {...getPointOfColor(color, radius)} />
      </View>
    </GestureDetector>
  );
}
