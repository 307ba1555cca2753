import {
  type CalendarMonth,
  type EpochDay,
  getDateFields,
  getMainSchedules,
  getWeekdayIndex,
  type Night,
  WEEKDAY_DISPLAY_ORDER,
} from '@eavelight/core';
import { describeNight, formatDay, formatWeekday } from '@eavelight/core/text';
import { daysInWeek } from 'date-fns/constants';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card, Text } from '../../../components';
import { ActionBar } from '../ActionSwatch';

interface DayCellProps {
  night: Night;
  today: EpochDay;
  onDayPress: (day: EpochDay) => void;
}

/** A daily schedule underlines the date. A season or a holiday fills the cell, so it stands out. */
function DayCell({ night, today, onDayPress }: DayCellProps): ReactElement {
  const { day, mainSchedule } = night;
  const isPast = day < today;
  const isFilled = mainSchedule !== null && mainSchedule.repeat !== 'daily';
  const plainColor = isPast ? 'muted' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={isPast ? formatDay(day, 'EEEE, MMMM d') : describeNight(night)}
      disabled={isPast}
      onPress={() => onDayPress(day)}
      className={`h-11 rounded-[11px] border-2 p-px active:opacity-60 ${day === today ? 'border-accent' : 'border-transparent'}`}
    >
      <View className="flex-1 items-center justify-center">
        {mainSchedule && (
          <ActionBar
            action={mainSchedule}
            style={
              isFilled
                ? StyleSheet.absoluteFill
                : { position: 'absolute', bottom: 3, width: 20, height: 4 }
            }
          />
        )}
        <View
          className={`min-h-6 min-w-6 items-center justify-center rounded-full ${isFilled ? 'bg-black/60' : 'bg-transparent'}`}
        >
          <Text
            variant="secondary"
            weight={isPast ? 'medium' : 'semibold'}
            color={isFilled ? 'on-solid' : plainColor}
            maxFontSizeMultiplier={1.3}
          >
            {getDateFields(day).dayOfMonth}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

function Legend({ nights }: Pick<CalendarMonth, 'nights'>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1.5 px-3 pb-3 pt-2">
      {getMainSchedules(nights).map((schedule) => (
        <View key={schedule.id} className="max-w-full flex-row items-center gap-1.5">
          <ActionBar
            action={schedule}
            style={{ width: 20, height: schedule.repeat === 'daily' ? 4 : 12 }}
          />
          <Text variant="secondary" color="muted" numberOfLines={1} className="shrink">
            {schedule.name}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function MonthCard({
  month: { firstDay, nights },
  ...cellProps
}: Omit<DayCellProps, 'night'> & { month: CalendarMonth }): ReactElement {
  const firstColumnIndex = WEEKDAY_DISPLAY_ORDER.indexOf(getWeekdayIndex(firstDay));
  const rowCount = Math.ceil((firstColumnIndex + nights.length) / daysInWeek);
  return (
    <Card isPadded={false}>
      <Text role="heading" variant="subheading" className="p-3">
        {formatDay(firstDay, 'MMMM yyyy')}
      </Text>
      <View aria-hidden className="flex-row px-2 pb-1">
        {WEEKDAY_DISPLAY_ORDER.map((weekdayIndex) => (
          <Text key={weekdayIndex} variant="caption" color="muted" className="flex-1 text-center">
            {formatWeekday(weekdayIndex, 'EEEEE')}
          </Text>
        ))}
      </View>
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} className="flex-row px-2">
          {range(daysInWeek).map((columnIndex) => {
            const night = nights[rowIndex * daysInWeek + columnIndex - firstColumnIndex];
            return (
              <View key={columnIndex} className="flex-1">
                {night && <DayCell night={night} {...cellProps} />}
              </View>
            );
          })}
        </View>
      ))}
      <Legend nights={nights} />
    </Card>
  );
}
