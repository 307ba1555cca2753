import type { Device } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction, runWithErrorToast, SectionCard, Text } from '../../../components';
import { useControlPath, useDeviceHealth } from '../../../control';
import { useNetworkSync, usePermission } from '../../../sync';
import { useDeviceRetry } from './useDeviceRetry';

/** The progress of a device's Node Reset. `title` replaces the heading that names that progress. */
export function RemovalCard({ device, title }: { device: Device; title?: string }): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const networkSync = useNetworkSync();
  const canCommission = usePermission('commission');
  const canManage = usePermission('manage');
  const controlPath = useControlPath();
  const { state } = useDeviceHealth(device);
  const { hasFailed, isRetrying, retryDevice } = useDeviceRetry(device);
  const isUnreachable = hasFailed || controlPath === 'none' || state !== 'online';
  const phase = isUnreachable ? 'unreachable' : 'resetting';

  async function forceRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('removal.forceTitle', { name: device.name }),
      message: t('removal.forceMessage'),
      confirmLabel: t('removal.forceConfirm'),
    });
    if (!isConfirmed) return;
    await networkSync.submitEdit({ kind: 'removeDevices', deviceIds: [device.id], isForced: true });
  }

  return (
    <SectionCard
      icon={isUnreachable ? 'hand-left' : 'hourglass'}
      title={title ?? t(`removal.${phase}Title`)}
    >
      <Text aria-live="polite" color="muted">
        {t(`removal.${phase}Message`)}
      </Text>
      {isUnreachable && !canManage && <Text color="muted">{t('removal.ownerOnly')}</Text>}
      {isUnreachable && canCommission && controlPath === 'local' && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common:tryAgain')}
          isLoading={isRetrying}
          onPress={() => runWithErrorToast(retryDevice)}
        />
      )}
      {canManage && (
        <Button
          isCompact
          variant={isUnreachable ? 'danger' : 'link'}
          label={t('removal.force')}
          onPress={() => runWithErrorToast(forceRemoval)}
        />
      )}
    </SectionCard>
  );
}
