import {
  type DeviceFilter,
  type DevicesByStatus,
  sortByName,
  type StatusFilter,
  UNGROUPED_ID,
} from '@eavelight/core';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, ListSheet, RadioRow, SearchField, useSheet } from '../../../components';
import { useRecords } from '../../../sync';

const ALL_GROUPS_ID = 'all';
const STATUS_FILTERS: readonly StatusFilter[] = [
  'attention',
  'failed',
  'offline',
  'subscriptionListFull',
  'removalPending',
  'waiting',
  'provisioning',
  'unprovisioned',
  'online',
];

interface FilterBarProps {
  filter: DeviceFilter;
  devicesByStatus: DevicesByStatus;
  onChange: (changes: Partial<DeviceFilter>) => void;
}

export function FilterBar({ filter, devicesByStatus, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const groups = useRecords((records) => records.groups);
  const groupOptions = useMemo(
    () => [
      { id: ALL_GROUPS_ID, name: t('list.allGroups') },
      { id: UNGROUPED_ID, name: t('ungrouped') },
      ...sortByName(Object.values(groups)),
    ],
    [groups, t],
  );
  const selectedId = filter.groupId ?? ALL_GROUPS_ID;
  const groupName = groupOptions.find(({ id }) => id === selectedId)?.name ?? t('list.groupFilter');

  function renderStatusChip(status: StatusFilter): ReactElement | null {
    const count = devicesByStatus[status]?.length ?? 0;
    const isSelected = status === filter.status;
    if (count === 0 && !isSelected) return null;
    const name = status === 'attention' ? t('list.attention') : t(`statuses.${status}`);
    return (
      <Chip
        key={status}
        label={t('list.filterLabel', { name, count })}
        isSelected={isSelected}
        onPress={() => onChange({ status: isSelected ? null : status })}
      />
    );
  }

  return (
    <View className="gap-1.5 px-4 pb-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label={t('list.search')}
            value={filter.query}
            onChangeText={(query) => onChange({ query })}
          />
        </View>
        <View className="max-w-[45%]">
          <Chip
            label={groupName}
            accessibilityLabel={t('list.groupFilterLabel', { name: groupName })}
            trailingIcon="chevron-down"
            isSelected={filter.groupId !== null}
            onPress={openSheet}
          />
        </View>
      </View>
      <ChipRow inset={16}>
        <Chip
          label={t('list.allStatuses')}
          isSelected={filter.status === null}
          onPress={() => onChange({ status: null })}
        />
        {STATUS_FILTERS.map(renderStatusChip)}
      </ChipRow>
      <ListSheet
        {...sheetProps}
        title={t('list.groupFilter')}
        searchLabel={t('common:target.search')}
        items={groupOptions}
        renderItem={({ id, name }) => (
          <RadioRow
            title={name}
            isChecked={id === selectedId}
            onPress={() => {
              closeSheet();
              onChange({ groupId: id === ALL_GROUPS_ID ? null : id });
            }}
          />
        )}
      />
    </View>
  );
}
