import { MAX_SUN_OFFSET_MINUTES } from '@eavelight/core';
import { minutesInHour } from 'date-fns/constants';
import { clamp, compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, SliderRow, Text } from '../../../components';
import { i18n } from '../../../i18n';
import { formatSunOffset } from '../text/describeSchedule';
import { useScheduleField } from './useScheduleField';

const STEP_MINUTES = 5;

type SunEvent = 'sunset' | 'sunrise';

function describeOffset(sunEvent: SunEvent, offsetMin: number): string {
  const t = i18n.getFixedT(null, 'schedules', 'editor');
  if (offsetMin === 0) return t(`offsets.${sunEvent}.at`);
  const hourCount = Math.floor(Math.abs(offsetMin) / minutesInHour);
  const minuteCount = Math.abs(offsetMin) % minutesInHour;
  const duration = compact([
    hourCount > 0 && t('hourCount', { count: hourCount }),
    minuteCount > 0 && t('minuteCount', { count: minuteCount }),
  ]).join(' ');
  return t(`offsets.${sunEvent}.${offsetMin < 0 ? 'before' : 'after'}`, { duration });
}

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
