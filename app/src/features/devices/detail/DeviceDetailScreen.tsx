import type { Device } from '@eavelight/api';
import { isPixelLight } from '@eavelight/controller';
import { describeDeviceType } from '@eavelight/core/text';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarHeader, Screen, showToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/paramLists';
import { useRecords } from '../../../sync';
import { TargetPowerButton } from '../../groups/TargetControls';
import { DeviceBanners } from './DeviceBanners';
import { DeviceGroupsCard } from './DeviceGroupsCard';
import { DeviceRemovedScreen } from './DeviceRemovedScreen';
import { ManageCard } from './ManageCard';
import { PixelCard } from './PixelCard';
import { RemovalCard } from './RemovalCard';
import { StatusCard } from './StatusCard';
import { TechnicalCard } from './TechnicalCard';

/** Leaves the screen when a removal that it was showing completes. */
function useLeaveAfterRemoval(device: Device | undefined): void {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const pendingNameRef = useRef<string>(null);
  useEffect(() => {
    if (device) {
      pendingNameRef.current = device.isRemovalPending ? device.name : null;
    } else if (isFocused && pendingNameRef.current !== null) {
      showToast({ message: t('removal.done', { name: pendingNameRef.current }) });
      pendingNameRef.current = null;
      navigation.goBack();
    }
  }, [device, isFocused, navigation, t]);
}

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>): ReactElement {
  const device = useRecords((records) => records.devices[route.params.deviceId]);
  useLeaveAfterRemoval(device);
  if (!device) return <DeviceRemovedScreen />;

  const isControllable = !device.isRemovalPending && device.kind !== 'other';
  return (
    <Screen
      key={device.id}
      header={
        <BarHeader title={device.name} subtitle={describeDeviceType(device)}>
          {isControllable && (
            <TargetPowerButton target={{ kind: 'device', id: device.id }} name={device.name} />
          )}
          <View className="w-1.5" />
        </BarHeader>
      }
    >
      {device.isRemovalPending ? (
        <RemovalCard device={device} />
      ) : (
        <>
          <DeviceBanners device={device} />
          <StatusCard device={device} />
          <DeviceGroupsCard device={device} />
          {isPixelLight(device) && <PixelCard device={device} />}
          <ManageCard device={device} />
        </>
      )}
      <TechnicalCard device={device} />
    </Screen>
  );
}
