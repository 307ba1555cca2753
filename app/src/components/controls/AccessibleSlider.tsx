import Slider, { type SliderProps } from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAdjustableProps } from '../accessibility';

/** About this many screen reader swipes cross a range that has more steps. */
const SWIPES_PER_RANGE = 20;

interface AccessibleSliderProps extends Omit<SliderProps, 'ref'> {
  label: string;
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onValueChange: (value: number) => void;
}

/**
 * Replaces the native slider's accessibility element, which VoiceOver cannot adjust and which
 * TalkBack reads as a percentage whatever its unit.
 */
export function AccessibleSlider({
  label,
  valueText,
  className,
  ...sliderProps
}: AccessibleSliderProps): ReactElement {
  const { value, minimumValue, maximumValue, step, onValueChange, onSlidingComplete } = sliderProps;
  // Slider treats a `value` of 0 as unset, so a range with negative values is shifted to start at 0.
  const offset = Math.max(0, -minimumValue);
  const increment = step * Math.ceil((maximumValue - minimumValue) / step / SWIPES_PER_RANGE);
  const adjustableProps = getAdjustableProps(label, valueText, (direction) =>
    onValueChange(clamp(value + direction * increment, minimumValue, maximumValue)),
  );
  return (
    <View {...adjustableProps} className={className}>
      <View aria-hidden>
        <Slider
          tapToSeek
          {...sliderProps}
          value={value + offset}
          minimumValue={minimumValue + offset}
          maximumValue={maximumValue + offset}
          onValueChange={(position) => onValueChange(position - offset)}
          onSlidingComplete={(position) => onSlidingComplete?.(position - offset)}
        />
      </View>
    </View>
  );
}
