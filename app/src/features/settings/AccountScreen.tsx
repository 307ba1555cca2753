import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarHeader, Screen } from '../../components';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { NotificationSettingsSection } from '../notifications/NotificationSettingsSection';

/** The settings that need no open network. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen
      header={
        <BarHeader title={t('title')}>
          <View className="pr-2.5">
            <NotificationsButton />
          </View>
        </BarHeader>
      }
    >
      <NotificationSettingsSection />
      <AppearanceSection />
      <AccountSection />
    </Screen>
  );
}
