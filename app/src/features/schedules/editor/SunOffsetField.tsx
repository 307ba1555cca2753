import { MAX_SUN_OFFSET_MINUTES } from '@eavelight/core';
import { describeOffset, formatSunOffset, type SunEvent } from '@eavelight/core/text';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, SliderRow, Text } from '../../../components';
import { useScheduleField } from './useScheduleField';

const STEP_MINUTES = 5;

/** A slider for the rough offset, and two buttons for the exact one. */
export function SunOffsetField({ sunEvent }: { sunEvent: SunEvent }): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'editor' });
  const { value, onChange } = useScheduleField('offsetMin');

  function shiftOffset(minuteCount: number): void {
    onChange(clamp(value + minuteCount, -MAX_SUN_OFFSET_MINUTES, MAX_SUN_OFFSET_MINUTES));
  }

  return (
    <>
      <SliderRow
        icon="partly-sunny"
        label={t('offset')}
        minimum={-MAX_SUN_OFFSET_MINUTES}
        maximum={MAX_SUN_OFFSET_MINUTES}
        step={STEP_MINUTES}
        value={value}
        formatValue={formatSunOffset}
        onChange={onChange}
      />
      <View className="-my-2 flex-row items-center">
        <IconButton
          icon="remove-circle-outline"
          color="link"
          label={t('earlier')}
          isDisabled={value <= -MAX_SUN_OFFSET_MINUTES}
          onPress={() => shiftOffset(-STEP_MINUTES)}
        />
        <Text aria-live="polite" weight="semibold" className="flex-1 text-center">
          {describeOffset(sunEvent, value)}
        </Text>
        <IconButton
          icon="add-circle-outline"
          color="link"
          label={t('later')}
          isDisabled={value >= MAX_SUN_OFFSET_MINUTES}
          onPress={() => shiftOffset(STEP_MINUTES)}
        />
      </View>
    </>
  );
}
