import type { DeviceKind } from '@eavelight/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components';

interface DeviceAvatarProps {
  kind?: DeviceKind;
  isOnline: boolean;
  hasError?: boolean;
}

export function DeviceAvatar({
  kind,
  isOnline,
  hasError = false,
}: DeviceAvatarProps): ReactElement {
  const iconName = kind === 'fan' ? 'aperture' : 'bulb';
  const onlineColor = kind === 'fan' ? 'link' : 'warning';
  const onlineFillClass = kind === 'fan' ? 'bg-link-fill' : 'bg-warning-fill';
  const frameClass = 'h-11 w-11 items-center justify-center rounded-full';
  if (hasError) {
    return (
      <View className={`${frameClass} bg-danger-fill`}>
        <Icon name="alert" size={22} color="danger" />
      </View>
    );
  }
  return (
    <View className={`${frameClass} ${isOnline ? onlineFillClass : 'bg-inset'}`}>
      <Icon
        name={isOnline ? iconName : `${iconName}-outline`}
        size={22}
        color={isOnline ? onlineColor : 'muted'}
      />
    </View>
  );
}
