import type { Notification } from '@eavelight/api';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BarHeader,
  CardGap,
  EmptyState,
  LIST_CONTENT_STYLE,
  QueryFallback,
  Screen,
  StaleDataBanner,
  usePullToRefresh,
  useSearch,
  VirtualList,
} from '../../components';
import { useApi, useSyncState } from '../../sync';
import { NotificationCard } from './NotificationCard';
import {
  getUnreadNotifications,
  NOTIFICATIONS_QUERY_KEY,
  useNotifications,
} from './useNotifications';

/** Marks `notifications` as read once online, and returns the IDs that it has marked. */
function useMarkAsRead(notifications: readonly Notification[] | undefined): readonly string[] {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useSyncState((state) => state.isOnline);
  const [markedIds, setMarkedIds] = useState<readonly string[]>([]);

  const { mutate: markAsRead } = useMutation({
    mutationFn: (notificationIds: string[]) => api.markNotificationsRead({ notificationIds }),
    onSuccess: (_result, notificationIds) => {
      const readAt = new Date().toISOString();
      setMarkedIds((ids) => [...ids, ...notificationIds]);
      queryClient.setQueryData<Notification[]>(NOTIFICATIONS_QUERY_KEY, (entries) =>
        entries?.map((entry) =>
          notificationIds.includes(entry.id) ? { ...entry, readAt } : entry,
        ),
      );
    },
  });

  useEffect(() => {
    const unreadIds = getUnreadNotifications(notifications).map(({ id }) => id);
    if (isOnline && unreadIds.length > 0) markAsRead(unreadIds);
  }, [isOnline, markAsRead, notifications]);

  return markedIds;
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const markedIds = useMarkAsRead(query.data);
  const refreshProps = usePullToRefresh(query.refetch);
  const entries = (query.data ?? []).map((notification) => ({
    ...notification,
    name: [notification.networkName, notification.title, notification.body].join(' '),
  }));
  const { matches, searchField, noMatchesMessage } = useSearch(entries, t('search'));
  const header = <BarHeader title={t('title')} />;

  if (!query.data?.length) {
    return (
      <Screen header={header}>
        {query.data ? (
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={header}>
      {query.isError && (
        <View className="px-4 pb-3">
          <StaleDataBanner query={query} />
        </View>
      )}
      {searchField && <View className="px-4 pb-3">{searchField}</View>}
      <VirtualList
        {...refreshProps}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            isNew={item.readAt === null || markedIds.includes(item.id)}
          />
        )}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={noMatchesMessage}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}
