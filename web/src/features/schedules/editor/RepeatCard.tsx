import { findHoliday, HOLIDAYS, MAX_HOLIDAY_RANGE_DAYS, usesWeekdays } from '@eavelight/core';
import { i18n } from '@eavelight/core/text';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { IoRepeat } from 'react-icons/io5';

import { FieldError, SectionCard, SegmentedControl, SelectField } from '../../../components';
import { MonthDayField, WeekdaysField } from './dateFields';
import type { ScheduleFieldsProps } from './useScheduleForm';

const t = i18n.getFixedT(null, 'schedules', 'editor');

function HolidayFields({ values, errors, onChange }: ScheduleFieldsProps): ReactElement {
  function selectHoliday(holidayCode: string): void {
    const { daysBefore, daysAfter } = findHoliday(holidayCode) ?? values;
    onChange({ holidayCode, daysBefore, daysAfter });
  }

  return (
    <div className="flex gap-3">
      <SelectField
        label={t('holiday')}
        className="flex-1"
        value={values.holidayCode ?? ''}
        error={errors.holidayCode}
        onChange={(event) => selectHoliday(event.target.value)}
      >
        <option value="" disabled>
          {t('chooseHoliday')}
        </option>
        {HOLIDAYS.map(({ code, name }) => (
          <option key={code} value={code}>
            {name}
          </option>
        ))}
      </SelectField>
      {(['daysBefore', 'daysAfter'] as const).map((field) => (
        <SelectField
          key={field}
          label={t(field)}
          className="w-28"
          value={values[field]}
          onChange={(event) => onChange({ [field]: Number(event.target.value) })}
        >
          {range(MAX_HOLIDAY_RANGE_DAYS + 1).map((dayCount) => (
            <option key={dayCount}>{dayCount}</option>
          ))}
        </SelectField>
      ))}
    </div>
  );
}

export function RepeatCard({ values, errors, onChange }: ScheduleFieldsProps): ReactElement {
  const isSeasonal = values.repeat === 'seasonal';
  return (
    <SectionCard icon={IoRepeat} title={t('repeat')}>
      <SegmentedControl
        label={t('repeats')}
        options={['daily', 'seasonal', 'yearly', 'holiday']}
        value={values.repeat}
        renderOption={(kind) => t(`repeatKinds.${kind}`)}
        onChange={(repeat) => onChange({ repeat })}
      />
      {(isSeasonal || values.repeat === 'yearly') && (
        <div className="flex gap-4">
          <MonthDayField
            label={t(isSeasonal ? 'dateFrom' : 'date')}
            value={values.dateFrom}
            onChange={(dateFrom) => onChange({ dateFrom })}
          />
          {isSeasonal && (
            <MonthDayField
              label={t('dateTo')}
              value={values.dateTo}
              onChange={(dateTo) => onChange({ dateTo })}
            />
          )}
        </div>
      )}
      {values.repeat === 'yearly' && values.dateFrom === '02-29' && (
        <p className="hint">{t('leapDayHint')}</p>
      )}
      {values.repeat === 'holiday' && (
        <HolidayFields values={values} errors={errors} onChange={onChange} />
      )}
      {usesWeekdays(values) && (
        <WeekdaysField weekdays={values.weekdays} onChange={(weekdays) => onChange({ weekdays })} />
      )}
      <FieldError message={errors.weekdays} />
    </SectionCard>
  );
}
