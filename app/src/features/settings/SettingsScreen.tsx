import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Text, TitleHeader } from '../../components';
import { LocationSection } from '../location/LocationSection';
import { SyncIndicator } from '../networks/SyncIndicator';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { NetworkSection } from './NetworkSection';
import { useNetwork, usePermission } from '../../sync';
import { AutomationSection } from '../automation/AutomationSection';
import { GatewaySection } from '../gateway/GatewaySection';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { NotificationSettingsSection } from '../notifications/NotificationSettingsSection';
import { AccessSection } from '../people/AccessSection';
import { KeyRefreshNotice } from '../people/keyRefresh/KeyRefreshCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const network = useNetwork();
  const canManage = usePermission('manage');
  return (
    <Screen
      header={
        <TitleHeader title={t('title')} subtitle={network.name}>
          <SyncIndicator />
          <NotificationsButton />
        </TitleHeader>
      }
    >
      {canManage && <KeyRefreshNotice />}
      <NetworkSection />
      <GatewaySection />
      {canManage && <AutomationSection />}
      <LocationSection />
      <AccessSection />
      <Text role="heading" variant="heading" className="pt-4">
        {t('personal')}
      </Text>
      <NotificationSettingsSection />
      <AppearanceSection />
      <AccountSection />
    </Screen>
  );
}
