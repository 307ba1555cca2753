import type { Notification } from '@eavelight/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, ListRow, Text } from '../../components';
import { formatTimeAgo } from '../../i18n';
import { useSyncState } from '../../sync';
import { NOTIFICATION_KINDS } from './notificationKinds';

interface NotificationCardProps {
  notification: Notification;
  isNew: boolean;
}

export function NotificationCard({ notification, isNew }: NotificationCardProps): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { networkId, networkName, kind, title, body, createdAt } = notification;
  const isMember = useSyncState((state) => state.networks.some(({ id }) => id === networkId));
  const { icon, tab } = NOTIFICATION_KINDS[kind];

  function openNetwork(): void {
    navigation.navigate(
      'Network',
      { networkId, screen: 'Tabs', params: { screen: tab }, pop: true },
      { pop: true },
    );
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {isNew && <Badge tone="info" label={t('unread')} />}
        <Text
          variant="secondary"
          weight="semibold"
          color="muted"
          numberOfLines={1}
          className="max-w-full grow"
        >
          {networkName}
        </Text>
        <Text variant="secondary" color="muted">
          {formatTimeAgo(createdAt)}
        </Text>
      </View>
      <ListRow
        icon={icon}
        title={title}
        subtitle={body}
        onPress={isMember ? openNetwork : undefined}
      />
    </Card>
  );
}
