import type { Device, Group, GroupKind } from '@eavelight/api';
import { getDirectGroups, getTargetDevices, sortByName } from '@eavelight/core';
import { partition } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxRow, Divider, Text, useSearch, VirtualList } from '../../components';
import { useRecords } from '../../sync';
import { SelectionBar } from '../devices/SelectionBar';
import { setIdsSelected } from './groupForm';

type Member = Device | Group;

interface MemberChecklistProps {
  /** A group lists devices; a zone lists groups. */
  kind: GroupKind;
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** The members that are selected at first come first, and keep their position when unchecked. */
export function MemberChecklist({
  kind,
  selectedIds,
  onChange,
}: MemberChecklistProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const tables = useRecords(({ devices, groups }) => ({ devices, groups }));
  const candidates = useMemo(
    () =>
      sortByName<Member>(
        kind === 'zone'
          ? Object.values(tables.groups).filter((group) => group.kind === 'group')
          : getTargetDevices(tables, { kind: 'network' }),
      ),
    [kind, tables],
  );
  const search = useSearch(candidates, t(`${kind}.search`));
  const [initialIdSet] = useState(() => new Set(selectedIds));
  const matches = useMemo(
    () => partition(search.matches, ({ id }) => initialIdSet.has(id)).flat(),
    [search.matches, initialIdSet],
  );
  const selectedIdSet = useMemo(() => new Set(selectedIds), [selectedIds]);
  const areAllSelected = matches.every(({ id }) => selectedIdSet.has(id));

  function selectMembers(members: readonly Member[], isSelected: boolean): void {
    const ids = members.map(({ id }) => id);
    onChange(setIdsSelected(selectedIds, ids, isSelected));
  }

  function describeMember(member: Member): string {
    if ('deviceIds' in member) return t('common:deviceCount', { count: member.deviceIds.length });
    const groups = getDirectGroups(tables, member.id);
    return groups.map(({ name }) => name).join(', ') || t('ungrouped');
  }

  return (
    <VirtualList
      data={matches}
      keyExtractor={(member) => member.id}
      renderItem={({ item }) => (
        <CheckboxRow
          title={item.name}
          subtitle={describeMember(item)}
          isChecked={selectedIdSet.has(item.id)}
          onChange={(isChecked) => selectMembers([item], isChecked)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View className="gap-1 pt-1">
          {search.searchField}
          <SelectionBar
            selectedCount={selectedIds.length}
            selectableCount={matches.length}
            areAllSelected={areAllSelected}
            onChange={(isSelected) => selectMembers(matches, isSelected)}
          />
        </View>
      }
      ListEmptyComponent={
        search.noMatchesMessage ?? <Text color="muted">{t(`${kind}.noCandidates`)}</Text>
      }
    />
  );
}
