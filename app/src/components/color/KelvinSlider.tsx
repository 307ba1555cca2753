import {
  clampKelvin,
  convertKelvinToRgb,
  formatHexColor,
  getWhiteName,
  KELVIN_STEP,
  MAX_KELVIN,
  MIN_KELVIN,
  WHITE_KELVINS,
} from '@eavelight/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccessibleSlider } from '../controls/AccessibleSlider';
import { type SliderChangeHandler, useSliderDrag } from '../controls/useSliderDrag';
import { Text } from '../Text';
import { ColorSwatch } from './ColorSwatch';
import { ColorThumb, THUMB_SIZE } from './ColorThumb';

const KELVIN_RANGE = MAX_KELVIN - MIN_KELVIN;

function getTrackColor(fraction: number): string {
  return formatHexColor(convertKelvinToRgb(MIN_KELVIN + fraction * KELVIN_RANGE));
}

const TRACK_COLORS = [
  getTrackColor(0),
  getTrackColor(0.2),
  ...[0.4, 0.6, 0.8, 1].map(getTrackColor),
] as const;

interface KelvinSliderProps {
  kelvin: number;
  onChange: SliderChangeHandler;
}

export function KelvinSlider({ kelvin, onChange }: KelvinSliderProps): ReactElement {
  const { t } = useTranslation();
  const sliderProps = useSliderDrag(clampKelvin(kelvin), onChange);
  const displayedValue = sliderProps.value;
  const valueText = t('white.kelvin', { kelvin: displayedValue });
  return (
    <View className="gap-3">
      <View className="items-center">
        <Text variant="display">{valueText}</Text>
        <Text variant="secondary" color="muted">
          {t(`white.names.${getWhiteName(displayedValue)}`)}
        </Text>
      </View>
      <View className="overflow-hidden rounded-full border-2 border-outline px-1.5">
        <LinearGradient
          colors={TRACK_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
        <View className="absolute inset-x-6 inset-y-0">
          <ColorThumb
            color={convertKelvinToRgb(displayedValue)}
            x={`${(100 * (displayedValue - MIN_KELVIN)) / KELVIN_RANGE}%`}
            y="50%"
          />
        </View>
        <AccessibleSlider
          {...sliderProps}
          label={t('white.label')}
          valueText={valueText}
          minimumValue={MIN_KELVIN}
          maximumValue={MAX_KELVIN}
          step={KELVIN_STEP}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          thumbSize={THUMB_SIZE}
          style={{ height: 48 }}
        />
      </View>
      <View className="-mt-1.5 flex-row justify-between px-1">
        <Text variant="secondary" color="muted" className="shrink">
          {t('white.warmEnd')}
        </Text>
        <Text variant="secondary" color="muted" className="shrink text-right">
          {t('white.coolEnd')}
        </Text>
      </View>
      <View className="flex-row justify-between">
        {Object.values(WHITE_KELVINS).map((presetKelvin) => (
          <ColorSwatch
            key={presetKelvin}
            hexColor={formatHexColor(convertKelvinToRgb(presetKelvin))}
            label={t(`white.names.${getWhiteName(presetKelvin)}`)}
            isSelected={presetKelvin === displayedValue}
            onPress={() => onChange(presetKelvin, true)}
          />
        ))}
      </View>
    </View>
  );
}
