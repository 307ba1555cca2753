import { LARGE_NETWORK_DEVICE_COUNT } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, promptForName, runWithErrorToast, SectionCard } from '../../components';
import { useServices } from '../../services';
import { useNetwork, useNetworkSync, usePermission } from '../../sync';
import { DevicesRow } from '../devices/DevicesRow';
import { PeopleRow } from '../people/PeopleRow';
import { PhotoRow } from '../photo/PhotoRow';

export function NetworkSection(): ReactElement {
  const { t } = useTranslation(['settings', 'activity', 'common']);
  const navigation = useNavigation();
  const { consoleUrl } = useServices();
  const network = useNetwork();
  const networkSync = useNetworkSync();
  const canManage = usePermission('manage');

  async function renameNetwork(): Promise<void> {
    const name = await promptForName({
      title: t('network.rename'),
      label: t('network.name'),
      initialName: network.name,
    });
    if (name === null || name === network.name) return;
    await networkSync.submitEdit({ kind: 'updateNetwork', changes: { name } });
  }

  return (
    <SectionCard
      icon="home"
      title={t('network.title')}
      trailing={network.role && <Badge tone="info" label={t(`common:roles.${network.role}`)} />}
    >
      <ListRow
        icon="pricetag"
        title={t('network.name')}
        subtitle={network.name}
        onPress={canManage ? () => runWithErrorToast(renameNetwork) : undefined}
      />
      {canManage && <PhotoRow />}
      <DevicesRow />
      {canManage && <PeopleRow />}
      <ListRow
        icon="time"
        title={t('activity:title')}
        subtitle={t('network.activityHint')}
        onPress={() => navigation.navigate('Activity')}
      />
      {network.deviceCount > LARGE_NETWORK_DEVICE_COUNT && (
        <ListRow
          icon="desktop"
          title={t('webApp.title')}
          subtitle={t('webApp.hint', { count: LARGE_NETWORK_DEVICE_COUNT })}
          onPress={() => runWithErrorToast(() => openURL(consoleUrl))}
        />
      )}
    </SectionCard>
  );
}
