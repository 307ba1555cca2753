import { ApiError, type Network } from '@eavelight/api';
import { partition } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  BarHeader,
  Button,
  confirmAction,
  ListRow,
  Screen,
  SectionCard,
  showToast,
  Text,
  TruncatedList,
  useAsyncAction,
} from '../../components';
import { getErrorMessage } from '../../i18n';
import { useSyncEngine, useSyncState } from '../../sync';
import { describeNetwork } from '../networks/describeNetwork';

interface NetworksCardProps {
  title: string;
  detail?: string;
  networks: readonly Network[];
}

function NetworksCard({ title, detail, networks }: NetworksCardProps): ReactElement | null {
  const { t } = useTranslation('deletion');
  if (networks.length === 0) return null;
  return (
    <SectionCard icon="home" title={title}>
      {detail ? (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      ) : null}
      <TruncatedList
        title={title}
        searchLabel={t('account.search')}
        items={networks}
        renderItem={(network) => (
          <ListRow icon="bulb" title={network.name} subtitle={describeNetwork(network)} />
        )}
      />
    </SectionCard>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('deletion', { keyPrefix: 'account' });
  const engine = useSyncEngine();
  const email = useSyncState((state) => state.user?.email ?? '');
  const networks = useSyncState((state) => state.networks);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [ownedNetworks, joinedNetworks] = partition(networks, ({ role }) => role === 'owner');

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('title'),
    });
    if (!isConfirmed) return;
    try {
      await engine.deleteAccount();
      showToast({ message: t('deleted') });
    } catch (error) {
      const isLastOwner = error instanceof ApiError && error.code === 'last_owner';
      setErrorMessage(isLastOwner ? t('lastOwner') : getErrorMessage(error));
    }
  });

  const footer = (
    <>
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        variant="danger"
        label={t('submit')}
        isLoading={deletion.isRunning}
        onPress={deletion.run}
      />
    </>
  );
  return (
    <Screen header={<BarHeader title={t('title')} />} footer={footer}>
      <Banner tone="danger" icon="warning" message={t('warning', { email })} />
      <NetworksCard title={t('owned')} detail={t('ownedDetail')} networks={ownedNetworks} />
      <NetworksCard title={t('joined')} networks={joinedNetworks} />
    </Screen>
  );
}
