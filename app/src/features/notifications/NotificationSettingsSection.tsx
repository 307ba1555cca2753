import type { NotificationKind, NotificationSettings } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, runWithErrorToast, SectionCard, SwitchRow } from '../../components';
import { useSyncEngine, useSyncState } from '../../sync';
import { NOTIFICATION_KINDS } from './notificationKinds';

const KINDS = Object.keys(NOTIFICATION_KINDS) as NotificationKind[];

export function NotificationSettingsSection(): ReactElement | null {
  const { t } = useTranslation('notifications', { keyPrefix: 'settings' });
  const engine = useSyncEngine();
  const settings = useSyncState((state) => state.user?.notificationSettings);
  const ownsNetwork = useSyncState((state) => state.networks.some(({ role }) => role === 'owner'));
  if (!settings) return null;

  function saveSetting(name: keyof NotificationSettings, isEnabled: boolean): void {
    runWithErrorToast(() => engine.updateUser({ notificationSettings: { [name]: isEnabled } }));
  }

  return (
    <SectionCard icon="notifications" title={t('title')}>
      {KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          icon={NOTIFICATION_KINDS[kind].icon}
          title={t(kind)}
          isChecked={settings[kind]}
          onChange={(isEnabled) => saveSetting(kind, isEnabled)}
        />
      ))}
      {ownsNetwork && (
        <>
          <Divider />
          <SwitchRow
            icon="mail"
            title={t('email')}
            subtitle={t('emailDetail')}
            isChecked={settings.email}
            onChange={(isEnabled) => saveSetting('email', isEnabled)}
          />
        </>
      )}
    </SectionCard>
  );
}
