import { PickerField } from '@eavelight/app/src/components';
import type { DateTimePicker, DateTimePickerProps } from '@eavelight/app/src/services';
import { format, getDaysInMonth, set } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Column {
  label: string;
  unit: 'year' | 'month' | 'date' | 'hours' | 'minutes';
  pattern: string;
  firstValue: number;
  valueCount: number;
  selectedValue: number;
}

function getColumns({ mode, value }: DateTimePickerProps): Column[] {
  // prettier-ignore
  return mode === 'time'
    ? [
        { label: 'Hour', unit: 'hours', pattern: 'h a', firstValue: 0, valueCount: 24, selectedValue: value.getHours() },
        { label: 'Minute', unit: 'minutes', pattern: 'mm', firstValue: 0, valueCount: 60, selectedValue: value.getMinutes() },
      ]
    : [
        { label: 'Month', unit: 'month', pattern: 'MMMM', firstValue: 0, valueCount: 12, selectedValue: value.getMonth() },
        { label: 'Day', unit: 'date', pattern: 'd', firstValue: 1, valueCount: getDaysInMonth(value), selectedValue: value.getDate() },
        { label: 'Year', unit: 'year', pattern: 'yyyy', firstValue: value.getFullYear() - 1, valueCount: 6, selectedValue: value.getFullYear() },
      ];
}

function ListPicker(props: DateTimePickerProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      {getColumns(props).map(({ label, unit, pattern, firstValue, valueCount, selectedValue }) => (
        <View key={unit} className="flex-1">
          <PickerField
            label={label}
            onChange={(selection) =>
              props.onChange(set(props.value, { [unit]: Number(selection) }))
            }
            options={Array.from({ length: valueCount }, (_, index) => ({
              value: String(firstValue + index),
              label: format(set(props.value, { [unit]: firstValue + index }), pattern),
            }))}
            value={String(selectedValue)}
          />
        </View>
      ))}
    </View>
  );
}

/** Stands in for the native picker, which renders nothing in a browser. */
export const listDateTimePicker: DateTimePicker = { presentation: 'inline', Component: ListPicker };
