import type { Device } from '@eavelight/api';
import { getDeviceSyncStatus, getRejectedGroups } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useControlPath, useDeviceHealth } from '../../../control';
import { useNetworkState, usePermission, useRecords } from '../../../sync';
import { useDeviceRetry } from './useDeviceRetry';

/** Says who will apply the device's outstanding changes, and when. */
function WaitingBanner({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const canCommission = usePermission('commission');
  const controlPath = useControlPath();
  const { hasFailed, isRetrying, retryDevice } = useDeviceRetry(device);

  function getReason(): 'gateway' | 'member' | 'outOfRange' | 'unanswered' | 'sending' {
    if (controlPath === 'remote') return 'gateway';
    if (!canCommission) return 'member';
    if (controlPath === 'none') return 'outOfRange';
    return hasFailed && !isRetrying ? 'unanswered' : 'sending';
  }

  const reason = getReason();
  const retryAction = {
    label: t('common:tryAgain'),
    onPress: retryDevice,
  };
  return (
    <Banner
      tone="info"
      icon="time"
      message={t(`detail.waiting.${reason}`)}
      action={reason === 'unanswered' ? retryAction : undefined}
    />
  );
}

export function DeviceBanners({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation('devices', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  const canCommission = usePermission('commission');
  const { state } = useDeviceHealth(device);
  const isComplete = useNetworkState((networkState) => networkState.isComplete);
  const syncStatus = useRecords((records) => getDeviceSyncStatus(records, device.id));
  const rejectedNames = useRecords((records) =>
    getRejectedGroups(records, device.id).map(({ name }) => name),
  );

  if (state === 'failed') {
    const retryAction = {
      label: t('retry'),
      onPress: () => navigation.navigate('ReplaceDevice', { deviceId: device.id, isRetry: true }),
    };
    return (
      <Banner
        tone="danger"
        message={t('failed')}
        action={canCommission ? retryAction : undefined}
      />
    );
  }
  return (
    <>
      {state === 'offline' && <Banner message={t('offline')} />}
      {isComplete && syncStatus === 'waiting' && <WaitingBanner device={device} />}
      {rejectedNames.length > 0 && (
        <Banner message={t('subscriptionListFull', { names: rejectedNames.join(', ') })} />
      )}
    </>
  );
}
