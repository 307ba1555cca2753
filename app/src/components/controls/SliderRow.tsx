import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { AccessibleSlider } from './AccessibleSlider';
import { type SliderChangeHandler, useSliderDrag } from './useSliderDrag';

interface SliderRowProps {
  icon: IconName;
  label: string;
  value: number;
  minimum?: number;
  maximum?: number;
  step?: number;
  /** Defaults to a percentage. */
  formatValue?: (value: number) => string;
  /** Draws the slider in grey while it stays usable, as for a light that is off. */
  isMuted?: boolean;
  onChange: SliderChangeHandler;
}

export function SliderRow({
  icon,
  label,
  value,
  minimum = 1,
  maximum = 100,
  step = 1,
  formatValue,
  isMuted = false,
  onChange,
}: SliderRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const sliderProps = useSliderDrag(value, onChange);
  const displayedValue = sliderProps.value;
  const valueText = formatValue?.(displayedValue) ?? t('percent', { value: displayedValue });
  const trackColor = isMuted ? colors['neutral-solid'] : colors.accent;
  return (
    <View className="-my-1.5 flex-row items-center gap-2">
      <Icon name={icon} color="muted" />
      <AccessibleSlider
        {...sliderProps}
        label={label}
        valueText={valueText}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        minimumTrackTintColor={trackColor}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colorScheme === 'dark' ? colors.foreground : trackColor}
        thumbSize={24}
        className="flex-1"
        style={{ height: 44 }}
      />
      <Text
        variant="secondary"
        weight="bold"
        color={isMuted ? 'muted' : 'link'}
        className="min-w-10 text-right"
      >
        {valueText}
      </Text>
    </View>
  );
}
