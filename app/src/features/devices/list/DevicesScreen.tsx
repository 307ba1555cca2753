import type { Device } from '@eavelight/api';
import { type DeviceFilter, EMPTY_FILTER } from '@eavelight/core';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BarHeader,
  Button,
  Divider,
  EmptyState,
  Screen,
  useBackOverride,
  useSheet,
  VirtualList,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/paramLists';
import { useGetDeviceStatus } from '../deviceStatus';
import { SelectionBar } from '../SelectionBar';
import { DeviceRow } from './DeviceRow';
import { FilterBar } from './FilterBar';
import { MoveSheet } from './MoveSheet';
import { useDeviceMatches } from './useDeviceMatches';
import { useDeviceSelection } from './useDeviceSelection';

export function DevicesScreen({ route, navigation }: ScreenProps<'Devices'>): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const listRef = useRef<FlashListRef<Device>>(null);
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, ...route.params });
  const getDeviceStatus = useGetDeviceStatus();
  const { matches, devicesByStatus, totalCount } = useDeviceMatches(filter, getDeviceStatus);
  const { canSelect, selectedIds, startSelection, endSelection, toggleDevice, setDevicesSelected } =
    useDeviceSelection();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const selectableIds = useMemo(
    () => matches.filter((device) => !device.isRemovalPending).map(({ id }) => id),
    [matches],
  );
  const openDevice = useCallback(
    ({ id }: Device) => navigation.navigate('DeviceDetail', { deviceId: id }),
    [navigation],
  );
  useBackOverride(selectedIds !== null, endSelection);

  function updateFilter(changes: Partial<DeviceFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  if (totalCount === 0) {
    return (
      <Screen header={<BarHeader title={t('title')} />}>
        <EmptyState
          icon="bulb-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          {canSelect && (
            <Button
              icon="search"
              label={t('list.addLights')}
              onPress={() => navigation.navigate('AddLights')}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const subtitle =
    matches.length === totalCount
      ? t('common:deviceCount', { count: totalCount })
      : t('list.matchCount', { matchCount: matches.length, totalCount });
  return (
    <Screen
      isScrollable={false}
      header={
        <BarHeader title={t('title')} subtitle={subtitle}>
          {canSelect && (
            <Button
              variant="link"
              label={t(selectedIds ? 'common:cancel' : 'list.select')}
              onPress={selectedIds ? endSelection : startSelection}
            />
          )}
        </BarHeader>
      }
      footer={
        selectedIds && (
          <Button
            icon="grid"
            label={t('move.open')}
            isDisabled={selectedIds.size === 0}
            onPress={openSheet}
          />
        )
      }
    >
      <FilterBar filter={filter} devicesByStatus={devicesByStatus} onChange={updateFilter} />
      {selectedIds && (
        <View className="px-4">
          <SelectionBar
            selectedCount={selectedIds.size}
            selectableCount={selectableIds.length}
            areAllSelected={selectableIds.every((id) => selectedIds.has(id))}
            onChange={(isSelected) => setDevicesSelected(selectableIds, isSelected)}
          />
        </View>
      )}
      <VirtualList
        ref={listRef}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DeviceRow
            device={item}
            status={getDeviceStatus(item)}
            isSelected={selectedIds?.has(item.id)}
            onPress={selectedIds ? toggleDevice : openDevice}
            onLongPress={canSelect ? toggleDevice : undefined}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('list.noMatchesTitle')}
            message={t('list.noMatchesMessage')}
          >
            <Button
              variant="secondary"
              label={t('list.clearFilters')}
              onPress={() => updateFilter(EMPTY_FILTER)}
            />
          </EmptyState>
        }
      />
      {selectedIds && (
        <MoveSheet
          {...sheetProps}
          deviceIds={[...selectedIds]}
          onMoved={() => closeSheet(endSelection)}
        />
      )}
    </Screen>
  );
}
