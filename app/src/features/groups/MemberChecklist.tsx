import type { Device, Group, GroupKind } from '@eavelight/api';
import { filterByName, getDirectGroups, getTargetDevices, sortByName } from '@eavelight/core';
import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CheckboxRow,
  Divider,
  NoMatches,
  SEARCH_THRESHOLD,
  SearchField,
  Text,
} from '../../components';
import { useRecords } from '../../sync';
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
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () =>
      sortByName<Member>(
        kind === 'zone'
          ? Object.values(tables.groups).filter((group) => group.kind === 'group')
          : getTargetDevices(tables, { kind: 'network' }),
      ),
    [kind, tables],
  );
  const [initialIdSet] = useState(() => new Set(selectedIds));
  const matches = useMemo(
    () => partition(filterByName(candidates, query), ({ id }) => initialIdSet.has(id)).flat(),
    [candidates, query, initialIdSet],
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
    <FlashList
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
        <View className="gap-2 pb-1">
          <View className="min-h-11 flex-row items-center gap-2">
            <Text role="heading" variant="subheading">
              {t(kind === 'zone' ? 'groups' : 'devices')}
            </Text>
            <Text variant="secondary" color="muted" className="flex-1">
              {t('selectedCount', { count: selectedIds.length })}
            </Text>
            {matches.length > 1 && (
              <Button
                variant="link"
                className="-mr-3"
                label={t(areAllSelected ? 'selectNone' : 'selectAll')}
                onPress={() => selectMembers(matches, !areAllSelected)}
              />
            )}
          </View>
          {candidates.length > SEARCH_THRESHOLD && (
            <SearchField label={t(`${kind}.search`)} value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={
        candidates.length > 0 ? (
          <NoMatches query={query} />
        ) : (
          <Text color="muted">{t(`${kind}.noCandidates`)}</Text>
        )
      }
      contentContainerStyle={{ paddingHorizontal: 16 }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
