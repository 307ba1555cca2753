import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, runWithErrorToast } from '../../components';
import { useBluetooth, useControlPath, useIsConnecting, useUnsentCommand } from '../../control';
import { useServices } from '../../services';
import { useNetworkState } from '../../sync';

const SETTINGS_LINKS = {
  permissionDenied: { page: 'app', labelKey: 'openSettings' },
  poweredOff: { page: 'bluetooth', labelKey: 'turnOn' },
  locationOff: { page: 'location', labelKey: 'turnOn' },
} as const;

/** Names what keeps this phone from reaching the lights, with the remedy. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation('home');
  const { openSystemSettings } = useServices();
  const bluetooth = useBluetooth();
  const controlPath = useControlPath();
  const isConnecting = useIsConnecting();
  const hasUnsentCommand = useUnsentCommand() !== null;
  const isRemoteOnly = useNetworkState((state) => state.isRemoteOnly);

  if (isRemoteOnly) return <Banner tone="info" icon="cloud" message={t('remoteOnly')} />;
  if (bluetooth.state === 'permissionRequired') {
    const action = {
      label: t('bluetooth.allow'),
      onPress: () => runWithErrorToast(() => bluetooth.requestPermission()),
    };
    return (
      <Banner
        tone="info"
        icon="bluetooth"
        message={t('bluetooth.permissionRequired')}
        action={action}
      />
    );
  }
  if (controlPath !== 'none' || bluetooth.state === 'unknown') return null;
  if (bluetooth.state === 'unsupported')
    return <Banner tone="info" icon="bluetooth" message={t('bluetooth.unsupported')} />;
  if (bluetooth.state === 'ready') {
    return isConnecting || hasUnsentCommand ? null : (
      <Banner icon="walk" message={t('moveCloser')} />
    );
  }

  const { page, labelKey } = SETTINGS_LINKS[bluetooth.state];
  const action = {
    label: t(`bluetooth.${labelKey}`),
    onPress: () => runWithErrorToast(() => openSystemSettings(page)),
  };
  return (
    <Banner
      tone="info"
      icon="bluetooth"
      message={t(`bluetooth.${bluetooth.state}`)}
      action={action}
    />
  );
}
