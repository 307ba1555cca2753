import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  CardGap,
  EmptyState,
  ErrorState,
  House,
  IconButton,
  LoadingState,
  promptForName,
  runWithErrorToast,
  Screen,
  TitleHeader,
  usePullToRefresh,
  useSearch,
  VirtualList,
} from '../../components';
import type { ScreenProps } from '../../navigation/paramLists';
import { useSyncEngine, useSyncState } from '../../sync';
import { JoinNetworkButton } from '../people/JoinNetworkButton';
import { NetworkCard } from './NetworkCard';
import { SyncIndicator } from './SyncIndicator';

function NoNetworks(): ReactElement {
  const { t } = useTranslation('networks');
  const engine = useSyncEngine();
  const status = useSyncState((state) => state.networkListStatus);
  if (status === 'loading') return <LoadingState />;
  if (status === 'failed')
    return (
      <ErrorState
        title={t('sync.offline')}
        message={t('listFailed')}
        onRetry={() => void engine.synchronize()}
      />
    );
  return (
    <EmptyState
      title={t('empty.title')}
      message={t('empty.message')}
      illustration={
        <Card isPadded={false}>
          <House state={{ ...DEFAULT_LIGHT_STATE, on: true }} />
        </Card>
      }
    />
  );
}

function NetworkList(): ReactElement {
  const { t } = useTranslation('networks');
  const engine = useSyncEngine();
  const networks = useSyncState((state) => state.networks);
  const { matches, searchField, noMatchesMessage } = useSearch(networks, t('search'));
  const refreshProps = usePullToRefresh(() => engine.synchronize());
  return (
    <>
      {searchField && <View className="px-4 pb-3">{searchField}</View>}
      <VirtualList
        data={matches}
        keyExtractor={(network) => network.id}
        renderItem={({ item }) => <NetworkCard network={item} isCompact={searchField !== null} />}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={noMatchesMessage}
        {...refreshProps}
      />
    </>
  );
}

export function NetworkListScreen({ navigation }: ScreenProps<'Networks'>): ReactElement {
  const { t } = useTranslation('networks');
  const engine = useSyncEngine();
  const hasNetworks = useSyncState((state) => state.networks.length > 0);

  async function createNetwork(): Promise<void> {
    const name = await promptForName({
      title: t('createTitle'),
      label: t('nameLabel'),
      placeholder: t('namePlaceholder'),
      hint: t('nameHint'),
      submitLabel: t('createSubmit'),
    });
    if (name === null) return;
    const timezone = getCalendars()[0].timeZone ?? 'UTC';
    await engine.createNetwork({ name, timezone });
  }

  return (
    <Screen
      isScrollable={!hasNetworks}
      header={
        <TitleHeader title={t('title')}>
          <SyncIndicator />
          <IconButton
            isOutlined
            icon="person"
            label={t('account')}
            onPress={() => navigation.navigate('Account')}
          />
        </TitleHeader>
      }
      footer={
        <>
          <Button icon="add" label={t('create')} onPress={() => runWithErrorToast(createNetwork)} />
          <JoinNetworkButton />
        </>
      }
    >
      {hasNetworks ? <NetworkList /> : <NoNetworks />}
    </Screen>
  );
}
