import type { Effect, ScheduleWrite } from '@eavelight/api';
import {
  getHolidayEffect,
  HOLIDAYS,
  MAX_HOLIDAY_RANGE_DAYS,
  resolveAction,
  type ScheduleFormValues,
} from '@eavelight/core';
import { describeDates } from '@eavelight/core/text';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, FieldRow, PickerField, Text } from '../../../components';
import { useScheduleContext } from '../useScheduleContext';
import { useScheduleField } from './useScheduleField';

const HOLIDAY_OPTIONS = HOLIDAYS.map(({ code, name }) => ({ value: code, label: name }));
const DAY_COUNT_OPTIONS = range(MAX_HOLIDAY_RANGE_DAYS + 1).map((value) => ({
  value,
  label: String(value),
}));

export function HolidayFields({ draft }: { draft: ScheduleWrite }): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'editor' });
  const { records, today } = useScheduleContext();
  const { setValue } = useFormContext<ScheduleFormValues>();
  const holidayCode = useScheduleField('holidayCode');
  const daysBefore = useScheduleField('daysBefore');
  const daysAfter = useScheduleField('daysAfter');
  const holidayEffect = holidayCode.value === null ? null : getHolidayEffect(holidayCode.value);
  const currentEffect = resolveAction(records, draft.action).effect;

  function selectEffect(effect: Effect): void {
    setValue('effectId', effect.id, { shouldDirty: true });
    setValue('actionKind', 'effect', { shouldDirty: true });
  }

  return (
    <>
      <PickerField
        label={t('holiday')}
        options={[{ value: '', label: t('chooseHoliday') }, ...HOLIDAY_OPTIONS]}
        value={holidayCode.value ?? ''}
        error={holidayCode.error}
        onChange={(code) => holidayCode.onChange(code || null)}
      />
      <FieldRow>
        <PickerField {...daysBefore} label={t('daysBefore')} options={DAY_COUNT_OPTIONS} />
        <PickerField {...daysAfter} label={t('daysAfter')} options={DAY_COUNT_OPTIONS} />
      </FieldRow>
      {holidayEffect && (
        <View className="-my-1.5 min-h-11 flex-row items-center gap-2">
          <Text variant="secondary" color="muted" className="flex-1">
            {t('holidayDates', { dates: describeDates(draft, today) })}
          </Text>
          {holidayEffect.id !== currentEffect?.id && (
            <Chip
              icon="sparkles"
              label={t('useHolidayEffect')}
              onPress={() => selectEffect(holidayEffect)}
            />
          )}
        </View>
      )}
    </>
  );
}
