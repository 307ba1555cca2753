import type { DeviceKind } from '@eavelight/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components';
import { ThemeScope } from '../../theme';

const FRAME_CLASS = 'h-11 w-11 items-center justify-center rounded-full';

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
  if (isOnline) {
    // Like the light previews, a lit bulb has a night background in both themes.
    return (
      <ThemeScope
        colorScheme="dark"
        className={`${FRAME_CLASS} border-2 border-outline bg-preview`}
      >
        <Icon name={iconName} size={22} color={kind === 'fan' ? 'link' : 'warning'} />
      </ThemeScope>
    );
  }
  return (
    <View className={`${FRAME_CLASS} ${hasError ? 'bg-danger-fill' : 'bg-inset'}`}>
      <Icon
        name={hasError ? 'alert' : `${iconName}-outline`}
        size={22}
        color={hasError ? 'danger' : 'muted'}
      />
    </View>
  );
}
