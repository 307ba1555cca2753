import type { Notification } from '@eavelight/api';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useServices } from '../../services';
import { useSyncEngine } from '../../sync';
import {
  getUnreadNotifications,
  NOTIFICATIONS_QUERY_KEY as queryKey,
  useNotifications,
} from './useNotifications';

function usePushRegistration(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const token = useSyncEngine().getToken();

  useEffect(() => {
    const unsubscribe = pushGateway.onMessage((notification) => {
      const isFetching = queryClient.isFetching({ queryKey }) > 0;
      queryClient.setQueryData<Notification[]>(queryKey, (notifications = []) =>
        uniqBy([notification, ...notifications], ({ id }) => id),
      );
      // The response of a running fetch may predate the notification.
      if (isFetching) void queryClient.invalidateQueries({ queryKey });
    });
    pushGateway.register(token);
    return () => {
      pushGateway.register(null);
      unsubscribe();
    };
  }, [pushGateway, queryClient, token]);
}

/** Shows a toast for each unread notification, pushed or missed, once per app start. */
export function NotificationListener(): null {
  const { t } = useTranslation('notifications');
  const navigation = useContext(NavigationContainerRefContext);
  const notifications = useNotifications().data;
  const announcedIdsRef = useRef(new Set<string>());
  usePushRegistration();

  useEffect(() => {
    const announcedIds = announcedIdsRef.current;
    const newNotifications = getUnreadNotifications(notifications).filter(
      ({ id }) => !announcedIds.has(id),
    );
    for (const { id } of newNotifications) announcedIds.add(id);
    const [newest] = newNotifications;
    const isListOpen =
      navigation?.isReady() && navigation.getCurrentRoute()?.name === 'Notifications';
    if (!newest || isListOpen) return;

    const count = newNotifications.length;
    showToast({
      tone: 'info',
      message: count === 1 ? t('toast', newest) : t('missed', { count }),
      action: { label: t('view'), onPress: () => navigation?.navigate('Notifications') },
    });
  }, [navigation, notifications, t]);

  return null;
}
