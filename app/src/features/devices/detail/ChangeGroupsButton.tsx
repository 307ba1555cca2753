import type { Device, Group } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CheckboxRow,
  ListSheet,
  promptForName,
  runWithErrorToast,
  showToast,
  useSheet,
} from '../../../components';
import { useNetworkSync } from '../../../sync';
import { getGroupErrorMessage, useCreateGroup } from '../../groups/useCreateGroup';
import { findChosenGroup, useAssignableGroups } from '../groupChoice';

interface ChangeGroupsButtonProps {
  device: Device;
  memberGroups: readonly Group[];
}

/** Opens a checklist of groups. Each change is saved at once. */
export function ChangeGroupsButton({
  device,
  memberGroups,
}: ChangeGroupsButtonProps): ReactElement {
  const { t } = useTranslation(['devices', 'common', 'groups']);
  const networkSync = useNetworkSync();
  const createGroup = useCreateGroup();
  const groups = useAssignableGroups();
  const { sheetProps, openSheet, closeSheet } = useSheet();

  function setMembership(group: Group, isMember: boolean): Promise<void> {
    const changes = isMember ? { addDeviceIds: [device.id] } : { removeDeviceIds: [device.id] };
    return networkSync.submitEdit({ kind: 'updateGroup', groupId: group.id, changes });
  }

  async function joinNewGroup(): Promise<void> {
    const name = await promptForName({
      title: t('detail.newGroup'),
      label: t('groups:group.nameLabel'),
      placeholder: t('groups:group.namePlaceholder'),
      submitLabel: t('groups:group.create'),
    });
    if (name === null) return;
    const existingGroup = findChosenGroup(groups, { name });
    try {
      await (existingGroup
        ? setMembership(existingGroup, true)
        : createGroup({ name, deviceIds: [device.id] }));
    } catch (error) {
      showToast({ tone: 'danger', message: getGroupErrorMessage(error) });
    }
  }

  return (
    <>
      <Button isCompact variant="secondary" label={t('detail.changeGroups')} onPress={openSheet} />
      <ListSheet
        {...sheetProps}
        title={t('detail.changeGroups')}
        searchLabel={t('common:target.search')}
        items={groups}
        renderItem={(group) => (
          <CheckboxRow
            title={group.name}
            value={t('common:deviceCount', { count: group.deviceIds.length })}
            isChecked={memberGroups.includes(group)}
            onChange={(isChecked) => runWithErrorToast(() => setMembership(group, isChecked))}
          />
        )}
        footer={
          <>
            <Button
              variant="link"
              icon="add"
              label={t('detail.newGroup')}
              onPress={() => void joinNewGroup()}
            />
            <Button label={t('common:done')} onPress={() => closeSheet()} />
          </>
        }
      />
    </>
  );
}
