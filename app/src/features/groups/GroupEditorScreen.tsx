import { getNameError } from '@eavelight/core/text';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BarHeader,
  Button,
  FieldError,
  Screen,
  TextField,
  useDiscardGuard,
} from '../../components';
import type { ScreenProps } from '../../navigation/paramLists';
import { useNetworkSync, usePermission, useRecords } from '../../sync';
import { getGroupFormValues, getGroupUpdate, type GroupFormValues } from './groupForm';
import { GroupUnavailableScreen } from './GroupUnavailableScreen';
import { MemberChecklist } from './MemberChecklist';
import { getGroupErrorMessage, useCreateGroup } from './useCreateGroup';
import { useDuplicateNameCheck } from './useDuplicateNameCheck';

export function GroupEditorScreen({ route, navigation }: ScreenProps<'GroupEditor'>): ReactElement {
  const { kind, groupId } = route.params;
  const { t } = useTranslation('groups');
  const networkSync = useNetworkSync();
  const createGroup = useCreateGroup();
  const getDuplicateNameError = useDuplicateNameCheck(groupId);
  const canCommission = usePermission('commission');
  const group = useRecords((records) => (groupId ? records.groups[groupId] : undefined));
  const isDeleted = groupId !== undefined && !group;

  const [initialValues] = useState(() => getGroupFormValues(group));
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: initialValues });
  const { field: nameField } = useController({
    control,
    name: 'name',
    rules: { validate: (name) => getNameError(name) ?? getDuplicateNameError(name) },
  });
  const { field: membersField } = useController({ control, name: 'memberIds' });
  const changes = getGroupUpdate(kind, initialValues, {
    name: nameField.value,
    memberIds: membersField.value,
  });
  const hasChanges = Object.keys(changes).length > 0;
  const disableGuard = useDiscardGuard(hasChanges && canCommission && !isDeleted);

  async function saveNewGroup({ name, memberIds }: GroupFormValues): Promise<void> {
    const members = kind === 'zone' ? { groupIds: memberIds } : { deviceIds: memberIds };
    const createdId = await createGroup({ name, kind, ...members });
    disableGuard();
    navigation.replace('GroupDetail', { groupId: createdId });
  }

  async function updateGroup(id: string): Promise<void> {
    if (hasChanges) await networkSync.submitEdit({ kind: 'updateGroup', groupId: id, changes });
    disableGuard();
    navigation.goBack();
  }

  const submitForm = handleSubmit(async (values) => {
    try {
      await (groupId ? updateGroup(groupId) : saveNewGroup(values));
    } catch (error) {
      setError('root', { message: getGroupErrorMessage(error) });
    }
  });

  if (isDeleted) return <GroupUnavailableScreen reason="deleted" />;
  if (!canCommission) return <GroupUnavailableScreen reason="notAllowed" />;
  return (
    <Screen
      isScrollable={false}
      header={<BarHeader title={t(groupId ? `${kind}.editTitle` : `${kind}.newTitle`)} />}
      footer={
        <>
          <FieldError message={formState.errors.root?.message} />
          <Button
            label={t(groupId ? `${kind}.save` : `${kind}.create`)}
            isLoading={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <TextField
        className="px-4 pb-2"
        label={t(`${kind}.nameLabel`)}
        placeholder={t(`${kind}.namePlaceholder`)}
        error={formState.errors.name?.message}
        value={nameField.value}
        onChangeText={nameField.onChange}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <MemberChecklist
        kind={kind}
        selectedIds={membersField.value}
        onChange={membersField.onChange}
      />
    </Screen>
  );
}
