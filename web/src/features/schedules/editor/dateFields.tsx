import {
  formatMonthDay,
  getDateFields,
  getMonthStart,
  hasWeekday,
  parseMonthDay,
  toggleWeekday,
  WEEKDAY_DISPLAY_ORDER,
} from '@eavelight/core';
import { formatDay, formatWeekday } from '@eavelight/core/text';
import { monthsInYear } from 'date-fns/constants';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { SelectField } from '../../../components';

const MONTH_STARTS = range(monthsInYear).map((monthIndex) =>
  getMonthStart(parseMonthDay('01-01'), monthIndex),
);

interface MonthDayFieldProps {
  label: string;
  /** "MM-DD". */
  value: string;
  onChange: (value: string) => void;
}

/** A date without a year, which the browser's date input cannot express. */
export function MonthDayField({ label, value, onChange }: MonthDayFieldProps): ReactElement {
  const day = parseMonthDay(value);
  const monthStart = getMonthStart(day);

  function changeMonth(newMonthStart: number): void {
    const lastDay = getMonthStart(newMonthStart, 1) - 1;
    onChange(formatMonthDay(Math.min(newMonthStart + day - monthStart, lastDay)));
  }

  return (
    <fieldset className="min-w-0 flex-1">
      <legend className="hint mb-1">{label}</legend>
      <div className="flex gap-2">
        <SelectField
          isLabelHidden
          label={`${label}: month`}
          className="flex-1"
          value={monthStart}
          onChange={(event) => changeMonth(Number(event.target.value))}
        >
          {MONTH_STARTS.map((option) => (
            <option key={option} value={option}>
              {formatDay(option, 'MMMM')}
            </option>
          ))}
        </SelectField>
        <SelectField
          isLabelHidden
          label={`${label}: day`}
          className="w-20"
          value={day}
          onChange={(event) => onChange(formatMonthDay(Number(event.target.value)))}
        >
          {range(monthStart, getMonthStart(day, 1)).map((option) => (
            <option key={option} value={option}>
              {getDateFields(option).dayOfMonth}
            </option>
          ))}
        </SelectField>
      </div>
    </fieldset>
  );
}

export function WeekdaysField({
  weekdays,
  onChange,
}: {
  weekdays: number;
  onChange: (weekdays: number) => void;
}): ReactElement {
  return (
    <div role="group" aria-label="Days of the week" className="grid grid-cols-7 gap-2">
      {WEEKDAY_DISPLAY_ORDER.map((index) => (
        <button
          key={index}
          type="button"
          aria-label={formatWeekday(index, 'EEEE')}
          aria-pressed={hasWeekday(weekdays, index)}
          className="chip justify-center"
          onClick={() => onChange(toggleWeekday(weekdays, index))}
        >
          {formatWeekday(index, 'EEE')}
        </button>
      ))}
    </div>
  );
}
