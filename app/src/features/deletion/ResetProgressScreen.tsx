import { sortByName } from '@eavelight/core';
import { partition } from 'es-toolkit';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  BarHeader,
  Button,
  confirmAction,
  KeepAwake,
  ProgressBar,
  runWithErrorToast,
  Screen,
  SectionCard,
  Text,
  useAsyncAction,
} from '../../components';
import { useControlPath, useIsConnecting, useReconciler } from '../../control';
import { getErrorMessage } from '../../i18n';
import { useNetwork, useRecords } from '../../sync';
import { DeviceProgressList } from '../networks/DeviceProgressList';
import { useIsDeviceUnreachable } from '../networks/useIsDeviceUnreachable';
import { useNetworkDeletion } from './useNetworkDeletion';

/** Lists the devices that await Node Reset, and deletes the network when none is left. */
export function ResetProgressScreen({ totalCount }: { totalCount: number }): ReactElement {
  const { t } = useTranslation(['deletion', 'common']);
  const { name } = useNetwork();
  const deviceTable = useRecords((records) => records.devices);
  const devices = useMemo(() => sortByName(Object.values(deviceTable)), [deviceTable]);
  const controlPath = useControlPath();
  const isOutOfRange = !useIsConnecting() && controlPath === 'none';
  const isUnreachable = useIsDeviceUnreachable();
  const retry = useAsyncAction(useReconciler().retry);
  const { mutate: deleteNetwork, error, isPending } = useNetworkDeletion();
  const isResetComplete = devices.length === 0;

  useEffect(() => {
    if (isResetComplete) deleteNetwork();
  }, [isResetComplete, deleteNetwork]);

  async function forceDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('network.confirmTitle', { name }),
      message: t('network.forceMessage', { count: devices.length }),
      confirmLabel: t('common:delete'),
    });
    if (isConfirmed) deleteNetwork();
  }

  const [unreachableDevices, waitingDevices] = partition(
    devices,
    (device) => isOutOfRange || isUnreachable(device),
  );
  const rows = [
    ...unreachableDevices.map((device) => ({
      device,
      tone: 'danger' as const,
      label: t('network.statuses.unreachable'),
    })),
    ...waitingDevices.map((device) => ({
      device,
      tone: 'info' as const,
      label: t('network.statuses.waiting'),
    })),
  ];
  const resetCount = Math.max(0, totalCount - devices.length);
  const summary = (
    <SectionCard
      icon="refresh-circle"
      title={t('network.resetting')}
      detail={t('network.progress', { resetCount, totalCount })}
    >
      <ProgressBar label={t('network.resetting')} progress={resetCount / Math.max(totalCount, 1)} />
      <Text variant="secondary" color="muted">
        {t('network.resettingDetail')}
      </Text>
      {unreachableDevices.length > 0 && (
        <Banner message={t('network.unreachable', { count: unreachableDevices.length })} />
      )}
    </SectionCard>
  );
  const footer = unreachableDevices.length > 0 && (
    <>
      {controlPath === 'local' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common:tryAgain')}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      )}
      <Button
        variant="danger"
        label={t('network.force')}
        isLoading={isPending}
        onPress={() => runWithErrorToast(forceDeletion)}
      />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={<BarHeader title={t('network.title')} subtitle={name} />}
      footer={footer}
    >
      <KeepAwake />
      {error && (
        <View className="px-4 pb-3">
          <Banner
            tone="danger"
            message={getErrorMessage(error)}
            action={{ label: t('common:tryAgain'), onPress: deleteNetwork }}
          />
        </View>
      )}
      <DeviceProgressList header={summary} rows={rows} />
    </Screen>
  );
}
