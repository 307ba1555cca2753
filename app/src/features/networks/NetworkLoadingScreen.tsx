import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BarHeader,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  ProgressBar,
  Screen,
} from '../../components';
import { useNetworkState, useSyncEngine, useSyncState } from '../../sync';
import { useShowNetworkList } from './useShowNetworkList';

function LoadStatus(): ReactElement {
  const { t } = useTranslation('networks', { keyPrefix: 'loading' });
  const showNetworkList = useShowNetworkList();
  const engine = useSyncEngine();
  const status = useNetworkState((state) => state.status);
  const progress = useNetworkState((state) => state.progress);

  if (status === 'removed') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('removedTitle')}
        message={t('removedMessage')}
      >
        <Button label={t('showNetworks')} onPress={showNetworkList} />
      </EmptyState>
    );
  }
  if (status === 'failed') {
    return (
      <ErrorState
        title={t('failedTitle')}
        message={t('failedMessage')}
        onRetry={() => void engine.synchronize()}
      />
    );
  }
  if (!progress?.totalDeviceCount) return <LoadingState />;

  const { loadedDeviceCount: loadedCount, totalDeviceCount: totalCount } = progress;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('title')}
      message={t('progress', { loadedCount, totalCount })}
    >
      <ProgressBar label={t('title')} progress={loadedCount / totalCount} />
    </EmptyState>
  );
}

/** Shown in place of a network's screens until its records are available. */
export function NetworkLoadingScreen({ networkId }: { networkId: string }): ReactElement {
  const name = useSyncState((state) => state.networks.find(({ id }) => id === networkId)?.name);
  return (
    <Screen header={<BarHeader title={name ?? ''} />}>
      <LoadStatus />
    </Screen>
  );
}
