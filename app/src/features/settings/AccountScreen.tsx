import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarHeader, Screen } from '../../components';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';

/** The settings that need no open network. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<BarHeader title={t('title')} />}>
      <AppearanceSection />
      <AccountSection />
    </Screen>
  );
}
