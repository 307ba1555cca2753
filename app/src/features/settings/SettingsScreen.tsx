import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TitleHeader } from '../../components';
import { LocationSection } from '../location/LocationSection';
import { SyncIndicator } from '../networks/SyncIndicator';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { NetworkSection } from './NetworkSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen
      header={
        <TitleHeader title={t('title')}>
          <SyncIndicator />
        </TitleHeader>
      }
    >
      <NetworkSection />
      <LocationSection />
      <AppearanceSection />
      <AccountSection />
    </Screen>
  );
}
