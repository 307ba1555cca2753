import {
  convertFromCalendarDate,
  convertToCalendarDate,
  formatMonthDay,
  getNextMonthDay,
} from '@eavelight/core';
import { convertTimeOfDayToDate, formatDay } from '@eavelight/core/text';
import { format } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonField, Sheet, useSheet } from '../../../components';
import { type DateTimePickerProps, useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { useScheduleContext } from '../useScheduleContext';

interface FieldProps<Value> {
  label: string;
  value: Value;
  error?: string;
  hint?: string;
  onChange: (value: Value) => void;
}

interface DateTimeFieldProps extends FieldProps<Date>, Pick<DateTimePickerProps, 'mode'> {
  valueText: string;
}

function DateTimeField({
  mode,
  value,
  valueText,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { presentation, Component: Picker } = useServices().dateTimePicker;
  const { sheetProps, openSheet, closeSheet } = useSheet();
  // The form stores no year, so the picker keeps its own value to stay in the year that it shows.
  const [pickerValue, setPickerValue] = useState(value);
  const picker = (
    <Picker
      mode={mode}
      value={pickerValue}
      accessibilityLabel={fieldProps.label}
      colorScheme={colorScheme}
      onChange={(date) => {
        setPickerValue(date);
        onChange(date);
      }}
      onClose={sheetProps.onClose}
    />
  );
  return (
    <View>
      <ButtonField
        {...fieldProps}
        value={valueText}
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        onPress={() => {
          setPickerValue(value);
          openSheet();
        }}
      />
      {presentation === 'dialog' ? (
        sheetProps.isOpen && picker
      ) : (
        <Sheet
          {...sheetProps}
          title={fieldProps.label}
          isDraggable={false}
          footer={<Button label={t('done')} onPress={closeSheet} />}
        >
          {picker}
        </Sheet>
      )}
    </View>
  );
}

/** `value` is "HH:mm". */
export function TimeField({
  value,
  isNextDay = false,
  onChange,
  ...fieldProps
}: FieldProps<string> & { isNextDay?: boolean }): ReactElement {
  const { t } = useTranslation('schedules');
  const date = convertTimeOfDayToDate(value);
  const time = format(date, 'h:mm a');
  return (
    <DateTimeField
      {...fieldProps}
      mode="time"
      value={date}
      valueText={isNextDay ? t('editor.nextDay', { time }) : time}
      onChange={(selectedDate) => onChange(format(selectedDate, 'HH:mm'))}
    />
  );
}

/** `value` is "MM-DD". The picker opens on the next such date. */
export function MonthDayField({
  value,
  onChange,
  ...fieldProps
}: FieldProps<string>): ReactElement {
  const day = getNextMonthDay(value, useScheduleContext().today);
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      value={convertToCalendarDate(day)}
      valueText={formatDay(day)}
      onChange={(date) => onChange(formatMonthDay(convertFromCalendarDate(date)))}
    />
  );
}
