import type { Schedule } from '@eavelight/api';
import { filterByName } from '@eavelight/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CardGap, LIST_CONTENT_STYLE, NoMatches, useSheet } from '../../../components';
import { useScheduleContext } from '../useScheduleContext';
import { ScheduleCard } from './ScheduleCard';
import { ScheduleSheet } from './ScheduleSheet';

interface ScheduleListProps {
  schedules: readonly Schedule[];
  query: string;
  header: ReactNode;
  footer: ReactNode;
}

export function ScheduleList({
  schedules,
  query,
  header,
  footer,
}: ScheduleListProps): ReactElement {
  const context = useScheduleContext();
  const sheet = useSheet();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSchedule = schedules.find(({ id }) => id === selectedId);
  return (
    <>
      <FlashList
        data={filterByName(schedules, query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ScheduleCard
            schedule={item}
            context={context}
            onPress={() => {
              setSelectedId(item.id);
              sheet.openSheet();
            }}
          />
        )}
        contentContainerStyle={LIST_CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
        ListEmptyComponent={<NoMatches query={query} />}
        ListFooterComponent={<View className="gap-3 pt-4">{footer}</View>}
      />
      {selectedSchedule && <ScheduleSheet schedule={selectedSchedule} sheet={sheet} />}
    </>
  );
}
