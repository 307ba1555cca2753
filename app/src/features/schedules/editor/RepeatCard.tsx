import type { ScheduleWrite } from '@eavelight/api';
import { usesWeekdays } from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, PickerField, SectionCard } from '../../../components';
import { MonthDayField } from './DateTimeFields';
import { HolidayFields } from './HolidayFields';
import { useScheduleField } from './useScheduleField';
import { WeekdaysField } from './WeekdaysField';

const REPEAT_KINDS = ['daily', 'seasonal', 'yearly', 'holiday'] as const;
const LEAP_DAY = '02-29';

export function RepeatCard({ draft }: { draft: ScheduleWrite }): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'editor' });
  const repeat = useScheduleField('repeat');
  const dateFrom = useScheduleField('dateFrom');
  const dateTo = useScheduleField('dateTo');
  return (
    <SectionCard icon="repeat" title={t('repeat')}>
      <PickerField
        {...repeat}
        label={t('repeats')}
        options={REPEAT_KINDS.map((value) => ({ value, label: t(`repeatKinds.${value}`) }))}
      />
      {repeat.value === 'seasonal' && (
        <FieldRow>
          <MonthDayField {...dateFrom} label={t('dateFrom')} />
          <MonthDayField {...dateTo} label={t('dateTo')} />
        </FieldRow>
      )}
      {repeat.value === 'yearly' && (
        <MonthDayField
          {...dateFrom}
          label={t('date')}
          hint={dateFrom.value === LEAP_DAY ? t('leapDayHint') : undefined}
        />
      )}
      {repeat.value === 'holiday' && <HolidayFields draft={draft} />}
      {usesWeekdays(draft) && <WeekdaysField />}
    </SectionCard>
  );
}
