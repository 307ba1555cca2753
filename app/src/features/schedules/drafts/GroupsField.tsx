import { getGroupDevices, sortByName } from '@eavelight/core';
import { describeGroups } from '@eavelight/core/text';
import { xor } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  ButtonField,
  CheckboxRow,
  FieldRow,
  ListSheet,
  useSheet,
} from '../../../components';
import { useRecords } from '../../../sync';

interface GroupsFieldProps {
  groupIds: readonly string[];
  onChange: (groupIds: string[]) => void;
}

export function GroupsField({ groupIds, onChange }: GroupsFieldProps): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const records = useRecords(({ groups, devices }) => ({ groups, devices }));
  const groups = useMemo(() => sortByName(Object.values(records.groups)), [records.groups]);
  const allGroupIds = groups.filter(({ kind }) => kind === 'group').map(({ id }) => id);
  const selectedIds = new Set(groupIds);
  const isAllSelected = allGroupIds.every((id) => selectedIds.has(id));
  return (
    <View>
      <ButtonField
        label={t('groups.label')}
        value={describeGroups(records.groups, groupIds) || t('groups.none')}
        error={groupIds.length === 0 ? t('errors.groupRequired') : undefined}
        onPress={openSheet}
      />
      <ListSheet
        {...sheetProps}
        title={t('groups.none')}
        searchLabel={t('common:target.search')}
        items={groups}
        renderItem={({ id, name, kind }) => (
          <CheckboxRow
            title={name}
            subtitle={t('common:deviceCount', { count: getGroupDevices(records, id).length })}
            trailing={kind === 'zone' && <Badge tone="info" label={t('common:zone')} />}
            isChecked={selectedIds.has(id)}
            onChange={() => onChange(xor(groupIds, [id]))}
          />
        )}
        footer={
          <FieldRow>
            <Button
              variant="secondary"
              label={t(isAllSelected ? 'groups.clear' : 'groups.selectAll')}
              onPress={() => onChange(isAllSelected ? [] : allGroupIds)}
            />
            <Button label={t('common:done')} onPress={closeSheet} />
          </FieldRow>
        }
      />
    </View>
  );
}
