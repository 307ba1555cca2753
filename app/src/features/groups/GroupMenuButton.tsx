import type { Group } from '@eavelight/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmAction,
  IconButton,
  promptForName,
  runWithErrorToast,
  showOptionsMenu,
} from '../../components';
import { useNetworkSync, useRecords } from '../../sync';
import { useDuplicateNameCheck } from './useDuplicateNameCheck';

export function GroupMenuButton({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const navigation = useNavigation();
  const networkSync = useNetworkSync();
  const { id: groupId, kind } = group;
  const getDuplicateNameError = useDuplicateNameCheck(groupId);
  const scheduleCount = useRecords(
    ({ schedules }) =>
      Object.values(schedules).filter(
        (schedule) => !schedule.isRemovalPending && schedule.groupIds.includes(groupId),
      ).length,
  );

  async function renameGroup(): Promise<void> {
    const name = await promptForName({
      title: t(`${kind}.rename`),
      label: t(`${kind}.nameLabel`),
      initialName: group.name,
      getError: getDuplicateNameError,
    });
    if (name === null || name === group.name) return;
    await networkSync.submitEdit({ kind: 'updateGroup', groupId, changes: { name } });
  }

  async function deleteGroup(): Promise<void> {
    const consequences = [
      t(`${kind}.deleteMessage`),
      scheduleCount > 0 && t('deleteSchedules', { count: scheduleCount }),
    ];
    const isConfirmed = await confirmAction({
      title: t('deleteTitle', { name: group.name }),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t(`${kind}.delete`),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await networkSync.submitEdit({ kind: 'deleteGroup', groupId });
  }

  function showGroupMenu(): void {
    showOptionsMenu(group.name, [
      {
        icon: 'pencil',
        label: t(`${kind}.rename`),
        onSelect: () => runWithErrorToast(renameGroup),
      },
      {
        icon: 'checkbox',
        label: t(`${kind}.editMembers`),
        onSelect: () => navigation.navigate('GroupEditor', { kind, groupId }),
      },
      kind === 'group' && {
        icon: 'bulb',
        label: t('addLights'),
        onSelect: () => navigation.navigate('AddLights', { groupId }),
      },
      group.deviceIds.length > 1 && {
        icon: 'swap-vertical',
        label: t('order.title'),
        onSelect: () => navigation.navigate('DeviceOrder', { groupId }),
      },
      {
        icon: 'trash',
        label: t(`${kind}.delete`),
        isDestructive: true,
        onSelect: () => runWithErrorToast(deleteGroup),
      },
    ]);
  }

  return (
    <IconButton icon="ellipsis-vertical" label={t('common:moreOptions')} onPress={showGroupMenu} />
  );
}
