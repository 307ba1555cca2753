import { ApiError } from '@eavelight/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  BarHeader,
  Button,
  confirmAction,
  RadioRow,
  Screen,
  SectionCard,
  useAsyncAction,
} from '../../components';
import { useControlPath } from '../../control';
import { useNetwork, useNetworkSync, usePermission, useRecords, useSyncState } from '../../sync';
import { OwnerOnlyScreen } from '../settings/OwnerOnlyScreen';
import { ResetProgressScreen } from './ResetProgressScreen';
import { useNetworkDeletion } from './useNetworkDeletion';

export function DeleteNetworkScreen(): ReactElement {
  const { t } = useTranslation(['deletion', 'common']);
  const { name } = useNetwork();
  const networkSync = useNetworkSync();
  const canManage = usePermission('manage');
  const deviceCount = useRecords(({ devices }) => Object.keys(devices).length);
  const isOnline = useSyncState((state) => state.isOnline);
  const controlPath = useControlPath();
  const deletion = useNetworkDeletion();
  const [isResetSelected, setIsResetSelected] = useState(true);
  const [resetDeviceCount, setResetDeviceCount] = useState<number | null>(null);
  const shouldReset = isResetSelected && deviceCount > 0;
  const isOutOfRange = shouldReset && controlPath === 'none';

  async function startReset(): Promise<void> {
    // A reset is irreversible, so it starts only with current records and a reachable server.
    if (!(await networkSync.pull())) throw new ApiError('unreachable', 'The pull failed.');
    const deviceIds = Object.keys(networkSync.store.getState().records?.devices ?? {});
    await networkSync.submitEdit({ kind: 'removeDevices', deviceIds, isForced: false });
    setResetDeviceCount(deviceIds.length);
  }

  const submission = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('network.confirmTitle', { name }),
      message: t('network.confirmMessage'),
      confirmLabel: t('common:delete'),
    });
    if (isConfirmed) await (shouldReset ? startReset() : deletion.mutateAsync());
  });

  if (!canManage) return <OwnerOnlyScreen title={t('network.title')} />;
  if (resetDeviceCount !== null) return <ResetProgressScreen totalCount={resetDeviceCount} />;

  const footer = (
    <>
      {!isOnline && <Banner icon="cloud-offline" message={t('network.offline')} />}
      {isOnline && isOutOfRange && <Banner icon="bluetooth" message={t('network.outOfRange')} />}
      <Button
        variant="danger"
        label={t(shouldReset ? 'network.resetAndDelete' : 'network.title')}
        isDisabled={!isOnline || isOutOfRange}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
  return (
    <Screen header={<BarHeader title={t('network.title')} subtitle={name} />} footer={footer}>
      <Banner tone="danger" icon="warning" message={t('network.warning')} />
      {deviceCount > 0 && (
        <SectionCard icon="bulb" title={t('network.optionsTitle', { count: deviceCount })}>
          <View role="radiogroup">
            <RadioRow
              title={t('network.reset')}
              subtitle={t('network.resetDetail')}
              isChecked={isResetSelected}
              onPress={() => setIsResetSelected(true)}
            />
            <RadioRow
              title={t('network.keep')}
              subtitle={t('network.keepDetail')}
              isChecked={!isResetSelected}
              onPress={() => setIsResetSelected(false)}
            />
          </View>
        </SectionCard>
      )}
    </Screen>
  );
}
