import type { Gateway } from '@eavelight/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  confirmAction,
  IconButton,
  ListRow,
  runWithErrorToast,
  SectionCard,
  showOptionsMenu,
  showToast,
  StatusDot,
  Text,
} from '../../components';
import { useApi, useNetwork, useNetworkSync, usePermission } from '../../sync';
import { GatewayStatus } from './GatewayStatus';

function GatewayMenuButton({ gateway: { name } }: { gateway: Gateway }): ReactElement {
  const { t } = useTranslation('gateway');
  const navigation = useNavigation();
  const api = useApi();
  const networkSync = useNetworkSync();

  async function unpairGateway(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('unpairTitle', { name }),
      message: t('unpairMessage'),
      confirmLabel: t('unpair'),
    });
    if (!isConfirmed) return;
    await api.unpairGateway(networkSync.networkId);
    await networkSync.pull();
    showToast({ message: t('unpaired') });
  }

  function showMenu(): void {
    showOptionsMenu(name, [
      {
        icon: 'swap-horizontal',
        label: t('replace'),
        description: t('replaceDetail'),
        onSelect: () => navigation.navigate('PairGateway'),
      },
      {
        icon: 'unlink',
        label: t('unpair'),
        isDestructive: true,
        onSelect: () => runWithErrorToast(unpairGateway),
      },
    ]);
  }

  return <IconButton icon="ellipsis-horizontal" label={t('options')} onPress={showMenu} />;
}

export function GatewaySection(): ReactElement {
  const { t } = useTranslation('gateway');
  const navigation = useNavigation();
  const { gateway } = useNetwork();
  const canManage = usePermission('manage');

  if (!gateway) {
    return (
      <SectionCard icon="cloud" title={t('title')} trailing={<StatusDot label={t('notPaired')} />}>
        <Text variant="secondary" color="muted">
          {t('purpose')} {!canManage && t('ownerOnly')}
        </Text>
        {canManage && (
          <Button
            isCompact
            variant="secondary"
            icon="add"
            label={t('pair')}
            onPress={() => navigation.navigate('PairGateway')}
          />
        )}
      </SectionCard>
    );
  }
  return (
    <SectionCard icon="cloud" title={t('title')}>
      <ListRow
        icon="hardware-chip"
        title={gateway.name}
        subtitle={gateway.version ? t('version', { version: gateway.version }) : undefined}
        trailing={canManage && <GatewayMenuButton gateway={gateway} />}
      />
      <GatewayStatus gateway={gateway} />
    </SectionCard>
  );
}
