import { type CalendarMonth, getLightStatePalette, getMainSchedules } from '@eavelight/core';
import { formatDay } from '@eavelight/core/text';
import { memo, type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Card, Text } from '../../../components';
import { PressableRows } from './PressableRows';

const ROW_HEIGHT = 18;
const DAY_WIDTH = 10;
const MAX_DAY_COUNT = 31;
const UNLIT_COLOR = '#283148';

/** One mark a night: a bulb for a daily schedule, and a tall bar for a season or a holiday. */
const MonthStrip = memo(function MonthStrip({ nights }: Pick<CalendarMonth, 'nights'>) {
  const idPrefix = useId();
  return (
    <Svg width="100%" height={ROW_HEIGHT} viewBox={`0 0 ${MAX_DAY_COUNT * DAY_WIDTH} 16`}>
      <Defs>
        {getMainSchedules(nights).map(({ id, state, effect }) => (
          <LinearGradient key={id} id={idPrefix + id} x1={0} y1={0} x2={0} y2={1}>
            {getLightStatePalette(state, effect).map((color, index, colors) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        ))}
      </Defs>
      {nights.map(({ day, mainSchedule }, index) => {
        const fill = mainSchedule ? `url(#${idPrefix}${mainSchedule.id})` : UNLIT_COLOR;
        const x = index * DAY_WIDTH;
        return mainSchedule && mainSchedule.repeat !== 'daily' ? (
          <Rect key={day} x={x + 1} y={1} width={8} height={14} rx={3} fill={fill} />
        ) : (
          <Circle key={day} cx={x + DAY_WIDTH / 2} cy={8} r={2.2} fill={fill} />
        );
      })}
    </Svg>
  );
});

interface YearOverviewProps {
  months: readonly CalendarMonth[];
  onMonthPress: (monthIndex: number) => void;
}

export function YearOverview({ months, onMonthPress }: YearOverviewProps): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'calendar' });
  const schedules = months.flatMap(({ nights }) =>
    nights.flatMap((night) => night.mainSchedule ?? []),
  );
  const specialCount = schedules.filter(({ repeat }) => repeat !== 'daily').length;
  return (
    <Card isPadded={false}>
      <View className="bg-preview p-3">
        <PressableRows label={t('overviewLabel')} rowHeight={ROW_HEIGHT} onPress={onMonthPress}>
          {months.map(({ firstDay, nights }) => (
            <View key={firstDay} className="flex-row items-center">
              <Text variant="caption" color="on-solid" maxFontSizeMultiplier={1.2} className="w-8">
                {formatDay(firstDay, 'MMM')}
              </Text>
              <View className="flex-1">
                <MonthStrip nights={nights} />
              </View>
            </View>
          ))}
        </PressableRows>
      </View>
      <Text variant="secondary" className="p-3 text-center">
        {t('litNights', { count: schedules.length })} ·{' '}
        {t('specialNights', { count: specialCount })}
      </Text>
    </Card>
  );
}
