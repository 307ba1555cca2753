import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '../../components';
import { getUnreadNotifications, useNotifications } from './useNotifications';

const MAX_BADGE_COUNT = 9;

/** A header button with the number of unread notifications. */
export function NotificationsButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = getUnreadNotifications(useNotifications().data).length;
  return (
    <View>
      <IconButton
        isOutlined
        icon="notifications"
        label={count > 0 ? t('unreadLabel', { count }) : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-danger-solid px-1"
        >
          <Text variant="caption" color="on-solid" maxFontSizeMultiplier={1}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}
