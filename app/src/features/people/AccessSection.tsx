import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction, ListRow, SectionCard, showToast, useAsyncAction } from '../../components';
import { useNetwork, usePermission, useSyncEngine } from '../../sync';
import { useShowNetworkList } from '../networks/useShowNetworkList';
import { useMemberships } from './useMemberships';

/** The actions in Settings that end the user's ownership or membership. */
export function AccessSection(): ReactElement {
  const { t } = useTranslation(['people', 'deletion']);
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { id: networkId, name } = useNetwork();
  const canManage = usePermission('manage');
  const ownerCount = useMemberships().data?.ownerCount;
  const showNetworkList = useShowNetworkList();

  async function explainLastOwner(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('leave.lastOwnerTitle'),
      message: t('leave.lastOwnerMessage'),
      confirmLabel: t('leave.showPeople'),
      isDestructive: false,
    });
    if (isConfirmed) navigation.navigate('People');
  }

  async function leaveNetwork(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('leave.title', { name }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
    });
    if (!isConfirmed) return;
    await engine.leaveNetwork(networkId);
    showNetworkList();
    showToast({ message: t('leave.left', { name }) });
  }

  const leaveAction = useAsyncAction(
    canManage && ownerCount === 1 ? explainLastOwner : leaveNetwork,
  );
  return (
    <SectionCard icon="key" title={t('access.title')}>
      {canManage && (
        <ListRow
          icon="swap-horizontal"
          title={t('handover.title')}
          subtitle={t('handover.rowHint')}
          onPress={() => navigation.navigate('Handover')}
        />
      )}
      <ListRow
        isDestructive
        icon="exit"
        title={t('leave.open')}
        onPress={() => leaveAction.run()}
      />
      {canManage && (
        <ListRow
          isDestructive
          icon="trash"
          title={t('deletion:network.title')}
          onPress={() => navigation.navigate('DeleteNetwork')}
        />
      )}
    </SectionCard>
  );
}
