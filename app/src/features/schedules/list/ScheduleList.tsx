import type { Schedule } from '@eavelight/api';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CardGap, LIST_CONTENT_STYLE, useSheet, VirtualList } from '../../../components';
import { useScheduleContext } from '../useScheduleContext';
import { ScheduleCard } from './ScheduleCard';
import { ScheduleSheet } from './ScheduleSheet';

interface ScheduleListProps {
  schedules: readonly Schedule[];
  emptyMessage: ReactElement | null;
  header: ReactNode;
  footer: ReactNode;
}

export function ScheduleList({
  schedules,
  emptyMessage,
  header,
  footer,
}: ScheduleListProps): ReactElement {
  const context = useScheduleContext();
  const sheet = useSheet();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSchedule = schedules.find(({ id }) => id === selectedId);
  return (
    <>
      <VirtualList
        data={schedules}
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
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
        ListEmptyComponent={emptyMessage}
        ListFooterComponent={<View className="gap-3 pt-4">{footer}</View>}
      />
      {selectedSchedule && <ScheduleSheet schedule={selectedSchedule} sheet={sheet} />}
    </>
  );
}
