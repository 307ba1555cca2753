import { hasWeekday, toggleWeekday, WEEKDAY_DISPLAY_ORDER } from '@eavelight/core';
import { formatWeekday } from '@eavelight/core/text';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { FieldError, playSelectionHaptic, Text } from '../../../components';
import { useScheduleField } from './useScheduleField';

export function WeekdaysField(): ReactElement {
  const { value, error, onChange } = useScheduleField('weekdays');
  return (
    <>
      <View className="-mx-1 flex-row justify-between">
        {WEEKDAY_DISPLAY_ORDER.map((weekdayIndex) => {
          const isChecked = hasWeekday(value, weekdayIndex);
          return (
            <Pressable
              key={weekdayIndex}
              role="checkbox"
              aria-label={formatWeekday(weekdayIndex, 'EEEE')}
              aria-checked={isChecked}
              onPress={() => {
                playSelectionHaptic();
                onChange(toggleWeekday(value, weekdayIndex));
              }}
              className="h-11 w-11 shrink p-[3px] active:opacity-70"
            >
              <View
                className={`flex-1 items-center justify-center rounded-full ${isChecked ? 'bg-primary' : 'bg-inset'}`}
              >
                <Text
                  variant="secondary"
                  weight="semibold"
                  color={isChecked ? 'on-solid' : 'muted'}
                  maxFontSizeMultiplier={1.4}
                >
                  {formatWeekday(weekdayIndex, 'EEEEE')}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={error} />
    </>
  );
}
