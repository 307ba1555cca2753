import type { Device } from '@eavelight/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmAction,
  ListRow,
  promptForName,
  runWithErrorToast,
  SectionCard,
} from '../../../components';
import { useNetworkSync, usePermission } from '../../../sync';

export function ManageCard({ device: { id, name } }: { device: Device }): ReactElement | null {
  const { t } = useTranslation(['devices', 'common']);
  const navigation = useNavigation();
  const networkSync = useNetworkSync();
  const canCommission = usePermission('commission');
  const canManage = usePermission('manage');
  if (!canCommission) return null;

  async function renameDevice(): Promise<void> {
    const newName = await promptForName({
      title: t('detail.rename'),
      label: t('detail.nameLabel'),
      initialName: name,
    });
    if (newName === null || newName === name) return;
    await networkSync.submitEdit({ kind: 'updateDevices', devices: [{ id, name: newName }] });
  }

  async function removeDevice(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('removal.confirmTitle', { name }),
      message: t('removal.confirmMessage'),
      confirmLabel: t('removal.confirm'),
    });
    if (!isConfirmed) return;
    await networkSync.submitEdit({ kind: 'removeDevices', deviceIds: [id], isForced: false });
  }

  return (
    <SectionCard icon="construct" title={t('detail.manage')}>
      <ListRow
        icon="pencil"
        title={t('detail.rename')}
        subtitle={name}
        onPress={() => runWithErrorToast(renameDevice)}
      />
      <ListRow
        icon="swap-horizontal"
        title={t('detail.replace')}
        subtitle={t('detail.replaceDetail')}
        onPress={() => navigation.navigate('ReplaceDevice', { deviceId: id })}
      />
      {canManage && (
        <ListRow
          isDestructive
          icon="trash"
          title={t('removal.action')}
          onPress={() => runWithErrorToast(removeDevice)}
        />
      )}
    </SectionCard>
  );
}
