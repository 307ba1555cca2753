import type { Notification } from '@eavelight/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../sync';

export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function getUnreadNotifications(
  notifications: readonly Notification[] = [],
): Notification[] {
  return notifications.filter(({ readAt }) => readAt === null);
}

/** Newest first. Pushes keep the list current, and the sync engine refetches it on each connection. */
export function useNotifications(): UseQueryResult<Notification[]> {
  const api = useApi();
  return useQuery({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    queryFn: async ({ signal }) => (await api.listNotifications({ signal })).notifications,
    staleTime: Infinity,
  });
}
