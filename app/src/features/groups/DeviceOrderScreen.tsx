import type { Device } from '@eavelight/api';
import { parseWholeNumber } from '@eavelight/core/text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BarHeader,
  Button,
  CardGap,
  playSelectionHaptic,
  Screen,
  Text,
  TextPromptSheet,
  useAsyncAction,
  useDiscardGuard,
  useSearch,
  VirtualList,
} from '../../components';
import type { ScreenProps } from '../../navigation/paramLists';
import { useNetworkSync, usePermission, useRecords } from '../../sync';
import { moveItem } from '../effects/moveItem';
import { DeviceOrderRow } from './DeviceOrderRow';
import { GroupUnavailableScreen } from './GroupUnavailableScreen';
import { useGroupContents } from './useGroupContents';

export function DeviceOrderScreen({ route, navigation }: ScreenProps<'DeviceOrder'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation('groups', { keyPrefix: 'order' });
  const networkSync = useNetworkSync();
  const canCommission = usePermission('commission');
  const isDeleted = useRecords(({ groups }) => !groups[groupId]);
  const [initialDevices] = useState(useGroupContents(groupId).devices);
  const [devices, setDevices] = useState(initialDevices);
  const { matches, searchField, noMatchesMessage } = useSearch(devices, t('search'));
  const [movedDevice, setMovedDevice] = useState<Device | null>(null);
  const hasChanges = devices.some((device, index) => device !== initialDevices[index]);
  const positionHint = t('positionHint', { maximum: devices.length });
  const disableGuard = useDiscardGuard(hasChanges && canCommission && !isDeleted);

  function moveDevice(sourceIndex: number, targetIndex: number): void {
    playSelectionHaptic();
    setDevices(moveItem(devices, sourceIndex, targetIndex));
  }

  function parsePosition(text: string): number | null {
    const position = parseWholeNumber(text) ?? 0;
    return position >= 1 && position <= devices.length ? position : null;
  }

  function renderRow({ item }: { item: Device }): ReactElement {
    const index = devices.indexOf(item);
    return (
      <DeviceOrderRow
        device={item}
        index={index}
        isLast={index === devices.length - 1}
        onMove={(targetIndex) => moveDevice(index, targetIndex)}
        onEnterPosition={() => setMovedDevice(item)}
      />
    );
  }

  const submission = useAsyncAction(async () => {
    const deviceOrder = devices.map(({ id }) => id);
    await networkSync.submitEdit({ kind: 'updateGroup', groupId, changes: { deviceOrder } });
    disableGuard();
    navigation.goBack();
  });

  if (isDeleted) return <GroupUnavailableScreen reason="deleted" />;
  if (!canCommission) return <GroupUnavailableScreen reason="notAllowed" />;

  return (
    <Screen
      isScrollable={false}
      header={<BarHeader title={t('title')} />}
      footer={
        <Button
          label={t('save')}
          isDisabled={!hasChanges}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <VirtualList
        data={matches}
        keyExtractor={(device) => device.id}
        renderItem={renderRow}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <Text color="muted">{t('explanation')}</Text>
            {searchField}
          </View>
        }
        ListEmptyComponent={noMatchesMessage}
      />
      {movedDevice && (
        <TextPromptSheet
          title={t('moveTitle', { name: movedDevice.name })}
          submitLabel={t('move')}
          initialText={String(devices.indexOf(movedDevice) + 1)}
          invalidMessage={positionHint}
          fieldProps={{
            label: t('position'),
            hint: positionHint,
            inputMode: 'numeric',
            selectTextOnFocus: true,
          }}
          parseText={parsePosition}
          onSubmit={(position) => moveDevice(devices.indexOf(movedDevice), position - 1)}
          onHidden={() => setMovedDevice(null)}
        />
      )}
    </Screen>
  );
}
