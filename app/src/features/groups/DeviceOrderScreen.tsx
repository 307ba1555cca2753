import type { Device } from '@eavelight/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BarHeader,
  Button,
  Card,
  CardGap,
  IconButton,
  playSelectionHaptic,
  Screen,
  Text,
  useAsyncAction,
  useDiscardGuard,
  useSearch,
  VirtualList,
} from '../../components';
import { useLightCommands } from '../../control';
import type { ScreenProps } from '../../navigation/paramLists';
import { useNetworkSync, usePermission, useRecords } from '../../sync';
import { moveItem } from '../effects/moveItem';
import { GroupUnavailableScreen } from './GroupUnavailableScreen';
import { useGroupContents } from './useGroupContents';

interface DeviceOrderRowProps {
  device: Device;
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
}

function DeviceOrderRow({
  device: { id, name },
  index,
  isLast,
  onMove,
}: DeviceOrderRowProps): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'order' });
  const commands = useLightCommands();
  return (
    <Card isPadded={false} className="flex-row items-center py-1.5 pl-3">
      <Text weight="bold" color="link" className="min-w-6 pr-1">
        {index + 1}
      </Text>
      <Text weight="semibold" numberOfLines={2} className="flex-1">
        {name}
      </Text>
      <IconButton
        icon="flash"
        color="link"
        label={t('blink', { name })}
        onPress={() => void commands.blink(id)}
      />
      <IconButton
        icon="arrow-up"
        label={t('moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(index + 1)}
      />
    </Card>
  );
}

export function DeviceOrderScreen({ route, navigation }: ScreenProps<'DeviceOrder'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation('groups', { keyPrefix: 'order' });
  const networkSync = useNetworkSync();
  const canCommission = usePermission('commission');
  const isDeleted = useRecords(({ groups }) => !groups[groupId]);
  const [initialDevices] = useState(useGroupContents(groupId).devices);
  const [devices, setDevices] = useState(initialDevices);
  const { matches, searchField, noMatchesMessage } = useSearch(devices, t('search'));
  const hasChanges = devices.some((device, index) => device !== initialDevices[index]);
  const disableGuard = useDiscardGuard(hasChanges && canCommission && !isDeleted);

  function moveDevice(sourceIndex: number, targetIndex: number): void {
    playSelectionHaptic();
    setDevices(moveItem(devices, sourceIndex, targetIndex));
  }

  function renderRow({ item }: { item: Device }): ReactElement {
    const index = devices.indexOf(item);
    return (
      <DeviceOrderRow
        device={item}
        index={index}
        isLast={index === devices.length - 1}
        onMove={(targetIndex) => moveDevice(index, targetIndex)}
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
    </Screen>
  );
}
