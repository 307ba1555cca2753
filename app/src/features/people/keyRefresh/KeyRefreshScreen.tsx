import type { Device } from '@eavelight/api';
import { compareNames } from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BarHeader,
  Button,
  confirmAction,
  EmptyState,
  IconButton,
  KeepAwake,
  Screen,
  Sheet,
  Text,
  type Tone,
  useAsyncAction,
  useSheet,
} from '../../../components';
import { useControlPath, useReconciler } from '../../../control';
import type { ScreenProps } from '../../../navigation/paramLists';
import { useApi, useNetworkSync, usePermission } from '../../../sync';
import { DeviceProgressList } from '../../networks/DeviceProgressList';
import { OwnerOnlyScreen } from '../../settings/OwnerOnlyScreen';
import { KeyRefreshCard } from './KeyRefreshCard';
import type { DeviceKeyProgress, KeyStatus } from './keyRefreshProgress';
import { useKeyRefreshProgress } from './useKeyRefreshProgress';

/** Statuses that alternate during a healthy refresh share a rank, so that rows do not move. */
const STATUS_APPEARANCE: Record<KeyStatus, { tone: Tone; rank: number }> = {
  unreachable: { tone: 'danger', rank: 0 },
  deferred: { tone: 'warning', rank: 1 },
  waiting: { tone: 'info', rank: 2 },
  current: { tone: 'success', rank: 2 },
  complete: { tone: 'success', rank: 2 },
};

function compareEntries(first: DeviceKeyProgress, second: DeviceKeyProgress): number {
  const rankDifference =
    STATUS_APPEARANCE[first.status].rank - STATUS_APPEARANCE[second.status].rank;
  return rankDifference || compareNames(first.device.name, second.device.name);
}

function UnreachableActions({ devices }: { devices: readonly Device[] }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const api = useApi();
  const networkSync = useNetworkSync();
  const isLocal = useControlPath() === 'local';
  const retry = useAsyncAction(useReconciler().retry);
  const count = devices.length;

  const skip = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('keyRefresh.skipTitle', { count, name: devices[0]?.name ?? '' }),
      message: t('keyRefresh.skipMessage'),
      confirmLabel: t('keyRefresh.skipConfirm'),
    });
    if (!isConfirmed) return;
    await api.skipKeyRefreshDevices(networkSync.networkId, {
      deviceIds: devices.map(({ id }) => id),
    });
    await networkSync.pull();
  });

  return (
    <>
      {isLocal && (
        <Button
          isCompact
          icon="refresh"
          label={t('common:tryAgain')}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        label={t('keyRefresh.skip', { count })}
        isDisabled={skip.isRunning}
        onPress={skip.run}
      />
    </>
  );
}

export function KeyRefreshScreen({ navigation }: ScreenProps<'KeyRefresh'>): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const canManage = usePermission('manage');
  const progress = useKeyRefreshProgress();
  const { sheetProps, openSheet } = useSheet();
  const title = t('keyRefresh.screenTitle');
  const header = (
    <BarHeader title={title}>
      <IconButton
        icon="information-circle-outline"
        label={t('keyRefresh.limitsTitle')}
        onPress={openSheet}
      />
      <Sheet {...sheetProps} title={t('keyRefresh.limitsTitle')}>
        <Text color="muted">{t('keyRefresh.limits')}</Text>
      </Sheet>
    </BarHeader>
  );

  if (!canManage) return <OwnerOnlyScreen title={title} />;
  if (!progress) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="shield-checkmark"
          title={t('keyRefresh.doneTitle')}
          message={t('keyRefresh.doneMessage')}
        />
      </Screen>
    );
  }

  const { entries, unreachableDevices } = progress;
  const rows = [...entries]
    .sort(compareEntries)
    .map(({ device, status, completedPhaseCount: step }) => ({
      device,
      tone: STATUS_APPEARANCE[status].tone,
      label: t(`keyRefresh.statuses.${status}`, { step, nextStep: step + 1 }),
    }));
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={unreachableDevices.length > 0 && <UnreachableActions devices={unreachableDevices} />}
    >
      <KeepAwake />
      <DeviceProgressList rows={rows} header={<KeyRefreshCard progress={progress} />} />
    </Screen>
  );
}
