import type { Group } from '@eavelight/api';
import { getNights, getTimelineRange } from '@eavelight/core';
import { formatDay } from '@eavelight/core/text';
import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SectionCard, Text } from '../../../components';
import { useScheduleContext } from '../useScheduleContext';
import { CalendarGroupPicker } from './CalendarGroupPicker';
import { PressableRows } from './PressableRows';
import { NightTrack, TimelineAxis } from './Timeline';
import type { CalendarGroupSelection } from './useCalendarGroup';
import { useNightSheet } from './useNightSheet';

const ROW_HEIGHT = 22;

export function WeekCard({
  groups,
  group,
  selectGroup,
}: CalendarGroupSelection & { group: Group }): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'calendar' });
  const navigation = useNavigation();
  const { records, today } = useScheduleContext();
  const { nightSheet, showNight } = useNightSheet(group);
  const nights = useMemo(
    () => getNights(records, group.id, today, daysInWeek),
    [records, group.id, today],
  );
  const range = getTimelineRange(nights);
  return (
    <SectionCard
      icon="calendar"
      title={t('week')}
      trailing={
        <View className="-my-2 max-w-[55%]">
          <CalendarGroupPicker groups={groups} group={group} selectGroup={selectGroup} />
        </View>
      }
    >
      <View className="pt-1">
        <View className="ml-14">
          <TimelineAxis range={range} />
        </View>
        <PressableRows
          label={t('weekLabel')}
          rowHeight={ROW_HEIGHT}
          onPress={(rowIndex) => showNight(today + rowIndex)}
        >
          {nights.map((night) => (
            <View key={night.day} className="flex-row items-center">
              <Text
                variant="caption"
                weight={night.day === today ? 'bold' : 'medium'}
                color={night.day === today ? 'link' : 'muted'}
                maxFontSizeMultiplier={1.2}
                className="w-14"
              >
                {night.day === today ? t('today') : formatDay(night.day, 'EEE d')}
              </Text>
              <View className="flex-1">
                <NightTrack night={night} range={range} />
              </View>
            </View>
          ))}
        </PressableRows>
        <Button
          variant="link"
          icon="expand"
          label={t('openYear')}
          className="-mb-2.5"
          onPress={() => navigation.navigate('ScheduleYear', { groupId: group.id })}
        />
        {nightSheet}
      </View>
    </SectionCard>
  );
}
