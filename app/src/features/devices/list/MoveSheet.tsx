import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, runWithErrorToast, Sheet, showToast, SwitchRow } from '../../../components';
import { useNetworkSync } from '../../../sync';
import { useCreateGroup } from '../../groups/useCreateGroup';
import { GroupField } from '../GroupField';
import { useGroupForm } from '../useGroupForm';
import { planMove } from './planMove';

interface MoveSheetProps extends Pick<
  ComponentProps<typeof Sheet>,
  'isOpen' | 'onClose' | 'onHidden'
> {
  deviceIds: string[];
  onMoved: () => void;
}

export function MoveSheet({ deviceIds, onMoved, ...sheetProps }: MoveSheetProps): ReactElement {
  const { t } = useTranslation('devices', { keyPrefix: 'move' });
  const networkSync = useNetworkSync();
  const createGroup = useCreateGroup();
  const { fieldProps, existingGroup, groupName, isSubmitting, submitForm } = useGroupForm({
    name: '',
  });
  const [keepsGroups, setKeepsGroups] = useState(false);

  async function moveDevices(): Promise<void> {
    const sourceGroups = keepsGroups
      ? []
      : fieldProps.groups.filter((group) => group !== existingGroup);
    const { edits, undoEdits } = planMove(deviceIds, sourceGroups, existingGroup);
    if (existingGroup) {
      await networkSync.submitEdits(edits);
    } else {
      const groupId = await createGroup({ name: groupName, deviceIds, followingEdits: edits });
      undoEdits.push({ kind: 'deleteGroup', groupId });
    }

    const undoAction = {
      label: t('undo'),
      onPress: () => runWithErrorToast(() => networkSync.submitEdits(undoEdits)),
    };
    showToast({
      message: t('done', { count: deviceIds.length, name: groupName }),
      action: undoEdits.length > 0 ? undoAction : undefined,
    });
    onMoved();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('title', { count: deviceIds.length })}
      isDraggable={false}
      footer={
        <Button
          label={t(keepsGroups ? 'submitKeeping' : 'submit')}
          isDisabled={!sheetProps.isOpen}
          isLoading={isSubmitting}
          onPress={() => submitForm(moveDevices)}
        />
      }
    >
      <GroupField {...fieldProps} />
      <SwitchRow
        title={t('keepGroups')}
        subtitle={t('keepGroupsDetail')}
        isChecked={keepsGroups}
        onChange={setKeepsGroups}
      />
    </Sheet>
  );
}
