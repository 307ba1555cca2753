import type { Group } from '@eavelight/api';
import { type CalendarMonth, getCalendarMonths } from '@eavelight/core';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarHeader, CardGap, LIST_CONTENT_STYLE, Screen, VirtualList } from '../../../components';
import type { ScreenProps } from '../../../navigation/paramLists';
import { GroupUnavailableScreen } from '../../groups/GroupUnavailableScreen';
import { useScheduleContext } from '../useScheduleContext';
import { CalendarGroupPicker } from './CalendarGroupPicker';
import { MonthCard } from './MonthCard';
import { useCalendarGroup } from './useCalendarGroup';
import { useNightSheet } from './useNightSheet';
import { YearOverview } from './YearOverview';

function MonthList({ group }: { group: Group }): ReactElement {
  const { records, today } = useScheduleContext();
  const { nightSheet, showNight } = useNightSheet(group);
  const listRef = useRef<FlashListRef<CalendarMonth>>(null);
  const months = useMemo(
    () => getCalendarMonths(records, group.id, today),
    [records, group.id, today],
  );
  return (
    <>
      <VirtualList
        ref={listRef}
        data={months}
        keyExtractor={({ firstDay }) => String(firstDay)}
        renderItem={({ item }) => <MonthCard month={item} today={today} onDayPress={showNight} />}
        contentContainerStyle={{ ...LIST_CONTENT_STYLE, paddingBottom: 16 }}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={
          <View className="pb-3">
            <YearOverview
              months={months}
              onMonthPress={(index) =>
                void listRef.current?.scrollToIndex({ index, animated: true })
              }
            />
          </View>
        }
      />
      {nightSheet}
    </>
  );
}

export function YearScreen({ route }: ScreenProps<'ScheduleYear'>): ReactElement {
  const { t } = useTranslation('schedules');
  const { records } = useScheduleContext();
  const { groups, group, selectGroup } = useCalendarGroup(records, route.params.groupId);
  if (!group) return <GroupUnavailableScreen reason="deleted" />;
  return (
    <Screen
      isScrollable={false}
      header={
        <BarHeader title={t('calendar.year')}>
          <View className="pr-2.5">
            <CalendarGroupPicker groups={groups} group={group} selectGroup={selectGroup} />
          </View>
        </BarHeader>
      }
    >
      <MonthList group={group} />
    </Screen>
  );
}
