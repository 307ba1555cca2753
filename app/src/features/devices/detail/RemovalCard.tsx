import type { Device } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction, runWithErrorToast, SectionCard, Text } from '../../../components';
import { useControlPath, useDeviceHealth } from '../../../control';
import { useNetworkSync, usePermission } from '../../../sync';
import { useDeviceRetry } from './useDeviceRetry';

interface RemovalCardProps {
  device: Device;
  /** Distinguishes `device` from its replacement, which has the same name. */
  isReplaced?: boolean;
}

/** The progress of a device's Node Reset. */
export function RemovalCard({ device, isReplaced = false }: RemovalCardProps): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const networkSync = useNetworkSync();
  const canCommission = usePermission('commission');
  const canManage = usePermission('manage');
  const controlPath = useControlPath();
  const { state } = useDeviceHealth(device);
  const { hasFailed, isRetrying, retryDevice } = useDeviceRetry(device);

  function getPhase(): 'unreachable' | 'outOfRange' | 'resetting' {
    if (hasFailed || state === 'offline' || state === 'failed') return 'unreachable';
    return controlPath === 'none' ? 'outOfRange' : 'resetting';
  }

  async function forceRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(isReplaced ? 'removal.forceReplacedTitle' : 'removal.forceTitle', {
        name: device.name,
      }),
      message: t('removal.forceMessage'),
      confirmLabel: t('removal.forceConfirm'),
    });
    if (!isConfirmed) return;
    await networkSync.submitEdit({ kind: 'removeDevices', deviceIds: [device.id], isForced: true });
  }

  const phase = getPhase();
  const isStalled = phase !== 'resetting';
  return (
    <SectionCard
      icon={phase === 'unreachable' ? 'hand-left' : 'hourglass'}
      title={t(isReplaced ? 'removal.replacedTitle' : `removal.${phase}Title`)}
    >
      <Text aria-live="polite" color="muted">
        {t(`removal.${phase}Message`)}
      </Text>
      {isStalled && !canManage && <Text color="muted">{t('removal.ownerOnly')}</Text>}
      {isStalled && canCommission && controlPath === 'local' && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common:tryAgain')}
          isLoading={isRetrying}
          onPress={retryDevice}
        />
      )}
      {canManage && (
        <Button
          isCompact
          variant={isStalled ? 'danger' : 'link'}
          label={t('removal.force')}
          onPress={() => runWithErrorToast(forceRemoval)}
        />
      )}
    </SectionCard>
  );
}
